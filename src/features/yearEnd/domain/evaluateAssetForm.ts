import {validateAmountText, validateText} from '@/i18n/validation';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {Books} from '@aotoji/books/books';
import {isBroughtForward} from '@aotoji/books/closing/acquisition';
import {
  changeBusinessUseRatio,
  createFixedAsset,
  usesUsefulLife,
} from '@aotoji/books/closing/assets';
import {
  findMethodProblem,
  listAllowedMethods,
  type MethodFacts,
} from '@aotoji/books/closing/methods';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {listOriginOptions} from '@aotoji/books/closing/originOptions';
import {getYear} from '@aotoji/books/dates';
import {LIMITS} from '@aotoji/books/limits';
import {
  type AssetOrigin,
  type DepreciationMethod,
  EARLIEST_ACQUISITION_DATE,
  type FixedAsset,
  MIN_USEFUL_LIFE_YEARS,
} from '@aotoji/books/records/fixedAsset';
import {listYears} from '@aotoji/books/years';
import {formatYen, parseYen, sumYen} from '@aotoji/books/yen';
import {t} from 'i18next';
import {type AssetFormValues, hasClosedYears} from './assetForm';
import {
  parseAgeMonths,
  parsePercent,
  parseUsefulLifeYears,
  validatePercentText,
} from './numberText';

type AssetField =
  | 'name'
  | 'cost'
  | 'acquiredOn'
  | 'inServiceOn'
  | 'age'
  | 'life'
  | 'method'
  | 'ratio'
  | 'filedBookValue'
  | 'payment';

export interface AssetFormState {
  errors: Record<AssetField, string | null>;
  isLocked: boolean;
  /** Null, and the two lists empty, until the cost and the dates are valid. */
  facts: MethodFacts | null;
  methods: DepreciationMethod[];
  origins: AssetOrigin[];
  origin: AssetOrigin | undefined;
  /** Null while any field has an error. */
  asset: FixedAsset | null;
}

function validateAcquisitionDate(books: Books, {acquiredOn}: AssetFormValues): string | null {
  if (acquiredOn === null) return t('common.validation.dateRequired');
  if (acquiredOn < EARLIEST_ACQUISITION_DATE) return t('yearEnd.validation.tooOld');
  return getYear(acquiredOn) > Math.max(...listYears(books)) ? t('errors.year_not_started') : null;
}

function validateServiceDate(
  books: Books,
  {id, acquiredOn, inServiceOn}: AssetFormValues,
): string | null {
  if (acquiredOn === null) return null;
  const date = inServiceOn ?? acquiredOn;
  if (date < acquiredOn) return t('yearEnd.validation.usedBeforeAcquired');
  if (getYear(date) > Math.max(...listYears(books)) + 1) return t('errors.year_not_started');
  const disposedOn = books.fixedAssets.get(id)?.disposedOn;
  return disposedOn && disposedOn < date ? t('yearEnd.validation.disposedBeforeUse') : null;
}

/** An asset converted from an expense can take at most what that entry debits. */
function computeMaxCostYen(books: Books, {id, expenseOrigin}: AssetFormValues): number {
  if (!expenseOrigin) return LIMITS.amountYen;
  const lines = books.entries.get(expenseOrigin.entryId)?.lines ?? [];
  const expenseYen = sumYen(lines, ({side, accountId, amountYen}) =>
    side === 'debit' && accountId === expenseOrigin.expenseAccountId ? amountYen : 0,
  );
  return expenseYen + (books.fixedAssets.get(id)?.costYen ?? 0);
}

function validateCost(books: Books, values: AssetFormValues, costYen: number): string | null {
  const maxCostYen = computeMaxCostYen(books, values);
  return (
    validateAmountText(values.costText) ??
    (costYen > maxCostYen
      ? t('yearEnd.validation.overExpense', {max: formatYen(maxCostYen)})
      : null)
  );
}

function validateFiledBookValue(
  books: Books,
  {acquiredOn, filedBookValueText}: AssetFormValues,
  costYen: number,
): string | null {
  if (acquiredOn === null || !isBroughtForward(books, acquiredOn)) return null;
  if ((parseYen(filedBookValueText) ?? 0) > costYen) return t('yearEnd.validation.overCost');
  return validateAmountText(filedBookValueText, {isOptional: true});
}

/** After a closed year, only a change between straight line and declining balance is possible. */
function listMethods(
  books: Books,
  facts: MethodFacts,
  lockedAsset: FixedAsset | undefined,
): DepreciationMethod[] {
  const allowedMethods = listAllowedMethods(books, facts);
  if (!lockedAsset) return allowedMethods;
  return allowedMethods.filter(method =>
    usesUsefulLife(lockedAsset) ? usesUsefulLife({method}) : method === lockedAsset.method,
  );
}

