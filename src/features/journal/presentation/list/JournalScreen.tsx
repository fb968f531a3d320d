import {YearSwitch} from '@/components/books/YearSwitch';
import {Button} from '@/components/ui/Button';
import {EmptyState, ErrorState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {Skeleton} from '@/components/ui/Skeleton';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useBooks, useSelectedYear} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {isLimitedToSelectedYear, type JournalFilter} from '../../domain/journalFilter';
import {FilterBar} from './FilterBar';
import {JournalList} from './JournalList';
import {useJournalSearch} from './useJournalSearch';

function NoEntries({filter, onClear}: {filter: JournalFilter; onClear: () => void}) {
  const {t} = useTranslation();
  const year = useSelectedYear();
  const hasCondition = Object.values(filter).some(value => value === null || Boolean(value));
  return hasCondition ? (
    <EmptyState
      icon={SearchX}
      title={t('journal.list.noMatchTitle')}
      message={
        isLimitedToSelectedYear(filter)
          ? t('journal.list.noMatchInYear', {year})
          : t('journal.list.noMatchMessage')
      }
      action={{label: t('journal.filter.clear'), onPress: onClear}}
    />
  ) : (
    <EmptyState
      icon={NotebookPen}
      title={t('home.emptyTitle', {year})}
      message={t('journal.list.emptyMessage')}
    />
  );
}

function Journal({initialFilter}: {initialFilter: JournalFilter}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const navigation = useMainNavigation();
  const books = useBooks();
  const [filter, setFilter] = useState(initialFilter);
  const [isNewestFirst, setIsNewestFirst] = useState(true);
  const {query, entries, totalYen, pendingLoad} = useJournalSearch(filter);

  const summary = t('journal.list.summary', {
    entryCount: formatNumber(entries.length),
    label: filter.accountId
      ? formatAccount(getAccount(books, filter.accountId))
      : t('journal.list.total'),
    total: formatYen(totalYen),
  });

  return (
    <Screen
      title={t('home.journal')}
      headerRight={isLimitedToSelectedYear(filter) && <YearSwitch />}
      isScrollable={false}
      footer={
        <Button
          className="flex-1"
          icon={Plus}
          label={t('journal.list.add')}
          onPress={() => navigation.push('SimpleEntry')}
        />
      }
    >
      <FilterBar filter={filter} matchCount={entries.length} onChange={setFilter} />
      {pendingLoad || entries.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5 py-3">
          {!pendingLoad && <NoEntries filter={filter} onClear={() => setFilter({})} />}
          {pendingLoad?.isPending && <Skeleton heights={[24, 180, 180]} />}
          {pendingLoad?.isError && (
            <ErrorState error={pendingLoad.error} onRetry={pendingLoad.refetch} />
          )}
        </ScrollView>
      ) : (
        <>
          <View className="flex-row items-center pl-5 pr-2">
            <Text testID="journal-summary" variant="label" color="label" className="flex-1 py-2">
              {summary}
            </Text>
            <Button
              variant="text"
              size="compact"
              icon={ArrowUpDown}
              label={t(isNewestFirst ? 'journal.list.newestFirst' : 'journal.list.oldestFirst')}
              onPress={() => setIsNewestFirst(!isNewestFirst)}
            />
          </View>
          <JournalList entries={entries} query={query} isNewestFirst={isNewestFirst} />
        </>
      )}
    </Screen>
  );
}

export function JournalScreen({route}: ScreenProps<'Journal'>) {
  // The key resets the filter when a mounted journal is navigated to with other params.
  return <Journal key={JSON.stringify(route.params)} initialFilter={route.params ?? {}} />;
}
