import {getRecord} from '../../books';
import {getEntryAmountYen} from '../../entries/lines';
import {createFinding, type Finding} from '../finding';
import type {Fix} from '../fixes';
import type {CheckInput} from '../transactions';
import {listDraftAndPostedEntries} from './yearDrafts';

export function checkAmountUnconfirmed(input: CheckInput): Finding[] {
  return listDraftAndPostedEntries(input)
    .filter(entry => entry.flags.includes('amountUnconfirmed'))
    .map(entry => {
      const amountYen = getEntryAmountYen(entry);
      // The fix edits the stored record, whereas `entry` is a draft as proposed.
      const fix: Fix = {
        kind: 'setAmount',
        entry: getRecord(input.books, 'entries', entry.id),
        amountYen: amountYen > 0 ? amountYen : null,
      };
      return createFinding({cause: 'amountUnconfirmed', entries: [entry], amountYen, fix});
    });
}
