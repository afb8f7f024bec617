import { createClient } from '@hand-me-down/contract';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '@/platform/foreground';
import { watchNetwork } from '@/platform/network';
import { serverAddress } from '@/platform/server-address';
import { backoffMs } from './backoff';

// "Online" means that the server answers: a phone with five bars behind a captive portal is not.
// TanStack's manager holds the flag, so queries pause while it is false and resume by themselves.

const LONGEST_PROBE_WAIT_MS = 8000;

const probeClient = createClient({ baseUrl: serverAddress, timeoutMs: 5000, backoffMs: 200 });

export const isOnline = (): boolean => onlineManager.isOnline();

export const onOnlineChanged = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChanged, isOnline);
}

export function reportReachable(reachable: boolean): void {
  onlineManager.setOnline(reachable);
}

export async function probeServer(): Promise<void> {
  await probeClient.getHealth().then(
    () => reportReachable(true),
    () => reportReachable(false),
  );
}

/** Follows the device's connection, and while offline keeps trying the server. */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const probeUntilOnline = (attempt: number): void => {
    clearTimeout(timer);
    if (isOnline()) return;
    timer = setTimeout(
      () => {
        void probeServer();
        probeUntilOnline(attempt + 1);
      },
      backoffMs(attempt, LONGEST_PROBE_WAIT_MS),
    );
  };
  const probeIfOffline = (): void => {
    if (!isOnline()) void probeServer();
  };

  // Replaces TanStack's own listener, which would take the browser's word for being online.
  onlineManager.setEventListener(() => undefined);
  const stops = [
    onOnlineChanged(() => probeUntilOnline(0)),
    watchNetwork((connected) => (connected ? probeIfOffline() : reportReachable(false))),
    watchForeground((inForeground) => inForeground && probeIfOffline()),
  ];
  probeUntilOnline(0);
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
