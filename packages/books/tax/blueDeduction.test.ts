import {computeBlueDeductionYen, getBlueDeductionLimitYen} from './blueDeduction';

test.each([
  [2026, 'eTax', false, 650_000],
  [2026, 'eTax', true, 650_000],
  [2026, 'paper', false, 550_000],
  [2026, 'paper', true, 650_000],
  [2026, 'late', true, 100_000],
  [2027, 'eTax', false, 650_000],
  [2027, 'eTax', true, 750_000],
  [2027, 'paper', false, 100_000],
  [2027, 'paper', true, 100_000],
  [2027, 'late', true, 100_000],
])(
  '%d, filed by %s, qualified books %s: the limit is %d',
  (year, filingRoute, hasQualifiedBooksNotice, expectedYen) => {
    expect(getBlueDeductionLimitYen({year, filingRoute, hasQualifiedBooksNotice})).toBe(
      expectedYen,
    );
  },
);

test.each([
  [3_000_000, 650_000],
  [300_000, 300_000],
  [-185_779, 0],
])('a profit of %d gives a deduction of %d', (profitYen, expectedYen) => {
  const settings = {year: 2026, filingRoute: 'eTax', hasQualifiedBooksNotice: false};
  expect(computeBlueDeductionYen(settings, profitYen)).toBe(expectedYen);
});
