import type { AppNotification, Notice } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Tx } from '../../db/command';
import { pagedStatement } from '../../db/paging';
import type { SqlId } from '../../db/statement';
import type { Db } from '../../db/tables';
import type { Routes } from '../../http/handlers';
import { parentVisible, viewable } from '../access';
import type { UserContent } from '../user-content';

export interface NewNotice extends Pick<Notice, 'kind' | 'title' | 'body' | 'link'> {
  user_id: string;
  /** It is shown only while this item is viewable, and has kept its title. */
  item_id?: string;
  /** Another parent whose words it repeats. It is shown only while they are visible. */
  about_user_id?: string;
  /** A parent is told of each occasion only once, however often this is called. */
  occasion?: string;
}

const noticeColumns = [
  'id',
  'kind',
  'title',
  'body',
  'link',
  'item_id',
  'created_at',
  'read_at',
] as const;

/** A recall always shows: whoever took the item still has it, whatever has become of its giver. */
const stillVisibleTo = (recipient: SqlId): RawBuilder<SqlBool> => sql`(
  notices.kind = 'recall' OR (
    ${parentVisible(recipient, 'notices.about_user_id')}
    AND NOT EXISTS (
      SELECT FROM items
      WHERE items.id = notices.item_id AND (items.title = '' OR NOT ${viewable(recipient)})
    )
  )
)`;

/** Tells parents something outside any chat. */
export async function sendNotices(tx: Tx, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const added = await tx.db
    .insertInto('notices')
    .values(notices.map((notice) => ({ ...notice, created_at: tx.now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'user_id', 'kind'])
    .execute();
  for (const { id, user_id, kind } of added) {
    tx.record({ type: 'notice', noticeId: id, parents: [user_id] });
    // Too urgent to wait for the next digest.
    if (kind === 'pickup_reminder') await tx.enqueue('mail-pickup-reminder', { noticeId: id });
  }
}

export interface Addressed {
  userId: string;
  notification: AppNotification;
}

export async function noticeNotifications(db: Db, ids: string[]): Promise<Addressed[]> {
  const notices = await db
    .selectFrom('notices')
    .select(['user_id', 'id', 'kind', 'title', 'body', 'link', 'item_id'])
    .where(sql<SqlBool>`id = ANY(${ids})`)
    .where(stillVisibleTo(sql.ref('notices.user_id')))
    .orderBy('created_at', 'desc')
    .execute();
  return notices.map(({ user_id, ...notice }) => ({
    userId: user_id,
    notification: { ...notice, conversation_id: null },
  }));
}

export function unreadNoticeCount(userId: SqlId): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM notices WHERE user_id = ${userId} AND read_at IS NULL AND ${stillVisibleTo(userId)}
  )`;
}

const latestNotices = pagedStatement(
  { user: 'uuid' },
  { latestFirst: ['created_at', 'id'] },
  (db, { user }) =>
    db
      .selectFrom('notices')
      .select(noticeColumns)
      .where('user_id', '=', user)
      .where(stillVisibleTo(user)),
);

export const noticeRoutes: Routes<'notices'> = {
  listNotices: ({ ctx, caller, query }) => latestNotices(ctx.db, { user: caller.id }, query),

  async markNoticesRead({ ctx, caller, body }) {
    await ctx.db
      .updateTable('notices')
      .set({ read_at: ctx.clock.now() })
      .where('user_id', '=', caller.id)
      .where('read_at', 'is', null)
      .where('created_at', '<=', body.until)
      .execute();
  },
};

export const noticeContent = {
  export: async (db, userId) => ({
    records: {
      notices: await db
        .selectFrom('notices')
        .select(noticeColumns)
        .where('user_id', '=', userId)
        .where(stillVisibleTo(userId))
        .execute(),
    },
  }),
} satisfies UserContent;
