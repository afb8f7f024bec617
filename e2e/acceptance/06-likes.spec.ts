import { expect, expectAccessible, test } from '../support';
import { button, openTab, tile } from '../support/listing';

test('6. Likes', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem({ title: 'Red scooter' });

  const { page: sam } = await (await signUp('Sam')).open();
  await button(sam, 'Like Red scooter').click();
  await openTab(sam, 'Liked');
  await expect(sam.getByRole('heading', { name: 'Liked' })).toBeVisible();
  await expect(tile(sam, 'Red scooter')).toBeVisible();
  await openTab(sam, 'Browse');

  const { page: owner } = await priya.open(`/item/${id}`);
  await button(owner, 'Delete').click();
  await owner.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(owner.getByText('Item deleted')).toBeVisible();

  await openTab(sam, 'Liked');
  await expect(tile(sam, 'Red scooter')).toContainText('No longer available');
  await expect(tile(sam, 'Red scooter').getByText('Red scooter')).toHaveCSS(
    'color',
    'rgb(92, 107, 104)',
  );
  await expectAccessible(sam);

  await button(sam, 'Unlike Red scooter').click();
  await expect(sam.getByText('Nothing liked yet')).toBeVisible();
});
