import { checkState, expect, test } from './support';
import { applyFilter, button, tile } from './support/listing';

test('results stay up while the next load, and a slow answer never replaces a newer one', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  for (const title of ['Red scooter', 'Travel cot', 'Winter coat']) await priya.listItem({ title });
  const { page } = await (await signUp('Sam')).open();
  await expect(tile(page, 'Winter coat')).toBeVisible();
  const slow = /query=scoo/;
  const held = Promise.withResolvers<void>();
  await page.route(slow, (route) => held.promise.then(() => route.continue()));

  await Promise.all([page.waitForRequest(slow), page.getByRole('searchbox').fill('scoo')]);
  await expect(tile(page, 'Winter coat')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();

  await page.getByRole('searchbox').fill('cot');
  await expect(tile(page, 'Winter coat')).toBeHidden();
  held.resolve();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByRole('link')).toHaveText([/Travel cot/]);
});

test('recent searches are kept, can be run again, and can be cleared', async ({ signUp }) => {
  const priya = await signUp('Priya');
  for (const title of ['Red scooter', 'Travel cot']) await priya.listItem({ title });
  const { page } = await (await signUp('Sam')).open();
  for (const words of ['Scooter', 'cot', 'scooter ']) {
    await page.getByRole('searchbox').fill(words);
    await page.getByRole('searchbox').press('Enter');
  }
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('[\\"scooter'));
  await page.reload();
  await page.getByRole('searchbox').click();
  const recent = page.getByRole('group', { name: 'Recent searches' });
  await expect(recent.getByRole('button')).toHaveText([/scooter/, /cot/, /Clear/]);
  await checkState(page, 'browse-recent-searches', () => page.getByRole('searchbox').focus());

  await button(page, 'cot').click();
  await expect(page.getByRole('link')).toHaveText([/Travel cot/]);
  await button(page, 'Clear search').click();
  await button(page, 'Clear recent searches').click();
  await expect(recent).toBeHidden();
});

test('each detail shows on cards and filters them, and each filter comes off in a tap', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const wanted = {
    age: { from: 36, to: 48 },
    shoe_size: 9,
    condition: 'like_new',
    can_drop_off: true,
  } as const;
  await priya.listItem({ ...wanted, title: 'Wellies' });
  await priya.listItem({ ...wanted, title: 'Sandals', age: { from: 72, to: 84 } });
  await priya.listItem({ ...wanted, title: 'Slippers', shoe_size: 5 });
  await priya.listItem({ ...wanted, title: 'Trainers', condition: 'worn' });
  await priya.listItem({ ...wanted, title: 'Plimsolls', can_drop_off: false });
  const { page } = await (await signUp('Sam')).open();

  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: '2–3 years' }).click();
  await sheet.getByRole('checkbox', { name: '4–5 years' }).click();
  await sheet.getByRole('radio', { name: 'Size 9', exact: true }).click();
  await sheet.getByRole('radio', { name: 'Good or better' }).click();
  await sheet.getByRole('switch', { name: 'Can drop off' }).click();
  await checkState(page, 'filters-sheet-chosen');
  await button(page, 'Apply').click();
  await expect(page.getByRole('link')).toHaveText([
    /Wellies.*Like new · Can\sdrop\soff.*3–4 years.*Size 9/,
  ]);
  await expect(button(page, 'Filters, 4 on')).toBeVisible();
  await checkState(page, 'browse-filtered');

  for (const [filter, returns] of [
    ['2–5 years', 'Sandals'],
    ['Size 9', 'Slippers'],
    ['Good or better', 'Trainers'],
    ['Can drop off', 'Plimsolls'],
  ]) {
    await expect(tile(page, returns)).toBeHidden();
    await button(page, `Remove filter: ${filter}`).click();
    await expect(tile(page, returns)).toBeVisible();
  }
});

test('results come nearest first, or newest first', async ({ signUp }) => {
  const priya = await signUp('Priya');
  await priya.listItem({ title: 'Red scooter' });
  await priya.listItem({ title: 'Travel cot', district_code: 'LS15' });
  const { page } = await (await signUp('Sam')).open();
  const leftOf = async (title: string) => (await tile(page, title).boundingBox())!.x;
  const cotLeads = async () => (await leftOf('Travel cot')) < (await leftOf('Red scooter'));

  expect(await cotLeads()).toBe(false);
  await applyFilter(page, 'Newest');
  await expect.poll(cotLeads).toBe(true);
  await button(page, 'Remove filter: Newest first').click();
  await expect.poll(cotLeads).toBe(false);
});

test('a corrected search says so, and offers the original', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page } = await (await signUp('Sam')).open();
  await page.getByRole('searchbox').fill('scoter');
  await expect(page.getByText('Showing results for scooter')).toBeVisible();
  await expect(tile(page, 'Red scooter')).toBeVisible();
  await checkState(page, 'browse-corrected');

  await button(page, 'Alert me').click();
  await expect(page.getByRole('dialog').getByText('“scooter”')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Search for “scoter” instead').click();
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();
  await page.getByRole('searchbox').fill('scootre');
  await expect(page.getByText('Showing results for scooter')).toBeVisible();
});

test('an empty result says where the nearest match is, and widens in one tap', async ({
  signUp,
}) => {
  await (await signUp('Priya', { district: 'S10' })).listItem({ title: 'Red scooter' });
  const { page } = await (await signUp('Sam')).open();
  await page.getByRole('searchbox').fill('scooter');
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();
  await expect(page.getByText(/The nearest match is in S10 \w+, 3\d miles away/)).toBeVisible();
  await expect(button(page, 'Ask parents nearby')).toBeVisible();
  await checkState(page, 'browse-nearest-match');

  await button(page, 'Widen to 50 miles').click();
  await expect(tile(page, 'Red scooter')).toBeVisible();
  await page.getByRole('radio', { name: 'Books' }).click();
  await button(page, 'Clear filters').click();
  await expect(tile(page, 'Red scooter')).toBeVisible();
});
