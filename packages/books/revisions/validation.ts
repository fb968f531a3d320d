import {z} from 'zod';
import {type Books, type Collection, RECORD_SCHEMAS, type RecordWrite} from '../books';
import {getYear} from '../dates';
import {computeImbalanceYen} from '../entries/lines';
import {LIMITS} from '../limits';
import type {Entry} from '../records/entry';
import {getYearState, listClosedYears} from '../years';
import {type Change, changeEnvelopeSchema, getRecordKey, type Revision} from './revision';

export const REJECTION_CODES = [
  'invalid_record',
  'unbalanced_entry',
  'year_closed',
  'year_not_started',
  'change_too_large',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export class ChangeRejectedError extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.name = 'ChangeRejectedError';
    this.code = code;
  }
}

function parseOrReject<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new ChangeRejectedError('invalid_record', z.prettifyError(result.error));
  return result.data;
}

/** Validates a record against its collection's schema and drops unknown properties. */
export function parseWrite({
  collection,
  record,
}: {
  collection: Collection;
  record: unknown;
}): RecordWrite {
  return {
    collection,
    record: parseOrReject<unknown>(RECORD_SCHEMAS[collection], record),
  } as RecordWrite;
}

export function parseChange(value: unknown): Change {
  const envelope = parseOrReject(changeEnvelopeSchema, value);
  const revisions = envelope.revisions.map(revision => {
    const {record} = parseWrite({collection: revision.collection, record: revision.snapshot});
    if (record.id !== revision.recordId) {
      throw new ChangeRejectedError(
        'invalid_record',
        `recordId "${revision.recordId}" differs from snapshot.id "${record.id}"`,
      );
    }
    return {...revision, snapshot: record} as Revision;
  });
  return {id: envelope.id, revisions};
}

/** The fiscal year whose closing makes this record read-only, if any. */
function getOwningYear({collection, record}: RecordWrite): number | null {
  if (collection === 'yearSettings' || collection === 'inventoryCounts') return record.year;
  // Years reopen newest first, so a closing is fixed once the next year is closed.
  if (collection === 'yearClosings') return record.year + 1;
  if (collection === 'entries' && record.date !== null) return getYear(record.date);
  return null;
}

function assertNotClosed(write: RecordWrite, lastClosedYear: number | undefined): void {
  // Drafts and voided entries are in no total, so a draft left in a closed year can be discarded.
  if (write.collection === 'entries' && write.record.status !== 'posted') return;
  const year = getOwningYear(write);
  if (year !== null && lastClosedYear !== undefined && year <= lastClosedYear) {
    throw new ChangeRejectedError(
      'year_closed',
      `${getRecordKey(write.collection, write.record.id)} belongs to closed year ${year}`,
    );
  }
}

function assertPostable(entry: Entry, isYearStarted: (year: number) => boolean): void {
  if (entry.date === null || entry.lines.length === 0) {
    throw new ChangeRejectedError(
      'invalid_record',
      `Posted entry "${entry.id}" requires a date and lines`,
    );
  }
  const imbalanceYen = computeImbalanceYen(entry.lines);
  if (imbalanceYen !== 0) {
    throw new ChangeRejectedError(
      'unbalanced_entry',
      `Debits minus credits of entry "${entry.id}" is ${imbalanceYen}; expected 0`,
    );
  }
  if (!isYearStarted(getYear(entry.date))) {
    throw new ChangeRejectedError(
      'year_not_started',
      `Date ${entry.date} of entry "${entry.id}" is in no fiscal year`,
    );
  }
}

/**
 * Throws ChangeRejectedError unless the writes may be applied together. The app runs it before
 * saving and the backend again before accepting. `books` must hold every record being replaced.
 */
export function assertWritesAllowed(books: Books, writes: readonly RecordWrite[]): void {
  if (writes.length > LIMITS.changeRevisions) {
    throw new ChangeRejectedError(
      'change_too_large',
      `Change has ${writes.length} revisions; the limit is ${LIMITS.changeRevisions}`,
    );
  }
  const writtenKeys = new Set(writes.map(write => getRecordKey(write.collection, write.record.id)));
  if (writtenKeys.size < writes.length) {
    throw new ChangeRejectedError('invalid_record', 'Change revises one record more than once');
  }
  const lastClosedYear = listClosedYears(books).pop();
  const isYearStarted = (year: number) =>
    getYearState(books, year) !== 'notStarted' ||
    writtenKeys.has(getRecordKey('yearSettings', String(year)));

  for (const write of writes) {
    const previous = books[write.collection].get(write.record.id);
    if (previous) assertNotClosed({...write, record: previous} as RecordWrite, lastClosedYear);
    assertNotClosed(write, lastClosedYear);
    if (write.collection !== 'entries') continue;
    for (const {accountId} of write.record.lines) {
      if (!books.accounts.has(accountId) && !writtenKeys.has(getRecordKey('accounts', accountId))) {
        throw new ChangeRejectedError('invalid_record', `Unknown accountId "${accountId}"`);
      }
    }
    if (write.record.status === 'posted') assertPostable(write.record, isYearStarted);
  }
}
