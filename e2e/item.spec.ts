import { checkState, expect, expectAccessible, test } from './support';
import { button, openTab, tile } from './support/listing';

test('an item shows its facts, and its photos open full screen', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem({
    photos: 3,
    category_id: 'toys',
    age: { from: 36, to: 60 },
    condition: 'good',
    can_drop_off: true,
    description: 'The brake works <b>well</b>.',
  });
  const { page } = await (await signUp('Sam')).open(`/item/${id}`);
  for (const fact of [
    'Red scooter',
    'Toys',
    '3–5 years',
    'Good condition',
    'Can drop off',
    'The brake works <b>well</b>.',
    'Priya',
  ]) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(/^Listed on \d+ \w+ \d{4}$/)).toBeVisible();
  await checkState(page, 'item-available');

  await button(page, 'View photo 2 full screen').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByRole('img', { name: 'Red scooter, photo 2' })).toBeInViewport({
    ratio: 0.9,
  });
  await expect(viewer.getByLabel('Showing photo 2 of 3')).toBeVisible();
  await checkState(page, 'item-gallery');
  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();
});

test('Request can be pressed before the rest of the item has come', async ({ signUp }) => {
  const { id } = await (await signUp('Priya')).listItem();
  const { page } = await (await signUp('Sam')).open();
  const held = Promise.withResolvers<void>();
  await page.route(`**/items/${id}`, (route) => held.promise.then(() => route.continue()));
  await tile(page, 'Red scooter').click();
  await button(page, 'Request').click();
  held.resolve();
  await expect(page.getByLabel('Message to Priya')).toBeVisible();
});

test('a like shows before the server answers, and is taken back if refused', async ({
  signUp,
  server,
}) => {
  await (await signUp('Priya')).listItem();
  const sam = await signUp('Sam');
  const { page } = await sam.open();
  const held = Promise.withResolvers<void>();
  await page.route('**/like', (route) => held.promise.then(() => route.continue()));

  await button(page, 'Like Red scooter').click();
  await expect(button(page, 'Unlike Red scooter')).toBeVisible();
  await server.sql('UPDATE profiles SET suspended = true WHERE id = $1', [sam.id]);
  held.resolve();
  await expect(page.getByText('Account restricted – contact support')).toBeVisible();
  await expect(button(page, 'Like Red scooter')).toBeVisible();
});

test('a like that lands during Liked’s first fetch still shows there', async ({ signUp }) => {
  await (await signUp('Priya')).listItem();
  const { page } = await (await signUp('Sam')).open();
  const fetched = Promise.withResolvers<void>();
  await page.route('**/like', (route) => fetched.promise.then(() => route.continue()));
  // The first answer, which could not have held the like, never arrives.
  await page.route(/\/likes/, () => fetched.resolve(), { times: 1 });

  await button(page, 'Like Red scooter').click();
  await openTab(page, 'Liked');
  await expect(page.getByRole('heading', { name: 'Liked' })).toBeVisible();
  await expect(tile(page, 'Red scooter')).toBeVisible();
});

test('only the chosen parent sees who an item is reserved for', async ({ signUp }) => {
  const [priya, sam, jo] = [await signUp('Priya'), await signUp('Sam'), await signUp('Jo')];
  const params = { id: (await priya.listItem()).id };
  await jo.api.likeItem({ params });
  const request = await sam.api.requestItem({ params });
  await priya.api.chooseRequest({ params: { id: request.id } });

  const { page: chosen } = await sam.open(`/item/${params.id}`);
  await expect(chosen.getByText('Reserved for you')).toBeVisible();
  await checkState(chosen, 'item-reserved-for-me');
  const { page: other } = await jo.open(`/item/${params.id}`);
  await expect(button(other, 'Reserved')).toBeDisabled();
  await expect(other.getByText(/Sam|for you/)).toBeHidden();
  await checkState(other, 'item-reserved-for-another');
});

