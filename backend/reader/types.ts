import type {PageProgress} from '@aotoji/books/api/imports';
import type {EvidenceMime} from '@aotoji/books/records/evidence';
import type {ReceiptReading} from '@aotoji/books/records/receiptReading';

export interface DocumentFile {
  content: Uint8Array;
  mime: EvidenceMime;
}

/** A run of text on an upright page. The origin is the top left corner, in the page's units. */
export interface TextSpan {
  /** NFKC-normalized. */
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** 1 for a PDF's text layer. */
  confidence: number;
}

export interface TextPage {
  width: number;
  height: number;
  spans: TextSpan[];
}

export interface ReadPagesOptions {
  signal?: AbortSignal;
  /** Awaited before each PDF page that needs OCR. */
  onScannedPage?: (progress: PageProgress) => Promise<void>;
}

/**
 * Reads images and PDFs off the request thread. Both methods reject with an ApiError:
 * file_corrupt, file_unsupported, image_too_large, pdf_too_long, pdf_encrypted or server_busy.
 */
export interface DocumentReader {
  readReceipt(file: DocumentFile): Promise<ReceiptReading>;
  /** All text, from the text layer where a page has one and by OCR otherwise. */
  readPages(file: DocumentFile, options?: ReadPagesOptions): Promise<TextPage[]>;
  close(): Promise<void>;
}
