import { hash, randomBytes } from 'node:crypto';
import { endpoints, validate } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { signedRequest, startFacebookStandIn, type Visit } from '../../../test/facebook';
import { openBrowser } from '../../../test/facebook-browser';
import { clientFor } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { MINUTE } from '../../adapters/clock';
import { createFacebook } from '../../adapters/facebook';
import { readSettings } from '../../settings';
import { displayNameFrom } from './accounts';
import { sweepAttempts } from './attempts';

const facebook = await startFacebookStandIn();
afterAll(facebook.stop);
const world = await startWorld({ ...facebook.settings, LOG_LEVEL: 'silent' });
facebook.register(world.url);

const random = () => randomBytes(32).toString('base64url');
let lastId = 2n ** 56n;
const someone = (rest: Partial<Visit> = {}) => ({ id: String(++lastId), name: 'Sam Lee', ...rest });

function begin(visit: Visit, return_to = 'app') {
  facebook.expect(visit);
  const [verifier, state] = [random(), random()];
  const challenge = hash('sha256', verifier, 'base64url');
  const startUrl = `/auth/facebook/start?${new URLSearchParams({ challenge, state, return_to })}`;
  return { verifier, state, startUrl, browser: openBrowser(world.url) };
}

const queryOf = (url: string) => Object.fromEntries(new URL(url, world.url).searchParams);

async function travel(visit: Visit, returnTo?: string) {
  const { browser, startUrl, state, verifier } = begin(visit, returnTo);
  const callback = await browser.toCallback(startUrl);
  const end = await browser.toApp(callback);
  return { browser, callback, end, state, body: { ticket: queryOf(end).ticket!, verifier } };
}

async function signIn(visit: Visit) {
  const { token, profile } = await world.api.signInWithFacebook(await travel(visit));
  return { profile, api: clientFor(world.url, token) };
}

describe('signing in', () => {
  test('the first use makes a profile with the Facebook name, and the next finds it', async () => {
    const visit = someone();
    const { profile, api } = await signIn(visit);
    expect(profile).toMatchObject({ display_name: 'Sam Lee', district_code: null, email: null });
    await api.updateMe({ body: { display_name: 'Sam' } });
    expect((await signIn(visit)).profile).toMatchObject({ id: profile.id, display_name: 'Sam' });
  });

  test('two accounts without email, with ids that are equal as numbers, stay apart', async () => {
    const [first, second] = ['9007199254740992', '9007199254740993'];
    expect(Number(first)).toBe(Number(second));
    const ana = await signIn({ id: first, name: 'Ana' });
    const ben = await signIn({ id: second, name: 'Ben' });
    expect((await ana.api.getMe()).display_name).toBe('Ana');
    expect((await ben.api.getMe()).display_name).toBe('Ben');
  });

  test('first sign-ins on several devices at once make one account', async () => {
    const visit = someone();
    const trips = await Promise.all([1, 2, 3, 4].map(() => travel(visit)));
    const sessions = await Promise.all(trips.map((trip) => world.api.signInWithFacebook(trip)));
    expect(new Set(sessions.map(({ profile }) => profile.id)).size).toBe(1);
  });

  test('the app id may come as a number', async () => {
    const token = { app_id: Number(facebook.settings.FACEBOOK_APP_ID) };
    expect((await signIn(someone({ token }))).profile.display_name).toBe('Sam Lee');
  });

  test.each([
    ['app', 'handmedown://facebook'],
    ['web', '/facebook'],
  ])('the %s target gets its own state back at %s', async (target, address) => {
    const { end, state, body } = await travel(someone(), target);
    expect(end).toBe(`${address}?state=${state}&ticket=${body.ticket}`);
  });

  test('no other return address is accepted', async () => {
    const { browser, startUrl } = begin(someone(), 'https://example.org');
    expect(await browser.visit(startUrl)).toMatchObject({ status: 400, next: '' });
  });

  test('the confirm page shows a name as text, and holds no ticket', async () => {
    const { browser, startUrl } = begin(someone({ name: '<b>"Zoë"</b>' }));
    const { text } = await browser.visit(
      (await browser.visit(await browser.toCallback(startUrl))).next,
    );
    expect(text).toContain('Sign in as &#60;b&#62;&#34;Zoë&#34;&#60;/b&#62;?');
    expect(text).not.toContain('ticket');
  });

  test('a Facebook name that the word filter refuses is not taken', async () => {
    expect((await signIn(someone({ name: 'Sam Dickhead' }))).profile.display_name).toBe('Parent');
  });

  test('any Facebook name becomes a valid display name', () => {
    const names = fc.option(fc.string({ unit: 'binary', maxLength: 90, size: 'max' }), {
      nil: undefined,
    });
    fc.assert(
      fc.property(names, (name) => {
        const body = { display_name: displayNameFrom(name) };
        expect(validate(endpoints.updateMe.body, body)).toEqual({ ok: true, value: body });
      }),
      { seed: 11 },
    );
  });

  test('a suspended parent can sign in, but cannot start afresh by deleting', async () => {
    const visit = someone();
    const { profile } = await signIn(visit);
    await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', profile.id);
    await (await signIn(visit)).api.deleteMe();
    expect(await refusal(signIn(visit))).toMatchObject({ code: 'account_restricted' });
  });
});

