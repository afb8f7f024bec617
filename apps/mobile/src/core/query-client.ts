import { Refusal, Unreachable } from '@hand-me-down/contract';
import { QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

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
export async function refetch(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** A mistyped link is refused as bad input, and means the same to a parent. */
export function isMissing({ error }: UseQueryResult): boolean {
  return error instanceof Refusal && ['not_found', 'invalid_input'].includes(error.code);
}
