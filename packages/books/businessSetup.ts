import {z} from 'zod';
import {isProfitAndLossAccount} from './accounts/accounts';
import {ACCOUNT_ID, DEFAULT_ACCOUNTS} from './accounts/defaultChart';
import {type Books, getBusiness, type RecordWrite} from './books';
import {getJapanDate, getYear} from './dates';
import {toEntryWrite} from './entries/entries';
import {buildOpeningEntry, reviseOpeningEntry} from './entries/opening';
import {LIMITS} from './limits';
import {BUSINESS_RECORD_ID} from './records/business';
import {nameSchema, yearSchema} from './records/fields';
import {simplifiedCategorySchema, taxStatusSchema, type YearSettings} from './records/yearSettings';
import {createYearSettings, listYears} from './years';

const OPENING_ACCOUNT_IDS = DEFAULT_ACCOUNTS.filter(
  account => !isProfitAndLossAccount(account) && account.type !== 'equity',
).map(({id}) => id);

export const businessSetupSchema = z.object({
  name: nameSchema,
  year: yearSchema,
  taxStatus: taxStatusSchema,
  simplifiedCategory: simplifiedCategorySchema.nullable().default(null),
  /** Rent on a dwelling carries no consumption tax, even for the room used for work. */
  isRentResidential: z.boolean().default(false),
  /** Debit-positive balances on 1 January of `year`, keyed by account id. */
  openingBalances: z
    .partialRecord(
      z.enum(OPENING_ACCOUNT_IDS),
      z.int().min(-LIMITS.amountYen).max(LIMITS.amountYen),
    )
    .default({}),
});
export type BusinessSetup = z.infer<typeof businessSetupSchema>;

/** A new business's first records. Every year from `setup.year` to the present one is started. */
export function buildInitialRecords(setup: BusinessSetup, now: string): RecordWrite[] {
  const {name, year: firstYear, taxStatus, simplifiedCategory} = setup;
  const yearCount = Math.max(1, getYear(getJapanDate(now)) - firstYear + 1);
  const years = Array.from({length: yearCount}, (_, index) => firstYear + index);
  const accounts = DEFAULT_ACCOUNTS.map(account =>
    account.id === ACCOUNT_ID.rent && setup.isRentResidential
      ? {...account, taxDefault: 'nontaxable' as const}
      : account,
  );
  return [
    {collection: 'businesses', record: {id: BUSINESS_RECORD_ID, name, currentYear: firstYear}},
    ...years.map((year): RecordWrite => ({
      collection: 'yearSettings',
      record: createYearSettings(year, {taxStatus, simplifiedCategory}),
    })),
    ...accounts.map((record): RecordWrite => ({collection: 'accounts', record})),
    toEntryWrite(
      buildOpeningEntry(firstYear, setup.openingBalances as Record<string, number>, now),
    ),
  ];
}

interface YearStart {
  year: number;
  settings: Partial<YearSettings>;
  /** Used only when `year` becomes the first year; later years take the previous year's balances. */
  openingBalances: Record<string, number>;
  now: string;
}

/** Adds the year before the first or after the last. Does nothing if it already exists. */
export function startFiscalYear(
  books: Books,
  {year, settings, openingBalances, now}: YearStart,
): RecordWrite[] {
  const years = listYears(books);
  if (years.includes(year)) return [];
  return [
    {collection: 'yearSettings', record: createYearSettings(year, settings)},
    year < Math.min(...years)
      ? reviseOpeningEntry(books, year, openingBalances, now)
      : {collection: 'businesses', record: {...getBusiness(books), currentYear: year}},
  ];
}
