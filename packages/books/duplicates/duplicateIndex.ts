import type {Books} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {toEpochDay} from '../dates';
import {listDraftProposals} from '../drafts/proposal';
import {isPosted, isTransactionEntry} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import type {Entry} from '../records/entry';
import {getEntryPayeeKey, getEntryText} from './entryText';

export const MAX_DAYS_APART = 3;
/** Above this many entries of one amount on one day, only those of one payee are compared. */
const CROWDED_DAY_ENTRY_COUNT = 6;
/** Bounds the work per candidate when thousands of entries are alike. */
const MAX_ALIKE_ENTRIES = 3;
const MIN_ROUTINE_REPEATS = 4;

export type DatedEntry = Entry & {date: string};

/** What is normal for a payee, and so no sign of a duplicate. */
interface Routine {
  entryCount: number;
  repeatsWithinDays: boolean;
  repeatsWithinOneDay: boolean;
}

export function isDated(entry: Entry): entry is DatedEntry {
  return entry.date !== null;
}

const groupByDay = memoizeByIdentity((entries: DatedEntry[]) =>
  groupBy(entries, entry => toEpochDay(entry.date)),
);

const groupBySource = memoizeByIdentity((entries: DatedEntry[]) =>
  groupBy(entries, entry => entry.source),
);

const describeRoutine = memoizeByIdentity((entries: DatedEntry[]): Routine => {
  let nearRepeatCount = 0;
  let sameDayRepeatCount = 0;
  for (const equalEntries of groupBy(entries, getEntryAmountYen).values()) {
    if (equalEntries.length === 1) continue;
    let previousDay = -Infinity;
    const days = [...groupByDay(equalEntries)].sort(([left], [right]) => left - right);
    for (const [day, dayEntries] of days) {
      if (day - previousDay <= MAX_DAYS_APART) nearRepeatCount++;
      if (dayEntries.length > 1) sameDayRepeatCount++;
      previousDay = day;
    }
  }
  return {
    entryCount: entries.length,
    repeatsWithinDays: nearRepeatCount >= MIN_ROUTINE_REPEATS,
    repeatsWithinOneDay: sameDayRepeatCount >= MIN_ROUTINE_REPEATS,
  };
});

function getRoutineKey(entry: Entry): string {
  return entry.counterpartyId ?? entry.description;
}

/** Looks up the posted entries and proposed drafts that a candidate must be compared with. */
export class DuplicateIndex {
  private readonly datedEntries: DatedEntry[];
  private readonly entriesByAmount: Map<number, DatedEntry[]>;
  private readonly entriesByOrigin = new Map<string, Entry[]>();
  private readonly statementHashes = new Set<string | undefined>();
  private entriesByRoutineKey: Map<string, DatedEntry[]> | undefined;

  constructor(readonly books: Books) {
    const entries: Entry[] = [];
    for (const entry of books.entries.values()) {
      if (isPosted(entry) && isTransactionEntry(entry)) entries.push(entry);
      // Voided rows count too: merging one hands its statement file to the entry that is kept.
      if (entry.source === 'import')
        this.statementHashes.add(books.evidence.get(entry.evidenceIds[0] ?? '')?.sha256);
    }
    for (const {entry} of listDraftProposals(books)) entries.push(entry);
    for (const entry of entries) {
      for (const key of this.listOriginKeys(entry)) {
        const holders = this.entriesByOrigin.get(key);
        if (!holders) this.entriesByOrigin.set(key, [entry]);
        else if (holders.length < MAX_ALIKE_ENTRIES) holders.push(entry);
      }
    }
    this.datedEntries = entries.filter(isDated);
    this.entriesByAmount = groupBy(this.datedEntries, getEntryAmountYen);
  }

