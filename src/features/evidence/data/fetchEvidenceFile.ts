import type {ApiClient} from '@/api/client';
import type {FileService} from '@/services/types';
import {getEvidencePath} from '@/sync/evidenceJob';
import {EVIDENCE_PATH} from '@aotoji/books/api/evidence';
import type {Evidence} from '@aotoji/books/records/evidence';

/** Returns the URI of the file's local copy, downloading it first if there is none. */
export async function fetchEvidenceFile(
  {files, api, userId}: {files: FileService; api: ApiClient; userId: string},
  evidence: Evidence,
): Promise<string> {
  const path = getEvidencePath(userId, evidence);
  if (!(await files.findUri(path))) await api.downloadFile(`${EVIDENCE_PATH}/${evidence.id}`, path);
  const uri = await files.findUri(path);
  if (!uri) throw new Error(`No file at path "${path}" after download`);
  return uri;
}
