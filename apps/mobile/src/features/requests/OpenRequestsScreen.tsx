import { limits, type Conversation } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, queryKeys, usePagedList } from '@/core';
import { Button, EmptyState, Header, OfflineNotice, PagedList, Screen, space, Text } from '@/ui';
import { handOverState } from './request-state';
import { RequestCard } from './RequestCard';
import { useRequestActions } from './use-request-actions';

export function OpenRequestsScreen(): ReactElement {
  const requests = usePagedList(queryKeys.openRequests, (cursor, signal) =>
    api.listConversations({ query: { filter: 'my_requests', cursor }, signal }),
  );
  const count = requests.items.length;

  const header = (
    <View style={styles.header}>
      {requests.isOfflineCopy && <OfflineNotice detail="you can withdraw when you’re back" />}
      {count > 0 && (
        <Text colour="muted">
          You’re using {count} of your {limits.liveRequests} requests. Withdraw any that you no
          longer need.
        </Text>
      )}
    </View>
  );
  return (
    <Screen header={<Header title="Open requests" />}>
      <PagedList
        list={requests}
        header={header}
        renderRow={(conversation) => <OpenRequest conversation={conversation} />}
        empty={
          <EmptyState
            illustration="search"
            title="No open requests"
            message="Things you ask for wait here until they’re handed over."
            action={{ label: 'Browse items', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

function OpenRequest({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, item, request, other } = conversation;
  const state = handOverState(conversation);
  const { withdraw } = useRequestActions(request, state, other.display_name);
  return (
    <RequestCard conversation={conversation} onPress={() => router.push(`/chat/${id}`)}>
      {withdraw && (
        <Button
          label="Withdraw"
          aria-label={`Withdraw request for ${item.title}`}
          variant="soft"
          compact
          busy={withdraw.busy}
          onPress={withdraw.onPress}
        />
      )}
    </RequestCard>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.lg } });
