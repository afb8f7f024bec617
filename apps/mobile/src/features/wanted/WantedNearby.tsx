import { endpoints, validate, type Body } from '@hand-me-down/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, queryKeys } from '@/core';
import { Notice } from '@/ui';
import { usePaused } from './use-paused';

/** Tells a giver, as they type a title, that parents nearby have asked for it. */
export function WantedNearby({ listing }: { listing: Body<'findWanting'> }): ReactElement | null {
  const { category_id, age, district_code } = listing;
  const body = { title: usePaused(listing.title), category_id, age, district_code };
  const askable = validate(endpoints.findWanting.body, body).ok;
  const { data } = useQuery({
    queryKey: [...queryKeys.wanted, 'matching', body],
    queryFn: ({ signal }) => api.findWanting({ body, signal }),
    enabled: askable,
    placeholderData: keepPreviousData,
    meta: { memoryOnly: true },
  });
  const parents = new Set(data?.items.map(({ author }) => author.id)).size;
  if (!askable || parents === 0) return null;
  const who = parents === 1 ? 'A parent nearby wants' : `${parents} parents nearby want`;
  return (
    <Notice tone="good" icon="heart" message={`${who} this. We’ll tell them when you publish.`} />
  );
}
