import {ErrorState} from '@/components/ui/EmptyState';
import {Skeleton} from '@/components/ui/Skeleton';
import {Text} from '@/components/ui/Text';
import {useUserRuntime} from '@/store/hooks';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {buildHistory} from '../../domain/entryHistory';
import {RevisionCard} from './RevisionCard';

export function EntryHistory({entryId}: {entryId: string}) {
  const {t} = useTranslation();
  const {localBooks} = useUserRuntime();
  const {data, error, refetch} = useQuery({
    queryKey: ['entryHistory', entryId],
    queryFn: () => localBooks.readHistory({collection: 'entries', recordId: entryId}),
    select: buildHistory,
    gcTime: 0,
  });
  // A pull can add a revision or change its outcome without changing the entry itself.
  useEffect(() => localBooks.store.subscribe(() => refetch()), [localBooks, refetch]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <Skeleton heights={[160, 160]} />;
  return (
    <>
      {data.map(item => (
        <RevisionCard key={item.revision.id} item={item} />
      ))}
      <Text variant="caption" color="muted" className="text-center">
        {t('journal.history.immutable')}
      </Text>
    </>
  );
}
