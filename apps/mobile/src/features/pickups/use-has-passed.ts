import { useCallback, useSyncExternalStore } from 'react';

/** One long timer would drift while the phone sleeps, and overflows beyond 24 days. */
const CHECK_EVERY_MS = 15_000;

/** Turns true while a chat stays open through the time. */
export function useHasPassed(at: string | undefined): boolean {
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = at ? setInterval(check, CHECK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    },
    [at],
  );
  return useSyncExternalStore(subscribe, () => at !== undefined && new Date(at) <= new Date());
}
