import { limits } from '@hand-me-down/contract';
import type { Locator, Page, Request } from '@playwright/test';
import { expect, test } from './support';
import { chatLog, composer, openChatWith, say, send, socketReady, startChat } from './support/chat';
import type { TestServer } from './support/server';

// These count calls, rows and bytes, and never time. docs/app-performance.md quotes their figures.

const NEEDING_ANSWER = 'GET /conversations?filter=needs_answer';

function recordCalls(page: Page) {
  const calls: string[] = [];
  const unanswered = new Set<Request>();
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (request.resourceType() !== 'fetch' || pathname.startsWith('/media/')) return;
    calls.push(`${request.method()} ${pathname.replace(/[\da-f-]{36}/g, ':id')}${search}`);
    unanswered.add(request);
  });
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  /** The API calls made since this was last asked, once they have stopped. */
  async function settled() {
    for (let seen = -1; seen < calls.length;) {
      seen = calls.length;
      await expect.poll(() => unanswered.size).toBe(0);
      // A pause on the page's own clock outlasts any refetch that the app has put off.
      await page.evaluate(() => new Promise((done) => setTimeout(done, 250)));
    }
    return calls.splice(0).sort();
  }
  async function toBe(expected: string[]) {
    await expect.poll(() => calls.length).toBeGreaterThanOrEqual(expected.length);
    expect(await settled()).toEqual(expected);
  }
  return { settled, toBe };
}

/** React leaves an element's props on its node, and replaces them whenever it draws it again. */
async function redrawnBy(action: () => Promise<void>, elements: Locator) {
  const drawn = await elements.page().evaluateHandle(() => new WeakSet());
  const countNew = () =>
    elements.evaluateAll((nodes, drawn) => {
      const props = nodes.map(
        (node) => node[Object.keys(node).find((key) => key.startsWith('__reactProps'))!],
      );
      return props.filter((one) => !drawn.has(one) && drawn.add(one)).length;
    }, drawn);
  await countNew();
  await action();
  return countNew();
}

async function heapMegabytes(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('HeapProfiler.collectGarbage');
  return (await devTools.send('Runtime.getHeapUsage')).usedSize / 1e6;
}

/** Adds messages to a new chat, alternately from each parent and all read. */
async function fillChat(server: TestServer, id: string, count: number) {
  await server.sql(
    `WITH chat AS (UPDATE conversations SET last_seq = $2::int + 1 WHERE id = $1 RETURNING *),
       marks AS (UPDATE inbox SET read_seq = $2::int + 1, unread_count = 0 WHERE conversation_id = $1)
     INSERT INTO messages (id, conversation_id, seq, kind, sender_id, body, created_at, read_at)
     SELECT gen_random_uuid(), chat.id, n + 1, 'text', (ARRAY[owner_id, requester_id])[n % 2 + 1],
       'Note ' || n || '. Would after school suit you?', last_message_at, last_message_at
     FROM chat, generate_series(1, $2::int) n`,
    [id, count],
  );
}

/** Copies a chat, with its item and request, each copy an hour older than the last. */
async function copyChat(server: TestServer, id: string, count: number) {
  async function copy(table: string, from: string, changes: string) {
    const [{ columns }] = await server.sql(
      `SELECT string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name = $1 AND is_generated = 'NEVER'`,
      [table],
    );
    await server.sql(
      `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM (
         SELECT (jsonb_populate_record(${table}, jsonb_build_object(${changes}))).*
         FROM ${from}, generate_series(1, $2::int) n, LATERAL (
           SELECT md5('copy' || n)::uuid AS copy, now() - n * interval '1 hour' AS at
         ) made WHERE conversations.id = $1
       ) copies`,
      [id, count],
    );
  }
  const request = 'conversations JOIN requests ON requests.id = request_id';
  const lines = (table: string) =>
    `conversations JOIN ${table} ON conversation_id = conversations.id`;
  await copy(
    'items',
    `${request} JOIN items ON items.id = item_id`,
    `'id', copy, 'title', 'Toy ' || n`,
  );
  await copy('requests', request, `'id', copy, 'item_id', copy, 'status', 'withdrawn'`);
  await copy('conversations', 'conversations', `'id', copy, 'request_id', copy`);
  await copy(
    'messages',
    lines('messages'),
    `'id', copy, 'conversation_id', copy, 'created_at', at`,
  );
  await copy(
    'inbox',
    lines('inbox'),
    `'conversation_id', copy, 'last_message_at', at, 'unread_count', 0`,
  );
}

