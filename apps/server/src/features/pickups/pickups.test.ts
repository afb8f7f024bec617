import { randomUUID } from 'node:crypto';
import { ukTimeLabel } from '@hand-me-down/contract';
import { describe, expect, test } from 'vitest';
import { byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY, HOUR, shifted } from '../../adapters/clock';
import { sendPickupReminders } from './reminders';

const world = await startWorld();

type Chat = { conversation_id: string };
const inChat = (chat: Chat) => ({ params: { id: chat.conversation_id } });
const on = (chat: Chat, { id }: { id: string }) => ({ ...inChat(chat), body: { id } });
const hoursAhead = (hours: number) =>
  shifted(world.context.clock.now(), hours * HOUR).toISOString();
const propose = ({ api }: TestParent, chat: Chat, at = hoursAhead(24), id: string = randomUUID()) =>
  api.proposePickup({ ...inChat(chat), body: { id, at, method: 'collection' } });
const statusOf = async ({ id }: { id: string }) =>
  (await world.sql('SELECT status FROM pickups WHERE id = $1', id))[0]?.status;
const noticesOf = async ({ api }: TestParent) => (await api.listNotices()).items;

async function requested(sam?: TestParent) {
  const priya = await world.parent('Priya');
  sam ??= await world.parent('Sam');
  const item = await priya.list();
  return { priya, sam, item, chat: await sam.request(item) };
}

async function agreed(requester?: TestParent) {
  const scene = await requested(requester);
  const pickup = await propose(scene.priya, scene.chat);
  await scene.sam.api.acceptPickup(on(scene.chat, pickup));
  return { ...scene, pickup };
}

describe('arranging', () => {
  test('takes one parent’s proposal and the other’s acceptance, which reserves the item', async () => {
    const { priya, sam, item, chat } = await requested();
    const pickup = await propose(sam, chat);
    expect(await propose(sam, chat, pickup.at, pickup.id)).toEqual(pickup);
    expect(await refusal(sam.api.acceptPickup(on(chat, pickup)))).toMatchObject({ status: 403 });
    await priya.api.acceptPickup(on(chat, pickup));
    await priya.api.acceptPickup(on(chat, pickup));

    expect(await sam.api.getHandOver(inChat(chat))).toMatchObject({
      agreed: { id: pickup.id },
      proposed: null,
    });
    expect((await sam.api.getItem(byId(item))).reserved_for_me).toBe(true);
    expect((await sam.messages(chat)).map(({ body }) => body).slice(1)).toEqual([
      `Proposed collection on ${ukTimeLabel(pickup.at)}`,
      'This item was reserved',
      `Agreed collection on ${ukTimeLabel(pickup.at)}`,
    ]);
  });

  test('keeps the agreed time until a new one is accepted, and only the latest can be', async () => {
    const { priya, sam, chat, pickup } = await agreed();
    const [first, second] = [await propose(sam, chat), await propose(sam, chat, hoursAhead(48))];
    expect(await refusal(priya.api.acceptPickup(on(chat, first)))).toMatchObject({ status: 409 });
    expect((await priya.api.getHandOver(inChat(chat))).agreed?.id).toBe(pickup.id);
    await priya.api.acceptPickup(on(chat, second));
    expect([await statusOf(pickup), await statusOf(second)]).toEqual(['replaced', 'agreed']);
  });

  test('refuses the past, the far future, and an item that is promised elsewhere', async () => {
    const { priya, sam, item, chat } = await requested();
    for (const at of [hoursAhead(-1), hoursAhead(24 * 91)]) {
      expect(await refusal(propose(sam, chat, at))).toMatchObject({ status: 400 });
    }
    const pickup = await propose(priya, chat);
    await priya.api.chooseRequest(byId(await (await world.parent()).request(item)));
    expect(await refusal(sam.api.acceptPickup(on(chat, pickup)))).toMatchObject({ status: 409 });
    expect(await refusal(propose(sam, chat))).toMatchObject({ status: 409 });
  });
});

type Scene = Awaited<ReturnType<typeof agreed>>;
const suspend = ({ id }: TestParent) =>
  world.sql('UPDATE profiles SET suspended = true WHERE id = $1', id);

