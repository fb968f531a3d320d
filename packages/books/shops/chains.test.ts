import {foldText} from '../text';
import {findChain, listChainSpellings} from './chains';
import {AMBIGUOUS_NAMES} from './data/ambiguousNames';

test.each([
  ['ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ ｼﾌﾞﾔ1ﾁﾖｳﾒ', 'セブン-イレブン'],
  ['ﾛ-ｿﾝｼﾌﾞﾔｴｷﾏｴﾃﾝ', 'ローソン'],
  ['ﾄｳｷﾖｳﾃﾞﾝﾘﾖｸｴﾅｼﾞ-ﾊﾟ-ﾄﾅ-', '東京電力'],
  ['ＡＭＡＺＯＮ．ＣＯ．ＪＰ', 'Amazon'],
  ['PAYPAL *ADOBE', 'Adobe'],
  ['ドコモご利用料金', 'NTTドコモ'],
  ['西友荻窪店', '西友'],
  ['ライフ 中野駅前店', 'ライフ'],
  ['ｶ)ﾉｼﾞﾏ', 'ノジマ'],
])('finds the chain in %s', (text, expectedName) => {
  expect(findChain(text)?.name).toBe(expectedName);
});

test.each([
  ['AMAZON WEB SERVICES', 'Amazon Web Services'],
  ['UBER *EATS', 'Uber Eats'],
  ['ENEOSでんき 3月分', 'ENEOSでんき'],
])('prefers the longest spelling in %s', (text, expectedName) => {
  expect(findChain(text)?.name).toBe(expectedName);
});

test.each([
  'BANANA STAND',
  'AUTO PARTS',
  'ライオン事務器',
  'ｶﾞｽﾄ-ﾁ',
  'CANVAS WORKS',
  '関西友の会',
  '',
])('ignores a short spelling inside another word: "%s"', text => {
  expect(findChain(text)).toBeUndefined();
});

test.each(['ﾌﾘｺﾐ ｺｼﾞﾏ ﾀﾛｳ', 'コジマ工務店', 'ライフ デザイン研究所', 'APPLE PIE'])(
  'ignores a surname or common word in %s',
  text => {
    expect(findChain(text)).toBeUndefined();
  },
);

test.each(['ローソン銀行 ATM', 'au PAY チャージ', 'イオン カード'])(
  'ignores the financial affiliate in %s',
  text => {
    expect(findChain(text)).toBeUndefined();
  },
);

test('every name and alias resolves to its own chain', () => {
  const chains = new Set(listChainSpellings().map(({chain}) => chain));
  const unresolvedSpellings = [...chains].flatMap(({name, aliases}) =>
    [name, ...aliases].filter(spelling => findChain(spelling)?.name !== name),
  );
  expect(unresolvedSpellings).toEqual([]);
});

test('every ambiguous name is a spelling of a chain', () => {
  const keys = new Set(listChainSpellings().map(({key}) => key));
  expect(AMBIGUOUS_NAMES.filter(name => !keys.has(foldText(name)))).toEqual([]);
});
