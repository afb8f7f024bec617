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

interface Props {
  item: Item | ItemCard;
  /** The rest of the item is on its way. Request can be pressed, and opens when that has come. */
  loading: boolean;
}

export function SeekerActions({ item, loading }: Props): ReactElement {
  const online = useIsOnline();
  const [asking, setAsking] = useState<'early' | 'loaded'>();
  const loaded = 'my_request' in item ? item : null;
  const request = loaded?.my_request;
  const available = item.status === 'available';
  // What came after an early press may show that there is nothing to ask for.
  const open = asking === 'early' ? available && !request : !!asking;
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
            busy={!!asking && loading}
            disabled={!available || !online || !(loaded ?? loading)}
            onPress={() => setAsking(loaded ? 'loaded' : 'early')}
            style={styles.whole}
          />
        )}
      </View>
      {loaded && <RequestSheet item={loaded} visible={open} onClose={() => setAsking(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { flex: 1 },
});
