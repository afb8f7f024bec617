import { randomUUID } from 'node:crypto';
import { checkState, expect, test } from '../support';
import { longText } from '../support/long-text';

test('the pages that the server draws itself', async ({ page, signUp }) => {
  const priya = await signUp('Priya');
  const item = await priya.listItem({ title: longText.title });
  const post = await priya.api.postWanted({ body: { id: randomUUID(), title: 'Travel cot' } });
  const heading = page.getByRole('heading', { level: 1 });
  const facebook = `/auth/facebook/start?challenge=${'a'.repeat(43)}&state=${'a'.repeat(43)}&return_to=web`;

  for (const [state, path, title] of [
    ['item-long', `/share/${item.id}`, item.title],
    ['item-gone', `/share/${randomUUID()}`, 'No longer available'],
    ['bad-link', `/share/${item.id.slice(0, 20)}`, 'That link doesn’t work'],
    ['wanted', `/share/wanted/${post.id}`, 'Wanted: Travel cot'],
    ['terms-long', '/terms', 'Terms of use'],
    ['privacy-long', '/privacy', 'Privacy notice'],
    ['delete-account', '/delete-account', /Delete/],
    ['facebook-not-set-up', facebook, 'Facebook sign-in isn’t set up here'],
    ['facebook-expired', '/auth/facebook/confirm', 'This sign-in has expired'],
    ['facebook-deletion-unknown', '/auth/facebook/deletion', 'We can’t find that request'],
    ['unsubscribe', `/unsubscribe/${randomUUID()}`, 'Stop these emails?'],
  ] as const) {
    await page.goto(path);
    await expect(heading).toHaveText(title);
    await checkState(page, `page-${state}`);
  }

  await page.getByRole('button', { name: 'Stop the emails' }).click();
  await expect(heading).toHaveText('The emails have stopped');
  await checkState(page, 'page-unsubscribed');
});
