import type { ItemCard, Page } from '@hand-me-down/contract';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { api, editCached, failureMessage, queryClient, queryKeys, refetch } from '@/core';
import { toastError } from '@/ui';

type CachedItems = ItemCard | InfiniteData<Page<ItemCard>>;

/** Changes the heart wherever the item is cached. */
function showLiked(id: string, liked: boolean): void {
  const mark = (item: ItemCard): ItemCard => (item.id === id ? { ...item, liked } : item);
  editCached<CachedItems>({ queryKey: queryKeys.items }, (data) =>
    'pages' in data
      ? { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(mark) })) }
      : mark(data),
  );
}

/** Shows the like at once and takes it back if it fails. Quick taps reach the server in order. */
export function useLike(id: string): (liked: boolean) => void {
  const mutationKey = ['like', id];
  return useMutation({
    mutationKey,
    scope: { id: `like-${id}` },
    mutationFn: (liked: boolean) => (liked ? api.likeItem : api.unlikeItem)({ params: { id } }),
    onMutate: (liked) => showLiked(id, liked),
    onError: (failure) => toastError(failureMessage(failure)),
    onSettled(_answer, failure, liked) {
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      showLiked(id, failure ? !liked : liked);
      void refetch(failure ? queryKeys.items : queryKeys.likedItems);
    },
  }).mutate;
}
