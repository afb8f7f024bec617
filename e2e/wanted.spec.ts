import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { checkState, expect, expectAccessible, test, type Parent } from './support';
import { addPhotos, button, openTab } from './support/listing';

const row = (page: Page, name: string) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const want = (parent: Parent, title: string, district_code?: string) =>
  parent.api.postWanted({ body: { id: randomUUID(), title, district_code } });

test('asking shows what is on offer, keeps what was typed, and hears of new matches', async ({
  signUp,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  await priya.listItem({ title: 'Old scooter' });
  const { page } = await sam.open();
  await openTab(page, 'Wanted');
  await expect(page.getByText('Nobody nearby is asking yet')).toBeVisible();
  await checkState(page, 'wanted-empty');
  await button(page, 'Ask for something').click();
  await page.getByLabel('What do you need?').fill('Scooter');
  await page.getByLabel('Details (optional)').fill('Not a shit one');
  await expect(row(page, 'Old scooter')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByText('please leave out')).toBeVisible();
  await checkState(page, 'ask-invalid');

  await page.getByLabel('Details (optional)').fill('Any colour');
  await button(page, 'Close').click();
  await button(page, 'Ask for something').click();
  await expect(page.getByLabel('Details (optional)')).toHaveValue('Any colour');
  await page.getByRole('checkbox', { name: '3–4 years' }).click();
  await button(page, 'Post').click();
  await expect(page.getByText('we’ll tell you when one is listed within 10 mi')).toBeVisible();
  await expect(row(page, 'Old scooter')).toBeVisible();
  await checkState(page, 'want-open-author');

  await priya.listItem({ title: 'New scooter' });
  await expect(page.getByText('A match for your wanted post')).toBeVisible();
  await expect(page.getByRole('button', { name: /^New scooter/ })).toBeVisible();

  await button(page, 'I’ve got one now').click();
  await expect(page.getByText('You found one, so this is closed.')).toBeVisible();
  await checkState(page, 'want-found');
  await button(page, 'Back').click();
  await expect(page.getByText('Nobody nearby is asking yet')).toBeVisible();
});

test('“I have one” fills in a listing, and leads on to the ordinary request and chat', async ({
  signUp,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const post = await want(sam, 'Looking for a travel cot, please');
  await Promise.all([want(sam, 'Sledge'), want(sam, 'Distant travel cot', 'SW1A')]);
  const { page: asker } = await sam.open(`/want/${post.id}`);
  const { page } = await priya.open();
  await openTab(page, 'Wanted');
  await expect(row(page, 'Sledge')).toBeVisible();
  await checkState(page, 'wanted-list');
  await page.getByRole('searchbox').fill('cot');
  await expect(row(page, 'Sledge')).toBeHidden();
  await row(page, 'travel cot').click();

  await button(page, 'I have one').click();
  await button(page, 'List it now').click();
  await expect(page.getByLabel('Title')).toHaveValue('Travel cot');
  await expect(page.getByText('We’ll offer this to Sam')).toBeVisible();
  await checkState(page, 'give-for-wanted');
  await addPhotos(page);
  await button(page, 'Publish').click();

  await expect(heading(asker, 'Offered to you')).toBeVisible();
  await checkState(asker, 'want-with-offer');
  await asker.getByRole('button', { name: /^Travel cot/ }).click();
  await button(asker, 'Request').click();
  await asker.getByRole('dialog').getByRole('button', { name: /^Send/ }).click();
  await expect(asker).toHaveURL(/\/chat\//);

  const [{ item, request }] = (await priya.api.listConversations()).items;
  await priya.api.markGiven({ params: { id: item.id }, body: { request_id: request.id } });
  await asker.getByText('Glad you found one').click();
  await expect(asker.getByText('You found one, so this is closed.').last()).toBeVisible();
});

test('a giver is told who wants what they type, and can offer something already listed', async ({
  signUp,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  await priya.listItem({ title: 'Wooden trolley' });
  const post = await want(sam, 'Baby walker');
  await want(sam, 'Buggy');
  const { page } = await priya.open(`/want/${post.id}`);
  await button(page, 'I have one').click();
  await row(page, 'Wooden trolley').click();
  await checkState(page, 'want-offer-chosen');
  await button(page, 'Offer to Sam').click();
  await expect(heading(page, 'You offered')).toBeVisible();
  await checkState(page, 'want-offered');
  expect((await sam.api.listNotices()).items).toMatchObject([{ kind: 'wanted_offer' }]);

  await page.goto('/give');
  await page.getByLabel('Title').fill('Green pushchair');
  await expect(page.getByText('A parent nearby wants this')).toBeVisible();
  await checkState(page, 'give-wanted-nearby');
  await page.getByLabel('Title').fill('Green wellies');
  await expect(page.getByText('A parent nearby wants this')).toBeHidden();
});

test('a shared link leads a newcomer to the post, who can report it and block', async ({
  signUp,
  page,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { page: sharer } = await sam.open(`/want/${(await want(sam, 'Travel cot')).id}`);
  await sharer.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(sharer, 'Share').click();
  await expect(sharer.getByText('Link copied')).toBeVisible();

  await page.goto(await sharer.evaluate(() => navigator.clipboard.readText()));
  await expect(heading(page, 'Wanted: Travel cot')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'See it on Hand-Me-Down' }).click();
  await button(page, 'Email sign-up / sign-in').click();
  await page.getByRole('button', { name: /sign in$/i }).click();
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(priya.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(priya.password);
  await button(page, 'Sign in').click();

  await button(page, 'More options').click();
  await button(page, 'Report this post').click();
  await page.getByRole('radio', { name: 'Reselling free items' }).click();
  await button(page, 'Send report').click();
  await button(page, 'Block Sam').click();
  await openTab(page, 'Wanted');
  await expect(page.getByText('Nobody nearby is asking yet')).toBeVisible();
});

test('a post expires and is posted again; a hidden one offers an appeal', async ({
  signUp,
  server,
}) => {
  const sam = await signUp('Sam');
  const post = await want(sam, 'Travel cot');
  await server.sql(`UPDATE wanted_posts SET expires_at = now() - interval '1 minute'`);
  await server.runJob('expire-wanted-posts');
  const { page } = await sam.open('/updates');
  await row(page, 'Still looking?').click();
  await expect(button(page, 'Post again')).toBeVisible();
  await checkState(page, 'want-expired');
  await button(page, 'Post again').click();
  await expect(button(page, 'I’ve got one now')).toBeVisible();

  await server.sql(`SELECT moderation.hide('wanted', $1, 'Looks like a shop')`, [post.id]);
  await expect(button(page, 'Appeal about Travel cot')).toBeVisible();
  await checkState(page, 'want-hidden');
  await page.goto('/profile');
  await button(page, 'My wanted posts').click();
  await row(page, 'Travel cot').click();
  await button(page, 'More options').click();
  await checkState(page, 'want-menu');
  await button(page, 'Delete').click();
  await checkState(page, 'want-delete-confirmation');
  await button(page, 'Delete post').click();
  await expect(page.getByText('You haven’t asked for anything')).toBeVisible();
  await checkState(page, 'my-wanted-empty');
});
