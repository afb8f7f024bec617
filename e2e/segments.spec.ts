import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { checkState, expect, test } from './support';
import { button, openTab, tile } from './support/listing';

test('each of Browse’s segments keeps its own scroll position', async ({ signUp, server }) => {
  const [priya, chloe] = await Promise.all([signUp('Priya'), signUp('Chloe')]);
  for (let n = 1; n <= 8; n++) {
    await priya.listItem({ title: `Toy ${n}` });
    await (n % 2 ? priya : chloe).api.postWanted({ body: { id: randomUUID(), title: `Cot ${n}` } });
    await server.sql(
      `INSERT INTO meetups (id, host_id, title, venue, district_code, starts_at)
       VALUES ($1, $2, $3, 'The library', 'LS6', now() + $4 * interval '1 day')`,
      [randomUUID(), priya.id, `Swap ${n}`, n],
    );
  }
  const { page } = await (await signUp('Sam')).open();
  await page.setViewportSize({ width: 390, height: 700 });
  const rows = {
    Items: tile(page, 'Toy 2'),
    Wanted: page.getByRole('button', { name: 'Cot 2' }),
    'Meet-ups': page.getByRole('button', { name: 'Swap 5' }),
  };
  const top = async (row: Locator) => Math.round((await row.boundingBox())!.y);

  const left = new Map<string, number>();
  for (const [segment, row] of Object.entries(rows)) {
    await openTab(page, segment);
    const before = await top(row);
    await row.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await expect.poll(() => top(row)).toBeLessThan(before);
    left.set(segment, await top(row));
  }
  for (const [segment, row] of Object.entries(rows)) {
    await openTab(page, segment);
    await expect(page.getByRole('tab', { name: segment, selected: true })).toBeVisible();
    expect(await top(row)).toBe(left.get(segment));
  }
});

test('an empty town offers ways to get started', async ({ signUp }) => {
  const { page } = await (await signUp('Morag', { district: 'IV2' })).open();
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();
  await expect(button(page, 'Tell me when something appears')).toBeVisible();
  await checkState(page, 'browse-empty');

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Invite other parents').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(page.url());

  await page.getByRole('searchbox').fill('pram');
  await expect(button(page, 'Give the first thing')).toHaveCount(0);
  await button(page, 'Clear search').click();
  await button(page, 'Give the first thing').click();
  await expect(button(page, 'Add photo')).toBeVisible();
});
