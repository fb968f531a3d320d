import {ApiError} from '@aotoji/books/api/errors';
import {LIMITS} from '@aotoji/books/limits';
import {type EvidenceMime, evidenceMimeSchema} from '@aotoji/books/records/evidence';
import sharp from 'sharp';

/** PDF readers accept a header anywhere in the first kilobyte. */
const PDF_HEADER_SEARCH_BYTES = 1024;

/** Determines a file's type from its content. CSV has no signature, so it must be declared. */
export async function identifyFile(content: Buffer, declaredMime?: string): Promise<EvidenceMime> {
  if (content.length === 0) throw new ApiError('file_empty', 'File has 0 bytes');
  if (content.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-')) return 'application/pdf';
  if (declaredMime === 'text/csv') return declaredMime;

  const {format, width, height} = await sharp(content, {limitInputPixels: false})
    .metadata()
    .catch(() => {
      throw new ApiError('file_corrupt', 'File is not a readable JPEG, PNG, WebP or PDF');
    });
  const mime = evidenceMimeSchema.safeParse(`image/${format}`).data;
  if (!mime) throw new ApiError('file_unsupported', `Image format "${format}" is not supported`);
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(
      'image_too_large',
      `Image is ${width}x${height}; the limit is ${LIMITS.imagePixels} pixels`,
    );
  }
  return mime;
}
