import { Refusal, type Meetup } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import { requireScheduled } from './hosting';
import { getMeetup, lockViewableMeetup } from './meetups.queries';

export function joinMeetup(ctx: Context, caller: Caller, id: string): Promise<Meetup> {
  return command(ctx, caller, async (tx) => {
    const meetup = await lockViewableMeetup(tx, caller.id, id);
    if (meetup.host_id === caller.id) throw new Refusal('not_allowed', 'You’re hosting this one');
    requireScheduled(tx, meetup);
    await tx.db
      .insertInto('meetup_guests')
      .values({ meetup_id: id, user_id: caller.id, created_at: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return getMeetup(tx.db, caller, id);
  });
}

export function leaveMeetup(ctx: Context, caller: Caller, id: string): Promise<Meetup> {
  return command(ctx, caller, async (tx) => {
    await tx.db
      .deleteFrom('meetup_guests')
      .where('meetup_id', '=', id)
      .where('user_id', '=', caller.id)
      .execute();
    return getMeetup(tx.db, caller, id);
  });
}
