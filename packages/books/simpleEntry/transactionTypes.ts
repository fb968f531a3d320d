import {countAccountUses} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {listPaymentMethods, type PaymentMethod} from '../accounts/paymentMethods';
import type {Books} from '../books';
import type {Account} from '../records/account';
import type {Direction, Side} from '../records/entry';
import type {EntryKind} from '../records/template';
import type {AdjustmentType} from './adjustments';

export interface TransactionRule {
  kind: EntryKind;
  /** Selects the payment methods. A refund keeps the direction of what it reverses. */
  direction: Direction;
  isRefund?: true;
  /** Absent if the user must choose. The only main account unless `isOtherAccount` is set. */
  defaultAccountId?: string;
  isOtherAccount?: (account: Account) => boolean;
  /** The first kind is the default. */
  paymentKinds: readonly PaymentMethod['kind'][];
  /** Most common first. */
  adjustmentTypes: readonly AdjustmentType[];
}

/** Posted by the year-end steps or by a transaction type of their own. */
const RESERVED_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.depreciation,
  ACCOUNT_ID.badDebtProvision,
  ACCOUNT_ID.badDebtAllowanceReversal,
  ACCOUNT_ID.ownConsumption,
  ACCOUNT_ID.miscellaneousIncome,
];

/** Of all assets, only those that are bought, such as equipment or land, have a tax category. */
export function isPurchasedAsset({type, taxDefault}: Account): boolean {
  return type === 'asset' && taxDefault !== 'outside';
}

function isCostAccount(account: Account): boolean {
  if (RESERVED_ACCOUNT_IDS.includes(account.id)) return false;
  return account.type === 'expense' || isPurchasedAsset(account);
}

function isSalesAccount({id, type}: Account): boolean {
  return type === 'revenue' && !RESERVED_ACCOUNT_IDS.includes(id);
}

function isClaimOrDebt(account: Account): boolean {
  if (account.paymentKind !== null || isPurchasedAsset(account)) return false;
  return account.type === 'asset' || account.type === 'liability';
}

const COST = {
  kind: 'expense',
  direction: 'out',
  isOtherAccount: isCostAccount,
  paymentKinds: ['cash', 'bank', 'card', 'prepaid', 'private', 'later'],
} as const;
const INCOME = {
  kind: 'sales',
  direction: 'in',
  paymentKinds: ['bank', 'cash', 'later', 'private'],
} as const;
const SALE = {...INCOME, defaultAccountId: ACCOUNT_ID.sales, isOtherAccount: isSalesAccount};
const TRANSFER_OUT = {
  kind: 'transfer',
  direction: 'out',
  paymentKinds: ['bank', 'cash', 'card', 'private'],
  adjustmentTypes: ['transferFee'],
} as const;
const TRANSFER_IN = {
  kind: 'transfer',
  direction: 'in',
  paymentKinds: ['bank', 'cash', 'private'],
  adjustmentTypes: ['deductedFee'],
} as const;

