import assert from 'node:assert/strict';
import {test} from 'node:test';
import {whitenPaper} from './whitening';

const SIZE = 240;
const INK_ROW = 100;

test('removes a pattern and a shadow, and keeps the ink', () => {
  const isInk = index => Math.floor(index / SIZE) === INK_ROW;
  const pixels = Uint8Array.from({length: SIZE * SIZE}, (_, index) => {
    const illumination = 1 - (0.5 * (index % SIZE)) / SIZE;
    const paperLevel = index % 7 < 3 ? 210 : 240;
    return illumination * (isInk(index) ? 40 : paperLevel);
  });
  const whitened = whitenPaper({pixels, width: SIZE, height: SIZE});
  assert.equal(
    whitened.pixels.findIndex((level, index) => (isInk(index) ? level > 0 : level < 230)),
    -1,
  );
});
