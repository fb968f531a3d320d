import {buildBooks} from '../../../test/support/books';
import {applyFix, formatFixedLines, listFindings} from '../../../test/support/checks';

const MIXED_RATES = '消耗品費 1,100 + 消耗品費 540 taxable8 / 現金 1,640';
const WITHHELD_SALE = '普通預金 997,460 + 事業主貸 102,100 + 支払手数料 440 / 売上高 1,100,000';

function buildUnconfirmedBooks(lines) {
  return buildBooks([[`2026-03-01 取引 | ${lines}`, {flags: ['amountUnconfirmed']}]]);
}

test.each([
  [
    'the largest line takes the difference',
    MIXED_RATES,
    {amountYen: 2_740},
    '消耗品費 2200 + 消耗品費 540 taxable8 / 現金 2740',
  ],
  [
    'a typed part is kept',
    MIXED_RATES,
    {amountYen: 2_180, typedPartsYen: {1: 1_080}},
    '消耗品費 1100 + 消耗品費 1080 taxable8 / 現金 2180',
  ],
  [
    'a part of ¥0 is removed',
    MIXED_RATES,
    {amountYen: 1_100, typedPartsYen: {1: 0}},
    '消耗品費 1100 / 現金 1100',
  ],
  [
    'withheld tax follows the total and a fee does not',
    WITHHELD_SALE,
    {amountYen: 110_000},
    '普通預金 99350 + 事業主貸 10210 + 支払手数料 440 / 売上高 110000',
  ],
])('with a new total for several lines, %s', (_, lines, userInput, expectedLines) => {
  expect(formatFixedLines(buildUnconfirmedBooks(lines), 'amountUnconfirmed', userInput)).toBe(
    expectedLines,
  );
});

test('a total that its parts use up changes nothing', () => {
  const books = buildUnconfirmedBooks(MIXED_RATES);
  const [finding] = listFindings(books, 'amountUnconfirmed');
  expect(applyFix(books, finding, {amountYen: 540}).entries).toBe(books.entries);
});
