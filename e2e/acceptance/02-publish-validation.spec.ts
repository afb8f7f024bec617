import { expect, expectAccessible, test } from '../support';
import { addPhotos, button, openTab, tile } from '../support/listing';

test('2. Publish validation', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open();
  await button(page, 'Add item').click();
  await page.getByLabel('Title').fill('Pram');
  await button(page, 'Publish').click();

  await expect(page.getByText('Add at least one photo')).toBeVisible();
  expect((await priya.api.listMyItems()).items).toEqual([]);
  await expectAccessible(page);

  await addPhotos(page);
  await expect(page.getByText('Add at least one photo')).toBeHidden();
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Pram' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(tile(page, 'Pram')).toContainText('Yours');
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Available' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pram/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeHidden();
});