test('deleting asks first, and a link to the item then says that it has gone', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem();
  const { page } = await priya.open();
  await tile(page, 'Red scooter').click();
  await button(page, 'Delete').click();
  await checkState(page, 'item-delete-confirmation');
  await button(page, 'Cancel').click();
  expect((await priya.api.getItem({ params: { id } })).status).toBe('available');

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();

  for (const link of [id, 'mistyped']) {
    await page.goto(`/item/${link}`);
    await expect(page.getByText('No longer available')).toBeVisible();
  }
  await checkState(page, 'item-gone');
});

test('the giver’s row gives their district, count and joining, and opens their card', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  await priya.api.markGiven({ params: { id: (await priya.listItem({ title: 'Kite' })).id } });
  const { page } = await (await signUp('Sam')).open(`/item/${(await priya.listItem()).id}`);
  await page
    .getByRole('button', { name: /Priya.*LS6 Leeds · 1 given · joined [A-Z][a-z]+/ })
    .click();
  await expect(page).toHaveURL(`/parent/${priya.id}`);
  await expect(tile(page, 'Red scooter')).toBeVisible();
});

test('a shared link leads a signed-out parent through sign-in to the item', async ({
  page,
  signUp,
  server,
}) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { id } = await priya.listItem();
  const { page: sharer } = await priya.open(`/item/${id}`);
  await sharer.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(sharer, 'Share').click();
  await expect(sharer.getByText('Link copied')).toBeVisible();
  const link = await sharer.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/share/${id}`);

  await page.goto(link);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'See it on Hand-Me-Down' }).click();
  await button(page, 'Email sign-up / sign-in').click();
  await page.getByRole('button', { name: /sign in$/i }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(sam.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(sam.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Red scooter' })).toBeVisible();
  await expect(button(page, 'Request')).toBeEnabled();
});

test('a browser’s own share sheet is used, and the link is shown if it refuses', async ({
  signUp,
  server,
}) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem();
  const url = `${server.url}/share/${id}`;
  const { page } = await priya.open(`/item/${id}`);
  const shared: unknown[] = [];
  await page.exposeFunction('offer', (data: unknown) => {
    if (shared.push(data) > 1) throw new Error('Not allowed');
  });
  await page.evaluate('navigator.share = (data) => offer(data), null');

  await button(page, 'Share').click();
  await expect.poll(() => shared).toEqual([{ text: 'Red scooter, free on Hand-Me-Down', url }]);
  await button(page, 'Share').click();
  await expect(page.getByRole('dialog').getByText(url)).toBeVisible();
  await checkState(page, 'item-share-refused');
});

test('an owner sees that an item was hidden, and appeals', async ({ signUp, server }) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem();
  await server.sql(`SELECT moderation.hide('item', $1, 'Looks like a shop')`, [id]);
  const { page } = await priya.open('/profile');
  await expect(page.getByRole('heading', { name: 'Hidden by a moderator' })).toBeVisible();
  await expect(button(page, 'Appeal about Red scooter')).toBeVisible();
  await checkState(page, 'my-items-hidden', () =>
    button(page, 'Appeal about Red scooter').scrollIntoViewIfNeeded(),
  );
  await page.getByRole('button', { name: /^Red scooter/ }).click();
  await expect(page.getByText('A moderator has hidden this item')).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
  await checkState(page, 'item-hidden-owner');

  await button(page, 'Appeal about Red scooter').click();
  await button(page, 'Send appeal').click();
  await expect(page.getByRole('alert')).toContainText('Enter a message');
  await checkState(page, 'item-appeal-invalid');
  await page.getByLabel('Why should it be shown?').fill('It was my son’s.');
  await button(page, 'Close').click();
  await button(page, 'Appeal about Red scooter').click();
  await button(page, 'Send appeal').click();
  await expect(page.getByText('Appeal sent')).toBeVisible();
  expect(await server.sql('SELECT text, appeal_kind, appeal_id FROM feedback')).toEqual([
    { text: 'It was my son’s.', appeal_kind: 'item', appeal_id: id },
  ]);
});
