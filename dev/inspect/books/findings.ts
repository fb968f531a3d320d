import {type Books, getAccount} from '@aotoji/books/books';
import {getFilingDeadline} from '@aotoji/books/checks/filingDeadline';
import {listOpenFindings, runChecks} from '@aotoji/books/checks/report';

/** The findings as they stand on the filing deadline, so the result does not depend on the clock. */
export function listFindings(books: Books, year: number) {
  const report = runChecks({books, year, today: getFilingDeadline(year), conflicts: []});
  return listOpenFindings(report).map(({check, entries, accountId}) => ({
    check,
    refs: entries.map(entry => entry.id),
    account: accountId === null ? null : getAccount(books, accountId).name,
  }));
}
