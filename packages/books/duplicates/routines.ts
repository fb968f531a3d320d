import {groupBy} from '../collections';

export const MAX_DAYS_APART = 3;
const MIN_ROUTINE_REPEATS = 3;
const MIN_REGULAR_ENTRY_COUNT = 5;

/** What is normal for a payee, and so no sign of a duplicate. */
export interface Routine {
  isRegular: boolean;
  repeatsWithinDays: boolean;
  repeatsWithinOneDay: boolean;
}

/** `day` counts days since any fixed date. */
export function describeRoutine(payments: readonly {amountYen: number; day: number}[]): Routine {
  let nearRepeatCount = 0;
  let sameDayRepeatCount = 0;
  for (const equalPayments of groupBy(payments, payment => payment.amountYen).values()) {
    if (equalPayments.length === 1) continue;
    const days = Float64Array.from(equalPayments.map(payment => payment.day)).sort();
    days.forEach((day, index) => {
      const gapDays = day - (days[index - 1] ?? -Infinity);
      if (gapDays > 0 && gapDays <= MAX_DAYS_APART) nearRepeatCount++;
      if (gapDays === 0 && day !== days[index - 2]) sameDayRepeatCount++;
    });
  }
  return {
    isRegular: payments.length >= MIN_REGULAR_ENTRY_COUNT,
    repeatsWithinDays: nearRepeatCount >= MIN_ROUTINE_REPEATS,
    repeatsWithinOneDay: sameDayRepeatCount >= MIN_ROUTINE_REPEATS,
  };
}
