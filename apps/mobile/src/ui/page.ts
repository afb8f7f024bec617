import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { holdFocus, setPageTitle } from '@/platform/page';

/** Names the browser's tab, and its entry in the history, while this screen shows. */
export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
}

/** After Back, the keyboard carries on from the control that led away. */
export function useReturningFocus(): void {
  const giveBack = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      giveBack.current?.();
      return () => {
        giveBack.current = holdFocus();
      };
    }, []),
  );
}
