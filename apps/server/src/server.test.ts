import { Writable } from 'node:stream';
import pg from 'pg';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { byId, parentAt, signUpParent } from '../test/parents';
import { freePort } from '../test/postgres';
import { newStorage, onPostgres } from '../test/storage';
import { refusal, startWorld } from '../test/world';
import { readSettings, startServer } from '.';
import { searchItems } from './features/search';

const lines: Record<string, unknown>[] = [];
const log = pino(
  { level: 'debug' },
  new Writable({ write: (line, _, done) => done(void lines.push(JSON.parse(line))) }),
);
const METRICS_PORT = String(await freePort());
const storage = await newStorage();
const world = await startWorld({ ...storage, METRICS_PORT }, { log });
const second = onPostgres ? await startWorld({ ...storage, LOG_LEVEL: 'silent' }) : world;

const eventually = <T>(check: () => T) => vi.waitUntil(check, { timeout: 30_000 });

/** Locks a table until the returned function is called. */
async function holdUp(table: string) {
  const client = new pg.Client(storage.DATABASE_URL);
  await client.connect();
  await client.query(`BEGIN; LOCK ${table}`);
  return () => client.end();
}

test('a call is logged under the id in its answer, without its address or token', async () => {
  const sam = await world.parent();
  const response = await fetch(`${world.url}/items/search?query=private`, {
    headers: { authorization: `Bearer ${sam.token}` },
  });
  const line = await eventually(() =>
    lines.find(({ reqId }) => reqId === response.headers.get('x-request-id')),
  );
  expect(line).toMatchObject({ method: 'GET', route: '/items/search', status: 200 });
  expect(JSON.stringify(lines)).not.toMatch(new RegExp(`private|${sam.token}|${sam.email}`));
});

test('metrics are served on their own port only', async () => {
  await (await world.parent()).connect();
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('route="/auth/signup",status="200"');
  expect(metrics).toMatch(/open_sockets 1\n.*overdue_jobs 0\n/s);
  expect((await fetch(`${world.url}/metrics`)).status).toBe(404);
});

describe.runIf(onPostgres)('with two instances', () => {
  test('a message, its one notification and a sign-out cross between them', async () => {
    const [priya, sam] = [await world.parent(), await second.parent()];
    const chat = await sam.request(await priya.list());
    await world.settle();
    const phone = await priya.connect();
    const message = await sam.say(chat, 'Hello');
    await world.settle();
    await phone.flush();
    expect(phone.ofType('message')).toEqual([{ type: 'message', message }]);
    expect(phone.ofType('notification')).toHaveLength(1);
    expect(await world.mailsTo(sam.email)).toHaveLength(1);

    await parentAt(second.url, priya).api.signOut();
    expect(await phone.closed).toBe(4401);
  });

  test('more events than fit in one payload all arrive', async () => {
    const priya = await world.parent();
    const [item, phone] = [await priya.list(), await priya.connect()];
    await Promise.all(
      Array.from({ length: 60 }, async () => (await second.parent()).request(item)),
    );
    await parentAt(second.url, priya).api.deleteItem(byId(item));
    await world.settle();
    await phone.flush();
    expect(
      phone.ofType('message').filter(({ message }) => message.kind === 'removed'),
    ).toHaveLength(60);
  });

  test('one that loses its listening connection has its apps reconnect, and carries on', async () => {
    const [priya, sam] = [await world.parent(), await second.parent()];
    const [item, phone] = [await priya.list(), await priya.connect()];
    await world.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'hand-me-down events'`);
    expect(await phone.closed).toBe(1012);

    expect(await world.api.getReadiness()).toEqual({ status: 'ok' });
    const again = await priya.connect();
    await sam.request(item);
    expect(await eventually(() => again.ofType('message')[0])).toMatchObject({
      message: { kind: 'requested' },
    });
  });

  test('one that dies may have left events unannounced, so the other’s apps catch up', async () => {
    const phone = await (await world.parent()).connect();
    const dying = new pg.Client(storage.DATABASE_URL);
    await dying.connect();
    await dying.query(`NOTIFY hand_me_down_events, '[]'`);
    await dying.end();
    expect(await phone.closed).toBe(1012);
  });

  test('both can start on an empty database at the same moment', async () => {
    const settings = readSettings({
      ...(await newStorage({ migrated: false })),
      PORT: '0',
      LOG_LEVEL: 'error',
    });
    const servers = await Promise.all([startServer(settings), startServer(settings)]);
    onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())).then());
    const sam = await signUpParent(servers[0].url);
    expect((await parentAt(servers[1].url, sam).api.getMe()).id).toBe(sam.id);
  });

  test('one that is overloaded refuses at once, and then recovers', async () => {
    const sam = await world.parent();
    const release = await holdUp('sessions');
    const backlog = Array.from({ length: 520 }, () => world.sql('SELECT FROM sessions LIMIT 1'));
    await eventually(() => world.context.waitingForDb().main > 500);
    const response = await fetch(`${world.url}/me`);
    await release();
    await Promise.all(backlog);

    expect([response.status, response.headers.get('retry-after')]).toEqual([503, '1']);
    expect((await sam.api.getMe()).id).toBe(sam.id);
  });

  test('one that is swamped by searches refuses more, and answers other calls', async () => {
    const sam = await world.parent();
    const release = await holdUp('likes');
    const stuck = Array.from({ length: 520 }, () =>
      searchItems(world.context, { id: sam.id, district_code: 'LS6' }, {}),
    );
    await eventually(() => world.context.waitingForDb().search > 500);
    const answers = await Promise.all(
      ['/me', '/items/search'].map((path) =>
        fetch(world.url + path, { headers: { authorization: `Bearer ${sam.token}` } }),
      ),
    );
    await release();

    expect(answers.map(({ status }) => status)).toEqual([200, 503]);
    expect((await Promise.all(stuck)).some(({ limited }) => limited)).toBe(false);
  });

  test('one that is stopping finishes its calls first', async () => {
    const server = await startServer(readSettings({ ...storage, PORT: '0', LOG_LEVEL: 'error' }));
    const sam = await signUpParent(server.url);
    const [item, phone] = [await sam.list(), await sam.connect()];
    const release = await holdUp('likes');
    const liking = sam.api.likeItem(byId(item));
    await eventually(
      async () =>
        (
          await world.sql(
            'SELECT FROM pg_locks WHERE NOT granted AND relation = $1::regclass',
            'likes',
          )
        ).length,
    );

    const stopped = server.stop();
    await phone.closed;
    await release();
    await Promise.all([liking, stopped]);
    expect((await parentAt(world.url, sam).api.getItem(byId(item))).liked).toBe(true);
    expect((await refusal(sam.api.getMe())).message).toMatch(/Can’t reach/);
  });

  test('every query has a time limit', async () => {
    expect(await world.sql('SHOW statement_timeout')).toEqual([{ statement_timeout: '15s' }]);
  });
});
