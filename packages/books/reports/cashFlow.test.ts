import {buildBooks} from '../../../test/support/books';
import {getYearRange} from '../dates';
import {computeCashFlowStatement} from './cashFlow';

test.each([
  [
    'a sale paid net of withheld tax',
    '普通預金 99,790 + 事業主貸 10,210 / 売掛金 110,000',
    {sales: 99_790},
  ],
  [
    'a loan instalment',
    '借入金 50,000 + 利子割引料 2,000 / 普通預金 52,000',
    {repaid: -50_000, expenses: -2_000},
  ],
  [
    'a car bought partly on a loan',
    '車両運搬具 2,000,000 / 現金 500,000 + 借入金 1,500,000',
    {assetsBought: -500_000},
  ],
  ['living costs', '事業主貸 200,000 / 普通預金 200,000', {drawings: -200_000}],
  ['a withdrawal from the bank', '現金 30,000 / 普通預金 30,000', {}],
  ['a card purchase not yet settled', '消耗品費 1,100 / 未払金 1,100', {}],
])('%s counts as the money that moved', (_, lines, expectedFlows) => {
  const {activities} = computeCashFlowStatement(
    buildBooks([`2026-05-01 取引 | ${lines}`]),
    getYearRange(2026),
  );
  const flows = activities.flatMap(activity => activity.flows);
  expect(Object.fromEntries(flows.map(flow => [flow.cause, flow.amountYen]))).toEqual(
    expectedFlows,
  );
});
