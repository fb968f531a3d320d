import {formatNumber} from '@aotoji/books/yen';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {normalizeQuestion} from './patterns';
import {readPrice} from './price';

function readPriceYen(text) {
  return readPrice(normalizeQuestion(text))?.amountYen ?? null;
}

for (const [text, expectedYen] of Object.entries({
  '16万のPC': 160_000,
  '１６万５千円': 165_000,
  '9万9800円': 99_800,
  '1.5万': 15_000,
  '19万8': 198_000,
  十二万円: 120_000,
  '￥98,000': 98_000,
  '150k yen': 150_000,
  '1.2 million yen': 1_200_000,
  '税抜95,000円': 104_500,
  '98,000円+税': 107_800,
  '税抜98,000円、税込107,800円': 107_800,
  '本体は税込98,000円、送料3,300円': 101_300,
  '98,000円、うち送料3,300円': 98_000,
  テーブル6万と椅子8万のセット: 140_000,
  '1脚3万円の椅子を6脚、合計18万円': 30_000,
  椅子5脚で15万円: 30_000,
  '16万円のパソコンを2台': 160_000,
  月1万円の24回払いで24万円: 240_000,
  定価12万をセールで8万円: 80_000,
  年12万円: null,
  棚9万円と組立費1万円: 100_000,
  '10万円未満': 99_999,
  '¥100,000 or more': 100_000,
  '2400万画素のカメラ': null,
  万年筆と一万人のフォロワー: null,
  '2026年3月に買った': null,
  '$1,200': null,
  '1.2.3円': null,
})) {
  test(`the price in "${text}" is ${expectedYen}`, () => {
    assert.equal(readPriceYen(text), expectedYen);
  });
}

test('every spelling of an amount is read as that amount', () => {
  fc.assert(
    fc.property(fc.integer({min: 1_000, max: 9_999_999}), tenYenCount => {
      const amountYen = tenYenCount * 10;
      const spellings = [
        `${amountYen}円`,
        `¥${formatNumber(amountYen)}`,
        `${formatNumber(amountYen)} yen`,
        `${amountYen / 10_000}万`,
        `${Math.floor(amountYen / 10_000)}万${amountYen % 10_000 || ''}円`,
      ];
      assert.deepEqual(new Set(spellings.map(readPriceYen)), new Set([amountYen]));
    }),
    {seed: 10},
  );
});
