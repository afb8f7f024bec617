import type { Conversation } from '@hand-me-down/contract';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ReportSheet } from '@/features/reports';
import { Button, space, Text } from '@/ui';
import { Bubble } from './Bubble';
import type { ChatRow } from './rows';
import { useThread } from './use-thread';

const Row = memo(function Row(row: ChatRow & { onReport: () => void }): ReactElement {
  if (row.type === 'bubble') return <Bubble {...row} />;
  return (
    <Text variant="label" colour="muted" centred style={styles[row.type]}>
      {row.text}
    </Text>
  );
});

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { rows, hasOlder, loadOlder } = useThread(conversation);
  const list = useRef<LegendListRef>(null);
  const [reporting, setReporting] = useState(false);
  const report = useCallback(() => setReporting(true), []);

  // Sending jumps to the end. Receiving leaves a parent who has scrolled up where they are.
  const last = rows.at(-1);
  const justSent = last?.type === 'bubble' && last.delivery === 'waiting' ? last.id : null;
  useEffect(() => {
    if (justSent) void list.current?.scrollToEnd();
  }, [justSent]);

  return (
    <>
      <LegendList
        ref={list}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <Row {...item} onReport={report} />}
        recycleItems={false}
        estimatedItemSize={52}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlder}
        ListHeaderComponent={
          hasOlder ? <Button label="Earlier messages" variant="plain" onPress={loadOlder} /> : null
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <ReportSheet
        subject={{ kind: 'conversation', id: conversation.id }}
        name={conversation.other.display_name}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // On the web, the list ignores `paddingHorizontal`.
  content: { paddingLeft: space.lg, paddingRight: space.lg, paddingBottom: space.sm },
  day: { paddingTop: space.lg, paddingBottom: space.xs, fontSize: 13 },
  event: { paddingVertical: space.sm, fontSize: 13 },
});
