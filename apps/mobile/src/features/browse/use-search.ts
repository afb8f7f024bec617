import type { SearchFilters, SearchResults } from '@hand-me-down/contract';
import { api, queryClient, queryKeys, useIsOnline, usePagedList, type PagedList } from '@/core';
import type { Filters } from './filters';

interface Search {
  list: PagedList<SearchResults>;
  /** Changes whenever the list is of a different search. */
  key: string;
  /** Offline, with nothing saved for this search, the list is of the last one that loaded. */
  substituted: boolean;
  limited: boolean;
}

function lastLoaded(): SearchFilters | undefined {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.searches, predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return latest?.queryKey.at(-1) as SearchFilters | undefined;
}

export function useSearch(words: string, district: string, filters: Filters): Search {
  const wanted: SearchFilters = {
    query: words || undefined,
    from_district: district,
    radius_miles: filters.radius ?? undefined,
    listed_within: filters.listedWithin ?? undefined,
    category_id: filters.category ?? undefined,
    sort: filters.sort,
  };
  const obtainable = useIsOnline() || queryClient.getQueryData(queryKeys.search(wanted));
  const shown = obtainable ? wanted : (lastLoaded() ?? wanted);
  const list = usePagedList(queryKeys.search(shown), (cursor, signal) =>
    api.searchItems({ query: { ...shown, cursor }, signal }),
  );
  return {
    list,
    key: JSON.stringify(shown),
    substituted: shown !== wanted,
    limited: list.pages.some((page) => page.limited),
  };
}
