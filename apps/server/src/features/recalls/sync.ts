import { sql, type SqlBool } from 'kysely';
import type { FeedRecall } from '../../adapters/recalls-feed';
import type { Context } from '../../context';
import { transact } from '../../db/command';
import { matchRecalls, recipient } from './item-recalls';
import {
  namesRecalled,
  possibleBrands,
  readRecall,
  recalledName,
  type RecalledProduct,
} from './matching';

const BATCH = 500;

/** Nothing is removed: a recall does not lapse, and a short answer must not erase one. */
async function store(ctx: Context, feed: FeedRecall[]): Promise<void> {
  // A notice published during paging pushes another on to the next page as well.
  const recalls = [...new Map(feed.map((recall) => [recall.url, recall])).values()];
  for (let start = 0; start < recalls.length; start += BATCH) {
    const rows = recalls.slice(start, start + BATCH).map((recall) => ({
      ...recall,
      title: recalledName(recall.title),
      brand: readRecall(recall.title)?.brand ?? null,
    }));
    await ctx.db
      .insertInto('recalls')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('url')
          .doUpdateSet((eb) => ({
            title: eb.ref('excluded.title'),
            brand: eb.ref('excluded.brand'),
            swept: false,
          }))
          .where(
            sql`(recalls.title, recalls.brand)`,
            'is distinct from',
            sql`(excluded.title, excluded.brand)`,
          ),
      )
      .execute();
  }
}

/** A listing being saved while the recalls were stored saw none of them, and is not yet visible. */
function waitForListingsInFlight(ctx: Context): Promise<unknown> {
  return transact(ctx, (tx) => sql`LOCK TABLE item_recalls IN SHARE MODE`.execute(tx.db));
}

/** Deleting a listing ends the watch, unless the thing had already gone to another family. */
const stillWatched = sql<SqlBool>`(status <> 'deleted' OR given_at IS NOT NULL)`;

/** Once an item is given, the parent who needs to know is the one who took it. */
function rematch(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const item = await tx.db
      .selectFrom('items')
      .select([
        'id',
        'title',
        'description',
        'status',
        'owner_id',
        'given_at',
        recipient.as('recipient'),
      ])
      .where('id', '=', id)
      .where(stillWatched)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!item) return;
    await matchRecalls(tx, item, item.given_at ? item.recipient : item.owner_id);
  });
}

/** One pass over the listings, however many recalls are new, and none if none is. */
async function sweep(ctx: Context): Promise<void> {
  const fresh = await ctx.db
    .selectFrom('recalls')
    .select(['url', 'title'])
    .where('swept', '=', false)
    .execute();
  if (fresh.length === 0) return;
  const isFresh = sql<string>`ANY(${fresh.map(({ url }) => url)})`;
  const byBrand = new Map<string, RecalledProduct[]>();
  for (const recalled of fresh.flatMap(({ title }) => readRecall(title) ?? [])) {
    byBrand.set(recalled.brand, [...(byBrand.get(recalled.brand) ?? []), recalled]);
  }
  await waitForListingsInFlight(ctx);

  // A corrected title may no longer name what it did.
  const matched = ctx.db
    .selectFrom('item_recalls')
    .select('item_id')
    .where('recall_url', '=', isFresh);
  for (const { item_id } of await matched.execute()) await rematch(ctx, item_id);

  const listings = ctx.db
    .selectFrom('items')
    .select(['id', 'title', 'description'])
    .where(stillWatched)
    .orderBy('id')
    .limit(BATCH);
  let batch = await listings.execute();
  for (let last = batch.at(-1); last; last = batch.at(-1)) {
    for (const item of batch) {
      const candidates = possibleBrands(item).flatMap((brand) => byBrand.get(brand) ?? []);
      if (candidates.some((recalled) => namesRecalled(item, recalled))) await rematch(ctx, item.id);
    }
    batch = await listings.where('id', '>', last.id).execute();
  }
  await ctx.db.updateTable('recalls').set({ swept: true }).where('url', '=', isFresh).execute();
}

/** Safe to repeat, and to interrupt: the next run finishes the sweep. */
export async function recordRecalls(ctx: Context, feed: FeedRecall[]): Promise<void> {
  await store(ctx, feed);
  await sweep(ctx);
}
