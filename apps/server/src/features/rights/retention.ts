import type { Context } from '../../context';
import { removePastMeetups } from '../meetups';
import { removeExpiredReports } from '../support';

/** Removes only what has a stated end. The privacy page lists the same periods. */
export async function removeExpired(ctx: Context): Promise<void> {
  for (const table of ['sessions', 'email_codes', 'barred_identities'] as const) {
    await ctx.db
      .deleteFrom(table)
      .where('expires_at', '<=', ctx.clock.now().toISOString())
      .execute();
  }
  await removeExpiredReports(ctx);
  await removePastMeetups(ctx);
}
