import {formatAccountName, getNormalSide} from '../accounts/accounts';
import {type Books, getAccount} from '../books';
import {memoizeByIdentity} from '../collections';
import {getYear} from '../dates';
import {compareEntries, isPosted, listJournalEntries} from '../entries/entries';
import {getEntryAmountYen} from '../entries/lines';
import type {Entry} from '../records/entry';
import {foldText} from '../text';
import {listYears} from '../years';
import {parseYen, sumYen} from '../yen';

/** Every given condition must hold. Bounds are inclusive. */
export interface EntryQuery {
  /** Words that must each match the description, counterparty, an account, an amount or "No.12". */
  text?: string;
  from?: string;
  to?: string;
  minYen?: number;
  maxYen?: number;
  /** Null matches entries without a counterparty. */
  counterpartyId?: string | null;
  accountId?: string;
  entryIds?: readonly string[];
  includesVoided?: boolean;
}

export type DatedEntry = Entry & {date: string};
type EntryPredicate = (entry: DatedEntry) => boolean;

// Keyed on the chart, which rarely changes, so that a save does not fold every description again.
const getFoldedTextCache = memoizeByIdentity<Books['accounts'], Map<string, string>>(
  () => new Map(),
);

function createTextMatcher(books: Books, word: string): (text: string) => boolean {
  const foldedWord = foldText(word);
  // A word made only of symbols folds to "", which every text would contain.
  if (foldedWord === '') return text => text.includes(word);
  const foldedTexts = getFoldedTextCache(books.accounts);
  return text => {
    let foldedText = foldedTexts.get(text);
    if (foldedText === undefined) {
      foldedText = foldText(text);
      foldedTexts.set(text, foldedText);
    }
    return foldedText.includes(foldedWord);
  };
}

function collectIds<Item extends {id: string}>(
  records: ReadonlyMap<string, Item>,
  isMatch: (record: Item) => boolean,
): Set<string | null> {
  return new Set([...records.values()].filter(isMatch).map(record => record.id));
}

function createWordPredicate(books: Books, word: string): EntryPredicate {
  const containsWord = createTextMatcher(books, word);
  const counterpartyIds = collectIds(books.counterparties, ({name}) => containsWord(name));
  const accountIds = collectIds(books.accounts, account =>
    containsWord(formatAccountName(account, 'en')),
  );
  const amountYen = parseYen(word);
  const entryNumber = Number(/^no(\d+)$/.exec(foldText(word))?.[1]);
  return entry =>
    counterpartyIds.has(entry.counterpartyId) ||
    entry.entryNumber === entryNumber ||
    entry.lines.some(line => accountIds.has(line.accountId) || line.amountYen === amountYen) ||
    (amountYen !== null && getEntryAmountYen(entry) === amountYen) ||
    containsWord(entry.description);
}

function createPredicates(books: Books, query: EntryQuery): EntryPredicate[] {
  const {text = '', from, to, minYen, maxYen, counterpartyId, accountId} = query;
  const entryIds = query.entryIds && new Set(query.entryIds);
  const predicates: EntryPredicate[] = [];
  if (entryIds) predicates.push(entry => entryIds.has(entry.id));
  if (from !== undefined) predicates.push(entry => entry.date >= from);
  if (to !== undefined) predicates.push(entry => entry.date <= to);
  if (minYen !== undefined) predicates.push(entry => getEntryAmountYen(entry) >= minYen);
  if (maxYen !== undefined) predicates.push(entry => getEntryAmountYen(entry) <= maxYen);
  if (counterpartyId !== undefined)
    predicates.push(entry => entry.counterpartyId === counterpartyId);
  if (accountId !== undefined)
    predicates.push(entry => entry.lines.some(line => line.accountId === accountId));
  const words = text.split(/\s+/).filter(word => word !== '');
  return [...predicates, ...words.map(word => createWordPredicate(books, word))];
}

/** A discarded draft is voided too, but without a date and lines it is no journal entry. */
function isVoidedJournalEntry(entry: Entry): entry is DatedEntry {
  return entry.status === 'voided' && entry.date !== null && entry.lines.length > 0;
}

/** The matching entries among those loaded, in journal order. Drafts never match. */
export function searchEntries(books: Books, query: EntryQuery): DatedEntry[] {
  const {from, to} = query;
  const predicates = createPredicates(books, query);
  const isMatch = (entry: DatedEntry) => predicates.every(predicate => predicate(entry));
  const postedEntries = listYears(books)
    .filter(year => (!from || year >= getYear(from)) && (!to || year <= getYear(to)))
    .flatMap(year => listJournalEntries(books, year).filter(isMatch));
  if (!query.includesVoided) return postedEntries;
  const voidedEntries = [...books.entries.values()].filter(isVoidedJournalEntry).filter(isMatch);
  return [...postedEntries, ...voidedEntries].sort(compareEntries);
}

/**
 * The total of the posted entries among `entries`. With `accountId` it is that account's net
 * change, so that a refund or a private share is counted as it is in the reports.
 */
export function sumMatchesYen(books: Books, entries: readonly Entry[], accountId?: string): number {
  const postedEntries = entries.filter(isPosted);
  if (accountId === undefined) return sumYen(postedEntries, getEntryAmountYen);
  const normalSide = getNormalSide(getAccount(books, accountId));
  return sumYen(postedEntries, entry =>
    sumYen(
      entry.lines.filter(line => line.accountId === accountId),
      line => (line.side === normalSide ? line.amountYen : -line.amountYen),
    ),
  );
}
