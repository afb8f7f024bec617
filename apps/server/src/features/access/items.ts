import { Refusal, type ItemStatus } from '@hand-me-down/contract';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Tx } from '../../db/command';
import { only, statement } from '../../db/statement';
import type { Db, Row, Tables } from '../../db/tables';
import { requestIsLive } from './requests';
import { viewable } from './visibility';

export const itemNotFound = (): Refusal => new Refusal('not_found', 'This item can’t be found');

export function noLongerListed(status: ItemStatus): Refusal {
  return new Refusal('wrong_state', `This item has been ${status}, so it can’t be changed`);
}

export const itemColumns = [
  'items.id',
  'items.owner_id',
  'items.title',
  'items.description',
  'items.category_id',
  'items.age_from',
  'items.age_to',
  'items.shoe_size',
  'items.condition',
  'items.can_drop_off',
  'items.history_confirmed',
  'items.photo_paths',
  'items.district_code',
  'items.lat',
  'items.lng',
  'items.status',
  'items.reserved_for',
  'items.given_at',
  'items.created_at',
] as const;

export type ItemRow = Pick<
  Row<'items'>,
  (typeof itemColumns)[number] extends `items.${infer Column}` ? Column : never
>;

const itemById = (db: Db, id: RawBuilder<string>): SelectQueryBuilder<Tables, 'items', ItemRow> =>
  db.selectFrom('items').select(itemColumns).where('items.id', '=', id);

const lockedItem = statement({ id: 'uuid' }, (db, { id }) => itemById(db, id).forNoKeyUpdate());

const itemShownTo = statement({ viewer: 'uuid', id: 'uuid' }, (db, { viewer, id }) =>
  itemById(db, id).where(viewable(viewer)),
);

/** With `lock`, the row stays as read until the transaction ends. */
export async function viewableItem(
  db: Db,
  viewer: string,
  id: string,
  { lock = false } = {},
): Promise<ItemRow> {
  // Apart, because a statement that waits for a lock would miss a block made while it waited.
  if (lock) await lockedItem(db, { id });
  return only(await itemShownTo(db, { viewer, id }), itemNotFound);
}

export async function ownItem(
  db: Db,
  ownerId: string,
  itemId: string,
  options?: { lock: boolean },
): Promise<ItemRow> {
  const item = await viewableItem(db, ownerId, itemId, options);
  if (item.owner_id !== ownerId) throw itemNotFound();
  return item;
}

/** For work that no parent asked for, and so needs no authorising. */
export async function lockItem(tx: Tx, id: string): Promise<ItemRow | undefined> {
  return (await lockedItem(tx.db, { id }))[0];
}

/** The columns to set whenever an owner shows that they still have an item. */
export function confirmedAt(now: Date): Updateable<Tables['items']> {
  return { confirmed_at: now, confirmation_asked_at: null, updated_at: now };
}

/** Id order keeps two such calls apart. */
function lockItems(tx: Tx, ids: RawBuilder<unknown>): Promise<ItemRow[]> {
  return (
    tx.db
      .selectFrom('items')
      .select(itemColumns)
      // As an array: with IN, a row that changed while this waited for its lock could be left out.
      .where(sql<SqlBool>`items.id = ANY(ARRAY(${ids}))`)
      .orderBy('items.id')
      .forNoKeyUpdate()
      .execute()
  );
}

/** Locks every item that a parent owns or has ever asked for. */
export function lockItemsInvolving(tx: Tx, userId: string): Promise<ItemRow[]> {
  return lockItems(
    tx,
    sql`SELECT id FROM items WHERE owner_id = ${userId}
      UNION ALL SELECT item_id FROM requests WHERE requester_id = ${userId}`,
  );
}

/** Locks only those that can still change hands, which are few however long the parent's history. */
export function lockUnsettledItems(tx: Tx, userId: string): Promise<ItemRow[]> {
  return lockItems(
    tx,
    sql`SELECT id FROM items WHERE owner_id = ${userId} AND status IN ('available', 'reserved', 'paused', 'hidden')
      UNION ALL SELECT item_id FROM requests JOIN items ON items.id = item_id
      WHERE requester_id = ${userId} AND ${requestIsLive} AND given_at IS NULL`,
  );
}
