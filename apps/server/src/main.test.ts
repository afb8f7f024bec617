import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { byId, clientFor, signUpParent } from '../test/parents';
import { freePort } from '../test/postgres';
import { newFolder, newStorage } from '../test/storage';

const running: (() => Promise<unknown>)[] = [];
afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

function run(script: string, env: object, ...args: string[]) {
  const file = new URL(script, import.meta.url).pathname;
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), file, ...args], {
    cwd: newFolder(),
    env: { PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const end = (signal: NodeJS.Signals) => (child.kill(signal), ended);
  running.push(() => end('SIGTERM'));
  const address = () =>
    vi.waitUntil(() => /running at (\S+)/.exec(output)?.[1], { timeout: 50_000 });
  return { child, ended, end, address };
}

test('what was acknowledged survives kill -9 and a restart', { timeout: 120_000 }, async () => {
  const storage = await newStorage();
  let server = run('main.ts', storage);
  const url = await server.address();
  const [priya, sam] = [await signUpParent(url), await signUpParent(url)];
  const item = await priya.list();
  const request = await sam.request(item);
  const last = await sam.say(request, 'Sent just before the crash');
  await server.end('SIGKILL');

  // First after the crash, then after a clean stop.
  for (let start = 0; start < 2; start++) {
    server = run('main.ts', storage);
    const api = clientFor(await server.address(), priya.token);
    expect((await api.getConversation(byId({ id: last.conversation_id }))).last_message).toEqual(
      last,
    );
    expect((await api.getMedia({ params: { '*': item.photo_paths[0] } })).status).toBe(200);
    expect(await server.end('SIGTERM')).toMatchObject({ code: 0 });
  }
});

test(
  'a running server keeps its folder and port, and takes SQL from the console',
  { timeout: 120_000 },
  async () => {
    // Deep enough that a socket inside it would have too long a path.
    const DATA_DIR = `${newFolder()}/${'deep/'.repeat(25)}data`;
    const url = await run('main.ts', { DATA_DIR }).address();
    const sam = await signUpParent(url);

    expect(await run('main.ts', { DATA_DIR }).ended).toEqual({
      code: 1,
      output: `The data folder ${DATA_DIR} is in use by another Hand-Me-Down. Stop that one, or set DATA_DIR.\n`,
    });

    const PORT = new URL(url).port;
    expect(await run('main.ts', { ...(await newStorage()), PORT }).ended).toEqual({
      code: 1,
      output: `Port ${PORT} is already in use. Stop what is using it, or set PORT.\n`,
    });

    const update = `UPDATE profiles SET display_name = 'Zed' RETURNING display_name`;
    expect((await run('sql-console.ts', { DATA_DIR }, update).ended).output).toContain(
      'Zed\n(1 row)',
    );
    expect((await sam.api.getMe()).display_name).toBe('Zed');

    const typing = run('sql-console.ts', { DATA_DIR });
    typing.child.stdin.end('SELECT missing;\nSELECT 6 *\n7 AS answer;\n');
    const { code, output } = await typing.ended;
    expect([code, output]).toEqual([1, expect.stringContaining('42')]);
    expect(output).toContain('ERROR: column "missing" does not exist');
  },
);

test('a database that cannot be reached is named, without its password', async () => {
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`;
  const { code, output } = await run('main.ts', { DATABASE_URL }).ended;
  expect([code, output]).toEqual([
    1,
    expect.stringMatching(/^Can't use the database at DATABASE_URL/),
  ]);
  expect(output).not.toContain('hunter2');
});
