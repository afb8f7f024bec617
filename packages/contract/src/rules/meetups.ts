import { limits } from './limits';

/** A meet-up has no stated end, so each is taken to last as long as any other. */
export function meetupEnd(startsAt: string): Date {
  return new Date(Date.parse(startsAt) + limits.meetupHours * 3_600_000);
}

/** What hosting needs, in the order that a parent is told of it. */
export const hostingNeeds = ['hand_over', 'confirmed_identity', 'room'] as const;
export type HostingNeed = (typeof hostingNeeds)[number];

export const hostingRefusals: Record<HostingNeed, string> = {
  hand_over: 'To host a meet-up, first give something to another parent here, or receive something',
  confirmed_identity: 'To host a meet-up, first confirm your email address',
  room: `You can host ${limits.hostedMeetups} meet-ups at a time. Cancel one, or wait until one is over.`,
};
