import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Header, OfflineNotice, PagedList, Screen, space } from '@/ui';
import { NoticeCard } from './NoticeCard';
import { useMarkRead, useNotices } from './notices';

export function UpdatesScreen(): ReactElement {
  const notices = useNotices();
  useMarkRead(notices.items);
  return (
    <Screen header={<Header title="Updates" />}>
      <PagedList
        list={notices}
        header={
          <View style={styles.header}>
            {notices.isOfflineCopy && <OfflineNotice detail="showing your saved updates" />}
          </View>
        }
        estimatedRowHeight={120}
        renderRow={(notice) => <NoticeCard notice={notice} />}
        empty={
          <EmptyState
            illustration="letter"
            title="No updates yet"
            message="Pickup reminders and news about your items will appear here."
            action={{ label: 'Browse items', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
