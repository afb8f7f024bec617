import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import type { Row } from '../../db/tables';
import { itemIsLive, lockItem, lockUnsettledItems } from '../access';
import { followUpHiddenMeetup, withdrawFromMeetups } from '../meetups';
import { readmitRequests, releaseReservation } from '../requests';

/** With no calls coming in, this is how soon parents hear of a moderator's change. */
const CHECK_EVERY_MS = 2000;

type FollowUp = (tx: Tx, subjectId: string) => Promise<void>;

const followUps: Record<Row<'moderation_follow_ups'>['action'], FollowUp> = {
  async item_hidden(tx, itemId) {
    const item = await lockItem(tx, itemId);
    if (item) await releaseReservation(tx, item);
  },
  item_restored: readmitRequests,

  meetup_hidden: followUpHiddenMeetup,
  async notice_added(tx, noticeId) {
    const notices = await tx.db
      .selectFrom('notices')
      .select('user_id')
      .where('id', '=', noticeId)
      .execute();
    tx.record({ type: 'notice', noticeId, parents: notices.map(({ user_id }) => user_id) });
  },
  async user_suspended(tx, userId) {
    for (const item of await lockUnsettledItems(tx, userId)) {
      await releaseReservation(tx, item, item.owner_id === userId ? undefined : userId);
    }
    await withdrawFromMeetups(tx, userId);
  },

  async user_reinstated(tx, userId) {
    const listed = tx.db
      .selectFrom('items')
      .select('id')
      .where('owner_id', '=', userId)
      .where(itemIsLive);
    for (const { id } of await listed.orderBy('id').execute()) await readmitRequests(tx, id);
  },
};

/** Does what must follow a moderator's UPDATE. A second caller waits for the first. */
export function followUpModeration(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const pending = await tx.db.deleteFrom('moderation_follow_ups').returningAll().execute();
    for (const { action, subject_id } of pending) await followUps[action](tx, subject_id);
  });
}

/** Returns how to stop watching. */
export function watchModeration(ctx: Context): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => followUpModeration(ctx))
      .catch((err: unknown) => ctx.log.error({ err }, 'Moderation could not be followed up'));
  }, CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
