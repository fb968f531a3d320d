import {showToast} from '@/components/ui/Toast';
import {getToday} from '@/services/today';
import type {LocalFile} from '@/services/types';
import {getRecord} from '@aotoji/books/books';
import type {Evidence} from '@aotoji/books/records/evidence';
import type {ImportBatch} from '@aotoji/books/records/importBatch';
import {useTranslation} from 'react-i18next';
import {discardUnusedFile, readStatementFile, storeStatementFile} from '../data/statementFile';
import {createFirstStep, type ImportStep} from '../domain/importSteps';
import {type TaskControl, useCancellableTask, yieldToScreen} from './useCancellableTask';
import {useFileContext} from './useFileContext';

/** Picks or resumes a file, reads it, and passes on the step that it needs first. */
export function useOpenFile(onOpen: (step: ImportStep) => void) {
  const {t} = useTranslation();
  const context = useFileContext();
  const {pickers} = context.services;
  const {run, ...task} = useCancellableTask();

  async function readFirstStep(
    evidence: Evidence,
    resumedBatch: ImportBatch | null,
    {signal, reportProgress}: TaskControl,
  ): Promise<ImportStep> {
    reportProgress({stage: 'opening', fraction: 0.25});
    await yieldToScreen();
    const content = await readStatementFile(context, evidence, {
      signal,
      onUploaded: () => reportProgress({stage: 'reading', fraction: 0.6}),
    });
    if (content.kind === 'receipt') return {name: 'receipt', evidence};
    return createFirstStep(
      context.books,
      {evidence, table: content.table, resumedBatch},
      getToday(),
    );
  }

  function openPickedFile(pickFile: () => Promise<LocalFile | null>) {
    return run(
      async control => {
        const file = await pickFile();
        if (!file) return null;
        control.reportProgress({stage: 'opening', fraction: 0.1});
        const evidence = await storeStatementFile(context, file);
        return readFirstStep(evidence, null, control).catch(async (error: unknown) => {
          await discardUnusedFile(context, evidence);
          throw error;
        });
      },
      step => step && onOpen(step),
    );
  }

  async function pickOnePhoto(): Promise<LocalFile | null> {
    const photos = await pickers.pickPhotos();
    if (photos.length > 1) showToast({message: t('imports.pick.onePhotoOnly')});
    return photos[0] ?? null;
  }

  return {
    ...task,
    openDocument: () => openPickedFile(() => pickers.pickDocument(['csv', 'pdf', 'image'])),
    openPhoto: () => openPickedFile(pickOnePhoto),
    resumeBatch: (batch: ImportBatch) =>
      run(
        control =>
          readFirstStep(getRecord(context.books, 'evidence', batch.evidenceId), batch, control),
        onOpen,
      ),
  };
}
