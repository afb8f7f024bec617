import { Refusal, type Conversation } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage, probeServer, useIsOnline } from '@/core';
import { PickupSheet, useArrangement } from '@/features/pickups';
import { ReportSheet } from '@/features/reports';
import {
  EmptyState,
  ErrorState,
  Header,
  Notice,
  OfflineNotice,
  RowSkeleton,
  Screen,
  space,
} from '@/ui';
import { blockable, ChatHeader } from './ChatHeader';
import { ClosedChat } from './ClosedChat';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useConversation } from './queries';

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  const conversation = query.data;
  if (!conversation) {
    return (
      <Screen scroll header={<Header title="Chat" />}>
        <NoChatYet query={query} />
      </Screen>
    );
  }

  return <OpenChat key={id} conversation={conversation} />;
}

function OpenChat({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, other, read_only } = conversation;
  const online = useIsOnline();
  const arrangement = useArrangement(conversation);
  const [reporting, setReporting] = useState(false);
  const [removing, setRemoving] = useState(false);
  const report = useCallback(() => setReporting(true), []);

  return (
    <Screen
      header={
        <ChatHeader
          arrangement={arrangement}
          onReport={report}
          onRemove={() => setRemoving(true)}
        />
      }
      footer={
        read_only ? <ClosedChat conversation={conversation} /> : <Composer conversationId={id} />
      }
    >
      <MessageList arrangement={arrangement} removing={removing} onReport={report} />
      {(removing || !online) && (
        <View style={styles.banners}>
          {removing && (
            <Notice
              tone="neutral"
              icon="trash-outline"
              message="Choose a message to remove"
              action={{ label: 'Done', onPress: () => setRemoving(false) }}
            />
          )}
          {!online && <OfflineNotice detail="messages will send when you’re back" />}
        </View>
      )}
      <PickupSheet arrangement={arrangement} />
      <ReportSheet
        subject={{ kind: 'conversation', id }}
        name={other.display_name}
        parent={blockable(conversation)}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}

function NoChatYet({ query }: { query: ReturnType<typeof useConversation> }): ReactElement {
  const { error, isPaused, refetch } = query;
  if (error instanceof Refusal && error.status < 429) {
    return (
      <EmptyState
        illustration="letter"
        title="We can’t find that chat"
        message="It may belong to another account."
        action={{ label: 'Go to Messages', onPress: () => router.dismissTo('/messages') }}
      />
    );
  }
  if (!error && !isPaused) return <RowSkeleton />;
  return (
    <ErrorState
      message={error && failureMessage(error)}
      onRetry={() => void probeServer().then(() => refetch())}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
