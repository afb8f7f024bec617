import type { Route } from '@playwright/test';
import { checkState, expect, test } from './support';
import { breakCalls, fault } from './support/faults';
import { applyFilter, button, tile } from './support/listing';

test('a category and the filters narrow the results, and are remembered', async ({ signUp }) => {
  const priya = await signUp('Priya');
  await priya.listItem({ title: 'Red scooter', category_id: 'toys' });
  await priya.listItem({ title: 'Winter coat', category_id: 'clothing' });
  const { page } = await (await signUp('Sam')).open();
  await page.getByRole('radio', { name: 'Toys' }).click();
  await applyFilter(page, '5 miles');
  await expect(page.getByText('LS6 · 5 mi')).toBeVisible();

  await page.reload();
  await expect(page.getByText('LS6 · 5 mi')).toBeVisible();
  await expect(tile(page, 'Red scooter')).toBeVisible();
  await expect(tile(page, 'Winter coat')).toBeHidden();
  await button(page, 'Filters').click();
  await checkState(page, 'filters-sheet');
});

test('Filters offers each distance and period, and 24 h means a day', async ({
  signUp,
  server,
}) => {
  const priya = await signUp('Priya');
  for (const [title, hours] of [
    ['Red scooter', 23],
    ['Blue coat', 25],
  ] as const) {
    const { id } = await priya.listItem({ title });
    await server.sql(
      `UPDATE items SET created_at = now() - interval '${hours} hours' WHERE id = $1`,
      [id],
    );
  }
  const { page } = await (await signUp('Sam')).open();
  await expect(tile(page, 'Blue coat')).toBeVisible();

  await button(page, 'Filters').click();
  const choices = (name: string) => page.getByRole('radiogroup', { name }).getByRole('radio');
  const distances = ['1 mile', '5 miles', '10 miles', '25 miles', '50 miles', 'All UK'];
  await expect(choices('Distance')).toHaveText(distances);
  await expect(choices('Listed within')).toHaveText(['24 h', '7 days', '30 days', 'Any']);
  await choices('Listed within').first().click();
  await button(page, 'Apply').click();
  await expect(tile(page, 'Blue coat')).toBeHidden();
  await expect(tile(page, 'Red scooter')).toBeVisible();
});

test('the countryside starts at 25 miles, and the empty state widens it', async ({ signUp }) => {
  const { page } = await (await signUp('Morag', { district: 'IV27' })).open();
  await expect(page.getByText('IV27 · 25 mi')).toBeVisible();
  await button(page, 'Widen to 50 miles').click();
  await button(page, 'Look across the UK').click();
  await expect(page.getByText('No items match anywhere in the UK.')).toBeVisible();
  await checkState(page, 'browse-empty-everywhere');
});

test('going back from result 45 returns to the same place, and a refresh fetches one page', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  for (let n = 48; n >= 1; n--) await priya.listItem({ title: `Jigsaw no. ${n}` });
  const { page } = await (await signUp('Sam')).open();
  await page.getByRole('searchbox').fill('jigsaw');
  await tile(page, 'Jigsaw no. 1 <').hover();

  const wanted = tile(page, 'Jigsaw no. 45 <');
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(wanted).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await wanted.hover();
  const place = await wanted.boundingBox();
  await wanted.click();
  await expect(button(page, 'Request')).toBeEnabled();
  await button(page, 'Back').click();

  await expect(wanted).toBeInViewport();
  expect(await wanted.boundingBox()).toEqual(place);
  await expect(page.getByRole('searchbox')).toHaveValue('jigsaw');

  await breakCalls(page, /cursor=/);
  await priya.listItem({ title: 'Jigsaw no. 0' });
  await page.getByRole('searchbox').press('Enter');
  await expect(tile(page, 'Jigsaw no. 0 <')).toBeInViewport();

  const toTheEnd = () => button(page, 'Show more').scrollIntoViewIfNeeded();
  await toTheEnd();
  await expect(page.getByText(fault.message)).toBeVisible();
  await checkState(page, 'browse-more-failed', toTheEnd);
});

test('a cold start without the server shows the last results', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page, network } = await (await signUp('Sam')).open();
  await expect(tile(page, 'Red scooter')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Red scooter'));

  await network.cutSockets();
  await page.route(/./, (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText('Offline – showing your last results')).toBeVisible();
  await expect(tile(page, 'Red scooter')).toBeVisible();

  await page.getByRole('searchbox').fill('pram');
  await expect(page.getByText('Offline – can’t search')).toBeVisible();
  await checkState(page, 'browse-offline-last-results');
  await tile(page, 'Red scooter').click();
  await expect(page.getByText('Offline – you can request this when you’re back')).toBeVisible();
  await expect(button(page, 'Request')).toBeDisabled();
  await checkState(page, 'item-offline-from-search');

  await page.unrouteAll();
  await network.restore();
  await expect(button(page, 'Request')).toBeEnabled({ timeout: 20_000 });
});

test('when the ranked search fails, the results say that they are limited', async ({
  signUp,
  server,
}) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page } = await (await signUp('Sam')).open();
  await server.sql('ALTER TABLE search_words RENAME TO lost_words');
  try {
    await page.getByRole('searchbox').fill('scooter');
    await expect(page.getByText('Limited results')).toBeVisible();
    await expect(tile(page, 'Red scooter')).toBeVisible();
    await checkState(page, 'browse-limited');
  } finally {
    await server.sql('ALTER TABLE lost_words RENAME TO search_words');
  }
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('Limited results')).toBeHidden();
});

test('the keyboard alone can choose a category and open an item', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter', category_id: 'toys' });
  const { page } = await (await signUp('Sam')).open();
  await page.getByRole('radio', { name: 'Books' }).press('Space');
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();
  await page.getByRole('radio', { name: 'Toys' }).press('Enter');
  await tile(page, 'Red scooter').press('Enter');
  await expect(button(page, 'Request')).toBeEnabled();
  await expect(page).toHaveTitle('Red scooter – Hand-Me-Down');

  await button(page, 'Back').press('Enter');
  await expect(tile(page, 'Red scooter')).toBeFocused();
  // The tabs come before the results, which have no end.
  await button(page, 'Add item').press('Tab');
  await expect(button(page, 'LS6 · 10 mi, change distance')).toBeFocused();
});

test('a failed search can be tried again, and a lost photo comes back', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page } = await (await signUp('Sam')).open('about:blank');
  const search = new Promise<Route>((held) => void page.route('**/search?*', held, { times: 1 }));
  await page.route('**/media/**', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await (await search).fulfill({ status: 500, json: { error: fault } });
  await expect(page.getByText(fault.message)).toBeVisible();

  await button(page, 'Try again').click();
  await expect(tile(page, 'Red scooter').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('at 200% zoom the grid is one column, and the header scrolls away', async ({ signUp }) => {
  const priya = await signUp('Priya');
  for (const title of ['Travel cot', 'Winter coat', 'Red scooter']) await priya.listItem({ title });
  const { page } = await (await signUp('Sam')).open();
  await page.setViewportSize({ width: 195, height: 422 });
  await expect
    .poll(async () => (await tile(page, 'Red scooter').boundingBox())?.width)
    .toBeGreaterThan(150);
  await tile(page, 'Winter coat').scrollIntoViewIfNeeded();
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
});
