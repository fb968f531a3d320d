import {buildBooks} from '../../../test/support/books';
import {summarizeEntry} from './summary';

test.each([
  ['inventory', '仕入高 120,000 + 商品 95,500 / 商品 120,000 + 仕入高 95,500', 24_500, 'cost'],
  ['depreciation', '減価償却費 30,000 + 事業主貸 7,500 / 工具器具備品 37,500', 30_000, 'cost'],
  ['apportion', '事業主貸 40,000 / 通信費 40,000', 40_000, 'gain'],
  ['simple', '消耗品費 800 + 事業主貸 200 / 現金 1,000', 1_000, 'cost'],
])('a %s entry of %s is listed as ¥%i', (source, lines, amountYen, effect) => {
  const books = buildBooks([[`2026-12-31 決算 | ${lines}`, {ref: 'entry', source}]]);

  expect(summarizeEntry(books, books.entries.get('entry'))).toMatchObject({amountYen, effect});
});
