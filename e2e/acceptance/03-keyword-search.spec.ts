import { expect, expectAccessible, test } from '../support';
import { tile } from '../support/listing';

test('3. Keyword search', async ({ signUp }) => {
  const priya = await signUp('Priya', { district: 'LS6' });
  await priya.listItem({ title: 'Red scooter' });
  await priya.listItem({ title: 'Travel cot' });

  const { page } = await (await signUp('Sam', { district: 'LS6' })).open();
  await expect(tile(page, 'Travel cot')).toBeVisible();
  await page.getByRole('searchbox').fill('scooter');

  await expect(tile(page, 'Travel cot')).toBeHidden();
  await expect(tile(page, 'Red scooter')).toContainText('<1 mi');
  await expectAccessible(page);
});
