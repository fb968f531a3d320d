import {useOpenEntry} from '@/components/books/EntryRow';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks, useSelectedYear} from '@/store/hooks';
import type {CheckId} from '@aotoji/books/checks/catalog';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {getYear} from '@aotoji/books/dates';
import {isYearEndEntry} from '@aotoji/books/entries/entries';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

const MAX_TILE_COUNT = 2;
/** Longer figures need smaller type to fit half of a narrow phone. */
const MIN_LONG_AMOUNT_YEN = 100_000_000;
/** Their entries only surround the mistake, and a link leads to them. */
const CHECKS_WITHOUT_TILES: readonly CheckId[] = [
  'negativeBalance',
  'missingMonth',
  'unpostedDrafts',
];

function getOrigin(entry: Entry) {
  if (entry.source === 'ocr') return 'receipt';
  if (entry.source === 'import') return 'statement';
  if (entry.source === 'calendar') return 'calendar';
  return isYearEndEntry(entry) ? 'yearEnd' : 'typed';
}

/** Where an entry came from, its date, its description and its amount. */
export function EntryFacts({entry}: {entry: Entry}) {
  const {t} = useTranslation();
  const {formatMonthDay, formatFullDate} = useFormatters();
  const books = useBooks();
  const year = useSelectedYear();
  const formatDate = (date: string) =>
    getYear(date) === year ? formatMonthDay(date) : formatFullDate(date);
  const amountYen = getEntryAmountYen(entry);
  const title = entry.description || getCounterpartyName(books, entry);
  const captions = [
    t(`check.origins.${getOrigin(entry)}`),
    entry.date ? formatDate(entry.date) : t('common.noDate'),
    ...(entry.status === 'posted' ? [] : [t(`common.statuses.${entry.status}`)]),
  ];
  return (
    <View className="shrink">
      <View className="flex-row flex-wrap gap-x-1.5">
        {captions.map(caption => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </View>
      {title !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {title}
        </Text>
      )}
      {amountYen > 0 && (
        <Text variant={amountYen < MIN_LONG_AMOUNT_YEN ? 'label' : 'captionStrong'}>
          {formatYen(amountYen)}
        </Text>
      )}
    </View>
  );
}

/** Entries side by side. Each opens its entry, unless that was never accepted into the books. */
export function EntryTiles({entries}: {entries: readonly Entry[]}) {
  const books = useBooks();
  const openEntry = useOpenEntry();
  return (
    <View className="flex-row gap-2">
      {entries.map(entry => {
        const savedEntry = books.entries.get(entry.id);
        return (
          <Pressable
            key={entry.id}
            role="button"
            disabled={!savedEntry}
            onPress={() => savedEntry && openEntry(savedEntry)}
            className="min-h-11 flex-1 flex-row justify-between rounded-xl bg-page px-3 py-2 active:opacity-60"
          >
            <EntryFacts entry={entry} />
            {savedEntry && entries.length === 1 && (
              <View className="self-center">
                <Icon icon={ChevronRight} color="muted" size={18} />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

export function FindingEntries({finding: {check, entries}}: {finding: ReportedFinding}) {
  const hasTiles =
    entries.length > 0 && entries.length <= MAX_TILE_COUNT && !CHECKS_WITHOUT_TILES.includes(check);
  return hasTiles ? <EntryTiles entries={entries} /> : null;
}