test.each<[string, 'priya' | 'sam', (scene: Scene) => Promise<unknown>]>([
  ['cancelling it', 'priya', ({ sam, chat, pickup }) => sam.api.cancelPickup(on(chat, pickup))],
  ['un-reserving', 'sam', ({ priya, chat }) => priya.api.unreserveRequest(byId(chat))],
  ['withdrawing', 'priya', ({ sam, chat }) => sam.api.withdrawRequest(byId(chat))],
  ['deleting the item', 'sam', ({ priya, item }) => priya.api.deleteItem(byId(item))],
  ['a block', 'sam', ({ priya, sam }) => priya.api.blockUser(byId(sam))],
  ['the owner’s suspension', 'sam', ({ priya }) => suspend(priya)],
  ['the requester’s suspension', 'priya', ({ sam }) => suspend(sam)],
  ['deleting an account', 'sam', ({ priya }) => priya.api.deleteMe()],
])('%s cancels the pickup and tells %s', async (_, told, end) => {
  const scene = await agreed();
  await world.settle();
  const phone = await scene[told].connect();
  await end(scene);

  expect((await scene[told].api.getHandOver(inChat(scene.chat))).agreed).toBeNull();
  expect(await statusOf(scene.pickup)).not.toBe('agreed');
  await world.settle();
  await phone.flush();
  expect(
    phone.ofType('notification').filter(({ kind }) => kind === 'pickup_cancelled'),
  ).toHaveLength(1);
});

test('both are reminded, and then the owner is asked, once however often the job runs', async () => {
  const { priya, sam, chat, pickup } = await agreed();
  const cancelled = await agreed();
  await cancelled.sam.api.cancelPickup(on(cancelled.chat, cancelled.pickup));
  const after = async (hours: number) => {
    world.travel(hours * HOUR);
    await Promise.all([sendPickupReminders(world.context), sendPickupReminders(world.context)]);
    return Promise.all(
      [priya, sam, cancelled.sam].map(async (parent) =>
        (await noticesOf(parent)).map(({ body }) => body),
      ),
    );
  };

  const reminder = `Reminder: collection on ${ukTimeLabel(pickup.at)}`;
  expect(await after(21)).toEqual([[], [], []]);
  expect(await after(2)).toEqual([[reminder], [reminder], []]);
  expect(await after(3)).toEqual([['Was it collected?', reminder], [reminder], []]);
  expect((await noticesOf(priya))[0].link).toBe(`/chat/${chat.conversation_id}`);

  await priya.api.cancelPickup(on(chat, pickup));
  expect(await noticesOf(sam)).toEqual([]);
});

describe('not turning up', () => {
  test('is the owner’s to record after the time, and passes the item to the next parent', async () => {
    const [chloe, dev] = [await world.parent(), await world.parent()];
    const { priya, sam, item, chat } = await requested();
    const chloes = await chloe.request(item);
    await dev.request(item);
    const pickup = await propose(priya, chat);
    await sam.api.acceptPickup(on(chat, pickup));
    const record = ({ api }: TestParent) => api.recordMissedPickup(on(chat, pickup));

    expect(await refusal(record(priya))).toMatchObject({ status: 409 });
    world.travel(25 * HOUR);
    expect(await refusal(record(sam))).toMatchObject({ status: 403 });
    expect(await refusal(sam.api.cancelPickup(on(chat, pickup)))).toMatchObject({ status: 409 });
    await record(priya);
    await record(priya);
    expect((await priya.api.getItem(byId(item))).reserved_for).toBe(chloe.id);
    expect((await chloe.chat(chloes)).last_message).toMatchObject({ kind: 'chosen', seq: 2 });
    expect(await sam.chat(chat)).toMatchObject({
      request: { status: 'declined' },
      last_message: { kind: 'pickup_missed' },
    });
  });

  test('needs a time that both agreed', async () => {
    const { priya, chat } = await requested();
    const pickup = await propose(priya, chat);
    world.travel(25 * HOUR);
    expect(await refusal(priya.api.recordMissedPickup(on(chat, pickup)))).toMatchObject({
      status: 409,
    });
  });

  test('shows only from a second giver, for 90 days, and that parent is told', async () => {
    const sam = await world.parent();
    const watcher = await requested(sam);
    const shown = async () =>
      (await watcher.priya.api.listItemRequests(byId(watcher.item))).items[0].missed_pickups;

    for (const expected of [0, 2]) {
      const { priya, chat, pickup } = await agreed(sam);
      world.travel(25 * HOUR);
      await priya.api.recordMissedPickup(on(chat, pickup));
      expect(await shown()).toBe(expected);
      expect((await noticesOf(sam)).filter(({ kind }) => kind === 'missed_pickups')).toHaveLength(
        expected / 2,
      );
    }
    world.travel(89 * DAY);
    expect(await shown()).toBe(0);
  });
});

