import {buildDate, getYear} from '../dates';
import {DATE_ORDERS, type DateOrder} from '../records/importPreset';
import {parseDateText} from './dateText';

const SAMPLE_SIZE = 200;
const PLAUSIBLE_PAST_YEARS = 10;

/** One cell of the file and what it means in each order that the file allows. */
export interface DateOrderQuestion {
  dateText: string;
  choices: {order: DateOrder; date: string}[];
}

function readPlausibleDate(dateText: string, order: DateOrder, today: string): string | null {
  const parts = parseDateText(dateText, order);
  if (!parts || parts.year === null) return null;
  const age = getYear(today) - parts.year;
  const isPlausible = /\d{4}/.test(dateText) || (age >= 0 && age <= PLAUSIBLE_PAST_YEARS);
  return isPlausible ? buildDate(parts.year, parts.month, parts.day) : null;
}

/** The order that makes the most dates plausible, and a question if another does as well. */
export function detectDateOrder(
  dateTexts: readonly string[],
  today: string,
): {order: DateOrder; question: DateOrderQuestion | null} {
  const samples = [...new Set(dateTexts)]
    .filter(text => !/^\d{4}/.test(text))
    .slice(0, SAMPLE_SIZE);
  const plausibleCounts = DATE_ORDERS.map(
    order => samples.filter(text => readPlausibleDate(text, order, today) !== null).length,
  );
  const highestCount = Math.max(...plausibleCounts);
  const orders = DATE_ORDERS.filter((_, index) => plausibleCounts[index] === highestCount);
  const questions = samples.map(dateText => ({
    dateText,
    choices: orders.flatMap(order => {
      const date = readPlausibleDate(dateText, order, today);
      return date === null ? [] : [{order, date}];
    }),
  }));
  return {
    order: orders[0] ?? 'ymd',
    question:
      questions.find(({choices}) => new Set(choices.map(({date}) => date)).size > 1) ?? null,
  };
}
