import {foldText} from './text';

test.each([
  ['ｲﾝﾀ-ﾈﾂﾄ', 'インターネット'],
  ['よどばし', 'ﾖﾄﾞﾊﾞｼ'],
  ['ＡＭＡＺＯＮ．ＣＯ．ＪＰ', 'amazon co jp'],
])('foldText makes %s equal to %s', (left, right) => {
  expect(foldText(left)).toBe(foldText(right));
});

test('foldText keeps voiced and unvoiced kana apart', () => {
  expect(foldText('ｶﾞｽ')).not.toBe(foldText('カス'));
});
