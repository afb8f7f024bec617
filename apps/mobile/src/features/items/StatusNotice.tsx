import type { Item, ItemCard } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/ui';
import { GONE } from './labels';
import { useKeep } from './owner-actions';

function StillAvailable({ id }: { id: string }): ReactElement {
  const keep = useKeep([id]);
  return (
    <Notice
      icon="time-outline"
      message="Still available?"
      action={{ label: 'Keep it listed', onPress: keep.run }}
    />
  );
}

export function StatusNotice({ item }: { item: Item | ItemCard }): ReactElement | null {
  if (item.status === 'available') {
    return 'owner' in item && item.needs_confirming ? <StillAvailable id={item.id} /> : null;
  }
  if (item.status === 'reserved') {
    return item.reserved_for_me ? (
      <Notice tone="good" icon="bookmark" message="Reserved for you" />
    ) : (
      <Notice icon="bookmark-outline" message="Reserved" />
    );
  }
  if (item.status === 'paused') {
    const message = item.is_mine
      ? 'Paused, so it isn’t in search. Relist it if you still have it.'
      : 'Paused until its giver says that it’s still available.';
    return <Notice icon="pause-circle-outline" message={message} />;
  }
  if (!item.is_mine || item.status === 'deleted') return <Notice tone="neutral" message={GONE} />;
  return item.status === 'given' ? (
    <Notice tone="good" icon="gift-outline" message="Given. Thank you for passing it on." />
  ) : (
    <Notice
      icon="eye-off-outline"
      message="A moderator has hidden this item, so other parents can’t see it."
    />
  );
}
