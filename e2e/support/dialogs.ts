import { expect, type Page } from '@playwright/test';
import { press } from './controls';
import { checkState } from './states';

/** A state's name, and the buttons that lead to its sheet. */
export type Dialogs = Record<string, (string | RegExp)[]>;

/** Opens each sheet in turn, checks it and closes it. */
export async function checkDialogs(page: Page, dialogs: Dialogs) {
  const dialog = page.getByRole('dialog');
  for (const [state, buttons] of Object.entries(dialogs)) {
    for (const name of buttons) await press(page, name);
    await expect(dialog).toHaveCount(1);
    await checkState(page, state);
    await dialog.getByRole('button', { name: 'Close' }).click();
    await expect(dialog).toHaveCount(0);
  }
}
