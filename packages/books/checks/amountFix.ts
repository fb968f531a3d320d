import {ACCOUNT_ID} from '../accounts/defaultChart';
import {createLine, getEntryAmountYen} from '../entries/lines';
import type {Entry, EntryLine, Side} from '../records/entry';
import {prorateYen, sumYen} from '../yen';

/** Gives an entry a new total. The largest line of each side takes what its parts leave. */
export interface AmountChange {
  entry: Entry;
  amountYen: number | null;
  /** The parts that the user has typed, by line index. */
  typedPartsYen?: Record<number, number>;
}

/** A line other than the largest of its side, with its amount after the change. */
export interface AmountPart {
  lineIndex: number;
  line: EntryLine;
  amountYen: number;
}

export function setLineAmount(line: EntryLine, amountYen: number): EntryLine {
  return {...line, ...createLine(line.side, line.accountId, amountYen, line.taxCategory)};
}

function findLargestLineIndex(lines: readonly EntryLine[], side: Side): number {
  const amountsYen = lines.map(line => (line.side === side ? line.amountYen : 0));
  return amountsYen.indexOf(Math.max(...amountsYen));
}

/** Until typed, withheld tax and a private share follow the total, and other parts stay as they are. */
export function listAmountParts({
  entry,
  amountYen,
  typedPartsYen = {},
}: AmountChange): AmountPart[] {
  const previousYen = getEntryAmountYen(entry);
  return entry.lines.flatMap((line, lineIndex) => {
    if (lineIndex === findLargestLineIndex(entry.lines, line.side)) return [];
    const isShare = line.side === 'debit' && line.accountId === ACCOUNT_ID.ownerDrawings;
    const proposedYen =
      isShare && amountYen ? prorateYen(line.amountYen, amountYen, previousYen) : line.amountYen;
    return {lineIndex, line, amountYen: typedPartsYen[lineIndex] ?? proposedYen};
  });
}

function sumPartsYen(parts: readonly AmountPart[], side: Side): number {
  return sumYen(parts, part => (part.line.side === side ? part.amountYen : 0));
}

/** The smallest total that leaves ¥1 for the largest line of each side. */
export function computeMinTotalYen(change: AmountChange): number {
  const parts = listAmountParts(change);
  return Math.max(sumPartsYen(parts, 'debit'), sumPartsYen(parts, 'credit')) + 1;
}

/** A part of ¥0 removes its line. */
export function applyAmountChange(change: AmountChange & {amountYen: number}): Entry {
  const {entry, amountYen} = change;
  const flags = entry.flags.filter(flag => flag !== 'amountUnconfirmed');
  if (entry.lines.length === 0)
    return {...entry, flags, draftFields: {...entry.draftFields, amountYen}};
  const parts = listAmountParts(change);
  const lines = entry.lines.map((line, lineIndex) => {
    const part = parts.find(candidate => candidate.lineIndex === lineIndex);
    return setLineAmount(line, part?.amountYen ?? amountYen - sumPartsYen(parts, line.side));
  });
  return {...entry, flags, lines: lines.filter(line => line.amountYen > 0)};
}
