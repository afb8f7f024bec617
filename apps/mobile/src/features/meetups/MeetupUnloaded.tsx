import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Unloaded } from '@/features/unloaded';

export function MeetupUnloaded({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Unloaded
      query={query}
      title="Meet-up"
      whyGone="This meet-up has been cancelled or taken down."
    />
  );
}
