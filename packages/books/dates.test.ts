import {buildDate, getJapanDate, getMonthRange} from './dates';

test.each([
  ['2026-12-31T14:59:59.999Z', '2026-12-31'],
  ['2026-12-31T15:00:00.000Z', '2027-01-01'],
])('at %s the date in Japan is %s', (instant, expected) => {
  expect(getJapanDate(instant)).toBe(expected);
});

test('buildDate rejects a day that the month lacks', () => {
  expect(buildDate(2026, 2, 29)).toBeNull();
});

test('a month range ends on the last day, in a leap year too', () => {
  expect(getMonthRange(2028, 2)).toEqual({from: '2028-02-01', to: '2028-02-29'});
});
