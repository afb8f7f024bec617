import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The height that the header, the item's card with its rows, a few messages and the composer need. */
const ROOMY_HEIGHT = 520;

function subscribe(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const keyboardHeight = (): number => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);

/** True while the keyboard, on a small phone or with large text, leaves little room for the messages. */
export function useCramped(): boolean {
  const keyboard = useSyncExternalStore(subscribe, keyboardHeight);
  const { height, fontScale } = useWindowDimensions();
  return keyboard > 0 && (height - keyboard) / fontScale < ROOMY_HEIGHT;
}
