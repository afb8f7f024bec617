import { Refusal } from '@hand-me-down/contract';
import { sql, type SqlBool, type Updateable } from 'kysely';
import type { Tx } from '../../db/command';
import type { Db, Row, Tables } from '../../db/tables';
import { viewable } from './visibility';

export const itemNotFound = (): Refusal => new Refusal('not_found', 'This item can’t be found');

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

/** With `lock`, the row stays as read until the transaction ends. */
export async function viewableItem(
  db: Db,
  viewerId: string,
  itemId: string,
  { lock = false } = {},
): Promise<ItemRow> {
  const item = db.selectFrom('items').where('items.id', '=', itemId);
  // Apart, because a statement that waits for a lock would miss a block made while it waited.
  if (lock) await item.select('items.id').forNoKeyUpdate().execute();
  return item.select(itemColumns).where(viewable(viewerId)).executeTakeFirstOrThrow(itemNotFound);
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
export function lockItem(tx: Tx, itemId: string): Promise<ItemRow | undefined> {
  return tx.db
    .selectFrom('items')
    .select(itemColumns)
    .where('id', '=', itemId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The columns to set whenever an owner shows that they still have an item. */
export function confirmedAt(now: Date): Updateable<Tables['items']> {
  return { confirmed_at: now, confirmation_asked_at: null, updated_at: now };
}

/** Locks every item that a parent owns or has asked for. Id order keeps two such calls apart. */
export function lockItemsInvolving(tx: Tx, userId: string): Promise<ItemRow[]> {
  const involved = tx.db
    .selectFrom('items')
    .select('id')
    .where('owner_id', '=', userId)
    .unionAll(
      tx.db.selectFrom('requests').select('item_id as id').where('requester_id', '=', userId),
    );
  return (
    tx.db
      .selectFrom('items')
      .select(itemColumns)
      // As an array: with IN, a row that changed while this waited for its lock could be left out.
      .where(sql<SqlBool>`items.id = ANY(ARRAY${involved})`)
      .orderBy('items.id')
      .forNoKeyUpdate()
      .execute()
  );
}
