import { realtime, type ServerFrame } from '@hand-me-down/contract';
import type { QueryKey } from '@tanstack/react-query';
import { watchForeground } from '@/platform/foreground';
import { serverAddress } from '@/platform/server-address';
import { refreshProfile } from './api';
import { isOnline, onOnlineChanged, probeServer } from './connectivity';
import { refetchSoon } from './query-client';
import { queryKeys } from './query-keys';
import { expireSession, type Session } from './session';
import { RealtimeSocket } from './socket';

/**
 * A frame from the server, or `stale`: frames may have been missed, so fetch. It is `polled` when it
 * stands in for a socket that is down.
 */
export type LiveEvent = ServerFrame | { type: 'stale'; polled?: boolean };

const listeners = new Set<(event: LiveEvent) => void>();

export function onLiveEvent(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function outdatedBy(event: LiveEvent): QueryKey[] {
  switch (event.type) {
    case 'stale':
      return [
        queryKeys.chats,
        queryKeys.unreadCount,
        queryKeys.itemDetails,
        queryKeys.myItems,
        queryKeys.likedItems,
        queryKeys.meetups,
        queryKeys.notices,
        queryKeys.wanted,
      ];
    case 'conversation':
      // A step in one chat also changes its item, and the chats that are linked to it.
      return event.change === 'state' ? [queryKeys.chats, queryKeys.items] : [];
    case 'notification':
      // A notice may also say that an item was hidden or paused, or that a meet-up changed.
      return event.conversation_id
        ? []
        : [
            queryKeys.notices,
            queryKeys.unreadCount,
            queryKeys.myItems,
            queryKeys.itemDetails,
            queryKeys.wanted,
            queryKeys.meetups,
          ];
    default:
      return [];
  }
}

function publish(event: LiveEvent): void {
  void refetchSoon(...outdatedBy(event));
  listeners.forEach((listener) => listener(event));
}

/** Keeps the cache in step with the server until the session ends. */
export function followServer(session: Session): () => void {
  const catchUp = (polled = false): void => {
    if (!isOnline()) return;
    publish({ type: 'stale', polled });
    void refreshProfile();
  };
  const socket: RealtimeSocket = new RealtimeSocket({
    token: session.token,
    open: () => new WebSocket(serverAddress.replace(/^http/, 'ws') + realtime.path),
    onFrame: publish,
    onStale: () => catchUp(!socket.isUp),
    onDropped: () => void probeServer(),
    onSessionEnded: () => expireSession(session),
  });
  const resume = (back: boolean): void => {
    if (!back) return;
    socket.wake();
    catchUp();
  };

  socket.wake();
  const stops = [onOnlineChanged(resume), watchForeground(resume), () => socket.stop()];
  return () => stops.forEach((stop) => stop());
}
