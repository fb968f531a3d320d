import {getEntryAmountYen} from '../../entries/lines';
import {createFinding, type Finding} from '../finding';
import {createAmountFix} from '../fixes';
import type {CheckInput} from '../transactions';
import {listDraftAndPostedEntries} from './yearDrafts';

export function checkAmountUnconfirmed(input: CheckInput): Finding[] {
  return listDraftAndPostedEntries(input)
    .filter(entry => entry.flags.includes('amountUnconfirmed'))
    .map(entry => {
      const amountYen = getEntryAmountYen(entry);
      const fix = createAmountFix(entry, amountYen > 0 ? amountYen : null);
      return createFinding({cause: 'amountUnconfirmed', entries: [entry], amountYen, fix});
    });
}
