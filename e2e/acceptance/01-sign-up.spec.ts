import { expect, expectAccessible, test } from '../support';
import { button, openTab } from '../support/listing';

test('1. Sign-up and first listing', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Email sign-up / sign-in').click();
  await page.getByLabel('Display name').fill('Priya');
  await page.getByRole('textbox', { name: 'Email' }).fill('priya@example.com');
  await page.getByLabel('Password', { exact: true }).fill('purple wellies in puddles');
  await button(page, 'Create account').click();
  await page.getByLabel('Postcode district').fill('LS6');
  await button(page, 'Continue').click();

  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'My items' })).toBeVisible();
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
});
