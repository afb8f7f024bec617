import type { Page } from '@playwright/test';
import { checkState, expect, test } from './support';
import { ask, chatLog, confirm, startChat } from './support/chat';

const standing = (page: Page, label: string) =>
  expect(page.getByRole('button', { name: `Red scooter ${label}`, exact: true })).toBeVisible();

/** Picks from the open menu, then answers the question that follows. */
async function pickAndConfirm(page: Page, action: string) {
  await confirm(page, action);
  await expect(page.getByText(/will be told/)).toBeVisible();
  await confirm(page, action);
}

test('the owner weighs the requests, then chooses, un-reserves and declines', async ({
  signUp,
}) => {
  const { priya, sam, item, path } = await startChat(signUp);
  await ask(await signUp('Cleo', { district: 'LS1' }), item, 'We can come today');
  const { page: sams } = await sam.open(path);
  const { page } = await priya.open(`/item/${item.id}/requests`);
  const from = (name: string) => page.getByRole('group', { name: `Request from ${name}` });
  await expect(from('Cleo')).toContainText(/\d mi · asked .*We can come today/);
  await checkState(page, 'requests-open');

  await from('Sam').getByRole('button', { name: 'Choose this parent' }).click();
  await standing(sams, 'Reserved for you');
  await expect(page.getByRole('button', { name: 'Choose this parent' })).toHaveCount(0);
  await expect(sams.getByRole('button', { name: /Mark given|Choose/ })).toHaveCount(0);

  await page.getByRole('button', { name: 'More for Sam' }).click();
  await pickAndConfirm(page, 'Un-reserve');
  await standing(sams, 'Requested');

  await from('Cleo').getByRole('button', { name: 'Choose this parent' }).click();
  await standing(sams, 'Reserved for another parent');

  await page.getByRole('button', { name: 'More for Sam' }).click();
  await pickAndConfirm(page, 'Decline');
  await expect(from('Sam')).toContainText('Declined');
  await standing(sams, 'Declined');
  await expect(sams.getByRole('button', { name: 'Ask again' })).toHaveCount(0);
});

test('a chosen parent withdraws, which frees the item, and asks again', async ({ signUp }) => {
  const { priya, sam, request, path } = await startChat(signUp);
  await priya.api.chooseRequest({ params: { id: request.id } });
  const { page } = await sam.open(path);
  await page.getByRole('button', { name: 'More options' }).click();
  await checkState(page, 'chat-menu-requester');
  await pickAndConfirm(page, 'Withdraw request');
  await standing(page, 'Withdrawn');
  await expect(chatLog(page)).toContainText('You withdrew your request');

  await page.getByRole('button', { name: 'Ask again' }).click();
  await standing(page, 'Requested');
});

for (const [recipient, told, outcome] of [
  ['Sam', '1 other parent', 'Given to you'],
  ['Someone else', '2 other parents', 'Declined'],
] as const) {
  test(`marking an available item given asks who got it: ${recipient}`, async ({ signUp }) => {
    const { priya, sam, item, path } = await startChat(signUp);
    await ask(await signUp('Cleo'), item);
    const { page } = await priya.open(`/item/${item.id}`);
    await page.getByRole('button', { name: 'Mark given' }).click();
    await expect(page.getByRole('heading', { name: 'Who got it?' })).toBeVisible();
    await page.getByRole('radio', { name: recipient }).click();
    await expect(page.getByText(`${told} will be told`)).toBeVisible();
    if (recipient === 'Sam') await checkState(page, 'mark-given-who');
    await confirm(page, 'Mark given');
    await standing((await sam.open(path)).page, outcome);
  });
}

test('the limit leads to the open requests, and the note waits meanwhile', async ({ signUp }) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  for (let n = 1; n <= 10; n++) await ask(sam, await priya.listItem({ title: `Book ${n}` }));
  const { page } = await sam.open(`/item/${(await priya.listItem()).id}`);
  await page.getByRole('button', { name: 'Request', exact: true }).click();
  await page.getByLabel('Message to Priya').fill('One more, please');
  await confirm(page, 'Send request');
  await expect(page.getByText('You can have up to 10 open requests.')).toBeVisible();
  await checkState(page, 'request-sheet-at-limit');

  await confirm(page, 'See open requests');
  await page.getByRole('button', { name: 'Withdraw request for Book 10' }).click();
  await confirm(page, 'Withdraw request');
  await expect(page.getByText('You’re using 9 of your 10 requests.')).toBeVisible();
  await checkState(page, 'open-requests-full');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Request', exact: true }).click();
  await confirm(page, 'Send request');
  await expect(chatLog(page)).toContainText('One more, please');
});

test('the network going while a note is typed disables sending and keeps the note', async ({
  signUp,
}) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { page, network } = await sam.open(`/item/${(await priya.listItem()).id}`);
  await page.getByRole('button', { name: 'Request', exact: true }).click();
  await page.getByLabel('Message to Priya').fill('On the bus');
  await network.cut();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();
  await checkState(page, 'request-sheet-offline');
  await network.restore();
  await confirm(page, 'Send request');
  await expect(chatLog(page)).toContainText('On the bus');
});
