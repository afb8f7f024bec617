import type { Page } from '@playwright/test';
import { checkState, expect, test } from './support';
import { addPhotos, button } from './support/listing';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const box = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function publish(page: Page) {
  await addPhotos(page);
  await button(page, 'Publish').click();
  await expect(button(page, 'Add another')).toBeVisible();
}

test('from the plus to a published item takes at most four taps', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await button(page, 'Add item').click();
  await page.getByLabel('Title').click();
  await page.keyboard.type('Warm winter coat 2-3y');
  await publish(page);

  expect(taps).toBe(4);
  expect((await priya.api.listMyItems()).items).toMatchObject([
    { status: 'available', category_id: 'clothing', age: { from: 24, to: 36 } },
  ]);
});

test('the title suggests details, and never overrides a choice', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  await page.setViewportSize({ width: 390, height: 1100 });
  await page.getByLabel('Title').fill('Wellies size 9, 3-4y');
  for (const chip of [radio(page, 'Clothing'), box(page, '3–4 years'), radio(page, 'Size 9')]) {
    await expect(chip).toBeChecked();
    await expect(chip).toBeInViewport();
  }
  await expect(page.getByText('suggested from your title')).toHaveCount(3);
  await checkState(page, 'give-suggestions');

  await radio(page, 'Other').click();
  await box(page, '4–5 years').click();
  await box(page, '6–7 years').click();
  await box(page, 'Well loved').click();
  await page.getByRole('switch', { name: 'Can drop off' }).press('Space');
  await page.getByLabel('Title').fill('Trainers size 10, 2-3y');
  await publish(page);
  const details = { category_id: 'other', shoe_size: 10, condition: 'worn', can_drop_off: true };
  expect((await priya.api.listMyItems()).items).toMatchObject([
    { ...details, age: { from: 48, to: 84 } },
  ]);

  await button(page, 'Edit').click();
  await box(page, 'Any age').click();
  await page.getByLabel('Title').fill('Trainers size 11, 5-6y');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await priya.api.listMyItems()).items).toMatchObject([{ ...details, age: null }]);
});

test('Add another keeps category, age and district, unless the title says otherwise', async ({
  signUp,
}) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open();
  await button(page, 'Add item').click();
  await page.getByLabel('Title').fill('Coat 2-3y');
  await box(page, 'Like new').click();
  await button(page, 'Change location').click();
  await page.getByLabel('Postcode district').fill('LS15');
  await checkState(page, 'give-district-sheet');
  await page.getByRole('dialog').getByText(/^LS15/).first().click();
  await publish(page);
  await checkState(page, 'item-just-published');

  await button(page, 'Add another').click();
  await expect(page.getByText('Age · kept from your last item')).toBeVisible();
  await checkState(page, 'give-another');
  await page.getByLabel('Title').fill('Mixed bag');
  await publish(page);
  await button(page, 'Add another').click();
  await page.getByLabel('Title').fill('Wellies size 7');
  await expect(box(page, 'Any age')).toBeChecked();
  await page.getByLabel('Title').fill('Double buggy');
  await expect(box(page, 'Any age')).toBeChecked();
  await page.getByLabel('Title').fill('Jigsaw 4-5y');
  await publish(page);

  expect((await priya.api.listMyItems()).items).toMatchObject([
    { category_id: 'toys', age: { from: 48, to: 60 }, district_code: 'LS15' },
    { category_id: 'clothing', age: { from: 24, to: 36 }, district_code: 'LS15', condition: null },
    { title: 'Coat 2-3y', condition: 'like_new' },
  ]);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Near you' })).toBeVisible();
});
