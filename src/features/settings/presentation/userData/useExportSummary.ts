import {useServices} from '@/services/context';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import {exportSummaryEndpoint} from '@aotoji/books/api/userData';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {listRefusedFiles} from '../../data/dataExport';

/** `summary` is undefined until the backend has answered. It is asked again as the sync progresses. */
export function useExportSummary() {
  const {files} = useServices();
  const runtime = useUserRuntime();
  const cursor = useLocalBooksState(state => state.cursor);
  const queuedJobCount = useLocalBooksState(
    state => state.evidenceJobs.filter(job => job.errorCode === null).length,
  );
  const {data: summary, refetch: refetchSummary} = useQuery({
    queryKey: ['exportSummary', cursor, queuedJobCount],
    async queryFn() {
      const counts = await runtime.api.call(exportSummaryEndpoint, undefined);
      return {
        ...counts,
        refusedFiles: await listRefusedFiles(runtime, files, counts.missingFileKeys),
      };
    },
    placeholderData: keepPreviousData,
  });
  return {summary, refetchSummary};
}
