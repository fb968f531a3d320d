import {buildDate} from '../dates';
import {type DateOrderQuestion, detectDateOrder} from './dateOrder';
import {type DateParts, parseDateText, replaceEraYears} from './dateText';
import type {StatementLayout} from './layout';
import {resolveYears} from './missingYears';
import {DITTO_MARK, formatRowText, getCell, type TableRow} from './table';

export interface RowDate {
  /** How the date cell is filled. */
  state: 'valid' | 'ditto' | 'empty' | 'invalid';
  date: string | null;
}

export interface DateQuestions {
  /** Set where the dates can be read in more than one order. */
  dateOrderQuestion: DateOrderQuestion | null;
  /** No row prints a year, so it comes from the title, the print date or the user. */
  isYearless: boolean;
  /** The rows cannot be dated until the user gives the order or the year. */
  isAnswerNeeded: boolean;
}

/** A ledger writes the year and the month only when they change, or only in its title. */
function listDateTexts(
  rows: readonly TableRow[],
  dateColumns: readonly number[],
  titleText: string,
): string[] {
  const titleMonth = /(\d{4} ?年 ?)?\d{1,2} ?月(?! ?\d)/.exec(replaceEraYears(titleText))?.[0];
  const dayColumn = dateColumns.at(-1) ?? null;
  let leadingParts: string[] = [];
  return rows.map(row => {
    const dayText = getCell(row, dayColumn);
    if (!/^\d{1,2}日?$/.test(dayText)) return dayText;
    if (dateColumns.length === 1) return (titleMonth ?? '') + dayText;
    leadingParts = dateColumns
      .slice(0, -1)
      .map((column, index) =>
        /\d/.test(getCell(row, column)) ? getCell(row, column) : (leadingParts[index] ?? ''),
      );
    return [...leadingParts, dayText].join('/');
  });
}

function getUndatedState(dateText: string): RowDate['state'] {
  if (dateText === '') return 'empty';
  return DITTO_MARK.test(dateText) ? 'ditto' : 'invalid';
}

/** The date of each of `rows`. `titleRows` are those above the header. */
export function readRowDates(
  rows: readonly TableRow[],
  titleRows: readonly TableRow[],
  {mapping, issuer, latestYear}: StatementLayout,
  today: string,
): DateQuestions & {dates: RowDate[]} {
  const titleText = titleRows.map(formatRowText).join('\n');
  const dateTexts = listDateTexts(rows, mapping.dateColumns, titleText);
  // Known issuers write the year first. Only a spreadsheet's rewrite, in four digits, may differ.
  const detection = detectDateOrder(
    issuer ? dateTexts.filter(text => /\d{4}/.test(text)) : dateTexts,
    today,
  );
  const dateOrderQuestion = detection.question;
  const order = mapping.dateOrder ?? detection.order;

  const partsByText = new Map(
    [...new Set(dateTexts)].map(text => [text, parseDateText(text, order)]),
  );
  const datedRows = dateTexts.flatMap((text, index): (DateParts & {index: number})[] => {
    const parts = partsByText.get(text);
    return parts ? [{...parts, index}] : [];
  });
  const footerRows = rows.filter((_, index) => !partsByText.get(dateTexts[index] ?? ''));
  const years = resolveYears(
    datedRows,
    [titleText, ...footerRows.map(formatRowText)].join('\n'),
    latestYear,
  );

  const dates = dateTexts.map((text): RowDate => ({state: getUndatedState(text), date: null}));
  for (const [position, {index, month, day}] of datedRows.entries()) {
    const year = years?.[position];
    const date = year === undefined ? null : buildDate(year, month, day);
    if (date !== null) dates[index] = {state: 'valid', date};
  }
  return {
    dates,
    dateOrderQuestion,
    isYearless: datedRows.length > 0 && datedRows.every(({year}) => year === null),
    isAnswerNeeded: years === null || (dateOrderQuestion !== null && mapping.dateOrder === null),
  };
}
