import { Refusal } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage, probeServer, useIsOnline } from '@/core';
import {
  EmptyState,
  ErrorState,
  Header,
  OfflineNotice,
  RowSkeleton,
  Screen,
  space,
  Text,
} from '@/ui';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useConversation } from './queries';

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useIsOnline();
  const query = useConversation(id);
  const conversation = query.data;
  if (!conversation) {
    return (
      <Screen scroll header={<Header title="Chat" />}>
        <NoChatYet query={query} />
      </Screen>
    );
  }

  const footer = conversation.read_only ? (
    <Text colour="muted" centred>
      You can no longer reply in this chat.
    </Text>
  ) : (
    <Composer conversationId={id} />
  );
  return (
    <Screen key={id} header={<ChatHeader conversation={conversation} />} footer={footer}>
      <MessageList conversation={conversation} />
      {!online && (
        <View style={styles.banner}>
          <OfflineNotice detail="messages will send when you’re back" />
        </View>
      )}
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
  banner: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
