import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  radius,
  space,
  Text,
  tones,
  useColours,
  useLargeText,
  type IconName,
  type Tone,
} from '@/ui';

interface Props {
  tone: Tone;
  icon: IconName;
  heading: string;
  message: string;
  /** Rows beneath the words, each with its icon under the card's own. */
  children?: ReactNode;
}

export function SafetyCard({ tone, icon, heading, message, children }: Props): ReactElement {
  const { ground, ink } = tones[tone];
  const stacked = useLargeText();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.card, { backgroundColor: useColours()[ground] }]}
    >
      <View style={!stacked && styles.row}>
        <Icon name={icon} size={22} colour={ink} />
        <View style={[styles.words, !stacked && styles.fill]}>
          <Text variant="strong" colour={ink}>
            {heading}
          </Text>
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.md },
  row: { flexDirection: 'row', gap: space.sm },
  words: { gap: 2 },
  fill: { flex: 1 },
});
