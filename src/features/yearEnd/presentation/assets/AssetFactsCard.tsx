import {Card} from '@/components/ui/Card';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {getBusinessUseRatio, usesUsefulLife} from '@aotoji/books/closing/assets';
import {findScheduleRow} from '@aotoji/books/closing/schedule';
import type {FixedAsset} from '@aotoji/books/records/fixedAsset';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {FigureRow} from '../FigureRow';

export function AssetFactsCard({asset, year}: {asset: FixedAsset; year: number}) {
  const {t} = useTranslation();
  const {formatAccount, formatFullDate, joinParts} = useFormatters();
  const books = useBooks();
  const {ratePerMille, isRevisedRate, guaranteeYen} = findScheduleRow(books, asset, year) ?? {};
  const {disposedOn, sale} = asset;
  return (
    <Card>
      <FigureRow
        label={t('yearEnd.asset.account')}
        value={formatAccount(getAccount(books, asset.accountId))}
      />
      <FigureRow label={t('yearEnd.asset.acquiredOn')} value={formatFullDate(asset.acquiredOn)} />
      {asset.inServiceOn !== asset.acquiredOn && (
        <FigureRow
          label={t('yearEnd.asset.inServiceOn')}
          value={formatFullDate(asset.inServiceOn)}
        />
      )}
      <FigureRow
        label={t('yearEnd.asset.method')}
        value={joinParts(
          t(`yearEnd.methods.${asset.method}`),
          usesUsefulLife(asset) && t('yearEnd.asset.lifeYears', {years: asset.usefulLifeYears}),
        )}
      />
      {ratePerMille ? (
        <FigureRow
          label={t(isRevisedRate ? 'yearEnd.schedule.revisedRate' : 'yearEnd.schedule.rate')}
          value={(ratePerMille / 1_000).toFixed(3)}
        />
      ) : null}
      {guaranteeYen ? (
        <FigureRow label={t('yearEnd.schedule.guarantee')} value={formatYen(guaranteeYen)} />
      ) : null}
      <FigureRow
        label={t('yearEnd.businessUseRatio')}
        value={`${getBusinessUseRatio(asset, year)}%`}
      />
      {disposedOn !== null && (
        <FigureRow
          label={t(`yearEnd.disposal.kinds.${sale ? 'sale' : 'scrap'}`)}
          value={joinParts(formatFullDate(disposedOn), sale && formatYen(sale.priceYen))}
        />
      )}
    </Card>
  );
}
