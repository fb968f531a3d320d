import {getEntryAmountYen} from '../../entries/lines';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';
import {listDraftAndPostedEntries} from './yearDrafts';

export function checkNeedsReview(input: CheckInput): Finding[] {
  return listDraftAndPostedEntries(input)
    .filter(entry => entry.flags.includes('needsReview'))
    .map(entry =>
      createFinding({
        cause: entry.source === 'ocr' ? 'doubtfulReading' : 'flaggedForReview',
        entries: [entry],
        amountYen: getEntryAmountYen(entry),
      }),
    );
}
