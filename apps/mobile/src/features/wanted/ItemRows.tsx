import type { ItemCard } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaUrl, timeAgo } from '@/core';
import { dotted, milesLabel } from '@/features/items';
import { Card, ListRow, space, Text, Thumbnail } from '@/ui';

interface Props {
  heading: string;
  note?: string;
  items: ItemCard[];
  onPress?: (item: ItemCard) => void;
}

const openItem = ({ id }: ItemCard): void => router.push(`/item/${id}`);

/** A few items under a heading, or nothing where there are none. */
export function ItemRows({ heading, note, items, onPress = openItem }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        {note && (
          <Text variant="small" colour="muted">
            {note}
          </Text>
        )}
      </View>
      <Card list>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<Thumbnail uri={mediaUrl(item.thumbnail_path)} size={56} />}
            title={item.title}
            subtitle={dotted(!item.is_mine && milesLabel(item), timeAgo(item.created_at))}
            onPress={() => onPress(item)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
