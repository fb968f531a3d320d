import {ListCard} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import type {Statement} from '@aotoji/books/imports/readStatement';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OmittedLineRow} from '../OmittedLineRow';
import {StatementRowContent} from '../StatementRowContent';

const SAMPLE_ROW_COUNT = 3;

/** The first rows as the current mapping reads them, and the first line that it cannot read. */
export function SampleRows({statement: {rows, unreadLines}}: {statement: Statement}) {
  const {t} = useTranslation();
  const {formatFullDate, joinParts} = useFormatters();
  const [unreadLine] = unreadLines;
  return (
    <>
      <SectionHeader
        title={joinParts(
          t('imports.mapping.readCount', {count: rows.length}),
          unreadLine && t('imports.mapping.unreadCount', {count: unreadLines.length}),
        )}
      />
      {rows.length === 0 && <Notice tone="warning" message={t('imports.mapping.nothingRead')} />}
      {(rows.length > 0 || unreadLine) && (
        <ListCard testID="sample-rows">
          {rows.slice(0, SAMPLE_ROW_COUNT).map((row, index) => (
            <View key={index} className="flex-row py-2.5">
              <StatementRowContent
                row={row}
                subtitle={joinParts(
                  formatFullDate(row.date),
                  t(`imports.directions.${row.direction}`),
                )}
              />
            </View>
          ))}
          {unreadLine && <OmittedLineRow omittedLine={unreadLine} isUnread />}
        </ListCard>
      )}
    </>
  );
}
