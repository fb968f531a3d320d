import {EntryRow} from '@/components/books/EntryRow';
import {CardListItem} from '@/components/ui/CardListItem';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {DatedEntry, EntryQuery} from '@aotoji/books/search/searchEntries';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {buildJournalRows, type JournalRow, type MonthHeading} from '../../domain/journalRows';

function MonthHeadingRow({heading}: {heading: MonthHeading}) {
  const {t} = useTranslation();
  const {formatYearMonth} = useFormatters();
  return (
    <View className="flex-row items-baseline justify-between px-5 pb-2">
      <Text role="heading" aria-level={2} variant="bodyStrong">
        {formatYearMonth(heading.id)}
      </Text>
      <Text variant="caption" color="muted">
        {t('common.itemCount', {count: heading.entryCount})}
      </Text>
    </View>
  );
}

function renderRow({item}: {item: JournalRow}) {
  if (item.type === 'heading') return <MonthHeadingRow heading={item} />;
  return (
    <CardListItem index={item.index} itemCount={item.entryCount}>
      <EntryRow entry={item.entry} />
    </CardListItem>
  );
}

interface JournalListProps {
  /** In journal order. */
  entries: readonly DatedEntry[];
  /** The list scrolls to the top whenever this changes. */
  query: EntryQuery;
  isNewestFirst: boolean;
}

export function JournalList({entries, query, isNewestFirst}: JournalListProps) {
  const listRef = useRef<FlashListRef<JournalRow>>(null);
  const rows = useMemo(
    () => buildJournalRows(isNewestFirst ? [...entries].reverse() : entries),
    [entries, isNewestFirst],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, isNewestFirst]);

  return (
    <FlashList
      ref={listRef}
      testID="journal-list"
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={renderRow}
      // Anchoring to the first visible row would leave a newly saved entry above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
    />
  );
}
