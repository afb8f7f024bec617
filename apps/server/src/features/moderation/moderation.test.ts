import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { byId, PASSWORD } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

const hide = ({ id }: { id: string }) =>
  world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, id);
const suspend = ({ id }: { id: string }, suspended = true) =>
  world.sql('UPDATE profiles SET suspended = $2 WHERE id = $1', id, suspended);

async function reservation() {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  const [item, other] = [await priya.list(), await priya.list('Pram')];
  const request = await sam.request(item);
  await sam.api.likeItem(byId(item));
  await priya.api.chooseRequest(byId(request));
  await world.settle();
  return { priya, sam, item, other, request };
}

describe.each([
  ['hiding an item', ({ item }) => hide(item)],
  ['suspending its owner', ({ priya }) => suspend(priya)],
])('%s with a bare UPDATE', (_, moderate) => {
  test('takes it from everyone else on their next call, and releases it', async () => {
    const scene = await reservation();
    const { priya, sam, item, request } = scene;
    await moderate(scene);

    const gone = { status: 'deleted', title: '', thumbnail_path: null };
    expect(await sam.chat(request)).toMatchObject({
      item: gone,
      request: { status: 'open' },
      last_message: { kind: 'unreserved', sender_id: null },
    });
    expect((await sam.api.listLikedItems()).items).toMatchObject([gone]);
    expect((await sam.api.searchItems()).items.map(({ id }) => id)).not.toContain(item.id);
    expect(await refusal(sam.api.getItem(byId(item)))).toMatchObject({ status: 404 });
    expect(await refusal((await world.parent()).request(item))).toMatchObject({ status: 404 });
    expect((await world.media(item.thumbnail_path)).status).toBe(404);
    expect((await sam.api.listConversations({ query: { filter: 'my_requests' } })).items).toEqual(
      [],
    );
    expect(await priya.api.getItem(byId(item))).toMatchObject({
      title: item.title,
      reserved_for: null,
    });
  });

  test('tells the chosen parent, even if nobody makes a call', async () => {
    const scene = await reservation();
    const phone = await scene.sam.connect();
    await moderate(scene);
    const notification = await vi.waitUntil(() => phone.ofType('notification')[0], {
      timeout: 20_000,
    });
    expect(notification).toMatchObject({ title: 'Item removed', kind: 'unreserved' });
  });
});

test('a hidden item stays hidden, whatever its owner does', async () => {
  const { priya, item, request } = await reservation();
  await hide(item);
  for (const call of [
    () => priya.api.editItem({ ...byId(item), body: { title: 'Fine now' } }),
    () => priya.api.chooseRequest(byId(request)),
    () => priya.api.markGiven(byId(item)),
  ]) {
    expect(await refusal(call())).toMatchObject({ status: 409 });
  }
  expect((await priya.api.getItem(byId(item))).status).toBe('hidden');
});

test('hiding everything of one parent’s leaves given and deleted things settled', async () => {
  const { priya, sam, item, other, request } = await reservation();
  await priya.api.markGiven(byId(item));
  await priya.api.deleteItem(byId(other));
  await world.sql(`UPDATE items SET status = 'hidden' WHERE owner_id = $1`, priya.id);
  expect((await sam.chat(request)).request.status).toBe('chosen');
  expect((await priya.api.getItem(byId(other))).status).toBe('deleted');
});

test('a suspended parent loses their reservation, can sign in, and cannot write', async () => {
  const { priya, sam, item, request } = await reservation();
  await suspend(sam);

  expect((await priya.api.getItem(byId(item))).status).toBe('available');
  expect(await refusal(priya.api.chooseRequest(byId(request)))).toMatchObject({ status: 409 });
  const { profile } = await world.api.signIn({ body: { email: sam.email, password: PASSWORD } });
  expect(profile.suspended).toBe(true);
  expect(await refusal(sam.say(request, 'Hello'))).toMatchObject({
    status: 403,
    message: 'Account restricted – contact support',
  });

  await suspend(sam, false);
  expect((await sam.say(request, 'Hello')).body).toBe('Hello');
});

test('deleting a hidden item does not bring its title back', async () => {
  const watcher = await world.parent();
  await watcher.api.saveAlert({ body: { id: randomUUID(), query: 'scooter' } });
  const { priya, sam, item, request } = await reservation();
  expect((await watcher.api.listNotices()).items).toMatchObject([{ item_id: item.id }]);
  await hide(item);
  await priya.api.deleteItem(byId(item));

  expect((await watcher.api.listNotices()).items).toEqual([]);
  expect((await sam.chat(request)).item).toMatchObject({ status: 'deleted', title: '' });
  expect((await sam.api.listLikedItems()).items).toMatchObject([{ title: '' }]);
});

const restore = ({ id }: { id: string }, status = 'available') =>
  world.sql('UPDATE items SET status = $2 WHERE id = $1', id, status);

test.each([
  ['restoring an item', ({ item }) => hide(item), ({ item }) => restore(item)],
  ['reinstating its owner', ({ priya }) => suspend(priya), ({ priya }) => suspend(priya, false)],
])('%s never takes a requester over the limit', async (_, moderate, undo) => {
  const scene = await reservation();
  const { sam, item, request } = scene;
  const [ana, giver] = [await world.parent('Ana'), await world.parent()];
  await scene.priya.api.unreserveRequest(byId(request));
  const anas = await ana.request(item);
  await moderate(scene);
  for (let n = 0; n < 10; n++) await sam.request(await giver.list());

  await undo(scene);
  const open = await sam.api.listConversations({ query: { filter: 'my_requests' } });
  expect(open.items).toHaveLength(10);
  expect(await sam.chat(request)).toMatchObject({
    request: { status: 'lapsed' },
    last_message: { kind: 'displaced' },
  });
  expect((await ana.chat(anas)).request.status).toBe('open');
});

test('an item that is restored as paused closes its requests, so relisting revives none', async () => {
  const { sam, item, request } = await reservation();
  await hide(item);
  await sam.api.getMe();
  await restore(item, 'paused');
  expect((await sam.chat(request)).request.status).toBe('lapsed');
});
