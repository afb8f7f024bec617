import {
  Refusal,
  roundedMiles,
  type Page,
  type PageQuery,
  type Parent,
  type WantedPost,
} from '@hand-me-down/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { mapPage, pagedStatement } from '../../db/paging';
import { statement, type SqlId, type SqlTime } from '../../db/statement';
import type { Db, Row, Tables } from '../../db/tables';
import { discoverable, parentJson, parentVisible, type Viewer } from '../access';
import { ageOf } from '../items';

export const postNotFound = (): Refusal =>
  new Refusal('not_found', 'This wanted post can’t be found');

/** Whether a row of `wanted_posts` is on show to this parent, or with null, to anyone. */
export function isOpenTo(viewerId: SqlId | null, now: SqlTime): RawBuilder<SqlBool> {
  return sql`(
    wanted_posts.status = 'open' AND NOT wanted_posts.hidden AND wanted_posts.expires_at > ${now}
    AND ${parentVisible(viewerId, 'wanted_posts.author_id')}
  )`;
}

/** Whether the row named `items`, once offered, is shown to this parent on that post. */
export function offerShownTo(viewerId: SqlId): RawBuilder<SqlBool> {
  return sql`(
    ${viewerId} IN (wanted_posts.author_id, items.owner_id)
    AND ${discoverable(sql.ref('wanted_posts.author_id'), { rowByRow: true })}
  )`;
}

export const postColumns = [
  'wanted_posts.id',
  'wanted_posts.author_id',
  'wanted_posts.title',
  'wanted_posts.description',
  'wanted_posts.category_id',
  'wanted_posts.age_from',
  'wanted_posts.age_to',
  'wanted_posts.district_code',
  'wanted_posts.radius_miles',
  'wanted_posts.status',
  'wanted_posts.hidden',
  'wanted_posts.created_at',
  'wanted_posts.expires_at',
] as const;

export type PostRow = Omit<Row<'wanted_posts'>, 'shoe_size'>;
export type ShownPost = PostRow & { author: Parent; offer_count: number };

export function selectPosts(
  db: Db,
  viewerId: SqlId,
): SelectQueryBuilder<Tables, 'wanted_posts', ShownPost> {
  return db
    .selectFrom('wanted_posts')
    .select(postColumns)
    .select([
      parentJson('wanted_posts.author_id').as('author'),
      sql<number>`(
        SELECT count(*) FROM wanted_offers JOIN items ON items.id = item_id
        WHERE wanted_id = wanted_posts.id AND ${offerShownTo(viewerId)}
      )`.as('offer_count'),
    ]);
}

/** A post is expired from its last moment, however late the job that records it. */
function statusOf(row: PostRow, now: Date): WantedPost['status'] {
  if (row.hidden) return 'hidden';
  return row.status === 'open' && new Date(row.expires_at) <= now ? 'expired' : row.status;
}

export function toPost(row: ShownPost, viewer: Viewer, now: Date): WantedPost {
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    category_id: row.category_id,
    age: ageOf(row),
    status: statusOf(row, now),
    author: row.author,
    is_mine: row.author_id === viewer.id,
    district_code: row.district_code,
    radius_miles: row.radius_miles,
    distance_miles: roundedMiles(viewer.district_code, row.district_code),
    offer_count: row.offer_count,
    created_at: row.created_at,
    expires_at: row.expires_at,
  };
}

const postById = statement(
  { viewer: 'uuid', id: 'uuid', now: 'timestamptz' },
  (db, { viewer, id, now }) =>
    selectPosts(db, viewer)
      .where('id', '=', id)
      .where((eb) => eb.or([eb('author_id', '=', viewer), isOpenTo(viewer, now)])),
);

export async function findPost(
  db: Db,
  viewer: Viewer,
  id: string,
  now: Date,
): Promise<WantedPost | undefined> {
  const [row] = await postById(db, { viewer: viewer.id, id, now });
  return row && toPost(row, viewer, now);
}

export async function getPost(db: Db, viewer: Viewer, id: string, now: Date): Promise<WantedPost> {
  const post = await findPost(db, viewer, id, now);
  if (!post) throw postNotFound();
  return post;
}

const postsBy = pagedStatement(
  { author: 'uuid' },
  { latestFirst: ['created_at', 'id'] },
  (db, { author }) => selectPosts(db, author).where('author_id', '=', author),
);

export async function listMyPosts(
  db: Db,
  author: Viewer,
  query: PageQuery,
  now: Date,
): Promise<Page<WantedPost>> {
  return mapPage(await postsBy(db, { author: author.id }, query), (row) =>
    toPost(row, author, now),
  );
}
