import type {Entry, EntryLine, Side} from '../records/entry';
import type {TaxCategory} from '../records/fields';
import {computeIncludedTaxYen} from '../tax/rates';
import {sumYen} from '../yen';

export function createLine(
  side: Side,
  accountId: string,
  amountYen: number,
  taxCategory: TaxCategory = 'outside',
): EntryLine {
  return {
    accountId,
    side,
    amountYen,
    taxCategory,
    taxAmountYen: computeIncludedTaxYen(amountYen, taxCategory),
  };
}

export function getOppositeSide(side: Side): Side {
  return side === 'debit' ? 'credit' : 'debit';
}

/** Debit-positive. */
export function getSignedYen(line: Pick<EntryLine, 'side' | 'amountYen'>): number {
  return line.side === 'debit' ? line.amountYen : -line.amountYen;
}

/** Debits minus credits; 0 for a balanced entry. */
export function computeImbalanceYen(
  lines: readonly Pick<EntryLine, 'side' | 'amountYen'>[],
): number {
  return sumYen(lines, getSignedYen);
}

/** The sum of the debits. */
export function getEntryAmountYen({lines}: Pick<Entry, 'lines'>): number {
  return sumYen(lines, line => (line.side === 'debit' ? line.amountYen : 0));
}
