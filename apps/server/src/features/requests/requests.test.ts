import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { allPages, byId, parentAt } from '../../../test/parents';
import { onPostgres } from '../../../test/storage';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();
const secondUrl = await world.secondUrl();

async function twoRequests() {
  const [priya, sam, chloe] = await Promise.all([
    world.parent('Priya'),
    world.parent('Sam'),
    world.parent('Chloe', 'BD1'),
  ]);
  const item = await priya.list();
  const sams = await sam.request(item, 'My son would love this');
  const chloes = await chloe.request(item);
  return { priya, sam, chloe, item, sams, chloes };
}

const kinds = (messages: { kind: string }[]) => messages.map(({ kind }) => kind);

describe('requesting', () => {
  test('opens a chat for both parents, with the note', async () => {
    const { priya, sam, sams } = await twoRequests();
    expect(await priya.chat(sams)).toMatchObject({
      role: 'owner',
      other: { id: sam.id, display_name: 'Sam' },
      request: { status: 'open' },
      last_message: { kind: 'text', body: 'My son would love this', seq: 2 },
      unread_count: 2,
    });
    expect(await sam.chat(sams)).toMatchObject({ role: 'requester', unread_count: 0 });
  });

  test('shows the owner everyone who asked, with note and distance', async () => {
    const { priya, item } = await twoRequests();
    const requests = await allPages((cursor) =>
      priya.api.listItemRequests({ ...byId(item), query: { cursor, limit: 1 } }),
    );
    expect(requests).toMatchObject([
      { requester: { display_name: 'Sam' }, note: 'My son would love this', distance_miles: 0 },
      { requester: { display_name: 'Chloe' }, note: null, distance_miles: 8 },
    ]);
    expect((await priya.api.getItem(byId(item))).request_count).toBe(2);
  });

  test('is refused for one’s own item, and for a note over 300 characters', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const item = await priya.list();
    expect(await refusal(priya.request(item))).toMatchObject({ status: 403 });
    expect(await refusal(sam.request(item, 'x'.repeat(301)))).toMatchObject({ status: 400 });
    expect((await sam.request(item, '🛴'.repeat(300))).status).toBe('open');
  });

  test('again returns the first request in any state, and adds nothing', async () => {
    const { priya, sam, item, sams } = await twoRequests();
    expect(await sam.request(item, 'Again')).toEqual(sams);
    await priya.api.declineRequest(byId(sams));
    expect(await sam.request(item)).toEqual({ ...sams, status: 'declined' });
    expect(kinds(await sam.messages(sams))).toEqual(['requested', 'text', 'declined']);
  });
});

describe('choosing', () => {
  test('reserves the item, leaves other requests open and hides for whom', async () => {
    const { priya, sam, chloe, item, sams } = await twoRequests();
    await priya.api.chooseRequest(byId(sams));

    expect(await priya.api.getItem(byId(item))).toMatchObject({ reserved_for: sam.id });
    expect(await sam.api.getItem(byId(item))).toMatchObject({ reserved_for_me: true });
    const chloeSees = await chloe.api.getItem(byId(item));
    expect(chloeSees).toMatchObject({ status: 'reserved', my_request: { status: 'open' } });
    expect(JSON.stringify(chloeSees)).not.toContain(sam.id);
    expect(await refusal((await world.parent()).request(item))).toMatchObject({ status: 409 });
  });

  test('twice tells the parent once, and a second parent is refused', async () => {
    const { priya, sam, sams, chloes } = await twoRequests();
    await priya.api.chooseRequest(byId(sams));
    await priya.api.chooseRequest(byId(sams));
    expect(kinds(await sam.messages(sams))).toEqual(['requested', 'text', 'chosen']);
    expect(await refusal(priya.api.chooseRequest(byId(chloes)))).toMatchObject({
      status: 409,
      message: 'This item is reserved for another parent',
    });
  });

  test('belongs to the owner, as withdrawing belongs to the requester', async () => {
    const { priya, sam, item, sams } = await twoRequests();
    for (const call of [sam.api.chooseRequest, sam.api.unreserveRequest, sam.api.declineRequest]) {
      expect(await refusal(call(byId(sams)))).toMatchObject({ status: 403 });
    }
    expect(await refusal(sam.api.markGiven(byId(item)))).toMatchObject({ status: 404 });
    expect(await refusal(priya.api.withdrawRequest(byId(sams)))).toMatchObject({ status: 403 });
  });

  test.each([
    ['unreserveRequest', 'priya', 'open'],
    ['declineRequest', 'priya', 'declined'],
    ['withdrawRequest', 'sam', 'withdrawn'],
  ] as const)('is undone by %s, which frees the item', async (action, actor, status) => {
    const scene = await twoRequests();
    await scene.priya.api.chooseRequest(byId(scene.sams));
    expect(await scene[actor].api[action](byId(scene.sams))).toMatchObject({ status });
    expect(await scene.priya.api.getItem(byId(scene.item))).toMatchObject({
      status: 'available',
      reserved_for: null,
    });
  });
});

