import assert from 'node:assert/strict';
import {test} from 'node:test';
import {normalizeQuestion} from './patterns';
import {rankTopics} from './rankTopics';

for (const [behavior, text, expectedId] of [
  ['the longest term wins', '国民健康保険', 'healthInsurance'],
  ['the head noun outranks its modifier', 'パソコンの修理代', 'repair'],
  ['a modifier outranks a generic head noun', 'ジムの会費', 'gym'],
  ['the asker’s trade is no topic', 'タオルは？美容室を経営しています', 'householdGoods'],
  ['a proposed account is not the subject', '保育料、福利厚生費で落とせる？', 'childcare'],
  ['a decisive topic outranks an item', '住宅ローンを家賃と同じく経費に', 'mortgage'],
  ['an opening phrase outranks its description', '月極駐車場、車は兼用です', 'monthlyParking'],
  ['a described noun is no heading', '兼用の車、タイヤを買った', 'vehicleUpkeep'],
  ['an excluded item is no topic', '敷金ではなく家賃', 'rent'],
  ['営業 does not name the asker’s trade', '軽自動車を営業用に', 'car'],
  ['代 does not split the term before it', 'ペットホテル代', 'pet'],
  ['a self-introduction is no topic', 'ベビーシッターです。バス代は？', 'train'],
  [
    'a decisive topic as context is not the subject',
    '住宅ローン控除がある家の電気代',
    'electricity',
  ],
  ['delivery is part of an asset', '机98,000円と配送料3,300円', 'desk'],
  ['width and case are ignored', 'ﾏｳｽとＳＳＤ', 'computerParts'],
  ['a term is found inside a compound', 'ゲーミングモニター', 'monitor'],
  ['a long word may have one typo', 'コワーキンクスペース', 'coworking'],
  ['a short term inside another word is ignored', 'アドバイス', undefined],
  ['a counter is no term', '3本', undefined],
  ['an English object of "for" is not the subject', 'batteries for my camera', 'stationery'],
  ['the English verb "book" is no term', 'How do I book a taxi?', 'taxi'],
]) {
  test(`${behavior}: ${text}`, () => {
    assert.equal(rankTopics(normalizeQuestion(text))[0]?.id, expectedId);
  });
}
