import { expect, test } from 'vitest';
import { byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { tidyStale } from '.';

const world = await startWorld();

/** Runs the job twice, as a retry would. */
async function after(days: number) {
  world.travel(days * DAY);
  await Promise.all([tidyStale(world.context), tidyStale(world.context)]);
}

const noticesOf = async ({ api }: TestParent) =>
  (await api.listNotices()).items.map(({ kind }) => kind);

test('an owner is asked after 30 days, and what they leave unanswered pauses after 7 more', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const [kept, ignored, reserved] = [
    await priya.list('Kept'),
    await priya.list('Ignored'),
    await priya.list('Reserved'),
  ];
  await priya.api.chooseRequest(byId(await sam.request(reserved)));
  const checklist = async () =>
    (await priya.api.listMyItems({ query: { filter: 'needs_confirming' } })).items.map(
      ({ title }) => title,
    );

  await after(29);
  expect(await checklist()).toEqual([]);
  await after(1);
  expect([await checklist(), await noticesOf(priya)]).toEqual([
    ['Ignored', 'Kept'],
    ['still_available'],
  ]);
  expect((await sam.api.getItem(byId(kept))).needs_confirming).toBe(false);

  await sam.api.confirmItems({ body: { ids: [ignored.id] } });
  await priya.api.confirmItems({ body: { ids: [kept.id] } });
  const request = await sam.request(ignored);
  await after(6);
  expect(await checklist()).toEqual(['Ignored']);
  await after(1);

  const { items } = await priya.api.listMyItems();
  expect(items.map(({ status }) => status)).toEqual(['reserved', 'available', 'paused']);
  expect(await noticesOf(priya)).toEqual(['paused', 'still_available']);
  expect((await sam.api.searchItems({ query: { query: 'ignored' } })).items).toEqual([]);
  expect(await sam.chat(request)).toMatchObject({
    request: { status: 'lapsed' },
    last_message: { kind: 'paused', seq: 2 },
  });
  expect(await refusal(sam.api.reopenRequest(byId(request)))).toMatchObject({ status: 409 });

  expect(await priya.api.relistItem(byId(ignored))).toMatchObject({
    status: 'available',
    needs_confirming: false,
  });
  expect((await sam.api.reopenRequest(byId(request))).status).toBe('open');
  await after(1);
  expect(await checklist()).toEqual([]);
});

test('a request lapses after 14 days unanswered, but not while its item is reserved', async () => {
  const [priya, sam, chloe] = [await world.parent(), await world.parent(), await world.parent()];
  const items = [await priya.list(), await priya.list(), await priya.list()];
  const requests = await Promise.all(items.map((item) => sam.request(item)));
  const chosen = await chloe.request(items[2]);
  await priya.api.chooseRequest(byId(chosen));
  await after(1);
  await sam.say(requests[0], 'Hello?');
  await priya.say(requests[1], 'Let me check');
  const statuses = () =>
    Promise.all(requests.map(async (one) => (await sam.chat(one)).request.status));

  await after(12);
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  await after(1);
  expect(await statuses()).toEqual(['lapsed', 'open', 'open']);
  expect((await sam.messages(requests[0])).filter(({ kind }) => kind === 'lapsed')).toHaveLength(1);
  expect(
    (await sam.api.listConversations({ query: { filter: 'my_requests' } })).items,
  ).toHaveLength(2);

  await chloe.api.withdrawRequest(byId(chosen));
  await after(1);
  expect((await statuses())[2]).toBe('open');
});
