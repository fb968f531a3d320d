import type {Direction} from '../records/entry';
import {sumYen} from '../yen';
import {verifyBalances} from './balances';
import {isTransactionLike} from './findHeader';
import type {StatementLayout} from './layout';
import {
  getBalanceYen,
  readRowAmounts,
  REFUND_WORDS,
  type RowAmount,
  type RowAmounts,
} from './rowAmounts';
import {type DateQuestions, readRowDates, type RowDate} from './rowDates';
import {describeRow, type RowDescription} from './rowDescription';
import {findSkipReason, hasShiftedCells, joinSplitDescription, type SkipReason} from './rowFilters';
import {formatRowText, getCell, type Table, type TableRow} from './table';

export interface StatementRow extends RowDescription {
  line: number;
  date: string;
  amountYen: number;
  direction: Direction;
  /** Reverses an earlier payment or receipt. */
  isRefund: boolean;
  /** The date was assumed, or a figure was read with low confidence or contradicts the balance. */
  isDoubtful: boolean;
}

export type UnreadReason =
  | Exclude<RowAmounts, RowAmount[]>
  | 'dateMissing'
  | 'dateInvalid'
  | 'shiftedCells'
  | 'unbalancedQuote';

export interface OmittedLine<Reason> {
  line: number;
  text: string;
  reason: Reason;
}

/** Each row below the header is in exactly one list, unless an answer is needed first. */
export interface Statement extends DateQuestions {
  rows: StatementRow[];
  unreadLines: OmittedLine<UnreadReason>[];
  skippedLines: OmittedLine<SkipReason>[];
}

interface ParsedRow extends RowDate {
  row: TableRow;
  amounts: RowAmounts;
}

type RowOutcome =
  {date: string; amounts: RowAmount[]} | {skipReason: SkipReason} | {unreadReason: UnreadReason};

/** A line with another separator, or a line of a PDF that fits no column. */
const UNSPLIT_TRANSACTION = /^\d{1,4}[/.-]\d{1,2}[/.\d-]*[ ,;|].*[ ,;|"]\D?\d[\d,]+円?("|$|[ ,;|])/;

function judgeUndatedRow(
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

function judgeRow(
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
  if (date === null) return judgeUndatedRow(parsedRow, previousDate, layout);
  if (Array.isArray(amounts)) return amounts.length > 0 ? {date, amounts} : {skipReason: 'zero'};
  return {unreadReason: amounts};
}

/** The oldest row of a list with balances may have no amount: nothing precedes it. */
function findOpeningRow(datedRows: readonly ParsedRow[]): ParsedRow | undefined {
  const [firstRow] = datedRows;
  const lastRow = datedRows.at(-1);
  if (!firstRow?.date || !lastRow?.date) return undefined;
  if (firstRow.date === lastRow.date)
    return lastRow.amounts === 'amountMissing' ? lastRow : firstRow;
  return firstRow.date < lastRow.date ? firstRow : lastRow;
}

/** Gives each row without an amount the change of the running balance since the row before. */
function fillAmountsFromBalances(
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
    return mapping.amountLayout === 'balance'
      ? {...parsedRow, amounts: [{changeYen, isReversal: false}]}
      : parsedRow;
  });
}

/** Text placed by position or read by OCR is checked against the printed balances. */
function listBalanceChecks(parsedRows: readonly ParsedRow[], {mapping}: StatementLayout) {
  return verifyBalances(
    parsedRows.map(({row, amounts}) => ({
      changeYen: Array.isArray(amounts) ? sumYen(amounts, amount => amount.changeYen) : 0,
      balanceYen: getBalanceYen(row, mapping),
    })),
  );
}

/** Reads the rows below the header. `today` serves only to tell 26/03/02 from 2002-03-26. */
export function readStatement(table: Table, layout: StatementLayout, today: string): Statement {
  const bodyIndex = (layout.headerIndex ?? -1) + 1;
  const headerRow = table.rows[bodyIndex - 1];
  const bodyRows = table.rows.slice(bodyIndex).map(row => joinSplitDescription(row, layout));
  const {dates, ...questions} = readRowDates(
    bodyRows,
    table.rows.slice(0, bodyIndex),
    layout,
    today,
  );
  const statement: Statement = {...questions, rows: [], unreadLines: [], skippedLines: []};
  if (questions.isAnswerNeeded) return statement;

  const amountsByRow = readRowAmounts(bodyRows, layout);
  const printedRows = bodyRows.map((row, index): ParsedRow => ({
    row,
    ...(dates[index] ?? {state: 'empty', date: null}),
    amounts: amountsByRow[index] ?? 'amountMissing',
  }));
  const openingRow = findOpeningRow(printedRows.filter(({date}) => date !== null));
  const parsedRows = fillAmountsFromBalances(printedRows, openingRow, layout);
  const balanceChecks = table.source === 'csv' ? [] : listBalanceChecks(parsedRows, layout);
  const hasTopupColumn = /チャージ/.test(
    headerRow ? getCell(headerRow, layout.mapping.inColumn) : '',
  );
  const omitsRepeatedDates = layout.issuer ? layout.issuer.hasUndatedRows : table.source === 'csv';

  let previousDate: string | null = null;
  for (const [index, parsedRow] of parsedRows.entries()) {
    const {row, state} = parsedRow;
    const isOpeningBalance =
      parsedRow === openingRow &&
      parsedRow.amounts === 'amountMissing' &&
      getBalanceYen(row, layout.mapping) !== null;
    const outcome: RowOutcome = isOpeningBalance
      ? {skipReason: 'balanceOnly'}
      : judgeRow(
          parsedRow,
          state === 'ditto' || omitsRepeatedDates ? previousDate : null,
          headerRow,
          layout,
        );
    previousDate = parsedRow.date ?? previousDate;
    const {line} = row;
    if ('skipReason' in outcome) {
      statement.skippedLines.push({line, text: formatRowText(row), reason: outcome.skipReason});
    } else if ('unreadReason' in outcome) {
      statement.unreadLines.push({line, text: formatRowText(row), reason: outcome.unreadReason});
      // A ditto mark below an unreadable date must not take the date from further up.
      if (outcome.unreadReason === 'dateInvalid') previousDate = null;
    } else {
      const isDateAssumed = state === 'empty' && !layout.issuer;
      const isDoubtful = isDateAssumed || row.isDoubtful === true || balanceChecks[index] === false;
      for (const {changeYen, isReversal} of outcome.amounts) {
        const direction = changeYen > 0 ? 'in' : 'out';
        const description = describeRow(row, direction, layout, hasTopupColumn && changeYen > 0);
        statement.rows.push({
          ...description,
          line,
          date: outcome.date,
          amountYen: Math.abs(changeYen),
          direction,
          isRefund: isReversal || REFUND_WORDS[direction].test(description.description),
          isDoubtful,
        });
      }
    }
  }
  return statement;
}
