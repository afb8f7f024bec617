import { limits, type Item } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { MarkGivenSheet } from '@/features/requests';
import {
  Button,
  Card,
  EmptyState,
  goBack,
  Header,
  OfflineNotice,
  PagedList,
  Screen,
  space,
  Text,
} from '@/ui';
import { useItemsToConfirm } from './item-queries';
import { MyItemRow } from './MyItemRow';
import { useDelete, useKeep } from './owner-actions';

function DueItem({ item }: { item: Item }): ReactElement {
  const online = useIsOnline();
  const [giving, setGiving] = useState(false);
  const deletion = useDelete(item);
  return (
    <Card list>
      <MyItemRow item={item} />
      <View style={styles.answers}>
        <Button
          label="Mark given"
          aria-label={`Mark given: ${item.title}`}
          icon="gift-outline"
          variant="plain"
          compact
          disabled={!online}
          onPress={() => setGiving(true)}
          style={styles.answer}
        />
        <Button
          label="Delete"
          aria-label={`Delete ${item.title}`}
          icon="trash-outline"
          variant="plain"
          compact
          busy={deletion.busy}
          disabled={!online}
          onPress={deletion.run}
          style={styles.answer}
        />
        <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />
      </View>
    </Card>
  );
}

const renderRow = (item: Item): ReactElement => <DueItem item={item} />;

export function StillAvailableScreen(): ReactElement {
  const online = useIsOnline();
  const list = useItemsToConfirm();
  const count = list.items.length;
  const keep = useKeep(list.items.map(({ id }) => id));

  const introduction = (
    <Text colour="muted" style={styles.introduction}>
      Take off anything that has gone, and keep the rest. Without an answer, a listing pauses after{' '}
      {limits.pauseAfterDays} days.
    </Text>
  );
  const footer = (
    <>
      {!online && <OfflineNotice detail="you can answer when you’re back" />}
      <Button
        label={count === 1 ? 'Keep it listed' : `Keep all ${count} listed`}
        busy={keep.busy}
        disabled={!online}
        onPress={keep.run}
      />
    </>
  );
  return (
    <Screen header={<Header title="Still available?" />} footer={count > 0 && footer}>
      <PagedList
        list={list}
        renderRow={renderRow}
        estimatedRowHeight={136}
        header={count > 0 ? introduction : undefined}
        empty={
          <EmptyState
            illustration="house"
            title="All up to date"
            message={`We’ll ask about anything that has waited ${limits.confirmAfterDays} days.`}
            action={{ label: 'Done', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: space.lg },
  answers: { flexDirection: 'row', flexWrap: 'wrap' },
  answer: { flexGrow: 1 },
});
