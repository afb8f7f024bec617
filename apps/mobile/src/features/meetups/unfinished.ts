import type { Body } from '@hand-me-down/contract';
import { createUserStore } from '@/core';

export type Plan = Required<Body<'hostMeetup'>>;

/** What was typed and not sent, so that leaving a form by any way loses nothing. */
const useUnfinished = createUserStore<Partial<Record<string, Plan>>>('unfinished-meetups', {});

export function unfinishedPlan(slot: string): Plan | undefined {
  return useUnfinished.getState()[slot];
}

export function keepUnfinished(slot: string, plan: Plan | undefined): void {
  useUnfinished.setState({ [slot]: plan });
}
