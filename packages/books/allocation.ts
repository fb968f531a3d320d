import {prorateYen, sumYen} from './yen';

/**
 * Divides `totalYen` among `items` in proportion to their weights, whose sum must not be zero.
 * Running totals are rounded instead of shares, so the shares add up to `totalYen` exactly.
 */
export function allocateYen<Item>(
  totalYen: number,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): [item: Item, shareYen: number][] {
  const totalWeight = sumYen(items, getWeight);
  let runningWeight = 0;
  let allocatedYen = 0;
  return items.map(item => {
    runningWeight += getWeight(item);
    const shareYen = prorateYen(totalYen, runningWeight, totalWeight) - allocatedYen;
    allocatedYen += shareYen;
    return [item, shareYen];
  });
}
