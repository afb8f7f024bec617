import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { clientFor, PASSWORD, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY, HOUR } from '../../adapters/clock';

const world = await startWorld();
const NEW_PASSWORD = 'green teapot ladder';

const signIn = (email: string, password = PASSWORD) =>
  world.api.signIn({ body: { email, password } });
const signUp = (email: string, password = PASSWORD) =>
  world.api.signUp({ body: { display_name: 'Sam', email, password } });
const secondDevice = async ({ email }: TestParent) =>
  clientFor(world.url, (await signIn(email)).token);
const resetCodeIn = (mail?: Email) => /code=([\w-]+)/.exec(mail?.text ?? '')![1];

async function mailedResetCode({ email }: TestParent) {
  await world.settle();
  await world.api.forgotPassword({ body: { email } });
  return resetCodeIn((await world.mailsTo(email)).at(-1));
}

async function mailedConfirmationCode(email: string) {
  return /^\d{6}/.exec((await world.mailsTo(email)).at(-1)!.subject!)![0];
}

describe('signing up', () => {
  test('ignores an email’s case and spaces, and leaves the district for later', async () => {
    const { profile } = await signUp(' Sam@Example.com ');
    expect(profile).toMatchObject({ email: 'sam@example.com', district_code: null });
    expect((await signIn('SAM@example.com ')).profile.id).toBe(profile.id);
    expect(await refusal(signUp('sam@EXAMPLE.com'))).toMatchObject({ code: 'email_taken' });
  });

  test.each([
    ['short12', 'Enter a password of at least 8 characters'],
    ['Password1', 'That password is too easy to guess. Try three unrelated words.'],
  ])('refuses the password %s', async (password, message) => {
    expect((await refusal(signUp('a@example.com', password))).fields).toEqual({
      password: message,
    });
  });

  test('keeps a long password exactly, and stores no secret readably', async () => {
    const password = ` ${'é'.repeat(64)} `;
    const { token, profile } = await signUp('long@example.com', password);
    await signIn('long@example.com', password.normalize('NFD'));
    expect(await refusal(signIn('long@example.com', password.trim()))).toMatchObject({
      status: 401,
    });

    const [stored] = await world.sql(
      `SELECT password_hash, encode(token_hash, 'escape') AS token, terms_version
       FROM credentials JOIN sessions USING (user_id) JOIN profiles ON profiles.id = user_id
       WHERE user_id = $1`,
      profile.id,
    );
    expect(stored.password_hash).toMatch(/^\$argon2id\$/);
    expect(stored.token).not.toContain(token);
    expect(stored.terms_version).toBeTruthy();
  });
});

test('a wrong password and an unknown address are refused alike', async () => {
  const { email } = await world.parent();
  expect(await refusal(signIn(email, 'not this one'))).toEqual(
    await refusal(signIn('no@example.com')),
  );
});

describe('a session', () => {
  test('ends alone on sign-out, and with the rest on sign-out everywhere', async () => {
    const sam = await world.parent();
    const [tablet, laptop] = [await secondDevice(sam), await secondDevice(sam)];
    await tablet.signOut();
    expect(await refusal(tablet.getMe())).toMatchObject({ status: 401 });
    await sam.api.signOutEverywhere();
    expect(await refusal(laptop.getMe())).toMatchObject({ status: 401 });
  });

  test('lasts while it is used, and ends after 180 idle days', async () => {
    const sam = await world.parent();
    const forgotten = await secondDevice(sam);
    for (let half = 0; half < 2; half++) {
      world.travel(100 * DAY);
      await sam.api.getMe();
    }
    expect(await refusal(forgotten.getMe())).toMatchObject({ status: 401 });
  });
});

test('changing the password needs the old one, and ends every other session', async () => {
  const sam = await world.parent();
  const tablet = await secondDevice(sam);
  const change = (current_password: string) =>
    sam.api.changePassword({ body: { current_password, new_password: NEW_PASSWORD } });

  expect(await refusal(change('not this one'))).toMatchObject({ code: 'wrong_password' });
  await change(PASSWORD);
  expect((await sam.api.getMe()).id).toBe((await signIn(sam.email, NEW_PASSWORD)).profile.id);
  expect(await refusal(tablet.getMe())).toMatchObject({ status: 401 });
  expect(await refusal(signIn(sam.email))).toMatchObject({ status: 401 });
});

