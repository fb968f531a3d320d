import type {EntryLine, PostedEntry} from '../records/entry';
import type {TaxCategory} from '../records/fields';
import {computeIncludedTaxYen} from '../tax/rates';
import {sumYen} from '../yen';
import {type Cause, createFinding, type Finding} from './finding';
import {isSameAccountAndSide} from './fixes';

/** A line in the wrong account. Without a taxCategory, the fix derives one from the account. */
export function createAccountFinding(
  cause: Cause,
  entry: PostedEntry,
  line: EntryLine,
  expected: {accountId: string; taxCategory?: TaxCategory},
): Finding {
  const {accountId, taxCategory} = expected;
  return createFinding({
    cause,
    entries: [entry],
    accountId: line.accountId,
    amountYen: sumYen(entry.lines, other =>
      isSameAccountAndSide(other, line) ? other.amountYen : 0,
    ),
    details: {expectedAccountId: accountId},
    fix: {kind: 'moveAccount', entry, line, accountId, taxCategory},
  });
}

/** A line in the wrong tax category. The yen at stake are the difference in tax. */
export function createTaxCategoryFinding(
  cause: Cause,
  entry: PostedEntry,
  line: EntryLine,
  taxCategory: TaxCategory,
): Finding {
  return createFinding({
    cause,
    entries: [entry],
    accountId: line.accountId,
    amountYen: Math.abs(line.taxAmountYen - computeIncludedTaxYen(line.amountYen, taxCategory)),
    details: {actualTaxCategory: line.taxCategory, expectedTaxCategory: taxCategory},
    fix: {kind: 'setTaxCategory', entry, line, taxCategory},
  });
}
