import {Card} from '@/components/ui/Card';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {listAccounts} from '@aotoji/books/accounts/accounts';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {computeClosingBalances, computeProfitYen, rollOverBalances} from '@aotoji/books/balances';
import {formatYen} from '@aotoji/books/yen';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSignedYen} from '../../domain/numberText';
import {FigureRow} from '../FigureRow';

/** How the next year's owner's capital follows from this year, and the balances carried over. */
export function RolloverCards({year}: {year: number}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const balances = useMemo(() => computeClosingBalances(books, year), [books, year]);
  const nextCapitalYen = -(rollOverBalances(books, balances).get(ACCOUNT_ID.ownerCapital) ?? 0);
  const rows = listAccounts(books)
    .map(account => ({account, balanceYen: balances.get(account.id) ?? 0}))
    .filter(({account, balanceYen}) => balanceYen !== 0 || account.id === ACCOUNT_ID.ownerCapital);
  const equityRows = rows.filter(({account}) => account.type === 'equity');
  const carriedRows = rows.filter(
    ({account}) => account.type === 'asset' || account.type === 'liability',
  );
  return (
    <>
      <SectionHeader title={t('yearEnd.close.rollover', {nextYear: year + 1})} />
      <Card testID="next-capital">
        {equityRows.map(({account, balanceYen}) => (
          <FigureRow
            key={account.id}
            label={formatAccount(account)}
            value={
              account.id === ACCOUNT_ID.ownerCapital
                ? formatYen(-balanceYen)
                : formatSignedYen(-balanceYen)
            }
          />
        ))}
        <FigureRow
          label={t('yearEnd.close.profit', {year})}
          value={formatSignedYen(computeProfitYen(books, balances))}
        />
        <FigureRow
          isTotal
          label={t('yearEnd.close.nextCapital', {nextYear: year + 1})}
          value={formatYen(nextCapitalYen)}
        />
        <Text variant="caption" color="muted">
          {t('yearEnd.close.capitalNote')}
        </Text>
      </Card>
      {carriedRows.length > 0 && (
        <Card testID="carried-balances">
          {carriedRows.map(({account, balanceYen}) => (
            <FigureRow
              key={account.id}
              label={formatAccount(account)}
              value={formatYen(account.type === 'asset' ? balanceYen : -balanceYen)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
