import {Notice} from '@/components/ui/Notice';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getAccount} from '@aotoji/books/books';
import {listMethodViolations} from '@aotoji/books/closing/methods';
import {
  listLedgerDifferences,
  sumManualDepreciationYen,
} from '@aotoji/books/closing/reconciliation';
import {getYearRange} from '@aotoji/books/dates';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

/** What would make the year's depreciation wrong. Renders nothing for a correct ledger. */
export function LedgerNotices({year}: {year: number}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const navigation = useMainNavigation();
  const books = useBooks();
  const manualYen = sumManualDepreciationYen(books, year);
  const createJournalAction = (accountId: string) => ({
    label: t('yearEnd.ledger.showEntries'),
    onPress: () => navigation.navigate('Journal', {accountId, ...getYearRange(year)}),
  });
  return (
    <>
      {listMethodViolations(books, year).map(({asset, problem}) => (
        <Notice
          key={asset.id}
          tone={problem === 'businessMonthsUnknown' ? 'warning' : 'danger'}
          message={`${asset.name}: ${t(`yearEnd.methodProblems.${problem}`)}`}
          action={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('FixedAssetForm', {assetId: asset.id}),
          }}
        />
      ))}
      {listLedgerDifferences(books, year).map(({accountId, ledgerYen, accountYen}) => (
        <Notice
          key={accountId}
          tone="warning"
          message={t(
            accountYen > ledgerYen ? 'yearEnd.ledger.accountHigher' : 'yearEnd.ledger.accountLower',
            {
              account: formatAccount(getAccount(books, accountId)),
              amount: formatYen(Math.abs(accountYen - ledgerYen)),
            },
          )}
          action={createJournalAction(accountId)}
        />
      ))}
      {manualYen !== 0 && (
        <Notice
          tone="warning"
          message={t('yearEnd.ledger.manualDepreciation', {amount: formatYen(manualYen)})}
          action={createJournalAction(ACCOUNT_ID.depreciation)}
        />
      )}
    </>
  );
}
