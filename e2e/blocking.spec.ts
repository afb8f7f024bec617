import type { Page } from '@playwright/test';
import { checkState, expect, test } from './support';
import { chatLog, composer, confirm, send, socketReady, startChat } from './support/chat';
import { button, press, shown } from './support/controls';

const tile = (page: Page, title: string) => page.getByRole('link', { name: new RegExp(title) });

async function block(page: Page, name: string) {
  await press(page, 'More options');
  await confirm(page, `Block ${name}`);
  await expect(shown(page, /reservation or pickup between you will end/)).toBeVisible();
  await confirm(page, `Block ${name}`);
  await expect(shown(page, `${name} is blocked`)).toBeVisible();
}

test('a block from a chat stops messages and frees the item, until it is undone', async ({
  signUp,
}) => {
  const { priya, sam, item, request, path, typed } = await startChat(signUp);
  await priya.api.chooseRequest({ params: { id: request.id } });
  const { page } = await priya.open(path);
  const sams = await sam.open(path);
  await socketReady(sams.page);
  // Without a socket, Sam's chat stays open for writing after the block.
  await sams.network.cutSockets();
  await composer(sams.page).waitFor();

  await block(page, 'Sam');
  await expect(composer(page)).toBeHidden();
  await send(sams.page, 'Why not?');
  await expect(shown(sams.page, /Not sent/).first()).toBeVisible();
  await expect(shown(sams.page, /block/i)).toHaveCount(0);
  expect(await typed()).toEqual([]);
  expect(await priya.api.getItem({ params: { id: item.id } })).toMatchObject({
    status: 'available',
    reserved_for: null,
  });

  await page.goto('/settings');
  await press(page, 'Blocked parents');
  await button(page, 'Unblock Sam').waitFor();
  await checkState(page, 'blocked-full');
  await press(page, 'Unblock Sam');
  await confirm(page, 'Unblock');
  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();
  await checkState(page, 'blocked-empty');

  await sams.network.restore();
  await sams.page.reload();
  await send(sams.page, 'Hello again');
  await page.goto(path);
  await expect(chatLog(page).getByText('Hello again')).toBeVisible();
  expect(await typed()).toEqual(['Hello again']);
});

test('a block from an item clears saved lists, without waiting for the server', async ({
  signUp,
}) => {
  const [priya, sam, tom] = [await signUp('Priya'), await signUp('Sam'), await signUp('Tom')];
  await sam.listItem({ title: 'Red scooter' });
  await sam.listItem({ title: 'Toy garage' });
  await tom.listItem({ title: 'Picture books' });
  const { page } = await priya.open();
  await tile(page, 'Red scooter').click();

  const { promise: answered, resolve: answer } = Promise.withResolvers<void>();
  await page.route('**/items/search*', (route) => answered.then(() => route.continue()));
  await block(page, 'Sam');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await expect(tile(page, 'Toy garage')).toHaveCount(0);

  answer();
  await expect(tile(page, 'Picture books')).toBeVisible();
  await expect(tile(page, 'Toy garage')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Toy garage');
});

test('a report offers a block, which hides each parent’s card from the other', async ({
  signUp,
}) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { page } = await priya.open(`/parent/${sam.id}`);
  async function report() {
    await press(page, 'More options');
    await press(page, /^Report /);
    await page.getByRole('radio', { name: 'Asking for money' }).click();
    await confirm(page, 'Send report');
    await expect(page.getByRole('heading', { name: 'Block Sam too?' })).toBeVisible();
  }

  await report();
  await confirm(page, 'Not now');
  expect((await priya.api.listBlockedUsers()).items).toEqual([]);

  await report();
  await checkState(page, 'block-after-report');
  await confirm(page, 'Block Sam');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();

  const sams = await sam.open(`/parent/${priya.id}`);
  await expect(shown(sams.page, 'This parent’s card isn’t available')).toBeVisible();
  await checkState(sams.page, 'parent-gone');
});

test('a block that cannot be sent says so', async ({ signUp }) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { page, network } = await priya.open(`/parent/${sam.id}`);
  await press(page, 'More options');
  await confirm(page, 'Block Sam');
  await network.cut();
  await confirm(page, 'Block Sam');
  await expect(shown(page, /^Sam isn’t blocked yet/)).toBeVisible();
});
