import { limits, Refusal, type HandOver, type Thanks } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import { statement, type SqlId } from '../../db/statement';
import type { Db } from '../../db/tables';
import { blockedBetween, parentVisible, requestNotFound } from '../access';
import { appendMessage } from '../conversations';
import { refuseObjectionable } from '../public-text';
import type { UserContent } from '../user-content';

const notFound = (): Refusal => new Refusal('not_found', 'This thank-you can’t be found');

function shownTo(
  viewerId: SqlId,
  giverId: SqlId = sql.ref('thanks.giver_id'),
): RawBuilder<SqlBool> {
  return sql`(
    thanks.text IS NOT NULL AND NOT thanks.hidden
    AND ${parentVisible(viewerId, 'thanks.author_id')}
    AND NOT ${blockedBetween(giverId, 'thanks.author_id')}
  )`;
}

/** A giver's latest, with nothing that would show who wrote one or what it was for. */
export function thanksJson(
  viewerId: SqlId,
  giverId: SqlId,
  match = sql`true`,
): RawBuilder<Thanks[]> {
  return sql`(
    SELECT coalesce(json_agg(latest), '[]') FROM (
      SELECT thanks.id, text, ${viewerId} IN (giver_id, author_id) AS removable,
        author_id IS NOT DISTINCT FROM ${viewerId} AS is_mine
      FROM thanks WHERE thanks.giver_id = ${giverId} AND ${match} AND ${shownTo(viewerId, giverId)}
      ORDER BY thanks.created_at DESC LIMIT ${limits.page}
    ) AS latest
  )`;
}

const thanksOfRequest = statement({ user: 'uuid', request: 'uuid' }, (db, { user, request }) =>
  db
    .selectFrom('requests')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .innerJoin('conversations', 'conversations.request_id', 'requests.id')
    .select([
      'conversations.id as conversation_id',
      'requests.requester_id',
      'items.owner_id as giver_id',
      sql<boolean>`(
        requests.status = 'chosen' AND items.given_at IS NOT NULL AND items.owner_id IS NOT NULL
        AND ${parentVisible(user, 'items.owner_id')}
      )`.as('handed_over'),
      sql<boolean>`EXISTS (SELECT FROM thanks WHERE request_id = ${request})`.as('already'),
      thanksJson(user, sql.ref('items.owner_id'), sql`request_id = ${request}`).as('shown'),
    ])
    .where('requests.id', '=', request),
);

/** For one of the request's two parents. */
export async function thanksFor(
  db: Db,
  user: string,
  request: string,
): Promise<Pick<HandOver, 'thanks' | 'can_thank'>> {
  const [row] = await thanksOfRequest(db, { user, request });
  return {
    thanks: row?.shown[0] ?? null,
    can_thank: row?.requester_id === user && row.handed_over && !row.already,
  };
}

export function leaveThanks(
  ctx: Context,
  caller: Caller,
  requestId: string,
  text: string,
): Promise<void> {
  return command(ctx, caller, async (tx) => {
    const [thankable] = await thanksOfRequest(tx.db, { user: caller.id, request: requestId });
    if (thankable?.requester_id !== caller.id) throw requestNotFound();
    const { already, handed_over, giver_id, conversation_id } = thankable;
    if (already) return;
    if (!handed_over || !giver_id) {
      throw new Refusal('wrong_state', 'You can say thanks once an item has been given to you');
    }
    refuseObjectionable({ text });
    await appendMessage(tx, {
      conversationId: conversation_id,
      senderId: caller.id,
      kind: 'thanked',
    });
    await tx.db
      .insertInto('thanks')
      .values({ request_id: requestId, giver_id, author_id: caller.id, text, created_at: tx.now })
      .execute();
  });
}

export async function removeThanks(db: Db, userId: string, id: string): Promise<void> {
  await db
    .updateTable('thanks')
    .set({ text: null })
    .where('id', '=', id)
    .where(sql<SqlBool>`${userId} IN (giver_id, author_id)`)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

export const thanksContent = {
  async snapshot(tx, reporterId, id) {
    const { author_id, text } = await tx.db
      .selectFrom('thanks')
      .select(['author_id', 'text'])
      .where('id', '=', id)
      .where(shownTo(reporterId))
      .executeTakeFirstOrThrow(notFound);
    return { userId: author_id, content: { text }, photoPaths: [] };
  },

  export: async (db, userId) => ({
    records: {
      thanks: await db
        .selectFrom('thanks')
        .select(['id', 'text', 'created_at', sql`author_id = ${userId}`.as('written_by_me')])
        .where('text', 'is not', null)
        .where((eb) =>
          eb.or([eb('author_id', '=', userId), eb('giver_id', '=', userId).and(shownTo(userId))]),
        )
        .execute(),
    },
  }),
} satisfies UserContent;
