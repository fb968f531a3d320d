import {computeAxisTicks, formatAxisTick} from './valueAxis';

test.each([
  [
    [120_000, 780_000],
    [800_000, 400_000, 0],
  ],
  [
    [-90_000, 310_000],
    [400_000, 200_000, 0, -200_000],
  ],
  [[-1_200], [0, -400, -800, -1_200]],
  [
    [0, 0],
    [1, 0],
  ],
])('the axis for %j has the ticks %j', (values, expectedTicks) => {
  expect(computeAxisTicks(values)).toEqual(expectedTicks);
});

test.each([
  [800_000, 'ja', '80万'],
  [15_000, 'ja', '1.5万'],
  [-20_000_000, 'ja', '−2,000万'],
  [4_000, 'ja', '4,000'],
  [1_200_000, 'en', '1.2M'],
])('the tick %d reads in %s as %s', (valueYen, language, expectedText) => {
  expect(formatAxisTick(valueYen, language)).toBe(expectedText);
});
