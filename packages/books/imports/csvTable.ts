import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {ApiError} from '../api/errors';
import {LIMITS} from '../limits';
import {MAX_COLUMN_COUNT} from '../records/importPreset';
import {isDateText} from './dateText';
import {findHeaderRole} from './headerRoles';
import {MAX_PREAMBLE_ROWS, normalizeCell, type Table, type TableRow} from './table';

const DELIMITERS = [',', '\t', ';', '|'];
const SAMPLE_CHARACTER_COUNT = 10_000;
const MAX_CELL_LENGTH = 2 * LIMITS.descriptionLength;
/** Blank lines included: a spreadsheet may save every row of its sheet. */
const MAX_LINE_COUNT = 2 ** 20 + 1;
/** ZIP (xlsx, numbers, ods) and OLE (xls, and any password-protected workbook). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
// eslint-disable-next-line no-control-regex -- Binary files are told by their control characters.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u0019]/g;
const MAX_CONTROL_CHARACTER_SHARE = 0.01;

function decodeText(bytes: Uint8Array): string {
  if (
    WORKBOOK_SIGNATURES.some(signature => signature.every((byte, index) => bytes[index] === byte))
  )
    throw new ApiError('statement_workbook', 'File is a workbook or an archive, not CSV');
  // With every encoding as a candidate, half-width kana is taken for EUC-JP.
  const encoding = Encoding.detect(bytes, ['UTF16', 'UTF8', 'SJIS']);
  const text = encoding && Encoding.convert(bytes, {from: encoding, to: 'UNICODE', type: 'string'});
  if (text === false || isBinary(text.slice(0, SAMPLE_CHARACTER_COUNT)))
    throw new ApiError('statement_not_text', 'File is not UTF-8, UTF-16 or Shift_JIS text');
  return text.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
}

function isBinary(sample: string): boolean {
  const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  return controlCount > sample.length * MAX_CONTROL_CHARACTER_SHARE;
}

/** The one that isolates the most dates and column names. Title rows defeat papaparse's guess. */
function detectDelimiter(sample: string): string | undefined {
  const scores = DELIMITERS.map(
    delimiter =>
      Papa.parse<string[]>(sample, {
        delimiter,
        preview: MAX_PREAMBLE_ROWS,
        skipEmptyLines: 'greedy',
      })
        .data.flatMap(cells => (cells.length > 1 ? cells.map(normalizeCell) : []))
        .filter(cell => isDateText(cell) || findHeaderRole(cell) !== undefined).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Throws an ApiError that names the cause if the bytes are no table within the limits. */
export function parseCsvTable(bytes: Uint8Array): Table {
  const text = bytes.length === 0 ? '' : decodeText(bytes);
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_CHARACTER_COUNT));
  const format = {delimiter, newline: '\n'} as const;
  const rows: TableRow[] = [];

  function addRow(line: number, rawCells: readonly string[], isMalformed: boolean): void {
    if (rawCells.length > MAX_COLUMN_COUNT)
      throw new ApiError('statement_too_wide', `Line ${line} has over ${MAX_COLUMN_COUNT} cells`);
    const cells = rawCells.map(cell => normalizeCell(cell.slice(0, MAX_CELL_LENGTH)));
    if (cells.some(cell => cell !== '')) rows.push({line, cells, isMalformed});
    assertRowCount(line > MAX_LINE_COUNT ? line : rows.length - MAX_PREAMBLE_ROWS);
  }

  let line = 1;
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    ...format,
    step({data, errors, meta}) {
      const lineTexts = text.slice(rowOffset, meta.cursor).replace(/\n$/, '').split('\n');
      if (errors.length === 0) {
        addRow(line, data, false);
      } else {
        // An unbalanced quote takes in the following lines, so each is parsed again on its own.
        for (const [index, lineText] of lineTexts.entries()) {
          const result = Papa.parse<string[]>(lineText, format);
          addRow(line + index, result.data[0] ?? [], result.errors.length > 0);
        }
      }
      line += lineTexts.length;
      rowOffset = meta.cursor;
    },
  });
  if (rows.length === 0) throw new ApiError('file_empty', 'File has no non-blank row');
  return {source: 'csv', rows};
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.statementRows)
    throw new ApiError('statement_too_long', `File has more than ${LIMITS.statementRows} rows`);
}
