import {ListCard} from '@/components/ui/Card';
import {Text, type TextVariant} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {ColorToken} from '@/theme/colors';
import {differsOnFilingSite} from '@aotoji/books/closing/schedule';
import type {ScheduleRow} from '@aotoji/books/records/fixedAsset';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface CellsProps {
  texts: readonly [year: string, depreciation: string, closing: string];
  variant: TextVariant;
  color: ColorToken;
}

function Cells({texts: [year, ...amounts], variant, color}: CellsProps) {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-2">
      <Text variant={variant} color={color} className="grow">
        {year}
      </Text>
      {amounts.map((text, index) => (
        <Text key={index} variant={variant} color={color} className="min-w-[36%] text-right">
          {text}
        </Text>
      ))}
    </View>
  );
}

function YearRow({row, isSelected}: {row: ScheduleRow; isSelected: boolean}) {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const {monthCount, disposal} = row;
  const isShared = row.businessUseRatio < 100;
  const notes = joinParts(
    monthCount !== null && monthCount < 12 && t('yearEnd.schedule.months', {monthCount}),
    row.isRevisedRate && t('yearEnd.schedule.revisedRate'),
    isShared &&
      t('yearEnd.schedule.businessShare', {
        ratio: row.businessUseRatio,
        amount: formatYen(row.expenseYen),
      }),
    disposal && t(`yearEnd.disposal.kinds.${disposal.priceYen ? 'sale' : 'scrap'}`),
  );
  return (
    <View accessible testID={`schedule-${row.year}`} className="gap-0.5 py-3">
      <Cells
        texts={[String(row.year), formatNumber(row.depreciationYen), formatNumber(row.closingYen)]}
        variant={isSelected ? 'label' : 'secondary'}
        color={isSelected ? 'accent' : 'ink'}
      />
      {notes !== '' && (
        <Text variant="caption" color="muted">
          {notes}
        </Text>
      )}
      {differsOnFilingSite(row) && (
        <Text variant="caption" color={isSelected ? 'warning' : 'muted'}>
          {t(isShared ? 'yearEnd.schedule.filingSiteShared' : 'yearEnd.schedule.filingSite', {
            amount: formatYen(row.roundedUpDepreciationYen),
            expense: formatYen(row.roundedUpExpenseYen),
          })}
        </Text>
      )}
    </View>
  );
}

export function ScheduleTable({
  rows,
  selectedYear,
}: {
  rows: readonly ScheduleRow[];
  selectedYear: number;
}) {
  const {t} = useTranslation();
  return (
    <ListCard>
      <View className="py-3">
        <Cells
          texts={[
            t('yearEnd.schedule.year'),
            t('yearEnd.schedule.depreciation'),
            t('yearEnd.schedule.closing'),
          ]}
          variant="captionStrong"
          color="muted"
        />
      </View>
      {rows.map(row => (
        <YearRow key={row.year} row={row} isSelected={row.year === selectedYear} />
      ))}
    </ListCard>
  );
}
