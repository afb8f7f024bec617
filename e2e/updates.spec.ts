import type { Page } from '@playwright/test';
import { checkState, expect, test } from './support';
import { banner, socketReady, startChat } from './support/chat';
import { button, press, shown } from './support/controls';

const messagesTab = (page: Page, name = 'Messages') => page.getByRole('tab', { name, exact: true });
const REPLY = `SELECT moderation.reply($1, $2, 'Answering')`;

test('a moderator’s words arrive live, count in the badge, and are read once seen', async ({
  signUp,
  server,
}) => {
  const { priya, sam, item } = await startChat(signUp);
  const { page } = await priya.open('/messages');
  await socketReady(page);
  await expect(messagesTab(page, 'Messages, 1 unread')).toBeVisible();
  await expect(button(page, /^Updates/)).toBeHidden();

  await server.sql(REPLY, [priya.id, 'Thanks for writing in.']);
  await expect(banner(page)).toContainText('Thanks for writing in.');
  await expect(messagesTab(page, 'Messages, 2 unread')).toBeVisible();
  await checkState(page, 'messages-with-banner');

  await press(page, /^Updates/);
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  await server.sql(`SELECT moderation.hide('item', $1, 'A private reason')`, [item.id]);
  await expect(button(page, /Red scooter.* was hidden/)).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toHaveCount(2);
  await expect(page.getByText('A private reason')).toHaveCount(0);
  await expect.poll(async () => (await priya.api.countUnread()).unread_notices).toBe(0);
  await checkState(page, 'updates-new');

  await press(page, /was hidden/);
  await expect(page).toHaveURL(`/item/${item.id}`);
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(button(page, /^Updates/)).not.toHaveAccessibleName(/unread/);

  const sams = await sam.open('/updates');
  await expect(shown(sams.page, 'No updates yet')).toBeVisible();
  await checkState(sams.page, 'updates-empty');
});

test('updates can be read offline, and are marked read on reconnecting', async ({
  signUp,
  server,
}) => {
  const priya = await signUp('Priya');
  await server.sql(REPLY, [priya.id, 'Your listing is back.']);
  const { page, network } = await priya.open('/messages');
  await expect(button(page, /^Updates/)).toBeVisible();

  await network.cut();
  await press(page, /^Updates/);
  await expect(shown(page, 'Offline – showing your saved updates')).toBeVisible();
  await expect(shown(page, 'Your listing is back.')).toBeVisible();
  await checkState(page, 'updates-offline');

  await network.restore();
  await expect.poll(async () => (await priya.api.countUnread()).unread_notices).toBe(0);
  await press(page, 'Back');
  await expect(messagesTab(page)).toBeVisible();
});

test('a kind of notice that the app has not heard of shows, and opens its link', async ({
  signUp,
}) => {
  const { page } = await (await signUp('Priya')).open();
  const notice = {
    id: crypto.randomUUID(),
    kind: 'from_a_newer_server',
    title: 'Something new',
    body: 'Have a look.',
    link: '/profile',
    item_id: null,
    created_at: new Date().toISOString(),
    read_at: null,
  };
  await page.route('**/notices*', (route) =>
    route.fulfill({ json: { items: [notice], next_cursor: null } }),
  );
  await messagesTab(page).click();
  await press(page, /^Updates/);
  await press(page, /^Something new/);
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Liked', includeHidden: true })).toHaveCount(1);
});
