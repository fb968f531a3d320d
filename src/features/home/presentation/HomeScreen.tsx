import {EntryRow} from '@/components/books/EntryRow';
import {YearSwitch} from '@/components/books/YearSwitch';
import {Button, IconButton} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Text} from '@/components/ui/Text';
import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {getToday} from '@/services/today';
import {useBooks, useSelectedYear} from '@/store/hooks';
import {type Books, getBusiness} from '@aotoji/books/books';
import {computeOverview, listRecentEntries} from '@aotoji/books/overview';
import {formatYen} from '@aotoji/books/yen';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import {memo, useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InputShortcuts, SectionShortcuts} from './Shortcuts';
import {StatusCard} from './StatusCard';
import {SyncStatus} from './SyncStatus';

const RECENT_ENTRY_COUNT = 8;

function toHeroFigure(amountYen: number) {
  return {
    value: formatYen(amountYen),
    valueColor: amountYen < 0 ? 'hero-loss' : 'on-primary',
  } as const;
}

const HomeContent = memo(function HomeContent({
  books,
  year,
  today,
}: {
  books: Books;
  year: number;
  today: string;
}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const navigation = useMainNavigation();
  const isNarrow = useIsNarrowScreen();
  const overview = useMemo(() => computeOverview(books, year, today), [books, year, today]);
  const recentEntries = useMemo(
    () => listRecentEntries(books, year, RECENT_ENTRY_COUNT),
    [books, year],
  );

  return (
    <Screen
      footer={
        <Button
          className="flex-1"
          icon={Camera}
          label={t('home.scan')}
          onPress={() => navigation.navigate('Camera')}
        />
      }
    >
      <View className="mt-2 flex-row items-center gap-2">
        <View className="flex-1">
          <SyncStatus />
          <Text role="heading" variant={isNarrow ? 'bodyStrong' : 'title'} numberOfLines={1}>
            {getBusiness(books).name}
          </Text>
        </View>
        <YearSwitch />
        <IconButton
          variant="secondary"
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <HeroCard
        testID="month-profit"
        label={t('home.monthProfit', {month: formatMonth(overview.asOf)})}
        {...toHeroFigure(overview.monthProfitYen)}
      >
        <HeroTiles
          tiles={[
            {testID: 'cash-total', label: t('home.cash'), ...toHeroFigure(overview.cashYen)},
            {
              testID: 'deposits-total',
              label: t('home.deposits'),
              ...toHeroFigure(overview.depositsYen),
            },
          ]}
        />
      </HeroCard>
      <InputShortcuts />
      <StatusCard entries={books.entries} year={year} />
      <SectionShortcuts />
      <SectionHeader
        title={t('home.recent')}
        action={{label: t('common.seeAll'), onPress: () => navigation.navigate('Journal')}}
      />
      {recentEntries.length === 0 ? (
        <EmptyState
          icon={NotebookPen}
          title={t('home.emptyTitle', {year})}
          message={t('home.emptyMessage')}
        />
      ) : (
        <ListCard testID="recent-entries">
          {recentEntries.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
});

export function HomeScreen() {
  // Home stays mounted under other screens, whose own update after a save should paint first.
  const books = useDeferredValue(useBooks());
  const year = useDeferredValue(useSelectedYear());
  return <HomeContent books={books} year={year} today={getToday()} />;
}
