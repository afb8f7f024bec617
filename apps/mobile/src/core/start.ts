import { focusManager } from '@tanstack/react-query';
import { watchForeground } from '@/platform/foreground';
import { watchConnectivity } from './connectivity';
import { followServer } from './live-updates';
import { persistQueries } from './query-persistence';
import { restoreSession, useSession, whileSignedIn } from './session';

/** Starts everything that runs outside React, and returns the function that stops it. */
export function startCore(): () => void {
  const stops = [
    watchConnectivity(),
    watchForeground((inForeground) => focusManager.setFocused(inForeground)),
    whileSignedIn(persistQueries),
    whileSignedIn(followServer),
  ];
  if (!useSession.getState().loaded) void restoreSession();
  return () => stops.forEach((stop) => stop());
}
