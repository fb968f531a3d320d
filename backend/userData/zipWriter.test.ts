import assert from 'node:assert/strict';
import {PassThrough} from 'node:stream';
import {test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {writeZip} from './zipWriter';

test('files are not read ahead of a stalled client', async () => {
  let readCount = 0;
  async function* generateFiles() {
    while (readCount < 100) yield {name: `${readCount++}.jpeg`, content: Buffer.alloc(2 ** 21)};
  }
  const output = new PassThrough();

  const writing = writeZip(generateFiles(), output);
  await setTimeout(300);
  output.destroy();

  await assert.rejects(writing, {code: 'ERR_STREAM_PREMATURE_CLOSE'});
  assert.ok(readCount <= 3, `readCount is ${readCount}`);
});

test('a failure inside a file destroys the output', async () => {
  async function* generateRows() {
    yield 'first row\n';
    throw new Error('Connection lost');
  }
  async function* generateFiles() {
    yield {name: 'journal.csv', content: generateRows()};
  }
  const output = new PassThrough().resume();

  await assert.rejects(writeZip(generateFiles(), output), /Connection lost/);

  assert.deepEqual([output.destroyed, output.writableEnded], [true, false]);
});
