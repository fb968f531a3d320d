import {getToday} from '@/services/today';
import {useBooks, useLocalBooksState, useUserRuntime} from '@/store/hooks';
import type {LocalBooks} from '@/sync/localBooks';
import {memoizeByIdentity} from '@aotoji/books/collections';
import {useCallback, useEffect} from 'react';
import {useStore} from 'zustand';
import {type CheckResult, CheckRunner} from '../data/checkRunner';

const getRunner = memoizeByIdentity<LocalBooks, CheckRunner>(() => new CheckRunner());

/** The year's pre-filing report, recomputed after paint whenever the books change. */
export function useCheckReport(year: number): CheckResult & {retry: () => void} {
  const runner = getRunner(useUserRuntime().localBooks);
  const books = useBooks();
  const conflicts = useLocalBooksState(state => state.conflicts);
  const today = getToday();
  const requestReport = useCallback(
    () => void runner.requestReport({books, year, today, conflicts}),
    [runner, books, year, today, conflicts],
  );
  useEffect(requestReport, [requestReport]);
  return {...useStore(runner.resultsByYear, results => results[year]), retry: requestReport};
}
