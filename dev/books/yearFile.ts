import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {applyWrites, type Books, EMPTY_BOOKS, type RecordWrite} from '@aotoji/books/books';
import {buildInitialRecords, businessSetupSchema} from '@aotoji/books/businessSetup';
import {ensureCounterparty, findCounterpartyByName} from '@aotoji/books/counterparties';
import {createEntry, toEntryWrite} from '@aotoji/books/entries/entries';
import {createLine} from '@aotoji/books/entries/lines';
import {buildOpeningEntry} from '@aotoji/books/entries/opening';
import type {AccountType} from '@aotoji/books/records/account';
import type {Entry, EntrySource, Side} from '@aotoji/books/records/entry';
import type {TaxCategory} from '@aotoji/books/records/fields';
import type {TaxStatus} from '@aotoji/books/records/yearSettings';
import {getYearSettings} from '@aotoji/books/years';
import {hash} from 'node:crypto';

/** Accounts are given by Japanese name. `ref` becomes the entry id. */
export interface YearFileEntry extends Partial<Pick<Entry, 'status' | 'flags'>> {
  ref: string;
  date: string;
  description: string;
  counterparty?: string | null;
  source: EntrySource;
  /** One statement file or calendar run. */
  batch?: string | null;
  /** Stands for a file's content; also the evidence id. */
  evidence?: string | null;
  lines: {side: Side; account: string; amountYen: number; taxCategory: TaxCategory}[];
}

/** A whole fiscal year in one JSON document: the input of `npm run inspect -- books`. */
export interface YearFile {
  business: {name: string; year: number; taxStatus: TaxStatus; simplifiedCategory?: number | null};
  /** Accounts that the default chart lacks are created. */
  accounts?: {name: string; type: AccountType}[];
  /** Debit-positive. */
  opening?: Record<string, number>;
  businessUse?: Record<string, number>;
  entries: YearFileEntry[];
}

export function findAccountIdByName(books: Books, name: string): string {
  const account = [...books.accounts.values()].find(candidate => candidate.name === name);
  if (!account) throw new Error(`Unknown account name "${name}"`);
  return account.id;
}

const CUSTOM_ACCOUNT_CODE_PREFIXES: Record<AccountType, string> = {
  asset: '18',
  liability: '26',
  equity: '33',
  revenue: '43',
  expense: '65',
};

function buildCustomAccounts({accounts = []}: YearFile): RecordWrite[] {
  return accounts
    .filter(({name}) => !DEFAULT_ACCOUNTS.some(account => account.name === name))
    .map(({name, type}, index) => ({
      collection: 'accounts',
      record: {
        id: `custom${index}`,
        code: `${CUSTOM_ACCOUNT_CODE_PREFIXES[type]}${index}`,
        name,
        type,
        taxDefault: type === 'expense' || type === 'revenue' ? 'taxable10' : 'outside',
        paymentKind: type === 'asset' ? guessPaymentKind(name) : null,
        archived: false,
      },
    }));
}

function guessPaymentKind(accountName: string) {
  if (/預金|貯金/.test(accountName)) return 'bank';
  return accountName.includes('現金') ? 'cash' : null;
}

function buildEntryWrites(books: Books, entries: readonly YearFileEntry[]): RecordWrite[] {
  return entries.flatMap(
    (
      {
        ref,
        date,
        description,
        counterparty,
        source,
        batch,
        evidence,
        lines,
        status = 'posted',
        flags = [],
      },
      index,
    ) => {
      // Entries of one day keep their order in the file.
      const createdAt = new Date(Date.parse(`${date}T00:00:00Z`) + index).toISOString();
      const entry = createEntry({
        id: ref,
        date,
        description,
        status,
        flags,
        source,
        createdAt,
        counterpartyId: counterparty
          ? (findCounterpartyByName(books, counterparty)?.id ?? null)
          : null,
        importBatchId: batch ?? null,
        evidenceIds: evidence ? [evidence] : [],
        lines: lines.map(line =>
          createLine(
            line.side,
            findAccountIdByName(books, line.account),
            line.amountYen,
            line.taxCategory,
          ),
        ),
      });
      if (!evidence) return [toEntryWrite(entry)];
      const mime = source === 'import' ? 'text/csv' : 'image/jpeg';
      const record = {
        id: evidence,
        fileName: evidence,
        mime,
        sha256: hash('sha256', evidence),
        capturedAt: createdAt,
        extracted: null,
      } as const;
      return [{collection: 'evidence', record}, toEntryWrite(entry)];
    },
  );
}

/** Builds the books before any year-end step is posted. */
export function buildBooksFromYearFile(yearFile: YearFile): Books {
  const {business, opening = {}, businessUse = {}, entries} = yearFile;
  const now = `${business.year}-01-01T00:00:00.000Z`;
  let books = applyWrites(EMPTY_BOOKS, [
    ...buildInitialRecords(businessSetupSchema.parse(business), now),
    ...buildCustomAccounts(yearFile),
  ]);
  for (const name of new Set(entries.map(entry => entry.counterparty ?? ''))) {
    books = applyWrites(books, ensureCounterparty(books, name).writes);
  }
  const openingBalances = Object.entries(opening).map(([name, balanceYen]) => [
    findAccountIdByName(books, name),
    balanceYen,
  ]);
  const ratios = Object.entries(businessUse).map(([name, ratio]) => [
    findAccountIdByName(books, name),
    {ratio, basis: ''},
  ]);
  return applyWrites(books, [
    {
      collection: 'yearSettings',
      record: {...getYearSettings(books, business.year), businessUse: Object.fromEntries(ratios)},
    },
    toEntryWrite(buildOpeningEntry(business.year, Object.fromEntries(openingBalances), now)),
    ...buildEntryWrites(books, entries),
  ]);
}
