import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

const LINKABLE = /^\/(item|chat)\//;

/**
 * Holds on to a link that arrives before the parent is let in, and opens it once they are.
 * Returns the function that does the same for a tapped notification.
 */
export function useOpenLink(admitted: boolean): (path: string) => void {
  const pathname = usePathname();
  const waiting = useRef<string | null>(null);

  useEffect(() => {
    if (!admitted && LINKABLE.test(pathname)) waiting.current = pathname;
    // The guards first move from the sign-in screens to Browse, which Back then returns to.
    if (admitted && waiting.current && pathname === '/') {
      router.push(waiting.current);
      waiting.current = null;
    }
  }, [admitted, pathname]);

  return (path) => {
    if (!admitted) waiting.current = path;
    else if (path !== pathname) router.push(path);
  };
}
