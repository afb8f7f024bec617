import { randomUUID } from 'node:crypto';
import { checkState, expect, test } from '../support';
import { shown } from '../support/controls';
import { openTab } from '../support/listing';

const id = randomUUID();
const error = { code: 'internal', message: 'Something went wrong on our side.' };

/** Each screen that waits for the server: its name, its path, and Browse's segment. */
const screens = [
  ['browse', '/'],
  ['wanted', '/', 'Wanted'],
  ['meetups', '/', 'Meet-ups'],
  ['liked', '/liked'],
  ['item', `/item/${id}`],
  ['still-available', '/still-available'],
  ['alerts', '/saved-searches'],
  ['my-wanted', '/want/mine'],
  ['want', `/want/${id}`],
  ['meetup', `/meetup/${id}`],
  ['host', '/meetup/new'],
];
const theirCalls = /^\/(items|wanted|meetups|alerts|me\/(likes|items|wanted|hosting))/;

for (const [name, path, segment] of screens) {
  test(`${name}: loading, failed and offline`, async ({ signUp }) => {
    const { page, network } = await (await signUp('Sam')).open('about:blank');
    const failing = Promise.withResolvers<void>();
    await page.route(
      ({ pathname }) => theirCalls.test(pathname),
      (route) => failing.promise.then(() => route.fulfill({ status: 500, json: { error } })),
    );
    await page.goto(path);
    if (segment) await openTab(page, segment);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await checkState(page, `${name}-loading`);

    failing.resolve();
    await expect(shown(page, error.message).last()).toBeVisible();
    await checkState(page, `${name}-error`);

    await network.cut();
    await expect(shown(page, 'You’re offline').last()).toBeVisible();
    await checkState(page, `${name}-offline`);
  });
}
