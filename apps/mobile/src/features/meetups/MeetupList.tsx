import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, queryKeys, usePagedList } from '@/core';
import { Button, ChipRow, EmptyState, OfflineNotice, PagedList, space, useCardColumns } from '@/ui';
import { MeetupCard } from './MeetupCard';

interface Props {
  district: string;
  /** Miles. Null is the whole UK. */
  radius: number | null;
  /** Scrolls with the list. */
  header?: ReactElement;
  onWiden?: () => void;
}

const views = [
  { value: false, label: 'Nearby' },
  { value: true, label: 'Mine' },
];

const host = (): void => router.push('/meetup/new');

export function MeetupList({ district, radius, header, onWiden }: Props): ReactElement {
  const columns = useCardColumns();
  const [mine, setMine] = useState(false);
  const reach = { from_district: district, radius_miles: radius ?? undefined };
  const list = usePagedList([...queryKeys.meetupLists, mine ? 'mine' : reach], (cursor, signal) =>
    mine
      ? api.listMyMeetups({ query: { cursor }, signal })
      : api.listMeetups({ query: { ...reach, cursor }, signal }),
  );

  const controls = (
    <>
      {header}
      <View style={styles.controls}>
        <ChipRow label="Show" options={views} value={mine} onChange={setMine} />
        <Button label="Host" aria-label="Host a meet-up" icon="add" compact onPress={host} />
      </View>
      {list.isOfflineCopy && (
        <View style={styles.offline}>
          <OfflineNotice detail="these may have changed" />
        </View>
      )}
    </>
  );
  const empty = mine ? (
    <EmptyState
      illustration="teddy"
      title="Nothing in your diary"
      message="Meet-ups that you’re hosting or going to will be here."
      action={{ label: 'See what’s nearby', onPress: () => setMine(false) }}
    />
  ) : (
    <EmptyState
      illustration="kite"
      title="No meet-ups nearby yet"
      message="A swap morning at the library, a play date in the park: it takes one parent to start."
      action={onWiden && { label: 'Look further away', onPress: onWiden }}
    />
  );
  return (
    <PagedList
      list={list}
      header={controls}
      empty={empty}
      columns={columns}
      estimatedRowHeight={140}
      renderRow={(meetup) => <MeetupCard meetup={meetup} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  offline: { paddingBottom: space.md },
});
