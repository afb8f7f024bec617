import { randomUUID } from 'node:crypto';
import { limits } from '@hand-me-down/contract';
import { checkState, expect, test } from './support';
import { applyFilter, button, openTab, tile } from './support/listing';

test('an empty search becomes an alert, which tells of a match and can be deleted', async ({
  signUp,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { page } = await sam.open();
  await page.getByRole('searchbox').fill('buggy');
  await applyFilter(page, '5 miles');
  await button(page, 'Tell me when one is listed').click();
  await expect(page.getByRole('dialog').getByText('Within 5 mi of LS6')).toBeVisible();
  await checkState(page, 'alert-sheet');
  await button(page, 'Save alert').click();
  await expect(button(page, 'Alert saved')).toBeVisible();

  await priya.listItem({ title: 'Distant pushchair', district_code: 'SW1A' });
  const item = await priya.listItem({ title: 'Green pushchair' });
  await page.getByText('Green pushchair · <1 mi').click();
  await expect(page).toHaveURL(`/item/${item.id}`);
  expect((await sam.api.listNotices()).items).toHaveLength(1);

  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Alerts').click();
  await checkState(page, 'alerts-list');
  await page.getByRole('button', { name: /^“buggy”/ }).click();
  await expect(tile(page, 'Green pushchair')).toBeVisible();
  await checkState(page, 'alert-results');
  await button(page, 'Back').click();
  await button(page, 'Delete alert: “buggy”').click();
  await checkState(page, 'alerts-delete-confirmation');
  await button(page, 'Delete alert').click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await checkState(page, 'alerts-empty');
});

test('an alert grows with the child', async ({ signUp, server }) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  await priya.listItem({ title: 'Small coat 2-3y' });
  const { page } = await sam.open();
  await page.getByRole('searchbox').fill('coat 2-3y');
  await button(page, 'Alert me').click();
  await expect(page.getByText('In a year it will be 3–4 years')).toBeVisible();
  await page.getByRole('switch', { name: 'Grows with your child' }).click();
  await button(page, 'Save alert').click();
  await expect(button(page, 'Alert saved')).toBeVisible();

  await server.sql(`UPDATE sessions SET expires_at = now() + interval '2 years'`);
  server.setClock(new Date(Date.now() + 370 * 86_400_000).toISOString());
  await priya.listItem({ title: 'Outgrown coat 2-3y' });
  await priya.listItem({ title: 'Next coat 3-4y' });
  await expect(page.getByText('Next coat 3-4y · <1 mi')).toBeVisible();
  expect((await sam.api.listNotices()).items).toHaveLength(1);

  await button(page, 'Alert saved').click();
  await expect(page.getByText('3–4 years · Within 10 mi of LS6')).toBeVisible();
});

test('an empty town offers an alert, and the limit leads to the list', async ({ signUp }) => {
  const sam = await signUp('Sam');
  for (let n = 0; n < limits.alerts; n++) {
    await sam.api.saveAlert({ body: { id: randomUUID(), query: `shoes size ${n}` } });
  }
  const { page } = await sam.open();
  await button(page, 'Tell me when something appears').click();
  await button(page, 'Save alert').click();
  await expect(page.getByRole('alert')).toContainText(`up to ${limits.alerts} alerts`);
  await checkState(page, 'alert-sheet-limit');
  await button(page, 'See alerts').click();
  await button(page, 'Delete alert: “shoes size 19”').click();
  await button(page, 'Delete alert').click();
  await expect(page.getByText('Alert deleted')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Tell me when something appears').click();
  await button(page, 'Save alert').click();
  await expect(button(page, 'Alert saved')).toBeVisible();
  await (await signUp('Priya')).listItem({ title: 'First thing' });
  await expect(page.getByText('First thing · <1 mi')).toBeVisible();
  await button(page, 'Dismiss').click();
  expect(await page.getByText('First thing · <1 mi').count()).toBe(0);
});
