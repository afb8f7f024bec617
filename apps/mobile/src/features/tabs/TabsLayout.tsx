import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/core';
import { useInterruptedPick } from '@/features/editor';
import { Pane } from '@/ui';
import { TabBar, tabs } from './TabBar';

/** On the web a tab that is left only goes behind the next, in reach of Tab and screen readers. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  // A screen that outlived its session would go on showing answers that the cache has dropped.
  const generation = useSession((state) => state.generation);
  return (
    <Pane key={generation} hidden={!useIsFocused()}>
      {children}
    </Pane>
  );
}

/** The Tab key would never get past an endless list, so there the bar comes first and is drawn last. */
const tabBarPosition = Platform.OS === 'web' ? 'top' : 'bottom';

export function TabsLayout(): ReactElement {
  useInterruptedPick();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
