import { expect, type Page } from '@playwright/test';
import { picture } from './picture';

type PickedFile = Awaited<ReturnType<typeof picture>>;

/** A result in Browse or Liked. */
export const tile = (page: Page, title: string) => page.getByRole('link', { name: title });

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function pickFiles(page: Page, files: PickedFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles(files);
}

/** Adds photos in the editor, and waits until they are in the draft. */
export async function addPhotos(page: Page, ...files: PickedFile[]) {
  await expect(button(page, 'Add photo')).toBeVisible();
  const photos = page.getByRole('button', { name: /^Remove photo/ });
  const before = await photos.count();
  const picked = files.length > 0 ? files : [await picture()];
  await pickFiles(page, picked);
  await expect(photos).toHaveCount(before + picked.length);
}

export async function applyFilter(page: Page, choice: string) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
  await button(page, 'Apply').click();
}
