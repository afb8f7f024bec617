import { expect, test } from '../support';
import { applyFilter, tile } from '../support/listing';

test('4. Distance filter', async ({ signUp }) => {
  const priya = await signUp('Priya', { district: 'LS6' });
  await priya.listItem({ title: 'Red scooter' });
  await priya.listItem({ title: 'Travel cot', district_code: 'WD17' });
  const { page } = await (await signUp('Sam', { district: 'SW1A' })).open();

  await applyFilter(page, '25 miles');
  await expect(tile(page, 'Travel cot')).toBeVisible();
  await expect(tile(page, 'Red scooter')).toBeHidden();

  await applyFilter(page, 'All UK');
  await expect(tile(page, 'Red scooter')).toContainText(/17\d mi/);
});