test('a withdrawn request can be reopened, and a declined one cannot', async () => {
  const { priya, sam, sams } = await twoRequests();
  await sam.api.withdrawRequest(byId(sams));
  expect(await refusal(priya.api.chooseRequest(byId(sams)))).toMatchObject({ status: 409 });
  expect(await sam.api.reopenRequest(byId(sams))).toMatchObject({ status: 'open' });
  await priya.api.declineRequest(byId(sams));
  expect(await refusal(sam.api.reopenRequest(byId(sams)))).toMatchObject({ status: 409 });
});

describe('marking given', () => {
  test('keeps the recipient chosen, declines the rest once, and leaves the chats open', async () => {
    const { priya, sam, chloe, item, sams, chloes } = await twoRequests();
    await priya.api.chooseRequest(byId(sams));
    await priya.api.markGiven(byId(item));
    expect(await priya.api.markGiven(byId(item))).toMatchObject({ status: 'given' });

    expect((await sam.chat(sams)).request.status).toBe('chosen');
    expect((await chloe.chat(chloes)).request.status).toBe('declined');
    expect(kinds(await chloe.messages(chloes))).toEqual(['requested', 'given_elsewhere']);
    expect(await refusal(sam.api.withdrawRequest(byId(sams)))).toMatchObject({ status: 409 });
    expect(await sam.say(sams, 'Thank you!')).toMatchObject({ seq: 5 });
  });

  test('can name another requester than the chosen one', async () => {
    const { priya, sam, chloe, item, sams, chloes } = await twoRequests();
    await priya.api.chooseRequest(byId(sams));
    const given = await priya.api.markGiven({ ...byId(item), body: { request_id: chloes.id } });
    expect(given).toMatchObject({ status: 'given', reserved_for: chloe.id });
    expect((await sam.chat(sams)).request.status).toBe('declined');
  });

  test('to someone else declines everyone', async () => {
    const { priya, item } = await twoRequests();
    await priya.api.markGiven({ ...byId(item), body: { request_id: null } });
    const { items } = await priya.api.listItemRequests(byId(item));
    expect(items.map(({ status }) => status)).toEqual(['declined', 'declined']);
  });

  test('refuses a withdrawn or unknown request', async () => {
    const { priya, sam, item, sams } = await twoRequests();
    const give = (request_id: string | null) =>
      priya.api.markGiven({ ...byId(item), body: { request_id } });
    await sam.api.withdrawRequest(byId(sams));
    expect(await refusal(give(sams.id))).toMatchObject({ status: 409 });
    expect(await refusal(give(randomUUID()))).toMatchObject({ status: 404 });
  });
});

describe('the limit of 10 open requests', () => {
  test('counts a reservation until the hand-over, and leads to the list', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const items = await Promise.all(Array.from({ length: 11 }, () => priya.list()));
    const requests = await Promise.all(items.slice(1).map((item) => sam.request(item)));
    await priya.api.chooseRequest(byId(requests[0]));

    expect(await refusal(sam.request(items[0]))).toMatchObject({ code: 'request_limit' });
    expect(await sam.request(items[2])).toEqual(requests[1]);
    await priya.api.markGiven(byId(items[1]));
    const open = await sam.api.listConversations({ query: { filter: 'my_requests' } });
    expect(open.items).toHaveLength(9);

    await sam.api.withdrawRequest(byId(await sam.request(items[0])));
    await sam.request(await priya.list());
    const reopening = sam.api.reopenRequest(byId(await sam.request(items[0])));
    expect(await refusal(reopening)).toMatchObject({ code: 'request_limit' });
  });
});

// The embedded database runs one transaction at a time, so no race can show on it.
describe.runIf(onPostgres)('in parallel, through two instances', () => {
  test('30 requests from one parent leave 10 open', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const items = await Promise.all(Array.from({ length: 30 }, () => priya.list()));
    const results = await Promise.allSettled(
      items.map((item, i) => (i % 2 ? sam : parentAt(secondUrl, sam)).request(item)),
    );

    const refused = results.filter((result) => result.status === 'rejected');
    expect(refused.map(({ reason }) => reason.code)).toEqual(Array(20).fill('request_limit'));
    expect(await world.sql('SELECT FROM requests WHERE requester_id = $1', sam.id)).toHaveLength(
      10,
    );
  });

  test('two choices leave one chosen', async () => {
    const { priya, item, sams, chloes } = await twoRequests();
    const results = await Promise.allSettled([
      priya.api.chooseRequest(byId(sams)),
      parentAt(secondUrl, priya).api.chooseRequest(byId(chloes)),
    ]);
    expect(results.find((result) => result.status === 'rejected')?.reason.status).toBe(409);
    const { items } = await priya.api.listItemRequests(byId(item));
    expect(items.map(({ status }) => status).sort()).toEqual(['chosen', 'open']);
  });

  test('choosing against withdrawing never leaves the item reserved', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    for (let round = 0; round < 10; round++) {
      const item = await priya.list();
      const request = byId(await sam.request(item));
      await Promise.allSettled([
        priya.api.chooseRequest(request),
        sam.api.withdrawRequest(request),
      ]);
      expect((await priya.api.getItem(byId(item))).status).toBe('available');
    }
  });
});
