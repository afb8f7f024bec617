import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '@/core';
import { useNotifications } from '@/features/notifications';
import { useColours, useReturningFocus } from '@/ui';
import { useBackButton } from './use-back-button';
import { useOpenLink } from './use-open-link';

/** Each stage is named by the screen that it starts at. */
type Stage = 'welcome' | 'location' | '(tabs)';

function useStage(): Stage {
  return useSession(({ session, profile }) => {
    if (!session) return 'welcome';
    return profile?.district_code ? '(tabs)' : 'location';
  });
}

function Page({ children }: { children: ReactNode }): ReactNode {
  useReturningFocus();
  return children;
}

export function Routes(): ReactElement {
  const stage = useStage();
  const backgroundColor = useColours().background;
  useNotifications(useOpenLink(stage === '(tabs)'));
  useBackButton(stage);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
      screenLayout={({ children }) => <Page>{children}</Page>}
    >
      <Stack.Protected guard={stage === '(tabs)'} redirectTo={stage}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="give" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="item/[id]/index" />
        <Stack.Screen name="item/[id]/edit" />
        <Stack.Screen name="item/[id]/requests" />
        <Stack.Screen name="chat/[id]" />
        <Stack.Screen name="meetup/new" />
        <Stack.Screen name="meetup/[id]/index" />
        <Stack.Screen name="meetup/[id]/edit" />
        <Stack.Screen name="open-requests" />
        <Stack.Screen name="parent/[id]" />
        <Stack.Screen name="want/[id]" />
        <Stack.Screen name="want/new" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="want/mine" />
        <Stack.Screen name="saved-searches/index" />
        <Stack.Screen name="saved-searches/[id]" />
        <Stack.Screen name="updates" />
        <Stack.Screen name="still-available" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'location'} redirectTo={stage}>
        <Stack.Screen name="location" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'welcome'} redirectTo={stage}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
