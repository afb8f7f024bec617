import {
  getDistrict,
  limits,
  readAge,
  suggestShoeSize,
  suitsAge,
  type AgeRange,
  type Body,
  type WantedPost,
} from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import type { Caller, Context } from '../../context';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { districtOf, type Viewer } from '../access';
import { postsAwaiting } from '../alerts';
import { ageColumns } from '../items';
import { isOpenTo, selectPosts, toPost } from './posts.queries';

const openPosts = statement(
  { viewer: 'uuid', ids: 'uuid[]', now: 'timestamptz' },
  (db, { viewer, ids, now }) =>
    selectPosts(db, viewer)
      .where(sql<SqlBool>`id = ANY(${ids}::uuid[])`)
      .where(isOpenTo(viewer, now))
      .orderBy('created_at'),
);

/** Those of these posts that a giver may see and that suit a listing's age, nearest first. */
export async function postsSuiting(
  db: Db,
  giver: Viewer,
  { ids, age }: { ids: string[]; age: AgeRange | null },
  now: Date,
): Promise<WantedPost[]> {
  if (ids.length === 0) return [];
  const rows = await openPosts(db, { viewer: giver.id, ids, now });
  return rows
    .map((row) => toPost(row, giver, now))
    .filter((post) => suitsAge(post.age, age))
    .sort((a, b) => (a.distance_miles ?? 0) - (b.distance_miles ?? 0));
}

export async function findWanting(
  ctx: Context,
  caller: Caller,
  draft: Body<'findWanting'>,
): Promise<WantedPost[]> {
  const { title, description = '', category_id = 'other', age = readAge(title) } = draft;
  const { code, lat, lng } = getDistrict(districtOf(caller, draft.district_code));
  const now = ctx.clock.now();
  const listing = {
    owner_id: caller.id,
    title,
    description,
    category_id,
    ...ageColumns(age),
    shoe_size: suggestShoeSize(title),
    lat,
    lng,
  };
  const ids = await postsAwaiting(ctx.db, listing, now);
  const posts = await postsSuiting(ctx.db, { ...caller, district_code: code }, { ids, age }, now);
  return posts.slice(0, limits.page);
}
