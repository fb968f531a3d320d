import {validateText} from '@/i18n/validation';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {ApportionmentRow, BusinessUse} from '@aotoji/books/closing/apportionment';
import {LIMITS} from '@aotoji/books/limits';
import {parsePercent, validatePercentText} from './numberText';

export interface RatioFormValues {
  ratioText: string;
  basis: string;
}

/** Unsaved input, keyed by account id. */
export type RatioEdits = Record<string, RatioFormValues>;

/** Costs that a home and a business commonly share. */
const HOUSEHOLD_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.rent,
  ACCOUNT_ID.utilities,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.vehicleCosts,
];

/** Cost of sales, wages and reserves have no private share. */
const WHOLLY_BUSINESS_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.purchases,
  ACCOUNT_ID.wages,
  ACCOUNT_ID.familyWages,
  ACCOUNT_ID.badDebts,
  ACCOUNT_ID.badDebtProvision,
];

export function isShownByDefault({account, ratio, totalYen}: ApportionmentRow): boolean {
  return ratio < 100 || (totalYen > 0 && HOUSEHOLD_ACCOUNT_IDS.includes(account.id));
}

export function canAddRow({account, totalYen}: ApportionmentRow): boolean {
  return (!account.archived || totalYen > 0) && !WHOLLY_BUSINESS_ACCOUNT_IDS.includes(account.id);
}

export function readRatioForm({ratio, basis}: BusinessUse): RatioFormValues {
  return {ratioText: String(ratio), basis};
}

export function validateRatioForm({ratioText, basis}: RatioFormValues) {
  return {
    ratio: validatePercentText(ratioText),
    basis: validateText(basis, LIMITS.descriptionLength, {isOptional: true}),
  };
}

export function areRatioEditsValid(edits: RatioEdits): boolean {
  return Object.values(edits)
    .map(validateRatioForm)
    .every(({ratio, basis}) => !ratio && !basis);
}

/** Edits whose ratio is not valid are left out. */
export function parseRatioEdits(edits: RatioEdits): Record<string, BusinessUse> {
  return Object.fromEntries(
    Object.entries(edits).flatMap(([accountId, {ratioText, basis}]) => {
      const ratio = parsePercent(ratioText);
      return ratio === null ? [] : [[accountId, {ratio, basis: basis.trim()}]];
    }),
  );
}
