import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {groupBy} from '../../collections';
import {addDays, getYearRange} from '../../dates';
import {sumYen} from '../../yen';
import type {Posting} from '../../reports/accountLedgers';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, getCutoffDate, hasYearEnded} from '../transactions';
import {type BalanceLedger, listBalanceLedgers} from './balanceLedgers';

export const SUSPENSE_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.suspensePayments,
  ACCOUNT_ID.suspenseReceipts,
  ACCOUNT_ID.advancesPaid,
];
/** 立替金 may properly be open at the year end, so only its age counts. */
const MAX_ADVANCE_AGE_DAYS = 90;
const MAX_MID_YEAR_AGE_DAYS = 30;

/** Postings that no posting of the opposite amount cancels, oldest cancelled first. */
function listUnmatchedPostings({openingYen, postings}: BalanceLedger): Posting[] {
  const changes = [openingYen, ...postings.map(posting => posting.changeYen)];
  const unusedChanges = groupBy(changes, changeYen => changeYen);
  return postings.filter(({changeYen}) => unusedChanges.get(-changeYen)?.pop() === undefined);
}

function listOpenItems(year: number, ledger: BalanceLedger): Finding[] {
  const {account, closingYen} = ledger;
  const postings = listUnmatchedPostings(ledger);
  const fields = {cause: 'openSuspense', accountId: account.id} as const;
  // After a partial settlement no single entry is the open item, so none may be reclassified.
  const isItemized =
    sumYen(postings, posting => posting.changeYen) === closingYen &&
    postings.every(posting => posting.changeYen * closingYen > 0);
  if (!isItemized) {
    const entries = postings.map(posting => posting.entry);
    const amountYen = Math.abs(closingYen);
    return [createFinding({...fields, key: `${year}/${account.id}`, entries, amountYen})];
  }
  return postings.map(({entry, line}) =>
    createFinding({
      ...fields,
      key: `${entry.id}/${entry.lines.indexOf(line)}`,
      entries: [entry],
      amountYen: line.amountYen,
      fix: {kind: 'moveAccount', entry, line, accountId: null},
    }),
  );
}

export function checkOpenSuspense(input: CheckInput): Finding[] {
  const suspenseAgeDays = hasYearEnded(input) ? 0 : MAX_MID_YEAR_AGE_DAYS;
  return listBalanceLedgers(input)
    .filter(
      ({account, closingYen}) => closingYen !== 0 && SUSPENSE_ACCOUNT_IDS.includes(account.id),
    )
    .flatMap(ledger => {
      const isAdvance = ledger.account.id === ACCOUNT_ID.advancesPaid;
      const maxAgeDays = isAdvance ? MAX_ADVANCE_AGE_DAYS : suspenseAgeDays;
      const dueDate = addDays(getCutoffDate(input), -maxAgeDays);
      return listOpenItems(input.year, ledger).filter(
        finding => (finding.date ?? getYearRange(input.year).from) <= dueDate,
      );
    });
}
