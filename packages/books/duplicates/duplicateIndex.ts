import type {Books} from '../books';
import {isAssetPurchase} from '../closing/assets';
import {addToGroup, groupBy, memoizeByIdentity} from '../collections';
import {toEpochDay} from '../dates';
import {listDraftProposals} from '../drafts/proposal';
import {isPosted, isTransactionEntry} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import {forEachIncrementally, type Incremental, runToCompletion} from '../incremental';
import type {Entry} from '../records/entry';
import {type EntryText, getEntryText} from './entryText';
import {describeRoutine, MAX_DAYS_APART, type Routine} from './routines';

/** Above this many entries of one amount on one day, only those of one payee are compared. */
const CROWDED_DAY_ENTRY_COUNT = 4;
/** Bounds the work per candidate when thousands of entries are alike. */
const MAX_ALIKE_ENTRIES = 3;

/** An entry with the values that each comparison would otherwise compute again. */
export interface IndexedEntry {
  entry: Entry;
  amountYen: number;
  /** NaN without a date, so that it is near no day. */
  day: number;
  /** Of the entry's own receipts and invoices. A statement file backs many entries. */
  documentHashes: string[];
  isAssetPurchase: boolean;
  text: EntryText | null;
  routine: Routine | null;
}

const groupByDay = memoizeByIdentity((items: IndexedEntry[]) => groupBy(items, item => item.day));
const groupBySource = memoizeByIdentity((items: IndexedEntry[]) =>
  groupBy(items, item => item.entry.source),
);
const getCachedRoutine = memoizeByIdentity(describeRoutine);

function listOriginKeys({entry, documentHashes}: IndexedEntry): string[] {
  return entry.importRowKey ? [...documentHashes, entry.importRowKey] : documentHashes;
}

/** Looks up the posted entries and proposed drafts that a candidate must be compared with. */
export class DuplicateIndex {
  private readonly items: IndexedEntry[] = [];
  private readonly itemsByEntry = new Map<Entry, IndexedEntry>();
  private readonly itemsByAmount = new Map<number, IndexedEntry[]>();
  private readonly itemsByOrigin = new Map<string, IndexedEntry[]>();
  private readonly statementHashes = new Set<string | undefined>();
  private readonly daysByDate = new Map<string | null, number>([[null, NaN]]);
  private itemsByPayee: Map<string, IndexedEntry[]> | undefined;

  private constructor(private readonly books: Books) {}

  static *build(books: Books): Incremental<DuplicateIndex> {
    const index = new DuplicateIndex(books);
    const entries = Array.from(books.entries.values());
    // Voided rows count too: merging one hands its statement file to the entry that is kept.
    yield* forEachIncrementally(entries, ({source, evidenceIds}) => {
      if (source === 'import')
        index.statementHashes.add(books.evidence.get(evidenceIds[0] ?? '')?.sha256);
    });
    yield* forEachIncrementally(entries, entry => {
      if (isPosted(entry) && isTransactionEntry(entry)) index.addEntry(entry);
    });
    for (const {entry} of listDraftProposals(books)) index.addEntry(entry);
    return index;
  }

  /** Only routines need this grouping, so `build` leaves it until the first one is asked for. */
  *groupByPayee(): Incremental<Map<string, IndexedEntry[]>> {
    if (this.itemsByPayee) return this.itemsByPayee;
    const groups = new Map<string, IndexedEntry[]>();
    yield* forEachIncrementally(this.items, item =>
      addToGroup(groups, this.getPayeeKey(item), item),
    );
    return (this.itemsByPayee ??= groups);
  }

  getItem(entry: Entry): IndexedEntry {
    return this.itemsByEntry.get(entry) ?? this.createItem(entry);
  }

  getText(item: IndexedEntry): EntryText {
    return (item.text ??= getEntryText(this.books, item.entry));
  }

