import {checkNegativeBalance} from './balances/negativeBalance';
import {checkOldReceivable} from './balances/oldReceivable';
import {checkOpenSuspense} from './balances/openSuspense';
import {checkWrongSide} from './balances/wrongSide';
import {checkOddTaxCategory} from './consumptionTax/oddTaxCategory';
import {checkSalesThreshold} from './consumptionTax/salesThreshold';
import {checkWrongTaxCategory} from './consumptionTax/wrongTaxCategory';
import {checkCardBillExpensed} from './expenses/cardBillExpensed';
import {checkDepositExpensed} from './expenses/depositExpensed';
import {checkDigitSlip} from './expenses/digitSlip';
import {checkExcessMiscellaneous} from './expenses/excessMiscellaneous';
import {checkLikelyFixedAsset} from './expenses/likelyFixedAsset';
import {checkLoanPrincipal} from './expenses/loanPrincipal';
import {checkMissingMonth} from './expenses/missingMonth';
import {checkOddAccount} from './expenses/oddAccount';
import {checkPaymentAsExpense} from './expenses/paymentAsExpense';
import {checkPrivateExpense} from './expenses/privateExpense';
import {checkTopUpExpensed} from './expenses/topUpExpensed';
import {checkNetOfWithholding} from './sales/netOfWithholding';
import {checkNonBusinessIncome} from './sales/nonBusinessIncome';
import {checkPaymentAsSale} from './sales/paymentAsSale';
import {checkAmountUnconfirmed} from './unfinished/amountUnconfirmed';
import {checkDuplicate} from './unfinished/duplicate';
import {checkNeedsReview} from './unfinished/needsReview';
import {checkNoEvidence} from './unfinished/noEvidence';
import {checkReceiptMismatch} from './unfinished/receiptMismatch';
import {checkUnappliedChange} from './unfinished/unappliedChange';
import {checkUnbalancedEntry} from './unfinished/unbalancedEntry';
import {checkUnpostedDrafts} from './unfinished/unpostedDrafts';
import {checkAssetLedger} from './yearEnd/assetLedger';
import {checkDepreciationMethod} from './yearEnd/depreciationMethod';
import {checkYearEndStep} from './yearEnd/yearEndStep';

/** In order of running. The keys are stored in resolutions, so never rename one. */
export const CHECKS = {
  needsReview: checkNeedsReview,
  amountUnconfirmed: checkAmountUnconfirmed,
  noEvidence: checkNoEvidence,
  duplicate: checkDuplicate,
  unpostedDrafts: checkUnpostedDrafts,
  unbalancedEntry: checkUnbalancedEntry,
  unappliedChange: checkUnappliedChange,
  receiptMismatch: checkReceiptMismatch,
  paymentAsSale: checkPaymentAsSale,
  nonBusinessIncome: checkNonBusinessIncome,
  netOfWithholding: checkNetOfWithholding,
  negativeBalance: checkNegativeBalance,
  wrongSide: checkWrongSide,
  oldReceivable: checkOldReceivable,
  openSuspense: checkOpenSuspense,
  paymentAsExpense: checkPaymentAsExpense,
  privateExpense: checkPrivateExpense,
  loanPrincipal: checkLoanPrincipal,
  depositExpensed: checkDepositExpensed,
  topUpExpensed: checkTopUpExpensed,
  cardBillExpensed: checkCardBillExpensed,
  missingMonth: checkMissingMonth,
  digitSlip: checkDigitSlip,
  oddAccount: checkOddAccount,
  excessMiscellaneous: checkExcessMiscellaneous,
  likelyFixedAsset: checkLikelyFixedAsset,
  wrongTaxCategory: checkWrongTaxCategory,
  oddTaxCategory: checkOddTaxCategory,
  salesThreshold: checkSalesThreshold,
  yearEndStep: checkYearEndStep,
  depreciationMethod: checkDepreciationMethod,
  assetLedger: checkAssetLedger,
};

export type CheckId = keyof typeof CHECKS;
export const CHECK_IDS = Object.keys(CHECKS) as CheckId[];

const NOT_AN_EXPENSE: readonly CheckId[] = [
  'paymentAsExpense',
  'privateExpense',
  'loanPrincipal',
  'depositExpensed',
  'topUpExpensed',
  'cardBillExpensed',
];

/** A finding is left out when these earlier, more specific checks name all of its entries. */
export const SUPERSEDING_CHECKS: Partial<Record<CheckId, readonly CheckId[]>> = {
  oldReceivable: ['paymentAsSale'],
  netOfWithholding: ['paymentAsSale', 'nonBusinessIncome'],
  paymentAsExpense: ['duplicate'],
  cardBillExpensed: ['privateExpense', 'topUpExpensed'],
  digitSlip: [...NOT_AN_EXPENSE, 'receiptMismatch', 'paymentAsSale'],
  oddAccount: NOT_AN_EXPENSE,
  likelyFixedAsset: [...NOT_AN_EXPENSE, 'oddAccount'],
  wrongTaxCategory: [...NOT_AN_EXPENSE, 'nonBusinessIncome', 'oddAccount'],
  oddTaxCategory: [...NOT_AN_EXPENSE, 'paymentAsSale', 'wrongTaxCategory'],
};
