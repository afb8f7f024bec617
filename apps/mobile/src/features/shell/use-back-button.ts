import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { watchBackButton } from '@/platform/back-button';
import { goBack } from '@/ui';

/** A screen that a link started the app at has nothing behind it, so Back would close the app. */
export function useBackButton(firstScreen: string): void {
  const atFirstScreen = useSegments()[0] === firstScreen;

  useEffect(() => {
    if (atFirstScreen) return;
    return watchBackButton(() => {
      if (router.canGoBack()) return false;
      goBack();
      return true;
    });
  }, [atFirstScreen]);
}
