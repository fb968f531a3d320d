import type {FilingRoute, YearSettings} from '../records/yearSettings';

/** The limit without, and with, the notice for 優良な電子帳簿. */
type Limits = Record<FilingRoute, readonly [ordinaryYen: number, qualifiedYen: number]>;

const LIMITS_THROUGH_2026: Limits = {
  eTax: [650_000, 650_000],
  paper: [550_000, 650_000],
  late: [100_000, 100_000],
};
const LIMITS_FROM_2027: Limits = {
  eTax: [650_000, 750_000],
  paper: [100_000, 100_000],
  late: [100_000, 100_000],
};

type FilingSettings = Pick<YearSettings, 'year' | 'filingRoute' | 'hasQualifiedBooksNotice'>;

/** 青色申告特別控除 (措置法25条の2) for double-entry books. */
export function getBlueDeductionLimitYen({
  year,
  filingRoute,
  hasQualifiedBooksNotice,
}: FilingSettings): number {
  const [ordinaryYen, qualifiedYen] = (year >= 2027 ? LIMITS_FROM_2027 : LIMITS_THROUGH_2026)[
    filingRoute
  ];
  return hasQualifiedBooksNotice ? qualifiedYen : ordinaryYen;
}

/** The deduction never exceeds the profit, so it creates no loss. */
export function computeBlueDeductionYen(settings: FilingSettings, profitYen: number): number {
  return Math.min(getBlueDeductionLimitYen(settings), Math.max(0, profitYen));
}
