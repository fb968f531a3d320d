import {memoizeByIdentity} from '../collections';
import type {StatementLayout} from './layout';
import {DITTO_MARK, getCell, type TableRow} from './table';

/** Why a row that was understood is no transaction. */
export type SkipReason =
  'note' | 'total' | 'balanceOnly' | 'zero' | 'laterInstalment' | 'billPayment' | 'points';

// The patterns are matched against text without spaces.
const TOTAL_LABEL =
  /([小合総累月]計|^[(【]?(\d+月分)?計|^(sub|grand)?total)(金?額)?(\(.{1,9}\)|[)】:])?$/i;
const TOTAL_WORD = /小計|合計|総計|累計|月計|総額|請求金?額|total/i;
const CARRY_OVER =
  /^(([前次翌先]|\d{1,4})(月|期|年度?|日|週|頁|ページ|葉)(より|から|へ)?の?)?繰り?越し?(金|残高|額|高)?$|^(繰|紛再)$|^(期首|期末|開始|月初|月末|前月末?|前日)?残高$|^(opening|closing|beginning|ending)balance$/i;
/** A card's own record of its bill being paid. */
const BILL_PAYMENT = /前回分?口座振替金額|^※.{0,20}リボ/;

/** `isDated`: the row has a date of its own, so a word such as 合計 may be part of a name. */
export function findSkipReason(
  row: TableRow,
  isDated: boolean,
  {mapping, issuer}: StatementLayout,
): SkipReason | null {
  const labels = row.cells.map(cell => cell.replace(/ /g, ''));
  if (labels.some(label => TOTAL_LABEL.test(label) || (!isDated && TOTAL_WORD.test(label))))
    return 'total';
  if (labels.some(label => CARRY_OVER.test(label))) return 'balanceOnly';
  if (labels.some(label => BILL_PAYMENT.test(label))) return 'billPayment';

  const rowText = row.cells.join('\t');
  if (issuer?.pointsPattern?.test(rowText)) return 'points';
  // The whole price is booked with the first instalment; later ones repeat its date and price.
  const instalmentText =
    /(?:払い?|分割\d+回) ?\(?(\d+)回目/.exec(rowText)?.[1] ??
    getCell(row, mapping.instalmentColumn);
  return parseInt(instalmentText, 10) > 1 ? 'laterInstalment' : null;
}

/** Joins a description that an unquoted comma split, in a format known to write one. */
export function joinSplitDescription(row: TableRow, {mapping, issuer}: StatementLayout): TableRow {
  const [column] = mapping.descriptionColumns;
  const tailPattern = issuer?.tailPattern;
  if (!tailPattern || column === undefined) return row;
  const {cells} = row;
  const tailIndex = cells.findIndex(
    (_, index) => index > column && tailPattern.test(cells.slice(index).join('\t')),
  );
  if (tailIndex < 0) return row;
  const description = cells.slice(column, tailIndex).filter(Boolean).join(', ');
  return {...row, cells: [...cells.slice(0, column), description, ...cells.slice(tailIndex)]};
}

/** An unquoted separator, as in 1,200, moves every later cell one column to the right. */
export function hasShiftedCells(row: TableRow, headerRow: TableRow | undefined): boolean {
  if (!headerRow || row.cells.length <= headerRow.cells.length) return false;
  return (
    row.cells.slice(headerRow.cells.length).some(cell => cell !== '') ||
    /(^|\t)\D?\d{1,3}\t\d{3}円?\t/.test(row.cells.join('\t'))
  );
}

/** Beside a column of yen or of local amounts, a currency column describes the latter instead. */
const findCurrencyColumn = memoizeByIdentity(({cells}: TableRow) =>
  cells.some(cell => /円|¥|JPY|現地|海外|外貨/i.test(cell))
    ? -1
    : cells.findIndex(cell => /^(通貨|currency)$/i.test(cell)),
);

/** "12.00" in a row of dollars must not become ¥12. */
export function isForeignAmount(row: TableRow, headerRow: TableRow | undefined): boolean {
  return (
    headerRow !== undefined &&
    /^(?!JPY)[A-Z]{3}$/i.test(getCell(row, findCurrencyColumn(headerRow)))
  );
}

/** Replaces 〃 with the cell above. A date's ditto mark is resolved later, to the last valid date. */
export function expandDittoMarks(
  rows: readonly TableRow[],
  {mapping}: StatementLayout,
): TableRow[] {
  let cellsAbove: readonly string[] = [];
  return rows.map(row => {
    const cells = row.cells.map((cell, column) =>
      DITTO_MARK.test(cell) && !mapping.dateColumns.includes(column)
        ? cellsAbove[column] || cell
        : cell,
    );
    cellsAbove = cells;
    return {...row, cells};
  });
}
