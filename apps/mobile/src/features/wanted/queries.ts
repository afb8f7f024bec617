import type { Client, WantedPost } from '@hand-me-down/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { api, queryClient, queryKeys, refetch } from '@/core';
import { useRefreshOnFocus } from '@/features/items';

export type PostDetail = Awaited<ReturnType<Client['getWanted']>>;

export function usePost(id: string): UseQueryResult<PostDetail> {
  const queryKey = useMemo(() => queryKeys.wantedPost(id), [id]);
  useRefreshOnFocus(queryKey);
  return useQuery({ queryKey, queryFn: ({ signal }) => api.getWanted({ params: { id }, signal }) });
}

export function cachedPost(id: string): PostDetail | undefined {
  return queryClient.getQueryData(queryKeys.wantedPost(id));
}

/** A row holds nearly all of a post, so its screen opens at once, and offline too. */
export function openPost(post: WantedPost, how: 'push' | 'replace' = 'push'): void {
  const { offers = [], nearby = [] } = cachedPost(post.id) ?? {};
  queryClient.setQueryData(queryKeys.wantedPost(post.id), { ...post, offers, nearby });
  router[how](`/want/${post.id}`);
}

export const refreshPosts = (): Promise<void> => refetch(queryKeys.wanted);

export function startAsking(title = ''): void {
  router.push({ pathname: '/want/new', params: title ? { title } : {} });
}
