import { signedRequest } from '../apps/server/test/facebook';
import { checkState, expect } from './support';
import { press, test } from './support/facebook';

test.beforeEach(({ page }) => page.goto('/'));

test('a Facebook parent can add an email', async ({ page, facebook, server }) => {
  facebook.expect({ id: '7', name: 'Sam' });
  await press(page, 'Continue with Facebook');
  await press(page, 'Continue to Hand-Me-Down');
  await page.getByLabel('Postcode district').fill('LS6');
  await press(page, 'Continue');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Settings');
  await page.getByRole('button', { name: 'Add an email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await checkState(page, 'email-first');
  await press(page, 'Save');
  const { subject } = await server.mailTo('sam@example.com');
  await page.getByRole('textbox', { name: 'Code' }).fill(subject!.slice(0, 6));
  await press(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'Add a password' })).toBeVisible();
  await checkState(page, 'settings-facebook');
});

test('a failure or a change of mind leads back to Welcome', async ({ page, facebook, server }) => {
  const failure = page.getByText('Facebook couldn’t sign you in');
  facebook.expect({ id: '7', fails: { at: 'me', with: 'server error' } });
  await press(page, 'Continue with Facebook');
  await expect(failure).toBeVisible();
  await checkState(page, 'welcome-facebook-failed');

  facebook.expect({ id: '7', name: 'Sam' });
  await press(page, 'Continue with Facebook');
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Continue with Facebook' })).toBeEnabled();
  await expect(failure).toBeHidden();
  expect(await server.sql('SELECT FROM profiles')).toEqual([]);
});

test('a deletion at Facebook’s request has a page that confirms it', async ({ page, request }) => {
  const form = { signed_request: signedRequest('7') };
  const { url } = await (await request.post('/auth/facebook/deletion', { form })).json();
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Your data has been deleted' })).toBeVisible();
  await checkState(page, 'page-facebook-deleted');
});

test('a shared link outlasts the trip to Facebook', async ({ page, facebook, signUp }) => {
  const item = await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  facebook.expect({ id: '7', name: 'Sam' });
  await page.goto(`/item/${item.id}`);
  await press(page, 'Continue with Facebook');
  await press(page, 'Continue to Hand-Me-Down');
  await page.getByLabel('Postcode district').fill('LS6');
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Red scooter' })).toBeVisible();
});
