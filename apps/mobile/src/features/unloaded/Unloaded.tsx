import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage, isMissing, probeServer, useIsOnline } from '@/core';
import { EmptyState, ErrorState, goBack, Header, RowSkeleton, Screen, space } from '@/ui';

interface Props {
  query: UseQueryResult;
  title: string;
  /** The answer came, but says that the thing has gone. */
  gone?: boolean;
  goneTitle?: string;
  whyGone?: string;
  /** Where to go once it has gone. */
  onward?: { label: string; onPress: () => void };
  skeleton?: ReactElement;
  /** What must be said even so. */
  warning?: ReactElement;
}

function WhyNot(props: Props): ReactElement {
  const online = useIsOnline();
  const { query, gone, goneTitle = 'No longer available', whyGone, skeleton } = props;
  if (gone || isMissing(query)) {
    const { onward = { label: 'Go back', onPress: goBack } } = props;
    return <EmptyState illustration="kite" title={goneTitle} message={whyGone} action={onward} />;
  }
  if (query.isError || query.isPaused) {
    return (
      <ErrorState
        message={online && query.error ? failureMessage(query.error) : null}
        // A query stays paused until the server is known to answer.
        onRetry={() => void probeServer().then(() => query.refetch())}
      />
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton ?? <RowSkeleton />}
    </View>
  );
}

/** A screen's stand-in while what it shows is loading, or when that cannot be had. */
export function Unloaded(props: Props): ReactElement {
  return (
    <Screen scroll header={<Header title={props.title} />}>
      {props.warning}
      <WhyNot {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: space.md } });
