import {isTransactionLike} from './findHeader';
import type {StatementLayout} from './layout';
import type {RowAmount, RowAmounts} from './rowAmounts';
import type {RowDate} from './rowDates';
import {findSkipReason, hasShiftedCells, isForeignAmount, type SkipReason} from './rowFilters';
import {getCell, type TableRow} from './table';

export type UnreadReason =
  | Exclude<RowAmounts, RowAmount[]>
  | 'dateMissing'
  | 'dateInvalid'
  | 'foreignCurrency'
  | 'shiftedCells'
  | 'unbalancedQuote';

export interface ParsedRow extends RowDate {
  row: TableRow;
  amounts: RowAmounts;
}

export type RowOutcome =
  {date: string; amounts: RowAmount[]} | {skipReason: SkipReason} | {unreadReason: UnreadReason};

/** A line with another separator, or a line of a PDF that fits no column. */
const UNSPLIT_TRANSACTION = /^\d{1,4}[/.-]\d{1,2}[/.\d-]*[ ,;|].*[ ,;|"]\D?\d[\d,]+円?("|$|[ ,;|])/;

function getUndatedRowOutcome(
  {row, state, amounts}: ParsedRow,
  previousDate: string | null,
  {mapping}: StatementLayout,
): RowOutcome {
  if (!Array.isArray(amounts)) {
    if (isTransactionLike(row) || UNSPLIT_TRANSACTION.test(row.cells[0]?.slice(0, 200) ?? ''))
      return {unreadReason: 'shiftedCells'};
    if (state === 'ditto') return {unreadReason: amounts};
    const hasFigure = [mapping.amountColumn, mapping.outColumn, mapping.inColumn].some(column =>
      /\d/.test(getCell(row, column)),
    );
    return hasFigure ? {unreadReason: amounts} : {skipReason: 'note'};
  }
  if (amounts.length === 0) return {skipReason: 'zero'};
  if (state === 'invalid') return {unreadReason: 'dateInvalid'};
  const isDescribed = mapping.descriptionColumns.some(column => getCell(row, column) !== '');
  if (state === 'empty' && !isDescribed) return {skipReason: 'total'};
  return previousDate === null ? {unreadReason: 'dateMissing'} : {date: previousDate, amounts};
}

/** `previousDate` is the date that a row without its own takes, or null if it may take none. */
export function getRowOutcome(
  parsedRow: ParsedRow,
  previousDate: string | null,
  headerRow: TableRow | undefined,
  layout: StatementLayout,
): RowOutcome {
  const {row, state, date, amounts} = parsedRow;
  if (row.isMalformed) return {unreadReason: 'unbalancedQuote'};
  const skipReason = findSkipReason(row, state === 'valid' || state === 'ditto', layout);
  if (skipReason) return {skipReason};
  if (Array.isArray(amounts) && hasShiftedCells(row, headerRow))
    return {unreadReason: 'shiftedCells'};
  if (date !== null && isForeignAmount(row, headerRow)) return {unreadReason: 'foreignCurrency'};
  if (date === null) return getUndatedRowOutcome(parsedRow, previousDate, layout);
  if (Array.isArray(amounts)) return amounts.length > 0 ? {date, amounts} : {skipReason: 'zero'};
  return {unreadReason: amounts};
}
