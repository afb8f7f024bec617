import { afterAll, beforeEach, expect, test } from 'vitest';
import { byId, type TestParent } from '../../../test/parents';
import { govUkRecall, startRecallsStandIn, type Fault } from '../../../test/recalls-stand-in';
import { startWorld } from '../../../test/world';
import { fetchRecalls } from '../../adapters/recalls-feed';
import { recallWorkers } from '.';

const pushchair = govUkRecall('Tuckaby Glide Pushchair');
const others = Array.from({ length: 3999 }, (_, n) => govUkRecall(`Maker${n} Rattle`));
const feed = await startRecallsStandIn([...others, pushchair]);
afterAll(feed.stop);
const world = await startWorld({ RECALLS_URL: feed.url });
await world.settle();
const pagesAtStart = [...feed.starts];

const syncWith = (RECALLS_TIMEOUT_MS = 30_000, RECALLS_URL: string | null = feed.url) => {
  const settings = {
    ...world.context.settings,
    RECALLS_TIMEOUT_MS,
    RECALLS_URL: RECALLS_URL ?? undefined,
  };
  return recallWorkers({ ...world.context, settings })['sync-recalls'].run({});
};
const stored = () => world.sql('SELECT * FROM recalls ORDER BY url');
const noticesOf = async ({ api }: TestParent) => (await api.listNotices({ query: {} })).items;
const recallsOf = async ({ api }: TestParent, item: { id: string }) =>
  (await api.getItem(byId(item))).recalls;

beforeEach(() => {
  feed.fault = null;
});

test('starting the server fetches every page, and schedules the next run', async () => {
  expect(pagesAtStart).toEqual([0, 1000, 2000, 3000]);
  expect(await stored()).toHaveLength(4000);
  expect(await world.sql(`SELECT FROM pgboss.schedule WHERE name = 'sync-recalls'`)).toHaveLength(
    1,
  );
});

test('without RECALLS_URL nothing is fetched', async () => {
  const before = feed.starts.length;
  await syncWith(1000, null);
  expect(feed.starts).toHaveLength(before);
});

test('giver and seeker see a recall, which follows edits, and the giver is told once', async () => {
  const [giver, seeker] = [await world.parent(), await world.parent()];
  const item = await giver.list('Tuckaby pram');
  const recalls = [
    { title: 'Tuckaby Glide Pushchair', url: `https://www.gov.uk${pushchair.link}` },
  ];
  expect(item.recalls).toEqual(recalls);
  expect(await recallsOf(seeker, item)).toEqual(recalls);

  const retitle = (title: string) => giver.api.editItem({ ...byId(item), body: { title } });
  expect((await retitle('Larkwell pram')).recalls).toEqual([]);
  expect((await retitle('Tuckaby buggy')).recalls).toEqual(recalls);
  expect(await noticesOf(giver)).toMatchObject([{ kind: 'recall', link: `/item/${item.id}` }]);
  expect(await noticesOf(seeker)).toEqual([]);

  await giver.api.deleteItem(byId(item));
  expect(await recallsOf(seeker, item)).toEqual([]);
});

test('a later recall reaches a listing, and whoever took one that was given', async () => {
  const [giver, taker] = [await world.parent(), await world.parent()];
  const [listed, given] = [await giver.list('Zimblo scooter'), await giver.list('Zimblo scooter')];
  const unrelated = await giver.list('Zimblo trike');
  const request = await taker.request(given);
  await giver.api.markGiven({ ...byId(given), body: { request_id: request.id } });

  feed.results.unshift(govUkRecall('Zimblo Kids Scooter'), govUkRecall('Zimblo Mini Scooter'));
  await syncWith();
  await syncWith();
  expect(await recallsOf(taker, listed)).toHaveLength(2);
  expect(await recallsOf(taker, unrelated)).toEqual([]);
  expect(await noticesOf(giver)).toMatchObject([{ item_id: listed.id }]);
  expect(await noticesOf(taker)).toMatchObject([{ item_id: given.id }]);
});

