import type { Notice, Page } from '@hand-me-down/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  api,
  queryKeys,
  refetch,
  useInForeground,
  useIsOnline,
  usePagedList,
  type PagedList,
} from '@/core';

export const UPDATES_PATH = '/updates';

export function useNotices(): PagedList<Page<Notice>> {
  return usePagedList(queryKeys.notices, (cursor, signal) =>
    api.listNotices({ query: { cursor }, signal }),
  );
}

/** Only up to the latest one shown, so a notice that is still on its way stays unread. */
export function useMarkRead(shown: Notice[]): void {
  const until = shown.find(({ read_at }) => read_at === null)?.created_at;
  const online = useIsOnline();
  const inForeground = useInForeground();

  useFocusEffect(
    useCallback(() => {
      if (!until || !online || !inForeground) return;
      api
        .markNoticesRead({ body: { until } })
        .then(() => Promise.all([refetch(queryKeys.unreadCount), refetch(queryKeys.notices)]))
        // They stay unread, and the next visit tries again.
        .catch(() => undefined);
    }, [until, online, inForeground]),
  );
}
