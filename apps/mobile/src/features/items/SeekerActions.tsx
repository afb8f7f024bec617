import {
  isLiveItem,
  requestTransitions,
  type Item,
  type ItemCard,
  type ItemRequest,
  type ItemStatus,
} from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { LikeButton } from '@/features/likes';
import { RequestSheet } from '@/features/requests';
import { Button, OfflineNotice, space } from '@/ui';
import { GONE } from './labels';

const closedLabels: Partial<Record<ItemStatus, string>> = {
  reserved: 'Reserved',
  paused: 'Paused',
};

function chatLabel({ status }: ItemRequest, available: boolean): string {
  if (status === 'open') return 'Requested – open chat';
  return available && requestTransitions.reopen.from.includes(status) ? 'Ask again' : 'Open chat';
}

export function SeekerActions({ item }: { item: Item | ItemCard }): ReactElement {
  const online = useIsOnline();
  const [asking, setAsking] = useState(false);
  const loaded = 'my_request' in item ? item : null;
  const request = loaded?.my_request;
  const available = item.status === 'available';
  return (
    <>
      {!online && (
        <OfflineNotice
          detail={request ? 'this may be out of date' : 'you can request this when you’re back'}
        />
      )}
      <View style={styles.row}>
        {(item.liked || isLiveItem(item.status)) && <LikeButton item={item} variant="outlined" />}
        {request ? (
          <Button
            label={chatLabel(request, available)}
            onPress={() => router.push(`/chat/${request.conversation_id}`)}
            style={styles.whole}
          />
        ) : (
          <Button
            label={available ? 'Request' : (closedLabels[item.status] ?? GONE)}
            disabled={!available || !online || !loaded}
            onPress={() => setAsking(true)}
            style={styles.whole}
          />
        )}
      </View>
      {loaded && <RequestSheet item={loaded} visible={asking} onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { flex: 1 },
});
