import {applyWrites} from '@aotoji/books/books';
import {createFixedAsset} from '@aotoji/books/closing/assets';
import {closeYear} from '@aotoji/books/closing/closeYear';
import {saveAsset} from '@aotoji/books/closing/saveAsset';
import {assertWritesAllowed, parseWrite} from '@aotoji/books/revisions/validation';
import {postAllSteps} from '../../dev/inspect/books/yearEnd';

export const POSTED_AT = '2027-01-08T01:00:00.000Z';

/** A ¥300,000 computer bought on 2026-07-01, on a 4-year straight line. */
export function buildAsset(fields = {}) {
  return createFixedAsset({
    id: 'pc',
    name: 'パソコン',
    accountId: 'equipment',
    acquiredOn: '2026-07-01',
    costYen: 300_000,
    usefulLifeYears: 4,
    method: 'straightLine',
    ...fields,
  });
}

/** Applies the writes after the validation that the app and the backend run. */
export function applyValidWrites(books, writes) {
  const parsedWrites = writes.map(parseWrite);
  assertWritesAllowed(books, parsedWrites);
  return applyWrites(books, parsedWrites);
}

export function saveAssets(books, ...assets) {
  return assets.reduce(
    (currentBooks, asset) =>
      applyValidWrites(currentBooks, saveAsset(currentBooks, asset, POSTED_AT)),
    books,
  );
}

/** Posts every step of each year, then closes it. */
export function closeYears(books, ...years) {
  return years.reduce((currentBooks, year) => {
    const postedBooks = postAllSteps(currentBooks, year);
    return applyValidWrites(postedBooks, closeYear(postedBooks, year));
  }, books);
}
