import { checkState, expect, picture, test } from '../support';
import { ask } from '../support/chat';
import { button, field, press, shown } from '../support/controls';
import { checkDialogs } from '../support/dialogs';
import { longText, longWords } from '../support/long-text';

test('the forms for getting in: blank, waiting, refused and offline', async ({ network, page }) => {
  await page.goto('/sign-up');
  await field(page, 'Display name').waitFor();
  await checkState(page, 'sign-up-blank');
  await field(page, 'Display name').fill(longText.name);
  await field(page, 'Email').fill(longText.email);
  await field(page, 'Password').fill('purple wellies in puddles');
  await page.route('**/auth/signup', () => undefined);
  await press(page, 'Create account');
  await expect(button(page, 'Create account')).toHaveAttribute('aria-busy', 'true');
  await checkState(page, 'sign-up-waiting');

  await press(page, 'Already have an account? Sign in');
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await checkState(page, 'sign-in-plain');
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkState(page, 'sign-in-refused');

  await press(page, 'Forgotten your password?');
  await press(page, 'I already have a code');
  await field(page, 'Code from the email').fill('WRONG');
  await field(page, 'New password').fill('purple wellies in puddles');
  await press(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkState(page, 'reset-password-refused');

  await press(page, 'Ask for a new code');
  await network.cut();
  await press(page, 'Email me a code');
  await expect(shown(page, 'Can’t reach Hand-Me-Down')).toBeVisible();
  await checkState(page, 'forgot-password-offline');
});

test('the return from Facebook, while it waits', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('facebook-attempt', JSON.stringify({ state: 'mine', verifier: 'v' })),
  );
  await page.route('**/auth/facebook', () => undefined);
  await page.goto('/facebook?state=mine&ticket=t');
  await expect(shown(page, 'Signing you in…')).toBeVisible();
  await checkState(page, 'facebook-return-waiting');
});

test('a screen that cannot be drawn offers another try', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('about:blank');
  await page.route(`**/users/${sam.id}`, (route) => route.fulfill({ json: {} }));
  await page.goto(`/parent/${sam.id}`);
  await expect(shown(page, 'Your drafts and unsent messages are safe.')).toBeVisible();
  await checkState(page, 'crash-plain');
});

test('Profile and Settings, with the longest words and offline', async ({ signUp }) => {
  const [me, other] = [await signUp(longText.name, { district: 'LL61' }), await signUp('Sam')];
  const { email } = longText;
  await me.api.changeEmail({ body: { email, password: me.password } });
  const { buffer: bytes, mimeType: type } = await picture();
  await me.api.setAvatar({ picture: { bytes, type } });
  await me.listItem({ title: longText.title });
  await other.api.updateMe({ body: { display_name: longText.otherName } });
  await me.api.blockUser({ params: { id: other.id } });

  const { page, network } = await me.open('/profile');
  await expect(shown(page, `Please confirm ${email}`)).toBeVisible();
  await expect(shown(page, /you’ve passed on/)).toBeVisible();
  await checkState(page, 'profile-long');

  await press(page, 'Enter code');
  await field(page, 'Code').fill('12345');
  await press(page, 'Confirm');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkState(page, 'confirm-email-long');
  await press(page, 'Back');

  await press(page, 'Settings');
  await checkState(page, 'settings-long');
  await checkDialogs(page, {
    'settings-photo-menu': ['Change photo'],
    'settings-remove-photo': ['Remove photo'],
    'settings-district': [/^District/],
    'settings-sign-out': ['Sign out'],
    'settings-sign-out-everywhere': ['Sign out everywhere'],
  });
  await press(page, /^District/);
  await field(page, 'Postcode district').fill('YO1');
  await page.keyboard.press('Enter');
  await button(page, 'Leave it').waitFor();
  await checkState(page, 'settings-move-listings');
  await press(page, 'Leave it');

  for (const [state, row, submit] of [
    ['password-invalid', 'Change password', 'Save'],
    ['help-invalid', 'Feedback and help', 'Send message'],
  ] as const) {
    await press(page, row);
    await press(page, submit);
    await expect(page.getByRole('alert').first()).toBeVisible();
    await checkState(page, state);
    await press(page, 'Back');
  }

  await page.route('**/me/export', () => undefined);
  await press(page, /^Export my data/);
  await expect(shown(page, 'Gathering it up…')).toBeVisible();
  await checkState(page, 'settings-exporting');

  await press(page, 'Blocked parents');
  await checkDialogs(page, { 'blocked-unblock-question': [/^Unblock /] });
  await network.cut();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await checkState(page, 'blocked-long-offline');
  for (const screen of ['settings', 'profile']) {
    await press(page, 'Back');
    await expect(shown(page, /^Offline/)).toBeVisible();
    await checkState(page, `${screen}-offline`);
  }
});

test('a parent’s card, with the longest words and offline', async ({ signUp }) => {
  const [giver, sam] = [await signUp(longText.name), await signUp('Sam')];
  const thanker = await signUp('Tom');
  for (let n = 1; n <= 3; n++) {
    const item = await giver.listItem();
    const { id } = await ask(thanker, item);
    await giver.api.markGiven({ params: { id: item.id }, body: { request_id: id } });
    await thanker.api.leaveThanks({ params: { id }, body: { text: longWords(200) } });
  }
  await giver.listItem({ title: longText.title });
  const { page, network } = await sam.open(`/parent/${giver.id}`);
  await button(page, 'Show more thanks').waitFor();
  await checkState(page, 'parent-long');
  await checkDialogs(page, {
    'parent-menu': ['More options'],
    'report-parent-long': ['More options', /^Report /],
    'block-long': ['More options', /^Block /],
    'thanks-menu': ['Options for this thank-you'],
    'report-thanks-invalid': ['Options for this thank-you', /^Report /, 'Send report'],
  });
  await network.cut();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await checkState(page, 'parent-offline');
});
