import { isLiveItem, type Item, type ItemCard } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, failureMessage, useIsOnline } from '@/core';
import { discardDraft } from '@/features/drafts';
import { LikeButton } from '@/features/likes';
import { MarkGivenSheet, RequestSheet } from '@/features/requests';
import { Button, confirm, goBack, IconButton, OfflineNotice, space, toast, toastError } from '@/ui';
import { refreshItemLists } from './item-queries';
import { GONE } from './labels';

interface Props {
  item: Item | ItemCard;
}

export function OwnerActions({ item }: Props): ReactElement {
  const online = useIsOnline();
  const [giving, setGiving] = useState(false);
  const live = isLiveItem(item.status);
  const deletion = useMutation({
    mutationFn: () => api.deleteItem({ params: { id: item.id } }),
    onError: (failure) => toastError(failureMessage(failure)),
    onSuccess() {
      discardDraft(item.id);
      refreshItemLists();
      toast('Item deleted');
    },
  });

  async function remove(): Promise<void> {
    const waiting = live && 'request_count' in item && item.request_count;
    const sure = await confirm({
      title: 'Delete this item?',
      message: `“${item.title}” and its photos will be removed for good.${waiting ? ' Everyone who asked for it will be told.' : ''}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) deletion.mutate(undefined, { onSuccess: goBack });
  }

  const deleting = {
    label: 'Delete',
    icon: 'trash-outline',
    disabled: !online || deletion.isPending,
    onPress: () => void remove(),
  } as const;
  return (
    <>
      {!online && <OfflineNotice detail="you can make changes when you’re back" />}
      {live ? (
        <View style={styles.row}>
          <IconButton {...deleting} variant="outlined" colour="accent" />
          <Button
            label="Edit"
            variant="secondary"
            onPress={() => router.push(`/item/${item.id}/edit`)}
            style={styles.minor}
          />
          <Button
            label="Mark given"
            disabled={!online}
            onPress={() => setGiving(true)}
            style={styles.major}
          />
        </View>
      ) : (
        <Button {...deleting} variant="secondary" />
      )}
      <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />
    </>
  );
}

export function SeekerActions({ item }: Props): ReactElement {
  const online = useIsOnline();
  const [asking, setAsking] = useState(false);
  const loaded = 'my_request' in item ? item : null;
  const request = loaded?.my_request;
  const available = item.status === 'available';
  const closed = item.status === 'reserved' ? 'Reserved' : GONE;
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
            label={request.status === 'open' ? 'Requested – open chat' : 'Open chat'}
            onPress={() => router.push(`/chat/${request.conversation_id}`)}
            style={styles.whole}
          />
        ) : (
          <Button
            label={available ? 'Request' : closed}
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
  minor: { flexGrow: 1 },
  major: { flexGrow: 2 },
  whole: { flex: 1 },
});
