import fc from 'fast-check';
import {
  formatQuantity,
  parsePercent,
  parseQuantityThousandths,
  parseUsefulLifeYears,
} from './numberText';

test.each([
  ['60', 60],
  [' ６０％ ', 60],
  ['0', 0],
  ['', null],
  ['101', null],
  ['33.3', null],
  ['-5', null],
])('the percentage %j is %s', (text, expectedPercent) => {
  expect(parsePercent(text)).toBe(expectedPercent);
});

test.each([
  ['４年', 4],
  ['1', null],
  ['51', null],
  ['48か月', null],
])('the useful life %j is %s', (text, expectedYears) => {
  expect(parseUsefulLifeYears(text)).toBe(expectedYears);
});

test.each([
  ['1,200', 1_200_000],
  ['２．５', 2_500],
  ['12個', 12_000],
  ['2,5', null],
  ['0.0001', null],
  ['', null],
])('the quantity %j is %s thousandths', (text, expectedThousandths) => {
  expect(parseQuantityThousandths(text)).toBe(expectedThousandths);
});

test('a formatted quantity parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(), quantityThousandths => {
      expect(parseQuantityThousandths(formatQuantity(quantityThousandths))).toBe(
        quantityThousandths,
      );
    }),
    {seed: 7},
  );
});
