import type {TaxCategory} from '../records/fields';
import {prorateYen} from '../yen';

export const RATE_PERCENT: Record<TaxCategory, number> = {
  taxable10: 10,
  taxable8: 8,
  exempt: 0,
  nontaxable: 0,
  outside: 0,
};

export function isTaxable(taxCategory: TaxCategory): boolean {
  return RATE_PERCENT[taxCategory] > 0;
}

/** The consumption tax contained in a tax-inclusive amount, rounded down. */
export function computeIncludedTaxYen(amountYen: number, taxCategory: TaxCategory): number {
  const ratePercent = RATE_PERCENT[taxCategory];
  return prorateYen(amountYen, ratePercent, 100 + ratePercent);
}

/** The price without tax, rounded down. */
export function computeNetYen(amountYen: number, taxCategory: TaxCategory): number {
  return prorateYen(amountYen, 100, 100 + RATE_PERCENT[taxCategory]);
}
