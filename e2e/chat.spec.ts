import { checkState, expect, test } from './support';
import {
  banner,
  chatLog,
  clocks,
  composer,
  confirm,
  openChatWith,
  say,
  send,
  socketReady,
  startChat,
} from './support/chat';
import { press } from './support/controls';

test('the outbox and typed text survive a reload, and messages keep their order', async ({
  signUp,
}) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page } = await sam.open(path);
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  for (const text of ['One', 'Two', 'Three']) await send(page, text);
  await composer(page).fill('Half a thought');
  await expect(clocks(page)).toHaveCount(3);

  await page.reload();
  await expect(clocks(page)).toHaveCount(3);
  await expect(composer(page)).toHaveValue('Half a thought');

  await page.unrouteAll();
  await expect.poll(typed, { timeout: 30_000 }).toEqual(['One', 'Two', 'Three']);
  await expect(clocks(page)).toHaveCount(0);
});

test('a message whose answer is lost arrives once', async ({ signUp }) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page } = await sam.open(path);
  let posts = 0;
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST' || ++posts > 3) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await send(page, 'Just the once');
  await send(page, 'And then this');
  await expect.poll(typed).toEqual(['Just the once', 'And then this']);
  await expect(clocks(page)).toHaveCount(0);
  await expect(chatLog(page).getByText('Just the once')).toHaveCount(1);
});

