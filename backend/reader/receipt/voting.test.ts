import {isFieldTrusted} from '@aotoji/books/records/receiptReading';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';
import {applyVotes, listUndecidedFields} from './voting';

// Both are valid, since the check digit cannot tell 0 from 9.
const REGISTRATION_NUMBER = 'T8999823456781';
const MISREAD_NUMBER = 'T8990823456781';

function voteOnTexts(texts, confidence = 0.99) {
  const [first, ...alternatives] = texts.map(text => parseLines([text], confidence));
  return applyVotes(first, alternatives);
}

test('takes the date that most readings give', () => {
  assert.equal(voteOnTexts(['2026/05/08', '2026/05/03', '2026/05/03']).date, '2026-05-03');
});

test('takes the shop that most readings give', () => {
  assert.equal(voteOnTexts(['ひぱり商店', 'ひばり商店', 'ひばり商店']).shop, 'ひばり商店');
});

test('doubts a date that wins narrowly', () => {
  const reading = voteOnTexts(['2026/05/03', '2026/05/08', '2026/05/03']);
  assert.equal(isFieldTrusted(reading, 'date'), false);
});

test('doubts a date that only one alternative gives, even with a matching weekday', () => {
  const reading = voteOnTexts(['年 月', '2026年5月3日(日)', '年 月']);
  assert.deepEqual([reading.date, isFieldTrusted(reading, 'date')], ['2026-05-03', false]);
});

test('does not trust a poorly read date because its readings agree', () => {
  assert.equal(isFieldTrusted(voteOnTexts(Array(5).fill('2026/05/03'), 0.8), 'date'), false);
});

test('overrules a registration number that passed the check digit by chance', () => {
  const reading = voteOnTexts([MISREAD_NUMBER, REGISTRATION_NUMBER, REGISTRATION_NUMBER]);
  assert.equal(reading.registrationNumber, REGISTRATION_NUMBER);
});

test('gives no registration number on a tie', () => {
  assert.equal(voteOnTexts([MISREAD_NUMBER, REGISTRATION_NUMBER]).registrationNumber, null);
});

test('decides a field once two clear readings agree', () => {
  const reading = parseLines(['2026/05/03']);
  assert.ok(listUndecidedFields([reading]).includes('date'));
  assert.ok(!listUndecidedFields([reading, reading]).includes('date'));
});
