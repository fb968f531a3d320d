import {SLOW_REQUEST_TIMEOUT_MS} from '@/api/client';
import {useUserRuntime} from '@/store/hooks';
import {PLAN_QUERY_KEY} from '@/store/usePlan';
import {importEndpoint} from '@aotoji/books/api/imports';
import {getPresetId} from '@aotoji/books/imports/statementAccounts';
import {useQueryClient} from '@tanstack/react-query';
import {uploadStatementFile} from '../../data/statementFile';
import {getBatchFormat, type ImportOutcome, type OpenedStatement} from '../../domain/importSteps';
import {useCancellableTask} from '../useCancellableTask';
import {useFileContext} from '../useFileContext';
import type {RowSelection} from './useRowSelection';

/** Sends exactly the rows that the preview shows as processed, then pulls their drafts. */
export function useSaveImport(
  file: OpenedStatement,
  requestId: string,
  onSaved: (outcome: ImportOutcome) => void,
) {
  const context = useFileContext();
  const {api, recordSync} = useUserRuntime();
  const queryClient = useQueryClient();
  const {runTask, ...task} = useCancellableTask();
  const {evidence, layout, statement} = file;

  function saveRows(accountId: string, {chosenRows, processedRows, deferredRows}: RowSelection) {
    return runTask(async ({signal, reportProgress}) => {
      reportProgress({stage: 'uploading', fraction: 0.2});
      // An earlier upload may have expired. The sync sends any account created on this device.
      await Promise.all([uploadStatementFile(context, evidence), recordSync.run()]);

      reportProgress({stage: 'saving', fraction: 0.5});
      const {entryIds, unprocessedLines} = await api.call(
        importEndpoint,
        {
          requestId,
          fileKey: evidence.id,
          fileName: evidence.fileName,
          format: getBatchFormat(file),
          accountId,
          presetId: getPresetId(layout),
          mappingPreset: layout.mapping,
          latestYear: layout.latestYear,
          rowsTotal: statement.rows.length,
          rows: processedRows.map(row => row.importRow),
          deferredLines: [...deferredRows].map(row => row.importRow.line),
        },
        {signal, timeoutMs: SLOW_REQUEST_TIMEOUT_MS},
      );

      reportProgress({stage: 'syncing', fraction: 0.8});
      // The drafts are saved by now, and a failed pull is retried in the background.
      await Promise.allSettled([
        recordSync.run(),
        queryClient.invalidateQueries({queryKey: PLAN_QUERY_KEY}),
      ]);
      const lines = new Set(unprocessedLines);
      return {
        draftCount: entryIds.length,
        unprocessedRows: [...chosenRows].filter(row => lines.has(row.importRow.line)),
      };
    }, onSaved);
  }

  return {...task, saveRows};
}
