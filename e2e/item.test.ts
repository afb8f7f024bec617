import { expect, expectAccessible, test } from './support';
import { button, tile } from './support/listing';

test('an item shows its facts, and its photos open full screen', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem({
    photos: 3,
    category_id: 'toys',
    description: 'The brake works <b>well</b>.',
  });
  const { page } = await (await signUp('Sam')).open(`/item/${id}`);
  for (const fact of ['Red scooter', 'Toys', 'The brake works <b>well</b>.', 'Priya']) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(/^LS6 Leeds · listed \d+ \w+ \d{4}$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'View photo 2 full screen').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByRole('img', { name: 'Red scooter, photo 2' })).toBeInViewport({
    ratio: 0.9,
  });
  await expect(viewer.getByLabel('Showing photo 2 of 3')).toBeVisible();
  await expectAccessible(page);
  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();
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

test('only the chosen parent sees who an item is reserved for', async ({ signUp }) => {
  const [priya, sam, jo] = [await signUp('Priya'), await signUp('Sam'), await signUp('Jo')];
  const params = { id: (await priya.listItem()).id };
  await jo.api.likeItem({ params });
  const request = await sam.api.requestItem({ params });
  await priya.api.chooseRequest({ params: { id: request.id } });

  const { page: chosen } = await sam.open(`/item/${params.id}`);
  await expect(chosen.getByText('Reserved for you')).toBeVisible();
  const { page: other } = await jo.open(`/item/${params.id}`);
  await expect(button(other, 'Reserved')).toBeDisabled();
  await expect(other.getByText(/Sam|for you/)).toBeHidden();
});

test('deleting asks first, and a link to the item then says that it has gone', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const { id } = await priya.listItem();
  const { page } = await priya.open();
  await tile(page, 'Red scooter').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  expect((await priya.api.getItem({ params: { id } })).status).toBe('available');

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();

  for (const link of [id, 'mistyped']) {
    await page.goto(`/item/${link}`);
    await expect(page.getByText('No longer available')).toBeVisible();
  }
});
