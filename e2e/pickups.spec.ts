import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { checkState, expect, test } from './support';
import { ask, chatLog, confirm, openChatWith, startChat } from './support/chat';
import { checkDialogs } from './support/dialogs';
import { agree, inHours, TIME_PASSES } from './support/pickups';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const pinned = (page: Page) => button(page, /(Collection|Delivery) agreed/);

test('one proposes, the other suggests another, and either can cancel', async ({ signUp }) => {
  const { priya, sam, path } = await startChat(signUp);
  const { page: sams } = await sam.open(path);
  const { page: priyas } = await priya.open(path);

  await button(sams, 'Arrange a pickup').click();
  await expect(sams.getByText(/reserves the item for you\. Meet somewhere public/)).toBeVisible();
  await expect(sams.getByRole('dialog').getByRole('textbox')).toHaveCount(0);
  await radio(sams, '16:00').click();
  await checkState(sams, 'pickup-sheet-plain');
  await button(sams, /^Propose .*, 16:00$/).click();
  await expect(sams.getByText('Collection · waiting for Priya')).toBeVisible();
  await expect(button(sams, 'Accept')).toHaveCount(0);

  await expect(priyas.getByText(/Agreeing a time reserves the item for Sam/)).toBeVisible();
  await checkState(priyas, 'chat-proposal-theirs');
  await button(priyas, 'Suggest another').click();
  await radio(priyas, 'I deliver').click();
  await radio(priyas, ':30').click();
  await button(priyas, /^Propose .*, 16:30$/).click();

  await expect(sams.getByText('Delivery proposed by Priya')).toBeVisible();
  await button(sams, 'Accept').click();
  await expect(sams.getByText('Reserved for you')).toBeVisible();
  for (const page of [sams, priyas]) await expect(pinned(page)).toContainText('16:30');
  await checkState(sams, 'chat-agreed');

  await pinned(sams).click();
  await confirm(sams, 'Cancel pickup');
  await expect(sams.getByText(/The reservation stays/)).toBeVisible();
  await checkState(sams, 'pickup-cancel-question');
  await confirm(sams, 'Cancel pickup');
  await expect(chatLog(priyas)).toContainText('Sam cancelled delivery on');
  await expect(button(priyas, 'Arrange a pickup')).toBeVisible();
  await expect(priyas.getByText('Reserved for Sam')).toBeVisible();
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a time across the clock change is UK time, in the calendar too', async ({
    signUp,
    server,
  }) => {
    // Saturday in the UK, and still Friday on the phone. The clocks go forward on Sunday.
    const now = '2027-03-27T03:00:00Z';
    server.setClock(now);
    const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
    const item = await priya.listItem({ title: 'Cups; saucers, END:VEVENT' });
    const params = { id: (await ask(sam, item)).conversation_id };
    const { page } = await sam.open(`/chat/${params.id}`);
    await page.clock.setSystemTime(now);

    await button(page, 'Arrange a pickup').click();
    await expect(radio(page, 'Today 27 Mar')).toBeVisible();
    await radio(page, 'Tomorrow 28 Mar').click();
    await radio(page, ':30').click();
    await button(page, 'Propose Sunday 28 Mar, 10:30 UK time').click();
    await expect(page.getByText('Collection · waiting for Priya')).toBeVisible();
    const { proposed } = await priya.api.getHandOver({ params });
    expect(proposed?.at).toBe('2027-03-28T09:30:00.000Z');

    await priya.api.acceptPickup({ params, body: { id: proposed!.id } });
    await expect(pinned(page)).toContainText('Sunday 28 Mar, 10:30 UK time');
    const download = page.waitForEvent('download');
    await button(page, 'Add to calendar').click();
    const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
    expect(lines).toContain('DTSTART:20270328T093000Z');
    expect(lines).toContain('SUMMARY:Collection: Cups\\; saucers\\, END:VEVENT from Priya');
  });
});

test('both are reminded, and afterwards Yes marks it given', async ({ signUp, server }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  await agree(sam, priya, id, inHours(1));
  await server.runJob('send-pickup-reminders');
  const { page: sams } = await sam.open('/updates');
  await sams.getByText(/^Reminder: collection on /).click();
  await expect(sams).toHaveURL(path);

  await server.sql(TIME_PASSES);
  await server.runJob('send-pickup-reminders');
  const { page } = await priya.open('/updates');
  await expect(page.getByText(/^Reminder: collection on /)).toHaveCount(1);
  await page.getByText('Was it collected?').click();
  await expect(page.getByRole('group', { name: 'Was it collected?' })).toBeVisible();
  await checkState(page, 'chat-was-it-collected');
  await button(page, 'Yes').click();
  await expect(page.getByText('Given to Sam')).toBeVisible();
  await expect(sams.getByText('Given to you')).toBeVisible();
  await expect(button(sams, /Say thanks/)).toBeVisible();
  await checkState(sams, 'chat-given');
});

