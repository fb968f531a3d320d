import {isCashOrBankAccount} from '../accounts/paymentMethods';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Account} from '../records/account';
import type {Formula} from '../records/template';

export interface AdjustmentRule {
  /**
   * A split takes its amount out of the main line and a deduction out of the payment line.
   * A surcharge sits beside the main line and adds to the payment.
   */
  effect: 'split' | 'deduction' | 'surcharge';
  /** The fixed account. Without this or `isSelectableAccount`, the main account is used. */
  accountId?: string;
  /** Set if the user chooses the account. */
  isSelectableAccount?: (account: Account) => boolean;
  /** The formulas on offer instead of a typed amount. */
  formulas?: readonly Formula[];
  defaultFormula?: Formula;
}

/** Private money and invoices, which pay or receive without being a payment account. */
const OTHER_SETTLEMENT_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.ownerContributions,
  ACCOUNT_ID.ownerDrawings,
  ACCOUNT_ID.accountsPayable,
  ACCOUNT_ID.accountsReceivable,
];

/** Applies when the invoice shows consumption tax separately, as a qualified invoice must. */
const WITHHOLDING_BEFORE_TAX: Formula = {type: 'withholding', isTaxInBase: false};

const RULES = {
  reducedRate: {effect: 'split'},
  privateShare: {
    effect: 'split',
    accountId: ACCOUNT_ID.ownerDrawings,
    formulas: [10, 20, 30, 40, 50, 60, 70, 80, 90].map(percent => ({type: 'percent', percent})),
  },
  otherAccount: {
    effect: 'split',
    isSelectableAccount: ({paymentKind, type}) => paymentKind === null && type !== 'equity',
  },
  interest: {effect: 'split', accountId: ACCOUNT_ID.interest},
  transferFee: {effect: 'surcharge', accountId: ACCOUNT_ID.fees},
  returnedAdvance: {effect: 'surcharge', isSelectableAccount: isCashOrBankAccount},
  withholding: {
    effect: 'deduction',
    accountId: ACCOUNT_ID.ownerDrawings,
    formulas: [WITHHOLDING_BEFORE_TAX, {type: 'withholding', isTaxInBase: true}],
    defaultFormula: WITHHOLDING_BEFORE_TAX,
  },
  deductedFee: {effect: 'deduction', accountId: ACCOUNT_ID.fees},
  appliedAdvance: {effect: 'deduction', accountId: ACCOUNT_ID.advancesReceived},
  payrollWithholding: {effect: 'deduction', accountId: ACCOUNT_ID.depositsReceived},
  otherMethod: {
    effect: 'deduction',
    isSelectableAccount: ({id, paymentKind}) =>
      paymentKind !== null || OTHER_SETTLEMENT_ACCOUNT_IDS.includes(id),
  },
} satisfies Record<string, AdjustmentRule>;

/** An optional extra line of a simple entry. */
export type AdjustmentType = keyof typeof RULES;
export const ADJUSTMENT_RULES: Record<AdjustmentType, AdjustmentRule> = RULES;
