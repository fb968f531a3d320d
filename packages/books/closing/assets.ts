import {listAccounts} from '../accounts/accounts';
import {ACCOUNT_ID, isDefaultAccountId} from '../accounts/defaultChart';
import type {Books} from '../books';
import type {Account} from '../records/account';
import type {Entry} from '../records/entry';
import type {FixedAsset} from '../records/fixedAsset';
import {compareText} from '../text';

/** Accounts whose whole balance belongs in the asset ledger. */
export const LEDGER_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.buildings,
  ACCOUNT_ID.buildingFixtures,
  ACCOUNT_ID.machinery,
  ACCOUNT_ID.vehicles,
  ACCOUNT_ID.equipment,
  ACCOUNT_ID.software,
  ACCOUNT_ID.lumpSumAssets,
];

/** Deferred assets (繰延資産) may be amortized in the ledger or by hand. */
export const DEFERRED_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.startupCosts,
  ACCOUNT_ID.longTermPrepaidExpenses,
];

// Matches user-created accounts such as 商標権 and 特許権.
const INTANGIBLE_ACCOUNT_NAME = /権$|ソフトウ[ェエ]ア|のれん|繰延資産|開発費/;

type RequiredAssetField =
  'id' | 'name' | 'accountId' | 'acquiredOn' | 'costYen' | 'usefulLifeYears' | 'method';

export function createFixedAsset(
  fields: Pick<FixedAsset, RequiredAssetField> & Partial<FixedAsset>,
): FixedAsset {
  return {
    inServiceOn: fields.acquiredOn,
    businessUseRatio: 100,
    ratioChanges: [],
    filedBookValue: null,
    origin: {kind: 'alreadyBooked'},
    disposedOn: null,
    sale: null,
    archived: false,
    ...fields,
  };
}

/** The ledger, oldest acquisition first. Disposed assets are included, removed ones are not. */
export function listFixedAssets(books: Books): FixedAsset[] {
  return [...books.fixedAssets.values()]
    .filter(asset => !asset.archived)
    .sort(
      (left, right) =>
        compareText(left.acquiredOn, right.acquiredOn) || compareText(left.id, right.id),
    );
}

/** The accounts that an asset can be registered in. Land is never depreciated. */
export function listAssetAccounts(books: Books): Account[] {
  return listAccounts(books).filter(({id, type, paymentKind, archived}) => {
    if (archived) return false;
    if (!isDefaultAccountId(id)) return type === 'asset' && paymentKind === null;
    return LEDGER_ACCOUNT_IDS.includes(id) || DEFERRED_ACCOUNT_IDS.includes(id);
  });
}

export function isAssetPurchase({lines}: Entry): boolean {
  return lines.some(line => line.side === 'debit' && LEDGER_ACCOUNT_IDS.includes(line.accountId));
}

export function isIntangibleAccount({id, name}: Account): boolean {
  if (!isDefaultAccountId(id)) return INTANGIBLE_ACCOUNT_NAME.test(name);
  return id === ACCOUNT_ID.software || DEFERRED_ACCOUNT_IDS.includes(id);
}

/** False for the lump-sum and small-amount methods, which ignore useful life and months. */
export function usesUsefulLife({method}: Pick<FixedAsset, 'method'>): boolean {
  return method === 'straightLine' || method === 'decliningBalance';
}

export function getBusinessUseRatio(asset: FixedAsset, year: number): number {
  const change = asset.ratioChanges.filter(({fromYear}) => fromYear <= year).pop();
  return change?.ratio ?? asset.businessUseRatio;
}

/** Changes the ratio from `fromYear` on. Earlier years keep theirs. */
export function changeBusinessUseRatio(
  asset: FixedAsset,
  fromYear: number,
  ratio: number,
): FixedAsset {
  if (getBusinessUseRatio(asset, fromYear) === ratio) return asset;
  const ratioChanges = [
    ...asset.ratioChanges.filter(change => change.fromYear !== fromYear),
    {fromYear, ratio},
  ];
  return {
    ...asset,
    ratioChanges: ratioChanges.sort((left, right) => left.fromYear - right.fromYear),
  };
}
