import {buildBooks} from '../../../test/support/books';
import {createLine} from '../entries/lines';
import {assertWritesAllowed} from '../revisions/validation';
import {findFareMarks, postFares} from './fares';

const ROUTE = {
  name: '三鷹 ⇔ 渋谷',
  description: '',
  payee: '',
  lines: [createLine('debit', 'travel', 420, 'taxable10'), createLine('credit', 'cash', 420)],
};

function postRoute(books, dates) {
  let idCount = 0;
  const author = {now: '2026-12-31T00:00:00.000Z', createId: () => `fare${++idCount}`};
  return postFares(books, {id: 'run1', route: ROUTE, dates}, author);
}

test('the fares of one run are posted in date order with one batch id', () => {
  const writes = postRoute(buildBooks(), ['2026-12-02', '2026-12-01']);

  expect(writes.map(write => write.record)).toMatchObject([
    {date: '2026-12-01', status: 'posted', source: 'calendar', importBatchId: 'run1'},
    {date: '2026-12-02', status: 'posted', source: 'calendar', importBatchId: 'run1'},
  ]);
});

test('one day outside the open years rejects the whole run', () => {
  const books = buildBooks();

  const writes = postRoute(books, ['2026-12-31', '2027-01-04']);

  expect(() => assertWritesAllowed(books, writes)).toThrow('2027-01-04');
});

test('days are marked by whether the route or another fare is recorded', () => {
  const books = buildBooks([
    '2026-12-01 三鷹 ⇔ 渋谷 | 旅費交通費 400 / 現金 400',
    '2026-12-02 電車 | 旅費交通費 420 / 事業主借 420',
    '2026-12-03 タクシー | 旅費交通費 1,800 / 現金 1,800',
    '2026-12-04 文具 | 消耗品費 420 / 現金 420',
    ['2026-12-07 三鷹 ⇔ 渋谷 | 旅費交通費 420 / 現金 420', {status: 'voided'}],
  ]);

  expect(Object.fromEntries(findFareMarks(books, ROUTE))).toEqual({
    '2026-12-01': 'sameRoute',
    '2026-12-02': 'sameRoute',
    '2026-12-03': 'otherFare',
  });
});
