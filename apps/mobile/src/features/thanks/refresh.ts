import { queryKeys, refetchSoon } from '@/core';

/** A thank-you shows in its chat and on the giver's card. */
export function refreshThanks(): void {
  void refetchSoon(queryKeys.chats, queryKeys.parents);
}
