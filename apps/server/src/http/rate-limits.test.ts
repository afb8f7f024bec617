import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { clientFor, openSocket, PASSWORD, picture, signUpParent } from '../../test/parents';
import { newStorage, onPostgres } from '../../test/storage';
import { refusal, startWorld, type World } from '../../test/world';
import { networkOf, rateLimits } from './rate-limits';

const storage = await newStorage();
const direct = await startWorld({ ...storage, RATE_LIMITS: 'on' });
// On a PostgreSQL server this is a second instance of the same service.
const proxied = await startWorld({
  ...(onPostgres && storage),
  RATE_LIMITS: 'on',
  TRUSTED_PROXIES: '127.0.0.1',
});

const times = <T>(count: number, call: (i: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, i) => call(i)));

function signIn({ url }: World, email: string, password: string, forwardedFor: string) {
  return fetch(`${url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email, password }),
  });
}

describe('guessing a password', () => {
  test('is stopped after ten tries, whatever address a header claims', async () => {
    const { email } = await direct.parent();
    const tries = await times(12, (i) => signIn(direct, email, 'a guess', `192.0.2.${i}`));
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);

    const refused = await signIn(direct, email, PASSWORD, '192.0.2.99');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await refused.json()).error.message).toMatch(/Try again in \d+ minutes/);
  });

  test('locks out neither the parent elsewhere nor others on that network', async () => {
    const [victim, neighbour] = [await proxied.parent(), await proxied.parent()];
    await times(12, (i) => signIn(proxied, victim.email, 'a guess', `203.0.113.${i}, 192.0.2.1`));

    expect((await signIn(proxied, victim.email, PASSWORD, '192.0.2.1')).status).toBe(429);
    expect((await signIn(proxied, victim.email, PASSWORD, '192.0.2.2')).status).toBe(200);
    expect((await signIn(proxied, neighbour.email, PASSWORD, '192.0.2.1')).status).toBe(200);
    expect((await victim.api.getMe()).id).toBe(victim.id);
  });

  test('is not what signing in often is', async () => {
    const { email } = await direct.parent();
    for (let i = 0; i < 12; i++)
      expect((await signIn(direct, email, PASSWORD, '')).status).toBe(200);
  });
});

test('reset mails stop at five an hour, alike for an unknown address', async () => {
  const { email } = await direct.parent();
  for (const address of [email, 'nobody@example.com']) {
    const forgot = () => direct.api.forgotPassword({ body: { email: address } });
    await times(5, forgot);
    expect(await refusal(forgot())).toMatchObject({ status: 429 });
  }
});

test.runIf(onPostgres)('two instances share one count', async () => {
  const sam = await direct.parent();
  const apis = [sam.api, clientFor(proxied.url, sam.token)];
  const send = (i: number) =>
    apis[i % 2].sendFeedback({ body: { id: randomUUID(), text: 'Hello' } });
  await times(30, send);
  expect([await refusal(send(0)), await refusal(send(1))]).toMatchObject([
    { status: 429 },
    { status: 429 },
  ]);
});

test.runIf(onPostgres)(
  'and the calls that each first let through by itself count too',
  async () => {
    const sam = await direct.parent();
    const apis = [sam.api, clientFor(proxied.url, sam.token)];
    const search = (i: number) => apis[i % 2].searchItems({ query: {} });
    await times(300, search);
    expect(await refusal(search(0))).toMatchObject({ status: 429 });
  },
);

test('ordinary use is never refused, and a flood of messages is', async () => {
  const [priya, sam] = await times(40, () => signUpParent(direct.url));
  const photo = await picture();
  const items = await times(50, async () => {
    const id = randomUUID();
    const uploads = await times(4, (i) =>
      priya.api.uploadItemPhoto({ params: { id, n: i + 1 }, picture: photo }),
    );
    return priya.api.publishItem({
      body: { id, title: 'Vests', photo_paths: uploads.map(({ path }) => path) },
    });
  });
  const chat = await sam.request(items[0]);
  await times(50, (i) => sam.say(chat, `From the outbox ${i}`));
  await expect(times(200, () => sam.say(chat, 'Flood'))).rejects.toMatchObject({
    code: 'too_fast',
  });
});

test('sockets that never sign in are capped, and those that have are not affected', async () => {
  const phone = await (await direct.parent()).connect();
  const idle = await times(100, () => openSocket(direct.url));
  expect(await (await openSocket(direct.url)).closed).toBe(1013);
  await phone.flush();
  idle.forEach(({ socket }) => socket.close());
});

test('an IPv6 household counts as one network, and a mapped IPv4 address as itself', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('::ffff:192.0.2.1')).not.toBe(networkOf('::ffff:192.0.2.2'));
});

test('docs/limits.md states every rate', () => {
  const page = readFileSync(new URL('../../../../docs/limits.md', import.meta.url), 'utf8');
  const periods: Record<number, string> = { 1: 'a minute', 15: 'in 15 minutes', 60: 'an hour' };
  for (const { calls, minutes } of Object.values(rateLimits))
    expect(page).toContain(`${calls} ${periods[minutes]}`);
});
