import { randomUUID } from 'node:crypto';
import { limits, type Body, type SearchFilters } from '@hand-me-down/contract';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import { allPages, byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { expirePosts } from './closing';

const world = await startWorld();
let priya: TestParent;
let sam: TestParent;

beforeEach(async () => {
  await world.settle();
  await world.sql('DELETE FROM wanted_posts');
  await world.sql(`UPDATE items SET status = 'given' WHERE status = 'available'`);
  [priya, sam] = await Promise.all([world.parent('Priya'), world.parent('Sam')]);
});

const want = (parent: TestParent, title: string, more: Partial<Body<'postWanted'>> = {}) =>
  parent.api.postWanted({ body: { id: randomUUID(), title, ...more } });
const offer = (giver: TestParent, post: { id: string }, item: { id: string }) =>
  giver.api.offerItem({ params: { id: post.id, item_id: item.id } });
const titles = (things: { title: string }[]) => things.map(({ title }) => title);
const seenBy = async (parent: TestParent, query: SearchFilters = {}) =>
  titles((await parent.api.searchWanted({ query })).items);
const shared = (post: { id: string }) => fetch(`${world.url}/share/wanted/${post.id}`);

async function toldTo(parent: TestParent) {
  await world.settle();
  return (await parent.api.listNotices()).items;
}

test('a title is enough, and the rest is read from it', async () => {
  const body = { id: randomUUID(), title: 'Winter coat 2-3y' };
  const post = await sam.api.postWanted({ body });
  expect(post).toMatchObject({
    status: 'open',
    category_id: 'clothing',
    age: { from: 24, to: 36 },
  });
  expect(await sam.api.postWanted({ body })).toEqual(post);
  expect((await sam.api.listAlerts()).items).toEqual([]);
  for (const title of ['Wanted please', 'b c d e f g h j k l m o p q r t u v']) {
    expect((await refusal(want(sam, title))).fields).toHaveProperty('title');
  }
});

test('posts are searched like items, and paged', async () => {
  await want(sam, 'Pushchair', { district_code: 'SW1A' });
  await want(sam, 'Rain cover', { description: 'For a buggy' });
  await want(sam, 'Stroller', { district_code: 'BD1' });
  await want(sam, 'Red scooter');
  await want(sam, 'Double buggy');

  expect(await seenBy(priya, { query: 'buggy' })).toEqual([
    'Double buggy',
    'Stroller',
    'Pushchair',
    'Rain cover',
  ]);
  expect(await seenBy(priya, { radius_miles: 5 })).toEqual([
    'Double buggy',
    'Red scooter',
    'Rain cover',
  ]);
  expect(await seenBy(priya, { query: 'scoo' })).toEqual(['Red scooter']);
  expect(await seenBy(priya, { category_id: 'toys' })).toEqual(['Red scooter']);
  expect(await priya.api.searchWanted({ query: { query: 'scoter' } })).toMatchObject({
    corrected_query: 'scooter',
    items: [{ title: 'Red scooter', distance_miles: 0, author: { display_name: 'Sam' } }],
  });
  expect(await seenBy(priya)).toEqual([
    'Double buggy',
    'Red scooter',
    'Rain cover',
    'Stroller',
    'Pushchair',
  ]);
  for (const query of [{}, { query: 'bugy' }, { sort: 'newest' as const }]) {
    const paged = await allPages((cursor) =>
      priya.api.searchWanted({ query: { ...query, cursor, limit: 1 } }),
    );
    expect(titles(paged)).toEqual(await seenBy(priya, query));
    expect(paged.length).toBeGreaterThan(3);
  }
});

test('a wide, newest-first list goes on past hundreds of later posts from elsewhere', async () => {
  await want(sam, 'Cot');
  await want(sam, 'Pram');
  const distant = await want(await world.parent(), 'Bike', { district_code: 'SW1A' });
  const columns =
    'author_id, title, category_id, district_code, lat, lng, radius_miles, expires_at';
  await world.sql(
    `INSERT INTO wanted_posts (id, created_at, ${columns})
     SELECT gen_random_uuid(), created_at, ${columns} FROM wanted_posts, generate_series(1, 400)
     WHERE id = $1`,
    distant.id,
  );
  await want(sam, 'Sling');
  const newest = (radius_miles?: number, limit = 1) =>
    allPages((cursor) =>
      priya.api.searchWanted({ query: { sort: 'newest', radius_miles, limit, cursor } }),
    );

  expect(titles(await newest(50))).toEqual(['Sling', 'Pram', 'Cot']);
  const everywhere = await newest(undefined, 100);
  expect(new Set(everywhere.map(({ id }) => id)).size).toBe(404);
  expect(titles(everywhere).slice(-3)).toEqual(['Bike', 'Pram', 'Cot']);
});

test('its author sees what is listed nearby and hears of new matches, as does their giver', async () => {
  await priya.list('Old scooter');
  await priya.list('Distant scooter', { district_code: 'SW1A' });
  await world.settle();
  const post = await want(sam, 'Looking for a scooter please', { age: { from: 36, to: 48 } });
  expect(titles((await sam.api.getWanted(byId(post))).nearby)).toEqual(['Old scooter']);

  const wanting = async (title: string) =>
    (await priya.api.findWanting({ body: { title } })).items.map(({ id }) => id);
  expect(await wanting('Micro scooter')).toEqual([post.id]);
  expect([await wanting('Scooter 8-9y'), await wanting('Bike')]).toEqual([[], []]);

  await priya.list('Stunt scooter 8-9y');
  const item = await priya.list('Micro scooter');
  expect(await toldTo(sam)).toMatchObject([{ kind: 'alert', item_id: item.id }]);
  expect(await toldTo(priya)).toMatchObject([{ title: 'A parent nearby wants this' }]);
});

describe('“I have one”', () => {
  test('shows the author an item, starts no chat, and closes the post once it is given', async () => {
    const item = await priya.list('Wooden thingamajig');
    const post = await want(sam, 'Baby walker');
    await offer(priya, post, item);
    await offer(priya, post, item);
    expect(await toldTo(sam)).toMatchObject([{ kind: 'wanted_offer', link: `/item/${item.id}` }]);
    expect((await sam.api.listConversations()).items).toEqual([]);

    const offersFor = async (parent: TestParent) => (await parent.api.getWanted(byId(post))).offers;
    expect(await offersFor(sam)).toMatchObject([{ id: item.id }]);
    expect(await offersFor(await world.parent())).toEqual([]);

    const request = await sam.request(item);
    await priya.api.markGiven({ ...byId(item), body: { request_id: request.id } });
    expect((await toldTo(sam))[0]).toMatchObject({ kind: 'wanted_closed' });
    expect(await sam.api.getWanted(byId(post))).toMatchObject({ status: 'fulfilled' });
    expect(await seenBy(priya)).toEqual([]);
  });

  test('a listing made for a post is offered, with one notice, even if the post has gone', async () => {
    const post = await want(sam, 'Scooter');
    await priya.list('Red scooter', { wanted_id: post.id });
    expect(await toldTo(sam)).toMatchObject([{ kind: 'wanted_offer' }]);
    expect(await toldTo(priya)).toEqual([]);

    await sam.api.deleteWanted(byId(post));
    expect(await priya.list('Blue scooter', { wanted_id: post.id })).toMatchObject({
      is_mine: true,
    });
    expect(await toldTo(sam)).toHaveLength(1);
  });

  test('takes only a few available items, and not for one’s own post', async () => {
    const post = await want(sam, 'Books');
    expect(await refusal(offer(sam, post, await sam.list()))).toMatchObject({ status: 403 });
    const gone = await priya.api.markGiven(byId(await priya.list()));
    expect(await refusal(offer(priya, post, gone))).toMatchObject({ code: 'wrong_state' });
    for (let n = 0; n < limits.offersPerPost; n++) await offer(priya, post, await priya.list());
    expect(await refusal(offer(priya, post, await priya.list()))).toMatchObject({
      code: 'wanted_limit',
    });
  });
});

test('receiving a match closes a post, and receiving something else does not', async () => {
  await want(sam, 'Buggy');
  for (const [title, left] of [
    ['Rain cover', ['Buggy']],
    ['Pushchair', []],
  ] as const) {
    const item = await priya.list(title, { description: 'Fits any buggy board' });
    const { id } = await sam.request(item);
    await priya.api.markGiven({ ...byId(item), body: { request_id: id } });
    await world.settle();
    expect(await seenBy(priya)).toEqual(left);
  }
});

test('open posts are capped, also in parallel, and a closed one alerts no more', async () => {
  const first = await want(sam, 'Scooter');
  await Promise.allSettled(Array.from({ length: 8 }, () => want(sam, 'Travel cot')));
  expect(await seenBy(priya)).toHaveLength(limits.wantedPosts);

  expect(await sam.api.fulfilWanted(byId(first))).toMatchObject({ status: 'fulfilled' });
  await priya.list('Red scooter');
  expect(await toldTo(sam)).toEqual([]);
  await want(sam, 'Sledge');
  expect(await refusal(sam.api.renewWanted(byId(first)))).toMatchObject({ code: 'wanted_limit' });
});

test('a shared link shows the title as text, and nothing about its author', async () => {
  const post = await want(sam, 'Lego <b>bricks</b>', {
    description: 'For Alfie',
    age: { from: 48, to: 60 },
  });
  const page = await (await shared(post)).text();
  expect(page).toContain('og:title" content="Wanted: Lego &#60;b&#62;bricks');
  expect(page).toContain(`/want/${post.id}`);
  expect(page).not.toMatch(/Sam|Alfie|years/);
});

describe('safety', () => {
  test('objectionable text, and goods that may not be given, are refused', async () => {
    expect((await refusal(want(sam, 'Shitty pram'))).fields).toHaveProperty('title');
    const rude = want(sam, 'Pram', { description: 'Not a shit one' });
    expect((await refusal(rude)).fields).toHaveProperty('description');
    expect(await refusal(want(sam, 'Calpol'))).toMatchObject({ status: 400 });
    expect(await want(sam, 'Car seat')).toMatchObject({ status: 'open' });
  });

  test('a report keeps the words after the post is deleted', async () => {
    const [post, id] = [await want(sam, 'Pram', { description: 'To resell' }), randomUUID()];
    await priya.api.sendReport({
      body: { id, reason: 'Reselling', subject: { kind: 'wanted', id: post.id } },
    });
    await sam.api.deleteWanted(byId(post));
    expect(
      await world.sql('SELECT * FROM moderation.report_queue WHERE report_id = $1', id),
    ).toMatchObject([
      { subject_kind: 'wanted', user_id: sam.id, snapshot: { description: 'To resell' } },
    ]);
  });

  test.each<[string, (id: string) => Promise<unknown>, number]>([
    ['hidden', (id) => world.sql(`SELECT moderation.hide('wanted', $1, 'Test')`, id), 404],
    [
      'suspended',
      () => world.sql('UPDATE profiles SET suspended = true WHERE id = $1', sam.id),
      404,
    ],
    ['blocked', () => priya.api.blockUser(byId(sam)), 200],
    ['blocking', () => sam.api.blockUser(byId(priya)), 200],
  ])(
    '%s: the post is unseen, takes no offers and sets off nothing',
    async (_, act, shareStatus) => {
      const post = await want(sam, 'Scooter');
      await act(post.id);
      const item = await priya.list('Red scooter', { wanted_id: post.id });
      await priya.list('Blue scooter');

      expect(await seenBy(priya)).toEqual([]);
      expect((await priya.api.findWanting({ body: { title: 'Scooter' } })).items).toEqual([]);
      expect(await refusal(priya.api.getWanted(byId(post)))).toMatchObject({ status: 404 });
      expect(await refusal(offer(priya, post, item))).toMatchObject({ status: 404 });
      expect((await shared(post)).status).toBe(shareStatus);
      expect(await toldTo(priya)).toEqual([]);
      expect((await toldTo(sam)).filter(({ item_id }) => item_id)).toEqual([]);
    },
  );

  test('its author is told of a hiding, cannot undo it, and a moderator can', async () => {
    const post = await want(sam, 'Scooter');
    await world.sql(`SELECT moderation.hide('wanted', $1, 'Test')`, post.id);
    expect(await toldTo(sam)).toMatchObject([{ kind: 'moderation', link: `/want/${post.id}` }]);
    expect(await sam.api.getWanted(byId(post))).toMatchObject({ status: 'hidden' });
    expect(await refusal(sam.api.renewWanted(byId(post)))).toMatchObject({ status: 409 });
    await world.sql(`SELECT moderation.restore('wanted', $1, 'Test')`, post.id);
    expect(await seenBy(priya)).toEqual(['Scooter']);
  });

  test('posts and offers are exported, and go with the account', async () => {
    const [hers, his] = [await want(priya, 'Sledge'), await want(sam, 'Scooter')];
    await offer(sam, hers, await sam.list('Red sledge'));
    const files = unzipSync(await (await sam.api.exportMe()).bytes());
    const json = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]));
    expect(json('wanted_posts')).toMatchObject([{ id: his.id, title: 'Scooter' }]);
    expect(json('wanted_offers')).toMatchObject([{ wanted_id: hers.id }]);

    await world.settle();
    await sam.api.deleteMe();
    expect(await world.sql('SELECT id FROM wanted_posts')).toEqual([{ id: hers.id }]);
    expect(await world.sql('SELECT FROM wanted_offers')).toEqual([]);
    expect(await toldTo(priya)).toEqual([]);
  });
});

test('a post expires on time, tells its author once, and can be posted again', async () => {
  const post = await want(sam, 'Scooter');
  world.travel((limits.wantedDays - 1) * DAY);
  expect(await seenBy(priya)).toEqual(['Scooter']);
  world.travel(DAY);
  expect(await seenBy(priya)).toEqual([]);
  await expirePosts(world.context);
  await expirePosts(world.context);
  expect(await toldTo(sam)).toMatchObject([{ title: 'Still looking?', link: `/want/${post.id}` }]);

  expect(await sam.api.renewWanted(byId(post))).toMatchObject({ status: 'open' });
  await priya.list('Red scooter');
  expect((await toldTo(sam))[0]).toMatchObject({ kind: 'alert' });
});
