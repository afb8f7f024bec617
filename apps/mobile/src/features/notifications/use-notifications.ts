import type { AppNotification } from '@hand-me-down/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { onAuthStateChanged, onLiveEvent, useInForeground } from '@/core';
import { UPDATES_PATH } from '@/features/updates';
import { showSystemNotification, watchNotificationTaps } from '@/platform/notifications';
import { dismissToast, toast } from '@/ui';
import { receivesPushes, registerDevice } from './permission';
import { announceUnread } from './unread-banner';

/** These screens show news as it comes. */
const SHOWS_NEWS = /^\/(messages|chat|updates)/;

/** Shows the server's notifications, and hands `open` the route of one that is tapped. */
export function useNotifications(open: (path: string) => void): void {
  const pathname = usePathname();
  const inForeground = useInForeground();

  const show = useEffectEvent(async (notification: AppNotification) => {
    const path = notification.link;
    const isNotice = notification.conversation_id === null;
    const shownAt = isNotice ? UPDATES_PATH : path;
    if (inForeground && pathname === shownAt) return;
    if (!inForeground && receivesPushes()) return;
    if (await showSystemNotification(notification).catch(() => false)) return;
    const { title, body } = notification;
    const icon = isNotice ? 'notifications' : 'chatbubble-ellipses';
    toast(body, { id: shownAt, title, icon, onPress: () => open(path) });
  });
  const onTap = useEffectEvent(open);
  const onPoll = useEffectEvent(() => {
    if (inForeground && !SHOWS_NEWS.test(pathname)) void announceUnread(open);
  });

  // Once its chat is open, a banner would only cover the header.
  useEffect(() => dismissToast(pathname), [pathname]);

  useEffect(() => {
    const stops = [
      onLiveEvent((event) => event.type === 'notification' && void show(event)),
      onLiveEvent((event) => event.type === 'stale' && event.polled && onPoll()),
      onAuthStateChanged((session) => session && registerDevice()),
      watchNotificationTaps((link) => onTap(link)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
