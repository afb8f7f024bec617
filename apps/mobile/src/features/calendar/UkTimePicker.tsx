import { fromUkClock, ukDayLabel, type WallClock } from '@hand-me-down/contract';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isHandheld } from '@/platform/handheld';
import { revealsFocus, space, Text } from '@/ui';
import { Tiles } from './Tiles';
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

  const dayTiles = dates.map((date, index) => {
    const [weekday = '', ...dayAndMonth] = ukDayLabel(`${date}T12:00:00Z`).split(' ');
    const caption = ['Today', 'Tomorrow'][index] ?? weekday;
    return { value: date, label: dayAndMonth.join(' '), caption };
  });
  const hourTiles = HOURS.map((option) => {
    const time = `${option}:${minute}`;
    return { value: time, label: time, disabled: fromUkClock({ ...value, time }) <= now };
  });
  const minuteTiles = MINUTES.map((option) => ({
    value: `${hour}:${option}`,
    label: `:${option}`,
  }));
  const setTime = (time: string): void => onChange({ ...value, time });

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
        <Tiles
          label="Day"
          tiles={dayTiles}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
          style={styles.days}
          tileStyle={{ width: dayWidth }}
        />
      </ScrollView>

      <Text variant="strong" style={styles.later}>
        Time
      </Text>
      <Tiles
        label="Hour"
        tiles={hourTiles}
        value={value.time}
        onChange={setTime}
        style={styles.grid}
        tileStyle={[styles.time, { minWidth: 50 * fontScale }]}
      />
      <Tiles
        label="Minutes"
        tiles={minuteTiles}
        value={value.time}
        onChange={setTime}
        style={[styles.grid, styles.later]}
        tileStyle={styles.time}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  later: { marginTop: space.xs },
  bleed: { marginHorizontal: -space.lg, ...revealsFocus },
  days: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  time: { flexGrow: 1, flexBasis: '17%' },
});
