import { checkState, expect } from '../support';
import { press, test } from '../support/facebook';

test('11. Facebook sign-in', async ({ page, facebook, server }) => {
  facebook.expect({ id: '10160123456789012345', name: 'Priya Raman' });
  await page.goto('/');
  await press(page, 'Continue with Facebook');
  await expect(page.getByRole('heading', { name: 'Sign in as Priya Raman?' })).toBeVisible();
  await checkState(page, 'page-facebook-confirm');
  await press(page, 'Continue to Hand-Me-Down');

  await expect(page.getByLabel('Display name')).toHaveValue('Priya Raman');
  expect(await server.sql('SELECT display_name FROM profiles')).toEqual([
    { display_name: 'Priya Raman' },
  ]);
  await checkState(page, 'location-with-name');
  await page.getByLabel('Display name').fill('Priya');
  await page.getByLabel('Postcode district').fill('LS6');
  await press(page, 'Continue');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await press(page, 'Continue with Facebook');
  await press(page, 'Continue to Hand-Me-Down');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Priya', { exact: true })).toBeVisible();
});
