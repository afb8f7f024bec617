import {
  deletedParent,
  liveRequestStatuses,
  roundedMiles,
  s,
  type Item,
  type ItemCard,
  type ItemRequest,
  type ItemStatus,
  type Page,
  type PageQuery,
  type Parent,
  type Recall,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Caller } from '../../context';
import { pager, timeKey } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import {
  givenCount,
  itemColumns,
  itemNotFound,
  maskUnviewable,
  parentJson,
  requestJson,
  toItemBrief,
  viewable,
  type ItemRow,
} from '../access';
import { recallsJson } from '../recalls';
import { ageOf } from './age';

type Viewer = Pick<Caller, 'id' | 'district_code'>;

export const cardColumns = itemColumns.filter(
  (column) => column !== 'items.description' && column !== 'items.given_at',
);

export type CardRow = Omit<ItemRow, 'description' | 'given_at'> & { liked: boolean };

interface DetailRow extends ItemRow {
  liked: boolean;
  viewable: SqlBool;
  recalls: Recall[];
  owner: Parent;
  joined_at: string | null;
  given_count: number;
  awaits_confirmation: boolean;
  my_request: ItemRequest | null;
  request_count: number | null;
}

export function likedBy(viewerId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM likes AS mine WHERE mine.user_id = ${viewerId} AND mine.item_id = items.id)`;
}

/** The distance is from `viewer.district_code`. */
export function toItemCard(row: CardRow, viewer: Viewer): ItemCard {
  return {
    ...toItemBrief(row),
    category_id: row.category_id,
    age: ageOf(row),
    shoe_size: row.shoe_size,
    condition: row.condition,
    can_drop_off: row.can_drop_off,
    created_at: row.created_at,
    district_code: row.district_code,
    lat: row.lat,
    lng: row.lng,
    distance_miles: roundedMiles(viewer.district_code, row.district_code),
    is_mine: row.owner_id === viewer.id,
    liked: row.liked,
    reserved_for_me: row.reserved_for === viewer.id,
  };
}

export function toItem(unmasked: DetailRow, viewer: Viewer): Item {
  const row = maskUnviewable(unmasked);
  const card = toItemCard(row, viewer);
  return {
    ...card,
    description: row.description,
    photo_paths: row.photo_paths,
    history_confirmed: row.history_confirmed,
    recalls: row.viewable ? row.recalls : [],
    owner: row.viewable
      ? { ...row.owner, joined_at: row.joined_at, given_count: row.given_count }
      : { ...deletedParent, joined_at: null, given_count: 0 },
    reserved_for: card.is_mine || card.reserved_for_me ? row.reserved_for : null,
    my_request: row.my_request,
    request_count: row.request_count,
    needs_confirming: card.is_mine && row.awaits_confirmation,
  };
}

const awaitsConfirmation = sql<boolean>`(
  items.status = 'available' AND items.confirmation_asked_at IS NOT NULL
)`;

/** Items with all that `toItem` needs. */
export function selectItems(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'items', DetailRow> {
  return db
    .selectFrom('items')
    .select(itemColumns)
    .select([
      likedBy(viewerId).as('liked'),
      viewable(viewerId).as('viewable'),
      recallsJson.as('recalls'),
      parentJson('items.owner_id').as('owner'),
      sql<string | null>`(SELECT created_at FROM profiles WHERE id = items.owner_id)`.as(
        'joined_at',
      ),
      givenCount('items.owner_id').as('given_count'),
      awaitsConfirmation.as('awaits_confirmation'),
      sql<ItemRequest | null>`(
        SELECT ${requestJson} FROM requests JOIN conversations ON request_id = requests.id
        WHERE requests.item_id = items.id AND requests.requester_id = ${viewerId}
      )`.as('my_request'),
      sql<number | null>`CASE WHEN items.owner_id = ${viewerId} THEN (
        SELECT count(*) FROM requests
        WHERE requests.item_id = items.id AND requests.status = ANY(${liveRequestStatuses})
      ) END`.as('request_count'),
    ]);
}

export async function getItem(db: Db, viewer: Viewer, id: string): Promise<Item> {
  const row = await selectItems(db, viewer.id).where('items.id', '=', id).executeTakeFirst();
  if (!row?.viewable) throw itemNotFound();
  return toItem(row, viewer);
}

/** What needs attention comes first, so a long history never pushes it off the first page. */
const myItemsOrder: ItemStatus[] = ['reserved', 'available', 'paused', 'hidden', 'given'];
const myItemsKey = s.object({ group: s.integer(), ...timeKey.shape });

export async function listMyItems(
  db: Db,
  owner: Viewer,
  query: PageQuery & { filter?: 'needs_confirming' },
): Promise<Page<Item>> {
  const { after, rowsToFetch, toPage } = pager(myItemsKey, query);
  const group = sql<number>`array_position(${myItemsOrder.toReversed()}::item_status[], items.status)`;
  const rows = await selectItems(db, owner.id)
    .select(group.as('group'))
    .where('items.owner_id', '=', owner.id)
    .where('items.status', '<>', 'deleted')
    .$if(!!query.filter, (due) => due.where(awaitsConfirmation))
    .$if(!!after, (rest) =>
      rest.where(
        sql<SqlBool>`(${group}, items.created_at, items.id) < (${after?.group}, ${after?.at}, ${after?.id})`,
      ),
    )
    .orderBy('group', 'desc')
    .orderBy('items.created_at', 'desc')
    .orderBy('items.id', 'desc')
    .limit(rowsToFetch)
    .execute();
  return toPage(
    rows,
    (row) => ({ group: row.group, at: row.created_at, id: row.id }),
    (row) => toItem(row, owner),
  );
}
