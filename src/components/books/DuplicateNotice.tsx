import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Entry} from '@aotoji/books/records/entry';
import {formatYen} from '@aotoji/books/yen';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';
import {useOpenEntry} from './EntryRow';

/** Names an entry that findDuplicates returned, and links to it. */
export function DuplicateNotice({duplicate}: {duplicate: Entry}) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const books = useBooks();
  const openEntry = useOpenEntry();
  const summary = joinParts(
    duplicate.date && formatMonthDay(duplicate.date),
    duplicate.description || getCounterpartyName(books, duplicate),
    duplicate.lines.length > 0 && formatYen(getEntryAmountYen(duplicate)),
  );
  return (
    <Notice
      tone="warning"
      icon={Copy}
      message={t('receipts.notices.duplicate', {summary: summary || t('evidence.photo')})}
      action={{label: t('receipts.notices.viewDuplicate'), onPress: () => openEntry(duplicate)}}
    />
  );
}
