import { limits, type ItemCard } from '@hand-me-down/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { api, failureMessage, queryKeys } from '@/core';
import { Button, Notice, RowSkeleton, Sheet, Text, toast } from '@/ui';
import { ItemRows } from './ItemRows';
import { refreshPosts, type PostDetail } from './queries';

export function OfferSheet({
  post,
  onClose,
}: {
  post: PostDetail;
  onClose: () => void;
}): ReactElement {
  const name = post.author.display_name;
  const [picked, setPicked] = useState<ItemCard>();
  // Live items come first, so one page holds them all.
  const mine = useQuery({
    queryKey: [...queryKeys.wanted, 'offerable'],
    queryFn: ({ signal }) => api.listMyItems({ query: { limit: limits.liveItems }, signal }),
    refetchOnMount: 'always',
    meta: { memoryOnly: true },
  });
  const offer = useMutation({
    mutationFn: (item: ItemCard) => api.offerItem({ params: { id: post.id, item_id: item.id } }),
    async onSuccess() {
      await refreshPosts();
      onClose();
      toast(`Offered to ${name}`);
    },
  });
  const available = (mine.data?.items ?? []).filter(
    ({ id, status }) => status === 'available' && !post.offers.some((made) => made.id === id),
  );

  function listIt(): void {
    onClose();
    router.push(`/give?for=${post.id}`);
  }

  const failure = offer.error ?? mine.error;
  const footer = (
    <>
      {failure && <Notice tone="error" message={failureMessage(failure)} />}
      {picked ? (
        <>
          <Button
            label={`Offer to ${name}`}
            busy={offer.isPending}
            onPress={() => offer.mutate(picked)}
          />
          <Button label="Choose another" variant="plain" onPress={() => setPicked(undefined)} />
        </>
      ) : (
        <Button label="List it now" icon="camera-outline" onPress={listIt} />
      )}
    </>
  );
  return (
    <Sheet title="I have one" onClose={onClose} footer={footer}>
      <Text colour="muted">
        {`We’ll show it to ${name}, who can then request it and chat with you. Other parents can ask for it too, and you choose.`}
      </Text>
      {mine.isLoading && <RowSkeleton />}
      <ItemRows
        heading={picked ? 'Your offer' : 'Already listed it?'}
        items={picked ? [picked] : available}
        onPress={setPicked}
      />
    </Sheet>
  );
}
