import type {Books} from '../books';
import type {Entry} from '../records/entry';
import type {Evidence} from '../records/evidence';
import type {ReceiptReading} from '../records/receiptReading';

/** Evidence may sync after its entry, so ids without a record are skipped. */
export function listEvidence(books: Books, {evidenceIds}: Pick<Entry, 'evidenceIds'>): Evidence[] {
  return evidenceIds.map(id => books.evidence.get(id)).filter(evidence => evidence !== undefined);
}

export function findReading(
  books: Books,
  entry: Pick<Entry, 'evidenceIds'>,
): ReceiptReading | null {
  return listEvidence(books, entry).find(evidence => evidence.extracted)?.extracted ?? null;
}
