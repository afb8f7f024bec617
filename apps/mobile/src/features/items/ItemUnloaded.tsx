import type { Item } from '@hand-me-down/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RecallCard } from '@/features/safety';
import { Unloaded } from '@/features/unloaded';
import { Skeleton } from '@/ui';

export function ItemUnloaded({ query }: { query: UseQueryResult<Item> }): ReactElement {
  return (
    <Unloaded
      query={query}
      title="Item"
      gone={query.data?.status === 'deleted'}
      warning={query.data && <RecallCard item={query.data} />}
      whyGone="This item has been given away or taken down."
      onward={{ label: 'See what’s nearby', onPress: () => router.dismissTo('/') }}
      skeleton={
        <>
          <Skeleton aspectRatio={1.2} />
          <Skeleton width="60%" height={28} />
          <Skeleton width="80%" height={16} />
        </>
      }
    />
  );
}
