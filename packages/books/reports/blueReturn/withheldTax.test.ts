import {buildBooks} from '../../../../test/support/books';
import {setYearSettings} from '../../../../test/support/reports';
import {getYearRange} from '../../dates';
import {computeWithheldTax} from './withheldTax';

const PAYER = {counterparty: 'つばめ書房'};
const DECEMBER_INVOICE = ['2026-12-20 挿絵 | 売掛金 110,000 / 売上高 110,000', PAYER];

function createPayment(date) {
  return [`${date} 入金 | 普通預金 99,790 + 事業主貸 10,210 / 売掛金 110,000`, PAYER];
}

test('tax withheld in the sale itself counts once, beside the gross sale', () => {
  const books = buildBooks([
    ['2026-05-01 挿絵 | 売掛金 99,790 + 事業主貸 10,210 / 売上高 110,000', PAYER],
    ['2026-05-31 入金 | 普通預金 99,790 / 売掛金 99,790', PAYER],
  ]);
  expect(computeWithheldTax(books, getYearRange(2026)).payers).toMatchObject([
    {revenueYen: 110_000, amountYen: 10_210},
  ]);
});

describe('tax withheld in January from a December sale', () => {
  const books = setYearSettings(buildBooks([DECEMBER_INVOICE, createPayment('2027-01-29')]), 2027);

  test('counts in the year of the sale', () => {
    expect(computeWithheldTax(books, getYearRange(2026)).payers).toMatchObject([
      {amountYen: 10_210, unpaidYen: 0},
    ]);
  });

  test('is left out of the year of the payment', () => {
    expect(computeWithheldTax(books, getYearRange(2027))).toEqual({
      payers: [],
      earlierSalesYen: 10_210,
    });
  });
});

test('tax withheld from an opening receivable belongs to the year before the books', () => {
  const books = buildBooks([createPayment('2026-01-29')], {opening: {売掛金: 110_000}});
  expect(computeWithheldTax(books, getYearRange(2026))).toEqual({
    payers: [],
    earlierSalesYen: 10_210,
  });
});

test("a withholding payer's unpaid invoice is reported, since its tax is still missing", () => {
  const books = buildBooks([
    ['2026-05-01 挿絵 | 売掛金 110,000 / 売上高 110,000', PAYER],
    createPayment('2026-05-31'),
    DECEMBER_INVOICE,
  ]);
  expect(computeWithheldTax(books, getYearRange(2026)).payers).toMatchObject([
    {revenueYen: 220_000, amountYen: 10_210, unpaidYen: 110_000},
  ]);
});
