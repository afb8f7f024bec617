import { isLiveItem, type ItemCard } from '@hand-me-down/contract';
import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mediaUrl, timeAgo } from '@/core';
import { LikeButton } from '@/features/likes';
import { makeStyles, radius, Skeleton, space, Text, Thumbnail, Touchable } from '@/ui';
import { cardLabel, conditionLabel, dotted, fitLabels, milesLabel } from './labels';

/** Its spaces do not break, so a narrow tile wraps before it and not inside it. */
const DROP_OFF = 'Can\u00A0drop\u00A0off';

export function ItemTile({ item }: { item: ItemCard }): ReactElement {
  const styles = useStyles();
  const gone = !isLiveItem(item.status);
  const labels = [cardLabel(item), ...(gone ? [] : fitLabels(item))].filter(
    (label) => label !== null,
  );
  const title = item.title || 'Item removed';
  const facts = dotted(milesLabel(item), timeAgo(item.created_at));
  const extras = gone ? '' : dotted(conditionLabel(item), item.can_drop_off && DROP_OFF);
  return (
    <View>
      <Link href={`/item/${item.id}`} asChild push>
        <Touchable role="link" style={styles.tile}>
          <View style={styles.photo}>
            <Thumbnail uri={mediaUrl(item.thumbnail_path)} faded={gone} />
          </View>
          <Text variant="strong" colour={gone ? 'muted' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" colour="muted">
            {facts}
          </Text>
          {extras !== '' && (
            <Text variant="caption" colour="primary">
              {extras}
            </Text>
          )}
          <View style={styles.overPhoto}>
            {labels.map((label) => (
              <View key={label} style={styles.label}>
                <Text variant="caption">{label}</Text>
              </View>
            ))}
          </View>
        </Touchable>
      </Link>
      {!item.is_mine && <LikeButton item={item} variant="corner" style={styles.heart} />}
    </View>
  );
}

export function ItemTileSkeleton(): ReactElement {
  return (
    <View style={useStyles().skeleton}>
      <Skeleton aspectRatio={1} />
      <Skeleton width="70%" height={16} />
      <Skeleton width="50%" height={12} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  tile: { paddingBottom: space.xs, borderRadius: radius.md },
  photo: { marginBottom: 6 },
  overPhoto: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    gap: space.xs,
    padding: space.sm,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.surface,
  },
  heart: { position: 'absolute', top: space.xs, right: space.xs },
  skeleton: { gap: space.sm, paddingBottom: space.sm },
}));
