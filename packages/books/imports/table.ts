import {z} from 'zod';

const tableRowSchema = z.object({
  /** The 1-based line of the file on which the row starts. */
  line: z.int().min(1),
  /** Each normalized by normalizeCell. */
  cells: z.array(z.string()),
  /** A quote is unbalanced, so the cells are not split correctly. */
  isMalformed: z.boolean().optional(),
  /** OCR read a figure of the row with low confidence. */
  isDoubtful: z.boolean().optional(),
});
export type TableRow = z.infer<typeof tableRowSchema>;

/** The non-blank rows of a CSV file, or the text lines of a PDF or image arranged in columns. */
export const tableSchema = z.object({
  source: z.enum(['csv', 'pdf', 'image']),
  rows: z.array(tableRowSchema),
});
export type Table = z.infer<typeof tableSchema>;

/** A header is expected within this many non-blank rows. */
export const MAX_PREAMBLE_ROWS = 50;
export const DITTO_MARK = /^(〃|同上|同日|同|々|"|''|′′|↑)$/;

// eslint-disable-next-line no-control-regex -- Control characters are what it removes.
const BLANK_CHARACTERS = /[\s\u0000-\u001f\u007f\u200b]+/g;

/** A damaged UTF-16 file can hold an unpaired one, which cannot be stored. */
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g;

/** NFKC on one line, with one kind of hyphen and bank-style voicing marks (ト゛) combined. */
export function normalizeCell(text: string): string {
  return text
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd'))
    .normalize('NFKC')
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(BLANK_CHARACTERS, ' ')
    .trim();
}

/** Returns "" for an unmapped column and for "-", which some issuers write for an empty cell. */
export function getCell({cells}: Pick<TableRow, 'cells'>, column: number | null): string {
  const cell = column === null ? '' : (cells[column] ?? '');
  return /^[-ー]+$/.test(cell) ? '' : cell;
}

export function listColumns(rows: readonly TableRow[]): number[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({length: columnCount}, (_, column) => column);
}

export function formatRowText({cells}: Pick<TableRow, 'cells'>): string {
  return cells.filter(cell => cell !== '').join(' ');
}

/** Never splits a surrogate pair, which PostgreSQL would reject. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
