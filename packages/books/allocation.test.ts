import fc from 'fast-check';
import {allocateYen} from './allocation';
import {sumYen} from './yen';

test('shares follow the weights', () => {
  expect(allocateYen(100, [1, 1, 1], weight => weight).map(([, shareYen]) => shareYen)).toEqual([
    33, 33, 34,
  ]);
});

test('shares add up to the total', () => {
  const weightsArbitrary = fc.array(fc.integer({min: 1, max: 1e11}), {minLength: 1});
  fc.assert(
    fc.property(fc.integer({min: -1e11, max: 1e11}), weightsArbitrary, (totalYen, weights) => {
      const shares = allocateYen(totalYen, weights, weight => weight);
      expect(sumYen(shares, ([, shareYen]) => shareYen)).toBe(totalYen);
    }),
    {seed: 1},
  );
});
