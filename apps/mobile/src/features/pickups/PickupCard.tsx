import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Icon, space, Text, useLargeText, type IconName } from '@/ui';

interface Props {
  /** Names the card for a screen reader. */
  label: string;
  icon?: IconName;
  title: string;
  subtitle: string;
  note: string;
  /** Its buttons, which wrap where there is no room. */
  children: ReactNode;
}

const WIDTH = 320;

/** A pickup as it stands among the messages. */
export function PickupCard(props: Props): ReactElement {
  const { label, icon = 'calendar-outline', title, subtitle, note, children } = props;
  const maxWidth = WIDTH * useWindowDimensions().fontScale;
  const largeText = useLargeText();
  return (
    <View role="group" aria-label={label} style={[styles.frame, { maxWidth }]}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          {!largeText && <Icon name={icon} size={26} colour="primary" />}
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" colour="muted">
              {subtitle}
            </Text>
          </View>
        </View>
        <Text variant="small">{note}</Text>
        <View style={styles.buttons}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  card: { gap: space.sm, borderRadius: 18 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});

/** Buttons share the card's width. */
export const cardButton = { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md };
