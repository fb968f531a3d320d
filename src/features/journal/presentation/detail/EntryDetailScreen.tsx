import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import {isPosted, isTransactionEntry} from '@aotoji/books/entries/entries';
import {getYearState} from '@aotoji/books/years';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryContent} from './EntryContent';
import {EntryFooter} from './EntryFooter';
import {EntryHistory} from './EntryHistory';

const TABS = ['content', 'history'] as const;

export function EntryDetailScreen({route}: ScreenProps<'EntryDetail'>) {
  const {t} = useTranslation();
  const books = useBooks();
  const {entryId} = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>(route.params.tab ?? 'content');
  const entry = books.entries.get(entryId);

  // An entry whose only revision was rejected has a history but no record.
  if (!entry) {
    return (
      <Screen title={t('journal.detail.title')}>
        <EmptyState
          icon={FileQuestionMark}
          tone="warning"
          title={t('journal.detail.missingTitle')}
          message={t('journal.detail.missingMessage')}
        />
        <EntryHistory entryId={entryId} />
      </Screen>
    );
  }

  const year = entry.date === null ? null : getYear(entry.date);
  const isYearClosed = year !== null && getYearState(books, year) === 'closed';
  return (
    <Screen
      title={t('journal.detail.title')}
      footer={<EntryFooter entry={entry} isYearClosed={isYearClosed} />}
    >
      <SegmentedControl
        options={TABS.map(value => ({value, label: t(`journal.detail.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      {entry.status === 'voided' && <Notice tone="warning" message={t('journal.detail.voided')} />}
      {isYearClosed && (
        <Notice tone="neutral" icon={Lock} message={t('journal.detail.yearClosed', {year})} />
      )}
      {tab === 'history' ? (
        <EntryHistory entryId={entryId} />
      ) : (
        <EntryContent
          entry={entry}
          isEditable={isPosted(entry) && isTransactionEntry(entry) && !isYearClosed}
        />
      )}
    </Screen>
  );
}
