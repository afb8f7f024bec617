import { randomUUID } from 'node:crypto';
import { checkState, expect, picture, test } from '../support';
import { button, field, press, shown } from '../support/controls';
import { breakCalls, fault } from '../support/faults';
import { addPhotos, openTab, tile } from '../support/listing';
import { longText } from '../support/long-text';

const longListing = {
  title: longText.title,
  description: longText.description,
  category_id: 'nursery_furniture',
  age: { from: 18, to: 84 },
  shoe_size: 10,
  condition: 'good',
  can_drop_off: true,
} as const;

test('Location, and a link to nowhere', async ({ signUp }) => {
  const { page, network } = await (await signUp('Sam', { district: null })).open();
  await expect(field(page, 'Postcode district')).toBeVisible();
  await checkState(page, 'location-empty');
  await field(page, 'Postcode district').fill('Newcastle');
  await press(page, 'Continue');
  await expect(shown(page, 'Choose your district from the list')).toBeVisible();
  await checkState(page, 'location-suggestions-invalid');

  await field(page, 'Postcode district').fill('LS6');
  await network.cut();
  await press(page, 'Continue');
  await expect(shown(page, 'Can’t reach Hand-Me-Down')).toBeVisible();
  await checkState(page, 'location-offline');
  await network.restore();
  await press(page, 'Continue');

  await openTab(page, 'Liked');
  await expect(shown(page, 'Nothing liked yet')).toBeVisible();
  await checkState(page, 'liked-empty');
  await page.goto('/nowhere');
  await expect(shown(page, 'There’s nothing here')).toBeVisible();
  await checkState(page, 'not-found');
});

test('a seeker’s Browse, Liked and items', async ({ signUp }) => {
  const [giver, sam] = await Promise.all([signUp(longText.name), signUp('Sam')]);
  async function liked(listing: object, colour: string) {
    const params = {
      id: (await giver.listItem({ ...listing, photo: await picture({ colour }) })).id,
    };
    await sam.api.likeItem({ params });
    return { params };
  }
  await giver.api.deleteItem(await liked({ title: 'Drum' }, '#DCEEFB'));
  await giver.api.markGiven(await liked({ title: 'Kite' }, '#E4E5FB'));
  const request = await sam.api.requestItem(await liked({ title: 'Sledge' }, '#DDF2EC'));
  await giver.api.chooseRequest({ params: { id: request.id } });
  await sam.api.requestItem(await liked({ title: 'Abacus' }, '#FFEFC9'));
  await sam.listItem();
  await liked(longListing, '#FFE3D9');

  const { page, network } = await sam.open();
  await expect(tile(page, 'Abacus')).toBeVisible();
  await checkState(page, 'browse-long');
  const failing = Promise.withResolvers<void>();
  await breakCalls(page, '**/items/*-*', failing.promise);
  await tile(page, 'Abacus').click();
  await checkState(page, 'item-loading-from-search');
  failing.resolve();
  await expect(shown(page, fault.message)).toBeVisible();
  await checkState(page, 'item-error-from-search');
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(button(page, 'Requested – open chat')).toBeVisible();
  await checkState(page, 'item-requested');
  await press(page, 'Back');

  await field(page, 'Search').fill(`${longText.title} for Llanfairpwllgwyngyll`);
  await expect(button(page, 'Ask parents nearby')).toBeVisible();
  await checkState(page, 'browse-no-match-long');
  await press(page, 'Tell me when one is listed');
  await checkState(page, 'alert-sheet-long');
  await press(page, 'Close');

  await openTab(page, 'Liked');
  await expect(tile(page, 'Kite')).toBeVisible();
  await checkState(page, 'liked-long');
  await tile(page, 'Kite').click();
  await expect(button(page, 'No longer available')).toBeVisible();
  await checkState(page, 'item-given-seeker');
  await press(page, 'Back');
  await tile(page, longText.title).click();
  await expect(button(page, 'Request')).toBeEnabled();
  await checkState(page, 'item-long');
  await checkState(page, 'item-long-scrolled', () =>
    shown(page, /^Listed on/).scrollIntoViewIfNeeded(),
  );
  await press(page, 'More options');
  await checkState(page, 'item-menu-long');
  await press(page, 'Close');
  await press(page, 'Back');
  await network.cut();
  await expect(shown(page, 'Offline – some of these')).toBeVisible();
  await checkState(page, 'liked-offline-saved');
});

