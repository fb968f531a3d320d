import {applyWrites, type Books, type RecordWrite} from '@aotoji/books/books';
import {createFixedAsset, usesUsefulLife} from '@aotoji/books/closing/assets';
import type {Stock} from '@aotoji/books/closing/inventory';
import {POSTING_STEPS} from '@aotoji/books/closing/plannedEntry';
import {postStep} from '@aotoji/books/closing/steps';
import {type FixedAsset, MIN_USEFUL_LIFE_YEARS} from '@aotoji/books/records/fixedAsset';
import {parseWrite} from '@aotoji/books/revisions/validation';
import {findAccountIdByName, type YearFile} from '../../books/yearFile';

/** `account` is a Japanese account name. */
type YearFileAsset = Pick<
  FixedAsset,
  'name' | 'acquiredOn' | 'costYen' | 'usefulLifeYears' | 'method'
> &
  Partial<FixedAsset> & {account: string};

/** The year file's fields that only the year-end steps read. */
export interface YearEndInput {
  assets?: YearFileAsset[];
  inventory?: Stock | null;
}

/** Adds the asset ledger and the stock count without posting. Assets get the ids asset1, asset2… */
export function addYearEndRecords(
  books: Books,
  year: number,
  {assets = [], inventory}: YearEndInput,
): Books {
  const writes = assets.map(({account, ...fields}, index): RecordWrite => ({
    collection: 'fixedAssets',
    record: createFixedAsset({
      id: `asset${index + 1}`,
      accountId: findAccountIdByName(books, account),
      ...fields,
      // These methods ignore the life, so a file may give none.
      ...(!usesUsefulLife(fields) && {usefulLifeYears: MIN_USEFUL_LIFE_YEARS}),
    }),
  }));
  if (inventory) {
    writes.push({
      collection: 'inventoryCounts',
      record: {id: String(year), year, items: [], posted: true, ...inventory},
    });
  }
  return applyWrites(books, writes.map(parseWrite));
}

export function postAllSteps(books: Books, year: number): Books {
  const now = `${year + 1}-01-01T00:00:00.000Z`;
  return POSTING_STEPS.reduce(
    (currentBooks, step) => applyWrites(currentBooks, postStep(currentBooks, year, step, now)),
    books,
  );
}

export function postYearEndSteps(books: Books, yearFile: YearFile & YearEndInput): Books {
  const {year} = yearFile.business;
  return postAllSteps(addYearEndRecords(books, year, yearFile), year);
}
