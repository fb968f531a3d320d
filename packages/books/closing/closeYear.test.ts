import {buildBooks} from '../../../test/support/books';
import {setYearSettings} from '../../../test/support/reports';
import {applyValidWrites, closeYears} from '../../../test/support/yearEnd';
import {computeOpeningBalances} from '../balances';
import {voidEntry} from '../entries/entries';
import {setBusinessUse} from './apportionment';
import {reopenYear} from './closeYear';

const CLOSED_BOOKS = closeYears(
  buildBooks(
    [
      '2026-03-01 売上 | 現金 500,000 / 売上高 500,000',
      '2026-04-01 経費 | 消耗品費 200,000 / 現金 200,000',
      '2026-05-01 生活費 | 事業主貸 120,000 / 現金 120,000',
      '2026-06-01 補充 | 現金 20,000 / 事業主借 20,000',
    ],
    {opening: {現金: 100_000}},
  ),
  2026,
);

test('the next year opens with owner’s capital recomputed and both owner accounts at zero', () => {
  expect(Object.fromEntries(computeOpeningBalances(CLOSED_BOOKS, 2027))).toEqual({
    cash: 300_000,
    ownerCapital: -300_000,
  });
});

test('the National Tax Agency’s sample figures roll over to a capital of 6,344,860', () => {
  const books = buildBooks(
    [
      '2026-03-01 利益 | 現金 4,121,720 / 売上高 4,121,720',
      '2026-05-01 生活費 | 事業主貸 2,986,000 / 現金 2,986,000',
      '2026-06-01 補充 | 現金 584,600 / 事業主借 584,600',
    ],
    {opening: {現金: 4_624_540}},
  );
  expect(computeOpeningBalances(closeYears(books, 2026), 2027).get('ownerCapital')).toBe(
    -6_344_860,
  );
});

test('the next year’s opening balances follow a correction in the reopened year', () => {
  const reopenedBooks = applyValidWrites(CLOSED_BOOKS, reopenYear(CLOSED_BOOKS, 2026, ''));
  const books = applyValidWrites(reopenedBooks, [voidEntry(reopenedBooks.entries.get('e2'))]);
  expect(Object.fromEntries(computeOpeningBalances(books, 2027))).toEqual({
    cash: 500_000,
    ownerCapital: -500_000,
  });
});

test('a closed year’s ratios are read-only', () => {
  const write = setBusinessUse(CLOSED_BOOKS, 2026, {supplies: {ratio: 50, basis: ''}});
  expect(() => applyValidWrites(CLOSED_BOOKS, [write])).toThrow('belongs to closed year 2026');
});

test.each([
  ['takes the ratios if it has none', {}, 30],
  ['keeps its own ratios', {rent: {ratio: 50, basis: ''}}, 50],
])('a next year that is already started %s', (_title, businessUse, expectedRatio) => {
  const books = setYearSettings(buildBooks([], {businessUse: {地代家賃: 30}}), 2027, {businessUse});
  const nextSettings = closeYears(books, 2026).yearSettings.get('2027');
  expect(nextSettings.businessUse.rent.ratio).toBe(expectedRatio);
});
