import { isLiveItem, type Item, type ItemStatus } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, mediaUrl, queryKeys, usePagedList, timeAgo } from '@/core';
import { DraftRow, useDrafts } from '@/features/drafts';
import { Card, EmptyState, ListRow, PagedList, space, Text, Thumbnail } from '@/ui';
import { useRefreshOnFocus } from './item-queries';
import { askedLabel } from './labels';

const groups: Record<ItemStatus, string> = {
  reserved: 'Reserved',
  available: 'Available',
  paused: 'Paused',
  hidden: 'Hidden by a moderator',
  given: 'Given',
  deleted: 'Deleted',
};

function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={3} variant="label" colour="muted" style={styles.group}>
      {title}
    </Text>
  );
}

/** The server lists items state by state, so a change of state starts a group. */
function renderRow(item: Item, previous: Item | undefined): ReactElement {
  const asked = isLiveItem(item.status) ? item.request_count : null;
  return (
    <View style={styles.stack}>
      {item.status !== previous?.status && <GroupHeading title={groups[item.status]} />}
      <Card list>
        <ListRow
          title={item.title}
          subtitle={asked ? askedLabel(asked) : `Listed ${timeAgo(item.created_at)}`}
          leading={<Thumbnail uri={mediaUrl(item.thumbnail_path)} size={56} />}
          onPress={() => router.push(`/item/${item.id}`)}
        />
      </Card>
    </View>
  );
}

interface Props {
  header?: ReactElement;
  footer?: ReactElement;
}

/** The parent's drafts and items by state. It scrolls, so the rest of Profile goes inside it. */
export function MyItems({ header, footer }: Props): ReactElement {
  const drafts = useDrafts((state) => state.drafts);
  const list = usePagedList(queryKeys.myItems, (cursor, signal) =>
    api.listMyItems({ query: { cursor }, signal }),
  );
  useRefreshOnFocus(queryKeys.myItems);

  const top = (
    <View style={[styles.stack, drafts.length > 0 && styles.spaced]}>
      {header}
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        My items
      </Text>
      {drafts.length > 0 && <GroupHeading title="Drafts" />}
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </View>
  );
  const empty = (
    <EmptyState
      illustration="teddy"
      title="Nothing listed yet"
      message="Outgrown something? A photo and a title are all it takes."
      action={{ label: 'List your first item', onPress: () => router.push('/give') }}
    />
  );
  return (
    <PagedList
      list={list}
      renderRow={renderRow}
      header={top}
      footer={footer}
      empty={drafts.length > 0 ? null : empty}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  spaced: { paddingBottom: space.sm },
  title: { paddingTop: space.md },
  group: { paddingTop: space.sm },
});
