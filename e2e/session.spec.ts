import type { Page } from '@playwright/test';
import { checkState, expect, expectAccessible, test, type Parent } from './support';
import { chatLog, clocks, confirm, send, startChat } from './support/chat';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function signIn(page: Page, { email, password }: Pick<Parent, 'email' | 'password'>) {
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

test('a shared link opens after signing up, and only the district leaves the device', async ({
  page,
  signUp,
}) => {
  const priya = await signUp('Priya');
  await page.goto(`/item/${(await priya.listItem()).id}`);
  await expect(page.getByText(/18 or over/)).toBeVisible();
  await checkState(page, 'welcome-plain');
  await press(page, 'Email sign-up / sign-in');

  await field(page, 'Email').fill(priya.email);
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'new-password');
  await field(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /at least 8 characters/]);
  await expect(field(page, 'Display name')).toBeFocused();
  await checkState(page, 'sign-up-invalid');
  await field(page, 'Display name').fill('Sam');
  await field(page, 'Password').fill('purple wellies in puddles');
  await press(page, 'Create account');
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Email').fill('sam@example.com');
  await press(page, 'Create account');

  const district = field(page, 'Postcode district');
  await district.fill('sw1');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('SW1 is split into smaller districts');
  await expect(page.getByRole('button', { name: /^SW1A/ })).toBeVisible();
  await district.fill('leeds');
  await expect(page.getByRole('button', { name: 'LS6 Leeds' })).toBeVisible();
  await expectAccessible(page);
  await district.fill(' ls61aa ');
  // Chromium does not show Playwright the body of a streamed request, so the page reads it.
  const sent = await page.evaluateHandle(() => {
    const bodies: string[] = [];
    const send = fetch;
    window.fetch = async (request, init) => {
      bodies.push(await (request as Request).clone().text());
      return send(request, init);
    };
    return bodies;
  });
  await press(page, 'Continue');
  await expect.poll(() => sent.jsonValue()).toContain('{"district_code":"LS6"}');
  expect(String(await sent.jsonValue())).not.toMatch(/1aa/i);

  await expect(page.getByRole('heading', { name: 'Red scooter' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('a session ended elsewhere returns to Welcome, and its outbox waits', async ({ signUp }) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page, network } = await sam.open(path);
  await expect(chatLog(page)).toBeVisible();
  await network.cut();
  await send(page, 'Written on the train');
  await expect(clocks(page)).toHaveCount(1);
  await sam.api.signOutEverywhere();
  await network.restore();

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await checkState(page, 'welcome-signed-out');
  await press(page, 'Email sign-up / sign-in');
  await signIn(page, { ...sam, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await signIn(page, sam);
  await expect.poll(typed).toEqual(['Written on the train']);
});

test('signing out warns of what is unsent, and leaves nothing behind', async ({ signUp }) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page, network } = await sam.open(path);
  await expect(chatLog(page)).toBeVisible();
  await network.cut();
  await send(page, 'Never sent');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Sign out');
  await expect(page.getByText('You’ll lose 1 unsent message')).toBeVisible();
  await checkState(page, 'sign-out-unsent');
  await confirm(page, 'Sign out');
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['signed-out-tokens']);

  await press(page, 'Email sign-up / sign-in');
  await press(page, 'Already have an account? Sign in');
  await signIn(page, sam);
  await expect(page.getByText("Can't reach sign-in, retry")).toBeVisible();
  await checkState(page, 'sign-in-offline');
  await network.restore();
  await press(page, 'Sign in');
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('You requested this item')).toBeVisible();
  expect(await typed()).toEqual([]);
  await expect.poll(() => sam.api.getMe().catch(({ code }) => code)).toBe('unauthenticated');
});

test('two tabs keep each other’s unsent messages', async ({ signUp }) => {
  const { sam, path, typed } = await startChat(signUp);
  const { page } = await sam.open(path);
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(chatLog(second)).toBeVisible();
  await page.context().route('**/messages', (route) => route.abort());

  await send(page, 'From the first');
  await expect(clocks(second)).toHaveCount(1);
  await page.close();
  await send(second, 'From the second');
  await expect(clocks(second)).toHaveCount(2);
  await page.context().unroute('**/messages');
  await second.reload();
  await expect.poll(typed).toEqual(['From the first', 'From the second']);
});

test('signing out ends the session on the server', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const { page } = await sam.open('/profile');
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await expect.poll(() => sam.api.getMe().catch(({ code }) => code)).toBe('unauthenticated');
  await expect(page.getByText(/18 or over/)).toBeVisible();
  await expect(page.getByText('You’ve been signed out.')).toHaveCount(0);
});

test('a wrong address, or another parent’s chat, offers a way on', async ({ signUp }) => {
  const { path } = await startChat(signUp);
  const { page } = await (await signUp('Cleo')).open(path);
  await press(page, 'Go to Messages');
  await expect(page.getByText('Request an item to start chatting.')).toBeVisible();
  await checkState(page, 'messages-empty');
  await page.goto('/no-such-page');
  await expect(page.getByText('There’s nothing here')).toBeVisible();
  await checkState(page, 'not-found-plain');
  await press(page, 'Browse items');
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});
