import {ACCOUNT_ID} from '../accounts/defaultChart';
import {computeProfitYen, sumEntries} from '../balances';
import type {Books, RecordWrite} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {listPostedEntries, voidEntry} from '../entries/entries';
import type {PostedEntry} from '../records/entry';
import {planApportionmentEntry, sumTransactionsYen} from './apportionment';
import {planDepreciationEntries} from './depreciation';
import {computeOpeningStockYen, planInventoryEntry} from './inventory';
import {matchesPlan, type PlannedEntry, type PostingStep, postPlannedEntry} from './plannedEntry';

export type StepStatus = 'notNeeded' | 'todo' | 'done' | 'outOfDate';

export interface StepPlan {
  status: StepStatus;
  /** What the books should hold for this step. */
  plannedEntries: PlannedEntry[];
  /** What they hold now. */
  postedEntries: PostedEntry[];
  /** The effects of the two lists on the year's profit. */
  plannedProfitYen: number;
  postedProfitYen: number;
}

const ENTRY_PLANNERS: Record<PostingStep, (books: Books, year: number) => PlannedEntry[]> = {
  apportion: (books, year) => [planApportionmentEntry(books, year)],
  depreciation: planDepreciationEntries,
  inventory: (books, year) => [planInventoryEntry(books, year)],
};

export function isPending({status}: {status: StepStatus}): boolean {
  return status === 'todo' || status === 'outOfDate';
}

const groupBySource = memoizeByIdentity((entries: readonly PostedEntry[]) =>
  groupBy(entries, entry => entry.source),
);

function compareWithPlan(postedEntries: PostedEntry[], plannedEntries: PlannedEntry[]): StepStatus {
  const isStale = (entry: PostedEntry) =>
    !plannedEntries.some(planned => matchesPlan(entry, planned));
  if (postedEntries.some(isStale)) return 'outOfDate';
  if (postedEntries.length < plannedEntries.length) return 'todo';
  return plannedEntries.length > 0 ? 'done' : 'notNeeded';
}

/** Inventory also depends on the count: it is due before one exists, and a count of zero is done. */
function getInventoryStatus(books: Books, year: number, entryStatus: StepStatus): StepStatus {
  if (isPending({status: entryStatus})) return entryStatus;
  const count = books.inventoryCounts.get(String(year));
  const openingYen = computeOpeningStockYen(books, year);
  if (count?.posted) return count.openingYen === openingYen ? 'done' : 'outOfDate';
  const hasPurchases = sumTransactionsYen(books, year, ACCOUNT_ID.purchases) > 0;
  return count || openingYen > 0 || hasPurchases ? 'todo' : 'notNeeded';
}

/** Compares a step's posted entries with a fresh calculation. */
export function planStep(books: Books, year: number, step: PostingStep): StepPlan {
  const plannedEntries = ENTRY_PLANNERS[step](books, year).filter(({lines}) => lines.length > 0);
  const postedEntries = groupBySource(listPostedEntries(books, year)).get(step) ?? [];
  const entryStatus = compareWithPlan(postedEntries, plannedEntries);
  return {
    status: step === 'inventory' ? getInventoryStatus(books, year, entryStatus) : entryStatus,
    plannedEntries,
    postedEntries,
    plannedProfitYen: computeProfitYen(books, sumEntries(plannedEntries)),
    postedProfitYen: computeProfitYen(books, sumEntries(postedEntries)),
  };
}

/** Posts the step, replacing its earlier entries. Returns no writes if it is up to date. */
export function postStep(
  books: Books,
  year: number,
  step: PostingStep,
  now: string,
): RecordWrite[] {
  const {plannedEntries, postedEntries} = planStep(books, year, step);
  const obsoleteEntries = postedEntries.filter(
    entry => !plannedEntries.some(({id}) => id === entry.id),
  );
  return [
    ...obsoleteEntries.map(voidEntry),
    ...plannedEntries.flatMap(planned => postPlannedEntry(books, planned, now)),
  ];
}
