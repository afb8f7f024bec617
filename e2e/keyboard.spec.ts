import type { Page } from '@playwright/test';
import { expect, picture, test } from './support';
import { chatLog, composer } from './support/chat';
import { button, field } from './support/controls';
import { activate, expectTrappedThenReturned, tabTo, typeInto } from './support/keyboard';

test.use({ hasTouch: false });

const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('a whole hand-over needs only a keyboard', async ({ page: priya, signUp }) => {
  await priya.goto('/');
  await activate(button(priya, 'Email sign-up / sign-in'));
  await typeInto(field(priya, 'Display name'), 'Priya');
  await typeInto(field(priya, 'Email'), 'priya@example.com');
  await typeInto(field(priya, 'Password'), 'purple wellies in puddles');
  await priya.keyboard.press('Enter');
  await typeInto(field(priya, 'Postcode district'), 'LS6');
  await activate(button(priya, 'Continue'));

  await activate(button(priya, 'Add item'));
  const chooser = priya.waitForEvent('filechooser');
  await activate(button(priya, 'Add photo'));
  await (await chooser).setFiles(await picture());
  await typeInto(field(priya, 'Title'), 'Red scooter');
  await expect(button(priya, /^Remove photo/)).toBeVisible();
  await activate(button(priya, 'Publish'));
  await expect(priya.getByRole('heading', { name: 'Red scooter' })).toBeVisible();
  await activate(button(priya, 'Back'));

  const { page: sam } = await (await signUp('Sam')).open();
  await typeInto(sam.getByRole('searchbox'), 'scooter');
  await sam.keyboard.press('Enter');
  await activate(sam.getByRole('link', { name: 'Red scooter' }));
  await expectTrappedThenReturned(button(sam, 'Request'));
  await activate(button(sam, 'Request'));
  await typeInto(sam.getByLabel('Message to Priya'), 'Could we have this?');
  await activate(inSheet(sam, 'Send request'));

  await activate(priya.getByRole('tab', { name: /^Messages/ }));
  await activate(button(priya, /^Sam /));
  await expectTrappedThenReturned(button(priya, 'More options'));
  await activate(button(priya, 'Choose this parent'));
  await typeInto(composer(priya), 'It’s yours');
  await priya.keyboard.press('Enter');
  await expect(chatLog(sam)).toContainText('It’s yours');

  await expectTrappedThenReturned(button(sam, 'Arrange a pickup'));
  await activate(button(sam, 'Arrange a pickup'));
  await tabTo(sam.getByRole('radio', { name: '10:00' }));
  await sam.keyboard.press('ArrowRight');
  await activate(inSheet(sam, /^Propose .*, 11:00$/));
  await activate(button(priya, 'Accept'));
  await expect(sam.getByRole('group', { name: 'Agreed pickup' })).toBeVisible();

  await expectTrappedThenReturned(button(priya, 'Mark given'));
  await activate(button(priya, 'Mark given'));
  await activate(inSheet(priya, 'Mark given'));
  await expect(priya.getByText('Given to Sam', { exact: true }).last()).toBeVisible();

  await activate(button(sam, /^Say thanks/));
  await typeInto(sam.getByLabel('Your thank-you'), 'So kind');
  await activate(inSheet(sam, 'Send thanks'));
  await expect(chatLog(priya)).toContainText('“So kind”');
});
