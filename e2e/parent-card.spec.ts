import { checkState, expect, test, type Parent } from './support';
import { confirm, startChat } from './support/chat';
import { button, field, press, shown } from './support/controls';

const THANKS = 'So kind, and right on time';
const OPTIONS = 'Options for this thank-you';

async function handOver(signUp: (name: string) => Promise<Parent>) {
  const chat = await startChat(signUp);
  const params = { id: chat.request.id };
  await chat.priya.api.chooseRequest({ params });
  await chat.priya.api.markGiven({ params: { id: chat.item.id } });
  return { ...chat, thank: () => chat.sam.api.leaveThanks({ params, body: { text: THANKS } }) };
}

test('a card shows giving, thanks and live listings, but no place or recipient', async ({
  signUp,
  server,
}) => {
  const { priya, thank } = await handOver(signUp);
  await thank();
  const coat = await priya.listItem({ title: 'Winter coat' });
  const { page } = await (await signUp('Tom')).open(`/parent/${priya.id}`);

  await expect(shown(page, /^1 item given · joined \w+ \d{4}$/)).toBeVisible();
  await expect(shown(page, THANKS)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/Winter coat/]);
  await expect(page.locator('body')).not.toContainText(/LS6|Leeds|Sam|scooter/);
  await checkState(page, 'parent-plain');

  await press(page, OPTIONS);
  await expect(button(page, 'Remove')).toBeHidden();
  await confirm(page, 'Report this thank-you');
  await page.getByRole('radio', { name: 'Gives away personal details' }).click();
  await confirm(page, 'Send report');
  await expect(shown(page, /A moderator will take a look/)).toBeVisible();
  expect(await server.sql('SELECT subject_kind, snapshot FROM moderation.report_queue')).toEqual([
    { subject_kind: 'thanks', snapshot: { text: THANKS } },
  ]);

  await page.getByRole('link', { name: /Winter coat/ }).click();
  await expect(page).toHaveURL(`/item/${coat.id}`);
});

test('the recipient says thanks from the chat, and can take it back', async ({ signUp }) => {
  const { priya, sam, path } = await handOver(signUp);
  const onCard = async () => (await sam.api.getParent({ params: { id: priya.id } })).thanks;
  const { page } = await sam.open(path);

  await press(page, /^Say thanks/);
  await expect(shown(page, /on Priya’s card, without your name or the item/)).toBeVisible();
  await confirm(page, 'Send thanks');
  await expect(shown(page, 'Enter a thank-you')).toBeVisible();
  await checkState(page, 'thanks-sheet-invalid');
  await field(page, 'Your thank-you').fill(THANKS);
  await confirm(page, 'Send thanks');
  await expect(button(page, OPTIONS)).toBeVisible();
  expect(await onCard()).toMatchObject([{ text: THANKS }]);

  await press(page, OPTIONS);
  await expect(button(page, 'Remove')).toBeVisible();
  await expect(button(page, 'Report this thank-you')).toBeHidden();
  await confirm(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Remove this thank-you?' })).toBeVisible();
  await checkState(page, 'thanks-remove-question');
  await confirm(page, 'Remove');
  await expect(shown(page, THANKS)).toBeHidden();
  expect(await onCard()).toEqual([]);
});

test('the giver opens their own card from Profile, and removes a thank-you', async ({ signUp }) => {
  const { priya, thank } = await handOver(signUp);
  await thank();
  const { page } = await priya.open('/profile');
  await press(page, /See your card/);
  await expect(shown(page, 'Nothing listed just now.')).toBeVisible();
  await expect(button(page, 'More options')).toBeHidden();
  await checkState(page, 'parent-mine');

  await press(page, OPTIONS);
  await confirm(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Remove this thank-you?' })).toBeVisible();
  await confirm(page, 'Remove');
  await expect(shown(page, 'Thanks from parents')).toBeHidden();
});
