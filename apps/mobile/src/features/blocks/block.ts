import type { Parent } from '@hand-me-down/contract';
import { api, failureMessage, queryClient, queryKeys, refetch } from '@/core';
import { confirm, toast, toastError, type MenuAction } from '@/ui';

export type Blockable = Pick<Parent, 'display_name'> & { id: string };

/**
 * A list's rows do not say whose they are, so every answer that could hold the parent's things is
 * dropped. Refetching alone would leave them on screen meanwhile, and in lists saved for offline.
 */
function forgetTheirThings(): void {
  for (const queryKey of [
    queryKeys.items,
    queryKeys.wanted,
    queryKeys.meetups,
    queryKeys.parents,
    queryKeys.notices,
  ]) {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries({ queryKey });
  }
  void refetch(queryKeys.chats);
  void refetch(queryKeys.blocks);
}

async function confirmBlock(
  { id, display_name: name }: Blockable,
  wording: { title: string; lead?: string; cancelLabel?: string },
  onBlocked?: () => void,
): Promise<void> {
  const { title, lead, cancelLabel } = wording;
  const message = [
    lead,
    'You won’t see each other’s items, wanted posts or meet-ups, or be able to message. Any request, reservation or pickup between you will end.',
    `We won’t tell ${name} why. You can undo this in Settings.`,
  ]
    .filter(Boolean)
    .join('\n\n');
  const confirmLabel = `Block ${name}`;
  if (!(await confirm({ title, message, confirmLabel, cancelLabel, destructive: true }))) return;
  try {
    await api.blockUser({ params: { id } });
  } catch (failure) {
    toastError(`${name} isn’t blocked yet. ${failureMessage(failure)}`);
    return;
  }
  onBlocked?.();
  forgetTheirThings();
  toast(`${name} is blocked`);
}

export function blockAction(parent: Blockable, onBlocked?: () => void): MenuAction {
  const label = `Block ${parent.display_name}`;
  return {
    label,
    icon: 'ban-outline',
    destructive: true,
    onPress: () => void confirmBlock(parent, { title: `${label}?` }, onBlocked),
  };
}

/** The next step after a report. `lead` says that the report has gone. */
export function offerBlock(parent: Blockable, lead: string, onBlocked?: () => void): void {
  const title = `Block ${parent.display_name} too?`;
  void confirmBlock(parent, { title, lead, cancelLabel: 'Not now' }, onBlocked);
}

/** Asks first, and shows its own failure. */
export async function unblock({ id, display_name: name }: Blockable): Promise<void> {
  const confirmed = await confirm({
    title: `Unblock ${name}?`,
    message:
      'You’ll see each other’s items and be able to message again. Requests that ended won’t reopen by themselves.',
    confirmLabel: 'Unblock',
  });
  if (!confirmed) return;
  try {
    await api.unblockUser({ params: { id } });
  } catch (failure) {
    toastError(failureMessage(failure));
    return;
  }
  toast(`${name} is unblocked`);
  await refetch([]);
}
