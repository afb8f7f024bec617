import type { ParentCard } from '@hand-me-down/contract';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { api, isMissing, queryKeys, refetch, usePagedList, useProfile } from '@/core';
import { ItemGrid } from '@/features/items';
import { ReportMenu } from '@/features/reports';
import { Unloaded } from '@/features/unloaded';
import { Header, Screen, Text } from '@/ui';
import { AboutParent, ParentSkeleton } from './AboutParent';

export function ParentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useQuery({
    queryKey: queryKeys.parent(id),
    queryFn: ({ signal }) => api.getParent({ params: { id }, signal }),
    refetchOnMount: 'always',
  });
  if (card.data && !isMissing(card)) return <LoadedCard parent={card.data} />;
  // The same words for a parent who has left, is suspended, or has blocked the viewer.
  return (
    <Unloaded
      query={card}
      title="Parent"
      skeleton={<ParentSkeleton />}
      goneTitle="This parent’s card isn’t available"
      onward={{ label: 'See what’s nearby', onPress: () => router.dismissTo('/') }}
    />
  );
}

function LoadedCard({ parent }: { parent: ParentCard }): ReactElement {
  const { id, display_name: name } = parent;
  const isMe = useProfile().id === id;
  const listings = usePagedList(queryKeys.parentItems(id), (cursor, signal) =>
    api.listParentItems({ params: { id }, query: { cursor }, signal }),
  );
  async function refresh(): Promise<void> {
    void refetch(queryKeys.parent(id));
    await listings.refresh();
  }

  const header = isMe ? (
    <Header title="Your card" />
  ) : (
    <Header
      title={`${name}’s card`}
      trailing={
        <ReportMenu title={name} reportable={[{ kind: 'user', id, name }]} parent={parent} />
      }
    />
  );
  return (
    <Screen wide header={header}>
      <ItemGrid
        list={{ ...listings, refresh }}
        header={<AboutParent parent={parent} isMe={isMe} />}
        empty={<Text colour="muted">Nothing listed just now.</Text>}
      />
    </Screen>
  );
}
