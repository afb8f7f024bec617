import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function faultsFoundBy(page: Page, runOnly: { type: 'tag' | 'rule'; values: string[] }) {
  // Left to itself, the builder sends and compiles the whole of axe twice for every run.
  const loaded = await page.evaluate(() => 'axe' in window);
  const axe = new AxeBuilder({ page, axeSource: loaded ? ';' : undefined });
  axe.options({ runOnly, resultTypes: ['violations'] });
  // The default mode opens a second page for every run, to join frames that the app does not have.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** The page's own CSS changes at once, and the app follows it. The server's pages need no wait. */
export async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(() => {
    const ground = getComputedStyle(document.body).backgroundColor;
    return document.querySelector(`#root [style*="${ground}"]`) ?? !document.querySelector('#root');
  });
}

/** Checks what the page shows now against WCAG 2.2 AA, as far as axe can tell, in both themes. */
export async function expectAccessible(page: Page) {
  const light = await faultsFoundBy(page, { type: 'tag', values: WCAG_22_AA });
  await showTheme(page, 'dark');
  // A theme changes nothing but colours.
  const colourRules = ['color-contrast', 'link-in-text-block'];
  const dark = await faultsFoundBy(page, { type: 'rule', values: colourRules });
  await showTheme(page, 'light');
  expect({ light, dark }, 'accessibility faults').toEqual({ light: [], dark: [] });
}
