import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { checkState, expect, picture, test, type Parent } from './support';
import { fault } from './support/faults';
import { addPhotos, button, openTab, pickFiles } from './support/listing';

const red = () => picture({ colour: '#F00' });
const blue = () => picture({ colour: '#00F' });

async function publish(page: Page, title: string) {
  await page.getByLabel('Title').fill(title);
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function onlyItem(parent: Parent) {
  const { items } = await parent.api.listMyItems();
  expect(items).toHaveLength(1);
  return items[0];
}

const photoNumbers = async (parent: Parent) =>
  (await onlyItem(parent)).photo_paths.map((path) => parseInt(path.split('/')[2]));

/** Records each upload's body, by its number. */
function watchUploads(page: Page) {
  const uploads: { n: number; body: Buffer }[] = [];
  page.on('request', (request) => {
    const n = /\/photos\/(\d+)$/.exec(request.url())?.[1];
    if (n) uploads.push({ n: Number(n), body: request.postDataBuffer()! });
  });
  return uploads;
}

test('photos go up upright, as JPEG, within 1600 px and never enlarged', async ({ signUp }) => {
  const { page } = await (await signUp('Priya')).open('/give');
  await page.route('**/photos/*', (route) => route.continue());
  const uploads = watchUploads(page);
  const large = await picture({ width: 4000, height: 3000 });
  const sideways = await sharp(large.buffer).withMetadata({ orientation: 6 }).toBuffer();
  const clear = await sharp({
    create: { width: 300, height: 200, channels: 4, background: '#0000' },
  })
    .png()
    .toBuffer();
  await addPhotos(
    page,
    { ...large, buffer: sideways },
    { name: 'clear.png', mimeType: 'image/png', buffer: clear },
  );
  await publish(page, 'Pram');

  const [first, second] = uploads.sort((a, b) => a.n - b.n).map(({ body }) => sharp(body));
  const upright = await first.metadata();
  expect(upright).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(upright.exif).toBeUndefined();
  expect(await second.metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect((await second.stats()).channels[0].min).toBe(255);
});

test('an iPhone’s HEIC, which the browser cannot read, goes up as JPEG', async ({ signUp }) => {
  const { page } = await (await signUp('Priya')).open('/give');
  await page.route('**/photos/*', (route) => route.continue());
  const uploads = watchUploads(page);
  // Plain red, 96 by 64, from libheif's heif-enc.
  const buffer = await readFile(join(dirname(test.info().file), 'support/red.heic'));
  await addPhotos(page, { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer });
  await publish(page, 'Pram');

  const sent = sharp(uploads[0].body);
  expect(await sent.metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  const [redness, greenness] = (await sent.stats()).channels;
  expect(redness.min).toBeGreaterThan(200);
  expect(greenness.max).toBeLessThan(50);
});

test('a file that is no photo is named as such, and a fifth photo is left out', async ({
  signUp,
}) => {
  const { page } = await (await signUp('Priya')).open('/give');
  const photo = await picture();
  await pickFiles(page, [{ ...photo, buffer: Buffer.from('shopping list') }, photo]);
  await expect(page.getByText('That file couldn’t be read as a photo')).toBeVisible();
  await expect(button(page, 'Remove photo 1')).toBeVisible();

  await pickFiles(page, Array(4).fill(photo));
  await expect(page.getByText('There was room for only 3 of those photos')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(4);
  await expect(button(page, 'Add photo')).toBeHidden();
  await checkState(page, 'give-four-photos');
});

test('a failed upload is retried alone, and the item waits for it', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  const uploads = watchUploads(page);
  await page.route(
    '**/photos/2',
    (route) => route.fulfill({ status: 500, json: { error: fault } }),
    {
      times: 1,
    },
  );
  await addPhotos(page, await red(), await blue());
  await page.getByLabel('Title').fill('Pram');
  await button(page, 'Publish').click();

  await expect(page.getByText(fault.message)).toBeVisible();
  await expect(page.getByLabel('Photo 1 uploaded')).toBeVisible();
  expect((await priya.api.listMyItems()).items).toEqual([]);
  await checkState(page, 'give-upload-failed');

  await button(page, 'Retry photo 2').click();
  await expect(page.getByLabel('Photo 2 uploaded')).toBeVisible();
  await publish(page, 'Pram');
  expect(uploads.map(({ n }) => n).sort()).toEqual([1, 2, 2]);
});

test('a photo that the server has swept away goes up again', async ({ signUp, server }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  const uploads = watchUploads(page);
  await page.route(
    '**/items',
    async (route) => {
      await server.sql(`DELETE FROM photos WHERE path LIKE '%/2.jpg'`);
      await route.continue();
    },
    { times: 1 },
  );
  await addPhotos(page, await red(), await blue());
  await publish(page, 'Pram');
  expect(uploads.map(({ n }) => n).sort()).toEqual([1, 2, 2]);
});

test('publishing again after a lost answer makes one item, with the latest words', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  await page.route(
    '**/items',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 3 },
  );
  await addPhotos(page);
  await page.getByLabel('Title').fill('Pram');
  await button(page, 'Publish').click();
  await expect(page.getByText('Can’t reach Hand-Me-Down')).toBeVisible();

  await publish(page, 'Pram with rain cover');
  expect((await onlyItem(priya)).title).toBe('Pram with rain cover');
});

test('a price in the title earns a warning but is published', async ({ signUp }) => {
  const { page } = await (await signUp('Priya')).open('/give');
  await addPhotos(page);
  await page.getByLabel('Title').fill('Pram, was £200');
  await expect(page.getByText('Everything here is free')).toBeVisible();
  await publish(page, 'Pram, was £200');
});

test('editing changes the words and the photos, skipping a used number', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { id, photo_paths, created_at } = await priya.listItem({ photos: 3 });
  await priya.api.editItem({ params: { id }, body: { photo_paths: photo_paths.slice(0, 2) } });
  const { page } = await priya.open(`/item/${id}`);
  await button(page, 'Edit').click();

  await page.getByLabel('Title').fill('Blue scooter');
  await page.getByRole('radio', { name: 'Toys' }).click();
  await button(page, 'Remove photo 1').click();
  await addPhotos(page, await blue());
  await button(page, 'Photo 2: move or remove').click();
  await checkState(page, 'edit-photo-menu');
  await button(page, 'Make this the cover').click();
  await button(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Blue scooter' })).toBeVisible();
  expect(await onlyItem(priya)).toMatchObject({ category_id: 'toys', created_at });
  expect(await photoNumbers(priya)).toEqual([4, 2]);
});

test('a draft saved offline keeps its photo across a restart', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page, network } = await priya.open();
  await button(page, 'Add item').click();
  await network.cut();
  await addPhotos(page);
  await page.getByLabel('Title').fill('Moses basket');
  await expect(page.getByText('Offline – save a draft')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await checkState(page, 'give-offline');
  await button(page, 'Save draft').click();
  await expect(page.getByText('Draft saved in My items')).toBeVisible();
  // The address changes a moment after the screen does.
  await expect(page).not.toHaveURL(/\/give/);

  await network.restore();
  await page.reload();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Moses basket/ }).click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Moses basket' })).toBeVisible();
  expect(await photoNumbers(priya)).toEqual([1]);
});

test('a reload keeps what was typed, and closing asks before dropping it', async ({ signUp }) => {
  const { page } = await (await signUp('Priya')).open('/give');
  await page.getByLabel('Title').pressSequentially('Moses basket');
  await expect(page).toHaveURL(/draft=/);
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Moses basket');

  await button(page, 'Close').click();
  await checkState(page, 'give-leave-menu');
  await button(page, 'Discard').click();
  await openTab(page, 'Profile');
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
});
