import {groupBy} from '../collections';
import type {YearSettings} from '../records/yearSettings';
import type {Dealing} from './dealings';
import {isTaxable} from './rates';

export type SalesCategory = NonNullable<YearSettings['salesCategories']>[number];
/** The sales of one revenue account at one rate: the unit that takes a simplified category. */
export type SalesGroup = Omit<SalesCategory, 'simplifiedCategory'>;

function isInGroup(sale: Pick<Dealing, 'accountId' | 'taxCategory'>, group: SalesGroup): boolean {
  return sale.accountId === group.accountId && sale.taxCategory === group.taxCategory;
}

export function listSalesGroups(dealings: readonly Dealing[]): SalesGroup[] {
  const sales = dealings.filter(
    ({kind, taxCategory}) => kind === 'sales' && isTaxable(taxCategory),
  );
  return [...groupBy(sales, sale => sale.accountId)].flatMap(([accountId = '', accountSales]) =>
    [...new Set(accountSales.map(sale => sale.taxCategory))]
      .sort()
      .map(taxCategory => ({accountId, taxCategory})),
  );
}

/** Undefined for sales that take the business's own category. */
export function findSalesCategory(
  {salesCategories}: YearSettings,
  sale: Pick<Dealing, 'accountId' | 'taxCategory'>,
): number | undefined {
  return salesCategories?.find(group => isInGroup(sale, group))?.simplifiedCategory;
}

export function setSalesCategory(
  {salesCategories = []}: YearSettings,
  choice: SalesCategory,
): SalesCategory[] {
  return [...salesCategories.filter(other => !isInGroup(other, choice)), choice];
}

export function assignSalesCategories(settings: YearSettings, dealings: Dealing[]): Dealing[] {
  if (settings.taxStatus !== 'simplified') return dealings;
  return dealings.map(dealing => {
    const simplifiedCategory = findSalesCategory(settings, dealing);
    return simplifiedCategory === undefined ? dealing : {...dealing, simplifiedCategory};
  });
}
