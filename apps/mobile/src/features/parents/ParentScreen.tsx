import type { ParentCard } from '@hand-me-down/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  api,
  failureMessage,
  isMissing,
  queryKeys,
  refetch,
  usePagedList,
  useProfile,
} from '@/core';
import { blockAction } from '@/features/blocks';
import { ItemGrid } from '@/features/items';
import { ReportSheet } from '@/features/reports';
import {
  EmptyState,
  ErrorState,
  goBack,
  Header,
  IconButton,
  RowSkeleton,
  Screen,
  showMenu,
  Text,
  type MenuAction,
} from '@/ui';
import { AboutParent } from './AboutParent';

export function ParentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useQuery({
    queryKey: queryKeys.parent(id),
    queryFn: ({ signal }) => api.getParent({ params: { id }, signal }),
    refetchOnMount: 'always',
  });
  if (card.data && !isMissing(card)) return <LoadedCard parent={card.data} />;
  return (
    <Screen scroll header={<Header title="Parent" />}>
      <Unloaded query={card} />
    </Screen>
  );
}

function Unloaded({ query }: { query: UseQueryResult }): ReactElement {
  // The same words for a parent who has left, is suspended, or has blocked the viewer.
  if (isMissing(query)) {
    return (
      <EmptyState
        illustration="kite"
        title="This parent’s card isn’t available"
        action={{ label: 'See what’s nearby', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (!query.isError && !query.isPaused) return <RowSkeleton />;
  return (
    <ErrorState
      message={query.error && failureMessage(query.error)}
      onRetry={() => void query.refetch()}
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
    <Header title={`${name}’s card`} trailing={<SafetyMenu parent={parent} />} />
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

function SafetyMenu({ parent }: { parent: ParentCard }): ReactElement {
  const { id, display_name: name } = parent;
  const [reporting, setReporting] = useState(false);
  const actions: MenuAction[] = [
    { label: 'Report', icon: 'flag-outline', onPress: () => setReporting(true) },
    blockAction(parent, goBack),
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => showMenu({ title: name, actions })}
      />
      <ReportSheet
        subject={{ kind: 'user', id }}
        name={name}
        parent={parent}
        onBlocked={goBack}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
