import { randomUUID } from 'node:crypto';
import { limits, type Body } from '@hand-me-down/contract';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { announceListing } from '../announcements';
import { refileAlerts } from './store';

const world = await startWorld();
let priya: TestParent;
let sam: TestParent;

beforeEach(async () => {
  await world.sql(`UPDATE items SET status = 'given' WHERE status = 'available'`);
  [priya, sam] = await Promise.all([world.parent('Priya'), world.parent('Sam')]);
});

const save = (parent: TestParent, search: Omit<Body<'saveAlert'>, 'id'>) =>
  parent.api.saveAlert({ body: { id: randomUUID(), ...search } });

async function heardBy(parent: TestParent) {
  await world.settle();
  const { items } = await parent.api.listNotices();
  return items.flatMap(({ kind, body }) => (kind === 'alert' ? body.split(' · ')[0] : [])).sort();
}

test('a match arrives as one frame with the item’s id, however many alerts it matches', async () => {
  await save(sam, { query: 'scooter', radius_miles: 10 });
  await save(sam, { query: 'red' });
  await save(sam, {});
  const phone = await sam.connect();
  const item = await priya.list('Red scooter');
  await world.settle();
  await announceListing(world.context, { itemId: item.id, at: new Date().toISOString() });
  await world.settle();
  await phone.flush();
  expect(phone.ofType('notification')).toMatchObject([
    { kind: 'alert', item_id: item.id, link: `/item/${item.id}`, body: 'Red scooter · <1 mi' },
  ]);
});

test('never for one’s own listing, a blocked parent’s, or one that came first', async () => {
  const [blocked, blocking] = [await world.parent(), await world.parent()];
  await sam.api.blockUser(byId(blocked));
  await blocking.api.blockUser(byId(sam));
  const earlier = await priya.list('Earlier scooter');
  await save(sam, { query: 'scooter' });
  await announceListing(world.context, { itemId: earlier.id, at: earlier.created_at });
  for (const parent of [sam, blocked, blocking]) await parent.list('Unseen scooter');
  await priya.list('Blue scooter');
  await world.settle();
  expect(await world.sql('SELECT body FROM notices WHERE user_id = $1', sam.id)).toEqual([
    { body: 'Blue scooter · <1 mi' },
  ]);
});

test.each([
  ['scoter', ['Red scooter'], ['Toy boat']],
  ['scoo', ['Red scooter'], ['School bag']],
  ['buggy', ['Pushchair'], ['Bug hotel']],
  ['cot', ['Travel cot'], ['Cotton vests']],
  ['zorblta', ['Zorblat game'], ['Zebra game']],
  ['coat age 3', ['Coat 3-4y'], ['Coat 6-9 months', 'Coat']],
])('“%s”, saved when nothing is listed, hears of %j and not %j', async (query, finds, others) => {
  await save(sam, { query, radius_miles: 5 });
  for (const title of [...others, ...finds]) await priya.list(title);
  expect(await heardBy(sam)).toEqual(finds);
});

test('a relisted item reaches only parents who have not heard of it', async () => {
  await save(sam, { query: 'slide' });
  const item = await priya.list('Garden slide');
  await world.settle();
  await world.sql(`UPDATE items SET status = 'paused' WHERE id = $1`, item.id);
  const chloe = await world.parent();
  await save(chloe, { query: 'slide' });
  await priya.api.relistItem(byId(item));
  expect([await heardBy(sam), await heardBy(chloe)]).toEqual([['Garden slide'], ['Garden slide']]);
});

test('alerts are listed, deleted, repeatable, and capped even in parallel', async () => {
  const body = { id: randomUUID(), query: 'pram', radius_miles: 5 };
  const alert = await sam.api.saveAlert({ body });
  expect(alert.search).toEqual({ query: 'pram', radius_miles: 5, from_district: 'LS6' });
  await Promise.allSettled(
    Array.from({ length: limits.alerts + 3 }, () => save(sam, { query: 'cot' })),
  );
  expect((await sam.api.listAlerts()).items).toHaveLength(limits.alerts);
  expect(await refusal(save(sam, {}))).toMatchObject({ status: 409, code: 'alert_limit' });
  expect(await sam.api.saveAlert({ body })).toEqual(alert);

  await sam.api.deleteAlert(byId(alert));
  await priya.list('Pram');
  expect(await heardBy(sam)).toEqual([]);
});

test('a search that cannot be run cannot be saved', async () => {
  const homeless = await world.parent('New', null);
  const attempts = [
    () => save(sam, { age_from: 36, age_to: 12 }),
    () => save(sam, { query: 'red '.repeat(17) }),
    () => save(sam, { query: 'coat', grows: true }),
    () => save(homeless, {}),
  ];
  for (const attempt of attempts) expect(await refusal(attempt())).toMatchObject({ status: 400 });
  expect((await sam.api.listAlerts()).items).toEqual([]);
});

test('alerts made with an older vocabulary are filed again', async () => {
  const { id } = await save(sam, { query: 'buggy' });
  await world.sql(`DELETE FROM alert_keys WHERE alert_id = $1 AND word NOT LIKE 'bugg%'`, id);
  await world.sql(`UPDATE alerts SET vocabulary = 'before synonyms' WHERE id = $1`, id);
  await refileAlerts(world.context);
  await priya.list('Pushchair');
  expect(await heardBy(sam)).toEqual(['Pushchair']);
});

test('alerts are exported, and go with the account', async () => {
  const { id } = await save(sam, { query: 'pram' });
  const files = unzipSync(await (await sam.api.exportMe()).bytes());
  expect(JSON.parse(strFromU8(files['alerts.json']))).toMatchObject([
    { filters: { query: 'pram' } },
  ]);
  await sam.api.deleteMe();
  expect(await world.sql('SELECT FROM alert_keys WHERE alert_id = $1', id)).toEqual([]);
});

test('a growing alert moves on to the next size, and a fixed one stays', async () => {
  const chloe = await world.parent();
  await save(sam, { query: 'sleepsuits 0-3 months', grows: true });
  await save(chloe, { query: 'sleepsuits', age_from: 0, age_to: 3 });
  await priya.list('Early sleepsuits 3-6 months');
  expect(await heardBy(sam)).toEqual([]);

  for (let month = 0; month < 4; month++) {
    world.travel(24 * DAY);
    for (const parent of [sam, chloe, priya]) await parent.api.getMe();
  }
  for (const size of ['0-3', '3-6', '6-9']) await priya.list(`Sleepsuits ${size} months`);
  expect(await heardBy(sam)).toEqual(['Sleepsuits 3-6 months']);
  expect(await heardBy(chloe)).toEqual(['Sleepsuits 0-3 months']);
  expect((await sam.api.listAlerts()).items).toMatchObject([
    { grows: true, search: { query: 'sleepsuits', age_from: 3, age_to: 6 } },
  ]);
});
