import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';

const shortcuts = [
  { label: 'Open requests', icon: 'hand-left-outline', path: '/open-requests' },
  { label: 'Alerts', icon: 'notifications-outline', path: '/saved-searches' },
  { label: 'My wanted posts', icon: 'megaphone-outline', path: '/want/mine' },
] as const;

const NARROWEST = 88;

/** What a parent is looking for. These come before My items, which can run to many screens. */
export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, path }) => (
        <Touchable
          key={path}
          onPress={() => router.push(path)}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} colour="primary" />
          <Text variant="label" centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
}));
