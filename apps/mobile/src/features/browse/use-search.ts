import type { SearchFilters, SearchResults } from '@hand-me-down/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { api, queryClient, queryKeys, useIsOnline, usePagedList, type PagedList } from '@/core';
import { searchFiltersOf, type Filters } from './filters';

interface Question {
  words: string;
  /** Turns correction off. */
  exact: boolean;
  district: string;
  filters: Filters;
}

/** An answer stays up while the next one loads, so it carries the question that it is for. */
type Answer = SearchResults & { question: Question };

interface Search {
  list: PagedList<Answer>;
  /** The first page of what is showing. */
  answer: Answer | undefined;
  /** Offline, with nothing saved for this search, the list is of the last one that loaded. */
  substituted: boolean;
  limited: boolean;
}

function queryOf({ words, exact, district, filters }: Question): SearchFilters {
  return {
    query: words || undefined,
    exact: exact || undefined,
    from_district: district,
    ...searchFiltersOf(filters),
  };
}

/** What the results are really for, so that an alert is not named after a slip of the thumb. */
export function searchShown({ question, corrected_query }: Answer): SearchFilters {
  return queryOf({ ...question, words: corrected_query ?? question.words });
}

function lastAnswered(): Question | undefined {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.searches, predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return (latest?.state.data as InfiniteData<Answer> | undefined)?.pages[0]?.question;
}

export function useSearch(wanted: Question): Search {
  const obtainable = useIsOnline() || queryClient.getQueryData(queryKeys.search(queryOf(wanted)));
  const question = obtainable ? wanted : (lastAnswered() ?? wanted);
  const query = queryOf(question);
  const list = usePagedList(
    queryKeys.search(query),
    async (cursor, signal) => ({
      ...(await api.searchItems({ query: { ...query, cursor }, signal })),
      question,
    }),
    { keepPrevious: true },
  );
  return {
    list,
    answer: list.pages[0],
    substituted: question !== wanted,
    limited: list.pages.some((page) => page.limited),
  };
}
