import {LIMITS} from '../limits';
import {sumYen} from '../yen';
import {verifyBalances} from './balances';
import type {StatementLayout} from './layout';
import {getBalanceYen} from './rowAmounts';
import type {ParsedRow} from './rowOutcome';

/** The oldest row of a list with balances may have no amount: nothing precedes it. */
export function findOpeningRow(datedRows: readonly ParsedRow[]): ParsedRow | undefined {
  const [firstRow] = datedRows;
  const lastRow = datedRows.at(-1);
  if (!firstRow?.date || !lastRow?.date) return undefined;
  if (firstRow.date === lastRow.date)
    return lastRow.amounts === 'amountMissing' ? lastRow : firstRow;
  return firstRow.date < lastRow.date ? firstRow : lastRow;
}

/** Gives each row without an amount the change of the running balance since the row before. */
export function fillAmountsFromBalances(
  parsedRows: readonly ParsedRow[],
  openingRow: ParsedRow | undefined,
  {mapping}: StatementLayout,
): ParsedRow[] {
  const datedRows = parsedRows.filter(({date}) => date !== null);
  if (openingRow !== datedRows[0]) datedRows.reverse();
  const previousRows = new Map(
    datedRows.map((datedRow, index) => [datedRow, datedRows[index - 1]]),
  );
  return parsedRows.map(parsedRow => {
    const previousRow = previousRows.get(parsedRow);
    if (parsedRow.amounts !== 'amountMissing' || !previousRow) return parsedRow;
    const balanceYen = getBalanceYen(parsedRow.row, mapping);
    const previousYen = getBalanceYen(previousRow.row, mapping);
    if (balanceYen === null || previousYen === null) return parsedRow;
    const changeYen = balanceYen - previousYen;
    if (changeYen === 0) return {...parsedRow, amounts: []};
    // Where the file has an amount column, an empty cell in it is reported and not computed.
    if (mapping.amountLayout !== 'balance') return parsedRow;
    if (Math.abs(changeYen) > LIMITS.amountYen) return {...parsedRow, amounts: 'amountTooLarge'};
    return {...parsedRow, amounts: [{changeYen, isReversal: false}]};
  });
}

/** Text placed by position or read by OCR is checked against the printed balances. */
export function listBalanceChecks(parsedRows: readonly ParsedRow[], {mapping}: StatementLayout) {
  return verifyBalances(
    parsedRows.map(({row, amounts}) => ({
      changeYen: Array.isArray(amounts) ? sumYen(amounts, amount => amount.changeYen) : 0,
      balanceYen: getBalanceYen(row, mapping),
    })),
  );
}
