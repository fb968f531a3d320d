import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {computeBalancesOn} from '../../balances';
import type {Books} from '../../books';
import {prorateYen, sumYen} from '../../yen';

/** 所得税法施行令145条: 5.5% of the claims that arose from the business. */
const LIMIT_PER_MILLE = 55;
const CLAIM_ACCOUNT_IDS: string[] = [
  ACCOUNT_ID.notesReceivable,
  ACCOUNT_ID.accountsReceivable,
  ACCOUNT_ID.loansReceivable,
];

/** The collective assessment (一括評価) of page 2, at the end of `date`. */
export function computeBadDebtAllowance(books: Books, date: string) {
  const balances = computeBalancesOn(books, date);
  const claimsYen = sumYen(CLAIM_ACCOUNT_IDS, accountId =>
    Math.max(0, balances.get(accountId) ?? 0),
  );
  return {
    claimAccountIds: CLAIM_ACCOUNT_IDS,
    claimsYen,
    limitYen: prorateYen(claimsYen, LIMIT_PER_MILLE, 1000),
    providedYen: balances.get(ACCOUNT_ID.badDebtProvision) ?? 0,
  };
}
