import type { ItemStatus, ListingText, Recall } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Tx } from '../../db/command';
import type { SqlId } from '../../db/statement';
import { sendNotices } from '../notices';
import { namesRecalled, possibleBrands, readRecall } from './matching';

/** The parent who was given the row named `items`. Its stub no longer says, but their request does. */
export const recipient = sql<string | null>`(
  SELECT requester_id FROM requests AS won
  WHERE won.item_id = items.id AND won.status = 'chosen' AND items.given_at IS NOT NULL
)`;

/** The latest recalls that a row of `items` may fall under. A stub's are only for its recipient. */
export const recallsJson = (viewerId: SqlId): RawBuilder<Recall[]> => sql`(
  SELECT coalesce(json_agg(latest), '[]') FROM (
    SELECT recalls.title, recalls.url
    FROM item_recalls JOIN recalls ON recalls.url = item_recalls.recall_url
    WHERE item_recalls.item_id = items.id AND (items.status <> 'deleted' OR ${recipient} = ${viewerId})
    ORDER BY recalls.published_at DESC, recalls.url LIMIT 3
  ) AS latest
)`;

/** Returns the addresses of the recalls that it had. */
export async function forgetRecalls(tx: Tx, itemId: string): Promise<string[]> {
  const rows = await tx.db
    .deleteFrom('item_recalls')
    .where('item_id', '=', itemId)
    .returning('recall_url')
    .execute();
  return rows.map(({ recall_url }) => recall_url);
}

/** Compares a new or locked item with the recalls of its brands, and tells whoever has it. */
export async function matchRecalls(
  tx: Tx,
  item: ListingText & { id: string; status?: ItemStatus },
  holderId: string | null,
): Promise<void> {
  // First, because a sweep waits for this table's writers: see `waitForListingsInFlight`.
  const known = await forgetRecalls(tx, item.id);
  // A stub has lost its description, which may be what matched.
  const kept = item.status === 'deleted' ? known : [];
  const candidates = await tx.db
    .selectFrom('recalls')
    .select(['url', 'title'])
    .where(sql<SqlBool>`(brand = ANY(${possibleBrands(item)}) OR url = ANY(${kept}))`)
    .orderBy('published_at', 'desc')
    .orderBy('url')
    .execute();
  const matches = candidates.filter(({ url, title }) => {
    const recalled = readRecall(title);
    return kept.includes(url) || (recalled && namesRecalled(item, recalled));
  });
  if (matches.length === 0) return;

  await tx.db
    .insertInto('item_recalls')
    .values(matches.map(({ url }) => ({ item_id: item.id, recall_url: url })))
    .execute();
  const news = matches.find(({ url }) => !known.includes(url));
  if (!news || !holderId) return;
  await sendNotices(tx, [
    {
      user_id: holderId,
      kind: 'recall',
      title: 'Possible recall',
      body: `“${item.title}” may match GOV.UK’s safety notice for “${news.title}”. Please check it before it is used or passed on.`,
      link: `/item/${item.id}`,
      item_id: item.id,
      occasion: `recall:${item.id}:${news.url}`,
    },
  ]);
}
