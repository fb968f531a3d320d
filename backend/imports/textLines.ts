import {findHeaderRole} from '@aotoji/books/imports/headerRoles';
import {normalizeCell} from '@aotoji/books/imports/table';
import type {TextPage, TextSpan} from '../reader/types';

/** One printed line of a document. */
export interface TextLine {
  /** 1-based, counted through all pages. */
  line: number;
  pageIndex: number;
  /** From left to right, with touching spans joined. */
  spans: TextSpan[];
  /** The text of each span. */
  cells: string[];
}

/** In line heights. */
const MAX_VERTICAL_OFFSET = 0.45;
const MAX_WORD_GAP = 0.2;
const MIN_FIGURE_CONFIDENCE = 0.7;

export function getRightEdge(span: TextSpan): number {
  return span.x + span.width;
}

function getCenterY(span: TextSpan): number {
  return span.y + span.height / 2;
}

/** A PDF breaks a run at each change of font, and spaces out short column names (摘 要). */
function isOneWord(left: TextSpan, right: TextSpan): boolean {
  const text = left.text + right.text;
  if (text.length === 2 && findHeaderRole(text)) return true;
  // OCR boxes are padded, so the boxes of separate words touch too.
  const isTextLayer = left.confidence === 1 && right.confidence === 1;
  return isTextLayer && right.x - getRightEdge(left) < left.height * MAX_WORD_GAP;
}

function joinWords(spans: readonly TextSpan[]): TextSpan[] {
  const words: TextSpan[] = [];
  for (const span of spans.toSorted((left, right) => left.x - right.x)) {
    const word = words.at(-1);
    if (word && isOneWord(word, span)) {
      word.text += span.text;
      word.width = getRightEdge(span) - word.x;
    } else {
      words.push({...span});
    }
  }
  return words.map(word => ({...word, text: normalizeCell(word.text)}));
}

function groupByLine({spans}: TextPage): TextSpan[][] {
  const groups: TextSpan[][] = [];
  let previousY = -Infinity;
  for (const span of spans.toSorted((upper, lower) => getCenterY(upper) - getCenterY(lower))) {
    if (getCenterY(span) - previousY > span.height * MAX_VERTICAL_OFFSET) groups.push([]);
    groups.at(-1)?.push(span);
    previousY = getCenterY(span);
  }
  return groups;
}

/** Orders text by position, since a PDF need not store it in reading order. */
export function listTextLines(pages: readonly TextPage[]): TextLine[] {
  return pages
    .flatMap((page, pageIndex) =>
      groupByLine(page).map(spans => ({pageIndex, spans: joinWords(spans)})),
    )
    .map((textLine, index) => ({
      ...textLine,
      line: index + 1,
      cells: textLine.spans.map(span => span.text),
    }));
}

export function hasDoubtfulFigure(spans: readonly TextSpan[]): boolean {
  return spans.some(({text, confidence}) => /\d/.test(text) && confidence < MIN_FIGURE_CONFIDENCE);
}

export function joinSpanTexts(spans: readonly TextSpan[]): string {
  return spans.map(span => span.text).join(' ');
}
