import { ukDayLabel, type Meetup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, Text, useColours } from '@/ui';
import { isOn } from './labels';

const grounds = ['peach', 'butter', 'lilac'] as const;

/** A leaf from a calendar. It only decorates, so the date must also be written beside it. */
export function DateTile({ meetup }: { meetup: Meetup }): ReactElement {
  const [weekday = '', day, month] = ukDayLabel(meetup.starts_at).split(' ');
  const ground = (isOn(meetup) && grounds[Number(day) % grounds.length]) || 'placeholder';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColours()[ground] }]}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {weekday.slice(0, 3)}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.day}>
        {day}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {month}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 64, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.sm },
  day: { marginVertical: -2 },
});
