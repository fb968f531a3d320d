import fc from 'fast-check';
import {LIMITS} from './limits';
import {formatYen, parseYen, prorateYen} from './yen';

const amountArbitrary = fc.integer({min: 0, max: LIMITS.amountYen});

test.each(['1200', '1,200', '１，２００円', '¥1,200', '￥１２００', ' 1 200 ', '\\1200'])(
  'parseYen reads %s',
  text => {
    expect(parseYen(text)).toBe(1200);
  },
);

test.each(['', '12.5', '1,20', '-500', '1e3', '千円', '12a'])('parseYen rejects %s', text => {
  expect(parseYen(text)).toBeNull();
});

test('parseYen reads back whatever formatYen writes', () => {
  fc.assert(
    fc.property(amountArbitrary, amountYen =>
      expect(parseYen(formatYen(amountYen))).toBe(amountYen),
    ),
    {seed: 1},
  );
});

test('prorateYen has no floating-point error', () => {
  expect(prorateYen(66_000, 100, 110)).toBe(60_000);
});

test('prorateYen is the exact quotient rounded down, for any permitted amount', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.integer({min: 0, max: 1_200_000}), (amountYen, numerator) => {
      const remainder =
        BigInt(amountYen) * BigInt(numerator) -
        BigInt(prorateYen(amountYen, numerator, 1_200_000)) * 1_200_000n;
      expect(remainder >= 0n && remainder < 1_200_000n).toBe(true);
    }),
    {seed: 2},
  );
});
