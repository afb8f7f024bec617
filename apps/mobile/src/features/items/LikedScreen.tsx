import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, queryKeys, useIsOnline, usePagedList } from '@/core';
import { EmptyState, Header, OfflineNotice, Screen, space } from '@/ui';
import { useRefreshOnFocus } from './item-queries';
import { ItemGrid } from './ItemGrid';

export function LikedScreen(): ReactElement {
  const online = useIsOnline();
  const list = usePagedList(queryKeys.likedItems, (cursor, signal) =>
    api.listLikedItems({ query: { cursor }, signal }),
  );
  useRefreshOnFocus(queryKeys.likedItems);
  return (
    <Screen wide header={<Header title="Liked" leading="none" />}>
      <ItemGrid
        list={list}
        header={
          <View style={styles.header}>
            {!online && list.items.length > 0 && (
              <OfflineNotice detail="some of these may have gone" />
            )}
          </View>
        }
        empty={
          <EmptyState
            illustration="heart"
            title="Nothing liked yet"
            message="Tap the heart on an item to keep it here for later."
            action={{ label: 'See what’s nearby', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
