import {
  hostingNeeds,
  hostingRefusals,
  limits,
  meetupEnd,
  Refusal,
  type Body,
  type HostingNeed,
  type Meetup,
} from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { only, statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { districtOf, receivedCount } from '../access';
import { refuseObjectionable } from '../public-text';
import { requireTimeAhead } from '../times';
import { getMeetup, notOver, lockOwnMeetup, planColumns, type MeetupRow } from './meetups.queries';
import { tellOfCancelling, tellOfChange } from './telling';

const hostingNeedsMet = statement({ userId: 'uuid', now: 'timestamptz' }, (db, { userId, now }) =>
  db
    .selectFrom('credentials')
    .select([
      // A listing marked as given to nobody has no chosen request, and so does not count.
      sql<boolean>`(${receivedCount(userId)} > 0 OR EXISTS (
        SELECT FROM items JOIN requests ON requests.item_id = items.id AND requests.status = 'chosen'
        WHERE items.owner_id = ${userId} AND items.given_at IS NOT NULL
      ))`.as('hand_over'),
      sql<boolean>`(email_confirmed_at IS NOT NULL OR facebook_id IS NOT NULL)`.as(
        'confirmed_identity',
      ),
      sql<boolean>`(
        SELECT count(*) < ${limits.hostedMeetups} FROM meetups
        WHERE host_id = ${userId} AND status = 'scheduled' AND ${notOver(now)}
      )`.as('room'),
    ])
    .where('user_id', '=', userId),
);

export async function missingToHost(db: Db, userId: string, now: Date): Promise<HostingNeed[]> {
  const met: Record<HostingNeed, boolean> = only(await hostingNeedsMet(db, { userId, now }));
  return hostingNeeds.filter((need) => !met[need]);
}

export function requireScheduled(tx: Tx, { status, starts_at }: MeetupRow): void {
  if (status !== 'scheduled') throw new Refusal('wrong_state', 'This meet-up has been cancelled');
  if (meetupEnd(starts_at) <= tx.now) throw new Refusal('wrong_state', 'This meet-up is over');
}

function requireStartAhead(tx: Tx, startsAt: string): void {
  requireTimeAhead(tx.now, 'starts_at', startsAt, limits.meetupDaysAhead);
}

export function hostMeetup(
  ctx: Context,
  caller: Caller,
  form: Body<'hostMeetup'>,
): Promise<Meetup> {
  const { id, title, venue, details, starts_at } = form;
  refuseObjectionable({ title, venue, details });
  const district_code = districtOf(caller, form.district_code);

  return command(ctx, caller, async (tx) => {
    const earlier = await tx.db
      .selectFrom('meetups')
      .select('host_id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.host_id === caller.id) return getMeetup(tx.db, caller, id);

    requireStartAhead(tx, starts_at);
    const [missing] = await missingToHost(tx.db, caller.id, tx.now);
    if (missing) {
      throw new Refusal(
        missing === 'room' ? 'meetup_limit' : 'not_allowed',
        hostingRefusals[missing],
      );
    }
    await tx.db
      .insertInto('meetups')
      .values({ ...form, district_code, host_id: caller.id, created_at: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new Refusal('id_taken', 'Another meet-up already has that id'),
      );
    return getMeetup(tx.db, caller, id);
  });
}

export function editMeetup(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: Body<'editMeetup'>,
): Promise<Meetup> {
  const { title, venue, details } = changes;
  refuseObjectionable({ title, venue, details });
  return command(ctx, caller, async (tx) => {
    const before = await lockOwnMeetup(tx, caller.id, id);
    requireScheduled(tx, before);
    const after = { ...before, ...changes };
    const rescheduled = after.starts_at !== before.starts_at;
    if (rescheduled) requireStartAhead(tx, after.starts_at);

    if (planColumns.some((column) => after[column] !== before[column])) {
      await tx.db
        .updateTable('meetups')
        .set({ ...changes, reminded: before.reminded && !rescheduled })
        .where('id', '=', id)
        .execute();
      await tellOfChange(tx, before, after);
    }
    return getMeetup(tx.db, caller, id);
  });
}

export function cancelMeetup(ctx: Context, caller: Caller, id: string): Promise<Meetup> {
  return command(ctx, caller, async (tx) => {
    const meetup = await lockOwnMeetup(tx, caller.id, id);
    if (meetup.status === 'scheduled') {
      requireScheduled(tx, meetup);
      await tx.db
        .updateTable('meetups')
        .set({ status: 'cancelled' })
        .where('id', '=', id)
        .execute();
      await tellOfCancelling(tx, meetup, { stillViewable: true });
    }
    return getMeetup(tx.db, caller, id);
  });
}
