import {useIsNarrowScreen} from '@/hooks/useIsNarrowScreen';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {useLocalBooksState} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {summarizeEntry} from '@aotoji/books/entries/summary';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Badge} from '../ui/Badge';
import {ListRow} from '../ui/ListRow';
import {Text} from '../ui/Text';
import {getAccountIcon} from './accountIcons';

const EFFECT_SIGNS = {gain: '+', cost: '−', none: ''};
/** From here, the usual size would leave no room for the title on a narrow phone. */
const MIN_COMPACT_AMOUNT_YEN = 100_000_000;

/** Opens a draft for review, and any other entry's detail. */
export function useOpenEntry(): (entry: Pick<Entry, 'id' | 'status'>) => void {
  const navigation = useMainNavigation();
  return ({id, status}) =>
    navigation.push(status === 'draft' ? 'DraftDetail' : 'EntryDetail', {entryId: id});
}

/** Memoized and subscribed to its own summary, so that a save does not render every row again. */
export const EntryRow = memo(function EntryRow({entry}: {entry: Entry}) {
  const {t} = useTranslation();
  const {formatMonthDay, formatAccount, joinParts} = useFormatters();
  const openEntry = useOpenEntry();
  const isNarrow = useIsNarrowScreen();
  const {mainAccount, amountYen, effect, counterpartyName} = useLocalBooksState(
    useShallow(({books}) => ({
      ...summarizeEntry(books, entry),
      counterpartyName: getCounterpartyName(books, entry),
    })),
  );
  const accountName = mainAccount ? formatAccount(mainAccount) : '';
  const isGain = effect === 'gain' && entry.status === 'posted';
  const description = entry.source === 'opening' ? t('journal.sources.opening') : entry.description;
  const [flag] = entry.flags;
  return (
    <ListRow
      icon={isNarrow ? undefined : getAccountIcon(mainAccount)}
      tone={isGain ? 'success' : 'neutral'}
      title={description || counterpartyName || accountName || t('receipts.list.untitled')}
      subtitle={joinParts(
        entry.date ? formatMonthDay(entry.date) : t('common.noDate'),
        accountName,
      )}
      numberOfLines={1}
      hasChevron={false}
      onPress={() => openEntry(entry)}
      trailing={
        <View className="items-end">
          {amountYen > 0 && (
            <Text
              variant={amountYen < MIN_COMPACT_AMOUNT_YEN ? 'bodyStrong' : 'captionStrong'}
              color={isGain ? 'success' : 'ink'}
              className={entry.status === 'voided' ? 'line-through' : ''}
            >
              {EFFECT_SIGNS[effect] + formatYen(amountYen)}
            </Text>
          )}
          {entry.status !== 'posted' && <Badge label={t(`common.statuses.${entry.status}`)} />}
          {entry.status === 'posted' && flag && (
            <Badge tone="warning" label={t(`common.flags.${flag}`)} />
          )}
        </View>
      }
    />
  );
});
