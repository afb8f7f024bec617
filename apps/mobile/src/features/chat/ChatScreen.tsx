import type { Conversation } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { PickupSheet, useArrangement } from '@/features/pickups';
import { useSafetyMenu } from '@/features/reports';
import { Unloaded } from '@/features/unloaded';
import { Notice, OfflineNotice, Screen, space, useLargeText } from '@/ui';
import { ChatHeader } from './ChatHeader';
import { ClosedChat } from './ClosedChat';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useConversation } from './queries';

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  if (query.data) return <OpenChat key={id} conversation={query.data} />;
  return (
    <Unloaded
      query={query}
      title="Chat"
      goneTitle="We can’t find that chat"
      whyGone="It may belong to another account."
      onward={{ label: 'Go to Messages', onPress: () => router.dismissTo('/messages') }}
    />
  );
}

function OpenChat({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, other, read_only, blocked_by_me } = conversation;
  const online = useIsOnline();
  // The banners are pinned, so their length comes out of the messages’ room.
  const brief = useLargeText();
  const arrangement = useArrangement(conversation);
  const [removing, setRemoving] = useState(false);
  const safety = useSafetyMenu({
    reportable: [{ kind: 'conversation', id, name: other.display_name }],
    parent: blocked_by_me ? undefined : other,
  });

  return (
    <Screen
      header={
        <ChatHeader
          arrangement={arrangement}
          safetyActions={safety.actions}
          onRemove={() => setRemoving(true)}
        />
      }
      footer={
        read_only ? <ClosedChat conversation={conversation} /> : <Composer conversationId={id} />
      }
    >
      <MessageList arrangement={arrangement} removing={removing} onReport={safety.report} />
      {(removing || !online) && (
        <View style={styles.banners}>
          {removing && (
            <Notice
              tone="neutral"
              icon="trash-outline"
              message={brief ? 'Remove which?' : 'Choose a message to remove'}
              action={{ label: 'Done', onPress: () => setRemoving(false) }}
            />
          )}
          {!online && (
            <OfflineNotice
              detail={brief ? 'will send later' : 'messages will send when you’re back'}
            />
          )}
        </View>
      )}
      <PickupSheet arrangement={arrangement} />
      {safety.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
