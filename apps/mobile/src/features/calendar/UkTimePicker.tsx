import { fromUkClock, ukDayLabel, type WallClock } from '@hand-me-down/contract';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isHandheld } from '@/platform/handheld';
import { space, Text } from '@/ui';
import { Tile } from './Tile';
import { ukDayAfter } from './uk-days';

/** From 07:00 to 21:45, so no choice is one that the clocks skip or repeat. */
const HOURS = Array.from({ length: 15 }, (_, index) => String(index + 7).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];
const DAY_WIDTH = 76;

interface Props {
  value: WallClock;
  onChange: (value: WallClock) => void;
  /** How many days to offer, starting with today. */
  days: number;
}

/** A day and a time on the UK's clock, wherever the device is. `fromUkClock` gives the instant. */
export function UkTimePicker({ value, onChange, days }: Props): ReactElement {
  const [now] = useState(() => new Date());
  const { fontScale } = useWindowDimensions();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const dates = Array.from({ length: days }, (_, index) => ukDayAfter(index, now));
  const dayWidth = DAY_WIDTH * fontScale;
  const [hour = '', minute = ''] = value.time.split(':');

  const showChosenDay = (): void => {
    const x = Math.max(0, dates.indexOf(value.date) - 1) * (dayWidth + space.sm);
    strip.current?.scrollTo({ x, animated: false });
  };

  return (
    <View style={styles.picker}>
      <Text variant="strong">Day</Text>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={!isHandheld}
        onContentSizeChange={showChosenDay}
        style={styles.bleed}
      >
        <View role="radiogroup" aria-label="Day" style={styles.days}>
          {dates.map((date, index) => {
            const [weekday = '', ...dayAndMonth] = ukDayLabel(`${date}T12:00:00Z`).split(' ');
            return (
              <Tile
                key={date}
                caption={['Today', 'Tomorrow'][index] ?? weekday}
                label={dayAndMonth.join(' ')}
                selected={date === value.date}
                onPress={() => onChange({ ...value, date })}
                style={{ width: dayWidth }}
              />
            );
          })}
        </View>
      </ScrollView>

      <Text variant="strong" style={styles.later}>
        Time
      </Text>
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {HOURS.map((option) => {
          const time = `${option}:${minute}`;
          return (
            <Tile
              key={option}
              label={time}
              selected={option === hour}
              disabled={fromUkClock({ ...value, time }) <= now}
              onPress={() => onChange({ ...value, time })}
              style={[styles.time, { minWidth: 50 * fontScale }]}
            />
          );
        })}
      </View>
      <View role="radiogroup" aria-label="Minutes" style={[styles.grid, styles.later]}>
        {MINUTES.map((option) => (
          <Tile
            key={option}
            label={`:${option}`}
            selected={option === minute}
            onPress={() => onChange({ ...value, time: `${hour}:${option}` })}
            style={styles.time}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  later: { marginTop: space.xs },
  bleed: { marginHorizontal: -space.lg },
  days: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  time: { flexGrow: 1, flexBasis: '17%' },
});
