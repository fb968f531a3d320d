import {isProfitAndLossAccount} from '@aotoji/books/accounts/accounts';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {type Books, getAccount} from '@aotoji/books/books';
import {LIMITS} from '@aotoji/books/limits';
import type {Account} from '@aotoji/books/records/account';
import type {TaxCategory} from '@aotoji/books/records/fields';
import type {Formula} from '@aotoji/books/records/template';
import {ADJUSTMENT_RULES, type AdjustmentType} from '@aotoji/books/simpleEntry/adjustments';
import {
  computeFormulaYen,
  computeRemainders,
  type SimpleEntry,
} from '@aotoji/books/simpleEntry/buildLines';
import {
  isMainAccount,
  isPurchasedAsset,
  listPaymentAccountIds,
  TRANSACTION_RULES,
  type TransactionType,
} from '@aotoji/books/simpleEntry/transactionTypes';
import {formatNumber, parseYen} from '@aotoji/books/yen';

/** The main line and the payment line count toward the limit too. */
const MAX_ADJUSTMENT_COUNT = LIMITS.entryLines - 2;

/** An account and an amount as typed. */
export interface AmountForm {
  /** Null until chosen. */
  accountId: string | null;
  taxCategory: TaxCategory;
  amountText: string;
}

export interface AdjustmentForm extends AmountForm {
  type: AdjustmentType;
  /** Overrides amountText. */
  formula?: Formula;
}

export interface SimpleForm extends AmountForm {
  type: TransactionType;
  paymentAccountId: string;
  adjustments: AdjustmentForm[];
}

export function toAmountText(amountYen: number): string {
  return amountYen > 0 ? formatNumber(amountYen) : '';
}

/** 0 for empty text and for any text that validateAmountText refuses. */
export function readAmountYen(amountText: string): number {
  const amountYen = parseYen(amountText) ?? 0;
  return amountYen <= LIMITS.amountYen ? amountYen : 0;
}

export function toAccountFields(
  account: Account | undefined,
): Pick<AmountForm, 'accountId' | 'taxCategory'> {
  return {accountId: account?.id ?? null, taxCategory: account?.taxDefault ?? 'outside'};
}

/** False for accounts that consumption tax never applies to, such as cash. */
export function hasTaxCategory(books: Books, {accountId, taxCategory}: AmountForm): boolean {
  if (accountId === null) return false;
  const account = getAccount(books, accountId);
  return taxCategory !== 'outside' || isProfitAndLossAccount(account) || isPurchasedAsset(account);
}

export function createAdjustmentForm(books: Books, type: AdjustmentType): AdjustmentForm {
  const {accountId = '', defaultFormula} = ADJUSTMENT_RULES[type];
  return {
    type,
    amountText: '',
    formula: defaultFormula,
    ...toAccountFields(books.accounts.get(accountId)),
    ...(type === 'reducedRate' && {taxCategory: 'taxable8'}),
  };
}

export function createSimpleForm(books: Books, type: TransactionType): SimpleForm {
  const defaultAccount = books.accounts.get(TRANSACTION_RULES[type].defaultAccountId ?? '');
  return {
    type,
    ...toAccountFields(defaultAccount),
    paymentAccountId: listPaymentAccountIds(books, type)[0] ?? ACCOUNT_ID.cash,
    amountText: '',
    adjustments: type === 'loanRepayment' ? [createAdjustmentForm(books, 'interest')] : [],
  };
}

/** Keeps the amount. Between a type and its refund, the accounts and splits are kept too. */
export function changeTransactionType(
  books: Books,
  form: SimpleForm,
  type: TransactionType,
): SimpleForm {
  if (type === form.type) return form;
  const blankForm = {...createSimpleForm(books, type), amountText: form.amountText};
  const involvesRefund = TRANSACTION_RULES[type].isRefund || TRANSACTION_RULES[form.type].isRefund;
  const keepsAccount =
    form.accountId !== null && isMainAccount(type, getAccount(books, form.accountId));
  if (!involvesRefund || !keepsAccount) return blankForm;
  return {
    ...form,
    type,
    paymentAccountId: listPaymentAccountIds(books, type).includes(form.paymentAccountId)
      ? form.paymentAccountId
      : blankForm.paymentAccountId,
    adjustments: form.adjustments.filter(({type}) => ADJUSTMENT_RULES[type].effect === 'split'),
  };
}

/** An adjustment can be repeated only if its account is chosen. */
export function listAddableAdjustments(form: SimpleForm): AdjustmentType[] {
  if (form.adjustments.length >= MAX_ADJUSTMENT_COUNT) return [];
  return TRANSACTION_RULES[form.type].adjustmentTypes.filter(
    type =>
      ADJUSTMENT_RULES[type].isSelectableAccount ||
      !form.adjustments.some(adjustment => adjustment.type === type),
  );
}

export function getAdjustmentYen(form: SimpleForm, {formula, amountText}: AdjustmentForm): number {
  return formula
    ? computeFormulaYen(formula, {...form, amountYen: readAmountYen(form.amountText)})
    : readAmountYen(amountText);
}

export function computeFormRemainders(form: SimpleForm) {
  return computeRemainders(
    readAmountYen(form.amountText),
    form.adjustments.map(adjustment => ({
      type: adjustment.type,
      amountYen: getAdjustmentYen(form, adjustment),
    })),
  );
}

/** Null while an account is not chosen or the adjustments exceed the amount. */
export function toSimpleEntry(form: SimpleForm): SimpleEntry | null {
  const {type, accountId, taxCategory, paymentAccountId} = form;
  const {mainYen, paymentYen} = computeFormRemainders(form);
  if (accountId === null || mainYen < 0 || paymentYen < 0) return null;
  const adjustments: SimpleEntry['adjustments'] = [];
  for (const adjustment of form.adjustments) {
    const {amountText, ...fields} = adjustment;
    const adjustmentAccountId = fields.type === 'reducedRate' ? accountId : fields.accountId;
    if (adjustmentAccountId === null) return null;
    const amountYen = getAdjustmentYen(form, adjustment);
    adjustments.push({...fields, accountId: adjustmentAccountId, amountYen});
  }
  const amountYen = readAmountYen(form.amountText);
  return {type, accountId, taxCategory, paymentAccountId, amountYen, adjustments};
}

export function toSimpleForm({amountYen, adjustments, ...fields}: SimpleEntry): SimpleForm {
  return {
    ...fields,
    amountText: toAmountText(amountYen),
    adjustments: adjustments.map(({amountYen: adjustmentYen, ...adjustment}) => ({
      ...adjustment,
      amountText: toAmountText(adjustmentYen),
    })),
  };
}
