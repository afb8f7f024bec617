import { checkState, expect, test } from '../support';
import { chatLog, clocks, composer, send, startChat } from '../support/chat';

test('10. Offline queue', async ({ signUp }) => {
  const { priya, sam, path } = await startChat(signUp);
  const { page: a } = await priya.open(path);
  const { page: b, network } = await sam.open(path);
  await expect(chatLog(b)).toContainText('You requested this item');

  await composer(b).fill('See you');
  await network.cut();
  await expect(b.getByText(/^Offline/)).toHaveCount(1);
  await expect(composer(b)).toHaveValue('See you');
  await send(b, 'See you then');
  await expect(clocks(b)).toHaveCount(1);
  await expect(b.getByText('Offline – messages will send when you’re back')).toBeVisible();
  await checkState(b, 'chat-offline');
  await expect(chatLog(a)).not.toContainText('See you then');

  await network.restore();
  await expect(chatLog(a)).toContainText('See you then');
  await expect(clocks(b)).toHaveCount(0);
  await expect(chatLog(b).getByText('See you then')).toHaveCount(1);
  await expect(b.getByText(/^Offline/)).toHaveCount(0);
});
