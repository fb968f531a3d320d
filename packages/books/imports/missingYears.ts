import {type DateParts, replaceEraYears} from './dateText';

// Positions within a year count every month as 31 days: they are only compared, never displayed.
const MONTH_LENGTH = 31;
const YEAR_LENGTH = 12 * MONTH_LENGTH;
const HALF_YEAR_LENGTH = YEAR_LENGTH / 2;
/** Transit statements reach 26 weeks back from their print date. */
const MAX_AGE_AT_PRINTING = 7 * MONTH_LENGTH;
const TITLE_DATE = /(?:^|\D)(20\d\d)(?: ?[年/.-] ?(\d\d?)(?!\d)(?: ?[月/.-] ?(\d\d?))?| ?年)/g;

function getDayPosition({month, day}: Pick<DateParts, 'month' | 'day'>): number {
  return (month - 1) * MONTH_LENGTH + day;
}

function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), -Infinity);
}

function listSteps(positions: readonly number[]): number[] {
  return positions.map((position, index) => position - (positions[index - 1] ?? position));
}

/** How many rows go against the order, ascending or descending, that most rows follow. */
function countUnorderedSteps(positions: readonly number[]): number {
  const steps = listSteps(positions);
  return Math.min(steps.filter(step => step > 0).length, steps.filter(step => step < 0).length);
}

/**
 * Positions counted from the start of the first row's year. A long jump between neighbours is taken
 * to cross New Year if that sorts the rows better, or brings them all within two months.
 */
function buildTimeline(dates: readonly DateParts[]): number[] {
  const positions = dates.map(getDayPosition);
  let position = positions[0] ?? 0;
  const timeline = listSteps(positions).map(step => {
    position += Math.abs(step) < HALF_YEAR_LENGTH ? step : step - Math.sign(step) * YEAR_LENGTH;
    return position;
  });
  const span = getMaximum(timeline) + getMaximum(timeline.map(value => -value));
  const isBetterSorted = countUnorderedSteps(timeline) < countUnorderedSteps(positions);
  return span <= (isBetterSorted ? YEAR_LENGTH : 2 * MONTH_LENGTH) ? timeline : positions;
}

function getYearOffset(timelinePosition: number): number {
  return Math.floor((timelinePosition - 1) / YEAR_LENGTH);
}

/** Years from a period in the title, such as "令和8年4月分", or else back from a print date. */
function inferYearsFromTitle(timeline: readonly number[], titleText: string): number[] | null {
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
    const firstYear = period.year + Math.round((middle - median) / YEAR_LENGTH);
    return timeline.map(position => firstYear + getYearOffset(position));
  }
  if (mentions.length === 0) return null;
  const printPosition = getMaximum(
    mentions.map(mention => mention.year * YEAR_LENGTH + getDayPosition(mention)),
  );
  const ages = timeline.map(position => (printPosition - position) % YEAR_LENGTH);
  return getMaximum(ages) > MAX_AGE_AT_PRINTING
    ? null
    : ages.map(age => getYearOffset(printPosition - age));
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
  const timeline = buildTimeline(dates);
  const offsets = timeline.map(getYearOffset);
  const baseYears = dates.map(({year}, index) =>
    year === null ? null : year - (offsets[index] ?? 0),
  );
  const firstBaseYear =
    baseYears.find(year => year !== null) ??
    (latestYear === null ? null : latestYear - getMaximum(offsets));
  if (firstBaseYear === null) return inferYearsFromTitle(timeline, titleText);
  let baseYear = firstBaseYear;
  return offsets.map((offset, index) => {
    baseYear = baseYears[index] ?? baseYear;
    return baseYear + offset;
  });
}
