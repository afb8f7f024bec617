import { expect, expectAccessible, test } from '../support';
import { button, tile } from '../support/listing';

test('8. No self-request', async ({ signUp }) => {
  const priya = await signUp('Priya');
  await priya.listItem({ title: 'Red scooter' });
  const { page } = await priya.open();
  await tile(page, 'Red scooter').click();

  await expect(page.getByText('Priya (you)')).toBeVisible();
  for (const name of ['Edit', 'Mark given', 'Delete'])
    await expect(button(page, name)).toBeVisible();
  await expect(page.getByRole('button', { name: /Request|Like/ })).toHaveCount(0);
  await expectAccessible(page);
});
