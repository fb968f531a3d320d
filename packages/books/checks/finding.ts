import type {MethodProblem} from '../closing/methods';
import type {PostingStep} from '../closing/plannedEntry';
import type {Entry} from '../records/entry';
import type {TaxCategory} from '../records/fields';
import type {FixedAsset} from '../records/fixedAsset';
import type {Fix} from './fixes';

/** Selects the explanation that the user reads. A check has one cause or several. */
export type Cause =
  | 'doubtfulReading'
  | 'flaggedForReview'
  | 'amountUnconfirmed'
  | 'noEvidence'
  | 'fareWithoutEvidence'
  | 'similarEntries'
  | 'sameDocument'
  | 'copyOfClosedEntry'
  | 'unpostedDrafts'
  | 'unbalancedEntry'
  | 'lostChange'
  | 'rejectedChange'
  | 'receiptMismatch'
  | 'negativeCash'
  | 'negativeBank'
  | 'overpaidLiability'
  | 'negativeAsset'
  | 'overpaidByCustomer'
  | 'overpaidToSupplier'
  | 'oldReceivable'
  | 'oldOpeningReceivable'
  | 'openSuspense'
  | 'paymentAsSale'
  | 'netOfWithholding'
  | 'withholdingAbsent'
  | 'interestAsRevenue'
  | 'taxRefundAsRevenue'
  | 'privateIncomeAsRevenue'
  | 'loanAsRevenue'
  | 'paymentAsExpense'
  | 'privateTax'
  | 'staffTax'
  | 'fine'
  | 'personalDeduction'
  | 'ownPay'
  | 'livingCost'
  | 'loanPrincipal'
  | 'depositExpensed'
  | 'topUpExpensed'
  | 'cardBillExpensed'
  | 'cardBillUnitemized'
  | 'missingMonth'
  | 'digitSlip'
  | 'oddAccount'
  | 'excessMiscellaneous'
  | 'likelyFixedAsset'
  | 'untaxedItem'
  | 'standardRateItem'
  | 'reducedRateItem'
  | 'oddTaxCategory'
  | 'salesThreshold'
  | 'stepMissing'
  | 'stepOutOfDate'
  | 'manualDepreciation'
  | 'methodNotAllowed'
  | 'businessMonthsUnknown'
  | 'ledgerDifference';

/** Values that a cause's explanation mentions, beyond the finding's own date, account and yen. */
interface FindingDetails {
  payee?: string;
  actualYen?: number;
  expectedYen?: number;
  expectedAccountId?: string;
  actualTaxCategory?: TaxCategory;
  expectedTaxCategory?: TaxCategory;
  step?: PostingStep;
  asset?: FixedAsset;
  methodProblem?: MethodProblem;
}

export interface Finding {
  cause: Cause;
  /** Identifies the finding within its check, on every device and across edits and years. */
  key: string;
  /** Certainly wrong, as opposed to probably wrong. */
  isError: boolean;
  /** The entries at issue, the one to correct first. Drafts appear as proposed. */
  entries: readonly Entry[];
  accountId: string | null;
  date: string | null;
  /** The yen at stake. */
  amountYen: number;
  details: FindingDetails;
  fix: Fix | null;
}

/** `key` and `date` default to the first entry's. */
export function createFinding(
  fields: Pick<Finding, 'cause' | 'amountYen'> & Partial<Finding>,
): Finding {
  const {cause, amountYen, entries = [], isError = false, details = {}} = fields;
  const {key = entries[0]?.id ?? cause, date = entries[0]?.date ?? null} = fields;
  const {accountId = null, fix = null} = fields;
  return {cause, key, isError, entries, accountId, date, amountYen, details, fix};
}
