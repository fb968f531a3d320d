import {isFieldTrusted} from '@aotoji/books/records/receiptReading';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';

const SPELLINGS = [
  '2026年5月3日',
  '2026年 5月 3日(日) 9:05',
  '2026/05/0314:20',
  '2026-05-03',
  '2026.-5.-3',
  '26/05/03 14:20',
  '26年5月3日',
  '令和8年5月3日',
  'R8.5.3',
  '8年5月3日',
  '08.05.03',
  '2O26年O5月O3日',
  'May 3, 2026',
  '3 May 2026',
];

for (const spelling of SPELLINGS) {
  test(`reads the date ${spelling}`, () => {
    assert.equal(parseLines([spelling]).date, '2026-05-03');
  });
}

test('reads 令和元年', () => {
  assert.equal(parseLines(['令和元年6月1日']).date, '2019-06-01');
});

test('uses the weekday to tell a Heisei year from a two-digit year', () => {
  assert.equal(parseLines(['30年4月2日(月)']).date, '2018-04-02');
});

const COMPETING_DATES = {
  'the entry into a car park': ['入庫 2026年5月2日(土) 22:10', '精算 2026年5月3日(日) 07:45'],
  'an entry that alone has a year': ['入庫 2026年5月2日 22:10', '精算 5月3日 07:45'],
  "a coupon's expiry": ['有効期限 2026年6月30日 23:59', '2026年5月3日'],
  "a campaign's period": ['2026年4月1日(水)7:00~2026年6月30日(火)', '2026年5月3日'],
  "a browser's print time": ['2026/06/20 18:01', '購入日|2026年5月3日', '乗車日|2026年5月9日'],
  "an invoice's due date": ['お支払期限|2026年5月31日', '発行日|2026年5月3日'],
};

for (const [name, lines] of Object.entries(COMPETING_DATES)) {
  test(`prefers the payment date to ${name}`, () => {
    assert.equal(parseLines(lines).date, '2026-05-03');
  });
}

for (const text of ['クーポンは2026/06/30まで', '港町3-10-12', 'TEL 03-12-3456', '2026年2月30日']) {
  test(`finds no date in ${text}`, () => {
    assert.equal(parseLines([text]).date, null);
  });
}

test('doubts a date that contradicts its weekday', () => {
  assert.equal(isFieldTrusted(parseLines(['2026年5月8日(日)']), 'date'), false);
});

test('doubts a repeated date if one copy contradicts its weekday', () => {
  const reading = parseLines(['2026年5月8日(日) 9:05', 'お取扱日|2026/05/08']);
  assert.equal(isFieldTrusted(reading, 'date'), false);
});

for (const text of ['2026年 5月231:09:05', '2026年051 12311 09:05']) {
  test(`reads but doubts the faded date ${text}`, () => {
    const reading = parseLines([text]);
    assert.deepEqual([reading.date, isFieldTrusted(reading, 'date')], ['2026-05-23', false]);
  });
}

test('restores a faded 7日 that is read as /H', () => {
  assert.equal(parseLines(['2026年5月1/H 09:05']).date, '2026-05-17');
});

test('does not split the day to form an impossible hour', () => {
  assert.equal(parseLines(['2026/05/169:05']).date, '2026-05-16');
});

test('trusts a poorly read date that its weekday confirms', () => {
  assert.equal(isFieldTrusted(parseLines(['2026年5月3日(日)'], 0.8), 'date'), true);
});

test('doubts two dates that are equally likely', () => {
  assert.equal(isFieldTrusted(parseLines(['2026/05/03', '2026/05/08']), 'date'), false);
});
