import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, mediaUrl, queryKeys } from '@/core';
import { shareItem } from '@/features/sharing';
import {
  Beside,
  EmptyState,
  Header,
  OfflineNotice,
  PagedList,
  Screen,
  space,
  Text,
  Thumbnail,
} from '@/ui';
import { MarkGivenSheet } from './MarkGivenSheet';
import { useItemRequests } from './queries';
import { RequesterCard } from './RequesterCard';

const advice = {
  available: 'Take your time. You don’t have to choose the first to ask.',
  reserved: 'Reserved. The other requests stay open until you mark it given.',
  given: 'Given. Thank you for passing it on.',
  paused: 'Paused, so its requests have closed. Relist it and parents can ask again.',
  hidden: 'Hidden by a moderator.',
  deleted: 'Item removed',
};

export function ItemRequestsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const requests = useItemRequests(id);
  const { data: item } = useQuery({
    queryKey: queryKeys.item(id),
    queryFn: ({ signal }) => api.getItem({ params: { id }, signal }),
  });
  const [giving, setGiving] = useState(false);

  const header = (
    <View style={styles.header}>
      {requests.isOfflineCopy && <OfflineNotice detail="you can choose when you’re back" />}
      {item?.is_mine && (
        <Beside picture={<Thumbnail uri={mediaUrl(item.thumbnail_path)} size={64} />}>
          <Text variant="strong">{item.title}</Text>
          <Text variant="small" colour="muted">
            {advice[item.status]}
          </Text>
        </Beside>
      )}
    </View>
  );
  return (
    <Screen header={<Header title="Requests" />}>
      <PagedList
        list={requests}
        header={header}
        gap={space.md}
        estimatedRowHeight={170}
        renderRow={(request) => (
          <RequesterCard
            request={request}
            // Until the item has loaded, offer nothing that it might not allow.
            itemStatus={item?.status ?? 'hidden'}
            onMarkGiven={() => setGiving(true)}
          />
        )}
        empty={
          <EmptyState
            illustration="letter"
            title="No requests yet"
            message="We’ll let you know as soon as a parent asks."
            action={
              item?.status === 'available'
                ? { label: 'Share it', onPress: () => shareItem(item) }
                : undefined
            }
          />
        }
      />
      {item && <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.lg },
});
