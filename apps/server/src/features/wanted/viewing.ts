import {
  districtLabel,
  limits,
  suitsAge,
  wantedSearch,
  type ItemCard,
  type WantedPost,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { statement } from '../../db/statement';
import type { RawAnswer } from '../../http/handlers';
import { cardFields, toItemCard } from '../items';
import { gonePage, sharePage } from '../pages';
import { searchItems } from '../search';
import { getPost, isOpenTo, offerShownTo } from './posts.queries';

// One post, as the app and a shared link show it.

const offeredItems = statement({ viewer: 'uuid', post: 'uuid' }, (db, { viewer, post }) =>
  db
    .selectFrom('wanted_offers')
    .innerJoin('wanted_posts', 'wanted_posts.id', 'wanted_id')
    .innerJoin('items', 'items.id', 'item_id')
    .select(cardFields(viewer))
    .where('wanted_id', '=', post)
    .where(offerShownTo(viewer))
    .orderBy('wanted_offers.created_at', 'desc')
    .limit(limits.page),
);

/** One page of the search is nearly always enough. It reads on when most of that page is no use. */
async function alreadyListed(ctx: Context, author: Caller, post: WantedPost): Promise<ItemCard[]> {
  const suits = (item: ItemCard): boolean => !item.is_mine && suitsAge(post.age, item.age);
  const { items, next_cursor: cursor } = await searchItems(ctx, author, wantedSearch(post));
  if (!cursor || items.filter(suits).length >= limits.page / 2) return items.filter(suits);
  const more = await searchItems(ctx, author, { ...wantedSearch(post), cursor, limit: 80 });
  return [...items, ...more.items].filter(suits);
}

export async function getPostWithItems(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<WantedPost & Record<'offers' | 'nearby', ItemCard[]>> {
  const post = await getPost(ctx.db, caller, id, ctx.clock.now());
  const [offered, listed] = await Promise.all([
    post.offer_count > 0 ? offeredItems(ctx.db, { viewer: caller.id, post: id }) : [],
    post.is_mine && post.status === 'open' ? alreadyListed(ctx, caller, post) : [],
  ]);
  return {
    ...post,
    offers: offered.map((item) => toItemCard(item, caller)),
    nearby: listed
      .filter((item) => !offered.some((offer) => offer.id === item.id))
      .slice(0, limits.page),
  };
}

export async function sharedPostPage(ctx: Context, id: string): Promise<RawAnswer> {
  const post = await ctx.db
    .selectFrom('wanted_posts')
    .select(['title', 'district_code'])
    .where('id', '=', id)
    .where(isOpenTo(null, ctx.clock.now()))
    .executeTakeFirst();
  if (!post) return gonePage();
  return sharePage(ctx, {
    title: `Wanted: ${post.title}`,
    summary: `A parent in ${districtLabel(post.district_code)} is looking for this. Have you one to spare?`,
    path: `/share/wanted/${id}`,
    route: `/want/${id}`,
  });
}
