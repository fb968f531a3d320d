import {useCheckReport} from './useCheckReport';

/** The number of unresolved pre-filing findings in `year`, or null until it has been computed. */
export function useOpenFindingCount(year: number): number | null {
  return useCheckReport(year).report?.openCount ?? null;
}
