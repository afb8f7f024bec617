import { isLiveItem, type Item, type ItemCard } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { api, failureMessage, queryKeys, refetch } from '@/core';
import { discardDraft } from '@/features/drafts';
import { confirm, toast, toastError } from '@/ui';
import { refreshItemLists, rememberItem } from './item-queries';

interface Action {
  run: () => void;
  busy: boolean;
}

const onError = (failure: unknown): void => toastError(failureMessage(failure));

/** Asks first. `onDeleted` is called only if the screen is still showing. */
export function useDelete(item: Item | ItemCard, onDeleted?: () => void): Action {
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.deleteItem({ params: { id: item.id } }),
    onError,
    onSuccess() {
      discardDraft(item.id);
      refreshItemLists();
      toast('Item deleted');
    },
  });

  async function run(): Promise<void> {
    const waiting = isLiveItem(item.status) && 'request_count' in item && item.request_count;
    const sure = await confirm({
      title: 'Delete this item?',
      message: `“${item.title}” and its photos will be removed for good.${waiting ? ' Everyone who asked for it will be told.' : ''}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) mutate(undefined, { onSuccess: onDeleted });
  }
  return { run: () => void run(), busy: isPending };
}

export function useRelist(id: string): Action {
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.relistItem({ params: { id } }),
    onError,
    onSuccess(item) {
      rememberItem(item);
      toast('Relisted for parents nearby');
    },
  });
  return { run: () => mutate(), busy: isPending };
}

/** Answers "Still available?" with yes. */
export function useKeep(ids: string[]): Action {
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.confirmItems({ body: { ids } }),
    onError,
    async onSuccess() {
      toast('Thank you. Still listed for parents nearby.');
      await refetch(queryKeys.items);
    },
  });
  return { run: () => mutate(), busy: isPending };
}
