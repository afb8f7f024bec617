import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
