import {getMedian} from '../geometry';
import {joinCells, type Row, type TextBox} from '../rows';
import {toKeywordText} from './keywords';
import type {Line} from './lines';
import {ADDRESSEE} from './shopName';

/** The part of a line that stands in one column, or a logo that spans lines. */
export interface Phrase extends Row {
  /** Its first line. */
  line: Line;
  keywordText: string;
  /** 1 for the receipt's usual text size. */
  heightRatio: number;
}

/** In line heights. */
const MAX_WORD_GAP = 1.5;
const MAX_HEIGHT_RATIO = 1.7;
const MAX_LOGO_LINE_COUNT = 3;
const LOGO_WORD = /^[A-Za-z&']{2,12}$/;

function isSameColumn(left: TextBox, right: TextBox): boolean {
  const heights = [left.box.height, right.box.height];
  const gap =
    Math.hypot(right.box.x - left.box.x, right.box.y - left.box.y) -
    (left.box.width + right.box.width) / 2;
  const isLetterSpaced = left.text.length === 1 && right.text.length === 1;
  return (
    Math.max(...heights) < MAX_HEIGHT_RATIO * Math.min(...heights) &&
    (isLetterSpaced || gap < MAX_WORD_GAP * Math.max(...heights))
  );
}

function splitColumns(cells: readonly TextBox[]): TextBox[][] {
  const columns: TextBox[][] = [];
  cells.forEach((cell, index) => {
    const previousCell = cells[index - 1];
    const isHonorific = cell.text.length <= 2 && ADDRESSEE.test(cell.text);
    if (previousCell && (isHonorific || isSameColumn(previousCell, cell)))
      columns.at(-1)?.push(cell);
    else columns.push([cell]);
  });
  return columns;
}

/** Latin words stacked at the very top, one per line. */
function listLogoCells(lines: readonly Line[]): TextBox[] {
  const logoCells = [];
  for (const line of lines.slice(0, MAX_LOGO_LINE_COUNT)) {
    const [word, otherWord] = line.cells.filter(cell => LOGO_WORD.test(cell.text));
    if (!word || otherWord) break;
    logoCells.push(word);
  }
  return logoCells.length > 1 ? logoCells : [];
}

export function listPhrases(lines: readonly Line[]): Phrase[] {
  const usualHeight = getMedian(lines.flatMap(line => line.cells.map(cell => cell.box.height)));
  const createPhrase = (line: Line, cells: TextBox[]): Phrase => {
    const row = joinCells(cells);
    const heightRatio = Math.max(...cells.map(cell => cell.box.height)) / usualHeight;
    return {...row, line, keywordText: toKeywordText(row.text), heightRatio};
  };
  const logoCells = listLogoCells(lines);
  const otherPhrases = lines.flatMap(line =>
    splitColumns(line.cells.filter(cell => !logoCells.includes(cell))).map(cells =>
      createPhrase(line, cells),
    ),
  );
  return lines[0] && logoCells.length > 0
    ? [createPhrase(lines[0], logoCells), ...otherPhrases]
    : otherPhrases;
}
