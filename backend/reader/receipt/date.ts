import {buildDate, convertEraYear, getWeekday, getYear} from '@aotoji/books/dates';
import {compileKeywords, toKeywordText} from './keywords';
import {
  CONFIRMED_CONFIDENCE,
  discountUnconfirmed,
  DOUBTFUL_CONFIDENCE,
  type Field,
  type Line,
  locateDigits,
} from './lines';
import {sumWeights} from './scoring';

interface PrintedDate extends Field<string> {
  score: number;
  isPrintDate: boolean;
  /** Some digits were taken for the strokes of 月 or 日. */
  isGuessed: boolean;
  /** Undefined where no weekday is printed. */
  isWeekdayCorrect: boolean | undefined;
}

const WEEKDAYS = '日月火水木金土';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** A short year up to this is taken for Reiwa, and a greater one for 20xx. */
const MAX_SHORT_REIWA_YEAR = 12;

const ERA_YEAR = String.raw`(?<era>令 ?和|平 ?成|(?<![A-Z])[RH])[ .]*(?<eraYear>\d{1,2}|元)`;
const YEAR = String.raw`(?:${ERA_YEAR}|(?<year>2 ?0 ?[0-4] ?\d|(?<![\d.,/-])\d{1,2}))`;
/** The time may follow without a space. Railways pad with a hyphen: 2025.-5.-3. */
const MONTH = String.raw`[ -]*(?<month>1 ?[0-2]|0? ?[1-9]) *`;
const DAY = String.raw`[ -]*(?<day>3[01]|[12]\d|0?[1-9]|[0-3] \d(?= ?日))(?=\D|$|[0-2]\d:|(?<=\d[3-9])\d:)(?![^ (\[日]日)`;
const MONTH_NAME = String.raw`(?<monthName>${MONTH_NAMES.join('|')})[a-z]*\.?`;
const DATE_PATTERNS = [
  String.raw`${YEAR} *年${MONTH}月${DAY} *日`,
  // Faded print keeps only the vertical strokes of 月 and 日, which are read as digits.
  String.raw`${YEAR} *年${MONTH}月(?<day>[0-3]\d)(?<strokes>\d)`,
  String.raw`(?<!\d)(?<year>20[1-3]\d)\D{1,2}(?<month>[01]\d)(?<strokes>1 ?.)(?<day>[0-3]\d)(?=.{1,4} \d\d[:.]\d\d)`,
  String.raw`${YEAR} *[年/.-]${MONTH}[月/.-]${DAY}(?![-.]\d|%)日?`,
  String.raw`${MONTH_NAME}${DAY},? *(?<year>20\d\d)`,
  String.raw`(?<!\d)${DAY} ${MONTH_NAME},? (?<year>20\d\d)`,
  // Misread separators.
  String.raw`(?<!\d)(?<year>20[1-3]\d)\d(?=\d\d月)${MONTH}月(?<day>[0-3]\d)`,
  String.raw`(?<!\d)(?<year>20[1-3]\d)\D{1,2}${MONTH}\D{1,3}${DAY}日?`,
].map(source => new RegExp(source, 'gi'));
const MONTH_AND_DAY = new RegExp(String.raw`(?<![\d/])${MONTH}[月/]${DAY}日?`);
const WEEKDAY = new RegExp(`^[ 日]*[(\\[] ?([${WEEKDAYS}])|^ *([${WEEKDAYS}]) ?[曜)]`);
const TIME = /\d ?[:時] ?[0-5]\d/;

const SETTLEMENT = compileKeywords(/[精清]算|出[庫場]/);
const PRINT_DATE = compileKeywords(/示日|印刷|出力/);
const LABEL_SCORES: readonly [RegExp, number][] = [
  [compileKeywords(/期限|期日|期間|有効|失効|次回|予定|締|due|expir/), -10],
  [SETTLEMENT, 4],
  [compileKeywords(/入[庫場]|乗車日|搭乗|チェックイン|到着|発送/), -3],
  [PRINT_DATE, -3],
  [compileKeywords(/(?:購入|領収|支払|入金|決済|取引)(?:年月)?日|paid|urchase/), 5],
  [compileKeywords(/発行|利用|取扱|請求日|注文日|日[付時]|date/), 1],
];
/** A deadline or one end of a period, as on a coupon. */
const PERIOD_SUFFIX = compileKeywords(
  /^(?:\(.{1,3}\))?(?:[ap]m)?[\d:]*(?:まで|迄|から|より|以降|[~〜]|.{1,9}\d月\d+日)/,
);
const PERIOD_PREFIX = /[~〜]$|月\d+日.*-$/;
const BASE_SCORE = 4;
const MIN_SCORE_MARGIN = 2;

function parseNumber(digits = ''): number {
  return digits === '元' ? 1 : Number(digits.replace(/ /g, ''));
}

