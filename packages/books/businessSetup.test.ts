import {buildBooks} from '../../test/support/books';
import {computeOpeningBalances} from './balances';
import {applyWrites} from './books';
import {startFiscalYear} from './businessSetup';

const now = '2027-01-08T01:00:00.000Z';
const books = buildBooks(['2026-03-01 売上 | 現金 5000 / 売上高 5000'], {
  opening: {現金: 1000, 未払金: -300},
});

function startYear(year, openingBalances = {}) {
  return applyWrites(books, startFiscalYear(books, {year, settings: {}, openingBalances, now}));
}

test("owner's capital balances the opening entry", () => {
  expect(computeOpeningBalances(books, 2026).get('ownerCapital')).toBe(-700);
});

test("a later year opens with the previous year's closing balances", () => {
  expect(Object.fromEntries(computeOpeningBalances(startYear(2027), 2027))).toEqual({
    cash: 6000,
    otherPayables: -300,
    ownerCapital: -5700,
  });
});

test('an earlier year takes over the opening entry, which is then not counted twice', () => {
  expect(Object.fromEntries(computeOpeningBalances(startYear(2025, {cash: 400}), 2026))).toEqual({
    cash: 400,
    ownerCapital: -400,
  });
});

test('an opening entry that an offline edit left in the second year still counts once', () => {
  const crossedBooks = applyWrites(startYear(2025), [
    {collection: 'entries', record: books.entries.get('opening')},
  ]);
  expect(computeOpeningBalances(crossedBooks, 2026).get('cash')).toBe(1000);
});
