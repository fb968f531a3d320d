import {BarChart} from '@/components/charts/BarChart';
import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useBooks, useSaveChange, useSelectedYear} from '@/store/hooks';
import {getAcquisitionEntryId} from '@aotoji/books/closing/acquisition';
import {saveAsset} from '@aotoji/books/closing/saveAsset';
import {computeAssetSchedule, findScheduleRow} from '@aotoji/books/closing/schedule';
import type {FixedAsset} from '@aotoji/books/records/fixedAsset';
import {isInOpenYear} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {hasClosedYears} from '../../domain/assetForm';
import {AssetFactsCard} from './AssetFactsCard';
import {MissingAssetScreen} from './MissingAssetScreen';
import {ScheduleTable} from './ScheduleTable';

function AssetDetail({asset}: {asset: FixedAsset}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const year = useSelectedYear();
  const saveChange = useSaveChange();
  const rows = computeAssetSchedule(books, asset);
  const yearRow = findScheduleRow(books, asset, year);
  const entryId = getAcquisitionEntryId(asset);
  const isEditable = asset.disposedOn === null || isInOpenYear(books, asset.disposedOn);

  const removeAsset = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('yearEnd.asset.removeTitle'),
      message: t(`yearEnd.origins.${asset.origin.kind}.removal`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChange((currentBooks, {now}) =>
      saveAsset(currentBooks, {...asset, archived: true}, now),
    );
    showToast({message: t('yearEnd.asset.removed')});
    navigation.goBack();
  });

  return (
    <Screen
      title={asset.name}
      footer={
        isEditable && (
          <>
            <Button
              className="shrink grow"
              variant="secondary"
              label={t('yearEnd.disposal.title')}
              onPress={() => navigation.navigate('FixedAssetDisposal', {assetId: asset.id})}
            />
            <Button
              className="grow"
              label={t('common.edit')}
              onPress={() => navigation.navigate('FixedAssetForm', {assetId: asset.id})}
            />
          </>
        )
      }
    >
      <HeroCard
        testID="asset-expense"
        label={t('yearEnd.asset.yearExpense', {year})}
        value={formatYen(yearRow?.expenseYen ?? 0)}
      >
        <HeroTiles
          tiles={[
            {label: t('yearEnd.asset.cost'), value: formatYen(asset.costYen)},
            {label: t('yearEnd.schedule.closing'), value: formatYen(yearRow?.closingYen ?? 0)},
          ]}
        />
      </HeroCard>
      <AssetFactsCard asset={asset} year={year} />
      <BarChart
        title={t('yearEnd.schedule.title')}
        categories={rows.map(row => String(row.year))}
        series={[
          {
            label: t('yearEnd.schedule.depreciation'),
            color: 'primary',
            valuesYen: rows.map(row => row.depreciationYen),
          },
          {
            label: t('yearEnd.schedule.closing'),
            color: 'label',
            valuesYen: rows.map(row => row.closingYen),
          },
        ]}
      />
      <ScheduleTable rows={rows} selectedYear={year} />
      {entryId !== null && books.entries.has(entryId) && (
        <Button
          variant="secondary"
          size="compact"
          label={t('yearEnd.asset.showPurchase')}
          onPress={() => navigation.navigate('EntryDetail', {entryId})}
        />
      )}
      {!hasClosedYears(books, asset) && (
        <Button
          variant="danger"
          size="compact"
          label={t('yearEnd.asset.remove')}
          onPress={removeAsset.run}
        />
      )}
    </Screen>
  );
}

export function AssetDetailScreen({route}: ScreenProps<'FixedAssetDetail'>) {
  const asset = useBooks().fixedAssets.get(route.params.assetId);
  return asset ? <AssetDetail asset={asset} /> : <MissingAssetScreen reason="rejected" />;
}