describe('confirming an email', () => {
  test('takes the mailed code as it is typed', async () => {
    const sam = await world.parent();
    const code = (await mailedConfirmationCode(sam.email)).replace(/^.../, ' $& ');
    expect((await sam.api.getMe()).email_confirmed).toBe(false);
    expect((await sam.api.confirmEmail({ body: { code } })).email_confirmed).toBe(true);
  });

  test('needs a new code after five wrong tries', async () => {
    const sam = await world.parent();
    const confirm = (code: string) => sam.api.confirmEmail({ body: { code } });
    const code = await mailedConfirmationCode(sam.email);
    const wrong = code === '000000' ? '000001' : '000000';
    for (const attempt of [...Array(5).fill(wrong), code]) {
      expect(await refusal(confirm(attempt))).toMatchObject({ code: 'invalid_code' });
    }
    await sam.api.resendConfirmation();
    expect((await confirm(await mailedConfirmationCode(sam.email))).email_confirmed).toBe(true);
  });

  test('starts again for a new address, which needs the password', async () => {
    const [sam, email] = [await world.parent(), 'moved@example.com'];
    const [oldCode, oldReset] = [
      await mailedConfirmationCode(sam.email),
      await mailedResetCode(sam),
    ];
    expect(await refusal(sam.api.changeEmail({ body: { email } }))).toMatchObject({ status: 403 });
    await sam.api.changeEmail({ body: { email, password: PASSWORD } });

    for (const call of [
      () => sam.api.confirmEmail({ body: { code: oldCode } }),
      () => world.api.resetPassword({ body: { code: oldReset, password: NEW_PASSWORD } }),
    ]) {
      expect(await refusal(call())).toMatchObject({ code: 'invalid_code' });
    }
    const code = await mailedConfirmationCode(email);
    expect(await sam.api.confirmEmail({ body: { code } })).toMatchObject({ email });
  });
});

describe('resetting a password', () => {
  const reset = (code: string) =>
    world.api.resetPassword({ body: { code, password: NEW_PASSWORD } });

  test('works once, and ends every other session', async () => {
    const sam = await world.parent();
    const [code, { closed }] = [await mailedResetCode(sam), await sam.connect()];
    const results = await Promise.allSettled([reset(code.toLowerCase()), reset(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await closed).toBe(4401);
    expect((await signIn(sam.email, NEW_PASSWORD)).profile.email_confirmed).toBe(true);
  });

  test.each([
    [
      'password',
      ({ api }) =>
        api.changePassword({
          body: { current_password: PASSWORD, new_password: 'an intruder’s choice' },
        }),
    ],
    [
      'email',
      ({ api }) => api.changeEmail({ body: { email: 'intruder@example.com', password: PASSWORD } }),
    ],
  ])('defeats a change of %s that was under way with the old password', async (_, change) => {
    const sam = await world.parent();
    const code = await mailedResetCode(sam);
    vi.spyOn(world.context, 'inTurn').mockImplementationOnce((_id, run) => reset(code).then(run));

    expect(await refusal(change(sam))).toMatchObject({ code: 'wrong_password' });
    expect((await signIn(sam.email, NEW_PASSWORD)).profile.id).toBe(sam.id);
  });

  test('expires after an hour', async () => {
    const code = await mailedResetCode(await world.parent());
    world.travel(HOUR);
    expect(await refusal(reset(code))).toMatchObject({ code: 'invalid_code' });
  });

  test('is not offered at a Facebook user’s address until it is confirmed', async () => {
    const { id, email } = await world.parent();
    await world.sql(
      `UPDATE credentials SET facebook_id = '1', password_hash = NULL WHERE user_id = $1`,
      id,
    );
    await world.api.forgotPassword({ body: { email } });
    expect((await world.mailsTo(email)).map(({ subject }) => subject)).toEqual([
      expect.stringMatching(/^\d{6}/),
    ]);
  });

  test('answers alike for an unknown address, and mails nothing', async () => {
    const email = 'nobody@example.com';
    expect(await world.api.forgotPassword({ body: { email } })).toBeUndefined();
    expect(await world.mailsTo(email)).toEqual([]);
  });
});

describe('over SMTP', async () => {
  const received: Email[] = [];
  let failures = 1;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth: ({ password }, _, done) =>
      password === 'secret' ? done(null, { user: 'app' }) : done(new Error('Wrong password')),
    async onData(stream, _, done) {
      const mail = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      if (mail.subject?.startsWith('Reset') && failures-- > 0) return done(new Error('Try later'));
      received.push(mail);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => smtp.close());
  const mailing = await startWorld({
    SMTP_URL: `smtp://app:secret@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'Hand-Me-Down <hello@example.org>',
    PUBLIC_URL: 'http://example.org/',
    LOG_LEVEL: 'silent',
  });

  test('a reset mail arrives although the first attempt fails', async () => {
    const sam = await mailing.parent();
    await mailing.api.forgotPassword({ body: { email: sam.email } });
    const mail = await vi.waitUntil(
      () => received.find(({ subject }) => subject?.startsWith('Reset')),
      {
        timeout: 30_000,
      },
    );

    expect(mail).toMatchObject({
      from: { address: 'hello@example.org' },
      to: [{ address: sam.email }],
    });
    expect(mail.text).toContain('http://example.org/reset-password?code=');
    const body = { code: resetCodeIn(mail), password: NEW_PASSWORD };
    expect((await mailing.api.resetPassword({ body })).profile.id).toBe(sam.id);
  });
});
