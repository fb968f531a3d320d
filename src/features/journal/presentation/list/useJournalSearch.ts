import {useBooks, useLocalBooksState, useSelectedYear, useUserRuntime} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import {searchEntries, sumMatchesYen} from '@aotoji/books/search/searchEntries';
import {listYears} from '@aotoji/books/years';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {type JournalFilter, toEntryQuery} from '../../domain/journalFilter';

/** `pendingLoad` is set until every year that the filter covers has been loaded from storage. */
export function useJournalSearch(filter: JournalFilter) {
  const {localBooks} = useUserRuntime();
  const books = useBooks();
  const selectedYear = useSelectedYear();
  const query = useMemo(() => toEntryQuery(filter, selectedYear), [filter, selectedYear]);

  const firstYear = query.from ? getYear(query.from) : Math.min(...listYears(books));
  const isLoaded = useLocalBooksState(state => state.firstLoadedYear <= firstYear);
  const load = useQuery({
    queryKey: ['journalYears', firstYear],
    queryFn: () => localBooks.loadYear(firstYear).then(() => firstYear),
    enabled: !isLoaded,
    gcTime: 0,
  });

  const result = useMemo(() => {
    const entries = searchEntries(books, query);
    return {entries, totalYen: sumMatchesYen(books, entries, query.accountId)};
  }, [books, query]);
  return {...result, query, pendingLoad: isLoaded ? null : load};
}
