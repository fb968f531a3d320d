import type {Direction} from '../records/entry';
import type {ColumnMapping} from '../records/importPreset';
import {parseAmountText} from './amountText';
import {countBalanceAgreements} from './balances';
import {isDateText} from './dateText';
import {parseDirectionText, REFUND_WORDS} from './rowAmounts';
import {getCell, listColumns, type TableRow} from './table';

// What a column holds, judged by its cells. `rows` is a sample of the rows below the header.

const MAX_AMOUNT_CANDIDATES = 6;

function listValues(rows: readonly TableRow[], column: number): string[] {
  return rows.map(row => getCell(row, column)).filter(cell => cell !== '');
}

function getAmount(row: TableRow, column: number | null): number {
  return parseAmountText(getCell(row, column)) ?? 0;
}

function isMostly(values: readonly string[], isMatch: (value: string) => boolean): boolean {
  return values.filter(isMatch).length * 2 > values.length;
}

function isAmountText(cell: string): boolean {
  return parseAmountText(cell) !== null;
}

/** The first item with the highest positive score. */
function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  const highestScore = Math.max(0, ...scores);
  return highestScore > 0 ? items[scores.indexOf(highestScore)] : undefined;
}

export function inferDateColumn(rows: readonly TableRow[]): number | undefined {
  return findBest(listColumns(rows), column => listValues(rows, column).filter(isDateText).length);
}

/** The column with the most varied text. */
export function inferDescriptionColumn(rows: readonly TableRow[]): number | undefined {
  return findBest(
    listColumns(rows),
    column =>
      new Set(listValues(rows, column).filter(cell => !isAmountText(cell) && !isDateText(cell)))
        .size,
  );
}

export function inferDirectionColumn(rows: readonly TableRow[]): number | undefined {
  return listColumns(rows).find(column =>
    isMostly(
      rows.map(row => getCell(row, column)),
      cell => parseDirectionText(cell) !== null,
    ),
  );
}

export function isTextColumn(rows: readonly TableRow[], column: number): boolean {
  return isMostly(listValues(rows, column), cell => !/\d/.test(cell));
}

function countAgreements(
  rows: readonly TableRow[],
  {outColumn, inColumn, balanceColumn}: Record<`${'out' | 'in' | 'balance'}Column`, number | null>,
): number {
  return countBalanceAgreements(
    rows.map(row => ({
      changeYen: getAmount(row, inColumn) - getAmount(row, outColumn),
      balanceYen: parseAmountText(getCell(row, balanceColumn)),
    })),
  );
}

/** What a positive amount means, where the running balance shows it. */
export function inferDirectionFromBalance(
  rows: readonly TableRow[],
  amountColumn: number,
  balanceColumn: number | null,
): Direction | undefined {
  return findBest<Direction>(['out', 'in'], direction =>
    countAgreements(rows, {
      outColumn: direction === 'out' ? amountColumn : null,
      inColumn: direction === 'in' ? amountColumn : null,
      balanceColumn,
    }),
  );
}

/** The share of rows that are negative and not described as a refund. */
export function measureNegativeShare(rows: readonly TableRow[], amountColumn: number): number {
  const negativeCount = rows.filter(
    row => getAmount(row, amountColumn) < 0 && !REFUND_WORDS.in.test(row.cells.join(' ')),
  ).length;
  return negativeCount / Math.max(1, rows.length);
}

/** Row numbers, identifiers and codes are numeric too. */
function isMoneyColumn(rows: readonly TableRow[], column: number): boolean {
  const values = listValues(rows, column);
  const amounts = rows.map(row => getAmount(row, column));
  const isSequence =
    amounts.length > 1 &&
    amounts.slice(1).every((amount, index) => Math.abs(amount - (amounts[index] ?? 0)) === 1);
  return (
    !isSequence &&
    isMostly(
      values,
      cell => isAmountText(cell) && !/^0\d|^\d{10}/.test(cell) && !isDateText(cell),
    ) &&
    amounts.some(amount => Math.abs(amount) > 12)
  );
}

/** Finds the amounts among unnamed columns: by a running balance, else by which cells are filled. */
export function inferAmountColumns(rows: readonly TableRow[]): Partial<ColumnMapping> {
  const columns = listColumns(rows)
    .filter(column => isMoneyColumn(rows, column))
    .slice(0, MAX_AMOUNT_CANDIDATES);
  const exclusivePairs = columns
    .flatMap(outColumn => columns.map(inColumn => ({outColumn, inColumn})))
    .filter(({outColumn, inColumn}) =>
      rows.every(row => getAmount(row, outColumn) === 0 || getAmount(row, inColumn) === 0),
    );
  const singleColumns = columns.flatMap(column => [
    {outColumn: column, inColumn: null},
    {outColumn: null, inColumn: column},
  ]);
  const layouts = [...exclusivePairs, ...singleColumns];
  const balancedLayout = findBest(
    layouts.flatMap(layout => columns.map(balanceColumn => ({...layout, balanceColumn}))),
    layout => countAgreements(rows, layout) * 2 - (rows.length - 1),
  );
  const layout = balancedLayout ?? layouts[0];
  if (!layout) return {};
  const balanceColumn = balancedLayout?.balanceColumn ?? null;
  return layout.outColumn !== null && layout.inColumn !== null
    ? {amountLayout: 'split', ...layout, balanceColumn}
    : {amountLayout: 'signed', amountColumn: layout.outColumn ?? layout.inColumn, balanceColumn};
}
