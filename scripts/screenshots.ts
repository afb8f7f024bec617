// Redraws the README's picture from a running demo: `npm run screenshots -- http://127.0.0.1:3000`.
import path from 'node:path';
import { createClient } from '@hand-me-down/contract';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { signedInStorage } from '../e2e/support/session';
import { emailOf, password } from './demo/parents';
import { findChromium } from './support/chromium';
import { fail, rootFolder } from './support/run';

const [baseUrl = 'http://127.0.0.1:3000'] = process.argv.slice(2);
const viewport = { width: 390, height: 844 };
const GAP = 24;

const session = await createClient({ baseUrl }).signIn({
  body: { email: emailOf('Priya'), password },
});
const api = createClient({ baseUrl, getToken: () => session.token });
const {
  items: [item],
} = await api.searchItems({ query: { query: 'teddy' } });
const { items: chats } = await api.listConversations();
const chat = chats.find((one) => one.item.title.includes('party dress'));
if (!item || !chat) fail('That is not a fresh demo.');

async function startListing(page: Page): Promise<void> {
  const coats = await api.searchItems({ query: { query: 'coat' } });
  const photo = await api.getMedia({ params: { '*': coats.items[0]?.thumbnail_path ?? '' } });
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const buffer = Buffer.from(await photo.arrayBuffer());
  await (await chooser).setFiles({ name: 'coat.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByLabel('Title').fill('Warm winter coat 2-3y');
}

/** Waits out the skeletons, the pictures and any banner from the demo's first jobs. */
async function settle(page: Page): Promise<void> {
  await page.locator('img').first().waitFor();
  await page.waitForFunction(`
    !document.querySelector('[role=progressbar]') && [...document.images].every((image) => image.complete)
  `);
  await page.waitForTimeout(1500);
  await page.getByRole('status').getByRole('button').waitFor({ state: 'hidden' });
}

const screens: [route: string, prepare?: (page: Page) => Promise<void>][] = [
  ['/'],
  [`/item/${item.id}`],
  ['/give', startListing],
  [`/chat/${chat.id}`],
];

const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--disable-background-networking'],
});
const page = await browser.newPage({
  viewport,
  hasTouch: true,
  storageState: signedInStorage(baseUrl, session),
});
const corners = Buffer.from(
  `<svg width="${viewport.width}" height="${viewport.height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);
const tiles = [];
for (const [route, prepare] of screens) {
  await page.goto(baseUrl + route, { waitUntil: 'networkidle' });
  await prepare?.(page);
  await settle(page);
  const input = await sharp(await page.screenshot())
    .composite([{ input: corners, blend: 'dest-in' }])
    .toBuffer();
  tiles.push({ input, top: GAP, left: GAP + tiles.length * (viewport.width + GAP) });
}
await browser.close();

const [width, height] = [GAP + screens.length * (viewport.width + GAP), viewport.height + 2 * GAP];
await sharp({ create: { width, height, channels: 3, background: '#e7e2da' } })
  .composite(tiles)
  .png({ palette: true })
  .toFile(path.join(rootFolder, 'docs/screenshots/overview.png'));