// parseLines takes the first type that fits, so a specific type precedes a more general one.
const RULES = {
  moneyTransfer: {
    ...TRANSFER_OUT,
    defaultAccountId: ACCOUNT_ID.cash,
    isOtherAccount: ({paymentKind}) => paymentKind !== null && paymentKind !== 'card',
    paymentKinds: ['bank', 'cash', 'card', 'prepaid'],
  },
  collection: {
    ...TRANSFER_IN,
    defaultAccountId: ACCOUNT_ID.accountsReceivable,
    adjustmentTypes: ['withholding', 'deductedFee', 'appliedAdvance', 'otherMethod'],
  },
  cardPayment: {
    ...TRANSFER_OUT,
    defaultAccountId: ACCOUNT_ID.otherPayables,
    isOtherAccount: ({paymentKind}) => paymentKind === 'card',
    paymentKinds: ['bank', 'cash', 'private'],
    adjustmentTypes: ['interest', 'transferFee', 'privateShare'],
  },
  supplierPayment: {
    ...TRANSFER_OUT,
    defaultAccountId: ACCOUNT_ID.accountsPayable,
    adjustmentTypes: ['transferFee', 'payrollWithholding'],
  },
  loanRepayment: {
    ...TRANSFER_OUT,
    defaultAccountId: ACCOUNT_ID.loansPayable,
    adjustmentTypes: ['interest', 'transferFee'],
  },
  borrowing: {...TRANSFER_IN, defaultAccountId: ACCOUNT_ID.loansPayable},
  advanceReceived: {...TRANSFER_IN, defaultAccountId: ACCOUNT_ID.advancesReceived},
  otherPayment: {
    ...TRANSFER_OUT,
    isOtherAccount: isClaimOrDebt,
    adjustmentTypes: ['transferFee', 'interest'],
  },
  otherReceipt: {...TRANSFER_IN, isOtherAccount: isClaimOrDebt},
  ownerDraw: {
    kind: 'owner',
    direction: 'out',
    defaultAccountId: ACCOUNT_ID.ownerDrawings,
    paymentKinds: ['bank', 'cash', 'card', 'prepaid'],
    adjustmentTypes: [],
  },
  ownerContribution: {
    kind: 'owner',
    direction: 'in',
    defaultAccountId: ACCOUNT_ID.ownerContributions,
    paymentKinds: ['bank', 'cash', 'prepaid'],
    adjustmentTypes: [],
  },
  ownConsumption: {
    kind: 'owner',
    direction: 'in',
    defaultAccountId: ACCOUNT_ID.ownConsumption,
    paymentKinds: ['private'],
    adjustmentTypes: ['reducedRate'],
  },
  expense: {
    ...COST,
    adjustmentTypes: [
      'reducedRate',
      'privateShare',
      'transferFee',
      'otherAccount',
      'payrollWithholding',
      'otherMethod',
      'returnedAdvance',
    ],
  },
  expenseRefund: {
    ...COST,
    isRefund: true,
    adjustmentTypes: ['reducedRate', 'privateShare', 'otherAccount', 'deductedFee'],
  },
  sale: {
    ...SALE,
    adjustmentTypes: [
      'withholding',
      'deductedFee',
      'reducedRate',
      'appliedAdvance',
      'otherMethod',
      'otherAccount',
    ],
  },
  otherIncome: {
    ...INCOME,
    defaultAccountId: ACCOUNT_ID.miscellaneousIncome,
    adjustmentTypes: ['deductedFee'],
  },
  bankInterest: {
    ...INCOME,
    defaultAccountId: ACCOUNT_ID.ownerContributions,
    paymentKinds: ['bank', 'cash'],
    adjustmentTypes: [],
  },
  saleRefund: {
    ...SALE,
    isRefund: true,
    adjustmentTypes: ['reducedRate', 'transferFee', 'otherAccount'],
  },
} satisfies Record<string, TransactionRule>;

/** What happened, in the user's terms. Each type belongs to one kind. */
export type TransactionType = keyof typeof RULES;
export const TRANSACTION_RULES: Record<TransactionType, TransactionRule> = RULES;
export const TRANSACTION_TYPES = Object.keys(RULES) as TransactionType[];

export const REFUND_TYPES: Partial<Record<TransactionType, TransactionType>> = {
  expense: 'expenseRefund',
  sale: 'saleRefund',
};

/** The first is the kind's default. */
export function listTransactionTypes(kind: EntryKind): TransactionType[] {
  return TRANSACTION_TYPES.filter(type => TRANSACTION_RULES[type].kind === kind);
}

export function getMainSide(type: TransactionType): Side {
  const {direction, isRefund = false} = TRANSACTION_RULES[type];
  return (direction === 'out') !== isRefund ? 'debit' : 'credit';
}

export function isMainAccount(type: TransactionType, account: Account): boolean {
  const {defaultAccountId, isOtherAccount} = TRANSACTION_RULES[type];
  return account.id === defaultAccountId || (isOtherAccount?.(account) ?? false);
}

/** True if another type exists for this account, as "collection" does for receivables. */
export function hasDedicatedType(type: TransactionType, accountId: string): boolean {
  return (
    TRANSACTION_TYPES.some(other => TRANSACTION_RULES[other].defaultAccountId === accountId) &&
    TRANSACTION_RULES[type].defaultAccountId !== accountId
  );
}

/** The accounts that can pay or receive, the default first. */
export function listPaymentAccountIds(books: Books, type: TransactionType): string[] {
  const {direction, paymentKinds} = TRANSACTION_RULES[type];
  const methods = listPaymentMethods(books, direction);
  const accountIds = paymentKinds.flatMap(kind =>
    methods.filter(method => method.kind === kind).map(method => method.accountId),
  );
  const hasAdvance = type === 'expense' && countAccountUses(books, ACCOUNT_ID.suspensePayments) > 0;
  return hasAdvance ? [...accountIds, ACCOUNT_ID.suspensePayments] : accountIds;
}
