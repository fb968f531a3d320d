import {Notice} from '@/components/ui/Notice';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {computeBalancesOn} from '@aotoji/books/balances';
import {isInOpenYear} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** What is still owed on a liability before this payment. Renders nothing for other accounts. */
export function OutstandingBalance({accountId, date}: {accountId: string | null; date: string}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const account = books.accounts.get(accountId ?? '');
  const isShown = account?.type === 'liability' && isInOpenYear(books, date);
  const balances = useMemo(
    () => (isShown ? computeBalancesOn(books, date) : null),
    [books, date, isShown],
  );
  if (!account || !balances) return null;
  return (
    <Notice
      tone="neutral"
      message={t('entry.form.outstanding', {
        account: formatAccount(account),
        amount: formatYen(-(balances.get(account.id) ?? 0)),
      })}
    />
  );
}
