import { randomUUID } from 'node:crypto';
import { batchedNoticeKinds, fromUkClock, toUkClock } from '@hand-me-down/contract';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startExpoStandIn } from '../../../test/expo-stand-in';
import type { TestParent } from '../../../test/parents';
import { startWorld } from '../../../test/world';
import { DAY, HOUR, MINUTE, shifted } from '../../adapters/clock';
import { transact } from '../../db/command';
import { sendNotices, type NewNotice } from '../notices';
import { mailDigests, pushAlertDigests } from './digests';

const expo = await startExpoStandIn();
afterAll(expo.stop);
const world = await startWorld({ ...expo.settings, EXPO_TIMEOUT_MS: '3000', LOG_LEVEL: 'silent' });
const { context } = world;
await world.sql('DELETE FROM pgboss.schedule');

async function withPhone(name?: string, token = `ExponentPushToken[${randomUUID()}]`) {
  const parent = await world.parent(name);
  await parent.api.registerDevice({ body: { token, platform: 'ios' } });
  return {
    ...parent,
    pushToken: token,
    pushes: async () => (await world.settle(), expo.pushesTo(token)),
  };
}

const tell = ({ id }: TestParent, ...notices: Partial<NewNotice>[]) =>
  transact(context, (tx) =>
    sendNotices(
      tx,
      notices.map((notice) => ({
        user_id: id,
        kind: 'moderation',
        title: 'Title',
        body: 'Body',
        link: '/updates',
        ...notice,
      })),
    ),
  );

function travelToTomorrowAt(time: string) {
  const now = context.clock.now();
  world.travel(fromUkClock({ ...toUkClock(shifted(now, DAY)), time }).getTime() - now.getTime());
}

describe('push', () => {
  test('tells of a request and a message, without its text, even while a socket is open', async () => {
    const [priya, sam] = [await withPhone('Priya'), await withPhone('Sam')];
    await priya.connect();
    const chat = await sam.request(await priya.list('Pram'), 'I live at number 7');
    await sam.say(chat, 'The blue door');

    const common = {
      title: 'Pram',
      priority: 'high',
      data: { link: `/chat/${chat.conversation_id}` },
    };
    expect(await priya.pushes()).toMatchObject([
      { ...common, body: 'Sam requested this' },
      { ...common, body: 'New message from Sam' },
    ]);
    expect(JSON.stringify(expo.calls)).not.toMatch(/number 7|blue door/);
    expect(await sam.pushes()).toEqual([]);
  });

  test('keeps within Expo’s limits for a crowd, a long text and a malformed token', async () => {
    const [sam, odd] = [await withPhone(), await withPhone('Odd', 'not a token')];
    const before = expo.calls.length;
    await Promise.all([
      tell(odd, {}),
      tell(sam, { body: '🧸'.repeat(4000) }, ...Array(799).fill({})),
    ]);
    expect(await sam.pushes()).toHaveLength(800);
    expect([expo.calls.length - before, expo.breaches]).toEqual([8, []]);
  });

  test.each([500, 429, 'hang'] as const)('arrives once after a %s', async (failure) => {
    const sam = await withPhone();
    expo.failures.push(failure);
    await tell(sam, {});
    await vi.waitUntil(() => expo.pushesTo(sam.pushToken).length > 0, { timeout: 40_000 });
    expect(await sam.pushes()).toHaveLength(1);
  });

  test('stops for a token that is dead, in a ticket or a receipt, or signed out', async () => {
    const parents = [await withPhone(), await withPhone(), await withPhone(), await withPhone()];
    expo.deadAtOnce.add(parents[0].pushToken);
    expo.deadInReceipt.add(parents[1].pushToken);
    const tellAll = () => Promise.all(parents.map((parent) => tell(parent, {}))).then(world.settle);
    await tellAll();
    await parents[2].api.signOut();
    world.travel(16 * MINUTE);
    await context.push!.checkReceipts();
    expect(await world.sql('SELECT FROM push_tickets')).toEqual([]);

    await tellAll();
    expect(parents.map(({ pushToken }) => expo.pushesTo(pushToken).length)).toEqual([1, 1, 1, 2]);
  });

  test('holds alerts through the night and batches them, while an open app hears at once', async () => {
    const sam = await withPhone();
    const [phone, alert] = [await sam.connect(), { kind: batchedNoticeKinds[0] }];
    const after = async (milliseconds: number) => {
      world.travel(milliseconds);
      await pushAlertDigests(context);
      return (await sam.pushes()).map(({ title }) => title);
    };
    travelToTomorrowAt('21:00');
    await tell(sam, alert, alert);
    expect(await after(MINUTE)).toEqual([]);
    await phone.flush();
    expect(phone.ofType('notification')).toHaveLength(2);

    travelToTomorrowAt('06:58');
    expect(await after(0)).toEqual([]);
    expect(await after(2 * MINUTE)).toEqual(['2 new matches near you']);
    await tell(sam, { ...alert, title: 'Pram' });
    expect(await after(MINUTE)).toHaveLength(1);
    expect(await after(15 * MINUTE)).toEqual(['2 new matches near you', 'Pram']);
  });
});

