import isEqual from 'fast-deep-equal';
import type {Books, RecordWrite} from '../books';
import {getYearRange} from '../dates';
import {createEntry, toEntryWrite, voidEntry} from '../entries/entries';
import {createLine} from '../entries/lines';
import type {Entry, EntryLine, PostedEntry} from '../records/entry';
import type {TaxCategory} from '../records/fields';

/** The year-end steps that post entries. Each is also its entries' `source`. */
export const POSTING_STEPS = ['apportion', 'depreciation', 'inventory'] as const;
export type PostingStep = (typeof POSTING_STEPS)[number];

/** An entry as the rules would post it now. Without lines, it should not exist. */
export type PlannedEntry = Pick<PostedEntry, 'id' | 'date' | 'description' | 'source' | 'lines'>;

const STEP_DESCRIPTIONS: Record<PostingStep, string> = {
  apportion: '家事按分',
  depreciation: '減価償却',
  inventory: '棚卸',
};

/** Every device derives the same id, so posting a step twice revises one entry. */
function getStepEntryId(step: PostingStep, year: number): string {
  return `${step}:${year}`;
}

export function planStepEntry(step: PostingStep, year: number, lines: EntryLine[]): PlannedEntry {
  return {
    id: getStepEntryId(step, year),
    date: getYearRange(year).to,
    description: STEP_DESCRIPTIONS[step],
    source: step,
    lines,
  };
}

/** A debit for a positive amount, a credit for a negative one, and no line for 0. */
export function createSignedLines(
  accountId: string,
  signedYen: number,
  taxCategory?: TaxCategory,
): EntryLine[] {
  if (signedYen === 0) return [];
  return [
    createLine(signedYen > 0 ? 'debit' : 'credit', accountId, Math.abs(signedYen), taxCategory),
  ];
}

export function matchesPlan(entry: Entry | undefined, planned: PlannedEntry): boolean {
  return (
    entry?.id === planned.id &&
    entry.status === 'posted' &&
    entry.source === planned.source &&
    entry.date === planned.date &&
    isEqual(entry.lines, planned.lines)
  );
}

export function voidPostedEntry(books: Books, entryId: string): RecordWrite[] {
  const entry = books.entries.get(entryId);
  return entry?.status === 'posted' ? [voidEntry(entry)] : [];
}

/** Creates, revises or voids the entry so that it equals `planned`. Its evidence is kept. */
export function postPlannedEntry(books: Books, planned: PlannedEntry, now: string): RecordWrite[] {
  if (planned.lines.length === 0) return voidPostedEntry(books, planned.id);
  const existing = books.entries.get(planned.id);
  if (matchesPlan(existing, planned)) return [];
  return [toEntryWrite(createEntry({createdAt: now, ...existing, ...planned, status: 'posted'}))];
}
