import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arrangement } from '@/features/pickups';
import { Button, space, Text } from '@/ui';
import { Bubble, type BubbleOptions } from './Bubble';
import { withCards } from './hand-over-cards';
import type { ChatRow } from './rows';
import { useThread } from './use-thread';

const Row = memo(function Row(row: ChatRow & BubbleOptions): ReactElement {
  if (row.type === 'bubble') return <Bubble {...row} />;
  return (
    <Text variant="label" colour="muted" centred style={styles[row.type]}>
      {row.text}
    </Text>
  );
});

interface Props extends BubbleOptions {
  arrangement: Arrangement;
}

export function MessageList({ arrangement, ...options }: Props): ReactElement {
  const { rows, hasOlder, loadingOlder, loadOlder } = useThread(arrangement.conversation);
  const list = useRef<LegendListRef>(null);

  // Sending jumps to the end. Receiving leaves a parent who has scrolled up where they are.
  const last = rows.at(-1);
  const justSent = last?.type === 'bubble' && last.delivery === 'waiting' ? last.id : null;
  useEffect(() => {
    if (justSent) void list.current?.scrollToEnd();
  }, [justSent]);

  return (
    <LegendList
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={withCards(rows, arrangement)}
      extraData={options.removing}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) =>
        item.type === 'card' ? (
          <View style={styles.card}>{item.card}</View>
        ) : (
          <Row {...item} {...options} />
        )
      }
      recycleItems={false}
      estimatedItemSize={52}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      onStartReached={loadOlder}
      ListHeaderComponent={
        hasOlder ? (
          <Button
            label="Earlier messages"
            variant="plain"
            busy={loadingOlder}
            onPress={loadOlder}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // On the web, the list ignores `paddingHorizontal`.
  content: { paddingLeft: space.lg, paddingRight: space.lg, paddingBottom: space.sm },
  header: { display: 'flex', flexDirection: 'column' },
  card: { paddingVertical: space.xs },
  day: { paddingTop: space.lg, paddingBottom: space.xs, fontSize: 13 },
  event: { paddingVertical: space.sm, fontSize: 13 },
});
