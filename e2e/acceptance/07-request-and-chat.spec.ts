import { checkState, expect, test } from '../support';
import { banner, chatLog, openChatWith, send, socketReady } from '../support/chat';

test('7. Request and chat', async ({ signUp }) => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const item = await priya.listItem({ title: 'Red scooter' });
  const { page: a } = await priya.open('/messages');
  await expect(a.getByText('Request an item to start chatting.')).toBeVisible();
  await socketReady(a);

  const { page: b } = await sam.open(`/item/${item.id}`);
  await b.getByRole('button', { name: 'Request', exact: true }).click();
  await b.getByLabel('Message to Priya').fill('Hello! My son would love this.');
  await b.getByRole('button', { name: 'Send request' }).click();
  await expect(banner(a)).toContainText('Red scooter');
  await expect(chatLog(b)).toContainText('Hello! My son would love this.');

  await expect(a.getByRole('tab', { name: /Messages.*unread/ })).toBeVisible();
  await openChatWith(a, 'Sam');
  await expect(chatLog(a)).toContainText('Hello! My son would love this.');
  await expect(banner(a)).toHaveCount(0);
  await expect(b.getByRole('img', { name: 'Read' })).toBeVisible();

  // With her own fetches blocked, the reply can only reach Sam by being pushed as it is sent.
  await b.route(/\/conversations/, () => undefined);
  await send(a, 'It’s yours. Is Saturday any good?');
  await expect(chatLog(b)).toContainText('It’s yours. Is Saturday any good?');
  await checkState(a, 'chat-plain');

  await b.unrouteAll();
  await b.goto('/messages');
  await expect(b.getByRole('button', { name: /^Priya .*Red scooter · Requested/ })).toBeVisible();
});
