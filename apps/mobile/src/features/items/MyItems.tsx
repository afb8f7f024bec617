import type { Item, ItemStatus } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, queryKeys, usePagedList } from '@/core';
import { DraftRow, useDrafts } from '@/features/drafts';
import { Card, EmptyState, Notice, PagedList, space, Text } from '@/ui';
import { useItemsToConfirm, useRefreshOnFocus } from './item-queries';
import { MyItemRow } from './MyItemRow';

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
  return (
    <View style={styles.stack}>
      {item.status !== previous?.status && <GroupHeading title={groups[item.status]} />}
      <Card list>
        <MyItemRow item={item} />
      </Card>
    </View>
  );
}

function ConfirmPrompt(): ReactElement | null {
  const due = useItemsToConfirm().items.length;
  if (due === 0) return null;
  return (
    <Notice
      icon="time-outline"
      message={due === 1 ? 'Is 1 item still available?' : `Are ${due} items still available?`}
      action={{ label: 'Check now', onPress: () => router.push('/still-available') }}
    />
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
      <ConfirmPrompt />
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
