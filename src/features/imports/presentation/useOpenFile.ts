import {showToast} from '@/components/ui/Toast';
import {getToday} from '@/services/today';
import type {LocalFile} from '@/services/types';
import type {PageProgress} from '@aotoji/books/api/imports';
import {getRecord} from '@aotoji/books/books';
import type {Evidence} from '@aotoji/books/records/evidence';
import type {ImportBatch} from '@aotoji/books/records/importBatch';
import {useTranslation} from 'react-i18next';
import {findImportedCopy, readStatementFile, storeStatementFile} from '../data/statementFile';
import {createFirstStep, type ImportStep} from '../domain/importSteps';
import {
  type TaskControl,
  type TaskProgress,
  useCancellableTask,
  yieldToScreen,
} from './useCancellableTask';
import {useFileContext} from './useFileContext';

/** The share of the progress bar that opening and uploading the file take. */
const UPLOADED_FRACTION = 0.2;

function toReadingProgress(page: PageProgress | null): TaskProgress {
  const readFraction = page ? (page.pageNumber - 1) / page.pageCount : 0;
  const fraction = UPLOADED_FRACTION + (1 - UPLOADED_FRACTION) * readFraction;
  return {stage: 'reading', fraction, page};
}

export interface OpenFileHandlers {
  onOpen: (step: ImportStep) => void;
  /** Called once a picked file has been copied to the app's storage. */
  onFileStored: (evidence: Evidence) => void;
}

/** Picks or resumes a file, reads it, and passes on the step that it needs first. */
export function useOpenFile({onOpen, onFileStored}: OpenFileHandlers) {
  const {t} = useTranslation();
  const context = useFileContext();
  const {pickers} = context.services;
  const {runTask, ...task} = useCancellableTask();

  async function readFirstStep(
    evidence: Evidence,
    resumedBatch: ImportBatch | null,
    {signal, reportProgress}: TaskControl,
  ): Promise<ImportStep> {
    reportProgress({stage: 'opening', fraction: 0.1});
    await yieldToScreen();
    const content = await readStatementFile(context, evidence, {
      signal,
      onProgress: page => reportProgress(toReadingProgress(page)),
    });
    if (content.kind === 'receipt') return {name: 'receipt', evidence};
    return createFirstStep(
      context.books,
      {evidence, table: content.table, resumedBatch},
      getToday(),
    );
  }

  function openPickedFile(pickFile: () => Promise<LocalFile | null>) {
    return runTask(
      async control => {
        const file = await pickFile();
        if (!file) return null;
        control.reportProgress({stage: 'opening', fraction: 0.05});
        const evidence = await storeStatementFile(context, file);
        onFileStored(evidence);
        return readFirstStep(findImportedCopy(context.books, evidence) ?? evidence, null, control);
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
      runTask(
        control =>
          readFirstStep(getRecord(context.books, 'evidence', batch.evidenceId), batch, control),
        onOpen,
      ),
  };
}
