import type {TableRow} from '@aotoji/books/imports/table';
import {hasDoubtfulFigure, joinSpanTexts, type TextLine} from './textLines';

/** The names of the service's CSV, so that both files give the same rows. */
const HEADER_CELLS = ['利用年月日(至)', '利用IC(自)', '利用IC(至)', '通行料金'];
const TRIP_DATE = /^(20)?\d\d\/\d\d\/\d\d$/;
/** The figure before the masked card number. Extraction may split it after its comma. */
const BILLED_AMOUNT = / (-?\d{1,3}(?:, ?\d{3})*|-?\d+)(?: ?\*| \D{0,9}\d{6})/;
const LINES_PER_TRIP = 3;

function startsTrip({cells}: TextLine): boolean {
  return cells.length > 1 && TRIP_DATE.test(cells[0] ?? '');
}

function readTrip(dateLine: TextLine, gateLine: TextLine | undefined): TableRow {
  const dateSpans = dateLine.spans.filter(({text}) => TRIP_DATE.test(text));
  const gateSpans = gateLine?.spans ?? [];
  const amountText = BILLED_AMOUNT.exec(` ${joinSpanTexts(gateSpans)}`)?.[1];
  const amountIndex = gateSpans.findIndex(({text}) => /^[\d,() *-]+$/.test(text));
  const placeSpans = gateSpans.slice(0, Math.max(0, amountIndex));
  // A flat-rate gate prints only the exit.
  const exitSpan = dateSpans.at(-1);
  const exitX = exitSpan && dateSpans.length > 1 ? exitSpan.x - exitSpan.height : -Infinity;
  const entryGate = joinSpanTexts(placeSpans.filter(span => span.x < exitX));
  const exitGate = joinSpanTexts(placeSpans.filter(span => span.x >= exitX));
  return {
    line: dateLine.line,
    cells: [exitSpan?.text ?? '', entryGate, exitGate, amountText ?? ''],
    isDoubtful: hasDoubtfulFigure([...dateSpans, ...gateSpans]),
  };
}

/** Reads the list of the ETC利用照会サービス, where each trip takes three lines. */
export function readTollRows(lines: readonly TextLine[]): TableRow[] | null {
  const text = lines.map(({cells}) => cells.join('')).join('\n');
  if (!text.includes('通行料金') || !text.includes('割引前料金')) return null;
  const trips = lines.flatMap((line, index) =>
    startsTrip(line) ? readTrip(line, lines[index + LINES_PER_TRIP - 1]) : [],
  );
  return trips.length > 0 ? [{line: 1, cells: HEADER_CELLS}, ...trips] : null;
}
