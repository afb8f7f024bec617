import { checkState, expect, picture, test } from './support';
import { button, field, press } from './support/controls';

const NEW_PASSWORD = 'orange kite on the moor';

test('Welcome says so when Facebook is not configured', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Continue with Facebook');
  await expect(page.getByText('Facebook sign-in isn’t available here yet')).toBeVisible();
  await checkState(page, 'welcome-no-facebook');
});

test('a parent changes their name and photo', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('/profile');
  await press(page, 'Settings');
  await checkState(page, 'settings-plain');
  await press(page, /^Name/);
  await field(page, 'Display name').fill(' ');
  await press(page, 'Save');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await checkState(page, 'name-invalid');
  await field(page, 'Display name').fill('Sam  B');
  await press(page, 'Save');

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  await press(page, 'Choose from library');
  await (await chooser).setFiles(await picture());
  await expect(button(page, 'Change photo')).toBeVisible();
  expect(await sam.api.getMe()).toMatchObject({
    display_name: 'Sam B',
    avatar_path: expect.any(String),
  });
  await press(page, 'Remove photo');
  await press(page, 'Remove');
  await expect(button(page, 'Add a photo')).toBeVisible();
});

test('a new district offers to move live listings', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { id } = await sam.listItem();
  const { page } = await sam.open('/settings');

  for (const [district, answer, listedIn] of [
    ['YO1', 'Leave it', 'LS6'],
    ['M20', 'Move it', 'M20'],
  ] as const) {
    await press(page, /^District/);
    await field(page, 'Postcode district').fill(district);
    await page.keyboard.press('Enter');
    await expect(page.getByText('Anyone who can see it will see your new district.')).toBeVisible();
    await press(page, answer);
    await expect(button(page, new RegExp(`^District ${district}`))).toBeVisible();
    expect((await sam.api.getItem({ params: { id } })).district_code).toBe(listedIn);
  }
});

test('notification settings are kept, and a failed change is undone', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { page, network } = await sam.open('/settings/notifications');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect
    .poll(async () => (await sam.api.getMe()).notifications)
    .toEqual({ requests: true, messages: false, outcomes: true, email: true });
  await checkState(page, 'notifications-plain');

  await network.cut();
  await page.getByRole('switch', { name: 'Requests' }).click();
  await expect(page.getByText('Can’t reach Hand-Me-Down')).toBeVisible();
  await checkState(page, 'notifications-offline');
  await expect(page.getByRole('switch', { name: 'Requests' })).toBeChecked();
});

test('an unconfirmed address is corrected and confirmed', async ({ signUp, server }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('/profile');
  await expect(page.getByText(`Please confirm ${sam.email}`)).toBeVisible();
  await press(page, 'Enter code');
  await press(page, 'Wrong address? Correct it');
  await field(page, 'Email').fill(' Sam@Example.com ');
  await field(page, 'Your password').fill('not my password');
  await press(page, 'Save');
  await expect(page.getByText('That isn’t your current password')).toBeVisible();
  await checkState(page, 'email-refused');
  await field(page, 'Your password').fill(sam.password);
  await press(page, 'Save');

  const first = await server.mailTo('sam@example.com');
  await press(page, 'Send a new code');
  const { subject } = await server.mailTo('sam@example.com', new RegExp(`^(?!${first.subject})`));
  await field(page, 'Code').fill(subject!.slice(0, 6));
  await checkState(page, 'confirm-email-typed');
  await press(page, 'Confirm');
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Please confirm')).toBeHidden();
});

test('a changed password signs in', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('/settings');
  await press(page, 'Change password');
  await field(page, 'Current password').fill(sam.password);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await checkState(page, 'password-typed');
  await press(page, 'Save');
  await expect(page.getByText('Your password has been changed')).toBeVisible();
  const { profile } = await sam.api.signIn({ body: { email: sam.email, password: NEW_PASSWORD } });
  expect(profile.id).toBe(sam.id);
});

test('a forgotten password is reset with the mailed code', async ({ page, signUp, server }) => {
  const sam = await signUp('Sam');
  await page.goto('/sign-in');
  await field(page, 'Email').fill(sam.email);
  await press(page, 'Forgotten your password?');
  await checkState(page, 'forgot-password-plain');
  await press(page, 'Email me a code');
  const { text } = await server.mailTo(sam.email, /Reset/);
  await field(page, 'Code from the email').fill(/code=(\S+)/.exec(text!)![1]!.toLowerCase());
  await field(page, 'New password').fill(NEW_PASSWORD);
  await checkState(page, 'reset-password-typed');
  await press(page, 'Save and sign in');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await expect(sam.api.getMe()).rejects.toThrow('Please sign in again');
});

test('the mailed link works while signed in, and keeps the parent in', async ({
  signUp,
  server,
}) => {
  const sam = await signUp('Sam');
  await sam.api.forgotPassword({ body: { email: sam.email } });
  const { text } = await server.mailTo(sam.email, /Reset/);
  const { page } = await sam.open(/http\S+/.exec(text!)![0]);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Save and sign in');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('signing out everywhere ends the other sessions', async ({ signUp, server }) => {
  const sam = await signUp('Sam');
  await sam.api.signIn({ body: { email: sam.email, password: sam.password } });
  const { page } = await sam.open('/settings');
  await press(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(button(page, 'Continue with Facebook')).toBeVisible();
  expect(await server.sql('SELECT FROM sessions')).toEqual([]);
});

test('a suspended parent can ask for help, and keeps what they typed', async ({
  signUp,
  server,
}) => {
  const sam = await signUp('Sam');
  await server.sql('UPDATE profiles SET suspended = true');
  const { page } = await sam.open('/profile');
  await press(page, 'Contact');
  await press(page, 'Is everything really free?');
  await expect(page.getByText('Nobody should ask you for money')).toBeVisible();
  await field(page, 'Your message').fill('Why am I restricted?');
  await checkState(page, 'help-answer-open');
  await press(page, 'Back');
  await press(page, 'Feedback and help');
  await press(page, 'Send message');
  await expect(page.getByText('Your message has been sent')).toBeVisible();
  expect(await server.sql('SELECT text FROM feedback')).toEqual([{ text: 'Why am I restricted?' }]);
});

test('About credits the data and the pictures', async ({ signUp }) => {
  const { page } = await (await signUp('Sam')).open('/settings');
  await press(page, 'About');
  await expect(page.getByText('Contains Ordnance Survey data © Crown copyright')).toBeVisible();
  await expect(page.getByText('Fluent Emoji')).toBeVisible();
  await checkState(page, 'about-plain');
});

test('deleting the account leaves nothing on the device', async ({ signUp, server }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('/settings/help');
  await field(page, 'Your message').fill('Something private');
  await page.goto('/settings');
  await press(page, 'Delete account');
  await expect(page.getByText('Messages that you’ve sent will remain')).toBeVisible();
  await checkState(page, 'delete-account-question');
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Continue with Facebook')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  expect(await server.sql('SELECT FROM profiles')).toEqual([]);
  expect(JSON.stringify(await page.context().storageState())).not.toContain(sam.id);
});
