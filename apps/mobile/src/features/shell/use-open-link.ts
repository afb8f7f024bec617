import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { watchIncomingLinks } from '@/platform/incoming-links';
import { waitingLink } from '@/platform/waiting-link';
import { openLink } from '@/ui';

/** The screen that a path, a web address or a `handmedown://` link leads to, if worth waiting for. */
function targetOf(link: string): string | null {
  return (
    /\/((item|want|chat|meetup|parent|saved-searches)\/[\w/-]+|updates|still-available|settings\/(delete-account|notifications))/.exec(
      link,
    )?.[0] ?? null
  );
}

/**
 * Holds on to a link that arrives before the parent is let in, and opens it once they are.
 * Returns the function that does the same for a tapped notification.
 */
export function useOpenLink(admitted: boolean): (path: string) => void {
  const pathname = usePathname();
  const arrivedBy = useRef(admitted ? null : targetOf(pathname));

  useEffect(() => {
    if (arrivedBy.current) waitingLink.keep(arrivedBy.current);
  }, []);

  useEffect(() => {
    if (admitted) return;
    return watchIncomingLinks((url) => {
      waitingLink.keep(targetOf(url) ?? waitingLink.read());
    });
  }, [admitted]);

  useEffect(() => {
    const waiting = waitingLink.read();
    // The guards first move from the sign-in screens to Browse, which Back then returns to.
    if (!admitted || !waiting || pathname !== '/') return;
    openLink(waiting);
    waitingLink.keep(null);
  }, [admitted, pathname]);

  return (path) => {
    if (!admitted) waitingLink.keep(path);
    else if (path !== pathname) openLink(path);
  };
}
