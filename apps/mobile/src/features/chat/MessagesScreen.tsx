import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline } from '@/core';
import { EmptyState, Header, OfflineNotice, PagedList, Screen } from '@/ui';
import { ConversationRow } from './ConversationRow';
import { useConversations } from './queries';

export function MessagesScreen(): ReactElement {
  const online = useIsOnline();
  const conversations = useConversations();
  return (
    <Screen header={<Header title="Messages" leading="none" />}>
      <PagedList
        list={conversations}
        header={online ? undefined : <OfflineNotice detail="showing your saved chats" />}
        estimatedRowHeight={88}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState
            illustration="letter"
            title="Request an item to start chatting."
            action={{ label: 'Browse items', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
