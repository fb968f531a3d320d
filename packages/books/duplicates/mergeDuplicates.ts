import {type Books, getRecord} from '../books';
import {isAssetPurchase} from '../closing/assets';
import type {Entry, EntryLine} from '../records/entry';
import {compareText} from '../text';

/** A posted entry is kept before a draft, then an asset purchase before an expense, then the older. */
export function compareMergePriority(left: Entry, right: Entry): number {
  return (
    Number(left.status === 'draft') - Number(right.status === 'draft') ||
    Number(isAssetPurchase(right)) - Number(isAssetPurchase(left)) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

function findPaymentLine(books: Books, entry: Entry): EntryLine | undefined {
  const lines = entry.lines.filter(line => books.accounts.get(line.accountId)?.paymentKind);
  return lines.length === 1 ? lines[0] : undefined;
}

/**
 * A statement proves which account paid, and a receipt or a typed entry what was bought and at
 * which tax rates. Returns null unless the pair is one of each and their lines can be combined.
 */
function combineLines(books: Books, pair: readonly Entry[]) {
  const row = pair.find(entry => entry.source === 'import');
  const other = pair.find(entry => entry.source !== 'import');
  const paymentLine = row && findPaymentLine(books, row);
  if (!other || !paymentLine || (other.status === 'draft' && row.status === 'posted')) return null;
  const replacedLine = other.lines.find(
    line => line.side === paymentLine.side && line.amountYen === paymentLine.amountYen,
  );
  if (!replacedLine) return null;
  return {
    paymentAccountId: paymentLine.accountId,
    lines: other.lines.map(line => (line === replacedLine ? paymentLine : line)),
  };
}

/** Returns the kept entry, with the evidence of both, and the voided one. Pass drafts as proposed. */
export function mergeDuplicates(books: Books, left: Entry, right: Entry): [Entry, Entry] {
  const [keptId, voidedId] =
    compareMergePriority(left, right) <= 0 ? [left.id, right.id] : [right.id, left.id];
  const kept = getRecord(books, 'entries', keptId);
  const voided = getRecord(books, 'entries', voidedId);
  const merged: Entry = {
    ...kept,
    description: kept.description || (kept.status === 'draft' ? '' : voided.description),
    counterpartyId: kept.counterpartyId ?? voided.counterpartyId,
    flags: kept.flags.filter(flag => flag !== 'duplicateSuspect'),
    evidenceIds: [...new Set([...kept.evidenceIds, ...voided.evidenceIds])],
    // The kept entry now stands for the statement row, so the file's other rows do not match it.
    importBatchId: kept.importBatchId ?? voided.importBatchId,
    importRowKey: kept.importRowKey ?? voided.importRowKey,
  };
  const combined = combineLines(books, [left, right]);
  if (combined && kept.lines.length > 0) merged.lines = combined.lines;
  else if (combined)
    merged.draftFields = {...kept.draftFields, paymentAccountId: combined.paymentAccountId};
  return [merged, {...voided, status: 'voided'}];
}
