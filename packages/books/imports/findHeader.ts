import {parseAmountText} from './amountText';
import {isDateText} from './dateText';
import {findHeaderRole} from './headerRoles';
import {MAX_PREAMBLE_ROWS, type TableRow} from './table';

type Row = Pick<TableRow, 'cells'>;

const MIN_HEADER_ROLE_COUNT = 2;

export function isValueText(cell: string): boolean {
  return isDateText(cell) || parseAmountText(cell) !== null;
}

/** Whether the row has a date and, in another cell, an amount. */
export function isTransactionLike({cells}: Row): boolean {
  const dateColumn = cells.findIndex(isDateText);
  return (
    dateColumn >= 0 &&
    cells.some((cell, column) => column !== dateColumn && parseAmountText(cell) !== null)
  );
}

function countHeaderRoles({cells}: Row): number {
  if (cells.some(isValueText)) return 0;
  const roles = new Set(cells.map(cell => findHeaderRole(cell)?.role));
  return [...roles].filter(role => role !== undefined && role !== 'ignored').length;
}

/** The index of the row that names the most kinds of column, or null if no row names two. */
export function findNamedHeaderIndex(rows: readonly Row[]): number | null {
  const roleCounts = rows.slice(0, MAX_PREAMBLE_ROWS).map(countHeaderRoles);
  const highestCount = Math.max(0, ...roleCounts);
  return highestCount >= MIN_HEADER_ROLE_COUNT ? roleCounts.indexOf(highestCount) : null;
}

/** Where the names are unknown, the header is a full row of text above the first transaction. */
export function findHeaderIndex(rows: readonly Row[]): number | null {
  const namedIndex = findNamedHeaderIndex(rows);
  if (namedIndex !== null) return namedIndex;
  const index = rows.slice(0, MAX_PREAMBLE_ROWS).findIndex(isTransactionLike) - 1;
  const names = rows[index]?.cells.filter(cell => cell !== '') ?? [];
  const valueCount = rows[index + 1]?.cells.filter(cell => cell !== '').length ?? 0;
  return index >= 0 && names.length >= valueCount && !names.some(isValueText) ? index : null;
}
