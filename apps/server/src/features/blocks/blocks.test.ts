import { describe, expect, test } from 'vitest';
import { byId } from '../../../test/parents';
import { onPostgres } from '../../../test/storage';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

/** Each has reserved something for the other. */
async function neighbours() {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  const [hers, his] = [await priya.list(), await sam.list()];
  const [hisRequest, herRequest] = [await sam.request(hers), await priya.request(his)];
  await priya.api.chooseRequest(byId(hisRequest));
  await sam.api.chooseRequest(byId(herRequest));
  await world.settle();
  return { priya, sam, hers, his, hisRequest, herRequest };
}

describe('a block', () => {
  test('ends requests and reservations both ways, without saying why', async () => {
    const { priya, sam, hers, his, hisRequest, herRequest } = await neighbours();
    await priya.api.blockUser(byId(sam));
    await priya.api.blockUser(byId(sam));

    expect((await priya.api.getItem(byId(hers))).status).toBe('available');
    expect((await sam.api.getItem(byId(his))).status).toBe('available');
    const samSees = [await sam.chat(hisRequest), await sam.chat(herRequest)];
    expect(samSees).toMatchObject([
      { request: { status: 'declined' }, read_only: true, blocked_by_me: false },
      { request: { status: 'withdrawn' }, read_only: true, last_message: { seq: 3 } },
    ]);
    expect((await refusal(sam.say(hisRequest, 'Why?'))).message).not.toMatch(/block/i);
    expect((await sam.api.listBlockedUsers()).items).toEqual([]);
    expect(await priya.chat(hisRequest)).toMatchObject({ read_only: true, blocked_by_me: true });
    expect((await priya.api.countUnread()).unread_count).toBe(0);
  });

  test('hides each one’s listings from the other, and from nobody else', async () => {
    const { priya, sam, hers, his } = await neighbours();
    await sam.api.likeItem(byId(hers));
    await priya.api.blockUser(byId(sam));

    for (const [viewer, item, visible] of [
      [sam, hers, false],
      [priya, his, false],
      [await world.parent(), hers, true],
    ] as const) {
      const { items } = await viewer.api.searchItems();
      expect(items.some(({ id }) => id === item.id)).toBe(visible);
    }
    expect((await sam.api.listLikedItems()).items).toMatchObject([
      { status: 'deleted', title: '' },
    ]);
  });

  test('lets nothing through to either socket afterwards', async () => {
    const { priya, sam, hers, hisRequest } = await neighbours();
    const phones = [await priya.connect(), await sam.connect()];
    await priya.api.blockUser(byId(sam));
    await world.settle();
    for (const phone of phones) {
      await phone.flush();
      expect(phone.ofType('notification')).toEqual([]);
      phone.frames.length = 0;
    }

    for (const parent of [priya, sam]) {
      expect(await refusal(parent.say(hisRequest, 'Hello'))).toMatchObject({ status: 409 });
      await parent.api.markRead({ params: { id: hisRequest.conversation_id }, body: { seq: 9 } });
    }
    await priya.api.chooseRequest(byId(await (await world.parent()).request(hers)));
    await priya.api.markGiven(byId(hers));
    await world.settle();
    for (const phone of phones) {
      await phone.flush();
      expect(JSON.stringify(phone.frames)).not.toContain(hisRequest.conversation_id);
    }
  });

  test('is undone only by whoever made it', async () => {
    const { priya, sam, hisRequest } = await neighbours();
    await priya.api.blockUser(byId(sam));
    expect((await priya.api.listBlockedUsers()).items).toMatchObject([
      { id: sam.id, display_name: 'Sam' },
    ]);

    await sam.api.unblockUser(byId(priya));
    expect((await sam.chat(hisRequest)).read_only).toBe(true);
    await priya.api.unblockUser(byId(sam));
    expect((await sam.say(hisRequest, 'Hello again')).kind).toBe('text');
  });

  test('of oneself, or of nobody, is refused', async () => {
    const sam = await world.parent();
    expect(await refusal(sam.api.blockUser(byId(sam)))).toMatchObject({ status: 403 });
    expect(await refusal(sam.api.blockUser(byId({ id: crypto.randomUUID() })))).toMatchObject({
      status: 404,
    });
  });

  test.runIf(onPostgres)('leaves no request that raced it', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    for (let round = 0; round < 15; round++) {
      const item = await priya.list();
      await Promise.allSettled([sam.request(item), priya.api.blockUser(byId(sam))]);
      expect((await priya.api.getItem(byId(item))).request_count).toBe(0);
      await priya.api.unblockUser(byId(sam));
    }
  });
});

test('a blocked giver cannot follow a parent’s moves through an old request', async () => {
  const { priya, sam, his } = await neighbours();
  const asked = async () => (await sam.api.listItemRequests(byId(his))).items;
  expect(await asked()).toMatchObject([{ distance_miles: 0 }]);

  await priya.api.blockUser(byId(sam));
  await priya.api.updateMe({ body: { district_code: 'M1' } });
  expect(await asked()).toMatchObject([{ status: 'withdrawn', distance_miles: null }]);
});
