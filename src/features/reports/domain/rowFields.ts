import {formatYen} from '@aotoji/books/yen';
import type {Column, ColumnSlot, Row} from './report';

/** A cell as the screen shows it. */
export interface Field {
  label: string;
  text: string;
  /** Null for a text cell. */
  amountYen: number | null;
}

const SLOT_SIGNS: {[Slot in ColumnSlot]?: string} = {increase: '+', decrease: '−'};

/** The row's non-empty cells in the given slots, in column order. A change of ¥0 counts as empty. */
export function listFields(
  columns: readonly Column[],
  {cells}: Row,
  slots: readonly ColumnSlot[],
): Field[] {
  return columns.flatMap(({label, slot}, index): Field[] => {
    const cell = cells[index] ?? '';
    if (!slots.includes(slot) || cell === '') return [];
    if (typeof cell === 'string') return [{label, text: cell, amountYen: null}];
    const sign = SLOT_SIGNS[slot] ?? '';
    return sign !== '' && cell === 0
      ? []
      : [{label, text: sign + formatYen(cell), amountYen: cell}];
  });
}

/** True if the details fit one line of `lineLength` cells and the first of them is empty. */
export function lacksFirstDetail(
  columns: readonly Column[],
  {cells}: Row,
  lineLength: number,
): boolean {
  const details = cells.filter((_, index) => columns[index]?.slot === 'detail');
  return details.length <= lineLength && details[0] === null;
}
