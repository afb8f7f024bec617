import { districtLabel, ukDayLabel } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { avatarUrl, isMissing, useIsOnline } from '@/core';
import { Unloaded } from '@/features/unloaded';
import { Avatar, Beside, Card, Header, ListRow, Notice, OfflineNotice, Screen, Text } from '@/ui';
import { ItemRows } from './ItemRows';
import { factsOf } from './labels';
import { PostActions } from './PostActions';
import { PostMenu } from './PostMenu';
import { usePost, type PostDetail } from './queries';
import { PostDrawing } from './WantedCard';

function standing(post: PostDetail): ComponentProps<typeof Notice> {
  switch (post.status) {
    case 'open':
      return {
        tone: 'good',
        icon: 'notifications-outline',
        message: `Until ${ukDayLabel(post.expires_at)}, we’ll tell you when one is listed within ${post.radius_miles} mi of ${post.district_code}.`,
      };
    case 'fulfilled':
      return {
        tone: 'good',
        icon: 'checkmark-circle',
        message: 'You found one, so this is closed.',
      };
    case 'expired':
      return { icon: 'time-outline', message: 'This has expired, so nobody else can see it.' };
    case 'hidden':
      return { tone: 'error', message: 'This was hidden because it may break our rules.' };
  }
}

function ForAuthor({ post }: { post: PostDetail }): ReactElement {
  return (
    <>
      <Notice {...standing(post)} />
      <ItemRows heading="Offered to you" note="Open one to request it." items={post.offers} />
      <ItemRows heading="Already on offer nearby" items={post.nearby} />
    </>
  );
}

function ForOthers({
  post: { author, district_code, offers },
}: {
  post: PostDetail;
}): ReactElement {
  return (
    <>
      <Card list>
        <ListRow
          leading={<Avatar name={author.display_name} uri={avatarUrl(author)} />}
          title={author.display_name}
          subtitle={districtLabel(district_code)}
          onPress={() => router.push(`/parent/${author.id}`)}
        />
      </Card>
      {offers.length === 0 && (
        <Text colour="muted">
          {`Have one to spare? Offer it, and ${author.display_name} can request it and arrange to collect.`}
        </Text>
      )}
      <ItemRows
        heading="You offered"
        note={`If ${author.display_name} requests it, the chat will be in Messages.`}
        items={offers}
      />
    </>
  );
}

export function WantedScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useIsOnline();
  const query = usePost(id);
  const post = query.data;
  if (!post || isMissing(query)) {
    return (
      <Unloaded query={query} title="Wanted" whyGone="This post has been closed or taken down." />
    );
  }
  return (
    <Screen
      scroll
      header={<Header title="Wanted" trailing={<PostMenu post={post} />} />}
      footer={<PostActions post={post} />}
    >
      {!online && <OfflineNotice detail="this may have changed" />}
      <Beside picture={<PostDrawing post={post} size={72} />}>
        <Text role="heading" variant="title">
          {post.title}
        </Text>
        <Text variant="small" colour="muted">
          {factsOf(post)}
        </Text>
      </Beside>
      {post.description ? <Text selectable>{post.description}</Text> : null}
      {post.is_mine ? <ForAuthor post={post} /> : <ForOthers post={post} />}
    </Screen>
  );
}
