import {
  deletedParent,
  getDistrict,
  roundedMiles,
  type Item,
  type ItemCard,
  type ItemRequest,
  type Parent,
  type Recall,
} from '@hand-me-down/contract';
import {
  sql,
  type AliasedRawBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { statement, type SqlId } from '../../db/statement';
import type { Db, Tables } from '../../db/tables';
import {
  givenCount,
  itemColumns,
  itemNotFound,
  maskUnviewable,
  parentJson,
  requestIsLive,
  requestJson,
  toItemBrief,
  viewable,
  type ItemRow,
  type Viewer,
} from '../access';
import { recallsJson } from '../recalls';
import { ageOf } from './age';

const notOnCards = [
  'description',
  'given_at',
  'history_confirmed',
  'lat',
  'lng',
  'photo_paths',
] as const;

export const cardColumns = itemColumns.filter(
  (column) => !notOnCards.some((name) => column === `items.${name}`),
);

/** A card shows one photo, and text is quicker to read than an array. */
export const coverPhoto = sql<string | null>`items.photo_paths[1]`;

export type CardRow = Omit<ItemRow, (typeof notOnCards)[number]> & {
  cover: string | null;
  liked: boolean;
};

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

/** With OFFSET 0 it asks about each row, and does not first list all that the parent has liked. */
export function likedBy(viewerId: SqlId): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM likes AS mine WHERE mine.user_id = ${viewerId} AND mine.item_id = items.id OFFSET 0)`;
}

type CardField =
  | (typeof cardColumns)[number]
  | AliasedRawBuilder<string | null, 'cover'>
  | AliasedRawBuilder<boolean, 'liked'>;

/** What to select from `items` for a `CardRow`. */
export function cardFields(viewerId: SqlId): CardField[] {
  return [...cardColumns, coverPhoto.as('cover'), likedBy(viewerId).as('liked')];
}

/** The distance is from `viewer.district_code`. */
export function toItemCard(row: CardRow, viewer: Viewer): ItemCard {
  const place = row.district_code ? getDistrict(row.district_code) : undefined;
  return {
    ...toItemBrief(row, row.cover),
    category_id: row.category_id,
    age: ageOf(row),
    shoe_size: row.shoe_size,
    condition: row.condition,
    can_drop_off: row.can_drop_off,
    created_at: row.created_at,
    district_code: row.district_code,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    distance_miles: roundedMiles(viewer.district_code, row.district_code),
    is_mine: row.owner_id === viewer.id,
    liked: row.liked,
    reserved_for_me: row.reserved_for === viewer.id,
  };
}

export function toItem(unmasked: DetailRow, viewer: Viewer): Item {
  const row = maskUnviewable(unmasked);
  const card = toItemCard({ ...row, cover: row.photo_paths[0] ?? null }, viewer);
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

export const awaitsConfirmation = sql<boolean>`(
  items.status = 'available' AND items.confirmation_asked_at IS NOT NULL
)`;

/** Items with all that `toItem` needs. */
export function selectItems(
  db: Db,
  viewerId: SqlId,
): SelectQueryBuilder<Tables, 'items', DetailRow> {
  return db
    .selectFrom('items')
    .select(itemColumns)
    .select([
      likedBy(viewerId).as('liked'),
      viewable(viewerId).as('viewable'),
      recallsJson(viewerId).as('recalls'),
      parentJson('items.owner_id').as('owner'),
      sql<string | null>`(SELECT created_at FROM profiles WHERE id = items.owner_id)`.as(
        'joined_at',
      ),
      // Apart, so that a page of the viewer's own items counts them once.
      sql<number>`CASE items.owner_id
        WHEN ${viewerId} THEN ${givenCount(viewerId)} ELSE ${givenCount(sql.ref('items.owner_id'))}
      END`.as('given_count'),
      awaitsConfirmation.as('awaits_confirmation'),
      sql<ItemRequest | null>`(
        SELECT ${requestJson} FROM requests JOIN conversations ON request_id = requests.id
        WHERE requests.item_id = items.id AND requests.requester_id = ${viewerId}
      )`.as('my_request'),
      sql<number | null>`CASE WHEN items.owner_id = ${viewerId} THEN (
        SELECT count(*) FROM requests
        WHERE requests.item_id = items.id AND ${requestIsLive}
      ) END`.as('request_count'),
    ]);
}

const itemById = statement({ viewer: 'uuid', id: 'uuid' }, (db, { viewer, id }) =>
  selectItems(db, viewer).where('items.id', '=', id),
);

export async function getItem(db: Db, viewer: Viewer, id: string): Promise<Item> {
  const [row] = await itemById(db, { viewer: viewer.id, id });
  if (!row?.viewable) throw itemNotFound();
  return toItem(row, viewer);
}
