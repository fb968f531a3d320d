import type {Language} from '@aotoji/books/language';
import {formatNumber} from '@aotoji/books/yen';

const MAX_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 4, 5];

const UNITS: Record<Language, readonly [sizeYen: number, suffix: string][]> = {
  ja: [
    [100_000_000, '億'],
    [10_000, '万'],
  ],
  en: [
    [1_000_000_000, 'B'],
    [1_000_000, 'M'],
    [1_000, 'k'],
  ],
};

/** Two to four evenly spaced round values, highest first, that span zero and every value. */
export function computeAxisTicks(values: readonly number[]): number[] {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(minValue === 0 ? 1 : 0, ...values);
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude * multiplier;
      const highestIndex = Math.ceil(maxValue / step);
      const intervalCount = highestIndex - Math.floor(minValue / step);
      if (intervalCount <= MAX_INTERVAL_COUNT)
        return Array.from({length: intervalCount + 1}, (_, index) => (highestIndex - index) * step);
    }
  }
}

/** 800000 → "80万" or "800k". */
export function formatAxisTick(valueYen: number, language: Language): string {
  const unit = UNITS[language].find(([sizeYen]) => Math.abs(valueYen) >= sizeYen);
  if (!unit) return formatNumber(valueYen);
  const [sizeYen, suffix] = unit;
  return formatNumber(valueYen / sizeYen) + suffix;
}
