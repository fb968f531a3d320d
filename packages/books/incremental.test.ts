import {collectIncrementally, memoizeIncremental, runToCompletion} from './incremental';

const NUMBERS = Array.from({length: 600}, (_, index) => index);

function collectHundreds(numbers) {
  return collectIncrementally(numbers, number => (number % 100 === 0 ? number : null));
}

test('a step visits at most 250 items', () => {
  const transform = jest.fn(() => null);
  collectIncrementally(NUMBERS, transform).next();
  expect(transform).toHaveBeenCalledTimes(250);
});

test('the steps together collect every result in order', () => {
  expect(runToCompletion(collectHundreds(NUMBERS))).toEqual([0, 100, 200, 300, 400, 500]);
});

test('an abandoned preparation leaves no partial result in the cache', () => {
  const cache = memoizeIncremental(collectHundreds);
  cache.prepare(NUMBERS).next();
  expect(cache.get(NUMBERS)).toHaveLength(6);
});
