import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Body } from '@hand-me-down/contract';
import { CompiledQuery } from 'kysely';
import { describe, expect, test } from 'vitest';
import { byId, picture, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

const asModerator = (statement: string, ...values: unknown[]) =>
  world.context.db.transaction().execute(async (db) => {
    await db.executeQuery(CompiledQuery.raw('SET LOCAL ROLE hand_me_down_moderator'));
    return (await db.executeQuery<Record<string, unknown>>(CompiledQuery.raw(statement, values)))
      .rows;
  });

async function report(by: TestParent, about: Partial<Body<'sendReport'>>) {
  const id = randomUUID();
  await by.api.sendReport({ body: { id, reason: 'Asking for money', ...about } });
  return id;
}

const noticesOf = async ({ api }: TestParent) =>
  (await api.listNotices()).items.map(({ body }) => body);

test('every statement in the runbook works, in the moderator’s role', async () => {
  const [priya, sam, chloe] = [
    await world.parent('Priya'),
    await world.parent(),
    await world.parent(),
  ];
  const { avatar_path } = await priya.api.setAvatar({ picture: await picture() });
  const item = await priya.list('Red scooter');
  const request = await sam.request(item);
  await priya.say(request, 'Just pay the courier');
  const ids = {
    ITEM_ID: item.id,
    USER_ID: priya.id,
    REPORT_ID: await report(sam, {
      subject: { kind: 'conversation', id: request.conversation_id },
    }),
    FEEDBACK_ID: randomUUID(),
  };
  for (const reporter of [sam, sam, chloe]) await report(reporter, { item_id: item.id });
  const appeal = { kind: 'item', id: item.id } as const;
  await priya.api.sendFeedback({ body: { id: ids.FEEDBACK_ID, text: 'It was free', appeal } });

  const runbook = readFileSync(
    new URL('../../../../../docs/moderation.md', import.meta.url),
    'utf8',
  );
  const answers = [];
  for (const [, block] of runbook.matchAll(/```sql\n(.*?)```/gs)) {
    const filled = block.replace(/\b[A-Z]+_ID\b/g, (name) => ids[name as keyof typeof ids]);
    for (const statement of filled.split(';\n').filter(Boolean)) {
      if (block.startsWith('-- as the owner')) await world.sql(statement);
      else answers.push(await asModerator(statement));
    }
  }

  const [queue, chat, history, feedback] = answers;
  expect(queue.map((row) => [row.subject_kind, row.times_reported])).toEqual([
    ...Array(3).fill(['item', 2]),
    ['conversation', 1],
  ]);
  expect(chat).toMatchObject([
    { sender: 'reporter' },
    { sender: 'other', body: 'Just pay the courier' },
  ]);
  expect(history).toMatchObject([{ display_name: 'Priya', listed: 1, reports_about: 4 }]);
  expect(feedback).toMatchObject([{ is_appeal: true, appeal_id: item.id }]);
  expect(answers.at(-1)!.reverse().slice(0, 6)).toMatchObject([
    { action: 'hide item', why: 'Asks for money', moderator: 'postgres' },
    { action: 'restore item', moderator: 'Alex' },
    { action: 'suspend' },
    { action: 'reinstate' },
    { action: 'clear profile' },
    { action: 'reply' },
  ]);

  expect(await asModerator('SELECT FROM moderation.report_queue')).toEqual([]);
  expect(await priya.api.getMe()).toMatchObject({
    display_name: 'Parent',
    avatar_path: null,
    suspended: false,
  });
  expect((await world.media(avatar_path)).status).toBe(404);
  expect((await sam.api.getItem(byId(item))).status).toBe('available');
  const notices = await noticesOf(priya);
  expect(notices).toHaveLength(6);
  expect(notices.join()).not.toContain('Courier scam');
});

test.each([
  'SELECT * FROM messages',
  'SELECT * FROM credentials',
  'UPDATE profiles SET suspended = false',
  'DELETE FROM moderation.log',
  `SELECT moderation_internal.grant_console('public')`,
])('the moderator’s role cannot %s', async (statement) => {
  await expect(asModerator(statement)).rejects.toMatchObject({ code: '42501' });
});

describe('hiding', () => {
  test('tells the owner at once, and keeps the notice until it is read', async () => {
    const priya = await world.parent();
    const [item, phone] = [await priya.list('Red scooter'), await priya.connect()];
    await asModerator(`SELECT moderation.hide('item', $1, 'Selling')`, item.id);

    expect(await priya.api.countUnread()).toMatchObject({ unread_notices: 1 });
    await world.settle();
    await phone.flush();
    const [notice] = (await priya.api.listNotices()).items;
    expect(notice.body).toMatch(/^Your listing “Red scooter” was hidden.*appeal/);
    expect(phone.ofType('notification')).toMatchObject([
      { id: notice.id, link: `/item/${item.id}` },
    ]);

    await priya.api.markNoticesRead({ body: { until: notice.created_at } });
    expect(await priya.api.countUnread()).toMatchObject({ unread_notices: 0 });
  });

  test('and restoring leaves a given item given', async () => {
    const [priya, sam] = [await world.parent(), await world.parent()];
    const item = await priya.list();
    await priya.api.markGiven(byId(item));
    await asModerator(`SELECT moderation.hide('item', $1, 'Checking')`, item.id);
    expect(await refusal(sam.api.getItem(byId(item)))).toMatchObject({ status: 404 });
    await asModerator(`SELECT moderation.restore('item', $1, 'Fine')`, item.id);
    expect((await sam.api.getItem(byId(item))).status).toBe('given');
  });

  test('and restoring leaves a paused item paused', async () => {
    const priya = await world.parent();
    const item = await priya.list();
    await world.sql(
      `UPDATE items SET status = 'paused', confirmation_asked_at = now() - interval '8 days' WHERE id = $1`,
      item.id,
    );
    await asModerator(`SELECT moderation.hide('item', $1, 'Checking')`, item.id);
    await asModerator(`SELECT moderation.restore('item', $1, 'Fine')`, item.id);
    expect((await priya.api.getItem(byId(item))).status).toBe('paused');
  });

  test('says what is wrong with a mistaken call, and changes nothing', async () => {
    const priya = await world.parent();
    const item = await priya.list();
    const hide = (...args: string[]) => asModerator('SELECT moderation.hide($1, $2, $3)', ...args);
    await expect(hide('item', item.id, ' ')).rejects.toThrow('Say why');
    await expect(hide('pram', item.id, 'Selling')).rejects.toThrow('not a kind of content');
    await expect(hide('item', randomUUID(), 'Selling')).rejects.toThrow('There is no item');
    expect((await priya.api.getItem(byId(item))).status).toBe('available');
  });
});
