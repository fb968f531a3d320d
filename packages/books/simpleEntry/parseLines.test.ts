import {buildBooks} from '../../../test/support/books';
import {parseLines} from './parseLines';

function parseNotation(lines, preferredKind) {
  const books = buildBooks([`2026-05-01 取引 | ${lines}`]);
  return parseLines(books, books.entries.get('e1').lines, preferredKind);
}

test.each([
  ['旅費交通費 780 / 事業主借 780', ['expense'], 780],
  ['工具器具備品 168,300 / 未払金 168,300', ['expense'], 168_300],
  ['消耗品費 323 taxable8 + 消耗品費 890 / 現金 1,213', ['expense', 'reducedRate'], 1213],
  ['租税公課 10,010 + 事業主貸 4,290 / 現金 14,300', ['expense', 'privateShare'], 14_300],
  ['消耗品費 500 + 新聞図書費 900 / 現金 1,400', ['expense', 'otherAccount'], 1400],
  ['給料賃金 76,160 / 普通預金 73,828 + 預り金 2,332', ['expense', 'payrollWithholding'], 76_160],
  ['旅費交通費 24,860 + 現金 5,140 / 仮払金 30,000', ['expense', 'returnedAdvance'], 24_860],
  ['未払金 6,980 / 消耗品費 6,980', ['expenseRefund'], 6980],
  ['普通預金 99,790 + 事業主貸 10,210 / 売上高 110,000', ['sale', 'withholding'], 110_000],
  ['前受金 60,000 / 売上高 60,000', ['sale', 'appliedAdvance'], 60_000],
  ['売上高 4,400 / 現金 4,400', ['saleRefund'], 4400],
  ['普通預金 100,000 / 雑収入 100,000 outside', ['otherIncome'], 100_000],
  [
    '普通預金 9,676 + 支払手数料 324 nontaxable / 売掛金 10,000',
    ['collection', 'deductedFee'],
    10_000,
  ],
  ['未払金 58,730 / 普通預金 58,730', ['cardPayment'], 58_730],
  ['買掛金 66,000 + 支払手数料 330 / 普通預金 66,330', ['supplierPayment', 'transferFee'], 66_000],
  ['借入金 50,000 + 利子割引料 2,000 / 普通預金 52,000', ['loanRepayment', 'interest'], 52_000],
  ['現金 30,000 / 普通預金 30,000', ['moneyTransfer'], 30_000],
  ['敷金 75,000 / 普通預金 75,000', ['otherPayment'], 75_000],
  ['事業主貸 200,000 / 普通預金 200,000', ['ownerDraw'], 200_000],
  ['事業主貸 15,660 / 家事消費等 15,660 taxable8', ['ownConsumption'], 15_660],
])('%s is %j', (lines, expectedTypes, expectedYen) => {
  const {type, adjustments, amountYen} = parseNotation(lines);

  expect([type, ...adjustments.map(adjustment => adjustment.type)]).toEqual(expectedTypes);
  expect(amountYen).toBe(expectedYen);
});

test.each([
  ['a move between two expense accounts', '会議費 500 / 雑費 500'],
  ['a tax category on the payment line', '雑費 500 / 現金 500 taxable10'],
  ['unbalanced lines', '雑費 1,000 / 現金 900'],
])('%s needs advanced mode', (_, lines) => {
  expect(parseNotation(lines)).toBeNull();
});

test('the preferred kind tells bank interest from a contribution', () => {
  expect(parseNotation('普通預金 80 / 事業主借 80', 'sales').type).toBe('bankInterest');
  expect(parseNotation('普通預金 80 / 事業主借 80', 'owner').type).toBe('ownerContribution');
});
