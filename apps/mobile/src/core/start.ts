import { focusManager } from '@tanstack/react-query';
import { watchForeground } from '@/platform/foreground';
import { onOnlineChanged, watchConnectivity } from './connectivity';
import { followServer } from './live-updates';
import { persistQueries } from './query-persistence';
import { revokeWaiting } from './revocations';
import { restoreSession, useSession, whileSignedIn } from './session';

/** Starts everything that runs outside React, and returns the function that stops it. */
export function startCore(): () => void {
  const stops = [
    watchConnectivity(),
    watchForeground((inForeground) => focusManager.setFocused(inForeground)),
    onOnlineChanged((online) => {
      if (online) void revokeWaiting();
    }),
    whileSignedIn(persistQueries),
    whileSignedIn(followServer),
  ];
  if (!useSession.getState().loaded) void restoreSession();
  void revokeWaiting();
  return () => stops.forEach((stop) => stop());
}