describe('when Facebook does not vouch for the parent', () => {
  const calls = ['oauth/access_token', 'debug_token', 'me'] as const;

  test.each<[string, Partial<Visit>, string]>([
    ['they cancel', { cancels: true }, 'cancelled'],
    ['an invalid token inside a 200', { token: { is_valid: false } }, 'failed'],
    ['another app’s token, refused', { fails: { at: 'debug_token', with: 100 } }, 'failed'],
    ['another app’s token, described', { token: { app_id: '42' } }, 'failed'],
    ['a page’s token', { token: { type: 'PAGE' } }, 'failed'],
    ['another user’s token', { token: { user_id: '42' } }, 'failed'],
    ...calls.map((at): [string, Partial<Visit>, string] => [
      `a 500 from ${at}`,
      { fails: { at, with: 'server error' } },
      'failed',
    ]),
    ...[4, 17, 32, 341, 613].map((code, n): [string, Partial<Visit>, string] => [
      `throttling code ${code}`,
      { fails: { at: calls[n % 3]!, with: code } },
      'busy',
    ]),
  ])('%s: back to the app with no ticket', async (_, trouble, problem) => {
    const { browser, callback, end, state } = await travel(someone(trouble));
    expect(queryOf(end)).toEqual({ state, problem });
    const skipped = await browser.visit('/auth/facebook/confirm', {
      state: queryOf(callback).state!,
    });
    expect(skipped).toMatchObject({ status: 400, next: '' });
  });

  test.each(calls)('a hang at %s is given up on', async (at) => {
    const impatient = createFacebook({ ...world.context.settings, FACEBOOK_TIMEOUT_MS: 300 })!;
    const { browser, startUrl } = begin(someone({ fails: { at, with: 'hang' } }));
    const { code } = queryOf(await browser.toCallback(startUrl));
    await expect(impatient.identify(`${world.url}/auth/facebook/callback`, code!)).rejects.toThrow(
      /timed out|timeout/,
    );
  });

  test('a used code is refused in a new attempt', async () => {
    const used = queryOf((await travel(someone())).callback).code!;
    const { browser, startUrl, state } = begin(someone());
    const callback = (await browser.toCallback(startUrl)).replace(/code=[^&]+/, `code=${used}`);
    expect(queryOf(await browser.toApp(callback))).toEqual({ state, problem: 'failed' });
  });
});

