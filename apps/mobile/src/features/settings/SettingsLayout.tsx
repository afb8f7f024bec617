import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** One navigator, so that one sign-in guard covers every settings screen. */
export function SettingsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
