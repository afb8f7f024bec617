import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { queryKeys } from './query-keys';

export function useUnread(): { messages: number; notices: number } {
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: ({ signal }) => api.countUnread({ signal }),
  });
  return { messages: data?.unread_count ?? 0, notices: data?.unread_notices ?? 0 };
}
