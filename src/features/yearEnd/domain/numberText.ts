import {MAX_USEFUL_LIFE_YEARS, MIN_USEFUL_LIFE_YEARS} from '@aotoji/books/records/fixedAsset';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import {t} from 'i18next';

const MAX_AGE_MONTHS = 1_200;

function compactText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Returns null unless the first group of `pattern` captures an integer from `min` to `max`. */
function parseInteger(text: string, pattern: RegExp, min: number, max: number): number | null {
  const value = Number(pattern.exec(compactText(text))?.[1]);
  return value >= min && value <= max ? value : null;
}

export function parsePercent(text: string): number | null {
  return parseInteger(text, /^(\d+)%?$/, 0, 100);
}

export function parseUsefulLifeYears(text: string): number | null {
  return parseInteger(text, /^(\d+)年?$/, MIN_USEFUL_LIFE_YEARS, MAX_USEFUL_LIFE_YEARS);
}

export function parseAgeMonths(text: string): number | null {
  return parseInteger(text, /^(\d+)(?:[かカヶケ]月)?$/, 0, MAX_AGE_MONTHS);
}

export function validatePercentText(text: string): string | null {
  return parsePercent(text) === null ? t('yearEnd.validation.percent') : null;
}

/** Parses "1,200", "２．５" or "12個" into thousandths. Returns null for any other text. */
export function parseQuantityThousandths(text: string): number | null {
  const match = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,3}))?[個本枚点箱袋冊台]?$/.exec(
    compactText(text),
  );
  if (!match) return null;
  const [, wholeDigits = '', fractionDigits = ''] = match;
  return Number(wholeDigits.replaceAll(',', '') + fractionDigits.padEnd(3, '0'));
}

/** 1200500 → "1,200.5". */
export function formatQuantity(quantityThousandths: number): string {
  const fractionDigits = String(quantityThousandths % 1_000)
    .padStart(3, '0')
    .replace(/0+$/, '');
  const wholeText = formatNumber(Math.floor(quantityThousandths / 1_000));
  return fractionDigits === '' ? wholeText : `${wholeText}.${fractionDigits}`;
}

/** 1200 → "+¥1,200". */
export function formatSignedYen(amountYen: number): string {
  return (amountYen > 0 ? '+' : '') + formatYen(amountYen);
}
