import { expect, type Locator, type Page } from '@playwright/test';

const MOST_TABS = 60;

/** What a parent who uses a keyboard would find wrong with where the focus is. */
function focusFault() {
  const focused = document.activeElement!;
  const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
  if (focused === document.body) return sheet ? 'The focus left the sheet' : null;

  const name = focused.outerHTML.slice(0, 200);
  if (sheet && !sheet.contains(focused)) return `Outside the sheet: ${name}`;
  const { left, top, width, height } = focused.getBoundingClientRect();
  // WCAG asks that some of it shows: a chip may be half over the screen's edge.
  const onTop = [0.2, 0.5, 0.8].flatMap((part) =>
    document.elementsFromPoint(left + width * part, top + height * part),
  );
  if (!onTop.includes(focused)) return `Out of sight: ${name}`;
  // A text field shows its caret, and thickens its own frame.
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  const hasRing = outlineStyle !== 'none' && outlineWidth !== '0px';
  return hasRing || focused.matches('input, textarea') ? null : `No focus ring: ${name}`;
}

/** A sheet may still be sliding in. */
const expectFocusInSight = (page: Page) => expect.poll(() => page.evaluate(focusFault)).toBeNull();

/** Presses Tab until `target` has the focus, which must be plain to see at every stop. */
export async function tabTo(target: Locator) {
  const page = target.page();
  await expect(target).toBeEnabled();
  const wanted = (await target.elementHandle())!;
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await wanted.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    await expectFocusInSight(page);
  }
  throw new Error(`Tab never reached ${target}`);
}

export async function activate(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeInto(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.insertText(text);
}

/** Tab goes round the open sheet, both ways, and Escape hands the focus back to `opener`. */
export async function expectTrappedThenReturned(opener: Locator) {
  const page = opener.page();
  await activate(opener);
  const close = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  await tabTo(close);
  await page.keyboard.press('Shift+Tab');
  await expectFocusInSight(page);
  await tabTo(close);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}
