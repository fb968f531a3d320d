import {buildBooks, buildReading} from '../../../test/support/books';
import {addReceiptDraft} from '../../../test/support/checks';
import {listDraftReviews} from '../drafts/review';
import {findDuplicates} from './findDuplicates';

const RECEIPT = {source: 'ocr', evidence: 'photo'};
const CARD_ROW = {source: 'import', batch: 'card-05', evidence: 'card-05'};

function buildPurchase(day, description, fields = {}) {
  return [`2026-05-${day} ${description} | 消耗品費 4,790 / 現金 4,790`, fields];
}

function buildCardRow(day, description, fields = {}) {
  return [`2026-05-${day} ${description} | 雑費 4,790 / 未払金 4,790`, {...CARD_ROW, ...fields}];
}

function buildFare(day, batch) {
  return [`2026-05-${day} 三鷹⇔渋谷 | 旅費交通費 420 / 事業主借 420`, {source: 'calendar', batch}];
}

function listDuplicatesOfLast(entries) {
  const books = buildBooks(entries);
  return findDuplicates(books, books.entries.get(`e${entries.length}`)).map(entry => entry.id);
}

test.each([
  ['the same words three days apart', buildPurchase(10, '文具'), buildPurchase(13, '文具')],
  [
    'the words in another order',
    buildPurchase(10, '額縁 みなと画材'),
    buildPurchase(11, 'みなと画材（額縁）'),
  ],
  [
    'one counterparty in other words',
    buildPurchase(10, '額縁', {counterparty: 'みなと画材'}),
    buildPurchase(12, '展示用', {counterparty: 'みなと画材'}),
  ],
  ['no description', buildPurchase(10, ''), buildPurchase(10, '')],
  [
    'a chain in half-width kana',
    buildPurchase(10, 'ヨドバシカメラ 新宿', RECEIPT),
    buildCardRow(11, 'ﾖﾄﾞﾊﾞｼｶﾒﾗ ｼﾝｼﾞﾕｸ'),
  ],
  ['a chain in Latin letters', buildPurchase(10, '無印良品', RECEIPT), buildCardRow(10, 'MUJI')],
  [
    'a local shop in Latin letters',
    buildPurchase(10, 'つるかめ 本店', RECEIPT),
    buildCardRow(10, 'TSURUKAME'),
  ],
  [
    'a kanji name and its reading',
    ['2026-05-10 灯屋 | 雑費 4,790 / 現金 4,790', RECEIPT],
    buildCardRow(11, 'ｱｶﾘﾔ'),
  ],
  [
    'one photo, whatever was read',
    buildPurchase(10, '文具', RECEIPT),
    ['2026-09-01 書籍 | 新聞図書費 990 / 現金 990', RECEIPT],
  ],
  [
    'rows of two files',
    buildCardRow(10, 'ｱｶﾘﾔ'),
    buildCardRow(10, 'ｱｶﾘﾔ', {batch: 'card-05-again'}),
  ],
  ['two calendar runs on one day', buildFare(11, 'run1'), buildFare(11, 'run2')],
])('duplicates: %s', (_, first, second) => {
  expect(listDuplicatesOfLast([first, second])).toEqual(['e1']);
});

test.each([
  ['four days apart', buildPurchase(10, '文具'), buildPurchase(14, '文具')],
  ['another amount', buildPurchase(10, '文具'), '2026-05-10 文具 | 消耗品費 4,791 / 現金 4,791'],
  ['two chains', buildPurchase(10, 'ビックカメラ', RECEIPT), buildCardRow(10, 'ﾖﾄﾞﾊﾞｼｶﾒﾗ')],
  [
    'two pupils’ fees',
    '2026-05-10 5月分 レッスン月謝 山田さん | 現金 8,000 / 売上高 8,000',
    '2026-05-10 5月分 レッスン月謝 中田さん | 現金 8,000 / 売上高 8,000',
  ],
  ['rows of one file', buildCardRow(10, 'ｱｶﾘﾔ'), buildCardRow(10, 'ｱｶﾘﾔ')],
  ['calendar fares on consecutive days', buildFare(11, 'run1'), buildFare(12, 'run2')],
  [
    'a purchase and its refund',
    buildPurchase(10, '文具'),
    '2026-05-11 文具 | 現金 4,790 / 消耗品費 4,790',
  ],
  [
    'an invoice and its payment',
    '2026-05-10 北山書房 | 売掛金 55,000 / 売上高 55,000',
    '2026-05-12 北山書房 | 普通預金 55,000 / 売掛金 55,000',
  ],
  [
    'a bill and its payment with one file attached',
    ['2026-05-10 外注 | 外注工賃 55,000 / 買掛金 55,000', {evidence: 'bill'}],
    ['2026-06-30 支払 | 買掛金 55,000 / 普通預金 55,000', {evidence: 'bill'}],
  ],
])('not duplicates: %s', (_, first, second) => {
  expect(listDuplicatesOfLast([first, second])).toEqual([]);
});

test('a cost paid day after day is not a duplicate of the day before', () => {
  expect(
    listDuplicatesOfLast([11, 12, 13, 14, 15].map(day => buildPurchase(day, '駐車場'))),
  ).toEqual([]);
});

test('a cost paid day after day is a duplicate when typed twice on one day', () => {
  expect(
    listDuplicatesOfLast([11, 12, 13, 14, 15, 15].map(day => buildPurchase(day, '駐車場'))),
  ).toEqual(['e5']);
});

test('two employees’ equal monthly wages are not duplicates', () => {
  const entries = ['山田', '佐藤'].flatMap(name =>
    [1, 2, 3, 4, 5].map(
      month =>
        `2026-0${month}-25 アルバイト給与 ${month}月分 ${name} | 給料賃金 60,000 / 現金 60,000`,
    ),
  );
  expect(listDuplicatesOfLast(entries)).toEqual([]);
});

test('a candidate need not be saved', () => {
  const books = buildBooks([buildPurchase(10, '文具')]);
  const saved = books.entries.get('e1');
  expect(findDuplicates(books, {...saved, id: 'unsaved'})).toEqual([saved]);
});

test('a draft that repeats a posted entry is flagged duplicateSuspect', () => {
  const books = buildBooks(['2026-12-17 みなと文具店 | 消耗品費 1,320 / 現金 1,320']);
  const [review] = listDraftReviews(addReceiptDraft(books, buildReading()));
  expect(review.entry.flags).toEqual(['duplicateSuspect']);
});
