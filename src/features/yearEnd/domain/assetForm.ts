import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {Books} from '@aotoji/books/books';
import {findConvertibleExpense, isAcquisitionClosed} from '@aotoji/books/closing/acquisition';
import {getBusinessUseRatio, usesUsefulLife} from '@aotoji/books/closing/assets';
import {listClosedRows} from '@aotoji/books/closing/schedule';
import {
  type AssetKind,
  COMMON_ASSET_KINDS,
  computeSecondHandLifeYears,
} from '@aotoji/books/closing/usefulLives';
import {deriveId} from '@aotoji/books/ids';
import {LIMITS} from '@aotoji/books/limits';
import type {AssetOrigin, DepreciationMethod, FixedAsset} from '@aotoji/books/records/fixedAsset';
import {formatNumber} from '@aotoji/books/yen';
import {parseAgeMonths} from './numberText';

export interface AssetFormValues {
  id: string;
  name: string;
  costText: string;
  acquiredOn: string | null;
  /** Null when the asset was first used on the day of acquisition. */
  inServiceOn: string | null;
  /** With `ageMonthsText`, only fills in `accountId` and `lifeText`. Neither is stored. */
  kind: AssetKind | null;
  /** Null unless the asset is second-hand. */
  ageMonthsText: string | null;
  accountId: string;
  lifeText: string;
  method: DepreciationMethod;
  ratioText: string;
  filedBookValueText: string;
  /** The expense being converted, if the form was opened from one. */
  expenseOrigin: Extract<AssetOrigin, {kind: 'expense'}> | null;
  /** Null takes the first of the offered origins. */
  originKind: AssetOrigin['kind'] | null;
  /** Has no default: a wrong guess would silently misstate a bank or cash balance. */
  paymentAccountId: string | null;
}

export function createAssetForm(id: string): AssetFormValues {
  return {
    id,
    name: '',
    costText: '',
    acquiredOn: null,
    inServiceOn: null,
    kind: null,
    ageMonthsText: null,
    accountId: ACCOUNT_ID.equipment,
    lifeText: '',
    method: 'straightLine',
    ratioText: '100',
    filedBookValueText: '',
    expenseOrigin: null,
    originKind: null,
    paymentAccountId: null,
  };
}

/** Returns null if the entry is not a posted expense of an open year. */
export function readExpenseForm(books: Books, entryId: string): AssetFormValues | null {
  const entry = books.entries.get(entryId);
  const expense = entry && findConvertibleExpense(books, entry);
  if (!expense) return null;
  // Two devices that convert the same expense derive one id. One receipt can hold several assets.
  const convertedCount = [...books.fixedAssets.values()].filter(
    ({origin}) => origin.kind === 'expense' && origin.entryId === entryId,
  ).length;
  return {
    ...createAssetForm(deriveId('asset', entryId, convertedCount)),
    name: entry.description.length <= LIMITS.nameLength ? entry.description : '',
    costText: formatNumber(expense.amountYen),
    acquiredOn: entry.date,
    expenseOrigin: {kind: 'expense', entryId, expenseAccountId: expense.accountId},
  };
}

/** `ratioYear` is the year whose business-use ratio the form shows. */
export function readAssetForm(asset: FixedAsset, ratioYear: number): AssetFormValues {
  const {origin, filedBookValue} = asset;
  return {
    ...createAssetForm(asset.id),
    name: asset.name,
    costText: formatNumber(asset.costYen),
    acquiredOn: asset.acquiredOn,
    inServiceOn: asset.inServiceOn === asset.acquiredOn ? null : asset.inServiceOn,
    accountId: asset.accountId,
    // The other methods store a placeholder, which must not pass for a chosen life.
    lifeText: usesUsefulLife(asset) ? String(asset.usefulLifeYears) : '',
    method: asset.method,
    ratioText: String(getBusinessUseRatio(asset, ratioYear)),
    filedBookValueText: filedBookValue ? formatNumber(filedBookValue.amountYen) : '',
    expenseOrigin: origin.kind === 'expense' ? origin : null,
    originKind: origin.kind,
    ...(origin.kind === 'purchase' && {paymentAccountId: origin.paymentAccountId}),
  };
}

/** Once a closed year holds the asset, its dates, account and booking are fixed. */
export function hasClosedYears(books: Books, asset: FixedAsset): boolean {
  return listClosedRows(books, asset.id).length > 0 || isAcquisitionClosed(books, asset);
}

export function selectKind(values: AssetFormValues, kind: AssetKind): AssetFormValues {
  const {accountId, usefulLifeYears} = COMMON_ASSET_KINDS[kind];
  return {
    ...values,
    kind,
    ageMonthsText: null,
    accountId: values.accountId === ACCOUNT_ID.lumpSumAssets ? values.accountId : accountId,
    lifeText: String(usefulLifeYears),
  };
}

/** Shortens the selected kind's life by the age. A null `ageMonthsText` restores it. */
export function setSecondHandAge(
  values: AssetFormValues,
  ageMonthsText: string | null,
): AssetFormValues {
  if (values.kind === null) return values;
  const {usefulLifeYears} = COMMON_ASSET_KINDS[values.kind];
  const ageMonths = parseAgeMonths(ageMonthsText ?? '') ?? 0;
  return {
    ...values,
    ageMonthsText,
    lifeText: String(computeSecondHandLifeYears(usefulLifeYears, ageMonths)),
  };
}

/** Lump-sum assets have their own account. An asset that is already booked stays where it is. */
export function selectMethod(
  values: AssetFormValues,
  method: DepreciationMethod,
  isAlreadyBooked: boolean,
): AssetFormValues {
  if (isAlreadyBooked) return {...values, method};
  if (method === 'lumpSum3y') return {...values, method, accountId: ACCOUNT_ID.lumpSumAssets};
  if (values.accountId !== ACCOUNT_ID.lumpSumAssets) return {...values, method};
  return {
    ...values,
    method,
    accountId: values.kind ? COMMON_ASSET_KINDS[values.kind].accountId : ACCOUNT_ID.equipment,
  };
}
