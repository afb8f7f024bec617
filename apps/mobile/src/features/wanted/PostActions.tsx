import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, failureMessage, useIsOnline } from '@/core';
import { AppealButton } from '@/features/reports';
import { Button, Notice, toast } from '@/ui';
import { OfferSheet } from './OfferSheet';
import { refreshPosts, type PostDetail } from './queries';

function AuthorActions({ post: { id, status } }: { post: PostDetail }): ReactElement {
  const online = useIsOnline();
  const open = status === 'open';
  const change = useMutation({
    mutationFn: () => (open ? api.fulfilWanted : api.renewWanted)({ params: { id } }),
    async onSuccess(post) {
      await refreshPosts();
      toast(post.status === 'open' ? 'Posted again' : 'Lovely. Your post is closed.');
    },
  });
  return (
    <>
      {change.error && <Notice tone="error" message={failureMessage(change.error)} />}
      <Button
        label={open ? 'I’ve got one now' : 'Post again'}
        variant={open ? 'secondary' : 'primary'}
        busy={change.isPending}
        disabled={!online}
        onPress={() => change.mutate()}
      />
    </>
  );
}

function GiverActions({ post }: { post: PostDetail }): ReactElement {
  const online = useIsOnline();
  const [offering, setOffering] = useState(false);
  const again = post.offer_count > 0;
  return (
    <>
      <Button
        label={again ? 'Offer another' : 'I have one'}
        variant={again ? 'secondary' : 'primary'}
        disabled={!online}
        onPress={() => setOffering(true)}
      />
      {offering && <OfferSheet post={post} onClose={() => setOffering(false)} />}
    </>
  );
}

export function PostActions({ post }: { post: PostDetail }): ReactElement {
  if (!post.is_mine) return <GiverActions post={post} />;
  if (post.status !== 'hidden') return <AuthorActions post={post} />;
  return <AppealButton subject={{ kind: 'wanted', id: post.id }} title={post.title} />;
}
