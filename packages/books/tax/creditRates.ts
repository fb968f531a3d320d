/** みなし仕入率 (消費税法施行令57条), keyed by simplified category. */
const DEEMED_PURCHASE_PERCENTS: Record<number, number> = {1: 90, 2: 80, 3: 70, 4: 60, 5: 50, 6: 40};

/** The transitional credit on purchases from unregistered suppliers, newest first. */
const UNREGISTERED_CREDIT_PERIODS = [
  {from: '2031-10-01', percent: 0},
  {from: '2030-10-01', percent: 30},
  {from: '2028-10-01', percent: 50},
  {from: '2026-10-01', percent: 70},
  {from: '2023-10-01', percent: 80},
];

export const FULL_CREDIT_PERCENT = 100;

/** 少額特例: a small business gets full credit for a small purchase without an invoice. */
export const SMALL_PURCHASE_RULE = {
  lastDate: '2029-09-30',
  underYen: 10_000,
  maxSalesYen: 100_000_000,
};

export interface SpecialRule {
  name: 'twentyPercent' | 'thirtyPercent';
  creditPercent: number;
}

/** 2割特例 and 3割特例. */
const SPECIAL_RULES: (SpecialRule & {firstYear: number; lastYear: number})[] = [
  {name: 'twentyPercent', creditPercent: 80, firstYear: 2023, lastYear: 2026},
  {name: 'thirtyPercent', creditPercent: 70, firstYear: 2027, lastYear: 2028},
];

export function getDeemedPurchasePercent(simplifiedCategory: number | null): number {
  const percent = DEEMED_PURCHASE_PERCENTS[simplifiedCategory ?? 0];
  if (percent === undefined)
    throw new Error(`simplifiedCategory is ${simplifiedCategory}; expected 1 to 6`);
  return percent;
}

export function getUnregisteredCreditPercent(date: string): number {
  return UNREGISTERED_CREDIT_PERIODS.find(({from}) => date >= from)?.percent ?? FULL_CREDIT_PERCENT;
}

export function findSpecialRule(year: number): SpecialRule | undefined {
  return SPECIAL_RULES.find(({firstYear, lastYear}) => year >= firstYear && year <= lastYear);
}
