import {type DateParts, replaceEraYears} from './dateText';

// Positions within a year count every month as 31 days: they are only compared, never displayed.
const YEAR_LENGTH = 12 * 31;
const HALF_YEAR_LENGTH = YEAR_LENGTH / 2;
/** Transit statements reach 26 weeks back from their print date. */
const MAX_PRINT_DELAY = 7 * 31;
const TITLE_DATE = /(?:^|\D)(20\d\d)(?: ?[年/.-] ?(\d\d?)(?!\d)(?: ?[月/.-] ?(\d\d?))?| ?年)/g;

function getDayPosition({month, day}: Pick<DateParts, 'month' | 'day'>): number {
  return (month - 1) * 31 + day;
}

function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), -Infinity);
}

/** For each date, the New Years crossed since the first, taking neighbouring rows to be close. */
function countYearOffsets(positions: readonly number[]): number[] {
  const steps = positions.map((position, index) => position - (positions[index - 1] ?? position));
  const moves = steps.filter(step => step !== 0);
  const isSortedWithinYear =
    moves.length > 1 && (moves.every(step => step > 0) || moves.every(step => step < 0));
  let offset = 0;
  const offsets = steps.map(step =>
    Math.abs(step) >= HALF_YEAR_LENGTH ? (offset -= Math.sign(step)) : offset,
  );
  const timeline = positions.map(
    (position, index) => position + (offsets[index] ?? 0) * YEAR_LENGTH,
  );
  // A span of over a year means that the rows are in no order of date.
  const span = getMaximum(timeline) + getMaximum(timeline.map(position => -position));
  return isSortedWithinYear || span > YEAR_LENGTH ? offsets.map(() => 0) : offsets;
}

/** The first row's year, from a title such as "令和8年4月分" or else from a print date. */
function inferFirstYear(timeline: readonly number[], titleText: string): number | null {
  const mentions = [...replaceEraYears(titleText).matchAll(TITLE_DATE)].map(
    ([, year, month = 0, day = 0]) => ({
      year: Number(year),
      month: Number(month),
      day: Number(day),
    }),
  );
  const period = mentions.find(({month, day}) => day === 0 && month <= 12);
  if (period) {
    const middle = period.month === 0 ? HALF_YEAR_LENGTH : getDayPosition({...period, day: 15});
    const median = [...timeline].sort((left, right) => left - right)[timeline.length >> 1] ?? 0;
    return period.year + Math.round((middle - median) / YEAR_LENGTH);
  }
  if (mentions.length === 0) return null;
  const printPosition = getMaximum(
    mentions.map(mention => mention.year * YEAR_LENGTH + getDayPosition(mention)),
  );
  const distance = printPosition - getMaximum(timeline);
  return distance % YEAR_LENGTH <= MAX_PRINT_DELAY ? Math.floor(distance / YEAR_LENGTH) : null;
}

/**
 * The year of each date, in file order. One without a year follows its neighbours across New Year.
 * If no date has one, `latestYear` (of the newest row) or else `titleText` anchors them. Returns
 * null where neither does. Today's date is never used.
 */
export function resolveYears(
  dates: readonly DateParts[],
  titleText: string,
  latestYear: number | null,
): number[] | null {
  if (dates.length === 0) return [];
  const positions = dates.map(getDayPosition);
  const offsets = countYearOffsets(positions);
  const getOffset = (index: number) => offsets[index] ?? 0;

  function findFirstYear(): number | null {
    const anchorIndex = dates.findIndex(date => date.year !== null);
    const anchorYear = dates[anchorIndex]?.year;
    if (anchorYear) return anchorYear - getOffset(anchorIndex);
    if (latestYear !== null) return latestYear - getMaximum(offsets);
    const timeline = positions.map((position, index) => position + getOffset(index) * YEAR_LENGTH);
    return inferFirstYear(timeline, titleText);
  }

  const firstYear = findFirstYear();
  if (firstYear === null) return null;
  let baseYear = firstYear;
  return dates.map(({year}, index) => {
    if (year !== null) baseYear = year - getOffset(index);
    return baseYear + getOffset(index);
  });
}
