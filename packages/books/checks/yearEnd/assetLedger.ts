import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {listLedgerDifferences, sumManualDepreciationYen} from '../../closing/reconciliation';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

/** The fixed-asset ledger against the asset accounts and against 減価償却費. */
export function checkAssetLedger({books, year}: CheckInput): Finding[] {
  const findings = listLedgerDifferences(books, year).map(({accountId, ledgerYen, accountYen}) =>
    createFinding({
      cause: 'ledgerDifference',
      key: `${year}/${accountId}`,
      isError: true,
      accountId,
      amountYen: Math.abs(ledgerYen - accountYen),
      details: {actualYen: accountYen, expectedYen: ledgerYen},
    }),
  );
  const manualYen = sumManualDepreciationYen(books, year);
  if (manualYen === 0) return findings;
  // Not a certain error: the ledger refuses assets from before April 2007.
  return [
    ...findings,
    createFinding({
      cause: 'manualDepreciation',
      key: `${year}/${ACCOUNT_ID.depreciation}`,
      accountId: ACCOUNT_ID.depreciation,
      amountYen: Math.abs(manualYen),
    }),
  ];
}
