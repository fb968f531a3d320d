import type {ApiClient} from '@/api/client';
import {fetchEvidenceFile} from '@/features/evidence/data/fetchEvidenceFile';
import {assertFileSize, storeEvidenceFile} from '@/features/evidence/data/storeEvidenceFile';
import type {LocalFile, Services} from '@/services/types';
import {getEvidencePath} from '@/sync/evidenceJob';
import {
  type DocumentContent,
  type PageProgress,
  pageProgressEndpoint,
  readDocumentEndpoint,
} from '@aotoji/books/api/imports';
import type {Books} from '@aotoji/books/books';
import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import type {Evidence} from '@aotoji/books/records/evidence';

/** OCR of a 50-page scan takes minutes. */
const READ_DOCUMENT_TIMEOUT_MS = 300_000;
const PROGRESS_POLL_INTERVAL_MS = 500;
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

/** A file that was imported before keeps its one record. */
export function findImportedCopy(books: Books, {sha256}: Evidence): Evidence | undefined {
  return [...books.importBatches.values()]
    .map(batch => books.evidence.get(batch.evidenceId))
    .find(evidence => evidence?.sha256 === sha256);
}

export async function storeStatementFile(
  {services, userId}: FileContext,
  file: LocalFile,
): Promise<Evidence> {
  assertFileSize(file.byteCount);
  return storeEvidenceFile(services, userId, {...file, mime: await detectMime(services, file)});
}

/** The backend keeps the upload for an hour, and for good only once it is imported. */
export async function uploadStatementFile(
  {api, userId, books}: FileContext,
  evidence: Evidence,
): Promise<void> {
  if (books.evidence.has(evidence.id)) return;
  await api.uploadEvidence(evidence.id, getEvidencePath(userId, evidence), evidence.mime, {
    isTemporary: true,
  });
}

interface ReadingControl {
  signal: AbortSignal;
  /** Called with null when the backend starts to read, then with each scanned page. */
  onProgress: (progress: PageProgress | null) => void;
}

async function readUploadedFile(
  api: ApiClient,
  fileKey: string,
  {signal, onProgress}: ReadingControl,
): Promise<DocumentContent> {
  let isReading = true;
  async function pollProgress() {
    // A failed poll only delays the progress; the reading reports its own failure.
    const response = await api.call(pageProgressEndpoint, {fileKey}, {signal}).catch(() => null);
    if (isReading && response?.progress) onProgress(response.progress);
  }

  onProgress(null);
  const timer = setInterval(pollProgress, PROGRESS_POLL_INTERVAL_MS);
  try {
    return await api.call(
      readDocumentEndpoint,
      {fileKey},
      {signal, timeoutMs: READ_DOCUMENT_TIMEOUT_MS},
    );
  } finally {
    isReading = false;
    clearInterval(timer);
  }
}

/** CSV is read on the device; a PDF or image is uploaded and read by the backend. */
export async function readStatementFile(
  context: FileContext,
  evidence: Evidence,
  control: ReadingControl,
): Promise<DocumentContent> {
  const {api, userId} = context;
  const {files} = context.services;
  if (evidence.mime === 'text/csv') {
    const uri = await fetchEvidenceFile({files, api, userId}, evidence);
    return {kind: 'statement', table: parseCsvTable(await files.readBytes(uri))};
  }
  await uploadStatementFile(context, evidence);
  return readUploadedFile(api, evidence.id, control);
}
