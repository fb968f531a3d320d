import {buildBooks} from '../../../test/support/books';
import {applyWrites} from '../books';
import {toEntryWrite} from '../entries/entries';
import {searchEntries, sumMatchesYen} from './searchEntries';

const BOOKS = buildBooks([
  '2026-03-01 ｻｸﾗｲﾝﾀ-ﾈﾂﾄ | 通信費 660 / 未払金 660',
  ['2026-03-31 コピー用紙 | 消耗品費 1,100 + 事業主貸 540 / 現金 1,640', {counterparty: 'ASKUL'}],
  ['2026-04-01 返品 | 現金 300 / 消耗品費 300', {counterparty: 'ASKUL'}],
  ['2026-03-15 三鷹⇔渋谷 | 旅費交通費 420 / 現金 420', {status: 'voided'}],
  ['2026-03-16 下書き | 雑費 100 / 現金 100', {status: 'draft'}],
]);

function searchIds(query, books = BOOKS) {
  return searchEntries(books, query).map(entry => entry.id);
}

test.each([
  ['no condition', {}, ['e1', 'e2', 'e3']],
  ['hiragana against half-width katakana', {text: 'いんたーねっと'}, ['e1']],
  ['a counterparty in full-width lower case', {text: 'ａｓｋｕｌ'}, ['e2', 'e3']],
  ['an account name', {text: '通信費'}, ['e1']],
  ['two words', {text: 'askul\u3000返品'}, ['e3']],
  ['a typed amount', {text: '１，６４０円'}, ['e2']],
  ['a word made only of symbols', {text: '⇔', includesVoided: true}, ['e4']],
  [
    'a date range that ends on the last day of a month',
    {from: '2026-03-02', to: '2026-03-31'},
    ['e2'],
  ],
  ['an inclusive amount range', {minYen: 300, maxYen: 660}, ['e1', 'e3']],
  ['no counterparty', {counterpartyId: null}, ['e1']],
  ['an account on either side', {accountId: 'supplies'}, ['e2', 'e3']],
  ['an account and an amount', {accountId: 'supplies', minYen: 301}, ['e2']],
  ['entry ids', {entryIds: ['e3', 'e1']}, ['e1', 'e3']],
  ['voided entries, in date order', {includesVoided: true}, ['e1', 'e4', 'e2', 'e3']],
])('searches by %s', (_, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

test('searches by entry number', () => {
  const books = applyWrites(BOOKS, [toEntryWrite({...BOOKS.entries.get('e2'), entryNumber: 12})]);

  expect(searchIds({text: 'No.12'}, books)).toEqual(['e2']);
});

test('the total leaves out voided entries', () => {
  expect(sumMatchesYen(BOOKS, searchEntries(BOOKS, {includesVoided: true}))).toBe(2600);
});

test("an account's total is net of refunds and private shares", () => {
  expect(sumMatchesYen(BOOKS, searchEntries(BOOKS, {}), 'supplies')).toBe(800);
});
