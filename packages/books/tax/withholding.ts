import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Entry} from '../records/entry';
import {prorateYen, sumYen} from '../yen';
import {computeIncludedTaxYen} from './rates';

const LOWER_RATE_LIMIT_YEN = 1_000_000;
const LOWER_RATE_BASIS_POINTS = 1021;
const FEE_ACCOUNT_IDS: readonly string[] = [ACCOUNT_ID.sales, ACCOUNT_ID.accountsReceivable];

/** 所得税法205条: 10.21% of the fee up to ¥1,000,000 and twice that rate on the rest. */
export function computeWithholdingYen(feeYen: number): number {
  const excessYen = Math.max(0, feeYen - LOWER_RATE_LIMIT_YEN);
  return prorateYen(feeYen + excessYen, LOWER_RATE_BASIS_POINTS, 10_000);
}

/**
 * The income tax withheld in a sale or a collection. Lines typed in advanced mode carry no mark,
 * so a drawings debit also counts where it matches the formula on the fee with or without tax.
 */
export function getWithheldYen({lines}: Pick<Entry, 'lines'>): number {
  const drawings = lines.filter(
    line => line.side === 'debit' && line.accountId === ACCOUNT_ID.ownerDrawings,
  );
  if (drawings.length === 0) return 0;
  const grossYen = sumYen(lines, line =>
    line.side === 'credit' && FEE_ACCOUNT_IDS.includes(line.accountId) ? line.amountYen : 0,
  );
  const formulaAmounts = [grossYen, grossYen - computeIncludedTaxYen(grossYen, 'taxable10')].map(
    computeWithholdingYen,
  );
  const matchesFormula = (amountYen: number) =>
    formulaAmounts.some(formulaYen => formulaYen > 0 && Math.abs(formulaYen - amountYen) <= 1);
  return sumYen(drawings, line =>
    line.isWithholding || matchesFormula(line.amountYen) ? line.amountYen : 0,
  );
}
