import { isLiveItem, type Item } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { mediaUrl, timeAgo, useIsOnline } from '@/core';
import { AppealButton } from '@/features/reports';
import { Button, ListRow, space, Thumbnail, useLargeText } from '@/ui';
import { askedLabel } from './labels';
import { useRelist } from './owner-actions';

function summary({ status, request_count, created_at }: Item): string {
  if (status === 'paused' || status === 'hidden') return 'Not in search';
  return isLiveItem(status) && request_count
    ? askedLabel(request_count)
    : `Listed ${timeAgo(created_at)}`;
}

function RelistButton({ item, style }: { item: Item; style: ViewStyle }): ReactElement {
  const online = useIsOnline();
  const relist = useRelist(item.id);
  return (
    <Button
      label="Relist"
      aria-label={`Relist ${item.title}`}
      variant="soft"
      compact
      busy={relist.busy}
      disabled={!online}
      onPress={relist.run}
      style={style}
    />
  );
}

/** One of the parent's own items. One that is out of search has the way back beside it. */
export function MyItemRow({ item }: { item: Item }): ReactElement {
  const paused = item.status === 'paused';
  const hidden = item.status === 'hidden';
  const stacked = useLargeText();
  const buttonStyle = stacked ? styles.below : styles.beside;
  return (
    <View style={!stacked && styles.row}>
      <View style={!stacked && styles.fill}>
        <ListRow
          title={item.title}
          subtitle={summary(item)}
          leading={<Thumbnail uri={hidden ? null : mediaUrl(item.thumbnail_path)} size={56} />}
          trailing={paused || hidden ? null : undefined}
          onPress={() => router.push(`/item/${item.id}`)}
        />
      </View>
      {paused && <RelistButton item={item} style={buttonStyle} />}
      {hidden && (
        <AppealButton
          subject={{ kind: 'item', id: item.id }}
          title={item.title}
          compact
          style={buttonStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { marginRight: space.md },
  below: { margin: space.md, marginTop: 0 },
  fill: { flex: 1 },
});