test('a giver’s own items', async ({ signUp, server }) => {
  const [priya, sam] = await Promise.all([signUp(longText.name), signUp('Sam')]);
  const given = await priya.listItem({ title: 'Kite' });
  await priya.api.markGiven({ params: { id: given.id } });
  const reserved = await priya.listItem({ title: 'Sledge' });
  const request = await sam.api.requestItem({ params: { id: reserved.id } });
  await priya.api.chooseRequest({ params: { id: request.id } });
  const due = await priya.listItem(longListing);
  await server.sql('UPDATE items SET confirmation_asked_at = now() WHERE id = $1', [due.id]);

  const { page, network } = await priya.open(`/item/${given.id}/edit`);
  await expect(shown(page, 'This item can’t be edited')).toBeVisible();
  await checkState(page, 'edit-refused');
  await press(page, 'Go back');
  await openTab(page, 'Profile');
  for (const [name, row, says] of [
    ['item-given-owner', /^Kite/, 'Thank you for passing it on'],
    ['item-reserved-owner', /^Sledge/, 'See who it’s reserved for'],
    ['item-due-owner-long', /^Super/, 'Keep it listed'],
  ] as const) {
    await press(page, row);
    await expect(shown(page, says)).toBeVisible();
    await checkState(page, name);
    await press(page, 'Back');
  }
  await press(page, 'Check now');
  await expect(button(page, 'Keep it listed')).toBeVisible();
  await network.cut();
  await expect(shown(page, 'you can answer when you’re back')).toBeVisible();
  await checkState(page, 'still-available-long-offline');
  await press(page, /^Super/);
  await checkState(page, 'item-offline-owner');
  await press(page, 'Edit');
  await expect(field(page, 'Title')).toHaveValue(longText.title);
  await checkState(page, 'edit-long-offline');
});

test('giving something', async ({ signUp }) => {
  const { page } = await (await signUp('Priya')).open('/give');
  await expect(field(page, 'Title')).toBeVisible();
  await checkState(page, 'give-empty');
  await press(page, 'Publish');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await checkState(page, 'give-invalid');

  await addPhotos(page);
  await field(page, 'Title').fill('Pram, was £200');
  await field(page, 'Description').fill('Text me on 07700 900123');
  await page.route('**/photos/*', () => {});
  await press(page, 'Publish');
  await expect(page.getByLabel('Uploading photo 1')).toBeVisible();
  await expect(button(page, 'Publish')).toBeFocused();
  await checkState(page, 'give-uploading-with-warnings');

  await page.goto('/profile');
  await checkState(page, 'my-items-draft', () =>
    button(page, /^Discard draft/).scrollIntoViewIfNeeded(),
  );
  await press(page, /^Discard draft/);
  await checkState(page, 'draft-discard-confirmation');
});

test('alerts', async ({ signUp }) => {
  const sam = await signUp('Sam');
  const terms = { age_from: 24, age_to: 36, shoe_size: 10, condition: 'good', can_drop_off: true };
  await sam.api.saveAlert({
    body: { id: randomUUID(), query: longText.title, ...terms, grows: true },
  });
  const { page, network } = await sam.open('/saved-searches');
  const failing = Promise.withResolvers<void>();
  await breakCalls(page, '**/items/search?*', failing.promise);
  await press(page, /^“super/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkState(page, 'alert-results-loading');
  failing.resolve();
  await expect(shown(page, fault.message)).toBeVisible();
  await checkState(page, 'alert-results-error');
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(shown(page, 'Nothing just now')).toBeVisible();
  await checkState(page, 'alert-results-empty-long');
  await press(page, 'Back');
  await network.cut();
  await expect(shown(page, 'your alerts are still on')).toBeVisible();
  await checkState(page, 'alerts-long-offline');
});
