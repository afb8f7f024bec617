import type { Meetup } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, avatarUrl, queryKeys, usePagedList } from '@/core';
import { Avatar, Button, Card, ListRow, Notice, RowSkeleton, space, Text } from '@/ui';
import { goingLabel } from './labels';

function Names({ meetup: { id, going_count } }: { meetup: Meetup }): ReactElement | null {
  // With the count in the key, the names follow it.
  const guests = usePagedList(
    [...queryKeys.meetup(id), 'guests', going_count],
    (cursor, signal) => api.listMeetupGuests({ params: { id }, query: { cursor }, signal }),
    { keepPrevious: true },
  );
  if (guests.status === 'loading') return <RowSkeleton />;
  if (guests.status === 'offline') return null;
  if (guests.status === 'error') {
    const retry = { label: 'Try again', onPress: () => void guests.refresh() };
    return <Notice tone="error" message="The names didn’t load" action={retry} />;
  }
  return (
    <Card list>
      {guests.items.map((guest) => (
        <ListRow
          key={guest.id}
          leading={<Avatar name={guest.display_name} uri={avatarUrl(guest)} />}
          title={guest.display_name}
          onPress={() => router.push(`/parent/${guest.id}`)}
        />
      ))}
      {guests.hasMore && (
        <Button
          label="Show more"
          variant="plain"
          busy={guests.loadingMore}
          onPress={guests.loadMore}
        />
      )}
    </Card>
  );
}

export function Guests({ meetup }: { meetup: Meetup }): ReactElement {
  return (
    <View style={styles.guests}>
      <View>
        <Text role="heading" variant="heading">
          {goingLabel(meetup.going_count)}
        </Text>
        <Text variant="small" colour="muted">
          Only you see their names. Everyone else sees a count.
        </Text>
      </View>
      {meetup.going_count > 0 && <Names meetup={meetup} />}
    </View>
  );
}

const styles = StyleSheet.create({ guests: { gap: space.sm } });
