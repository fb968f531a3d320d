import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';

const MIXED_PARTS = [
  {amountYen: 550, taxCategory: 'taxable10'},
  {amountYen: 1080, taxCategory: 'taxable8'},
];
const MIXED_RECEIPTS = {
  内税: ['合計|¥1,630', '(10%対象|¥550)', '(内消費税|¥50)', '(8%対象|¥1,080)', '(内消費税|¥80)'],
  外税: [
    '小計|¥1,500',
    '外税8%対象額|¥1,000',
    '外税8%|¥80',
    '外税10%対象額|¥500',
    '外税10%|¥50',
    '合計|¥1,630',
  ],
  'amount and tax on one line': [
    '合計|¥1,630',
    '(10%対象 ¥500 消費税 ¥50)',
    '(8%対象 ¥1,000 消費税 ¥80)',
  ],
  'one unread amount': ['合計|¥1,630', '(10%対象', '(内消費税10%|¥50)', '(8%対象|¥1,080)'],
  'one misread amount': ['合計|¥1,630', '(10%対象|¥560)', '(8%対象|¥1,080)', '(内消費税|¥80)'],
};

for (const [name, lines] of Object.entries(MIXED_RECEIPTS)) {
  test(`splits 8% from 10% with ${name}`, () => {
    const {total10, total8, parts} = parseLines(lines);
    assert.deepEqual({total10, total8, parts}, {total10: 550, total8: 1080, parts: MIXED_PARTS});
  });
}

test('keeps 軽油税 outside the scope of consumption tax', () => {
  const lines = ['軽油|¥6,000', '(内軽油税|¥1,284)', '合計|¥6,000', '(10%対象|¥4,716)'];
  assert.deepEqual(parseLines(lines).parts, [
    {amountYen: 4716, taxCategory: 'taxable10'},
    {amountYen: 1284, taxCategory: 'outside'},
  ]);
});

test('gives revenue stamps their own account', () => {
  const lines = ['収入印紙|¥200', '封筒|¥110', '10%対象|¥110', '非課税計|¥200', '合計|¥310'];
  assert.deepEqual(parseLines(lines).parts, [
    {amountYen: 110, taxCategory: 'taxable10'},
    {amountYen: 200, taxCategory: 'nontaxable', accountId: 'taxesAndDues'},
  ]);
});

test('applies a stated rate to the whole total', () => {
  assert.equal(parseLines(['合計|2,400円', '適用税率 10%']).total10, 2400);
});

test('does not take the reduced-rate legend for a rate', () => {
  assert.deepEqual(parseLines(['合計|¥2,400', '※印は軽減税率(8%)対象です']).parts, []);
});

test('absorbs a rounding difference so that the parts add up', () => {
  const {parts} = parseLines(['合計|¥1,631', '(10%対象|¥550)', '(8%対象|¥1,080)']);
  assert.deepEqual(
    parts.map(part => part.amountYen),
    [551, 1080],
  );
});