  /** The hashes of an entry's own receipts and invoices. A statement file backs many entries. */
  listDocumentHashes(entry: Entry): string[] {
    const hashes: string[] = [];
    for (const evidenceId of entry.evidenceIds) {
      const evidence = this.books.evidence.get(evidenceId);
      if (evidence && evidence.mime !== 'text/csv' && !this.statementHashes.has(evidence.sha256))
        hashes.push(evidence.sha256);
    }
    return hashes;
  }

  /** Other entries made from one of the candidate's documents, or from its statement row. */
  listSameOriginEntries(candidate: Entry): Entry[] {
    const holders: Entry[] = [];
    for (const key of this.listOriginKeys(candidate)) {
      for (const entry of this.entriesByOrigin.get(key) ?? [])
        if (entry.id !== candidate.id && !holders.includes(entry)) holders.push(entry);
    }
    return holders;
  }

  /** Other entries of the same amount within MAX_DAYS_APART, outside the candidate's batch. */
  listNeighbors(candidate: DatedEntry): DatedEntry[] {
    const amountYen = getEntryAmountYen(candidate);
    const equalEntries = amountYen > 0 ? this.entriesByAmount.get(amountYen) : undefined;
    if (!equalEntries || (equalEntries.length === 1 && equalEntries[0] === candidate)) return [];
    const candidateDay = toEpochDay(candidate.date);
    const nearEntries =
      equalEntries.length <= CROWDED_DAY_ENTRY_COUNT
        ? equalEntries.filter(
            ({date}) => Math.abs(toEpochDay(date) - candidateDay) <= MAX_DAYS_APART,
          )
        : this.listIndexedNeighbors(candidate, candidateDay, groupByDay(equalEntries));
    return nearEntries.filter(
      ({id, importBatchId}) =>
        id !== candidate.id &&
        (importBatchId === null || importBatchId !== candidate.importBatchId),
    );
  }

  /** Describes the saved entries that have this entry's payee and source. */
  getRoutine(entry: Entry): Routine {
    this.entriesByRoutineKey ??= groupBy(this.datedEntries, getRoutineKey);
    const payeeEntries = this.entriesByRoutineKey.get(getRoutineKey(entry)) ?? [];
    return describeRoutine(groupBySource(payeeEntries).get(entry.source) ?? []);
  }

  private listOriginKeys(entry: Entry): string[] {
    const keys = this.listDocumentHashes(entry);
    if (entry.importRowKey) keys.push(entry.importRowKey);
    return keys;
  }

  private listIndexedNeighbors(
    candidate: DatedEntry,
    candidateDay: number,
    entriesByDay: Map<number, DatedEntry[]>,
  ): DatedEntry[] {
    const neighbors: DatedEntry[] = [];
    let payeeKey: string | undefined;
    for (let day = candidateDay - MAX_DAYS_APART; day <= candidateDay + MAX_DAYS_APART; day++) {
      let dayEntries = entriesByDay.get(day);
      if (dayEntries && dayEntries.length > CROWDED_DAY_ENTRY_COUNT) {
        payeeKey ??= this.getPayeeKey(candidate);
        dayEntries = this.sampleByPayee(dayEntries).get(payeeKey);
      }
      if (dayEntries) neighbors.push(...dayEntries);
    }
    return neighbors;
  }

  private getPayeeKey(entry: Entry): string {
    return getEntryPayeeKey(getEntryText(this.books, entry));
  }

  /** Keeps the first MAX_ALIKE_ENTRIES of each payee and batch. */
  private readonly sampleByPayee = memoizeByIdentity((dayEntries: DatedEntry[]) => {
    const entriesByPayee = groupBy(dayEntries, entry => this.getPayeeKey(entry));
    for (const [payeeKey, entries] of entriesByPayee) {
      if (entries.length <= MAX_ALIKE_ENTRIES) continue;
      const batches = [...groupBy(entries, entry => entry.importBatchId).values()];
      entriesByPayee.set(
        payeeKey,
        batches.flatMap(batch => batch.slice(0, MAX_ALIKE_ENTRIES)),
      );
    }
    return entriesByPayee;
  });
}
