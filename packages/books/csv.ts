import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
/** Japanese Excel also evaluates the full-width forms. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** CSV for spreadsheets. Pass amounts as numbers: text that looks like a formula is escaped. */
export function formatCsv(rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_START})}\r\n`;
}
