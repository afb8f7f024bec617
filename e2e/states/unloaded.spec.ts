import { randomUUID } from 'node:crypto';
import { checkState, expect, test } from '../support';
import { shown } from '../support/controls';

const id = randomUUID();
const error = { code: 'internal', message: 'Something went wrong. Please try again.' };

const screens = {
  messages: '/messages',
  chat: `/chat/${id}`,
  updates: '/updates',
  requests: `/item/${id}/requests`,
  'open-requests': '/open-requests',
  parent: `/parent/${id}`,
  profile: '/profile',
  blocked: '/settings/blocked',
};

for (const [screen, path] of Object.entries(screens)) {
  test(`${screen}: loading, failed, and offline with nothing saved`, async ({ signUp }) => {
    const { page, network } = await (await signUp('Sam')).open('about:blank');
    const failing = Promise.withResolvers<void>();
    await page.route('**', (route) => {
      const request = route.request();
      const isCall = request.resourceType() === 'fetch' && !request.url().endsWith('/health');
      if (!isCall) return route.continue();
      return failing.promise.then(() => route.fulfill({ status: 500, json: { error } }));
    });

    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await checkState(page, `${screen}-loading`);

    failing.resolve();
    await expect(shown(page, 'That didn’t load')).toBeVisible();
    await checkState(page, `${screen}-error`);

    await network.cut();
    await expect(shown(page, 'You’re offline')).toBeVisible();
    await checkState(page, `${screen}-offline-unsaved`);
  });
}
