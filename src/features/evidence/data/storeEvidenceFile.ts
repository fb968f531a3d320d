import type {LocalFile, Services} from '@/services/types';
import {getEvidencePath} from '@/sync/evidenceJob';
import {StorageWriteError} from '@/sync/localBooks';
import {ApiError} from '@aotoji/books/api/errors';
import {LIMITS} from '@aotoji/books/limits';
import {
  type Evidence,
  type EvidenceMime,
  MAX_FILE_NAME_LENGTH,
} from '@aotoji/books/records/evidence';

/** Keeps an A4 page at the 200 dpi that scanner storage requires. */
const MAX_PHOTO_SIDE_PIXELS = 2400;

export function assertFileSize(byteCount: number | null): void {
  if (byteCount === 0) throw new ApiError('file_empty', 'File has 0 bytes');
  if (byteCount !== null && byteCount > LIMITS.evidenceBytes) {
    throw new ApiError(
      'file_too_large',
      `File has ${byteCount} bytes; the limit is ${LIMITS.evidenceBytes}`,
    );
  }
}

async function prepareFile(
  {images}: Services,
  {uri, mime}: LocalFile,
): Promise<{uri: string; mime: EvidenceMime}> {
  if (mime === 'application/pdf' || mime === 'text/csv') return {uri, mime};
  if (!mime.startsWith('image/'))
    throw new ApiError('file_unsupported', `Unsupported mime "${mime}"`);
  const resizedUri = await images
    .resizeToJpeg(uri, MAX_PHOTO_SIDE_PIXELS)
    .catch((cause: unknown) => {
      throw new ApiError('file_corrupt', `Image could not be decoded: ${String(cause)}`);
    });
  return {uri: resizedUri, mime: 'image/jpeg'};
}

/** Copies a file into the app's storage. Saving the returned record queues the upload. */
export async function storeEvidenceFile(
  services: Services,
  userId: string,
  file: LocalFile,
): Promise<Evidence> {
  assertFileSize(file.byteCount);
  const {uri, mime} = await prepareFile(services, file);
  const id = services.createId();
  const {sha256, byteCount} = await services.files
    .storeFile(uri, getEvidencePath(userId, {id, mime}))
    .catch((cause: unknown) => {
      throw new StorageWriteError(`File could not be stored: ${String(cause)}`);
    });
  assertFileSize(byteCount);
  return {
    id,
    mime,
    sha256,
    fileName: file.name.slice(0, MAX_FILE_NAME_LENGTH),
    capturedAt: new Date().toISOString(),
    extracted: null,
  };
}