/** The dates that a match may denote, likeliest first. */
function listInterpretations({groups = {}}: RegExpExecArray): string[] {
  const {era, eraYear, monthName} = groups;
  const year = parseNumber(groups.year);
  let years: (number | null)[] = [year];
  if (era) years = [convertEraYear(era.replace(' ', ''), parseNumber(eraYear))];
  else if (year <= MAX_SHORT_REIWA_YEAR) years = year === 0 ? [] : [convertEraYear('令和', year)];
  else if (year < 100) years = year < 50 ? [2000 + year, convertEraYear('平成', year)] : [];
  const month = monthName
    ? MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1
    : parseNumber(groups.month);
  return years.flatMap(fullYear =>
    fullYear && fullYear < 2100 ? (buildDate(fullYear, month, parseNumber(groups.day)) ?? []) : [],
  );
}

function evaluateMatch(
  line: Line,
  match: RegExpExecArray,
  dates: readonly string[],
  heading = '',
): PrintedDate[] {
  const label = toKeywordText(line.text.slice(0, match.index)) || heading;
  const textAfter = line.text.slice(match.index + match[0].length);
  const weekday = WEEKDAY.exec(textAfter)?.slice(1).join('');
  const confirmedDate = dates.find(date => WEEKDAYS[getWeekday(date)] === weekday);
  const value = confirmedDate ?? dates[0];
  if (!value || PERIOD_PREFIX.test(label) || PERIOD_SUFFIX.test(toKeywordText(textAfter)))
    return [];

  const labelScore = LABEL_SCORES.find(([keywords]) => keywords.test(label.slice(-12)))?.[1] ?? 0;
  const hasTime = TIME.test(line.numericText);
  // Street addresses and serial numbers look like short dates: 3-10-12.
  const isDistinct = /\d{4}|[年月a-z令平]|\d\d([/.])[ \d-]\d\1[ \d-]\d/i.test(match[0]);
  if (!isDistinct && !confirmedDate && labelScore <= 0 && !TIME.test(textAfter.slice(0, 8)))
    return [];
  const score = BASE_SCORE + labelScore + (hasTime ? 2 : 0) + (confirmedDate ? 1 : 0);
  const isWeekdayCorrect = weekday === undefined ? undefined : confirmedDate !== undefined;
  return score > 0
    ? [
        {
          ...locateDigits(line, match),
          value,
          score,
          isWeekdayCorrect,
          isGuessed: match.groups?.strokes !== undefined,
          isPrintDate: PRINT_DATE.test(label),
        },
      ]
    : [];
}

function listLineDates(line: Line, lineAbove: Line | undefined): PrintedDate[] {
  const heading =
    lineAbove && /^\D{2,8}$/.test(lineAbove.keywordText) && !TIME.test(line.text)
      ? lineAbove.keywordText
      : '';
  for (const pattern of DATE_PATTERNS) {
    const matches = [...line.numericText.matchAll(pattern)].filter(
      match => listInterpretations(match).length > 0,
    );
    if (matches.length > 0)
      return matches.flatMap(match =>
        evaluateMatch(line, match, listInterpretations(match), heading),
      );
  }
  return [];
}

/** A parking receipt may print the year for the entry only. */
function listYearlessSettlements(lines: readonly Line[], entryDate: string): PrintedDate[] {
  return lines.flatMap(line => {
    const match = SETTLEMENT.test(line.keywordText) ? MONTH_AND_DAY.exec(line.numericText) : null;
    if (!match || listLineDates(line, undefined).length > 0) return [];
    const month = parseNumber(match.groups?.month);
    const year = getYear(entryDate) + (month === 1 && entryDate.includes('-12-') ? 1 : 0);
    const date = buildDate(year, month, parseNumber(match.groups?.day));
    return date && date > entryDate ? evaluateMatch(line, match, [date]) : [];
  });
}

/** The date of payment. */
export function findDate(lines: readonly Line[]): Field<string> | undefined {
  const dates = lines.flatMap(line => listLineDates(line, lines[line.index - 1]));
  if (dates[0]) dates.push(...listYearlessSettlements(lines, dates[0].value));
  const isRepeated = (date: PrintedDate) =>
    dates.some(other => other !== date && other.value === date.value);
  const getRank = (date: PrintedDate) =>
    date.score +
    date.confidence +
    sumWeights([
      [date === dates[0], 0.5],
      [isRepeated(date), 1],
      [date.isWeekdayCorrect === true, 1],
      [date.isWeekdayCorrect === false, -2],
      // A browser repeats the print date, unlabeled, in the page's header.
      [dates.some(other => other.isPrintDate && other.value === date.value), -4],
    ]);
  const [best, ...others] = dates.toSorted((left, right) => getRank(right) - getRank(left));
  if (!best) return undefined;

  const hasRival = others.some(
    other => other.value !== best.value && getRank(best) - getRank(other) < MIN_SCORE_MARGIN,
  );
  let confidence = discountUnconfirmed(best.confidence);
  if (best.isWeekdayCorrect ?? isRepeated(best)) confidence = CONFIRMED_CONFIDENCE;
  // A misreading repeats wherever the same digits are printed, with or without the weekday.
  const isContradicted =
    !best.isWeekdayCorrect &&
    dates.some(date => date.value === best.value && date.isWeekdayCorrect === false);
  if (hasRival || isContradicted || best.isGuessed)
    confidence = Math.min(confidence, DOUBTFUL_CONFIDENCE);
  return {value: best.value, boxes: best.boxes, confidence};
}
