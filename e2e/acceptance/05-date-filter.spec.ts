import { expect, test } from '../support';
import { applyFilter, tile } from '../support/listing';

test('5. Date filter', async ({ signUp, server }) => {
  const { id } = await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  await server.sql(
    `UPDATE items SET created_at = now() - interval '10 days 2 hours' WHERE id = $1`,
    [id],
  );
  const { page } = await (await signUp('Sam')).open();

  await applyFilter(page, '7 days');
  await expect(page.getByText('No items match – try a wider distance.')).toBeVisible();

  await applyFilter(page, '30 days');
  await expect(tile(page, 'Red scooter')).toContainText('10 days ago');
});
