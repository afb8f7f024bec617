import type { Page } from '@playwright/test';

export const fault = { code: 'internal', message: 'Something went wrong on our side.' };

/** Answers matching calls as a broken server would. Until `after` settles, they hang. */
export function breakCalls(page: Page, url: string | RegExp, after?: Promise<void>) {
  return page.route(url, async (route) => {
    await after;
    await route.fulfill({ status: 500, json: { error: fault } });
  });
}
