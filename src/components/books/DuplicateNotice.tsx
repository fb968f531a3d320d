import type {Entry} from '@aotoji/books/records/entry';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';
import {useOpenEntry} from './EntryRow';
import {useDescribeEntry} from './useDescribeEntry';

/** Names an entry that findDuplicates returned, and links to it. */
export function DuplicateNotice({duplicate}: {duplicate: Entry}) {
  const {t} = useTranslation();
  const describeEntry = useDescribeEntry();
  const openEntry = useOpenEntry();
  return (
    <Notice
      tone="warning"
      icon={Copy}
      message={t('receipts.notices.duplicate', {summary: describeEntry(duplicate)})}
      action={{label: t('receipts.notices.viewDuplicate'), onPress: () => openEntry(duplicate)}}
    />
  );
}
