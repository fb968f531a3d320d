import {getEntryAmountYen} from '../../entries/lines';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';
import {listYearDrafts} from './yearDrafts';

/** Flagged drafts count too: resolving a flag still leaves the draft out of every total. */
export function checkUnpostedDrafts(input: CheckInput): Finding[] {
  const entries = listYearDrafts(input);
  if (entries.length === 0) return [];
  const amountYen = sumYen(entries, getEntryAmountYen);
  return [createFinding({cause: 'unpostedDrafts', key: String(input.year), entries, amountYen})];
}
