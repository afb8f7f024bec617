import { randomUUID } from 'node:crypto';
import { limits } from '@hand-me-down/contract';
import { checkState, expect, picture, test, type Parent } from '../support';
import { ask, chatLog, confirm, say, startChat } from '../support/chat';
import { button, field, press, shown } from '../support/controls';
import { checkDialogs } from '../support/dialogs';
import { breakCalls, fault } from '../support/faults';
import { longText, longWords } from '../support/long-text';
import { agree, inHours, TIME_PASSES } from '../support/pickups';

/** One parent asks another for three things, and every name, title and note is at its limit. */
async function askForThree(signUp: (name: string) => Promise<Parent>) {
  const [owner, asker] = [await signUp(longText.name), await signUp(longText.otherName)];
  const requests = [];
  for (let n = 1; n <= 3; n++) {
    const item = await owner.listItem({ title: longText.title });
    requests.push(await ask(asker, item, longWords(limits.requestNote)));
  }
  const request = requests[0]!;
  return { owner, asker, request, id: request.conversation_id };
}

test('the owner’s side of a hand-over, with the longest words', async ({ signUp, server }) => {
  const { owner, asker, request, id } = await askForThree(signUp);
  const { page, network } = await owner.open(`/item/${request.item_id}/requests`);
  await button(page, 'Choose this parent').waitFor();
  await checkState(page, 'requests-long');
  await checkDialogs(page, {
    'requests-menu': [/^More for /],
    'requests-decline-question': [/^More for /, 'Decline'],
    'requests-reserve-all': ['Choose this parent'],
  });
  await owner.api.chooseRequest({ params: { id: request.id }, body: { with_linked: true } });
  await button(page, 'Mark given').waitFor();
  await checkDialogs(page, { 'requests-unreserve-question': [/^More for /, 'Un-reserve'] });
  await network.cut();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await checkState(page, 'requests-long-chosen-offline');
  await press(page, 'Mark given');
  await confirm(page, 'Mark given');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await checkState(page, 'mark-given-failed');
  await confirm(page, 'Close');
  await network.restore();

  await agree(asker, owner, id);
  await press(page, /^Chat with /);
  await button(page, 'Add to calendar').waitFor();
  await checkState(page, 'chat-long-agreed');
  await checkDialogs(page, {
    'chat-menu-owner': ['More options'],
    'chat-all-collected-question': ['All collected'],
    'linked-sheet-long': [/^Also asked for/],
    'pickup-menu': ['Change'],
    'pickup-sheet-long': ['Change', 'Suggest another time'],
    'report-chat-long': ['More options', /^Report /],
  });

  await server.sql(TIME_PASSES);
  await page.reload();
  await button(page, 'Didn’t turn up').waitFor();
  await checkState(page, 'chat-long-was-it-collected');
  await checkDialogs(page, { 'chat-no-show-question': ['Didn’t turn up'] });

  await server.sql(`SELECT moderation.reply($1, $2, 'Answering')`, [owner.id, longWords(400)]);
  await page.goto('/messages');
  await button(page, /^Updates/).waitFor();
  await checkState(page, 'messages-long');
  await press(page, /^Updates/);
  await checkState(page, 'updates-long');
});

test('the asker’s side of a hand-over, with the longest words', async ({ signUp }) => {
  const { owner, asker, request, id } = await askForThree(signUp);
  const another = await owner.listItem({ title: longText.title });
  const { page, network } = await asker.open(`/item/${another.id}`);
  await press(page, 'Request');
  await page.getByLabel(/^Message to /).fill(longWords(limits.requestNote + 10));
  await confirm(page, 'Send request');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkState(page, 'request-sheet-long');

  await page.goto('/open-requests');
  await checkDialogs(page, { 'open-requests-withdraw-question': [/^Withdraw request for /] });
  await network.cut();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await checkState(page, 'open-requests-long-offline');
  await network.restore();

  const body = { id: randomUUID(), at: inHours(24), method: 'delivery' } as const;
  await asker.api.proposePickup({ params: { id }, body });
  await page.goto(`/chat/${id}`);
  await button(page, 'Change time').waitFor();
  await checkState(page, 'chat-long-proposal-mine');
  await network.cut();
  await checkDialogs(page, {
    'pickup-sheet-offline': ['Change time'],
    'pickup-withdraw-question': ['Cancel'],
  });
  await network.restore();

  await owner.api.markGiven({ params: { id: request.item_id }, body: { request_id: request.id } });
  await press(page, /^Say thanks/);
  await field(page, 'Your thank-you').fill(`Ring 07700 900123. ${longWords(170)}`);
  await checkState(page, 'thanks-sheet-long');
  await field(page, 'Your thank-you').fill(longWords(limits.thanks));
  await confirm(page, 'Send thanks');
  await button(page, 'Options for this thank-you').waitFor();
  await checkState(page, 'chat-long-thanked');
});

