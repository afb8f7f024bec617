import { describe, expect, test, vi } from 'vitest';
import { byId, PASSWORD, picture } from '../../../test/parents';
import { newStorage, onPostgres } from '../../../test/storage';
import { refusal, startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';

// With the nested loops of a full database, under which locking behaves differently.
const { DATA_DIR, DATABASE_URL } = await newStorage();
const world = await startWorld({
  DATA_DIR,
  DATABASE_URL:
    DATABASE_URL && `${DATABASE_URL}?options=-c enable_hashjoin=off -c enable_mergejoin=off`,
});

test.each(['ls6', ' LS6 1AA ', 'ls61aa'])('of "%s" only the district is kept', async (typed) => {
  const sam = await world.parent('Sam', typed);
  expect((await sam.api.getMe()).district_code).toBe('LS6');
});

test('a new district moves live listings only when asked', async () => {
  const priya = await world.parent();
  const [, given] = [await priya.list(), await priya.list()];
  await priya.api.markGiven(byId(given));
  const places = async () =>
    (await priya.api.listMyItems()).items.map((item) => item.district_code);

  await priya.api.updateMe({ body: { district_code: 'M1' } });
  expect(await places()).toEqual(['LS6', 'LS6']);
  await priya.api.updateMe({ body: { district_code: 'M2', move_listings: true } });
  expect(await places()).toEqual(['M2', 'LS6']);
});

test('a profile photo shows to others, and goes when it is replaced or removed', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const first = (await priya.api.setAvatar({ picture: await picture() })).avatar_path!;
  const second = (await priya.api.setAvatar({ picture: await picture('blue') })).avatar_path!;
  expect((await sam.api.getItem(byId(await priya.list()))).owner.avatar_path).toBe(second);
  expect([(await world.media(first)).status, (await world.media(second)).status]).toEqual([
    404, 200,
  ]);

  expect((await priya.api.removeAvatar()).avatar_path).toBeNull();
  await world.settle();
  expect([first, second].filter(world.hasFile)).toEqual([]);
});

describe('deleting an account', () => {
  test('removes the profile, items, photos and likes, and keeps sent messages', async () => {
    const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
    const { avatar_path } = await priya.api.setAvatar({ picture: await picture() });
    const item = await priya.list('Priya’s scooter');
    const request = await sam.request(item);
    await priya.api.likeItem(byId(await sam.list()));
    await priya.say(request, 'It’s yours');
    const { closed } = await priya.connect();
    await priya.api.deleteMe();

    expect(await closed).toBe(4401);
    expect(await refusal(priya.api.getMe())).toMatchObject({ status: 401 });
    expect(await sam.chat(request)).toMatchObject({
      other: { id: null, display_name: 'Deleted user' },
      item: { status: 'deleted', title: '' },
      request: { status: 'declined' },
      read_only: true,
    });
    expect((await sam.messages(request))[1]).toMatchObject({ body: 'It’s yours', sender_id: null });
    expect(await refusal(sam.say(request, 'Hello?'))).toMatchObject({ status: 409 });

    await world.settle();
    expect([avatar_path!, ...item.photo_paths].filter(world.hasFile)).toEqual([]);
    const tables = await world.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    for (const { tablename } of tables) {
      const traces = `SELECT * FROM ${tablename} AS t WHERE t::text ~ $1`;
      expect(await world.sql(traces, `${priya.id}|${priya.email}|Priya’s`)).toEqual([]);
    }
  });

  test('frees what was reserved for it, and erases a chat once both have gone', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const item = await priya.list();
    const request = await sam.request(item, 'Please');
    await priya.api.chooseRequest(byId(request));
    const rows = () =>
      world.sql('SELECT FROM messages WHERE conversation_id = $1', request.conversation_id);

    await sam.api.deleteMe();
    expect((await priya.api.getItem(byId(item))).status).toBe('available');
    expect((await priya.chat(request)).request).toMatchObject({
      status: 'withdrawn',
      requester_id: null,
    });
    expect(await rows()).toHaveLength(4);
    await priya.api.deleteMe();
    expect(await rows()).toEqual([]);
  });

  test.runIf(onPostgres)('frees items that were being reserved for it at that moment', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const items = [await priya.list(), await priya.list(), await priya.list()];
    for (const item of items) await sam.request(item);
    await sam.list();
    const choosing = await world.context.db.startTransaction().execute();
    await choosing
      .updateTable('requests')
      .set({ status: 'chosen' })
      .where('requester_id', '=', sam.id)
      .execute();
    await choosing
      .updateTable('items')
      .set({ status: 'reserved', reserved_for: sam.id })
      .where('owner_id', '=', priya.id)
      .execute();

    const deleting = sam.api.deleteMe();
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await world.sql(waiting)).length, { timeout: 20_000 });
    await choosing.commit().execute();
    await deleting;
    for (const item of items)
      expect((await priya.api.getItem(byId(item))).status).toBe('available');
  });

  test('works for two parents at once who asked for each other’s things', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const requests = [await sam.request(await priya.list()), await priya.request(await sam.list())];
    await Promise.all([priya.api.deleteMe(), sam.api.deleteMe()]);
    const ids = requests.map(({ id }) => id);
    expect(await world.sql('SELECT FROM requests WHERE id = ANY($1)', ids)).toEqual([]);
  });

  test('frees its email, unless it was suspended, and then for 12 months', async () => {
    const [good, bad] = [await world.parent(), await world.parent()];
    await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', bad.id);
    await Promise.all([good.api.deleteMe(), bad.api.deleteMe()]);
    const signUp = (email: string) =>
      world.api.signUp({ body: { display_name: 'Back', email, password: PASSWORD } });

    await signUp(good.email);
    expect(await refusal(signUp(bad.email))).toMatchObject({ code: 'account_restricted' });
    world.travel(366 * DAY);
    await signUp(bad.email);
  });
});

test('a paused listing moves with the rest, so that it is relisted in the new district', async () => {
  const priya = await world.parent();
  const item = await priya.list();
  await world.sql(`UPDATE items SET status = 'paused' WHERE id = $1`, item.id);
  await priya.api.updateMe({ body: { district_code: 'M1', move_listings: true } });
  expect(await priya.api.relistItem(byId(item))).toMatchObject({ district_code: 'M1' });
});
