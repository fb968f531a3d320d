/** The number of unresolved pre-filing findings in `year`, or null until it has been computed. */
export const useOpenFindingCount: (year: number) => number | null = () => null;
