import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hydrate, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queryClient } from './query-client';
import type { Session } from './session';

/** Change the number when a cached answer changes shape. */
const KEY = 'queries-1';
const PAGES_PER_LIST = 2;
/** Caps each kind apart, so a long evening's searching cannot push Messages out. */
const QUERIES_PER_KIND = 15;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function firstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, PAGES_PER_LIST), pageParams: pageParams.slice(0, PAGES_PER_LIST) };
}

function mostRecent(queries: SavedQuery[]): SavedQuery[] {
  const counts = new Map<string, number>();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => {
      const kind = JSON.stringify(queryKey.slice(0, 2));
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= QUERIES_PER_KIND;
    });
}

/** Saved answers are marked out of date: they show at once, and are fetched again. */
function serialize({ clientState }: PersistedClient): string {
  const queries = mostRecent(clientState.queries).map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: firstPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ queries, mutations: [] });
}

/** Fills the cache with what this parent last saw, and saves it until the session ends. */
export function persistQueries({ storage }: Session): () => void {
  const saved = storage.read(KEY);
  if (saved) hydrate(queryClient, JSON.parse(saved) as PersistedClient['clientState']);

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.memoryOnly,
    },
    persister: createAsyncStoragePersister({
      key: KEY,
      serialize,
      storage: {
        getItem: (key) => storage.read(key),
        setItem: (key, value) => storage.write(key, value),
        removeItem: (key) => storage.write(key, ''),
      },
    }),
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
