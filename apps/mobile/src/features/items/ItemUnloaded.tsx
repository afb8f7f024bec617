import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage, isMissing } from '@/core';
import { EmptyState, ErrorState, Header, Screen, Skeleton, space } from '@/ui';
import { GONE } from './labels';

export function ItemGone(): ReactElement {
  return (
    <Screen scroll header={<Header title="Item" />}>
      <EmptyState
        illustration="kite"
        title={GONE}
        message="This item has been given away or taken down."
        action={{ label: 'See what’s nearby', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

/** A screen's stand-in while its item is loading, or when it cannot be had. */
export function ItemUnloaded({ query }: { query: UseQueryResult }): ReactElement {
  if (isMissing(query)) return <ItemGone />;
  return (
    <Screen scroll header={<Header title="Item" />}>
      {query.isError || query.isPaused ? (
        <ErrorState
          message={query.error && failureMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton aspectRatio={1.2} />
          <Skeleton width="60%" height={28} />
          <Skeleton width="80%" height={16} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: space.md } });
