import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { writeServiceWorker } from '../scripts/support/service-worker';
import { webFolder } from '../scripts/support/web-build';
import { expect, test as base } from './support';

// A copy of the build, which a test may replace with a newer one.
const test = base.extend({
  settings: [
    async ({}, use) => {
      const WEB_DIR = await mkdtemp(path.join(tmpdir(), 'hmd-web-'));
      await cp(webFolder, WEB_DIR, { recursive: true, filter: (file) => !file.endsWith('.br') });
      await use({ WEB_DIR });
      await rm(WEB_DIR, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.use({ serviceWorkers: 'allow' });

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app starts offline, with the last results and their pictures', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page, network } = await (await signUp('Sam')).open();
  const pictureWidth = (on: Page) =>
    on
      .locator('img[src*="/media/"]')
      .first()
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(() => pictureWidth(page)).toBeGreaterThan(0);
  await installed(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Red scooter'));

  await network.cut();
  await page.close();
  const restarted = await page.context().newPage();
  await restarted.goto('/');

  await expect(restarted.getByText('Red scooter')).toBeVisible();
  await expect(restarted.getByText(/^Offline/)).toBeVisible();
  await expect.poll(() => pictureWidth(restarted)).toBeGreaterThan(0);

  await restarted.goto('/messages');
  await expect(restarted.getByRole('heading', { name: 'Messages' })).toBeVisible();
});

test('the worker keeps no answer of the API, and no parent’s picture', async ({ signUp }) => {
  await (await signUp('Priya')).listItem({ title: 'Red scooter' });
  const { page } = await (await signUp('Sam')).open();
  await installed(page);
  const keptAtFirst = await keptPaths(page);

  await page.reload();
  await page.getByText('Red scooter').click();
  await expect(page.getByRole('button', { name: 'Request' })).toBeVisible();

  expect(keptAtFirst).toContain('/index.html');
  expect(await keptPaths(page)).toEqual(keptAtFirst);
});

test('the worker never passes the app off as one of the server’s own pages', async ({
  page,
  network,
  signUp,
}) => {
  const { id } = await (await signUp('Priya')).listItem();
  await page.goto('/');
  await installed(page);

  const paths = ['/terms', '/privacy', '/delete-account', `/share/${id}`, '/pages/style.css'];
  paths.push('/auth/facebook/callback', `/unsubscribe/${id}`);
  for (const path of paths) {
    const answer = await page.goto(path);
    expect(answer!.fromServiceWorker(), path).toBe(false);
    await expect(page.locator('#root'), path).toHaveCount(0);
  }

  await network.cut();
  await page.goto('/settings/delete-account');
  await expect(page.locator('#root')).toBeAttached();
  await expect(page.goto('/terms?unseen')).rejects.toThrow(/net::ERR/);
});

test('a new build shows on the next load, and then offline', async ({
  page,
  network,
  settings,
}) => {
  await page.goto('/');
  await installed(page);

  const index = path.join(settings.WEB_DIR, 'index.html');
  await appendFile(index, '<template id="new-build"></template>');
  await writeServiceWorker(settings.WEB_DIR);

  await page.reload();
  await expect(page.locator('#new-build')).toBeAttached();

  // Losing the network while the new worker installs would leave the old one in charge.
  await expect
    .poll(
      () =>
        page.evaluate(async () => {
          const { installing, waiting, active } = await (
            await navigator.serviceWorker.ready
          ).update();
          return !installing && !waiting && active?.state;
        }),
      { timeout: 40_000 },
    )
    .toBe('activated');
  await network.cut();
  await page.reload();
  await expect(page.locator('#new-build')).toBeAttached();
});

test('the app can be added to a home screen', async ({ page, request }) => {
  await page.goto('/');
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);

  const manifest = JSON.parse(data!);
  expect(manifest).toMatchObject({ name: 'Hand-Me-Down', display: 'standalone', start_url: '/' });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