test('a message costs one call to send and one to read, among 500 chats', async ({
  signUp,
  server,
}) => {
  const { priya, sam, id } = await startChat(signUp);
  await copyChat(server, id, 499);
  const { page } = await sam.open('/');
  const calls = recordCalls(page);
  await socketReady(page);
  await page.getByRole('tab', { name: 'Messages' }).click();

  const rows = page.getByRole('button', { name: /^Priya / });
  await rows.first().waitFor();
  // Found and scrolled in one step, since any one row may be unmounted between two.
  const scrollTo = (top: number) =>
    page.evaluate((top) => {
      const buttons = [...document.querySelectorAll('[role=button]')];
      let list = buttons.find(({ textContent }) => /Priya.*(Toy|Red scooter)/.test(textContent))!;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      list.scrollTop = top;
    }, top);
  await expect(async () => {
    await scrollTo(1e6);
    expect(await page.getByText('Toy 499').count()).toBe(1);
  }).toPass({ intervals: [50] });
  const mounted = await rows.count();
  await scrollTo(0);
  await expect(page.getByRole('button', { name: /^Priya .*Red scooter/ })).toBeInViewport();
  expect(mounted).toBeLessThan(40);
  await calls.settled();

  await say(priya, id, 'Is Saturday any good?');
  await expect(page.getByRole('button', { name: /Saturday any good\? 1 unread/ })).toBeVisible();
  await calls.toBe(['GET /conversations/unread', NEEDING_ANSWER]);

  await page.getByRole('button', { name: /^Priya .*Red scooter/ }).click();
  await expect(chatLog(page)).toContainText('Is Saturday any good?');
  await calls.toBe([
    'GET /conversations/:id',
    'GET /conversations/:id/hand-over',
    'GET /conversations/:id/messages',
    'GET /conversations/unread',
    'POST /conversations/:id/read',
  ]);

  await send(page, 'Saturday is perfect');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await priya.api.markRead({ params: { id }, body: { seq: 3 } });
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
  await calls.toBe(['POST /conversations/:id/messages']);

  await say(priya, id, 'See you then');
  await expect(chatLog(page)).toContainText('See you then');
  await calls.toBe(['POST /conversations/:id/read']);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Priya .*See you then$/ })).toBeVisible();
  await calls.toBe([NEEDING_ANSWER]);
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a chat of 5,000 messages keeps few rows, and typing redraws none', async ({
  signUp,
  server,
}) => {
  const { priya, sam, id } = await startChat(signUp);
  await fillChat(server, id, 5000);
  const { page } = await sam.open('/messages');
  await openChatWith(page, 'Priya');
  const notes = chatLog(page).getByText(/^Note \d+\./);
  await expect(chatLog(page).getByText('Note 5000.')).toBeInViewport();
  await socketReady(page);
  const atFirst = await heapMegabytes(page);

  const type = () => composer(page).pressSequentially('Thanks');
  expect(await redrawnBy(type, notes)).toBe(0);
  expect(await redrawnBy(type, composer(page))).toBe(1);

  const mostMounted = await chatLog(page).evaluate(async (list) => {
    let most = 0;
    while (!list.textContent.includes('You requested this item')) {
      // The list fetches a page each time that its top comes near again.
      for (const top of [2000, 0]) {
        list.scrollTop = top;
        await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
        most = Math.max(most, list.textContent.split('Note ').length - 1);
      }
    }
    return most;
  });
  const growth = (await heapMegabytes(page)) - atFirst;
  console.info(
    `5,000 messages: at most ${mostMounted} rows, and ${growth.toFixed(1)} MB more heap`,
  );
  expect(mostMounted).toBeLessThan(60);
  expect(growth).toBeLessThan(8);

  await send(page, 'Back to the end');
  await expect(chatLog(page).getByText('Back to the end')).toBeInViewport();
  await say(priya, id, 'The latest');
  await expect(chatLog(page).getByText('The latest')).toBeInViewport();
  const saved = await page.evaluate(() => JSON.stringify(localStorage));
  expect(saved.match(/Note \d+\./g)!.length).toBeLessThanOrEqual(limits.messagePage);
});
