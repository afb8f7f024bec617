import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useInterruptedPick } from '@/features/editor';
import { TabBar, tabs } from './TabBar';

export function TabsLayout(): ReactElement {
  useInterruptedPick();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
