import {createLine} from '../entries/lines';
import type {Account} from '../records/account';
import type {Direction, DraftFields, EntryLine} from '../records/entry';
import type {ReceiptPart, ReceiptReading} from '../records/receiptReading';
import {isTaxable} from '../tax/rates';
import {sumYen} from '../yen';

function sumAmounts(items: readonly {amountYen: number}[]): number {
  return sumYen(items, item => item.amountYen);
}

export interface AmountSplit {
  parts: ReceiptPart[];
  /** A corrected total no longer matches the printed split, so the user must choose a new one. */
  isSplitUnconfirmed: boolean;
}

/** Splits a draft's amount, plus any deductions, by tax category. The parts always sum to it. */
export function splitAmount(
  amountYen: number | null,
  account: Account,
  fields: DraftFields,
  reading: ReceiptReading | null,
): AmountSplit {
  if (amountYen === null) return {parts: [], isSplitUnconfirmed: false};
  const grossYen = amountYen + sumAmounts(fields.deductions ?? []);
  const hasTypedSplit = fields.taxCategory !== undefined || fields.reducedRateYen !== undefined;
  const printedParts =
    hasTypedSplit || !isTaxable(account.taxDefault) ? [] : (reading?.parts ?? []);
  if (sumAmounts(printedParts) === grossYen)
    return {parts: printedParts, isSplitUnconfirmed: false};

  // The total was corrected. A single printed rate still applies; a printed split does not.
  const printedCategory = printedParts.length === 1 ? printedParts[0]?.taxCategory : undefined;
  const reducedRateYen = Math.min(fields.reducedRateYen ?? 0, grossYen);
  const parts: ReceiptPart[] = [
    {
      amountYen: grossYen - reducedRateYen,
      taxCategory: fields.taxCategory ?? printedCategory ?? account.taxDefault,
    },
    {amountYen: reducedRateYen, taxCategory: 'taxable8'},
  ];
  return {
    parts: parts.filter(part => part.amountYen > 0),
    isSplitUnconfirmed: printedParts.length > 1,
  };
}

interface DraftLineInput {
  direction: Direction;
  accountId: string;
  paymentAccountId: string;
  parts: readonly ReceiptPart[];
  deductions: readonly EntryLine[];
}

export function buildDraftLines({
  direction,
  accountId,
  paymentAccountId,
  parts,
  deductions,
}: DraftLineInput): EntryLine[] {
  if (parts.length === 0) return [];
  const isOut = direction === 'out';
  const paymentSide = isOut ? 'credit' : 'debit';
  const partLines = parts.map(part =>
    createLine(
      isOut ? 'debit' : 'credit',
      part.accountId ?? accountId,
      part.amountYen,
      part.taxCategory,
    ),
  );
  const paymentLines = [
    createLine(paymentSide, paymentAccountId, sumAmounts(parts) - sumAmounts(deductions)),
    ...deductions.map((line): EntryLine => ({...line, side: paymentSide})),
  ];
  return isOut ? [...partLines, ...paymentLines] : [...paymentLines, ...partLines];
}
