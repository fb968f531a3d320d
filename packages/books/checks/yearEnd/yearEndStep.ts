import {POSTING_STEPS} from '../../closing/plannedEntry';
import {planStep} from '../../closing/steps';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, hasYearEnded} from '../transactions';

/** A step that is out of date, or still to do once the year has ended. */
export function checkYearEndStep(input: CheckInput): Finding[] {
  const {books, year} = input;
  return POSTING_STEPS.flatMap(step => {
    const {status, postedEntries, plannedProfitYen, postedProfitYen} = planStep(books, year, step);
    const isOutOfDate = status === 'outOfDate';
    if (!isOutOfDate && !(status === 'todo' && hasYearEnded(input))) return [];
    // Inventory needs a count from the user, who may also have no stock at all.
    const isInventory = step === 'inventory';
    return createFinding({
      cause: isOutOfDate ? 'stepOutOfDate' : 'stepMissing',
      key: `${year}/${step}`,
      isError: isOutOfDate || !isInventory,
      entries: postedEntries,
      amountYen: Math.abs(plannedProfitYen - postedProfitYen),
      details: {step},
      fix: isInventory ? null : {kind: 'postStep', year, step},
    });
  });
}
