import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible, showTheme } from './accessibility';

const PHONE = { width: 390, height: 844 };
const NARROW = { width: 320, height: 568 };
/** What the phone's window becomes at 200% zoom. */
const ZOOMED = { width: 195, height: 422 };
const WIDE = { width: 1280, height: 800 };

type Size = typeof PHONE;
type Step = () => Promise<void>;

async function resize(page: Page, size: Size, restore?: Step) {
  await page.setViewportSize(size);
  // The app lays out by the window's size, and then again by what it has measured.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
  await restore?.();
}

/** Text and controls that run off the side of the window, other than in a row that scrolls. */
function offTheSide(page: Page) {
  return page.locator('[dir=auto], [role=button], input, textarea, p, li, h1').evaluateAll((all) =>
    all
      .filter((element) => {
        for (let box: Element | null = element; box; box = box.parentElement) {
          if (box.scrollWidth > box.clientWidth && getComputedStyle(box).overflowX === 'auto')
            return false;
        }
        const { left, right } = element.getBoundingClientRect();
        const shown = element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
        return shown && (left < -1 || right > innerWidth + 1);
      })
      .map((element) => element.ariaLabel ?? element.textContent.slice(0, 60)),
  );
}

/**
 * Light above dark. Across: the phone, 320 points, 200% zoom and a wide window.
 * The last column is 200% zoom again, tall enough to show what lies below the fold.
 */
async function saveSheet(page: Page, file: string, restore?: Step) {
  const gap = 12;
  const columns = [
    [PHONE, 1],
    [NARROW, 1],
    [ZOOMED, 2],
    [WIDE, 0.6],
  ] as const;
  const pictures = [];
  let left = 0;
  for (const [row, theme] of (['light', 'dark'] as const).entries()) {
    await showTheme(page, theme);
    left = 0;
    for (const [size, scale] of columns) {
      await resize(page, size, restore);
      const width = Math.round(size.width * scale);
      const input = await sharp(await page.screenshot())
        .resize(width)
        .toBuffer();
      pictures.push({ input, left, top: row * (PHONE.height + gap) });
      left += width + gap;
    }
  }
  await showTheme(page, 'light');
  const height = 2 * PHONE.height + gap;
  await resize(page, { ...ZOOMED, height });
  pictures.push({ input: await page.screenshot(), left, top: 0 });
  await mkdir(path.dirname(file), { recursive: true });
  const size = { width: left + ZOOMED.width, height };
  await sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .composite(pictures)
    .toFile(file);
}

/**
 * Checks the state that a screen is in now: axe in both themes, and that it fits small windows.
 * With `SHEETS` set to a folder, also saves its picture there in every theme and size.
 * `restore` follows each resize, for a state that a change of layout ends.
 */
export async function checkState(page: Page, name: string, restore?: Step) {
  if (process.env.SHEETS)
    await saveSheet(page, path.join(process.env.SHEETS, `${name}.png`), restore);
  for (const size of [ZOOMED, NARROW]) {
    await resize(page, size, restore);
    await expect.soft.poll(() => offTheSide(page), `${name} at ${size.width} wide`).toEqual([]);
  }
  await resize(page, PHONE, restore);
  await expectAccessible(page);
}