  getPayeeKey(item: IndexedEntry): string {
    return this.getText(item).getPayeeKey();
  }

  /** Describes the saved entries that have this entry's payee and source. */
  getRoutine(item: IndexedEntry): Routine {
    if (item.routine) return item.routine;
    const itemsByPayee = this.itemsByPayee ?? runToCompletion(this.groupByPayee());
    const payeeItems = itemsByPayee.get(this.getPayeeKey(item)) ?? [];
    item.routine = getCachedRoutine(groupBySource(payeeItems).get(item.entry.source) ?? []);
    return item.routine;
  }

  /** Entries made from one of the candidate's documents, or from its statement row. */
  listSameOriginItems(candidate: IndexedEntry): IndexedEntry[] {
    const items: IndexedEntry[] = [];
    for (const key of listOriginKeys(candidate)) items.push(...(this.itemsByOrigin.get(key) ?? []));
    return items;
  }

  /** Entries of the candidate's amount within MAX_DAYS_APART. */
  listNeighbors(candidate: IndexedEntry): IndexedEntry[] {
    const equalItems = this.itemsByAmount.get(candidate.amountYen);
    if (!equalItems || candidate.amountYen === 0) return [];
    if (equalItems.length <= CROWDED_DAY_ENTRY_COUNT)
      return equalItems.filter(({day}) => Math.abs(day - candidate.day) <= MAX_DAYS_APART);
    const itemsByDay = groupByDay(equalItems);
    const neighbors: IndexedEntry[] = [];
    for (let day = candidate.day - MAX_DAYS_APART; day <= candidate.day + MAX_DAYS_APART; day++) {
      let dayItems = itemsByDay.get(day);
      if (dayItems && dayItems.length > CROWDED_DAY_ENTRY_COUNT)
        dayItems = this.sampleByPayee(dayItems).get(this.getPayeeKey(candidate));
      if (dayItems) neighbors.push(...dayItems);
    }
    return neighbors;
  }

  private addEntry(entry: Entry): void {
    const item = this.createItem(entry);
    this.items.push(item);
    this.itemsByEntry.set(entry, item);
    addToGroup(this.itemsByAmount, item.amountYen, item);
    for (const key of listOriginKeys(item)) {
      const alikeItems = this.itemsByOrigin.get(key);
      if (!alikeItems) this.itemsByOrigin.set(key, [item]);
      else if (alikeItems.length < MAX_ALIKE_ENTRIES) alikeItems.push(item);
    }
  }

  private createItem(entry: Entry): IndexedEntry {
    const documentHashes: string[] = [];
    for (const evidenceId of entry.evidenceIds) {
      const evidence = this.books.evidence.get(evidenceId);
      if (evidence && evidence.mime !== 'text/csv' && !this.statementHashes.has(evidence.sha256))
        documentHashes.push(evidence.sha256);
    }
    const day = this.daysByDate.get(entry.date) ?? toEpochDay(entry.date ?? '');
    this.daysByDate.set(entry.date, day);
    const amountYen = getEntryAmountYen(entry);
    return {
      entry,
      amountYen,
      day,
      documentHashes,
      isAssetPurchase: isAssetPurchase(entry),
      text: null,
      routine: null,
    };
  }

  /** Per payee, the first two entries of its first few batches: one of them is not the candidate. */
  private readonly sampleByPayee = memoizeByIdentity((dayItems: IndexedEntry[]) => {
    const itemsByPayee = groupBy(dayItems, item => this.getPayeeKey(item));
    for (const [payeeKey, items] of itemsByPayee) {
      if (items.length <= MAX_ALIKE_ENTRIES) continue;
      const batches = [...groupBy(items, item => item.entry.importBatchId).values()];
      itemsByPayee.set(
        payeeKey,
        batches.slice(0, MAX_ALIKE_ENTRIES).flatMap(batch => batch.slice(0, 2)),
      );
    }
    return itemsByPayee;
  });
}
