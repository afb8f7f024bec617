import { Refusal, Unreachable } from '@hand-me-down/contract';
import {
  partialMatchKey,
  QueryClient,
  type QueryFilters,
  type QueryKey,
  type QueryState,
  type UseQueryResult,
} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Answers are kept for reading offline. `query-persistence.ts` bounds what reaches the disk.
      gcTime: 24 * 60 * 60 * 1000,
      // An unreachable server takes the app offline, so this retry waits until it is back.
      retry: (failures, failure) => failure instanceof Unreachable && failures < 3,
      retryDelay: 0,
      refetchOnReconnect: 'always',
    },
    // A write fails at once when offline. Only the chat's outbox queues.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Invalidating alone would not restart a first fetch, whose answer may predate the change. */
async function refetchWhere(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refetch(queryKey: QueryKey): Promise<void> {
  return refetchWhere({ queryKey });
}

/** Long enough for a write's answer and its frames to arrive together. */
const GATHER_MS = 50;

let gathering: { keys: QueryKey[]; done: Promise<void> } | undefined;

async function refetchGathered(keys: QueryKey[]): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  gathering = undefined;
  await refetchWhere({
    predicate: ({ queryKey }) => keys.some((key) => partialMatchKey(queryKey, key)),
  });
}

/** One step of a hand-over is heard of several times over. This fetches each answer once. */
export function refetchSoon(...keys: QueryKey[]): Promise<void> {
  if (gathering) gathering.keys.push(...keys);
  else gathering = { keys, done: refetchGathered(keys) };
  return gathering.done;
}

/** Known to have changed on the server, and not merely old. */
export function isOutdated({ isInvalidated, dataUpdatedAt }: QueryState): boolean {
  return isInvalidated || dataUpdatedAt === 0;
}

/** Changes the cached answers that match, without making any of them look fresher. */
export function editCached<Data>(filters: QueryFilters, edit: (data: Data) => Data): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
    const updatedAt = isOutdated(state) ? 0 : state.dataUpdatedAt;
    queryClient.setQueryData<Data>(queryKey, (data) => data && edit(data), { updatedAt });
  }
}

/** A mistyped link is refused as bad input, and means the same to a parent. */
export function isMissing({ error }: UseQueryResult): boolean {
  return error instanceof Refusal && ['not_found', 'invalid_input'].includes(error.code);
}
