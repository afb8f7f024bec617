import { expect, test } from '../support';
import { ask, banner, chatLog, confirm, openChatWith, socketReady } from '../support/chat';

test('9. Reserve and give', async ({ signUp }) => {
  const [priya, sam, cleo] = [await signUp('Priya'), await signUp('Sam'), await signUp('Cleo')];
  const item = await priya.listItem({ title: 'Red scooter' });
  await ask(sam, item);
  await ask(cleo, item);
  const { page: c } = await cleo.open('/');
  await expect(c.getByText('Red scooter')).toBeVisible();
  await socketReady(c);
  const { page: b } = await sam.open('/messages');
  await openChatWith(b, 'Priya');

  const { page: a } = await priya.open('/messages');
  await openChatWith(a, 'Sam');
  await a.getByRole('button', { name: 'Choose this parent' }).click();
  await expect(chatLog(a)).toContainText('You chose Sam');
  await expect(b.getByRole('button', { name: 'Red scooter Reserved for you' })).toBeVisible();

  await a.getByRole('button', { name: 'Mark given' }).click();
  await expect(a.getByText('1 other parent will be told that it has gone.')).toBeVisible();
  await confirm(a, 'Mark given');

  await expect(banner(c)).toContainText('Red scooter');
  await banner(c).click();
  await expect(c.getByRole('button', { name: 'Red scooter Declined' })).toBeVisible();
  await expect(chatLog(c)).toContainText('This item has gone to another parent');
  await expect(b.getByRole('button', { name: 'Red scooter Given to you' })).toBeVisible();

  await c.getByRole('button', { name: 'Back' }).click();
  await expect(c.getByText('No items match – try a wider distance.')).toBeVisible();
  expect((await sam.api.searchItems({ query: { query: 'scooter' } })).items).toEqual([]);
});
