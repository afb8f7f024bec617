import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { allPages, byId, parentAt } from '../../../test/parents';
import { onPostgres } from '../../../test/storage';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();
const secondUrl = await world.secondUrl();

describe('publishing', () => {
  test('needs only a photo and a title, and puts the item at its district’s centre', async () => {
    const priya = await world.parent('Priya');
    const item = await priya.list('  Red   scooter ');
    expect(item).toMatchObject({
      title: 'Red scooter',
      description: '',
      category_id: 'other',
      status: 'available',
      district_code: 'LS6',
      lat: 53.8201,
      lng: -1.5709,
      owner: { display_name: 'Priya' },
    });
    expect(await priya.list('Pram', { district_code: ' sw1a 1aa' })).toMatchObject({
      district_code: 'SW1A',
      distance_miles: 171,
    });
  });

  test.each([
    [{ photo_paths: [] }, 'Add at least one photo'],
    [{ title: 'ab ' }, 'Enter a title of at least 3 characters'],
    [{ title: 'x'.repeat(61) }, 'Enter a title of at most 60 characters'],
    [{ description: 'x'.repeat(1001) }, 'Enter a description of at most 1000 characters'],
  ])('refuses %j', async (details, message) => {
    const priya = await world.parent();
    expect(await refusal(priya.list('Pram', details))).toMatchObject({ status: 400, message });
  });

  test('takes four photos but not five, a price in the title, and 60 emoji', async () => {
    const [priya, id] = [await world.parent(), randomUUID()];
    const paths = await Promise.all([5, 4, 3, 2, 1].map((n) => priya.upload(id, n)));
    const publish = (photo_paths: string[]) =>
      priya.api.publishItem({ body: { id, title: 'Pram, price £0', photo_paths } });
    expect(await refusal(publish(paths))).toMatchObject({ message: 'Add at most 4 photos' });
    expect((await publish(paths.slice(1))).photo_paths).toEqual(paths.slice(1));
    expect((await priya.list('🧸'.repeat(60))).title).toHaveLength(120);
  });

  test('saves nothing until every photo is there, and a repeat changes nothing', async () => {
    const [priya, id] = [await world.parent(), randomUUID()];
    const body = { id, title: 'Pram', photo_paths: [await priya.upload(id), `items/${id}/2.jpg`] };
    expect(await refusal(priya.api.publishItem({ body }))).toMatchObject({ status: 409 });
    expect((await priya.api.listMyItems()).items).toEqual([]);

    await priya.upload(id, 2);
    const first = await priya.api.publishItem({ body });
    expect(await priya.api.publishItem({ body })).toEqual(first);
  });

  test('asks for a district when the profile has none', async () => {
    const newcomer = await world.parent('New', null);
    expect((await refusal(newcomer.list())).fields).toHaveProperty('district_code');
  });

  test.runIf(onPostgres)('in parallel stops at 50, counting reserved items', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const reserved = await priya.list();
    await priya.api.chooseRequest(byId(await sam.request(reserved)));
    const results = await Promise.allSettled(
      Array.from({ length: 60 }, (_, i) => (i % 2 ? priya : parentAt(secondUrl, priya)).list()),
    );

    const refused = results.filter((result) => result.status === 'rejected');
    expect(refused.map(({ reason }) => reason.code)).toEqual(Array(11).fill('item_limit'));
    await priya.api.markGiven(byId(reserved));
    expect((await priya.list()).status).toBe('available');
  });
});

test('editing keeps the listed date, and ends with the hand-over', async () => {
  const priya = await world.parent();
  const item = await priya.list();
  const photo_paths = [await priya.upload(item.id, 2), ...item.photo_paths];
  const edit = () =>
    priya.api.editItem({
      ...byId(item),
      body: { title: 'Blue scooter', photo_paths, district_code: 'm1' },
    });

  world.travel(60_000);
  expect(await edit()).toMatchObject({
    title: 'Blue scooter',
    district_code: 'M1',
    thumbnail_path: `items/${item.id}/2.thumb.jpg`,
    created_at: item.created_at,
  });
  await priya.api.markGiven(byId(item));
  expect(await refusal(edit())).toMatchObject({ status: 409 });
});

test('deleting leaves a stub, removes the photos and tells those who asked', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const item = await priya.list('Red scooter', { description: 'Three wheels' });
  const request = await sam.request(item);
  await sam.api.likeItem(byId(item));
  await priya.api.chooseRequest(byId(request));
  await priya.api.deleteItem(byId(item));

  const stub = { title: 'Red scooter', status: 'deleted', thumbnail_path: null };
  expect(await priya.api.deleteItem(byId(item))).toMatchObject(stub);
  expect((await sam.api.listLikedItems()).items).toMatchObject([
    { ...stub, description: '', photo_paths: [], district_code: null },
  ]);
  expect(await sam.chat(request)).toMatchObject({
    item: stub,
    request: { status: 'declined' },
    last_message: { kind: 'removed', seq: 3 },
  });
  expect((await sam.api.searchItems()).items.map(({ id }) => id)).not.toContain(item.id);
  expect((await priya.api.listMyItems()).items).toEqual([]);
  expect((await world.media(item.photo_paths[0])).status).toBe(404);
  await world.settle();
  expect([item.photo_paths[0], item.thumbnail_path!].filter(world.hasFile)).toEqual([]);
  expect(await refusal(priya.upload(item.id, 2))).toMatchObject({ status: 409 });
});

describe('pages joined equal the unpaged answer', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const items = await Promise.all(Array.from({ length: 23 }, () => priya.list()));
  await Promise.all(items.map((item) => sam.api.likeItem(byId(item))));
  const requests = await Promise.all(items.slice(0, 10).map((item) => sam.request(item)));
  await priya.api.chooseRequest(byId(requests[3]));
  await priya.api.markGiven(byId(items[20]));
  // Equal times are where a cursor most easily skips or repeats.
  await world.sql(`UPDATE items SET created_at = date_trunc('second', created_at)`);
  await world.sql(`UPDATE likes SET created_at = date_trunc('second', created_at)`);

  test.each([
    ['my items', priya.api.listMyItems, 23],
    ['likes', sam.api.listLikedItems, 23],
    ['conversations', sam.api.listConversations, 10],
  ])('for %s', async (_, list, count) => {
    const unpaged = await list({ query: { limit: 100 } });
    expect(unpaged.items).toHaveLength(count);
    expect((await list()).items).toHaveLength(Math.min(count, 20));
    expect(await allPages((cursor) => list({ query: { cursor, limit: 3 } }))).toEqual(
      unpaged.items,
    );
  });

  test('with my items grouped by state', async () => {
    const all = await allPages((cursor) => priya.api.listMyItems({ query: { cursor } }));
    expect([...new Set(all.map(({ status }) => status))]).toEqual([
      'reserved',
      'available',
      'given',
    ]);
  });
});

test('a like can be repeated and removed, and shows on the item', async () => {
  const [item, sam] = [await (await world.parent()).list(), await world.parent()];
  await sam.api.likeItem(byId(item));
  await sam.api.likeItem(byId(item));
  expect((await sam.api.listLikedItems()).items).toMatchObject([{ id: item.id, liked: true }]);
  await sam.api.unlikeItem(byId(item));
  expect((await sam.api.getItem(byId(item))).liked).toBe(false);
  expect(await refusal(sam.api.likeItem(byId({ id: randomUUID() })))).toMatchObject({
    status: 404,
  });
});
