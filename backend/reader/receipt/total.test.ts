import {isFieldTrusted} from '@aotoji/books/records/receiptReading';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';

const TRUSTED_TOTALS = {
  '合計 beside tendered and change': ['合計|¥1,430', 'お預り|¥5,000', 'お釣り|¥3,570'],
  'subtotal plus tax': ['小計|¥1,300', '外税 10%|¥130', '合計|¥1,430'],
  '信計 after a subtotal without tax': [
    '封筒|¥600',
    '便箋|¥700',
    '小計|¥1,300',
    '信計|¥1,430',
    '(内消費税|¥130)',
  ],
  掛計: ['小計|¥1,430', '掛計|¥1,430'],
  現計: ['封筒|¥660', '便箋|¥770', '現計|¥1,430'],
  領収金額: ['領収金額|1,430円'],
  '金…円': ['領収証', '金1,430円也', '但し お品代として'],
  'an amount closed by a dash': ['領収No.', '¥1,430-'],
  '税合計 before it': ['税合計|¥130', '合計|¥1,430'],
  'お預り合計 after it': ['合計|¥1,430', 'お預り合計|¥10,000', 'お釣|¥8,570'],
  'a count and points after it': [
    '合計|¥1,430',
    '合計点数|120',
    '合計ポイント|2,500',
    'カード残高|¥8,000',
  ],
  'points deducted above it': ['小計|¥1,630', 'ポイント値引|-200', '合計|¥1,430'],
  'points tendered below it': [
    '合計|¥1,430',
    'ポイント利用|¥400',
    'クレジット|¥1,030',
    '売上票',
    '金額|¥1,030',
    '合計金額|¥1,030',
  ],
  'a split tender': ['合計|¥1,430', '電子マネー|¥900', 'お預り|¥1,000', 'お釣り|¥470'],
  'a 合計 before tax': ['合計|¥1,300', '消費税|¥130', '総合計|¥1,430'],
  'tolls added to a summed fare': [
    '運賃|¥1,130',
    '運賃料金計|¥1,130',
    '通行料金|¥300',
    '合計|¥1,430',
  ],
  'a tax note in its label': ['合計(10%税込)|¥1,430'],
  'a count before its label': ['点数 2点 合計|¥1,430'],
  'spaced digits': ['合 計|1 4 3 0円'],
  'a double-width label read in halves': ['合 言十|¥1. 43O'],
  'an unread label': ['小計|¥1,430', '凸回|¥1,430', 'お預り|¥2,000', 'お釣|¥570'],
  'column headings': ['小計|消費税|合計金額', '1,300円|130円|1,430円'],
  'a fare and a pickup fee': ['運賃|1,130円', '迎車料金|300円', '計|1,430円'],
};

for (const [name, lines] of Object.entries(TRUSTED_TOTALS)) {
  test(`trusts the total with ${name}`, () => {
    const reading = parseLines(lines);
    assert.deepEqual([reading.amountYen, isFieldTrusted(reading, 'amountYen')], [1430, true]);
  });
}

const DOUBTFUL_TOTALS = {
  '¥ is read as 4 and nothing confirms the total': ['合計|41,100'],
  '¥ is read as 4 on every line': ['小計|41,100', '合計|41,100'],
  'tendered minus change differs': ['合計|¥1,480', 'お預り|¥2,000', 'お釣り|¥570'],
  'it is a refund': ['小計|-¥1,430', '合計|-¥1,430'],
  'a larger unlabeled sum follows it': ['切手|¥220', '計|¥220', '¥550', '¥550'],
  'the subtotal differs': ['小計|¥1,430', '合計|¥7,430'],
  'the included tax differs': ['合計|¥7,430', '(内消費税|¥130)'],
  'the card slip differs': ['合計|¥1,430', 'クレジット|¥1,480'],
  'the picture ends above the total': ['封筒|¥600', '便箋|¥700', '小計|¥1,300'],
  'two items have one price and there is no total': ['封筒|¥600', '便箋|¥600'],
};

for (const [name, lines] of Object.entries(DOUBTFUL_TOTALS)) {
  test(`doubts the total when ${name}`, () => {
    assert.equal(isFieldTrusted(parseLines(lines), 'amountYen'), false);
  });
}

test('recovers the total from the other figures when ¥ is read as 4', () => {
  assert.equal(
    parseLines(['小計|¥1,100', '合計|41,100', 'お預り|¥2,000', 'お釣|¥900']).amountYen,
    1100,
  );
});

test('doubts poorly read digits that nothing confirms', () => {
  assert.equal(isFieldTrusted(parseLines(['合計|¥1,430'], 0.85), 'amountYen'), false);
});

test('does not take a foreign currency for yen', () => {
  assert.equal(
    parseLines(['Subtotal|$120.00', 'Total|$120', 'Amount paid|120.00 USD']).amountYen,
    null,
  );
});
