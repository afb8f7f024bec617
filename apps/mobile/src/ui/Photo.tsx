import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** The waits before a failed picture is tried again. After them, it waits for a reconnection. */
const RETRY_AFTER_MS = [1000, 5000];

/** Fills its parent, which names it. One that a bad signal lost loads again by itself. */
export function Photo({ uri }: { uri: string }): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState<number>();

  useEffect(() => {
    if (failed !== attempt) return;
    const retry = (): void => setAttempt(attempt + 1);
    const wait = RETRY_AFTER_MS[attempt];
    const timer = wait === undefined ? undefined : setTimeout(retry, wait);
    const unsubscribe = onlineManager.subscribe((online) => online && retry());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failed, attempt]);

  return (
    <Image
      key={attempt}
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      onError={() => setFailed(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
}
