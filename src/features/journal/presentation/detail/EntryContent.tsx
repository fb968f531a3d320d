import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {ListCard} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {isPosted, isTransactionEntry} from '@aotoji/books/entries/entries';
import {summarizeEntry} from '@aotoji/books/entries/summary';
import type {Entry} from '@aotoji/books/records/entry';
import {getWithheldYen} from '@aotoji/books/tax/withholding';
import {formatYen} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EntryEvidence} from './EntryEvidence';
import {RelatedActions} from './RelatedActions';
import {useUpdateEntry} from './useUpdateEntry';

function DetailRow({label, value}: {label: string; value: string}) {
  return (
    <View className="min-h-11 flex-row items-center gap-4 py-2">
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text variant="label" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

export function EntryContent({entry, isEditable}: {entry: Entry; isEditable: boolean}) {
  const {t} = useTranslation();
  const {formatAccount, formatFullDate, formatTimestamp, joinParts} = useFormatters();
  const books = useBooks();
  const updateEntry = useUpdateEntry(entry.id);
  const clearFlags = useAction(() => updateEntry(() => ({flags: []})));
  const {mainAccount, amountYen, effect} = summarizeEntry(books, entry);
  const withheldYen = getWithheldYen(entry);
  const missingNumberText = t(isPosted(entry) ? 'journal.detail.numberPending' : 'journal.none');

  return (
    <>
      <HeroCard
        label={joinParts(
          entry.date ? formatFullDate(entry.date) : t('common.noDate'),
          mainAccount && formatAccount(mainAccount),
        )}
        value={formatYen(amountYen)}
        valueColor={effect === 'gain' && isPosted(entry) ? 'hero-gain' : 'on-primary'}
      >
        {entry.description !== '' && (
          <Text selectable color="on-primary" className="-mt-2">
            {entry.description}
          </Text>
        )}
      </HeroCard>
      {entry.flags.length > 0 && (
        <Notice
          tone="warning"
          message={t('journal.detail.flagged', {
            flags: joinParts(...entry.flags.map(flag => t(`common.flags.${flag}`))),
          })}
          action={
            isEditable
              ? {label: t('journal.detail.clearFlags'), onPress: clearFlags.run}
              : undefined
          }
        />
      )}
      {entry.lines.length > 0 && <EntryLinesCard title={t('journal.lines')} lines={entry.lines} />}
      <ListCard testID="entry-details">
        <DetailRow
          label={t('common.counterparty')}
          value={getCounterpartyName(books, entry) || t('journal.none')}
        />
        {withheldYen > 0 && (
          <DetailRow label={t('journal.detail.withheld')} value={formatYen(withheldYen)} />
        )}
        <DetailRow
          label={t('journal.detail.number')}
          value={entry.entryNumber ? `No.${entry.entryNumber}` : missingNumberText}
        />
        <DetailRow label={t('journal.detail.createdAt')} value={formatTimestamp(entry.createdAt)} />
        <DetailRow
          label={t('journal.detail.source')}
          value={t(`journal.sources.${entry.source}`)}
        />
      </ListCard>
      <EntryEvidence entry={entry} isEditable={isEditable} />
      {isPosted(entry) && isTransactionEntry(entry) && <RelatedActions entry={entry} />}
    </>
  );
}
