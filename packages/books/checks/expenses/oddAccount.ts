import {groupBy} from '../../collections';
import type {Finding} from '../finding';
import {createAccountFinding} from '../misclassified';
import {hasUsualWording, listCostHistories} from '../patterns';
import type {CheckInput, Transaction} from '../transactions';
import {getEntryMonth} from './monthlySeries';

const MIN_USUAL_SHARE = 0.8;

/** A shop sells many things, so another account is odd only for what looks like the same cost. */
function isSameKindOfCost(cost: Transaction, usualCosts: Transaction[]): boolean {
  const equalCount = usualCosts.filter(({amountYen}) => amountYen === cost.amountYen).length;
  const completesYear =
    usualCosts.length === 11 && new Set([cost, ...usualCosts].map(getEntryMonth)).size === 12;
  return equalCount * 2 >= usualCosts.length || completesYear || hasUsualWording(cost, usualCosts);
}

/** An expense account used once for a payee whose costs otherwise go to one other account. */
export function checkOddAccount(input: CheckInput): Finding[] {
  return listCostHistories(input).flatMap(costs => {
    const [usualCosts = [], ...otherGroups] = [
      ...groupBy(costs, cost => cost.mainDebit.accountId).values(),
    ].sort((left, right) => right.length - left.length);
    const usualLine = usualCosts[0]?.mainDebit;
    if (!usualLine || usualCosts.length < costs.length * MIN_USUAL_SHARE) return [];
    return otherGroups.flatMap(([cost, secondCost]) => {
      if (!cost || secondCost || cost.expenseLine !== cost.mainDebit) return [];
      if (!isSameKindOfCost(cost, usualCosts)) return [];
      const hasUsualCategory =
        cost.entry.lines.length === 2 &&
        usualCosts.every(({mainDebit}) => mainDebit.taxCategory === usualLine.taxCategory);
      return createAccountFinding('oddAccount', cost.entry, cost.mainDebit, {
        accountId: usualLine.accountId,
        taxCategory: hasUsualCategory ? usualLine.taxCategory : undefined,
      });
    });
  });
}
