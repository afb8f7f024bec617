import type { Alert } from '@hand-me-down/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api, queryKeys, usePagedList } from '@/core';
import { ItemGrid } from '@/features/items';
import { EmptyState, Header, Screen, space, Text } from '@/ui';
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
          />
        }
      />
    </Screen>
  );
}

/** What an alert's search finds today. */
export function AlertResultsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAlerts().items.find((saved) => saved.id === id);
  return alert ? <Results alert={alert} /> : <Redirect href={ALERTS_PATH} />;
}

const styles = StyleSheet.create({ terms: { paddingBottom: space.md } });