test('whoever took an item hears of its recall although its giver has been suspended', async () => {
  const [giver, taker] = [await world.parent(), await world.parent()];
  const item = await giver.list('Quillby high chair');
  const request = await taker.request(item);
  await giver.api.markGiven({ ...byId(item), body: { request_id: request.id } });
  await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', giver.id);

  feed.results.unshift(govUkRecall('Quillby High Chair'));
  await syncWith();
  expect(await noticesOf(taker)).toMatchObject([{ kind: 'recall', item_id: item.id }]);
});

test('deleting a given item ends no warning for whoever took it', async () => {
  const [giver, taker] = [await world.parent(), await world.parent()];
  feed.results.unshift(govUkRecall('Dapplo Stair Gate'));
  await syncWith();
  const item = await giver.list('Brindy stair gate', { description: 'And a Dapplo stair gate' });
  const request = await taker.request(item);
  await giver.api.markGiven({ ...byId(item), body: { request_id: request.id } });
  await giver.api.deleteItem(byId(item));
  expect(await recallsOf(taker, item)).toHaveLength(1);

  feed.results.unshift(govUkRecall('Brindy Stair Gate'));
  await syncWith();
  expect(await noticesOf(taker)).toMatchObject([
    { kind: 'recall', body: expect.stringContaining('Brindy Stair Gate') },
  ]);
  expect(await recallsOf(taker, item)).toHaveLength(2);
  expect(await recallsOf(await world.parent(), item)).toEqual([]);
});

test('a sweep reaches listings beyond its first batch', async () => {
  const item = await (await world.parent()).list('Wrenlow hoodie');
  await world.sql(
    `WITH claims AS (
       INSERT INTO item_claims SELECT gen_random_uuid(), $2 FROM generate_series(1, 600) RETURNING item_id
     )
     INSERT INTO items (id, owner_id, title, photo_paths, district_code, lat, lng, created_at, updated_at)
     SELECT item_id, owner_id, CASE WHEN item_id::text >= 'f' THEN title ELSE 'Coat' END,
       photo_paths, district_code, lat, lng, now(), now()
     FROM claims, items WHERE items.id = $1`,
    item.id,
    item.owner.id,
  );
  feed.results.unshift(govUkRecall('Wrenlow Hooded Top'));
  await syncWith();
  const missed = `SELECT FROM items WHERE title = 'Wrenlow hoodie' AND id NOT IN (SELECT item_id FROM item_recalls)`;
  expect(await world.sql(missed)).toEqual([]);
});

test('a corrected notice leaves the listings that it no longer names', async () => {
  const giver = await world.parent();
  const notice = govUkRecall('Fennimo Rattle');
  feed.results.unshift(notice);
  await syncWith();
  const item = await giver.list('Fennimo rattle');
  expect(item.recalls).toHaveLength(1);
  notice.title = 'Product Recall: Fennimo Teether';
  await syncWith();
  expect(await recallsOf(giver, item)).toEqual([]);
});

test.each<[Fault, RegExp]>([
  ['empty page', /ended after 1000/],
  [422, /answered 422/],
  [500, /answered 500/],
  ['not JSON', /JSON/],
  ['hang', /timeout/],
  ['hang in the body', /timeout/],
])('%s fails the sync and changes nothing', async (fault, reason) => {
  const before = await stored();
  feed.results.unshift(govUkRecall('Plinkett Xylophone'));
  feed.fault = fault;
  await expect(syncWith(String(fault).startsWith('hang') ? 500 : undefined)).rejects.toThrow(
    reason,
  );
  expect(await stored()).toEqual(before);
});

test('an empty list removes nothing', async () => {
  const before = await stored();
  feed.results = [];
  await syncWith();
  expect(await stored()).toEqual(before);
});

test('only links to GOV.UK are kept, and an odd notice costs no others', async () => {
  const links = [
    'https://example.com/recall',
    '//example.com/recall',
    '/\\example.com',
    'https://www.gov.uk.example.com/',
    'https://www.gov.uk@example.com/',
    'http://www.gov.uk/recall',
    'javascript:alert(1)',
  ];
  feed.results = [...links.map((link) => ({ ...pushchair, link })), null, { title: 7 }, pushchair];
  const kept = await fetchRecalls(feed.url, 30_000);
  expect(kept.map(({ url }) => url)).toEqual([`https://www.gov.uk${pushchair.link}`]);
});
