import {Button} from '@/components/ui/Button';
import {CardListItem} from '@/components/ui/CardListItem';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useBooks, useSelectedYear} from '@/store/hooks';
import {listFixedAssets} from '@aotoji/books/closing/assets';
import {computeYearSchedule, differsOnFilingSite} from '@aotoji/books/closing/schedule';
import {planStep, postStep} from '@aotoji/books/closing/steps';
import type {FixedAsset, ScheduleRow} from '@aotoji/books/records/fixedAsset';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {FlashList} from '@shopify/flash-list';
import Laptop from 'lucide-react-native/icons/laptop';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getGuidedStatus} from '../../domain/guidedStatus';
import {PostStepButton} from '../PostStepButton';
import {StepBadge} from '../StepBadge';
import {StepEntries} from '../StepEntries';
import {StepSummary} from '../StepSummary';
import {getAssetIcon} from './assetIcons';
import {LedgerNotices} from './LedgerNotices';

type LedgerItem =
  | {kind: 'heldAsset'; row: ScheduleRow; index: number}
  | {kind: 'posting'}
  | {kind: 'otherAsset'; asset: FixedAsset; index: number};

function HeldAssetRow({row}: {row: ScheduleRow}) {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const navigation = useMainNavigation();
  const disposalKind = row.disposal?.priceYen ? 'sale' : 'scrap';
  const status = joinParts(
    t(`yearEnd.methods.${row.method}`),
    row.disposal
      ? t(`yearEnd.disposal.kinds.${disposalKind}`)
      : t('yearEnd.ledger.remaining', {amount: formatYen(row.closingYen)}),
  );
  const expense = t('yearEnd.asset.methodExpense', {
    year: row.year,
    amount: formatYen(row.expenseYen),
  });
  return (
    <ListRow
      icon={getAssetIcon(row.accountId)}
      title={row.name}
      subtitle={`${expense}\n${status}`}
      onPress={() => navigation.navigate('FixedAssetDetail', {assetId: row.assetId})}
    />
  );
}

function OtherAssetRow({asset}: {asset: FixedAsset}) {
  const {formatYearMonth, joinParts} = useFormatters();
  const navigation = useMainNavigation();
  return (
    <ListRow
      icon={getAssetIcon(asset.accountId)}
      tone="neutral"
      title={asset.name}
      subtitle={joinParts(formatYearMonth(asset.acquiredOn), formatYen(asset.costYen))}
      onPress={() => navigation.navigate('FixedAssetDetail', {assetId: asset.id})}
    />
  );
}

export function AssetLedgerScreen({navigation}: ScreenProps<'FixedAssets'>) {
  const {t} = useTranslation();
  const books = useBooks();
  const year = useSelectedYear();
  const isOpen = getYearState(books, year) === 'open';
  const plan = planStep(books, year, 'depreciation');
  const rows = computeYearSchedule(books, year);
  const heldAssetIds = new Set(rows.map(row => row.assetId));
  const otherAssets = listFixedAssets(books).filter(({id}) => !heldAssetIds.has(id));
  const items: LedgerItem[] = [
    ...rows.map((row, index): LedgerItem => ({kind: 'heldAsset', row, index})),
    {kind: 'posting'},
    ...otherAssets.map((asset, index): LedgerItem => ({kind: 'otherAsset', asset, index})),
  ];

  const header = (
    <View className="gap-3 px-5 pb-3 pt-1">
      <StepSummary step="depreciation" year={year} plan={plan} />
      {isOpen && <LedgerNotices year={year} />}
      {rows.length === 0 && (
        <EmptyState
          icon={Laptop}
          title={t('yearEnd.ledger.emptyTitle')}
          message={t('yearEnd.ledger.emptyMessage')}
        />
      )}
      {isOpen && (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('yearEnd.ledger.add')}
          onPress={() => navigation.navigate('FixedAssetForm')}
        />
      )}
      {rows.length > 0 && <SectionHeader title={t('yearEnd.ledger.title')} />}
    </View>
  );

  function renderItem({item}: {item: LedgerItem}) {
    switch (item.kind) {
      case 'heldAsset':
        return (
          <CardListItem index={item.index} itemCount={rows.length}>
            <HeldAssetRow row={item.row} />
          </CardListItem>
        );
      case 'posting':
        return (
          <View className="gap-3 px-5 pb-3">
            {rows.some(differsOnFilingSite) && (
              <Notice tone="neutral" message={t('yearEnd.ledger.roundingNotice')} />
            )}
            <StepEntries plan={plan} />
            {otherAssets.length > 0 && <SectionHeader title={t('yearEnd.ledger.otherYears')} />}
          </View>
        );
      case 'otherAsset':
        return (
          <CardListItem index={item.index} itemCount={otherAssets.length}>
            <OtherAssetRow asset={item.asset} />
          </CardListItem>
        );
    }
  }

  return (
    <Screen
      title={t('yearEnd.steps.depreciation.title')}
      headerRight={<StepBadge status={getGuidedStatus(books, year, 'depreciation', plan.status)} />}
      isScrollable={false}
      footer={
        isOpen && (
          <PostStepButton
            status={plan.status}
            buildWrites={(currentBooks, {now}) => postStep(currentBooks, year, 'depreciation', now)}
          />
        )
      }
    >
      <FlashList
        data={items}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        renderItem={renderItem}
      />
    </Screen>
  );
}
