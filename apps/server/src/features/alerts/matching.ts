import { group } from 'd3-array';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { statement } from '../../db/statement';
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
import { cellsAround, postShelf, shelvesFor, type Shelf } from './keys';
import { asItems, availableListing, draftListing, type Draft, type Listing } from './listing';
import { searchOf } from './store';

export type MatchedAlert = Pick<
  Row<'alerts'>,
  'user_id' | 'wanted_id' | 'filters' | 'grows' | 'created_at'
>;

type Asked = [MatchedAlert, ParsedSearch];

const keyedAlerts = statement(
  {
    listing: 'jsonb',
    cues: 'text[]',
    cells: 'int[]',
    shelves: 'jsonb',
    now: 'timestamptz',
  },
  (_, { listing, cues, cells, shelves, now }) => sql<MatchedAlert>`
    SELECT alerts.user_id, alerts.wanted_id, alerts.filters, alerts.grows, alerts.created_at
    FROM ${asItems(listing)}, alerts_keyed(${cues}, ${cells}, ${shelves}) AS keyed,
      LATERAL (SELECT * FROM alerts WHERE id = keyed OFFSET 0) AS alerts
    WHERE alerts.user_id <> items.owner_id
      AND ${matchesStoredSearch(sql.ref('alerts.bounds'), now)}
      AND ${discoverable(sql.ref('alerts.user_id'), { rowByRow: true })}
      AND ${parentVisible(null, 'alerts.user_id')}
  `,
);

/** Other parents' alerts that the keys point to, and whose bounds the listing is within. */
function candidatesFor(
  db: Db,
  listing: Listing,
  now: Date,
  shelves: Shelf[],
): Promise<MatchedAlert[]> {
  return keyedAlerts(db, {
    listing: listing.row,
    cues: cuesOfListing(listing.words),
    cells: cellsAround(listing),
    shelves: JSON.stringify(shelves),
    now,
  });
}

const searchesFinding = statement(
  { listing: 'jsonb', searches: 'jsonb[]', now: 'timestamptz' },
  (_, { listing, searches, now }) => sql<{ n: number }>`
    SELECT n FROM ${asItems(listing)}, unnest(${searches}) WITH ORDINALITY AS asked (search, n)
    WHERE ${matchesStoredSearch(sql.ref('asked.search'), now)}
  `,
);

/** The alerts that have a search which finds the listing. Many parents share one, so it is tried once. */
async function keepFinding(
  db: Db,
  listing: Listing,
  now: Date,
  searches: Asked[],
): Promise<MatchedAlert[]> {
  const sharing = group(searches, ([, search]) =>
    JSON.stringify({ ...search, terms: undefined, area: undefined }),
  );
  if (sharing.size === 0) return [];

  const distinct = [...sharing.keys()];
  const rows = await searchesFinding(db, { listing: listing.row, searches: distinct, now });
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
async function plausibleFor(db: Db, listing: Listing, now: Date): Promise<MatchedAlert[]> {
  const shelves = shelvesFor(listing.category_id, ageOf(listing), now);
  const alerts = await candidatesFor(db, listing, now, shelves);
  const cues = cuesOfListing(listing.words);
  const found = new Set(await keepFinding(db, listing, now, everyReading(alerts, now)));
  return alerts.filter((alert) => found.has(alert) || mayBeCorrectedTo(alert.filters, cues));
}

/** The alerts, saved by `listedAt`, whose searches now find this item. */
export async function alertsMatching(
  ctx: Pick<Context, 'db' | 'clock'>,
  itemId: string,
  listedAt: string,
): Promise<MatchedAlert[]> {
  const now = ctx.clock.now();
  const listing = await availableListing(ctx.db, itemId);
  if (!listing) return [];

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
export async function postsAwaiting(db: Db, draft: Draft, now: Date): Promise<string[]> {
  const listing = await draftListing(db, draft);
  const posts = await candidatesFor(db, listing, now, [postShelf(ageOf(listing))]);
  const found = await keepFinding(db, listing, now, everyReading(posts, now));
  return found.flatMap(({ wanted_id }) => wanted_id ?? []);
}
