import type {ApiClient} from '@/api/client';
import {fetchEvidenceFile} from '@/features/evidence/data/fetchEvidenceFile';
import {assertFileSize, storeEvidenceFile} from '@/features/evidence/data/storeEvidenceFile';
import type {LocalFile, Services} from '@/services/types';
import {getEvidencePath} from '@/sync/evidenceJob';
import {type DocumentContent, readDocumentEndpoint} from '@aotoji/books/api/imports';
import type {Books} from '@aotoji/books/books';
import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import type {Evidence} from '@aotoji/books/records/evidence';

/** OCR of a 50-page scan takes minutes. */
const READ_DOCUMENT_TIMEOUT_MS = 300_000;
const IMAGE_EXTENSION = /\.(jpe?g|png|webp|hei[cf])$/i;

export interface FileContext {
  services: Services;
  api: ApiClient;
  userId: string;
  books: Books;
}

/** Pickers report a CSV file under many types or none, so CSV is whatever is no image or PDF. */
async function detectMime({files}: Services, {uri, name, mime}: LocalFile): Promise<string> {
  if (mime.startsWith('image/')) return mime;
  if (IMAGE_EXTENSION.test(name)) return 'image/*';
  if (mime === 'application/pdf' || /\.pdf$/i.test(name)) return 'application/pdf';
  const signature = String.fromCharCode(...(await files.readBytes(uri)).subarray(0, 5));
  return signature === '%PDF-' ? 'application/pdf' : 'text/csv';
}

function findImportedCopy(books: Books, sha256: string): Evidence | undefined {
  return [...books.importBatches.values()]
    .map(batch => books.evidence.get(batch.evidenceId))
    .find(evidence => evidence?.sha256 === sha256);
}

/** Removes the local copy of a file that no saved record refers to. */
export async function discardUnusedFile(
  {services, userId, books}: FileContext,
  evidence: Evidence,
): Promise<void> {
  if (!books.evidence.has(evidence.id))
    await services.files.removePath(getEvidencePath(userId, evidence));
}

/** Stores a picked file on the device. A file that was imported before keeps its one record. */
export async function storeStatementFile(context: FileContext, file: LocalFile): Promise<Evidence> {
  const {services, userId, books} = context;
  assertFileSize(file.byteCount);
  const mime = await detectMime(services, file);
  const evidence = await storeEvidenceFile(services, userId, {...file, mime});
  const importedCopy = findImportedCopy(books, evidence.sha256);
  if (importedCopy) await discardUnusedFile(context, evidence);
  return importedCopy ?? evidence;
}

export async function uploadStatementFile(
  {api, userId, books}: FileContext,
  evidence: Evidence,
): Promise<void> {
  if (!books.evidence.has(evidence.id))
    await api.uploadEvidence(evidence.id, getEvidencePath(userId, evidence), evidence.mime);
}

/** CSV is read on the device; a PDF or image is uploaded and read by the backend. */
export async function readStatementFile(
  context: FileContext,
  evidence: Evidence,
  {signal, onUploaded}: {signal: AbortSignal; onUploaded: () => void},
): Promise<DocumentContent> {
  const {api, userId} = context;
  const {files} = context.services;
  if (evidence.mime === 'text/csv') {
    const uri = await fetchEvidenceFile({files, api, userId}, evidence);
    return {kind: 'statement', table: parseCsvTable(await files.readBytes(uri))};
  }
  await uploadStatementFile(context, evidence);
  onUploaded();
  return api.call(
    readDocumentEndpoint,
    {fileKey: evidence.id},
    {signal, timeoutMs: READ_DOCUMENT_TIMEOUT_MS},
  );
}
