import {
  roundedMiles,
  type ItemRequest,
  type Page,
  type PageQuery,
  type ReceivedRequest,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { mapPage, pagedStatement } from '../../db/paging';
import { only, statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import {
  countsTowardsRequestLimit,
  givenCount,
  parentJson,
  parentVisible,
  receivedCount,
  requestIsLive,
  requestJson,
  type ItemRow,
} from '../access';
import { missedPickups } from './missed-pickups';

type RequestFilter = Partial<Record<'id' | 'item_id' | 'requester_id', string>>;

async function requestsWhere(
  db: Db,
  filter: RequestFilter,
  condition: RawBuilder<SqlBool>,
): Promise<ItemRequest[]> {
  const equalities = Object.entries(filter).map(
    ([column, id]) => sql`${sql.ref(`requests.${column}`)} = ${id}`,
  );
  const rows = await db
    .selectFrom('requests')
    .innerJoin('conversations', 'conversations.request_id', 'requests.id')
    .select(requestJson.as('request'))
    .where(sql<SqlBool>`${sql.join([condition, ...equalities], sql` AND `)}`)
    .orderBy('conversations.id')
    .execute();
  return rows.map(({ request }) => request);
}

export const findRequests = (db: Db, filter: RequestFilter): Promise<ItemRequest[]> =>
  requestsWhere(db, filter, sql`true`);

export const findLiveRequests = (db: Db, filter: RequestFilter): Promise<ItemRequest[]> =>
  requestsWhere(db, filter, requestIsLive);

const countedRequests = statement({ user: 'uuid' }, (db, { user }) =>
  db
    .selectFrom('requests')
    .innerJoin('items', 'items.id', 'requests.item_id')
    .select(sql<number>`count(*)`.as('count'))
    .where(countsTowardsRequestLimit(user)),
);

export async function countLiveRequests(db: Db, user: string): Promise<number> {
  return only(await countedRequests(db, { user })).count;
}

const receivedRequests = pagedStatement(
  { item: 'uuid', now: 'timestamptz' },
  { earliestFirst: ['requests.created_at', 'requests.id'] },
  (db, { item, now }) =>
    db
      .selectFrom('requests')
      .innerJoin('conversations', 'conversations.request_id', 'requests.id')
      // After a block, an old request must not go on telling the owner how far away its parent lives.
      .leftJoin('profiles', (join) =>
        join
          .onRef('profiles.id', '=', 'requests.requester_id')
          .on(parentVisible(sql.ref('conversations.owner_id'), 'profiles.id')),
      )
      .leftJoin('messages as note', (join) =>
        join
          .onRef('note.conversation_id', '=', 'conversations.id')
          .onRef('note.seq', '=', 'requests.note_seq')
          .on('note.kind', '=', 'text'),
      )
      .select([
        requestJson.as('request'),
        parentJson('requests.requester_id').as('requester'),
        'note.body as note',
        'profiles.district_code',
        'profiles.created_at as joined_at',
        givenCount(sql.ref('profiles.id')).as('given_count'),
        receivedCount(sql.ref('profiles.id')).as('received_count'),
        missedPickups(sql.ref('profiles.id'), now).as('missed_pickups'),
      ])
      .where('requests.item_id', '=', item),
);

export async function listReceivedRequests(
  db: Db,
  item: ItemRow,
  query: PageQuery,
  now: Date,
): Promise<Page<ReceivedRequest>> {
  const page = await receivedRequests(db, { item: item.id, now }, query);
  return mapPage(page, ({ request, district_code, ...requester }) => ({
    ...request,
    ...requester,
    distance_miles: roundedMiles(item.district_code, district_code),
  }));
}
