import type { ReactElement } from 'react';
import { api, queryKeys, usePagedList } from '@/core';
import { useRefreshOnFocus } from '@/features/items';
import { Button, EmptyState, Header, OfflineNotice, PagedList, Screen } from '@/ui';
import { startAsking } from './queries';
import { WantedCard } from './WantedCard';

export function MyWantedScreen(): ReactElement {
  useRefreshOnFocus(queryKeys.wantedLists);
  const list = usePagedList([...queryKeys.wantedLists, 'mine'], (cursor, signal) =>
    api.listMyWanted({ query: { cursor }, signal }),
  );
  const footer = (
    <>
      {list.isOfflineCopy && <OfflineNotice detail="these may have changed" />}
      <Button label="Ask for something" icon="add" onPress={() => startAsking()} />
    </>
  );
  return (
    <Screen header={<Header title="My wanted posts" />} footer={footer}>
      <PagedList
        list={list}
        renderRow={(post) => <WantedCard post={post} />}
        empty={
          <EmptyState
            illustration="teddy"
            title="You haven’t asked for anything"
            message="Say what you need, and parents nearby can offer theirs."
          />
        }
      />
    </Screen>
  );
}
