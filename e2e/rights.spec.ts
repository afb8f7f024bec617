import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { checkState, expect, test } from './support';
import { confirm, say, startChat } from './support/chat';
import { field, press, shown } from './support/controls';

async function expectLegalPages(page: Page) {
  for (const name of ['Terms of use', 'Privacy notice']) {
    const opening = page.context().waitForEvent('page');
    await page.getByRole('link', { name }).click();
    const opened = await opening;
    await expect(opened.getByRole('heading', { level: 1 })).toHaveText(name);
    await opened.close();
  }
}

test('a suspended parent downloads their data', async ({ signUp, server }) => {
  const { priya, sam, id } = await startChat(signUp);
  await say(priya, id, 'Saturday suits me');
  await server.sql(`SELECT moderation.suspend($1, 'Spam')`, [priya.id]);
  const { page } = await priya.open('/settings');

  const downloading = page.waitForEvent('download');
  await press(page, /^Export my data/);
  const download = await downloading;

  expect(download.suggestedFilename()).toBe('hand-me-down.zip');
  const files = Object.entries(unzipSync(await readFile(await download.path())));
  const records = files.filter(([name]) => name.endsWith('.json'));
  const text = records.map(([, bytes]) => strFromU8(bytes)).join();
  expect(text).toContain(priya.email);
  expect(text).toContain('Saturday suits me');
  expect(text).not.toContain(sam.email);
  expect(files.filter(([name]) => name.endsWith('.jpg'))).toHaveLength(1);
});

test('Welcome links to the terms and the privacy notice', async ({ page }) => {
  await page.goto('/');
  await expectLegalPages(page);
});

test('About links to them too, and credits the HEIC decoder', async ({ signUp }) => {
  const { page } = await (await signUp('Sam')).open('/settings/about');
  await expect(shown(page, /heic-to.*LGPL-3\.0/)).toBeVisible();
  await expectLegalPages(page);
});

test('a signed-out parent deletes their account from the web page', async ({ page, signUp }) => {
  const { priya, sam, id } = await startChat(signUp);
  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Sign in and delete my account' }).click();

  await press(page, 'Email sign-up / sign-in');
  await press(page, /Sign in$/);
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await field(page, 'Email').fill(priya.email);
  await field(page, 'Password').fill(priya.password);
  await press(page, 'Sign in');

  await expect(page).toHaveURL('/settings/delete-account');
  await expect(shown(page, priya.email)).toBeVisible();
  await checkState(page, 'delete-account-signed-in');
  await press(page, 'Delete account');
  await confirm(page, 'Delete my account');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  expect((await sam.api.getConversation({ params: { id } })).other.display_name).toBe(
    'Deleted user',
  );
});