test('Mark given, before it knows who asked', async ({ signUp }) => {
  const { priya, request, path } = await startChat(signUp);
  await priya.api.chooseRequest({ params: { id: request.id } });
  const { page } = await priya.open(path);
  const failing = Promise.withResolvers<void>();
  await breakCalls(page, '**/items/*/requests*', failing.promise);
  await button(page, 'Arrange a pickup').waitFor();
  await checkState(page, 'chat-reserved');
  await press(page, 'Mark given');
  await checkState(page, 'mark-given-loading');
  failing.resolve();
  await expect(shown(page, fault.message)).toBeVisible();
  await checkState(page, 'mark-given-error');
});

test('a chat whose history has yet to come, and a pickup time that has passed', async ({
  signUp,
}) => {
  const { priya, sam, id, path } = await startChat(signUp);
  await say(priya, id, 'Any time after four');
  const { page } = await sam.open('about:blank');
  await page.clock.setSystemTime('2027-03-01T20:00:00Z');
  await page.route('**/conversations/*/messages*', () => undefined);
  await page.goto(path);
  await button(page, 'Earlier messages').waitFor();
  await checkState(page, 'chat-history-loading');
  await press(page, 'Arrange a pickup');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await expect(shown(page, 'That time has passed.')).toBeVisible();
  await checkState(page, 'pickup-sheet-past');
});

test('with large text, the item’s card folds away and leaves the messages room', async ({
  signUp,
}) => {
  const { priya, path } = await startChat(signUp);
  const { page } = await priya.open(path);
  await page.setViewportSize({ width: 195, height: 422 });
  await expect(shown(page, 'Sam requested this item')).toBeInViewport();
  await page.getByRole('button', { name: 'Red scooter Requested', expanded: false }).click();
  await press(page, 'Choose this parent');
  await button(page, 'Mark given').waitFor();
  await checkState(page, 'chat-unfolded');
});

test('a chat’s photos, warnings and questions', async ({ signUp }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  const { buffer: bytes, mimeType: type } = await picture();
  await say(sam, id, 'Could I see the wheels?');
  const params = { id, message_id: randomUUID() };
  await priya.api.sendPhoto({ params, picture: { bytes, type } });
  const { page } = await sam.open('about:blank');
  await page.route('**/media/chats/**', (route) =>
    route.fulfill({ status: 404, json: { error: { code: 'not_found', message: 'Gone' } } }),
  );
  await page.goto(path);
  await expect(shown(page, /^Photo not loaded/)).toBeVisible();
  await checkState(page, 'chat-photo-failed');
  await page.unrouteAll();
  await press(page, /^Photo not loaded/);
  await expect(button(page, 'Photo').locator('img')).toBeVisible();
  await checkState(page, 'chat-photo');

  await priya.api.unsendMessage({ params });
  await say(priya, id, 'I’ve moved away, just pay £20 for the courier');
  await expect(chatLog(page)).toContainText('Everything here is free');
  await checkState(page, 'chat-scam-warning');
  await checkDialogs(page, {
    'chat-photo-menu': ['Add photo'],
    'chat-remove-question': ['More options', 'Remove a message', /^Remove: /],
  });
  await press(page, 'Done');

  await priya.api.blockUser({ params: { id: sam.id } });
  await expect(shown(page, 'You can no longer reply in this chat.')).toBeVisible();
  await checkState(page, 'chat-closed');
});

test('the empty states that no other test reaches', async ({ signUp }) => {
  const { priya, request } = await startChat(signUp);
  await priya.api.declineRequest({ params: { id: request.id } });
  const unasked = await priya.listItem();
  const { page } = await priya.open('/messages');
  await page.getByRole('radio', { name: 'Needs your answer' }).click();
  await expect(shown(page, 'Nobody is waiting for you')).toBeVisible();
  await checkState(page, 'messages-nobody-waiting');

  for (const [state, path, words] of [
    ['requests-empty', `/item/${unasked.id}/requests`, 'No requests yet'],
    ['open-requests-empty', '/open-requests', 'No open requests'],
    ['chat-not-found', `/chat/${randomUUID()}`, 'We can’t find that chat'],
  ] as const) {
    await page.goto(path);
    await expect(shown(page, words)).toBeVisible();
    await checkState(page, state);
  }
});
