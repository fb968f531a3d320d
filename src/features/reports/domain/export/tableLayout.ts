import {formatNumber} from '@aotoji/books/yen';
import type {Cell, Section} from '../report';

const MAX_FONT_SIZE_PT = 8.5;
/** The font shrinks to this size before any text wraps. */
const WRAPPING_FONT_SIZE_PT = 7;
export const LINE_HEIGHT_EM = 1.3;
export const CELL_PADDING_X_EM = 0.4;
export const CELL_PADDING_Y_EM = 0.16;
const BORDER_WIDTH_PT = 0.75;
/** The width of a bold digit in Hiragino Sans, the widest of the system fonts. */
const HALF_WIDTH_EM = 0.72;
const PUNCTUATION_WIDTH_EM = 0.4;
/** Text up to this width, such as a date or an account name, never wraps. */
const UNWRAPPED_TEXT_WIDTH_EM = 7;
const MAX_HEADING_LINE_COUNT = 3;

export interface TableLayout {
  fontSizePt: number;
  /** Padding included. Together they fill the page's width. */
  columnWidthsEm: number[];
  areAmountColumns: boolean[];
}

export function formatCell(cell: Cell | undefined): string {
  return typeof cell === 'number' ? formatNumber(cell) : (cell ?? '');
}

function getCharacterWidthEm(character: string): number {
  if (character >= '\u2000') return 1;
  return ' ,.-/()'.includes(character) ? PUNCTUATION_WIDTH_EM : HALF_WIDTH_EM;
}

/** An upper estimate: the WebView that prints the page chooses the font. */
function estimateTextWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

function sumWidths(widthsEm: readonly number[]): number {
  return widthsEm.reduce((total, widthEm) => total + widthEm, 0);
}

function measureColumn({columns, rows}: Section, columnIndex: number) {
  const headingEm = estimateTextWidthEm(columns[columnIndex]?.label ?? '');
  let minEm = Math.ceil(headingEm / MAX_HEADING_LINE_COUNT) + 1;
  let preferredEm = Math.max(minEm, headingEm);
  for (const {cells} of rows) {
    const cell = cells[columnIndex];
    const widthEm = estimateTextWidthEm(formatCell(cell));
    minEm = Math.max(
      minEm,
      typeof cell === 'number' ? widthEm : Math.min(widthEm, UNWRAPPED_TEXT_WIDTH_EM),
    );
    preferredEm = Math.max(preferredEm, widthEm);
  }
  return {minEm: minEm + 2 * CELL_PADDING_X_EM, preferredEm: preferredEm + 2 * CELL_PADDING_X_EM};
}

/** Amounts never wrap: the font shrinks until they fit. Spare width goes to wrapping text first. */
export function computeTableLayout(section: Section, pageWidthPt: number): TableLayout {
  const columns = section.columns.map((_, index) => measureColumn(section, index));
  const minTotalEm = sumWidths(columns.map(column => column.minEm));
  const preferredTotalEm = sumWidths(columns.map(column => column.preferredEm));
  const fontSizePt = Math.min(
    MAX_FONT_SIZE_PT,
    Math.max(WRAPPING_FONT_SIZE_PT, pageWidthPt / preferredTotalEm),
    pageWidthPt / minTotalEm,
  );
  const pageWidthEm = pageWidthPt / fontSizePt;
  const isWrapped = preferredTotalEm > Math.max(pageWidthEm, minTotalEm);
  const growthFraction = (pageWidthEm - minTotalEm) / (preferredTotalEm - minTotalEm);
  return {
    fontSizePt,
    columnWidthsEm: columns.map(({minEm, preferredEm}) =>
      isWrapped
        ? minEm + (preferredEm - minEm) * growthFraction
        : (preferredEm * pageWidthEm) / preferredTotalEm,
    ),
    areAmountColumns: columns.map((_, index) =>
      section.rows.every(({cells}) => typeof cells[index] !== 'string'),
    ),
  };
}

export function estimateLineCount(text: string, lineWidthEm: number): number {
  const widthEm = estimateTextWidthEm(text);
  // The tolerance absorbs rounding in a column that was sized for this very text.
  return widthEm <= lineWidthEm + 0.01 ? 1 : Math.ceil(widthEm / Math.floor(lineWidthEm));
}

export function estimateRowHeightPt(
  cells: readonly Cell[],
  {fontSizePt, columnWidthsEm}: TableLayout,
): number {
  const lineCounts = columnWidthsEm.map((widthEm, index) =>
    estimateLineCount(formatCell(cells[index]), widthEm - 2 * CELL_PADDING_X_EM),
  );
  return (
    (Math.max(...lineCounts) * LINE_HEIGHT_EM + 2 * CELL_PADDING_Y_EM) * fontSizePt +
    BORDER_WIDTH_PT
  );
}
