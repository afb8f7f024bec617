import { checkState, expect, test } from './support';
import { field, press } from './support/controls';

test.use({ settings: { RATE_LIMITS: 'on' } });

test('after too many guesses, sign-in says when to try again and keeps what was typed', async ({
  page,
  signUp,
}) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const guess = () => sam.api.signIn({ body: { email: priya.email, password: 'a wrong guess' } });
  await Promise.allSettled(Array.from({ length: 10 }, guess));

  await page.goto('/sign-in');
  await field(page, 'Email').fill(priya.email);
  await field(page, 'Password').fill('one more guess');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/Try again in \d+ minutes\./);
  await expect(field(page, 'Email')).toHaveValue(priya.email);
  await checkState(page, 'sign-in-too-many-tries');

  await field(page, 'Email').fill(sam.email);
  await field(page, 'Password').fill(sam.password);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});
