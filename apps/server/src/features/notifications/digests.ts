import { batchedNoticeKinds, toUkClock, type AppNotification } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { DAY, HOUR, MINUTE, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { notificationsOf, type Sources } from './addressed';
import { mailNotifications, reachedByMail } from './mail';

interface Digest {
  channel: 'push' | 'email';
  /** Something is left this long, in case the parent sees it in the app. */
  wait: number;
  /** The least time between two digests. */
  gap: number;
  withMessages: boolean;
  notices: RawBuilder<SqlBool>;
  /** Over `profiles`. */
  recipients: RawBuilder<SqlBool>;
  send: (userId: string, notifications: AppNotification[]) => Promise<void>;
}

function isQuietHour(now: Date): boolean {
  const { time } = toUkClock(now);
  return time >= '21:00' || time < '07:00';
}

/** Tells each parent, in one go, what is still unread and has not been in an earlier digest. */
async function sendDigests(ctx: Context, digest: Digest): Promise<void> {
  const now = ctx.clock.now();
  if (isQuietHour(now)) return;
  const [since, until] = [shifted(now, -DAY), shifted(now, -digest.wait)];

  const { rows } = await sql<{ user_id: string } & Required<Sources>>`
    WITH unread AS (
      SELECT user_id, id AS notice_id, NULL::uuid AS message_id, created_at FROM notices
      WHERE read_at IS NULL AND created_at > ${since} AND ${digest.notices}
      UNION ALL
      SELECT user_id, NULL, messages.id, created_at FROM inbox JOIN messages USING (conversation_id)
      WHERE ${digest.withMessages} AND unread_count > 0 AND last_message_at > ${since}
        AND seq > read_seq AND sender_id IS DISTINCT FROM user_id AND kind <> 'unsent'
    )
    SELECT unread.user_id,
      array_remove(array_agg(message_id), NULL) AS "messageIds",
      array_remove(array_agg(notice_id), NULL) AS "noticeIds"
    FROM unread
    JOIN profiles ON profiles.id = unread.user_id
    LEFT JOIN digest_marks AS mark ON mark.user_id = unread.user_id AND channel = ${digest.channel}
    WHERE ${digest.recipients} AND unread.created_at > coalesce(mark.until, ${since})
      AND unread.created_at <= ${until} AND coalesce(mark.until <= ${shifted(until, -digest.gap)}, true)
    GROUP BY unread.user_id
  `.execute(ctx.db);

  // One parent's failure, such as a refused address, must not hold up the rest. The next run retries.
  for (const { user_id, ...sources } of rows) {
    try {
      const theirs = (await notificationsOf(ctx.db, sources)).filter(
        ({ userId }) => userId === user_id,
      );
      if (theirs.length > 0)
        await digest.send(
          user_id,
          theirs.map(({ notification }) => notification),
        );
      await ctx.db
        .insertInto('digest_marks')
        .values({ user_id, channel: digest.channel, until })
        .onConflict((conflict) => conflict.columns(['user_id', 'channel']).doUpdateSet({ until }))
        .execute();
    } catch (err) {
      ctx.log.error({ err, channel: digest.channel }, 'A digest could not be sent');
    }
  }
}

export async function pushAlertDigests(ctx: Context): Promise<void> {
  const { push } = ctx;
  if (!push) return;
  await sendDigests(ctx, {
    channel: 'push',
    wait: 5000,
    gap: 15 * MINUTE,
    withMessages: false,
    notices: sql`kind = ANY(${batchedNoticeKinds})`,
    recipients: sql`EXISTS (SELECT FROM push_tokens WHERE push_tokens.user_id = profiles.id)`,
    async send(userId, [first, ...rest]) {
      if (!first) return;
      const several = { title: `${rest.length + 1} new matches near you`, link: '/updates' };
      await push.send(userId, rest.length > 0 ? { ...first, ...several } : first);
    },
  });
}

export function mailDigests(ctx: Context): Promise<void> {
  return sendDigests(ctx, {
    channel: 'email',
    wait: 10 * MINUTE,
    gap: HOUR,
    withMessages: true,
    notices: sql`kind <> 'pickup_reminder'`,
    recipients: reachedByMail(ctx),
    send: (userId, notifications) =>
      mailNotifications(ctx, userId, 'There’s news for you on Hand-Me-Down', notifications),
  });
}