test('chats are readable after a start without the server, even one never opened', async ({
  signUp,
}) => {
  const { priya, sam, id } = await startChat(signUp);
  await say(priya, id, 'It’s the house with the green door');
  await say(priya, id, 'Any time after four');
  const { page, network } = await sam.open('/messages');
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toMatch(/green door/);
  await expect.poll(saved).toMatch(/last_message/);

  await network.cutSockets();
  await page.route('**', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText('Offline – showing your saved chats')).toBeVisible();
  await checkState(page, 'messages-offline');
  await openChatWith(page, 'Priya');
  await expect(chatLog(page)).toContainText('It’s the house with the green door');

  await say(priya, id, 'Sent while you were away');
  await page.unrouteAll();
  await expect(chatLog(page)).toContainText('Sent while you were away', { timeout: 30_000 });
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('the app polls every 15 seconds while the socket is down, and not otherwise', async ({
  signUp,
}) => {
  const { priya, sam, id, path } = await startChat(signUp);
  const { page, network } = await sam.open(path);
  await socketReady(page);
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/me'), page.reload()]);
  await page.waitForLoadState('networkidle');
  let polls = 0;
  page.on('request', (request) => void (polls += Number(request.url().endsWith('/me'))));
  await page.clock.runFor(16_000);
  expect(polls).toBe(0);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await Promise.all([page.waitForResponse('**/health'), network.cutSockets()]);
  await say(priya, id, 'Can you hear me?');
  await page.clock.runFor(14_000);
  expect(polls).toBe(0);
  await page.clock.runFor(1000);
  await expect.poll(() => polls).toBe(1);
  await page.clock.resume();
  await expect(chatLog(page)).toContainText('Can you hear me?');
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('while the socket is down, a poll that finds news shows a banner', async ({ signUp }) => {
  const { priya, sam, id } = await startChat(signUp);
  const { page, network } = await sam.open('/liked');
  await socketReady(page);
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/me'), page.reload()]);
  await page.waitForLoadState('networkidle');

  await Promise.all([page.waitForResponse('**/health'), network.cutSockets()]);
  await say(priya, id, 'Can you hear me?');
  await page.clock.runFor(15_000);
  await page.getByRole('button', { name: /something new in Messages/ }).click();
  await expect(page.getByText('Can you hear me?')).toBeVisible();
});

test('a long chat opens at its end, and scrolling up brings the rest', async ({ signUp }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  for (let n = 1; n <= 70; n++) await say(priya, id, `Note ${n}.`);
  const { page } = await sam.open(path);
  await expect(page.getByText('Note 70.')).toBeInViewport();
  await say(priya, id, 'The latest');
  await expect(page.getByText('The latest')).toBeInViewport();

  await chatLog(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('You requested this item')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await send(page, 'Back to the end');
  await expect(chatLog(page).getByText('Back to the end')).toBeInViewport();
  await expect.poll(() => sam.api.countUnread()).toMatchObject({ unread_count: 0 });
});

test('a banner announces a message, except in the chat that is open', async ({ signUp }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  const { page } = await sam.open(path);
  await socketReady(page);
  await say(priya, id, 'First');
  await expect(chatLog(page)).toContainText('First');
  await expect.poll(() => sam.api.countUnread()).toMatchObject({ unread_count: 0 });
  expect(await banner(page).count()).toBe(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await say(priya, id, 'Second');
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Red scooter New message from Priya' }).click();
  await expect(chatLog(page)).toContainText('Second');
});

test('a suspended parent’s message shows “Not sent”, to retry or delete', async ({
  signUp,
  server,
}) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page } = await sam.open(path);
  const suspend = (suspended: boolean) =>
    server.sql('UPDATE profiles SET suspended = $2 WHERE id = $1', [sam.id, suspended]);
  await suspend(true);
  await send(page, 'Keep this');
  await send(page, 'Drop this');
  await expect(page.getByText('Not sent', { exact: true })).toHaveCount(2);
  await expect(chatLog(page)).toContainText('Account restricted – contact support');
  await checkState(page, 'chat-not-sent');

  await page.goto('/profile');
  await expect(page.getByText('Account restricted – contact support')).toBeVisible();
  await checkState(page, 'profile-restricted');
  await suspend(false);
  await page.goto(path);
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Delete' }).click();
  await checkState(page, 'chat-delete-question');
  await confirm(page, 'Delete');
  await expect(page.getByText('Not sent', { exact: true })).toHaveCount(0);
  await expect.poll(typed).toEqual(['Keep this']);
});

test('a message that is too long is explained and kept', async ({ signUp }) => {
  const { sam, path } = await startChat(signUp);
  const { page } = await sam.open(path);
  await send(page, 'a'.repeat(2001));
  await expect(page.getByText('Enter a message of at most 2000 characters')).toBeVisible();
  await expect(composer(page)).toHaveValue('a'.repeat(2001));
  await checkState(page, 'chat-message-too-long');
});

test('a chat outlives its item, and is read-only once the other parent has gone', async ({
  signUp,
}) => {
  const { priya, sam, item, id, path } = await startChat(signUp);
  const { page } = await sam.open(path);
  await priya.api.deleteItem({ params: { id: item.id } });
  await expect(page.getByText('Item removed', { exact: true })).toBeVisible();
  await send(page, 'Never mind');
  await say(priya, id, 'Sorry!');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await priya.api.deleteMe();
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(chatLog(page)).toContainText('Sorry!');
  await checkState(page, 'chat-parent-deleted');
  await expect(composer(page)).toHaveCount(0);
});

test('either parent can report a chat', async ({ signUp, server }) => {
  const { priya, sam, path } = await startChat(signUp);
  for (const parent of [priya, sam]) {
    const { page } = await parent.open(path);
    await page.getByRole('button', { name: 'More options' }).click();
    await press(page, /^Report /);
    await confirm(page, 'Send report');
    await expect(page.getByText('Choose a reason')).toBeVisible();
    await page.getByRole('radio', { name: 'Reselling free items' }).click();
    await page.getByLabel('What happened?').fill('Saw it for sale');
    await confirm(page, 'Send report');
    await expect(page.getByText('A moderator will take a look.')).toBeVisible();
  }
  const reason = 'Reselling free items\nSaw it for sale';
  expect(await server.sql('SELECT reporter_id, reason FROM reports ORDER BY created_at')).toEqual([
    { reporter_id: priya.id, reason },
    { reporter_id: sam.id, reason },
  ]);
});