describe('forgeries and replays', () => {
  const expired = { status: 400, text: expect.stringContaining('This sign-in has expired') };

  test('a callback needs its own state and browser, and works once', async () => {
    const { browser, startUrl } = begin(someone());
    const callback = await browser.toCallback(startUrl);
    const other = begin(someone());
    expect(await other.browser.visit(callback)).toMatchObject(expired);
    await other.browser.visit(other.startUrl);
    expect(await other.browser.visit(callback)).toMatchObject(expired);
    expect(await browser.visit(callback.replace(/state=[^#]+/, 'state=%00'))).toMatchObject(
      expired,
    );

    const { next } = await browser.visit(callback);
    expect(await browser.visit(callback)).toMatchObject(expired);
    expect(await other.browser.visit(next)).toMatchObject(expired);
    expect(await other.browser.visit('/auth/facebook/confirm', queryOf(next))).toMatchObject(
      expired,
    );
    expect((await browser.visit(next)).status).toBe(200);
  });

  test('a ticket needs its verifier, and works once', async () => {
    const { body } = await travel(someone());
    const challenge = hash('sha256', body.verifier, 'base64url');
    for (const forged of [{ verifier: random() }, { verifier: challenge }, { ticket: random() }]) {
      const call = world.api.signInWithFacebook({ body: { ...body, ...forged } });
      expect(await refusal(call)).toMatchObject({ code: 'invalid_code' });
    }
    const tries = await Promise.allSettled(
      [1, 2, 3].map(() => world.api.signInWithFacebook({ body })),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a ticket lasts two minutes and an attempt ten, and then it is swept', async () => {
    const trip = await travel(someone());
    const { browser, startUrl } = begin(someone());
    const callback = await browser.toCallback(startUrl);
    world.travel(2 * MINUTE);
    expect(await refusal(world.api.signInWithFacebook(trip))).toMatchObject({
      code: 'invalid_code',
    });
    world.travel(8 * MINUTE);
    expect(await browser.visit(callback)).toMatchObject(expired);

    world.travel(3 * MINUTE);
    await travel(someone());
    await sweepAttempts(world.context);
    expect(await world.sql('SELECT FROM facebook_attempts')).toHaveLength(1);
  });
});

describe('the data deletion callback', () => {
  const { visit } = openBrowser(world.url);
  const post = (signed_request: string) => visit('/auth/facebook/deletion', { signed_request });

  test('deletes the account, and gives a status page', async () => {
    const parent = someone();
    const { api } = await signIn(parent);
    const { url, confirmation_code } = JSON.parse((await post(signedRequest(parent.id))).text);
    expect(await refusal(api.getMe())).toMatchObject({ status: 401 });
    expect(await world.sql('SELECT FROM credentials WHERE facebook_id = $1', parent.id)).toEqual(
      [],
    );
    expect((await visit(url)).text).toContain(`Confirmation code: ${confirmation_code}`);
    expect((await visit(`${url}0`)).status).toBe(404);
  });

  test('a replay gets the same answer, and spares an account opened since', async () => {
    const parent = someone();
    const request = signedRequest(parent.id);
    const first = await post(request);
    const { api, profile } = await signIn(parent);
    expect(await post(request)).toMatchObject({ status: 200, text: first.text });
    for (const respelt of [`${request}.`, `${request}=`, request.replace('.', '=.')])
      await post(respelt);
    expect(await api.getMe()).toEqual(profile);
  });

  test('refuses whatever Facebook did not sign', async () => {
    const parent = someone();
    const { api, profile } = await signIn(parent);
    const payload = signedRequest(parent.id).split('.')[1];
    const borrowed = `${signedRequest('42').split('.')[0]}.${payload}`;
    for (const forged of [signedRequest(parent.id, 'wrong'), borrowed, `.${payload}`, '', 'é.']) {
      expect((await post(forged)).status).toBe(400);
    }
    expect(await api.getMe()).toEqual(profile);
  });
});

describe('settings', () => {
  test('Facebook is off without an app id', async () => {
    expect(createFacebook(readSettings({}))).toBeNull();
    expect(await world.api.getFacebookStatus()).toEqual({ configured: true });
  });

  test('the id and the secret come together', () => {
    expect(() => readSettings({ FACEBOOK_APP_ID: '1', FACEBOOK_APP_SECRET: ' ' })).toThrow(
      'must be set together',
    );
  });

  test('production refuses a stand-in', () => {
    const production = { PUBLIC_URL: 'https://example.org', DATABASE_URL: 'postgres://db' };
    expect(() => readSettings({ ...production, ...facebook.settings })).toThrow('needs https');
  });
});
