import type { Page } from '@playwright/test';
import { startFacebookStandIn, type FacebookStandIn } from '../../apps/server/test/facebook';
import { test as base } from '.';

/** Its server is set up for a Facebook stand-in. */
export const test = base.extend<{ registered: void }, { facebook: FacebookStandIn }>({
  facebook: [
    async ({}, use) => {
      const facebook = await startFacebookStandIn();
      await use(facebook);
      await facebook.stop();
    },
    { scope: 'worker' },
  ],
  registered: [({ facebook, server }, use) => use(facebook.register(server.url)), { auto: true }],
  settings: [({ facebook }, use) => use(facebook.settings), { scope: 'worker' }],
});

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
