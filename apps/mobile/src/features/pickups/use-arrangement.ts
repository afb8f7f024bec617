import type { Conversation, HandOver, ItemBrief, Pickup } from '@hand-me-down/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, queryKeys } from '@/core';
import { useHasPassed } from './use-has-passed';

/** One chat's hand-over, as the cards and rows that show it need it. */
export interface Arrangement extends HandOver {
  conversation: Conversation;
  /** What a pickup agreed here covers: this chat's item, and all else reserved between the two. */
  items: ItemBrief[];
  /** The agreed time has come. */
  isDue: boolean;
  isProposing: boolean;
  setProposing: (open: boolean) => void;
}

const NOTHING_YET: HandOver = {
  linked: [],
  agreed: null,
  proposed: null,
  can_propose: false,
  thanks: null,
  can_thank: false,
};

export function useArrangement(conversation: Conversation): Arrangement {
  const { id, item } = conversation;
  const { data = NOTHING_YET } = useQuery({
    queryKey: queryKeys.handOver(id),
    queryFn: ({ signal }) => api.getHandOver({ params: { id }, signal }),
    staleTime: 0,
  });
  const [isProposing, setProposing] = useState(false);
  const isDue = useHasPassed(data.agreed?.at);
  const proposed: Pickup | null = useHasPassed(data.proposed?.at) ? null : data.proposed;
  const reserved = data.linked.filter(({ request }) => request.status === 'chosen');
  const items = [item, ...reserved.map((linked) => linked.item)];
  return { ...data, proposed, conversation, items, isDue, isProposing, setProposing };
}
