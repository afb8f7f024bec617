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
import type { Context } from '../../context';
import type { Tx } from '../../db/command';
import { mapPage, pagedStatement, type PagedStatement, type TimeOrder } from '../../db/paging';
import { only, statement, type SqlId, type SqlTime } from '../../db/statement';
import type { Db, Row, Tables } from '../../db/tables';
import { districtOf, parentJson, parentVisible, type Viewer } from '../access';

export type MeetupRow = Row<'meetups'>;

type Shown = Omit<Meetup, 'distance_miles'>;

const meetupNotFound = (): Refusal => new Refusal('not_found', 'This meet-up can’t be found');

export const planColumns = ['title', 'venue', 'details', 'district_code', 'starts_at'] as const;

export function notOver(now: SqlTime): RawBuilder<SqlBool> {
  return sql`meetups.starts_at > ${now}::timestamptz - make_interval(hours => ${limits.meetupHours})`;
}

function viewableBy(viewerId: SqlId): RawBuilder<SqlBool> {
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

export function lockOwnMeetup(tx: Tx, hostId: string, id: string): Promise<MeetupRow> {
  return tx.db
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', id)
    .where('host_id', '=', hostId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(meetupNotFound);
}

function shownTo(db: Db, viewerId: SqlId): SelectQueryBuilder<Tables, 'meetups', Shown> {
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

const meetupById = statement({ viewer: 'uuid', id: 'uuid' }, (db, { viewer, id }) =>
  shownTo(db, viewer).where('id', '=', id),
);

export async function getMeetup(db: Db, viewer: Viewer, id: string): Promise<Meetup> {
  return toMeetup(only(await meetupById(db, { viewer: viewer.id, id }), meetupNotFound), viewer);
}

const browsing = { viewer: 'uuid', now: 'timestamptz' } as const;
const searching = { ...browsing, districts: 'text[]' } as const;
const soonestFirst: TimeOrder = { earliestFirst: ['starts_at', 'id'] };

const scheduledIn = (
  near: (districts: RawBuilder<string[]>) => RawBuilder<SqlBool>,
): PagedStatement<typeof searching, Shown> =>
  pagedStatement(searching, soonestFirst, (db, { viewer, now, districts }) =>
    shownTo(db, viewer)
      .where(notOver(now))
      .where('status', '=', 'scheduled')
      .where(near(districts)),
  );

/** Gathers each district's meet-ups, and sorts them. */
const byDistrict = scheduledIn((districts) => sql`district_code = ANY(${districts}::text[])`);

/** Reads the whole country's in time order, which soon fills a page for a wide area. */
const byTime = scheduledIn(
  (districts) => sql`(${districts} IS NULL OR district_code IN (SELECT unnest(${districts})))`,
);

const MANY_DISTRICTS = 150;

export async function listNearby(
  ctx: Context,
  caller: Viewer,
  {
    from_district,
    radius_miles,
    ...query
  }: PageQuery & { from_district?: string; radius_miles?: number },
): Promise<Page<Meetup>> {
  const origin = districtOf(caller, from_district, 'from_district');
  const districts = radius_miles === undefined ? null : districtsWithin(origin, radius_miles);
  const read = districts && districts.length < MANY_DISTRICTS ? byDistrict : byTime;
  const page = await read(ctx.db, { viewer: caller.id, now: ctx.clock.now(), districts }, query);
  return mapPage(page, (row) => toMeetup(row, { id: caller.id, district_code: origin }));
}

const involving = pagedStatement(browsing, soonestFirst, (db, { viewer, now }) =>
  shownTo(db, viewer).where(notOver(now)).where(sql<SqlBool>`id = ANY(ARRAY(
    SELECT id FROM meetups WHERE host_id = ${viewer}
    UNION ALL SELECT meetup_id FROM meetup_guests WHERE user_id = ${viewer}
  ))`),
);

export async function listMine(
  ctx: Context,
  caller: Viewer,
  query: PageQuery,
): Promise<Page<Meetup>> {
  const page = await involving(ctx.db, { viewer: caller.id, now: ctx.clock.now() }, query);
  return mapPage(page, (row) => toMeetup(row, caller));
}

const guestsOf = pagedStatement(
  { id: 'uuid' },
  { earliestFirst: ['created_at', 'user_id'] },
  (db, { id }) =>
    db
      .selectFrom('meetup_guests')
      .select(parentJson('meetup_guests.user_id').$castTo<Participant>().as('parent'))
      .where('meetup_id', '=', id),
);

export async function listGuests(
  db: Db,
  host: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<Participant>> {
  if ((await getMeetup(db, host, id)).role !== 'host') throw meetupNotFound();
  return mapPage(await guestsOf(db, { id }, query), ({ parent }) => parent);
}
