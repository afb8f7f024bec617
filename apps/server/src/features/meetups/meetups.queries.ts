import {
  districtsWithin,
  limits,
  Refusal,
  roundedMiles,
  type Meetup,
  type Page,
  type PageQuery,
  type Participant,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { HOUR, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import type { Tx } from '../../db/command';
import { laterThan, pager, timeKey } from '../../db/paging';
import type { Db, Row, Tables } from '../../db/tables';
import { parentJson, parentVisible } from '../access';

export type MeetupRow = Row<'meetups'>;
type Viewer = Pick<Caller, 'id' | 'district_code'>;
type Shown = Omit<Meetup, 'distance_miles'>;

const meetupNotFound = (): Refusal => new Refusal('not_found', 'This meet-up can’t be found');

export const planColumns = ['title', 'venue', 'details', 'district_code', 'starts_at'] as const;

export function notOver(now: Date): RawBuilder<SqlBool> {
  return sql`meetups.starts_at > ${shifted(now, -limits.meetupHours * HOUR)}`;
}

function viewableBy(viewerId: string): RawBuilder<SqlBool> {
  return sql`(
    meetups.host_id = ${viewerId}
    OR (meetups.status <> 'hidden' AND ${parentVisible(viewerId, 'meetups.host_id')})
  )`;
}

/** The row stays as read until the transaction ends. */
export async function lockViewableMeetup(tx: Tx, viewerId: string, id: string): Promise<MeetupRow> {
  const meetup = tx.db.selectFrom('meetups').where('id', '=', id);
  // Apart, because a statement that waits for a lock would miss a block made while it waited.
  await meetup.select('id').forNoKeyUpdate().execute();
  return meetup.selectAll().where(viewableBy(viewerId)).executeTakeFirstOrThrow(meetupNotFound);
}

export function ownMeetup(
  db: Db,
  hostId: string,
  id: string,
  { lock = false } = {},
): Promise<MeetupRow> {
  return db
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', id)
    .where('host_id', '=', hostId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(meetupNotFound);
}

function shownTo(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'meetups', Shown> {
  const guests = sql`meetup_guests WHERE meetup_id = meetups.id`;
  return db
    .selectFrom('meetups')
    .select(['id', 'status', ...planColumns])
    .select([
      parentJson('meetups.host_id').$castTo<Participant>().as('host'),
      sql<number>`(SELECT count(*) FROM ${guests})`.as('going_count'),
      sql<Meetup['role']>`CASE
        WHEN host_id = ${viewerId} THEN 'host'
        WHEN EXISTS (SELECT FROM ${guests} AND user_id = ${viewerId}) THEN 'going'
      END`.as('role'),
    ])
    .where(viewableBy(viewerId));
}

function toMeetup(row: Shown, viewer: Viewer): Meetup {
  return { ...row, distance_miles: roundedMiles(viewer.district_code, row.district_code) };
}

export async function getMeetup(db: Db, viewer: Viewer, id: string): Promise<Meetup> {
  const meetup = shownTo(db, viewer.id).where('id', '=', id);
  return toMeetup(await meetup.executeTakeFirstOrThrow(meetupNotFound), viewer);
}

async function soonestFirst(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
  wanted: RawBuilder<SqlBool>,
): Promise<Page<Meetup>> {
  const { after, rowsToFetch, toPage } = pager(timeKey, query);
  const rows = await shownTo(ctx.db, viewer.id)
    .where(wanted)
    .where(notOver(ctx.clock.now()))
    .where(laterThan(after, 'starts_at', 'id'))
    .orderBy('starts_at')
    .orderBy('id')
    .limit(rowsToFetch)
    .execute();
  return toPage(
    rows,
    ({ starts_at, id }) => ({ at: starts_at, id }),
    (row) => toMeetup(row, viewer),
  );
}

export function listNearby(
  ctx: Context,
  caller: Caller,
  query: PageQuery & { from_district?: string; radius_miles?: number },
): Promise<Page<Meetup>> {
  const { from_district = caller.district_code, radius_miles } = query;
  if (!from_district) {
    throw Refusal.ofField('invalid_input', 'from_district', 'Set your postcode district first');
  }
  const near =
    radius_miles === undefined
      ? sql`true`
      : sql`district_code = ANY(${districtsWithin(from_district, radius_miles)})`;
  const viewer = { id: caller.id, district_code: from_district };
  return soonestFirst(ctx, viewer, query, sql`status = 'scheduled' AND ${near}`);
}

export function listMine(ctx: Context, caller: Caller, query: PageQuery): Promise<Page<Meetup>> {
  const involved = sql<SqlBool>`id IN (
    SELECT id FROM meetups WHERE host_id = ${caller.id}
    UNION ALL SELECT meetup_id FROM meetup_guests WHERE user_id = ${caller.id}
  )`;
  return soonestFirst(ctx, caller, query, involved);
}

export async function listGuests(
  db: Db,
  hostId: string,
  id: string,
  query: PageQuery,
): Promise<Page<Participant>> {
  await ownMeetup(db, hostId, id);
  const { after, rowsToFetch, toPage } = pager(timeKey, query);
  const rows = await db
    .selectFrom('meetup_guests')
    .select([
      'user_id',
      'created_at',
      parentJson('meetup_guests.user_id').$castTo<Participant>().as('parent'),
    ])
    .where('meetup_id', '=', id)
    .where(laterThan(after, 'created_at', 'user_id'))
    .orderBy('created_at')
    .orderBy('user_id')
    .limit(rowsToFetch)
    .execute();
  return toPage(
    rows,
    ({ created_at, user_id }) => ({ at: created_at, id: user_id }),
    ({ parent }) => parent,
  );
}
