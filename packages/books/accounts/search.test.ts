import {buildBooks} from '../../../test/support/books';
import {searchAccounts} from './search';

function searchNames(books, query) {
  return searchAccounts(books, query, () => '').map(account => account.name);
}

test.each([
  ['電車', '旅費交通費'],
  ['電車代', '旅費交通費'],
  ['ｽﾏﾎ', '通信費'],
  ['やちん', '地代家賃'],
  ['住民税', '事業主貸'],
])('"%s" finds %s', (query, expectedName) => {
  expect(searchNames(buildBooks(), query)).toEqual([expectedName]);
});

test('the most used account comes first', () => {
  const books = buildBooks(['2026-05-01 給油 | 車両費 5,000 / 現金 5,000']);

  expect(searchNames(books, '')[0]).toBe('車両費');
});
