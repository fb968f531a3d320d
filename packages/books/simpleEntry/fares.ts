import type {Books, RecordWrite} from '../books';
import {ensureCounterparty} from '../counterparties';
import {
  createEntry,
  isPosted,
  listPostedEntries,
  toEntryWrite,
  voidEntry,
} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import type {Template} from '../records/template';
import type {Author} from '../revisions/revision';
import {listYears} from '../years';
import {toEntryLines} from './buildLines';

function getFareDescription(route: Template): string {
  return route.description || route.name;
}

/** The fares of one route that the calendar posts together. */
export interface FareBatch {
  id: string;
  route: Template;
  dates: readonly string[];
}

/** One posted entry per date. Save the result as one change, so that all are stored or none. */
export function postFares(books: Books, batch: FareBatch, author: Author): RecordWrite[] {
  const {counterpartyId, writes} = ensureCounterparty(books, batch.route.payee);
  const entries = [...batch.dates].sort().map(date =>
    createEntry({
      id: author.createId(),
      date,
      description: getFareDescription(batch.route),
      counterpartyId,
      status: 'posted',
      source: 'calendar',
      importBatchId: batch.id,
      lines: toEntryLines(batch.route.lines),
      createdAt: author.now,
    }),
  );
  return [...writes, ...entries.map(toEntryWrite)];
}

export function voidFares(books: Books, batchId: string): RecordWrite[] {
  return [...books.entries.values()]
    .filter(entry => entry.importBatchId === batchId && isPosted(entry))
    .map(voidEntry);
}

/** "sameRoute": the route is recorded that day. "otherFare": another cost of its account is. */
export type FareMark = 'sameRoute' | 'otherFare';

/** Keyed by date. An imported or typed entry of the same account and amount counts as the route. */
export function findFareMarks(books: Books, route: Template): Map<string, FareMark> {
  const fareYen = getEntryAmountYen(route);
  const accountId = route.lines.find(line => line.side === 'debit')?.accountId;
  const marks = new Map<string, FareMark>();
  const entries = listYears(books).flatMap(year => listPostedEntries(books, year));
  for (const {date, description, lines} of entries) {
    if (!lines.some(line => line.side === 'debit' && line.accountId === accountId)) continue;
    if (description === getFareDescription(route) || getEntryAmountYen({lines}) === fareYen)
      marks.set(date, 'sameRoute');
    else if (!marks.has(date)) marks.set(date, 'otherFare');
  }
  return marks;
}
