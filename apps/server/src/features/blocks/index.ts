import { Refusal, type Participant } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Caller, Context } from '../../context';
import { command, type Tx } from '../../db/command';
import { mapPage, pagedStatement } from '../../db/paging';
import type { Routes } from '../../http/handlers';
import { existingParent, lockUnsettledItems, parentJson } from '../access';
import { endMeetupsBetween } from '../meetups';
import { endRequestsBetween } from '../requests';
import type { UserContent } from '../user-content';

const between = (a: string, b: string): RawBuilder<SqlBool> =>
  sql`(owner_id, requester_id) IN ((${a}, ${b}), (${b}, ${a}))`;

/** Waits for any message on its way, and has both apps fetch the chats again. */
async function touchChatsBetween(tx: Tx, a: string, b: string): Promise<void> {
  const chats = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where(between(a, b))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of chats) tx.record({ type: 'conversation', conversationId: id });
}

function block(ctx: Context, caller: Caller, blockedId: string): Promise<void> {
  if (blockedId === caller.id) throw new Refusal('not_allowed', 'You can’t block yourself');
  return command(ctx, caller, async (tx) => {
    await existingParent(tx.db, blockedId, { keep: true });
    const items = await lockUnsettledItems(tx, caller.id);
    await touchChatsBetween(tx, caller.id, blockedId);
    await tx.db
      .insertInto('blocks')
      .values({ blocker_id: caller.id, blocked_id: blockedId, created_at: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endRequestsBetween(tx, items, caller.id, blockedId);
    // The badge must not send a parent back to read what they blocked.
    await sql`
      UPDATE inbox SET unread_count = 0, read_seq = last_seq FROM conversations
      WHERE conversations.id = conversation_id AND user_id = ${caller.id} AND ${between(caller.id, blockedId)}
    `.execute(tx.db);
    await endMeetupsBetween(tx, caller.id, blockedId);
  });
}

const blockedParents = pagedStatement(
  { blocker: 'uuid' },
  { latestFirst: ['created_at', 'blocked_id'] },
  (db, { blocker }) =>
    db
      .selectFrom('blocks')
      .select(parentJson('blocks.blocked_id').$castTo<Participant>().as('parent'))
      .where('blocker_id', '=', blocker),
);

export const blockRoutes: Routes<'blocks'> = {
  blockUser: ({ ctx, caller, params }) => block(ctx, caller, params.id),

  unblockUser: ({ ctx, caller, params }) =>
    command(ctx, caller, async (tx) => {
      const undone = await tx.db
        .deleteFrom('blocks')
        .where('blocker_id', '=', caller.id)
        .where('blocked_id', '=', params.id)
        .returning('blocked_id')
        .executeTakeFirst();
      if (undone) await touchChatsBetween(tx, caller.id, params.id);
    }),

  listBlockedUsers: async ({ ctx, caller, query }) =>
    mapPage(await blockedParents(ctx.db, { blocker: caller.id }, query), ({ parent }) => parent),
};

export const blockContent = {
  /** Whom the parent blocked, and never who blocked them. */
  export: async (db, userId) => ({
    records: {
      blocks: await db
        .selectFrom('blocks')
        .select(['blocked_id', 'created_at'])
        .where('blocker_id', '=', userId)
        .execute(),
    },
  }),
} satisfies UserContent;
