import { thumbnailPath } from '@hand-me-down/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { api, queryKeys, useProfile } from '@/core';
import { photoFiles } from '@/platform/photo-files';

export interface PhotoAddress {
  conversationId: string;
  messageId: string;
  /** It has yet to reach the server, so it is read from the outbox's file. */
  onDevice: boolean;
}

const KEEP_MS = 5 * 60_000;

/**
 * A chat's photo as a `data:` address. It is fetched with the session and held only in memory, which
 * is emptied when the session ends, so no image cache can show it to the device's next user.
 */
export function useChatPhoto(
  { conversationId: id, messageId, onDevice }: PhotoAddress,
  size: 'small' | 'whole',
): UseQueryResult<string> {
  const myId = useProfile().id;

  async function download(signal: AbortSignal): Promise<Uint8Array> {
    const whole = `${messageId}.jpg`;
    const file = size === 'small' ? thumbnailPath(whole) : whole;
    const answer = await api.getChatPhoto({ params: { id, file }, signal });
    return new Uint8Array(await answer.arrayBuffer());
  }

  return useQuery({
    queryKey: queryKeys.chatPhoto(messageId, size),
    queryFn: async ({ signal }) => {
      // The file goes as soon as the photo is sent, which may be at this very moment.
      const bytes = onDevice
        ? await photoFiles(myId)
            .read(messageId)
            .catch(() => download(signal))
        : await download(signal);
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    networkMode: onDevice ? 'always' : 'online',
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: KEEP_MS,
    meta: { memoryOnly: true },
  });
}
