import {type Books, getRecord, type RecordWrite} from '@aotoji/books/books';
import {
  ensureCounterparty,
  findCounterpartyByName,
  getCounterpartyName,
} from '@aotoji/books/counterparties';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import type {Entry} from '@aotoji/books/records/entry';
import type {Evidence} from '@aotoji/books/records/evidence';
import {toEntryLines} from '@aotoji/books/simpleEntry/buildLines';
import {areLinesEquivalent} from '@aotoji/books/simpleEntry/parseLines';
import {readFormLines, type TransactionForm} from './transactionForm';

export interface EvidenceEdits {
  /** Stored as files but not yet saved as records. */
  added: Evidence[];
  removedIds: string[];
}

export const NO_EVIDENCE_EDITS: EvidenceEdits = {added: [], removedIds: []};

export interface EntryForm {
  transaction: TransactionForm;
  date: string;
  evidenceEdits: EvidenceEdits;
}

export interface EntryIdentity {
  id: string;
  isFromTemplate: boolean;
}

/** What leaving the form would lose. Choices made before any amount is typed do not count. */
export function selectTypedInput({transaction, date, evidenceEdits}: EntryForm) {
  const {simple, advancedLines, description, payee} = transaction;
  const hasAmount = [simple, ...simple.adjustments].some(({amountText}) => amountText !== '');
  return {
    simple: hasAmount ? simple : null,
    advancedLines,
    description,
    payee,
    date,
    evidenceEdits,
  };
}

function applyEvidenceEdits(evidenceIds: string[], {added, removedIds}: EvidenceEdits): string[] {
  return [...evidenceIds.filter(id => !removedIds.includes(id)), ...added.map(({id}) => id)];
}

export function toEvidenceWrites({added}: EvidenceEdits): RecordWrite[] {
  return added.map(record => ({collection: 'evidence', record}));
}

/** The entry that the form describes. Its counterpartyId is null for a payee not in `books`. */
export function buildNewEntry(
  books: Books,
  {transaction, date, evidenceEdits}: EntryForm,
  {id, isFromTemplate}: EntryIdentity,
  createdAt: string,
): Entry {
  const typedSource = transaction.advancedLines ? 'manual' : 'simple';
  return createEntry({
    id,
    createdAt,
    date,
    counterpartyId: findCounterpartyByName(books, transaction.payee)?.id ?? null,
    status: 'posted',
    source: isFromTemplate ? 'template' : typedSource,
    description: transaction.description.trim(),
    evidenceIds: applyEvidenceEdits([], evidenceEdits),
    lines: toEntryLines(readFormLines(transaction)),
  });
}

/** Posts a valid form with its new counterparty and evidence. Empty if it is already posted. */
export function buildPostWrites(
  books: Books,
  form: EntryForm,
  identity: EntryIdentity,
  now: string,
): RecordWrite[] {
  if (books.entries.has(identity.id)) return [];
  const {counterpartyId, writes} = ensureCounterparty(books, form.transaction.payee);
  return [
    ...writes,
    ...toEvidenceWrites(form.evidenceEdits),
    toEntryWrite({...buildNewEntry(books, form, identity, now), counterpartyId}),
  ];
}

/**
 * Writes only the fields that differ from `original`, the entry that the form was opened with.
 * An unchanged form writes nothing, and a field that another device edited meanwhile is kept.
 */
export function buildEditWrites(
  books: Books,
  {transaction, date, evidenceEdits}: EntryForm,
  original: Entry,
): RecordWrite[] {
  const stored = getRecord(books, 'entries', original.id);
  const lines = toEntryLines(readFormLines(transaction));
  const relatedWrites = toEvidenceWrites(evidenceEdits);
  const changes: Partial<Entry> = {};
  if (date !== original.date) changes.date = date;
  if (transaction.description !== original.description)
    changes.description = transaction.description.trim();
  if (!areLinesEquivalent(lines, original.lines)) {
    changes.lines = lines;
    changes.flags = stored.flags.filter(flag => flag !== 'amountUnconfirmed');
  }
  if (transaction.payee !== getCounterpartyName(books, original)) {
    const {counterpartyId, writes} = ensureCounterparty(books, transaction.payee);
    changes.counterpartyId = counterpartyId;
    relatedWrites.push(...writes);
  }
  if (evidenceEdits.added.length > 0 || evidenceEdits.removedIds.length > 0)
    changes.evidenceIds = applyEvidenceEdits(stored.evidenceIds, evidenceEdits);
  if (Object.keys(changes).length === 0) return [];
  return [...relatedWrites, toEntryWrite({...stored, ...changes})];
}
