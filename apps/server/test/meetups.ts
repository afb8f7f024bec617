import { randomUUID } from 'node:crypto';
import type { Body } from '@hand-me-down/contract';
import { byId, type TestParent } from './parents';
import type { World } from './world';

export const hoursAhead = (world: World, hours: number) =>
  new Date(world.context.clock.now().getTime() + hours * 3_600_000).toISOString();

export const meetupPlan = (changes: Partial<Body<'hostMeetup'>> = {}) => ({
  id: randomUUID(),
  title: 'Swap morning',
  venue: 'Headingley Library',
  starts_at: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  ...changes,
});

export async function handOver(giver: TestParent, recipient: TestParent) {
  const item = await giver.list();
  const request = await recipient.request(item);
  return giver.api.markGiven({ ...byId(item), body: { request_id: request.id } });
}

export async function qualifyToHost(world: World, parent: TestParent) {
  await handOver(parent, await world.parent());
  await world.sql(
    `UPDATE credentials SET email_confirmed_at = now() WHERE user_id = $1`,
    parent.id,
  );
}

/** Priya hosts a meet-up, and Sam is going. */
export async function stageMeetup(world: World, changes: Partial<Body<'hostMeetup'>> = {}) {
  const [priya, sam] = await Promise.all([world.parent('Priya'), world.parent('Sam')]);
  await qualifyToHost(world, priya);
  const meetup = await priya.api.hostMeetup({ body: meetupPlan(changes) });
  await sam.api.joinMeetup(byId(meetup));
  return { priya, sam, meetup };
}

export const meetupNotices = async ({ api }: TestParent) =>
  (await api.listNotices()).items.filter(({ kind }) => kind.startsWith('meetup_'));
