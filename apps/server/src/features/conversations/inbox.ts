import type {
  Conversation,
  ItemRequest,
  Message,
  Page,
  PageQuery,
  Parent,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { mapPage, pagedStatement, type PagedStatement } from '../../db/paging';
import { only, statement, type Placeholders } from '../../db/statement';
import type { Db, Tables } from '../../db/tables';
import {
  blockedBetween,
  chatNotFound,
  countsTowardsRequestLimit,
  itemIsLive,
  maskUnviewable,
  parentJson,
  requestIsLive,
  requestJson,
  toItemBrief,
  viewable,
  type ItemRow,
} from '../access';
import { unreadNoticeCount } from '../notices';
import { messageColumns } from './append';
import { needsAnswer } from './needs-answer';

// A parent's list of chats, and its badge.

const reader = { user: 'uuid', now: 'timestamptz' } as const;
type Reader = Placeholders<typeof reader>;

/** The last message, and all else that a line of the list shows. */
interface Line extends Message, Pick<ItemRow, 'title' | 'status' | 'photo_paths'> {
  unread_count: number;
  needs_answer: boolean;
  is_owner: boolean;
  viewable: SqlBool;
  blocked: SqlBool;
  blocked_by_me: boolean;
  request: ItemRequest;
  other: Parent;
}

function selectLines(
  db: Db,
  { user, now }: Reader,
): SelectQueryBuilder<
  Tables & { other: { id: string | null } },
  'inbox' | 'conversations' | 'requests' | 'items' | 'messages' | 'other',
  Line
> {
  return db
    .selectFrom('inbox')
    .innerJoin('conversations', 'conversations.id', 'inbox.conversation_id')
    .innerJoin('requests', 'requests.id', 'conversations.request_id')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversation_id', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'conversations.last_seq'),
    )
    .crossJoinLateral(
      sql<{ id: string | null }>`(
        SELECT CASE conversations.owner_id WHEN ${user} THEN conversations.requester_id ELSE conversations.owner_id END AS id
      )`.as('other'),
    )
    .select(messageColumns)
    .select([
      'inbox.unread_count',
      'items.title',
      'items.status',
      'items.photo_paths',
      viewable(user).as('viewable'),
      blockedBetween(user, 'other.id').as('blocked'),
      sql<boolean>`(
        other.id = ANY(ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${user}))
      ) IS TRUE`.as('blocked_by_me'),
      needsAnswer(user, now).as('needs_answer'),
      requestJson.as('request'),
      sql<boolean>`conversations.owner_id IS NOT DISTINCT FROM ${user}`.as('is_owner'),
      parentJson('other.id').as('other'),
    ])
    .where('inbox.user_id', '=', user);
}

function toConversation(line: Line): Conversation {
  const { title, status, photo_paths, viewable, is_owner, blocked, ...rest } = line;
  const { request, other, unread_count, needs_answer, blocked_by_me, ...last_message } = rest;
  const item = maskUnviewable({ id: request.item_id, title, status, photo_paths, viewable });
  return {
    id: request.conversation_id,
    role: is_owner ? 'owner' : 'requester',
    item: toItemBrief(item, item.photo_paths[0]),
    other,
    request,
    last_message,
    unread_count,
    needs_answer,
    read_only: other.id === null || !!blocked,
    blocked_by_me,
  };
}

const lineById = statement({ ...reader, id: 'uuid' }, (db, inputs) =>
  selectLines(db, inputs).where('inbox.conversation_id', '=', inputs.id),
);

export async function getConversation(
  db: Db,
  now: Date,
  user: string,
  id: string,
): Promise<Conversation> {
  return toConversation(only(await lineById(db, { user, now, id }), chatNotFound));
}

/** Finds the few chats that are under way from the requests' side, so no other line is joined. */
function underWay(requestIds: RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`inbox.conversation_id = ANY(ARRAY(
    SELECT id FROM conversations WHERE request_id = ANY(ARRAY(${requestIds}))
  ))`;
}

const asked = ({ user }: Reader): RawBuilder<unknown> =>
  sql`SELECT id FROM requests WHERE requester_id = ${user} AND ${requestIsLive}`;

const received = ({ user }: Reader): RawBuilder<unknown> => sql`
  SELECT requests.id FROM items JOIN requests ON item_id = items.id
  WHERE owner_id = ${user} AND ${itemIsLive} AND ${requestIsLive}`;

const listOf = (
  filter: (inputs: Reader) => RawBuilder<SqlBool>,
): PagedStatement<typeof reader, Line> =>
  pagedStatement(
    reader,
    { latestFirst: ['inbox.last_message_at', 'inbox.conversation_id'] },
    (db, inputs) => selectLines(db, inputs).where(filter(inputs)),
  );

const lists = {
  all: listOf(() => sql`true`),
  my_requests: listOf(
    (inputs) => sql`${underWay(asked(inputs))} AND ${countsTowardsRequestLimit(inputs.user)}`,
  ),
  needs_answer: listOf(
    (inputs) =>
      sql`${underWay(sql`${asked(inputs)} UNION ALL ${received(inputs)}`)} AND ${needsAnswer(inputs.user, inputs.now)}`,
  ),
  with_unsent: listOf(
    ({ user }) => sql`inbox.conversation_id = ANY(ARRAY(
      SELECT conversation_id FROM messages WHERE kind = 'unsent'
        AND conversation_id = ANY(ARRAY(SELECT conversation_id FROM inbox WHERE user_id = ${user}))
    ))`,
  ),
};

export async function listConversations(
  db: Db,
  now: Date,
  user: string,
  { filter = 'all', ...query }: PageQuery & { filter?: keyof typeof lists },
): Promise<Page<Conversation>> {
  return mapPage(await lists[filter](db, { user, now }, query), toConversation);
}

const unreadCounts = statement({ user: 'uuid' }, (db, { user }) =>
  db
    .selectFrom('inbox')
    .select([
      sql<number>`coalesce(sum(unread_count), 0)`.as('unread_count'),
      unreadNoticeCount(user).as('unread_notices'),
    ])
    .where('user_id', '=', user)
    .where('unread_count', '>', 0),
);

export async function countUnread(
  db: Db,
  user: string,
): Promise<Record<'unread_count' | 'unread_notices', number>> {
  return only(await unreadCounts(db, { user }));
}
