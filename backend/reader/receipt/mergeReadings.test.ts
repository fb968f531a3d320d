import {isFieldTrusted} from '@aotoji/books/records/receiptReading';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLines} from '../../../test/support/receiptText';
import {mergeReadings} from './mergeReadings';

test('fills a field that the first reading lacks', () => {
  const {amountYen, date} = mergeReadings(
    parseLines(['合計|¥1,430']),
    parseLines(['2026年5月3日']),
  );
  assert.deepEqual([amountYen, date], [1430, '2026-05-03']);
});

test('trusts a different second total that the receipt confirms', () => {
  const reading = mergeReadings(
    parseLines(['合計|¥1,480'], 0.8),
    parseLines(['小計|¥1,430', '合計|¥1,430']),
  );
  assert.deepEqual([reading.amountYen, isFieldTrusted(reading, 'amountYen')], [1430, true]);
});

test('doubts a different second total that nothing confirms', () => {
  const reading = mergeReadings(parseLines(['合計|¥1,480'], 0.8), parseLines(['合計|¥1,430']));
  assert.equal(isFieldTrusted(reading, 'amountYen'), false);
});
