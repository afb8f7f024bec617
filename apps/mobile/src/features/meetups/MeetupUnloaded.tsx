import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { failureMessage, isMissing } from '@/core';
import { EmptyState, ErrorState, goBack, Header, RowSkeleton, Screen } from '@/ui';

function whyNot(query: UseQueryResult): ReactElement {
  if (isMissing(query)) {
    return (
      <EmptyState
        illustration="kite"
        title="No longer available"
        message="This meet-up has been cancelled or taken down."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (query.isError || query.isPaused) {
    return (
      <ErrorState
        message={query.error && failureMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <View role="progressbar" aria-label="Loading">
      <RowSkeleton />
    </View>
  );
}

/** A screen's stand-in while what it shows is loading, or when that cannot be had. */
export function MeetupUnloaded({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Screen scroll header={<Header title="Meet-up" />}>
      {whyNot(query)}
    </Screen>
  );
}