function listOrigins(
  books: Books,
  values: AssetFormValues,
  facts: MethodFacts,
  lockedAsset: FixedAsset | undefined,
): AssetOrigin[] {
  if (lockedAsset) return [lockedAsset.origin];
  return values.expenseOrigin
    ? [values.expenseOrigin]
    : listOriginOptions(books, facts, values.paymentAccountId ?? ACCOUNT_ID.cash);
}

/** True if a new ratio must leave the asset's earlier years in these books alone. */
export function isRatioChange(books: Books, assetId: string, ratioYear: number): boolean {
  const previous = books.fixedAssets.get(assetId);
  return (
    previous !== undefined &&
    ratioYear > Math.max(getFirstYear(books), getYear(previous.acquiredOn))
  );
}

/** A stored filed value keeps its year when an earlier year is added to the books. */
export function getFiledYear(books: Books, assetId: string): number {
  return books.fixedAssets.get(assetId)?.filedBookValue?.year ?? getFirstYear(books);
}

/** The asset as far as the form describes it. Fields that are not valid yet take neutral values. */
export function buildAsset(
  books: Books,
  values: AssetFormValues,
  facts: MethodFacts,
  ratioYear: number,
): FixedAsset {
  const ratio = parsePercent(values.ratioText) ?? 100;
  const previous = books.fixedAssets.get(values.id);
  const filedYen = isBroughtForward(books, facts.acquiredOn)
    ? parseYen(values.filedBookValueText)
    : null;
  const asset = createFixedAsset({
    ...previous,
    ...facts,
    name: values.name.trim(),
    usefulLifeYears: parseUsefulLifeYears(values.lifeText) ?? MIN_USEFUL_LIFE_YEARS,
    method: values.method,
    filedBookValue:
      filedYen === null ? null : {year: getFiledYear(books, values.id), amountYen: filedYen},
  });
  return isRatioChange(books, values.id, ratioYear)
    ? changeBusinessUseRatio(asset, ratioYear, ratio)
    : {...asset, businessUseRatio: ratio};
}

export function evaluateAssetForm(
  books: Books,
  values: AssetFormValues,
  ratioYear: number,
): AssetFormState {
  const {id, accountId, acquiredOn, ageMonthsText} = values;
  const previous = books.fixedAssets.get(id);
  const lockedAsset = previous && hasClosedYears(books, previous) ? previous : undefined;
  const costYen = parseYen(values.costText) ?? 0;
  const factErrors = {
    cost: validateCost(books, values, costYen),
    acquiredOn: validateAcquisitionDate(books, values),
    inServiceOn: validateServiceDate(books, values),
  };
  const facts =
    acquiredOn === null || Object.values(factErrors).some(Boolean)
      ? null
      : {id, accountId, acquiredOn, inServiceOn: values.inServiceOn ?? acquiredOn, costYen};
  const methodProblem = facts && findMethodProblem(books, facts, values.method);
  const isLifeValid = !usesUsefulLife(values) || parseUsefulLifeYears(values.lifeText) !== null;
  const isAgeValid = ageMonthsText === null || parseAgeMonths(ageMonthsText) !== null;
  const origins = facts ? listOrigins(books, values, facts, lockedAsset) : [];
  const origin = origins.find(({kind}) => kind === values.originKind) ?? origins[0];
  const isPaymentMissing = origin?.kind === 'purchase' && values.paymentAccountId === null;
  const errors = {
    ...factErrors,
    name: validateText(values.name, LIMITS.nameLength),
    age: isAgeValid ? null : t('yearEnd.validation.age'),
    life: isLifeValid ? null : t('yearEnd.validation.life'),
    method: methodProblem && t(`yearEnd.methodProblems.${methodProblem}`),
    payment: isPaymentMissing ? t('yearEnd.validation.payment') : null,
    ratio: validatePercentText(values.ratioText),
    filedBookValue: lockedAsset ? null : validateFiledBookValue(books, values, costYen),
  };
  const isValid = facts && origin && !Object.values(errors).some(Boolean);
  return {
    errors,
    isLocked: lockedAsset !== undefined,
    facts,
    methods: facts ? listMethods(books, facts, lockedAsset) : [],
    origins,
    origin,
    asset: isValid ? {...buildAsset(books, values, facts, ratioYear), origin} : null,
  };
}
