import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { failureMessage, isMissing } from '@/core';
import { EmptyState, ErrorState, goBack, Header, RowSkeleton, Screen } from '@/ui';

interface Props {
  query: UseQueryResult;
  title: string;
  whyGone: string;
}

function whyNot({ query, whyGone }: Props): ReactElement {
  if (isMissing(query)) {
    return (
      <EmptyState
        illustration="kite"
        title="No longer available"
        message={whyGone}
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
export function Unloaded(props: Props): ReactElement {
  return (
    <Screen scroll header={<Header title={props.title} />}>
      {whyNot(props)}
    </Screen>
  );
}
