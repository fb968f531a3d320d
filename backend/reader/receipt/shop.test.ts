import {isFieldTrusted} from '@aotoji/books/records/receiptReading';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';

const CONTACT = ['東京都港区海辺1-2-3', 'TEL 03-0123-4567'];
const BODY = ['2026年5月3日', '封筒|¥660', '合計|¥660'];

const SHOPS = {
  'a name below a greeting': [
    ['毎度ありがとうございます', 'ひばり金物店', ...CONTACT, ...BODY],
    'ひばり金物店',
  ],
  'a name below a slogan': [['いつでも安い!', 'ひばり金物店', ...CONTACT, ...BODY], 'ひばり金物店'],
  'a name above its branch': [
    ['ひばりベーカリー', '海辺駅前店', ...CONTACT, ...BODY],
    'ひばりベーカリー',
  ],
  'a letter-spaced name': [['青 葉 堂', ...CONTACT, ...BODY], '青葉堂'],
  'a name at the bottom': [
    ['領収書', ...BODY, 'かもめ交通株式会社', ...CONTACT],
    'かもめ交通株式会社',
  ],
  'the issuer, not the addressee': [
    ['領収書', '株式会社みなと制作|御中', ...BODY, '有限会社ひばり', ...CONTACT],
    '有限会社ひばり',
  ],
  'the full name, not a logo that lost its initial': [
    ['IBARI BAKERY', 'HIBARI BAKERY', ...CONTACT, ...BODY],
    'HIBARI BAKERY',
  ],
  'a name below a misread title': [['御信十算書', 'ひばり', ...CONTACT, ...BODY], 'ひばり'],
  'a name below a smudged honorific': [['様M', 'ひばり', ...CONTACT, ...BODY], 'ひばり'],
  'the shop, not its help desk': [
    ['ひばり', ...BODY, '(株)かもめお客様相談室', ...CONTACT],
    'ひばり',
  ],
  'a chain by its alias': [['FamilyMart', '海辺一丁目店', ...CONTACT, ...BODY], 'ファミリーマート'],
  'a chain with confused glyphs': [['ヨドパシ力メラ', ...CONTACT, ...BODY], 'ヨドバシカメラ'],
  'a chain that only the footer names': [
    ['海辺駅前店', ...CONTACT, ...BODY, '株式会社ニトリ'],
    'ニトリ',
  ],
  'the tenant, not its mall': [
    ['ひばり書店', 'イオンモール海辺店', ...CONTACT, ...BODY],
    'ひばり書店',
  ],
  "the shop, not an item's brand": [
    ['ひばり商店', ...CONTACT, 'スターバックス ラテ|¥220', '合計|¥220'],
    'ひばり商店',
  ],
  'a clear name that resembles a chain': [
    ['山本交通株式会社', ...CONTACT, ...BODY],
    '山本交通株式会社',
  ],
};

for (const [name, [lines, expectedShop]] of Object.entries(SHOPS)) {
  test(`finds ${name}`, () => {
    const reading = parseLines(lines);
    assert.deepEqual([reading.shop, isFieldTrusted(reading, 'shop')], [expectedShop, true]);
  });
}

test('corrects a poorly read chain name', () => {
  assert.equal(parseLines(['マツモトキヨツ', ...CONTACT, ...BODY], 0.8).shop, 'マツモトキヨシ');
});

test('does not correct a name into a chain that shares only 自動車 with it', () => {
  assert.equal(parseLines(['海辺自動車', ...CONTACT, ...BODY], 0.8).shop, '海辺自動車');
});

const MISREAD_NAMES = {
  スーバーひばり: 'スーパーひばり',
  かもめタクシ: 'かもめタクシー',
  ひばりエ房: 'ひばり工房',
  ビスト口ヒバリ: 'ビストロヒバリ',
};

for (const [text, expectedShop] of Object.entries(MISREAD_NAMES)) {
  test(`corrects ${text} to ${expectedShop}`, () => {
    assert.equal(parseLines([text, ...CONTACT, ...BODY]).shop, expectedShop);
  });
}

test('doubts a branch name whose logo is unread', () => {
  assert.equal(isFieldTrusted(parseLines(['海辺駅前店', ...CONTACT, ...BODY]), 'shop'), false);
});

test('doubts a poorly read name', () => {
  assert.equal(
    isFieldTrusted(parseLines(['ひばり金物店', ...CONTACT, ...BODY], 0.75), 'shop'),
    false,
  );
});

test('finds no shop among greetings and form words', () => {
  assert.equal(
    parseLines(['領収書', '上 様', ...BODY, 'またのご来店をお待ちしております']).shop,
    null,
  );
});
