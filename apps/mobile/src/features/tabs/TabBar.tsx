import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnreadCount } from '@/features/chat';
import {
  CountBadge,
  Icon,
  makeStyles,
  radius,
  size,
  space,
  Text,
  Touchable,
  useZoomed,
} from '@/ui';

export const tabs = [
  { name: 'index', title: 'Browse', icon: 'search' },
  { name: 'liked', title: 'Liked', icon: 'heart' },
  { name: 'messages', title: 'Messages', icon: 'chatbubbles' },
  { name: 'profile', title: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unread = useUnreadCount();
  const zoomed = useZoomed();

  const buttons = tabs.map(({ name, title, icon }) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return null;
    const selected = route === state.routes[state.index];
    const count = name === 'messages' ? unread : 0;
    const colour = selected ? 'primary' : 'muted';
    const open = (): void => {
      emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!selected) navigateToTab(route.key);
    };
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={selected}
        aria-label={count > 0 ? `${title}, ${count} unread` : title}
        onPress={open}
        style={[styles.tab, zoomed && styles.iconOnly]}
      >
        <Icon name={selected ? icon : `${icon}-outline`} size={24} colour={colour} />
        {!zoomed && (
          <Text variant="caption" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {title}
          </Text>
        )}
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </Touchable>
    );
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {buttons.slice(0, 2)}
        <View style={styles.gap} />
        {buttons.slice(2)}
      </View>
      <Touchable
        aria-label="Add item"
        onPress={() => router.push('/give')}
        style={[styles.plus, zoomed && styles.smallPlus]}
      >
        <Icon name="add" size={zoomed ? 24 : 32} colour="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    // For the web, where it precedes the screen.
    ...{ order: 1 },
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.surface,
  },
  tabs: { width: '100%', maxWidth: size.column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconOnly: { minWidth: 0, minHeight: size.target },
  gap: { flex: 1 },
  badge: { position: 'absolute', top: 4, left: '53%' },
  plus: {
    position: 'absolute',
    top: -14,
    width: 60,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
    boxShadow: '0 4px 12px rgba(11, 110, 99, 0.35)',
  },
  smallPlus: { top: space.xs, width: 36, minWidth: 0, minHeight: 0 },
}));