describe('email', () => {
  async function confirmed<P extends TestParent>(parent: P) {
    await world.settle();
    await world.sql(
      'UPDATE credentials SET email_confirmed_at = now() WHERE user_id = $1',
      parent.id,
    );
    return parent;
  }
  const mailsOf = async ({ email }: TestParent) =>
    (await world.mailsTo(email)).filter(({ subject }) => !/^\d{6}/.test(subject!));
  const digestAfter = (milliseconds: number) => (world.travel(milliseconds), mailDigests(context));

  test('gathers what is unread into one mail an hour, without message text', async () => {
    travelToTomorrowAt('09:00');
    const [priya, sam] = [await confirmed(await world.parent()), await world.parent('Sam')];
    const [chat, read] = [
      await sam.request(await priya.list('Pram'), 'I live at number 7'),
      await sam.request(await priya.list('Cot')),
    ];
    await priya.api.markRead({ params: { id: read.conversation_id }, body: { seq: 1 } });
    await tell(priya, { kind: batchedNoticeKinds[0], title: 'Wellies' });

    await digestAfter(5 * MINUTE);
    expect(await mailsOf(priya)).toEqual([]);
    await digestAfter(6 * MINUTE);
    await sam.say(chat, 'Hello?');
    await digestAfter(30 * MINUTE);
    const [{ text }, ...later] = await mailsOf(priya);
    expect(later).toEqual([]);
    expect(text).toMatch(
      new RegExp(`Pram: Sam requested this\\s+\\S+/chat/${chat.conversation_id}.*Wellies`, 's'),
    );
    expect(text).not.toMatch(/number 7|Cot/);

    await digestAfter(HOUR);
    await digestAfter(2 * HOUR);
    expect(await mailsOf(priya)).toHaveLength(2);
  });

  test('says nothing to either parent of a chat that a block has closed', async () => {
    travelToTomorrowAt('09:00');
    const [priya, sam] = [
      await confirmed(await world.parent()),
      await confirmed(await world.parent()),
    ];
    const chat = await sam.request(await priya.list());
    await priya.say(chat, 'No, thank you');
    await priya.api.blockUser({ params: { id: sam.id } });
    await digestAfter(HOUR);
    expect([await mailsOf(priya), await mailsOf(sam)]).toEqual([[], []]);
  });

  test('sends a pickup reminder at once, but not to a phone or an unconfirmed address', async () => {
    travelToTomorrowAt('06:00');
    const parents = [
      await confirmed(await world.parent()),
      await confirmed(await withPhone()),
      await world.parent(),
    ];
    for (const parent of parents) await tell(parent, { kind: 'pickup_reminder' });
    await world.settle();
    await world.sql(`UPDATE pgboss.job SET state = 'created' WHERE name = 'mail-pickup-reminder'`);
    await digestAfter(2 * HOUR);
    expect(
      await Promise.all(parents.map(async (parent) => (await mailsOf(parent)).length)),
    ).toEqual([1, 0, 0]);
  });

  test.each([() => new URLSearchParams(), () => new FormData()])(
    'stops with one click',
    async (newForm) => {
      const sam = await confirmed(await world.parent());
      await tell(sam, { kind: 'pickup_reminder' });
      const [{ headers }] = await mailsOf(sam);
      const url = headers.find(({ key }) => key === 'list-unsubscribe')!.value.slice(1, -1);
      await fetch(url);
      expect((await sam.api.getMe()).notifications.email).toBe(true);

      const body = newForm();
      body.set('List-Unsubscribe', 'One-Click');
      expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
      await tell(sam, { kind: 'pickup_reminder' });
      expect(await mailsOf(sam)).toHaveLength(1);
    },
  );
});
