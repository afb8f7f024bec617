import { isLiveItem, type Item, type ItemCard } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { AppealButton } from '@/features/reports';
import { MarkGivenSheet } from '@/features/requests';
import { Button, goBack, IconButton, OfflineNotice, space } from '@/ui';
import { useDelete, useRelist } from './owner-actions';

export function OwnerActions({ item }: { item: Item | ItemCard }): ReactElement {
  const online = useIsOnline();
  const [giving, setGiving] = useState(false);
  const deletion = useDelete(item, goBack);
  const relist = useRelist(item.id);
  const live = isLiveItem(item.status);
  const justPublished = 'published' in useLocalSearchParams() && live;

  const deleting = {
    label: 'Delete',
    icon: 'trash-outline',
    disabled: !online || deletion.busy,
    onPress: deletion.run,
  } as const;
  return (
    <>
      {!online && <OfflineNotice detail="you can make changes when you’re back" />}
      {item.status === 'given' ? (
        <Button {...deleting} variant="secondary" />
      ) : (
        <View style={styles.row}>
          <IconButton {...deleting} variant="outlined" colour="accent" />
          {live && (
            <>
              <Button
                label="Edit"
                variant="secondary"
                onPress={() => router.push(`/item/${item.id}/edit`)}
                style={styles.minor}
              />
              <Button
                label="Mark given"
                variant={justPublished ? 'secondary' : 'primary'}
                disabled={!online}
                onPress={() => setGiving(true)}
                style={styles.major}
              />
            </>
          )}
          {item.status === 'paused' && (
            <Button
              label="Relist"
              busy={relist.busy}
              disabled={!online}
              onPress={relist.run}
              style={styles.major}
            />
          )}
          {item.status === 'hidden' && (
            <AppealButton
              subject={{ kind: 'item', id: item.id }}
              title={item.title}
              style={styles.major}
            />
          )}
        </View>
      )}
      {justPublished && (
        // Replacing keeps Back one step long, however big the pile.
        <Button
          label="Add another"
          icon="add"
          onPress={() => router.replace(`/give?after=${item.id}`)}
        />
      )}
      <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  minor: { flexGrow: 1 },
  major: { flexGrow: 2 },
});
