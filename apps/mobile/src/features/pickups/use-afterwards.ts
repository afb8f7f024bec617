import type { ItemBrief, Pickup } from '@hand-me-down/contract';
import { api } from '@/core';
import { useHandOverStep } from '@/features/requests';
import { confirm, toast, type MenuAction } from '@/ui';
import type { Arrangement } from './use-arrangement';
import { titlesOf } from './wording';

/** Who would be offered an item: the earliest request that is still open, from a parent in good standing. */
async function whoIsNext(item: ItemBrief, cursor?: string): Promise<string> {
  const page = await api.listItemRequests({ params: { id: item.id }, query: { cursor } });
  // A suspended parent's request comes without their history.
  const next = page.items.find(({ status, joined_at }) => status === 'open' && joined_at !== null);
  if (next)
    return `“${item.title}” will be reserved for ${next.requester.display_name}, who is next.`;
  if (page.next_cursor) return whoIsNext(item, page.next_cursor);
  return `Nobody else is waiting for “${item.title}”, so it will be available again.`;
}

interface Afterwards {
  busy: boolean;
  markCollected: () => void;
  recordMissed: (pickup: Pickup) => void;
  /** For the chat's menu, where the owner has several things reserved for this parent. */
  allCollected?: MenuAction;
}

/** How the owner closes a hand-over. */
export function useAfterwards({ conversation, items }: Arrangement): Afterwards {
  const { id, role, request, item, other } = conversation;
  const params = { id };
  const { busy, run } = useHandOverStep();

  const markCollected = (): void =>
    run(async () => {
      await api.markAllCollected({ params });
      toast('Given. Thank you for passing it on!');
    });

  const recordMissed = (pickup: Pickup): void =>
    run(async () => {
      const outcomes = await Promise.all(items.map((one) => whoIsNext(one)));
      const confirmed = await confirm({
        title: `${other.display_name} didn’t turn up?`,
        message: [...outcomes, `${other.display_name} will be told, and can’t ask again.`].join(
          '\n\n',
        ),
        confirmLabel: 'Didn’t turn up',
        destructive: true,
      });
      if (confirmed) await api.recordMissedPickup({ params, body: { id: pickup.id } });
    });

  const allCollected: MenuAction = {
    label: 'All collected',
    icon: 'checkmark-done-outline',
    onPress: () =>
      void confirm({
        title: `Given to ${other.display_name}?`,
        message: `${titlesOf(items)}: these will leave Browse for good, and anyone else who asked will be told.`,
        confirmLabel: 'All collected',
      }).then((confirmed) => confirmed && markCollected()),
  };
  const isHolding = role === 'owner' && request.status === 'chosen' && item.status === 'reserved';
  const offered = isHolding && items.length > 1 ? allCollected : undefined;
  return { busy, markCollected, recordMissed, allCollected: offered };
}
