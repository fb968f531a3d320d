import {ListCard} from '@/components/ui/Card';
import {ErrorState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import {isRejected} from '@/sync/revisionLog';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useTranslation} from 'react-i18next';

/** Every closing and reopening of the year, newest first. Renders nothing if there is none. */
export function ClosingHistory({year}: {year: number}) {
  const {t} = useTranslation();
  const {formatTimestamp, joinParts} = useFormatters();
  const {localBooks} = useUserRuntime();
  // Closings arrive only by a pull, which moves the cursor.
  const cursor = useLocalBooksState(state => state.cursor);
  const {
    data: rows = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['closingHistory', year, cursor],
    queryFn: () => localBooks.readHistory({collection: 'yearClosings', recordId: String(year)}),
    placeholderData: keepPreviousData,
  });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  const revisions = rows
    .filter(row => !isRejected(row))
    .map(row => row.revision)
    .filter(revision => revision.collection === 'yearClosings')
    .reverse();
  if (revisions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('yearEnd.close.history')} />
      <ListCard testID="closing-history">
        {revisions.map(({id, at, snapshot: {status, reopenReason}}) => (
          <ListRow
            key={id}
            icon={status === 'closed' ? Lock : LockOpen}
            tone="neutral"
            title={t(`yearEnd.close.events.${status}`)}
            subtitle={joinParts(formatTimestamp(at), reopenReason)}
          />
        ))}
      </ListCard>
    </>
  );
}
