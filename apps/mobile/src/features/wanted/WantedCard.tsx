import type { CategoryId, WantedPost } from '@hand-me-down/contract';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Beside, Card, Illustration, radius, Text, Touchable } from '@/ui';
import { badgeOf, factsOf } from './labels';
import { openPost } from './queries';

const drawings: Record<CategoryId, ComponentProps<typeof Illustration>['name']> = {
  clothing: 'coat',
  toys: 'teddy',
  books: 'books',
  baby_equipment: 'bottle',
  nursery_furniture: 'bed',
  school_and_sport: 'football',
  other: 'search',
};

/** A post has no photo, so its category's drawing stands in. */
export function PostDrawing({ post, size }: { post: WantedPost; size: number }): ReactElement {
  return <Illustration name={drawings[post.category_id]} size={size} />;
}

export function WantedCard({ post }: { post: WantedPost }): ReactElement {
  const badge = badgeOf(post);
  return (
    <Touchable onPress={() => openPost(post)} style={styles.pressable}>
      <Card>
        <Beside picture={<PostDrawing post={post} size={56} />} gap={2}>
          <Text variant="strong">{post.title}</Text>
          {post.description !== '' && (
            <Text variant="small" numberOfLines={2}>
              {post.description}
            </Text>
          )}
          <Text variant="small" colour="muted">
            {factsOf(post)}
          </Text>
          {badge && <Badge {...badge} />}
        </Beside>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ pressable: { borderRadius: radius.md } });
