import {buildBooks} from '../../test/support/books';
import {applyWrites} from './books';
import {toEntryWrite} from './entries/entries';
import {computeOverview, listRecentEntries} from './overview';

const books = buildBooks(
  ['2026-03-31 文具 | 消耗品費 1100 / 現金 1100', '2026-04-01 売上 | 普通預金 5000 / 売上高 5000'],
  {opening: {現金: 3000}},
);

test("the overview has the current month's profit and today's balances", () => {
  expect(computeOverview(books, 2026, '2026-03-31')).toEqual({
    asOf: '2026-03-31',
    monthProfitYen: -1100,
    cashYen: 1900,
    depositsYen: 0,
  });
});

test('an old receipt entered today is the most recent entry', () => {
  const lateWrite = toEntryWrite({
    ...books.entries.get('e1'),
    createdAt: '2027-01-08T01:00:00.000Z',
  });

  expect(
    listRecentEntries(applyWrites(books, [lateWrite]), 2026, 8).map(entry => entry.id),
  ).toEqual(['e1', 'e2']);
});
