import {LIMITS} from '../limits';
import type {Direction} from '../records/entry';
import type {ColumnMapping} from '../records/importPreset';
import {parseAmountText} from './amountText';
import {countBalanceAgreements} from './balances';
import type {StatementLayout} from './layout';
import {getCell, type TableRow} from './table';

/** Money out needs the bare word: 返品送料 and キャンセル料 are costs. */
export const REFUND_WORDS: Record<Direction, RegExp> = {
  in: /返品|返金|払い?戻|値引|割引|取り?消|キャンセル|refund|return/i,
  out: /(返品|返金|値引き?)( |$)/,
};

export interface RowAmount {
  /** Positive for money in; never 0. */
  changeYen: number;
  /** The figure was negative in a column that means the opposite direction. */
  isReversal: boolean;
}

/** An empty array is a row of 0 yen. A row with both an out and an in figure has two amounts. */
export type RowAmounts = RowAmount[] | 'amountMissing' | 'amountInvalid' | 'amountTooLarge';

export function parseDirectionText(cell: string): Direction | null {
  if (/^(振替)?(出金?|支出|支払い?|引出し?|経費|debit|dr|expense|payment|out)$/i.test(cell))
    return 'out';
  return /^(振替)?(入金?|収入|受取り?|預入れ?|売上|credit|cr|income|in)$/i.test(cell) ? 'in' : null;
}

export function getBalanceYen(row: TableRow, {balanceColumn}: ColumnMapping): number | null {
  return parseAmountText(getCell(row, balanceColumn));
}

/**
 * Some banks write withdrawals as "-12200" in the out column, whereas in a hand-kept sheet a minus
 * reverses the direction. The balance decides; failing that, a minus on every figure is no reversal.
 */
function isOutColumnNegated(
  rows: readonly TableRow[],
  {mapping, issuer}: StatementLayout,
): boolean {
  if (mapping.amountLayout !== 'split' || issuer?.accountKind === 'card') return false;
  const getYen = (row: TableRow, column: number | null) =>
    parseAmountText(getCell(row, column)) ?? 0;
  const outRows = rows.filter(row => getYen(row, mapping.outColumn) !== 0);
  const negativeRows = outRows.filter(row => getYen(row, mapping.outColumn) < 0);
  if (negativeRows.length === 0) return false;
  const countAgreements = (readOutYen: (yen: number) => number) =>
    countBalanceAgreements(
      rows.map(row => ({
        changeYen: getYen(row, mapping.inColumn) - readOutYen(getYen(row, mapping.outColumn)),
        balanceYen: getBalanceYen(row, mapping),
      })),
    );
  const balanceVote = countAgreements(Math.abs) - countAgreements(yen => yen);
  if (balanceVote !== 0) return balanceVote > 0;
  return (
    negativeRows.length === outRows.length &&
    !negativeRows.every(row => REFUND_WORDS.in.test(row.cells.join(' ')))
  );
}

/** A cell, and the direction that a positive figure in it means. */
interface AmountCell {
  text: string;
  direction: Direction;
  isSignIgnored?: boolean;
}

function parseAmountCells(cells: readonly AmountCell[]): RowAmounts {
  const filledCells = cells.filter(({text}) => text !== '');
  if (filledCells.length === 0) return 'amountMissing';
  const amounts: RowAmount[] = [];
  for (const {text, direction, isSignIgnored} of filledCells) {
    const parsedYen = parseAmountText(text);
    if (parsedYen === null) return 'amountInvalid';
    if (Math.abs(parsedYen) > LIMITS.amountYen) return 'amountTooLarge';
    const yen = isSignIgnored ? Math.abs(parsedYen) : parsedYen;
    if (yen !== 0) amounts.push({changeYen: direction === 'in' ? yen : -yen, isReversal: yen < 0});
  }
  return amounts;
}

function readSignedAmount(row: TableRow, {mapping, issuer}: StatementLayout): RowAmounts {
  const statedDirection = parseDirectionText(getCell(row, mapping.directionColumn));
  const amounts = parseAmountCells([
    {
      text:
        getCell(row, mapping.amountColumn) || getCell(row, issuer?.fallbackAmountColumn ?? null),
      direction: statedDirection ?? mapping.positiveDirection,
      // Beside 出金, a minus repeats the direction in a file whose minus means out.
      isSignIgnored: statedDirection === 'out' && mapping.positiveDirection === 'in',
    },
  ]);
  return Array.isArray(amounts) && mapping.positiveDirection === 'in'
    ? amounts.map(amount => ({...amount, isReversal: false}))
    : amounts;
}

/** The printed amounts of each row. The "balance" layout prints none. */
export function readRowAmounts(rows: readonly TableRow[], layout: StatementLayout): RowAmounts[] {
  const {amountLayout, outColumn, inColumn} = layout.mapping;
  if (amountLayout === 'signed') return rows.map(row => readSignedAmount(row, layout));
  if (amountLayout === 'balance') return rows.map(() => 'amountMissing');
  const isSignIgnored = isOutColumnNegated(rows, layout);
  return rows.map(row =>
    parseAmountCells([
      {text: getCell(row, outColumn), direction: 'out', isSignIgnored},
      {text: getCell(row, inColumn), direction: 'in'},
    ]),
  );
}
