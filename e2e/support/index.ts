import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createAccount, type Account } from './account';
import { controlNetwork, type Network } from './network';
import { startTestServer, type TestServer } from './server';
import { signedInStorage } from './session';

export { expect };
export { expectAccessible } from './accessibility';
export { picture } from './picture';
export { checkState } from './states';

export interface Parent extends Account {
  /** Opens the app, signed in, in a new browser context: a phone of their own. */
  open(path?: string): Promise<{ page: Page; network: Network }>;
}

interface TestFixtures {
  signUp: (name: string, options?: { district?: string | null }) => Promise<Parent>;
  /** The network of the signed-out `page`. Ask for it before that page loads. */
  network: Network;
  /** Fails the test on any error that a page of this context leaves uncaught. */
  watchForErrors: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  /** Extra server settings. A file that sets them gets a server of its own. */
  settings: Record<string, string>;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  settings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ settings }, use) => {
      const server = await startTestServer(settings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // Every test depends on this fixture, so every test starts with nobody signed up.
  baseURL: async ({ server }, use) => {
    await server.reset();
    await use(server.url);
  },

  watchForErrors: async ({}, use) => {
    const errors: string[] = [];
    await use((context) => {
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
    });
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, watchForErrors }, use) => {
    watchForErrors(context);
    await use(context);
  },

  network: async ({ context }, use) => use(await controlNetwork(context)),

  signUp: async ({ browser, baseURL, watchForErrors }, use) => {
    const contexts: BrowserContext[] = [];

    async function open(account: Account, path = '/') {
      const context = await browser.newContext({
        storageState: signedInStorage(baseURL!, account),
      });
      contexts.push(context);
      watchForErrors(context);
      const network = await controlNetwork(context);
      const page = await context.newPage();
      await page.goto(path);
      return { page, network };
    }

    await use(async (name, { district = 'LS6' } = {}) => {
      const account = await createAccount(baseURL!, name, district);
      return { ...account, open: (path) => open(account, path) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
