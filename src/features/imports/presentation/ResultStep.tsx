import {QuotaNotice} from '@/components/books/QuotaNotice';
import {Button} from '@/components/ui/Button';
import {CardListItem} from '@/components/ui/CardListItem';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {FlashList} from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportOutcome} from '../domain/importSteps';
import {StatementRowContent} from './StatementRowContent';

export function ResultStep({outcome: {draftCount, unprocessedRows}}: {outcome: ImportOutcome}) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const navigation = useMainNavigation();
  const header = (
    <View className="gap-3 px-5 pb-3 pt-1">
      {draftCount > 0 && (
        <EmptyState
          icon={CheckCheck}
          tone="success"
          title={t('imports.result.created', {count: draftCount})}
          message={t('imports.result.message')}
        />
      )}
      {unprocessedRows.length > 0 && (
        <>
          <QuotaNotice message={t('imports.result.resumeHint')} />
          <SectionHeader title={t('imports.unprocessedCount', {count: unprocessedRows.length})} />
        </>
      )}
    </View>
  );
  const action =
    draftCount > 0
      ? {label: t('imports.result.review'), onPress: () => navigation.replace('DraftList')}
      : {label: t('common.done'), onPress: navigation.popToTop};
  return (
    <Screen
      title={t('imports.result.title')}
      isScrollable={false}
      footer={<Button className="flex-1" {...action} />}
    >
      <FlashList
        data={unprocessedRows}
        ListHeaderComponent={header}
        renderItem={({item: {importRow}, index}) => (
          <CardListItem index={index} itemCount={unprocessedRows.length}>
            <View className="flex-row py-3">
              <StatementRowContent row={importRow} subtitle={formatFullDate(importRow.date)} />
            </View>
          </CardListItem>
        )}
      />
    </Screen>
  );
}
