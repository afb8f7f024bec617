import type { Page } from '@playwright/test';
import { checkState, expect, picture, test } from './support';
import { chatLog, composer, confirm, say, startChat } from './support/chat';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const photo = (page: Page) => button(page, 'Photo').locator('img');
const saved = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function addPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await confirm(page, 'Choose from library');
  await (await chooser).setFiles(await picture());
}

test('a photo waits while offline, arrives, opens in full and can be removed', async ({
  signUp,
}) => {
  const { priya, sam, path } = await startChat(signUp);
  const { page: sams } = await sam.open(path);
  const { page, network } = await priya.open(path);
  await expect(composer(page)).toBeVisible();
  await network.cut();
  await addPhoto(page);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await checkState(page, 'chat-photo-waiting');

  const fetched = sams.waitForResponse(/\/media\/chats\//);
  await network.restore();
  expect((await fetched).headers()['cache-control']).toBe('no-store');
  await expect(photo(sams)).toHaveJSProperty('naturalWidth', 400);
  await button(sams, 'Photo').click();
  // The thumbnail stands in until the full picture has come.
  await expect(sams.getByRole('img', { name: 'Photo from the chat' }).last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await checkState(sams, 'chat-photo-whole');
  await confirm(sams, 'Close');
  expect(await saved(sams)).not.toContain('data:image');

  await button(page, 'Photo').click({ delay: 900 });
  await confirm(page, 'Remove');
  await expect(chatLog(sams)).toContainText('Message removed');
  await expect(photo(sams)).toHaveCount(0);
});

test('a refused photo says why, and can be sent again', async ({ signUp, server }) => {
  const { priya, path } = await startChat(signUp);
  const { page } = await priya.open(path);
  const suspend = (on: boolean) =>
    server.sql('UPDATE profiles SET suspended = $1 WHERE id = $2', [on, priya.id]);
  await expect(composer(page)).toBeVisible();
  await suspend(true);
  await addPhoto(page);
  await expect(chatLog(page).getByRole('alert')).toContainText('Account restricted');
  await checkState(page, 'chat-photo-refused');
  await suspend(false);
  await button(page, 'Retry').click();
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(photo(page)).toBeVisible();
});

test('a removed message leaves the other’s saved copy, unopened', async ({ signUp }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  await say(priya, id, 'We’re at 12 Acacia Road');
  await say(priya, id, 'Any time');
  const { page: sams, network } = await sam.open('/messages');
  await expect.poll(() => saved(sams)).toContain('Acacia');
  await network.cut();

  const { page } = await priya.open(path);
  await button(page, 'More options').click();
  await confirm(page, 'Remove a message');
  await checkState(page, 'chat-removing');
  await button(page, 'Remove: We’re at 12 Acacia Road').click();
  await confirm(page, 'Remove');
  await expect(chatLog(page)).toContainText('Message removed');
  await expect(chatLog(page)).not.toContainText('Acacia');

  await network.restore();
  await sams.reload();
  await expect.poll(() => saved(sams)).not.toContain('Acacia');
});

test('a blocked chat is read-only, and only the blocker can unblock', async ({ signUp }) => {
  const { priya, sam, path } = await startChat(signUp);
  const { page: sams } = await sam.open(path);
  const { page } = await priya.open(path);
  await button(page, 'More options').click();
  await confirm(page, 'Block Sam');
  await expect(page.getByText('Block Sam?')).toBeVisible();
  await confirm(page, 'Block Sam');
  await expect(page.getByText('You blocked Sam.')).toBeVisible();
  await expect(sams.getByText('You can no longer reply in this chat.')).toBeVisible();
  await expect(button(sams, 'Unblock')).toHaveCount(0);
  await checkState(page, 'chat-blocked-by-me');

  await button(page, 'Unblock').click();
  await confirm(page, 'Unblock');
  await expect(composer(page)).toBeVisible();
});
