import type {Direction} from '../records/entry';
import type {StatementLayout} from './layout';
import {getBalanceYen, readRowAmounts, REFUND_WORDS} from './rowAmounts';
import {fillAmountsFromBalances, findOpeningRow, listBalanceChecks} from './rowBalances';
import {type DateQuestions, readRowDates} from './rowDates';
import {describeRow, type RowDescription} from './rowDescription';
import {expandDittoMarks, joinSplitDescription, type SkipReason} from './rowFilters';
import {getRowOutcome, type ParsedRow, type RowOutcome, type UnreadReason} from './rowOutcome';
import {formatRowText, getCell, type Table} from './table';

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

/** Reads the rows below the header. `today` serves only to tell 26/03/02 from 2002-03-26. */
export function readStatement(table: Table, layout: StatementLayout, today: string): Statement {
  const bodyIndex = (layout.headerIndex ?? -1) + 1;
  const headerRow = table.rows[bodyIndex - 1];
  const bodyRows = expandDittoMarks(table.rows.slice(bodyIndex), layout).map(row =>
    joinSplitDescription(row, layout),
  );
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
      : getRowOutcome(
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
