import { distanceLabel, milesBetween, Refusal, type WantedPost } from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import type { JobPayloads } from '../../jobs/payloads';
import type { Workers } from '../../jobs/queue';
import { itemColumns, type ItemRow } from '../access';
import { alertsMatching, type MatchedAlert } from '../alerts';
import { ageOf } from '../items';
import { sendNotices, type NewNotice } from '../notices';
import { makeOffer, postsSuiting } from '../wanted';

// Who hears of a new listing: parents whose alerts or wanted posts it matches, and then its giver.

type Listed = ItemRow & { owner_id: string; district_code: string };

/** One statement takes at most 65,535 parameters. */
const BATCH = 2000;

/** A parent hears of a listing once, however many of their alerts and posts it answers. */
const occasionOf = (item: Listed): string => `listed:${item.id}`;

function matchNotice(item: Listed, { user_id, wanted_id, filters }: MatchedAlert): NewNotice {
  const distance = distanceLabel(milesBetween(filters.from_district, item.district_code));
  return {
    user_id,
    kind: 'alert',
    title: wanted_id ? 'A match for your wanted post' : 'New for your alert',
    body: `${item.title} · ${distance}`,
    link: `/item/${item.id}`,
    item_id: item.id,
    about_user_id: item.owner_id,
    occasion: occasionOf(item),
  };
}

function demandNotice(item: Listed, posts: WantedPost[]): NewNotice[] {
  const parents = new Set(posts.map(({ author }) => author.id)).size;
  if (parents === 0) return [];
  return [
    {
      user_id: item.owner_id,
      kind: 'wanted_nearby',
      title: parents === 1 ? 'A parent nearby wants this' : `${parents} parents nearby want this`,
      body: `We’ve told them about “${item.title}”.`,
      link: `/item/${item.id}`,
      item_id: item.id,
      occasion: occasionOf(item),
    },
  ];
}

/** Also keeps their accounts until the transaction ends. */
async function stillMembers(tx: Tx, ids: string[]): Promise<Set<string>> {
  const rows = await tx.db
    .selectFrom('profiles')
    .select('id')
    .where(sql<SqlBool>`id = ANY(${ids})`)
    .forKeyShare()
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function announceListing(
  ctx: Context,
  { itemId, at, wantedId }: JobPayloads['announce-listing'],
): Promise<void> {
  const alerts = await alertsMatching(ctx, itemId, at);
  if (alerts.length === 0 && !wantedId) return;

  await transact(ctx, async (tx) => {
    const item = await tx.db
      .selectFrom('items')
      .select(itemColumns)
      .where('id', '=', itemId)
      .where('status', '=', 'available')
      .$narrowType<Listed>()
      .executeTakeFirst();
    if (!item) return;
    if (wantedId) {
      // The post may have closed while the listing was being written, which is no fault of the listing.
      await makeOffer(tx, item.owner_id, wantedId, item, occasionOf(item)).catch((err: unknown) => {
        if (!(err instanceof Refusal)) throw err;
      });
    }

    const ids = alerts.flatMap(({ wanted_id }) =>
      wanted_id === wantedId ? [] : (wanted_id ?? []),
    );
    const giver = { id: item.owner_id, district_code: item.district_code };
    const posts = await postsSuiting(tx.db, giver, { ids, age: ageOf(item) }, tx.now);
    const answered = alerts.filter(({ wanted_id }) => posts.some(({ id }) => id === wanted_id));
    const saved = alerts.filter(({ wanted_id }) => !wanted_id);
    const all = [
      ...[...answered, ...saved].map((alert) => matchNotice(item, alert)),
      ...demandNotice(item, posts),
    ];
    const members = await stillMembers(
      tx,
      all.map(({ user_id }) => user_id),
    );
    const notices = all.filter(({ user_id }) => members.has(user_id));
    while (notices.length > 0) await sendNotices(tx, notices.splice(0, BATCH));
  });
}

export function announcementWorkers(ctx: Context): Pick<Workers, 'announce-listing'> {
  return { 'announce-listing': { run: (listing) => announceListing(ctx, listing) } };
}