test('“Didn’t turn up” names the next parent in good standing, and reserves it for them', async ({
  signUp,
  server,
}) => {
  const { priya, sam, item, id, path } = await startChat(signUp);
  const [suspended, tom] = [await signUp('Mei'), await signUp('Tom')];
  await ask(suspended, item);
  await server.sql('UPDATE profiles SET suspended = true WHERE id = $1', [suspended.id]);
  const toms = await ask(tom, item);
  await agree(sam, priya, id);
  await server.sql(TIME_PASSES);

  const { page } = await priya.open(path);
  await button(page, 'Didn’t turn up').click();
  await expect(page.getByText(/“Red scooter” will be reserved for Tom/)).toBeVisible();
  await confirm(page, 'Didn’t turn up');
  await expect(chatLog(page)).toContainText('You said that Sam didn’t turn up');
  const { request } = await tom.api.getConversation({ params: { id: toms.conversation_id } });
  expect(request.status).toBe('chosen');
});

test('one choice, one pickup and one “All collected” cover linked requests', async ({
  signUp,
  server,
}) => {
  const { priya, sam, id, path } = await startChat(signUp);
  const drum = await ask(sam, await priya.listItem({ title: 'Toy drum' }));
  const { page } = await priya.open(path);
  await expect(button(page, 'Also asked for Toy drum')).toBeVisible();
  await button(page, 'Choose this parent').click();
  await expect(page.getByText('Sam also asked for Toy drum.')).toBeVisible();
  await confirm(page, 'Reserve both');
  await expect(page.getByText('Reserved for Sam')).toBeVisible();

  await agree(sam, priya, id);
  await expect(pinned(page)).toContainText('2 items');
  await expect(button(page, 'All collected')).toBeVisible();
  await button(page, 'Also asked for Toy drum').click();
  await checkState(page, 'linked-sheet-plain');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Toy drum/ })
    .click();
  await expect(page).toHaveURL(`/chat/${drum.conversation_id}`);
  await expect(pinned(page)).toContainText('2 items');

  await server.sql(TIME_PASSES);
  await page.reload();
  await button(page, 'All collected').click();
  await expect(page.getByText('Given to Sam')).toBeVisible();
  expect(await server.sql('SELECT DISTINCT status FROM items')).toEqual([{ status: 'given' }]);
});

test('the requesters list gives plain facts, and a name opens its card', async ({
  signUp,
  server,
}) => {
  const { priya, sam, item } = await startChat(signUp);
  const tom = await signUp('Tom', { district: 'LS16' });
  await ask(tom, item, 'We could come today');
  for (const giver of [await signUp('Mei'), tom]) {
    const { conversation_id: id } = await ask(sam, await giver.listItem());
    const body = await agree(sam, giver, id);
    await server.sql(TIME_PASSES);
    await giver.api.recordMissedPickup({ params: { id }, body });
  }
  const gift = await tom.listItem();
  const { id: request_id } = await ask(sam, gift);
  await tom.api.markGiven({ params: { id: gift.id }, body: { request_id } });

  const { page } = await priya.open(`/item/${item.id}/requests`);
  const from = (name: string) => page.getByRole('group', { name: `Request from ${name}` });
  await expect(from('Sam')).toContainText(/Joined \w+ \d{4} · 0 given · 1 received/);
  await expect(from('Sam')).toContainText('2 missed pickups');
  await expect(from('Tom')).toContainText(/\d mi.*We could come today.*1 given · 0 received/);
  await expect(from('Tom')).not.toContainText('missed');
  await checkState(page, 'requests-history');
  await from('Tom').getByRole('link').click();
  await expect(page).toHaveURL(`/parent/${tom.id}`);
});

test('“Needs your answer” keeps only the chats that wait on me', async ({ signUp }) => {
  const { priya, sam, item, id } = await startChat(signUp);
  await ask(await signUp('Tom'), item, 'Still going?');
  await agree(sam, priya, id);

  const { page } = await priya.open('/messages');
  await expect(button(page, /^Sam /)).toBeVisible();
  await radio(page, 'Needs your answer · 1').click();
  await expect(button(page, /^Sam /)).toHaveCount(0);
  await checkState(page, 'messages-needing-answer');
  await openChatWith(page, 'Tom');
  await page.getByRole('link', { name: 'Tom', exact: true }).click();
  await expect(page).toHaveURL(/\/parent\//);
});

test('a lapsed request can be asked again, but not for a paused listing', async ({
  signUp,
  server,
}) => {
  const { sam, path } = await startChat(signUp);
  await server.sql(`UPDATE requests SET status = 'lapsed'`);
  await server.sql(`UPDATE items SET status = 'paused'`);
  const { page } = await sam.open(path);
  await expect(page.getByText('Listing paused')).toBeVisible();
  await expect(button(page, 'Ask again')).toHaveCount(0);

  await server.sql(`UPDATE items SET status = 'available'`);
  await page.reload();
  await expect(page.getByText('Request lapsed')).toBeVisible();
  await checkState(page, 'chat-lapsed');
  const error = { code: 'request_limit', message: 'You can have up to 10 open requests.' };
  await page.route('**/reopen', (route) => route.fulfill({ status: 409, json: { error } }), {
    times: 1,
  });
  await checkDialogs(page, { 'chat-too-many-requests': ['Ask again'] });
  await button(page, 'Ask again').click();
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
});
