import type { CategoryId } from '@hand-me-down/contract';
import { group } from 'd3-array';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Row } from '../../db/tables';
import { discoverable, parentVisible } from '../access';
import { ageOf } from '../items';
import {
  cuesOfListing,
  isSettled,
  matchesStoredSearch,
  mayBeCorrectedTo,
  parseSearch,
  possibleReadings,
  understandSearch,
  type ParsedSearch,
} from '../search';
import { cellsAround, shelvesFor } from './keys';
import { searchOf } from './store';

/** A subquery for one row with the columns of `items`. It need not have been published. */
type ListingRow = RawBuilder<unknown>;

export type MatchedAlert = Pick<
  Row<'alerts'>,
  'user_id' | 'wanted_id' | 'filters' | 'grows' | 'created_at'
>;

type Asked = [MatchedAlert, ParsedSearch];

interface Facts extends Pick<Row<'items'>, 'age_from' | 'age_to'> {
  words: string[];
  category_id: CategoryId;
  lat: number;
  lng: number;
}

/** Other parents' alerts that the keys point to, and that fit in all but words and age. */
async function candidatesFor(
  db: Db,
  listing: ListingRow,
  now: Date,
): Promise<{ alerts: MatchedAlert[]; cues: string[] }> {
  const { rows: facts } = await sql<Facts>`
    SELECT tsvector_to_array(words) AS words, category_id, age_from, age_to, lat, lng
    FROM (${listing}) AS items WHERE status = 'available'
  `.execute(db);
  const [item] = facts;
  if (!item) return { alerts: [], cues: [] };

  const cues = cuesOfListing(item.words);
  const shelves = JSON.stringify(shelvesFor(item.category_id, ageOf(item), now));
  const { rows } = await sql<MatchedAlert>`
    SELECT alerts.user_id, alerts.wanted_id, alerts.filters, alerts.grows, alerts.created_at
    FROM (${listing}) AS items,
      alerts_keyed(${cues}, ${cellsAround(item)}, ${shelves}) AS keyed,
      LATERAL (SELECT * FROM alerts WHERE id = keyed OFFSET 0) AS alerts
    WHERE alerts.user_id <> items.owner_id
      AND ${matchesStoredSearch(sql.ref('alerts.bounds'), now)}
      AND ${discoverable(sql.ref('alerts.user_id'))}
      AND ${parentVisible(null, 'alerts.user_id')}
  `.execute(db);
  return { alerts: rows, cues };
}

/** The alerts that have a search which finds the listing. Many parents share one, so it is tried once. */
async function keepFinding(
  db: Db,
  listing: ListingRow,
  now: Date,
  searches: Asked[],
): Promise<MatchedAlert[]> {
  const sharing = group(searches, ([, search]) =>
    JSON.stringify({ ...search, terms: undefined, area: undefined }),
  );
  if (sharing.size === 0) return [];
  const distinct = [...sharing.keys()];
  const { rows } = await sql<{ n: number }>`
    SELECT n FROM (${listing}) AS items,
      unnest(${distinct}::jsonb[]) WITH ORDINALITY AS asked (search, n)
    WHERE ${matchesStoredSearch(sql.ref('asked.search'), now)}
  `.execute(db);
  const found = rows.flatMap(({ n }) => sharing.get(distinct[n - 1] ?? '') ?? []);
  return [...new Set(found.map(([alert]) => alert))];
}

function everyReading(alerts: MatchedAlert[], now: Date): Asked[] {
  return alerts.flatMap((alert) => {
    const filters = searchOf(alert, now);
    return possibleReadings(filters).map((reading): Asked => [
      alert,
      parseSearch(filters, reading),
    ]);
  });
}

/** The alerts that would find the listing by some reading of their words. */
async function plausibleFor(db: Db, listing: ListingRow, now: Date): Promise<MatchedAlert[]> {
  const { alerts, cues } = await candidatesFor(db, listing, now);
  const found = new Set(await keepFinding(db, listing, now, everyReading(alerts, now)));
  return alerts.filter((alert) => found.has(alert) || mayBeCorrectedTo(alert.filters, cues));
}

/** The alerts, saved by `listedAt`, whose searches now find this item. */
export async function alertsMatching(
  ctx: Pick<Context, 'db' | 'clock' | 'log'>,
  itemId: string,
  listedAt: string,
): Promise<MatchedAlert[]> {
  const now = ctx.clock.now();
  const listing = sql`SELECT * FROM items WHERE id = ${itemId}`;
  const certain: MatchedAlert[] = [];
  const doubtful: Asked[] = [];
  for (const alert of await plausibleFor(ctx.db, listing, now)) {
    if (alert.created_at > listedAt) continue;
    if (isSettled(alert.filters)) {
      certain.push(alert);
    } else {
      // Which reading applies depends on what this parent can see, so their search is really run.
      const parent = { id: alert.user_id, district_code: null };
      doubtful.push([alert, await understandSearch(ctx, parent, searchOf(alert, now))]);
    }
  }
  return [...certain, ...(await keepFinding(ctx.db, listing, now, doubtful))];
}

/** The wanted posts that a draft would answer. Search cannot see it yet, so any reading counts. */
export async function postsAwaiting(db: Db, draft: ListingRow, now: Date): Promise<string[]> {
  const { alerts } = await candidatesFor(db, draft, now);
  const posts = alerts.filter(({ wanted_id }) => wanted_id);
  const found = await keepFinding(db, draft, now, everyReading(posts, now));
  return found.flatMap(({ wanted_id }) => wanted_id ?? []);
}
