import type { Meetup } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient, queryKeys } from '@/core';
import { timeLabel } from '@/features/calendar';
import { Badge, Beside, Card, radius, space, Text, Touchable } from '@/ui';
import { DateTile } from './DateTile';
import { badgeOf, goingLabel, isOn, placeLabel } from './labels';

export function MeetupCard({ meetup }: { meetup: Meetup }): ReactElement {
  const badge = badgeOf(meetup);

  function open(): void {
    // The row holds all of it, so its screen opens at once, and offline too.
    queryClient.setQueryData(queryKeys.meetup(meetup.id), meetup);
    router.push(`/meetup/${meetup.id}`);
  }

  return (
    <Touchable onPress={open} style={styles.pressable}>
      <Card>
        <Beside picture={<DateTile meetup={meetup} />}>
          <Text variant="strong">{meetup.title}</Text>
          <Text variant="small">{timeLabel(meetup.starts_at)}</Text>
          <Text variant="small" colour="muted">
            {`${meetup.venue}\n${placeLabel(meetup)}`}
          </Text>
          <View style={styles.status}>
            {badge && <Badge {...badge} />}
            {isOn(meetup) && meetup.going_count > 0 && (
              <Text variant="label" colour="primary">
                {goingLabel(meetup.going_count)}
              </Text>
            )}
          </View>
        </Beside>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressable: { borderRadius: radius.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: space.xs,
  },
});
