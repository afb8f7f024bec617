import {
  categoryLabels,
  districtLabel,
  isLiveItem,
  type Item,
  type ItemCard,
} from '@hand-me-down/contract';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl, timeAgo } from '@/core';
import { ItemSafety } from '@/features/safety';
import { Avatar, Card, Chip, ListRow, space, Text } from '@/ui';
import { askedLabel, conditionLabel, dotted, fitLabels, joinedLabel, milesLabel } from './labels';
import { StatusNotice } from './StatusNotice';

function nextStep({ status, request_count }: Item): string {
  if (status === 'reserved') return 'See who it’s reserved for';
  return request_count
    ? 'See who, and choose when you’re ready'
    : 'You’ll get a message when someone does';
}

function Details({ item, place }: { item: Item; place: string | null }): ReactElement {
  const { owner, request_count: asked } = item;
  return (
    <>
      {item.description !== '' && <Text selectable>{item.description}</Text>}
      <Card list>
        {asked !== null && isLiveItem(item.status) && (
          <ListRow
            icon="people-outline"
            title={askedLabel(asked)}
            subtitle={nextStep(item)}
            onPress={() => router.push(`/item/${item.id}/requests`)}
          />
        )}
        <ListRow
          leading={<Avatar name={owner.display_name} uri={avatarUrl(owner)} />}
          title={item.is_mine ? `${owner.display_name} (you)` : owner.display_name}
          subtitle={dotted(
            place,
            owner.given_count > 0 && `${owner.given_count} given`,
            owner.joined_at && joinedLabel(owner.joined_at),
          )}
          onPress={owner.id ? () => router.push(`/parent/${owner.id}`) : undefined}
        />
      </Card>
      <Text variant="small" colour="muted" centred>
        Listed on {format(item.created_at, 'd MMMM yyyy')}
      </Text>
    </>
  );
}

/** A search result knows only the first few facts. The rest follow when the item has loaded. */
export function ItemFacts({ item }: { item: Item | ItemCard }): ReactElement {
  const place = item.district_code && districtLabel(item.district_code);
  const tags = [categoryLabels[item.category_id], ...fitLabels(item), conditionLabel(item)];
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        <Text variant="small" colour="muted">
          {dotted(milesLabel(item), place, `listed ${timeAgo(item.created_at)}`)}
        </Text>
      </View>
      <StatusNotice item={item} />
      {'owner' in item && <ItemSafety item={item} />}
      <View style={styles.tags}>
        {tags.map((tag) => tag && <Chip key={tag} label={tag} />)}
        {item.can_drop_off && <Chip icon="car-outline" label="Can drop off" />}
      </View>
      {'owner' in item && <Details item={item} place={place} />}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
