import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import type {Books, RecordWrite} from '@aotoji/books/books';
import {computeProfitChangeYen, listEntryEdits} from '@aotoji/books/checks/fixEffects';
import {proposeEntry} from '@aotoji/books/drafts/proposal';
import type {Entry} from '@aotoji/books/records/entry';
import {formatNumber, formatYen} from '@aotoji/books/yen';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const MAX_PREVIEWED_ENTRIES = 10;

interface PreviewProps {
  books: Books;
  writes: readonly RecordWrite[];
}

export function ProfitChange({books, writes}: PreviewProps) {
  const {t} = useTranslation();
  const changeYen = computeProfitChangeYen(books, writes);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-accent-tint px-4 py-3">
      <Text variant="secondary" color="accent">
        {t('check.fix.profitChange')}
      </Text>
      <Text testID="profit-change" variant="bodyStrong" color="accent">
        {changeYen === 0
          ? t('check.fix.noChange')
          : (changeYen > 0 ? '+' : '') + formatYen(changeYen)}
      </Text>
    </View>
  );
}

export function EntryVersionCard({
  books,
  entry,
  label,
}: {
  books: Books;
  entry: Entry;
  label: string;
}) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const {date, description, status, lines} =
    entry.status === 'draft' ? proposeEntry(books, entry).entry : entry;
  return (
    <View className="gap-1">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <EntryLinesCard
        lines={lines}
        title={joinParts(
          status !== 'posted' && t(`common.statuses.${status}`),
          date ? formatMonthDay(date) : t('common.noDate'),
          description,
        )}
      />
    </View>
  );
}

/** Each entry that the writes touch, before and after. */
export function EditPreview({books, writes}: PreviewProps) {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const edits = listEntryEdits(books, writes);
  const otherWrites = writes.filter(write => write.collection !== 'entries');
  const hiddenCount = edits.length - MAX_PREVIEWED_ENTRIES;
  return (
    <>
      {edits.slice(0, MAX_PREVIEWED_ENTRIES).map(({before, after}) => (
        <Fragment key={after.id}>
          {before && (
            <EntryVersionCard books={books} entry={before} label={t('check.fix.before')} />
          )}
          <EntryVersionCard
            books={books}
            entry={after}
            label={t(before ? 'check.fix.after' : 'common.resultingEntry')}
          />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="neutral"
          message={t('check.fix.moreEntries', {total: formatNumber(hiddenCount)})}
        />
      )}
      {otherWrites.length > 0 && (
        <Notice
          tone="neutral"
          message={t('check.fix.otherRecords', {
            total: formatNumber(otherWrites.length),
            names: joinParts(
              ...otherWrites
                .slice(0, MAX_PREVIEWED_ENTRIES)
                .map(({record}) => 'name' in record && record.name),
            ),
          })}
        />
      )}
    </>
  );
}
