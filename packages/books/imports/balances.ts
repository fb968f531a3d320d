export interface Movement {
  /** Positive for money in. */
  changeYen: number;
  /** The running balance after the movement, where the row prints one. */
  balanceYen: number | null;
}

/** For each movement, whether its balance follows from the row before; null where unknown. */
function compareBalances(movements: readonly Movement[]): (boolean | null)[] {
  return movements.map(({changeYen, balanceYen}, index) => {
    const previousYen = movements[index - 1]?.balanceYen ?? null;
    if (previousYen === null || balanceYen === null || changeYen === 0) return null;
    return previousYen + changeYen === balanceYen;
  });
}

function countTrue(values: readonly (boolean | null)[]): number {
  return values.filter(Boolean).length;
}

/** Checks each movement against the running balance, in whichever row order agrees more. */
export function verifyBalances(movements: readonly Movement[]): (boolean | null)[] {
  const oldestFirst = compareBalances(movements);
  const newestFirst = compareBalances([...movements].reverse()).reverse();
  return countTrue(newestFirst) > countTrue(oldestFirst) ? newestFirst : oldestFirst;
}

export function countBalanceAgreements(movements: readonly Movement[]): number {
  return countTrue(verifyBalances(movements));
}
