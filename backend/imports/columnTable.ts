import {parseAmountText} from '@aotoji/books/imports/amountText';
import {isDateText} from '@aotoji/books/imports/dateText';
import {findNamedHeaderIndex, isValueText} from '@aotoji/books/imports/findHeader';
import {findHeaderRole} from '@aotoji/books/imports/headerRoles';
import {formatRowText, type TableRow} from '@aotoji/books/imports/table';
import {MAX_COLUMN_COUNT} from '@aotoji/books/records/importPreset';
import {groupBy} from '@aotoji/books/collections';
import type {TextSpan} from '../reader/types';
import {getRightEdge, hasDoubtfulFigure, joinSpanTexts, type TextLine} from './textLines';

/** In line heights: a full-width space, with a margin. */
const MAX_PHRASE_GAP = 1.2;
const MIN_HEADERLESS_ROW_COUNT = 3;
/** A date may be spaced out, as in "2026 年 3 月 2 日". */
const MAX_DATE_WORD_COUNT = 6;

function measureText(text: string): number {
  return text.length + text.replace(/[ -~]/g, '').length;
}

/** One span can cover several columns, so it is cut at its spaces by estimated character widths. */
function splitWords(span: TextSpan): TextSpan[] {
  const unitWidth = span.width / measureText(span.text);
  return [...span.text.matchAll(/\S+/g)].map(({0: text, index}) => ({
    ...span,
    text,
    x: span.x + measureText(span.text.slice(0, index)) * unitWidth,
    width: measureText(text) * unitWidth,
  }));
}

function findColumn(word: TextSpan, headings: readonly TextSpan[]): number {
  const overlaps = headings.map(
    heading => Math.min(getRightEdge(word), getRightEdge(heading)) - Math.max(word.x, heading.x),
  );
  const nearestColumn = overlaps.indexOf(Math.max(...overlaps));
  if (Math.max(...overlaps) > 0 || parseAmountText(word.text) === null) return nearestColumn;
  // Figures are aligned right, so they can end up beyond their heading but never before it.
  return Math.max(
    0,
    headings.findLastIndex(heading => heading.x < word.x),
  );
}

function continuesPhrase(previousWord: TextSpan | undefined, word: TextSpan): boolean {
  return (
    previousWord !== undefined &&
    word.x - getRightEdge(previousWord) < word.height * MAX_PHRASE_GAP &&
    (word.text === '円' || (!isValueText(previousWord.text) && !isValueText(word.text)))
  );
}

function arrangeInColumns({line, spans}: TextLine, headings: readonly TextSpan[]): TableRow {
  const wordsByColumn = headings.map((): TextSpan[] => []);
  const words = spans.flatMap(splitWords);
  let column = 0;
  for (const [index, word] of words.entries()) {
    const startsAtHeading = headings.some(({x}) => Math.abs(x - word.x) < word.height / 3);
    if (startsAtHeading || !continuesPhrase(words[index - 1], word))
      column = findColumn(word, headings);
    wordsByColumn[column]?.push(word);
  }
  return {line, cells: wordsByColumn.map(joinSpanTexts), isDoubtful: hasDoubtfulFigure(spans)};
}

function findHeaderLine(pageLines: readonly TextLine[]): TextLine | undefined {
  const headerLine = pageLines[findNamedHeaderIndex(pageLines) ?? -1];
  const roles = headerLine?.cells.map(cell => findHeaderRole(cell)?.role) ?? [];
  return roles.includes('date') || roles.includes('day') ? headerLine : undefined;
}

/** Text around the table goes into one title row, where the year of its dates is looked for. */
function createTitleRow(lines: readonly TextLine[], tableRows: readonly TableRow[]): TableRow {
  const tableLines = new Set(tableRows.map(row => row.line));
  const otherLines = lines.filter(({line}) => !tableLines.has(line));
  return {line: 1, cells: [otherLines.map(formatRowText).join(' | ')]};
}

/** Reads a table under a row of column names. Each word goes to the heading above it. */
export function readHeadedRows(lines: readonly TextLine[]): TableRow[] | null {
  const pages = [...groupBy(lines, line => line.pageIndex).values()];
  const headerLines = pages.map(findHeaderLine);
  const [header] = headerLines
    .filter(headerLine => headerLine !== undefined)
    .sort((left, right) => right.cells.length - left.cells.length);
  if (!header || header.cells.length > MAX_COLUMN_COUNT) return null;
  const rows = pages
    .flatMap((pageLines, pageIndex) => {
      const pageHeader = headerLines[pageIndex];
      const isRepeated = pageHeader?.cells.length === header.cells.length;
      return pageLines
        .filter(({line}) => !isRepeated || line > pageHeader.line)
        .map(textLine => arrangeInColumns(textLine, (isRepeated ? pageHeader : header).spans));
    })
    .filter(({cells}) => cells.filter(Boolean).length > 1 && cells.some(isValueText));
  if (rows.length === 0) return null;
  return [createTitleRow(lines, rows), {line: header.line, cells: header.cells}, ...rows];
}

/** Splits "DATE TEXT AMOUNT…" into cells, or returns null if the line starts with no date. */
function splitDatedLine({line, spans}: TextLine): TableRow | null {
  const words = joinSpanTexts(spans).replace(/ 円/g, '円').split(' ');
  const dateWordCount =
    words
      .slice(0, MAX_DATE_WORD_COUNT)
      .findLastIndex((_, index) => isDateText(words.slice(0, index + 1).join(' '))) + 1;
  if (dateWordCount === 0 || dateWordCount === words.length) return null;
  const textEnd = Math.max(
    dateWordCount,
    words.findLastIndex(word => parseAmountText(word) === null) + 1,
  );
  const cells = [
    words.slice(0, dateWordCount).join(' '),
    words.slice(dateWordCount, textEnd).join(' '),
    ...words.slice(textEnd),
  ];
  return {line, cells: cells.slice(0, MAX_COLUMN_COUNT), isDoubtful: hasDoubtfulFigure(spans)};
}

/** Reads a list without column names, such as a cropped screenshot. */
export function readHeaderlessRows(lines: readonly TextLine[]): TableRow[] | null {
  const rows = lines.map(splitDatedLine).filter(row => row !== null);
  const amountRowCount = rows.filter(({cells}) => cells.length > 2).length;
  return amountRowCount >= MIN_HEADERLESS_ROW_COUNT ? [createTitleRow(lines, rows), ...rows] : null;
}
