import type {FileService} from '@/services/types';
import type {UserRuntime} from '@/store/userRuntime';
import {getEvidencePath} from '@/sync/evidenceJob';
import {EXPORT_PATH, exportSummaryEndpoint} from '@aotoji/books/api/userData';
import type {Conflict} from '@aotoji/books/revisions/conflicts';

/** The size is an estimate, so progress waits here until the download ends. */
const MAX_PERCENT_IN_PROGRESS = 99;

/** Under the user's directory, so that deleting the account removes it too. */
export function getExportDirectory(userId: string): string {
  return `${userId}/export`;
}

export function getArchivePath(userId: string): string {
  return `${getExportDirectory(userId)}/aotoji-export.zip`;
}

/** Syncs first, because the backend builds the archive. Rejects if that fails. */
export async function downloadArchive(
  {api, user, recordSync, evidenceSync}: UserRuntime,
  onProgress: (percent: number) => void,
): Promise<void> {
  // Evidence goes first: storing a reading makes another change to push.
  await evidenceSync.run();
  await recordSync.run();
  const {estimatedByteCount} = await api.call(exportSummaryEndpoint, undefined);
  onProgress(0);
  await api.downloadFile(EXPORT_PATH, getArchivePath(user.id), byteCount =>
    onProgress(
      Math.min(MAX_PERCENT_IN_PROGRESS, Math.floor((byteCount * 100) / estimatedByteCount)),
    ),
  );
}

/** In the form of the archive's history.json, with the backend's rejection code as `reason`. */
export function formatRejectedRevisions(rejections: readonly Conflict[]): string {
  const items = rejections.map(({changeId, reason, revision}) => ({changeId, reason, ...revision}));
  return `${JSON.stringify(items, null, 2)}\n`;
}

export interface RefusedFile {
  evidenceId: string;
  capturedAt: string;
  uri: string;
  name: string;
  mime: string;
}

/** Of the files that the backend lacks, those that this device holds and is not going to upload. */
export async function listRefusedFiles(
  {user, localBooks}: UserRuntime,
  files: FileService,
  missingFileKeys: readonly string[],
): Promise<RefusedFile[]> {
  const {books, evidenceJobs} = localBooks.getState();
  const queuedIds = new Set(
    evidenceJobs.filter(job => job.errorCode === null).map(job => job.evidenceId),
  );
  const refusedFiles: RefusedFile[] = [];
  for (const evidenceId of missingFileKeys) {
    const evidence = books.evidence.get(evidenceId);
    if (!evidence || queuedIds.has(evidenceId)) continue;
    const {fileName: name, mime, capturedAt} = evidence;
    const uri = await files.findUri(getEvidencePath(user.id, evidence));
    if (uri) refusedFiles.push({evidenceId, capturedAt, uri, name, mime});
  }
  return refusedFiles;
}
