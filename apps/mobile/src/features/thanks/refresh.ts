import { queryKeys, refetch } from '@/core';

/** A thank-you shows in its chat and on the giver's card. */
export async function refreshThanks(): Promise<void> {
  await Promise.all([refetch(queryKeys.chats), refetch(queryKeys.parents)]);
}
