import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useInterruptedPick } from '@/features/editor';
import { TabBar, tabs } from './TabBar';

/** On the web a tab that is left only goes behind the next, in reach of Tab and screen readers. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused();
  return (
    <View aria-hidden={hidden} {...{ inert: hidden }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  useInterruptedPick();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
