import type { Alert } from '@hand-me-down/contract';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api, queryKeys, usePagedList } from '@/core';
import { ItemGrid } from '@/features/items';
import { EmptyState, Header, Screen, space, Text } from '@/ui';
import { AlertsScreen } from './AlertsScreen';
import { nameOf, termsOf } from './labels';
import { ALERTS_PATH, useAlerts } from './queries';

function Results({ alert: { id, search } }: { alert: Alert }): ReactElement {
  const list = usePagedList(queryKeys.alertItems(id), (cursor, signal) =>
    api.searchItems({ query: { ...search, sort: 'newest', cursor }, signal }),
  );
  return (
    <Screen wide header={<Header title={nameOf(search)} />}>
      <ItemGrid
        list={list}
        header={
          <Text colour="muted" style={styles.terms}>
            {termsOf(search)}
          </Text>
        }
        empty={
          <EmptyState
            illustration="search"
            title="Nothing just now"
            message="We’ll tell you as soon as one is listed."
            action={{ label: 'See what’s nearby', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

/** What an alert's search finds today. */
export function AlertResultsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alerts = useAlerts();
  const alert = alerts.items.find((saved) => saved.id === id);
  if (alert) return <Results alert={alert} />;
  // Until the alerts have come, their own screen says why not.
  return alerts.status === 'ready' ? <Redirect href={ALERTS_PATH} /> : <AlertsScreen />;
}

const styles = StyleSheet.create({ terms: { paddingBottom: space.md } });
