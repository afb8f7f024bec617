import { api, queryClient, queryKeys, useSession } from '@/core';
import { toast } from '@/ui';

type Unread = Awaited<ReturnType<typeof api.countUnread>>;

const MESSAGES_PATH = '/messages';

const total = (unread: Unread): number => unread.unread_count + unread.unread_notices;

/** A count does not say which kind of news came, so one kind turned off leaves only the badge. */
function wantsEveryKind(): boolean {
  const settings = useSession.getState().profile?.notifications;
  return !!settings && settings.requests && settings.messages && settings.outcomes;
}

/** Notifications come through the socket. While it is down, a rise in the count stands in. */
export async function announceUnread(open: (path: string) => void): Promise<void> {
  const { session } = useSession.getState();
  const before = queryClient.getQueryData<Unread>(queryKeys.unreadCount);
  const now = await api.countUnread().catch(() => undefined);
  if (!now || session !== useSession.getState().session) return;

  queryClient.setQueryData(queryKeys.unreadCount, now);
  if (!before || total(now) <= total(before) || !wantsEveryKind()) return;
  toast('There’s something new in Messages', {
    id: MESSAGES_PATH,
    icon: 'chatbubble-ellipses',
    onPress: () => open(MESSAGES_PATH),
  });
}
