import { limits, meetupEnd } from '@hand-me-down/contract';
import { DAY, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Tx } from '../../db/command';
import type { UserContent } from '../user-content';
import { lockViewableMeetup, notOver, planColumns } from './meetups.queries';
import { tellOfCancelling, tellOfRemoval, unsayHostsWords } from './telling';

// What hiding, suspension, blocking, reports and a parent's rights each mean for meet-ups.

export async function followUpHiddenMeetup(tx: Tx, id: string): Promise<void> {
  const meetup = await tx.db
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!meetup) return;
  await unsayHostsWords(tx, meetup);
  if (meetupEnd(meetup.starts_at) > tx.now) {
    await tellOfCancelling(tx, meetup, { stillViewable: false });
  }
}

/** For a parent who is suspended or leaving: cancels what they host, and takes them off the rest. */
export async function withdrawFromMeetups(tx: Tx, userId: string): Promise<void> {
  const hosted = await tx.db
    .updateTable('meetups')
    .set({ status: 'cancelled' })
    .where('host_id', '=', userId)
    .where('status', '=', 'scheduled')
    .where(notOver(tx.now))
    .returningAll()
    .execute();
  for (const meetup of hosted) await tellOfCancelling(tx, meetup, { stillViewable: false });
  await tx.db.deleteFrom('meetup_guests').where('user_id', '=', userId).execute();
}

/** Takes each parent off the other's meet-ups. */
export async function endMeetupsBetween(
  tx: Tx,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  // The lock waits for anyone who is saying at this moment that they are going.
  const meetups = await tx.db
    .selectFrom('meetups')
    .selectAll()
    .where('host_id', 'in', [blockerId, blockedId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const meetup of meetups) {
    const removed = await tx.db
      .deleteFrom('meetup_guests')
      .where('meetup_id', '=', meetup.id)
      .where('user_id', 'in', [blockerId, blockedId])
      .returning('user_id')
      .executeTakeFirst();
    const ahead = meetup.status === 'scheduled' && meetupEnd(meetup.starts_at) > tx.now;
    if (ahead && removed?.user_id === blockedId) await tellOfRemoval(tx, meetup, blockedId);
  }
}

/** Where a parent was on a given morning is not worth keeping. */
export async function removePastMeetups(ctx: Context): Promise<void> {
  const before = shifted(ctx.clock.now(), -limits.meetupKeptDays * DAY);
  await ctx.db.deleteFrom('meetups').where('starts_at', '<', before.toISOString()).execute();
  // These repeat the place and time, and so show who was going.
  await ctx.db
    .deleteFrom('notices')
    .where('kind', 'in', ['meetup_reminder', 'meetup_changed', 'meetup_cancelled'])
    .where('created_at', '<', before.toISOString())
    .execute();
}

export const meetupContent = {
  async snapshot(tx, reporterId, id) {
    const meetup = await lockViewableMeetup(tx, reporterId, id);
    const { host_id, title, venue, details, district_code, starts_at, status } = meetup;
    return {
      userId: host_id,
      content: { title, venue, details, district_code, starts_at, status },
      photoPaths: [],
    };
  },

  /** Never who else is going. */
  export: async (db, userId) => ({
    records: {
      meetups: await db
        .selectFrom('meetups')
        .select(['id', ...planColumns, 'status', 'created_at'])
        .where('host_id', '=', userId)
        .execute(),
      meetups_going: await db
        .selectFrom('meetup_guests')
        .select(['meetup_id', 'created_at'])
        .where('user_id', '=', userId)
        .execute(),
    },
  }),

  erase: withdrawFromMeetups,
} satisfies UserContent;
