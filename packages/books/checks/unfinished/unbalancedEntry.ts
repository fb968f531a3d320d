import {computeImbalanceYen} from '../../entries/lines';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';
import {listDraftAndPostedEntries} from './yearDrafts';

export function checkUnbalancedEntry(input: CheckInput): Finding[] {
  return listDraftAndPostedEntries(input)
    .filter(entry => computeImbalanceYen(entry.lines) !== 0)
    .map(entry =>
      createFinding({
        cause: 'unbalancedEntry',
        isError: true,
        entries: [entry],
        amountYen: Math.abs(computeImbalanceYen(entry.lines)),
      }),
    );
}
