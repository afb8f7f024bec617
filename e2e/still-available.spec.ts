import { checkState, expect, test } from './support';
import { button, openTab, tile } from './support/listing';
import type { TestServer } from './support/server';

async function letDaysPass(server: TestServer, days: number) {
  await server.sql(
    `UPDATE items SET created_at = created_at - $1::interval,
       confirmed_at = confirmed_at - $1::interval,
       confirmation_asked_at = confirmation_asked_at - $1::interval`,
    [`${days} days`],
  );
  await server.runJob('tidy-stale');
}

test('one checklist gives, deletes and keeps everything that is due', async ({
  signUp,
  server,
}) => {
  const priya = await signUp('Priya');
  for (const title of ['Kite', 'Abacus', 'Sledge', 'Drum']) await priya.listItem({ title });
  await letDaysPass(server, 31);
  await priya.listItem({ title: 'Red scooter' });
  const { page } = await priya.open('/profile');
  await expect(page.getByText('Are 4 items still available?')).toBeVisible();
  await button(page, 'Check now').click();
  await expect(button(page, 'Keep all 4 listed')).toBeVisible();
  await checkState(page, 'still-available-list');

  const sheet = page.getByRole('dialog');
  await button(page, 'Delete Kite').click();
  await sheet.getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Keep all 3 listed')).toBeVisible();
  await button(page, 'Mark given: Abacus').click();
  await sheet.getByRole('button', { name: 'Mark given' }).click();
  await button(page, 'Keep all 2 listed').click();
  await expect(page.getByText('All up to date')).toBeVisible();
  await checkState(page, 'still-available-empty');
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Given' })).toBeVisible();
  await expect(button(page, 'Check now')).toBeHidden();

  await letDaysPass(server, 8);
  const { items } = await priya.api.listMyItems();
  expect(items.map(({ title, status }) => `${title} ${status}`)).toEqual([
    'Red scooter available',
    'Drum available',
    'Sledge available',
    'Abacus given',
  ]);
});

test('an unanswered listing pauses for everyone, and one tap relists it', async ({
  signUp,
  server,
}) => {
  const [priya, sam, jo] = [await signUp('Priya'), await signUp('Sam'), await signUp('Jo')];
  const params = { id: (await priya.listItem({ title: 'Kite' })).id };
  const drum = await priya.listItem({ title: 'Drum' });
  await sam.api.requestItem({ params });
  await jo.api.likeItem({ params });
  await letDaysPass(server, 31);
  await letDaysPass(server, 8);

  const { page: liker } = await jo.open();
  await expect(liker.getByText('No items match – try a wider distance.')).toBeVisible();
  await openTab(liker, 'Liked');
  await expect(tile(liker, 'Kite')).toContainText('Paused');
  await tile(liker, 'Kite').click();
  await expect(liker.getByText('Paused until its giver says')).toBeVisible();
  await expect(button(liker, 'Paused')).toBeDisabled();
  await checkState(liker, 'item-paused-seeker');

  const { page } = await priya.open(`/item/${drum.id}`);
  await expect(page.getByText('Paused, so it isn’t in search')).toBeVisible();
  await checkState(page, 'item-paused-owner');
  await button(page, 'Relist').click();
  await expect(button(page, 'Mark given')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await checkState(page, 'my-items-paused');
  await button(page, 'Relist Kite').click();
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeHidden();

  const { page: requester } = await sam.open();
  await tile(requester, 'Kite').click();
  await expect(button(requester, 'Ask again')).toBeVisible();
  await checkState(requester, 'item-ask-again');
});
