import {ACCOUNT_ID} from '../accounts/defaultChart';
import {computeOpeningBalances} from '../balances';
import type {Books} from '../books';
import {getYear, toEpochDay} from '../dates';
import {listPostedEntries} from '../entries/entries';
import type {AssetOrigin, FixedAsset} from '../records/fixedAsset';
import {getYearState, isInOpenYear} from '../years';
import {sumYen} from '../yen';
import {findConvertibleExpense, isBroughtForward} from './acquisition';
import {sumTransactionsYen} from './apportionment';
import {getFirstYear} from './openingAdjustment';
import {computeYearSchedule} from './schedule';

/** A card statement can date a purchase some weeks after the receipt does. */
const EXPENSE_MATCH_DAY_COUNT = 45;

/** Where equipment ends up when it is entered as an expense. An equal rent or fee is a coincidence. */
const EXPENSE_MATCH_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.supplies,
  ACCOUNT_ID.miscellaneous,
  ACCOUNT_ID.vehicleCosts,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.repairs,
];

type OriginFacts = Pick<FixedAsset, 'id' | 'accountId' | 'acquiredOn' | 'costYen'>;

/** The part of the account's opening balance that no other asset explains. */
function computeUnregisteredOpeningYen(books: Books, {id, accountId}: OriginFacts): number {
  const year = getFirstYear(books);
  const rows = computeYearSchedule(books, year).filter(
    row => row.assetId !== id && row.accountId === accountId && getYear(row.acquiredOn) < year,
  );
  return (
    (computeOpeningBalances(books, year).get(accountId) ?? 0) - sumYen(rows, row => row.openingYen)
  );
}

/** The account's purchases in the year of acquisition that no other asset explains. */
function computeUnregisteredPurchasesYen(
  books: Books,
  {id, accountId, acquiredOn}: OriginFacts,
): number {
  const year = getYear(acquiredOn);
  const rows = computeYearSchedule(books, year).filter(
    row => row.assetId !== id && row.accountId === accountId && getYear(row.acquiredOn) === year,
  );
  return sumTransactionsYen(books, year, accountId) - sumYen(rows, row => row.costYen);
}

function findMatchingExpense(
  books: Books,
  {acquiredOn, costYen}: OriginFacts,
): AssetOrigin | undefined {
  for (const entry of listPostedEntries(books, getYear(acquiredOn))) {
    if (!entry.lines.some(line => line.amountYen === costYen)) continue;
    const expense = findConvertibleExpense(books, entry);
    const isNear =
      Math.abs(toEpochDay(entry.date) - toEpochDay(acquiredOn)) <= EXPENSE_MATCH_DAY_COUNT;
    if (
      isNear &&
      expense?.amountYen === costYen &&
      EXPENSE_MATCH_ACCOUNT_IDS.includes(expense.accountId)
    ) {
      return {kind: 'expense', entryId: entry.id, expenseAccountId: expense.accountId};
    }
  }
  return undefined;
}

/** The ways to put an asset on the books. The first one avoids booking its value twice. */
export function listOriginOptions(
  books: Books,
  asset: OriginFacts,
  paymentAccountId: string,
): AssetOrigin[] {
  const alreadyBooked: AssetOrigin = {kind: 'alreadyBooked'};
  if (isBroughtForward(books, asset.acquiredOn)) {
    if (getYearState(books, getFirstYear(books)) === 'closed') return [alreadyBooked];
    const openingBalance: AssetOrigin = {kind: 'openingBalance'};
    return computeUnregisteredOpeningYen(books, asset) > 0
      ? [alreadyBooked, openingBalance]
      : [openingBalance, alreadyBooked];
  }
  if (!isInOpenYear(books, asset.acquiredOn)) return [alreadyBooked];
  const expense = findMatchingExpense(books, asset);
  const newBookings: AssetOrigin[] = [
    ...(expense ? [expense] : []),
    {kind: 'purchase', paymentAccountId},
  ];
  return computeUnregisteredPurchasesYen(books, asset) >= asset.costYen
    ? [alreadyBooked, ...newBookings]
    : [...newBookings, alreadyBooked];
}
