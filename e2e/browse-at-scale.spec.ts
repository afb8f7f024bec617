import type { Page, Request } from '@playwright/test';
import { expect, test } from './support';
import { socketReady } from './support/chat';
import { tile } from './support/listing';
import { busyPicture } from './support/picture';

const isSearch = (request: Request) => request.url().includes('/items/search');
const isThumbnail = (request: Request) => request.url().includes('/media/');

async function bytesOf(requests: Request[]) {
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
}

const scrollResults = (page: Page, by: number) =>
  page
    .getByRole('link')
    .first()
    .evaluate((link, top) => link.closest('[style*="overflow: auto"]')!.scrollBy({ top }), by);

/** What the page holds once its garbage is collected. */
async function weigh(page: Page) {
  await page.requestGC();
  const devtools = await page.context().newCDPSession(page);
  const { usedSize } = await devtools.send('Runtime.getHeapUsage');
  const { nodes } = await devtools.send('Memory.getDOMCounters');
  return { heapMB: usedSize / 1e6, nodes };
}

test('the first page is one search and light, and shows again before any answer', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const photo = await busyPicture();
  for (let n = 21; n >= 1; n--) await priya.listItem({ title: `Jigsaw no. ${n}`, photo });
  const { page } = await (await signUp('Sam')).open('about:blank');
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await page.goto('/');
  await expect(tile(page, 'Jigsaw no. 1 <')).toBeVisible();
  await socketReady(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Jigsaw no. 20'));
  const searches = requests.filter(isSearch);
  expect(searches).toHaveLength(1);
  const script = await requests.find((request) => request.url().includes('/entry-'))!.response();
  expect(script!.headers()['content-encoding']).toBe('br');

  // Only those near the screen have loaded, so they stand for all twenty.
  const thumbnails = requests.filter(isThumbnail);
  const thumbnailBytes = (await bytesOf(thumbnails)) / thumbnails.length;
  const pageBytes = (await bytesOf(searches)) + 20 * thumbnailBytes;
  expect(thumbnailBytes).toBeGreaterThan(20_000);
  expect(pageBytes).toBeLessThanOrEqual(600_000);

  await page.route(/./, (route) => {
    if (route.request().resourceType() !== 'fetch') return route.continue();
  });
  await page.reload();
  await expect(tile(page, 'Jigsaw no. 1 <')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('scrolling 1,000 results keeps few of them mounted, and little memory', async ({
  signUp,
  server,
}) => {
  const { id } = await (await signUp('Priya')).listItem({ title: 'Jigsaw no. 1' });
  await server.sql(
    `INSERT INTO items (id, owner_id, title, photo_paths, district_code, created_at)
     SELECT gen_random_uuid(), owner_id, 'Jigsaw no. ' || n, photo_paths, district_code,
            created_at - n * interval '1 minute'
     FROM items, generate_series(2, 1000) n WHERE id = $1`,
    [id],
  );
  const { page } = await (await signUp('Sam')).open();
  await expect(tile(page, 'Jigsaw no. 1 <')).toBeVisible();
  const before = await weigh(page);

  let mostMounted = 0;
  await expect(async () => {
    await scrollResults(page, 3000);
    mostMounted = Math.max(mostMounted, await page.locator('a[href^="/item/"]').count());
    expect(await page.getByText('Jigsaw no. 1000').count()).toBe(1);
  }).toPass({ intervals: [20] });
  const after = await weigh(page);

  expect(mostMounted).toBeLessThanOrEqual(30);
  expect(after.nodes).toBeLessThan(2 * before.nodes);
  expect(after.heapMB - before.heapMB).toBeLessThan(10);
});
