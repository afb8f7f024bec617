import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from './Notice';
import { Text } from './Text';
import { makeStyles, useColours } from './theme';
import { radius, space } from './tokens';

/** A state in a word or two, such as "Reserved". */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { ground, ink } = tones[tone];
  return (
    <View style={[useStyles().badge, { backgroundColor: useColours()[ground] }]}>
      <Text variant="caption" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count. The control that holds it should say the number in its own label. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="caption" colour="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colours.accent,
  },
}));
