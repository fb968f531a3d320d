import {QuotaNotice} from '@/components/books/QuotaNotice';
import {YearNotice} from '@/components/books/YearNotice';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {getYear} from '@aotoji/books/dates';
import type {PreviewRow} from '@aotoji/books/imports/preview';
import {directionSchema} from '@aotoji/books/records/entry';
import {formatNumber, formatYen, sumYen} from '@aotoji/books/yen';
import Copy from 'lucide-react-native/icons/copy';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {OpenedStatement} from '../../domain/importSteps';
import type {RowSelection} from './useRowSelection';

interface PreviewSummaryProps {
  file: OpenedStatement;
  rows: readonly PreviewRow[];
  selection: RowSelection;
  accountField: ReactNode;
}

export function PreviewSummary({file, rows, selection, accountField}: PreviewSummaryProps) {
  const {t} = useTranslation();
  const {formatFullDate, joinParts} = useFormatters();
  const {layout, evidence} = file;
  const {chosenRows, processedRows, deferredRows, quotaCost, remainingCount} = selection;
  const dates = useMemo(() => rows.map(row => row.importRow.date).sort(), [rows]);
  const firstDate = dates[0] ?? '';
  const lastDate = dates.at(-1) ?? '';
  const noticeDates =
    getYear(lastDate) === getYear(firstDate) ? [firstDate] : [firstDate, lastDate];
  const duplicateRows = [...chosenRows].filter(row => row.duplicate !== null);
  const importedCount = rows.filter(row => row.exclusionReason === 'imported').length;

  return (
    <>
      <HeroCard
        label={joinParts((layout.savedPreset ?? layout.issuer)?.name, evidence.fileName)}
        value={t('imports.preview.draftCount', {count: processedRows.length})}
      >
        <HeroTiles
          tiles={directionSchema.options.map(direction => ({
            label: t(`imports.directions.${direction}`),
            value: formatYen(
              sumYen(processedRows, ({importRow}) =>
                importRow.direction === direction ? importRow.amountYen : 0,
              ),
            ),
          }))}
        />
        <Text variant="caption" color="hero-label">
          {firstDate === lastDate
            ? formatFullDate(firstDate)
            : t('imports.preview.period', {
                from: formatFullDate(firstDate),
                to: formatFullDate(lastDate),
              })}
        </Text>
        <Text testID="quota-cost" variant="captionStrong" color="on-primary" className="-mt-2">
          {t('imports.preview.quotaCost', {count: quotaCost})}
          {remainingCount !== null &&
            `\n${t('imports.preview.quotaAfter', {number: formatNumber(remainingCount - quotaCost)})}`}
        </Text>
      </HeroCard>
      {accountField}
      {deferredRows.size > 0 && (
        <QuotaNotice message={t('imports.preview.overQuota', {count: deferredRows.size})} />
      )}
      {duplicateRows.length > 0 && (
        <Notice
          tone="warning"
          icon={Copy}
          message={t('imports.preview.duplicates', {count: duplicateRows.length})}
          action={{
            label: t('imports.preview.excludeDuplicates'),
            onPress: () => selection.setChosen(duplicateRows, false),
          }}
        />
      )}
      {importedCount > 0 && (
        <Notice message={t('imports.preview.alreadyImported', {count: importedCount})} />
      )}
      {noticeDates.map(date => (
        <YearNotice
          key={date}
          date={date}
          closedMessage={t('imports.preview.closedYear', {year: getYear(date)})}
        />
      ))}
    </>
  );
}
