import { randomUUID } from 'node:crypto';
import { checkState, expect, test } from '../support';
import { shown } from '../support/controls';
import { fault } from '../support/faults';
import { openTab } from '../support/listing';

const id = randomUUID();

/** A hash names one of Browse's segments. */
const screens = {
  browse: '/',
  wanted: '/#Wanted',
  meetups: '/#Meet-ups',
  liked: '/liked',
  item: `/item/${id}`,
  'still-available': '/still-available',
  alerts: '/saved-searches',
  'my-wanted': '/want/mine',
  want: `/want/${id}`,
  meetup: `/meetup/${id}`,
  host: '/meetup/new',
  messages: '/messages',
  chat: `/chat/${id}`,
  updates: '/updates',
  requests: `/item/${id}/requests`,
  'open-requests': '/open-requests',
  parent: `/parent/${id}`,
  profile: '/profile',
  blocked: '/settings/blocked',
};

for (const [screen, place] of Object.entries(screens)) {
  const [path, segment] = place.split('#');
  test(`${screen}: loading, failed, and offline with nothing saved`, async ({ signUp }) => {
    const { page, network } = await (await signUp('Sam')).open('about:blank');
    const failing = Promise.withResolvers<void>();
    await page.route('**', (route) => {
      const request = route.request();
      const isCall = request.resourceType() === 'fetch' && !request.url().endsWith('/health');
      if (!isCall) return route.continue();
      return failing.promise.then(() => route.fulfill({ status: 500, json: { error: fault } }));
    });

    await page.goto(path);
    if (segment) await openTab(page, segment);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await checkState(page, `${screen}-loading`);

    failing.resolve();
    await expect(shown(page, 'That didn’t load').last()).toBeVisible();
    await checkState(page, `${screen}-error`);

    await network.cut();
    await expect(shown(page, 'You’re offline').last()).toBeVisible();
    await checkState(page, `${screen}-offline-unsaved`);
  });
}