test('linked requests share one choice, one pickup and one “All collected”', async () => {
  const { priya, sam, item, chat } = await requested();
  const [pram, cot, taken] = [
    await priya.list('Pram'),
    await priya.list('Cot'),
    await priya.list('Taken'),
  ];
  const [prams, cots] = [await sam.request(pram), await sam.request(cot), await sam.request(taken)];
  await priya.api.chooseRequest(byId(await (await world.parent()).request(taken)));

  await priya.api.chooseRequest({ ...byId(chat), body: { with_linked: true } });
  const pickup = await propose(priya, cots);
  await sam.api.acceptPickup(on(prams, pickup));
  await sam.api.withdrawRequest(byId(cots));
  expect(await sam.api.getHandOver(inChat(chat))).toMatchObject({
    agreed: { id: pickup.id },
    linked: [
      { item: { title: 'Pram' }, request: { status: 'chosen' } },
      { item: { title: 'Taken' }, request: { status: 'open' } },
    ],
  });

  expect(await refusal(sam.api.markAllCollected(inChat(chat)))).toMatchObject({ status: 403 });
  await priya.api.markAllCollected(inChat(chat));
  await priya.api.markAllCollected(inChat(chat));
  const statuses = await Promise.all(
    [item, pram, cot, taken].map(async (one) => (await priya.api.getItem(byId(one))).status),
  );
  expect([...statuses, await statusOf(pickup)]).toEqual([
    'given',
    'given',
    'available',
    'reserved',
    'collected',
  ]);

  const [{ given_count, received_count }] = (await priya.api.listItemRequests(byId(taken))).items;
  expect([given_count, received_count]).toEqual([0, 2]);
});

test('a joint hand-over leaves unread only its own chat, and words that nobody saw', async () => {
  const { priya, sam, chat } = await requested();
  const prams = await sam.request(await priya.list('Pram'), 'This too, please');
  const cots = await sam.request(await priya.list('Cot'));
  await priya.api.chooseRequest({ ...byId(chat), body: { with_linked: true } });
  await priya.api.sendMessage({
    ...inChat(cots),
    body: { id: randomUUID(), body: 'The screws are taped underneath' },
  });
  await priya.api.markAllCollected(inChat(chat));

  const unreadBy = ({ api }: typeof sam) =>
    Promise.all(
      [chat, prams, cots].map(async (one) => (await api.getConversation(inChat(one))).unread_count),
    );
  expect(await unreadBy(sam)).toEqual([2, 0, 2]);
  expect(await unreadBy(priya)).toEqual([1, 0, 0]);
});

test('“Needs your answer” follows whose turn it is', async () => {
  const { priya, sam, chat } = await requested();
  const turns = () =>
    Promise.all(
      [priya, sam].map(
        async ({ api }) =>
          (await api.listConversations({ query: { filter: 'needs_answer' } })).items.length,
      ),
    );

  expect(await turns()).toEqual([1, 0]);
  const pickup = await propose(priya, chat);
  expect(await turns()).toEqual([0, 1]);
  await sam.api.acceptPickup(on(chat, pickup));
  await sam.say(chat, 'See you then');
  expect(await turns()).toEqual([0, 0]);
  world.travel(25 * HOUR);
  expect(await turns()).toEqual([1, 0]);
  await priya.api.markAllCollected(inChat(chat));
  expect(await turns()).toEqual([0, 0]);
});
