import { districtLabel, fromUkClock, limits, toUkClock } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from '@/core';
import { timeLabel, UkTimePicker } from '@/features/calendar';
import { DistrictSheet } from '@/features/location';
import { Button, Card, FieldNote, ListRow, Sheet, space } from '@/ui';
import type { Plan } from './unfinished';

export function WhenAndWhere({ form }: { form: Form<Plan> }): ReactElement {
  const [choosing, setChoosing] = useState<'time' | 'district' | null>(null);
  const time = form.field('starts_at');
  const district = form.field('district_code');
  const close = (): void => setChoosing(null);
  return (
    <View style={styles.field}>
      <Card list>
        <ListRow
          icon="time-outline"
          title={timeLabel(time.value)}
          subtitle="Day and time"
          onPress={() => setChoosing('time')}
        />
        <ListRow
          icon="location-outline"
          title={districtLabel(district.value)}
          subtitle="The venue’s district"
          onPress={() => setChoosing('district')}
        />
      </Card>
      <FieldNote error={time.error ?? district.error} />
      <Sheet
        visible={choosing === 'time'}
        title="When is it?"
        onClose={close}
        footer={<Button label={`Use ${timeLabel(time.value)}`} onPress={close} />}
      >
        <UkTimePicker
          value={toUkClock(time.value)}
          onChange={(clock) => time.onChangeText(fromUkClock(clock).toISOString())}
          days={limits.meetupDaysAhead}
        />
      </Sheet>
      <DistrictSheet
        visible={choosing === 'district'}
        title="Where is the venue?"
        onClose={close}
        onPick={district.onChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
