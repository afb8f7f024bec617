import { limits, type Alert } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '@/core';
import { useRefreshOnFocus } from '@/features/items';
import {
  Badge,
  Card,
  EmptyState,
  Header,
  IconButton,
  OfflineNotice,
  PagedList,
  Screen,
  space,
  Text,
  Touchable,
  useZoomed,
} from '@/ui';
import { nameOf, termsOf } from './labels';
import { ALERTS_PATH, deleteAlert, useAlerts } from './queries';

function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const stacked = useZoomed();
  return (
    <Card style={!stacked && styles.row}>
      <Touchable
        onPress={() => router.push(`${ALERTS_PATH}/${alert.id}`)}
        style={[styles.words, !stacked && styles.fill]}
      >
        <Text variant="strong">{nameOf(alert.search)}</Text>
        <Text variant="small" colour="muted">
          {termsOf(alert.search)}
        </Text>
        {alert.grows && <Badge label="Grows with your child" tone="good" />}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete alert: ${nameOf(alert.search)}`}
        colour="muted"
        onPress={() => void deleteAlert(alert)}
      />
    </Card>
  );
}

export function AlertsScreen(): ReactElement {
  useRefreshOnFocus(queryKeys.alerts);
  const list = useAlerts();
  const header = (
    <View style={styles.header}>
      {list.isOfflineCopy && <OfflineNotice detail="your alerts are still on" />}
      {list.items.length > 0 && (
        <Text colour="muted">
          {`We tell you as soon as a match is listed, and keep your phone quiet from 9\u00A0pm to 7\u00A0am. You’re using ${list.items.length} of ${limits.alerts}.`}
        </Text>
      )}
    </View>
  );
  return (
    <Screen header={<Header title="Alerts" />}>
      <PagedList
        list={list}
        header={header}
        renderRow={(alert) => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            illustration="letter"
            title="No alerts yet"
            message="Good things go quickly. Search for what you need, then tap Alert me."
            action={{ label: 'Start a search', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: 2, justifyContent: 'center' },
  fill: { flex: 1 },
});
