import type {ApiClient} from '@/api/client';
import type {LocalBooks, LocalBooksState} from '@/sync/localBooks';
import {type Books, getBusiness} from '@aotoji/books/books';
import {getYearState} from '@aotoji/books/years';
import {createContext, use, useCallback} from 'react';
import {useStore} from 'zustand';
import type {UserRuntime} from './userRuntime';

export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useUserRuntime(): UserRuntime {
  const runtime = use(UserRuntimeContext);
  if (!runtime) throw new Error('useUserRuntime must be called inside <UserRuntimeProvider>');
  return runtime;
}

/** The signed-in user's API client. Call it through React Query. */
export function useApi(): ApiClient {
  return useUserRuntime().api;
}

export function useLocalBooksState<Selection>(
  select: (state: LocalBooksState) => Selection,
): Selection {
  return useStore(useUserRuntime().localBooks.store, select);
}

export function useBooks(): Books {
  return useLocalBooksState(state => state.books);
}

/** The one way to write. Resolves once the change is on disk; sync follows in the background. */
export function useSaveChange(): LocalBooks['saveChange'] {
  const {localBooks} = useUserRuntime();
  return useCallback(
    (buildWrites, onSaved) => localBooks.saveChange(buildWrites, onSaved),
    [localBooks],
  );
}

/** The fiscal year chosen with <YearSwitch>. Its entries are loaded. */
export function useSelectedYear(): number {
  const selectedYear = useStore(useUserRuntime().preferences, state => state.selectedYear);
  return useLocalBooksState(({books, firstLoadedYear}) => {
    const isStarted = selectedYear !== null && getYearState(books, selectedYear) !== 'notStarted';
    return Math.max(isStarted ? selectedYear : getBusiness(books).currentYear, firstLoadedYear);
  });
}

export function useSelectYear(): (year: number) => Promise<void> {
  const {localBooks, preferences} = useUserRuntime();
  return async year => {
    await localBooks.loadYear(year);
    preferences.setState({selectedYear: year});
  };
}
