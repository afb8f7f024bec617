import { checkState, expect, expectAccessible, test } from './support';
import { chatLog, confirm, say, send, startChat } from './support/chat';
import { addPhotos, button } from './support/listing';

test('a medicine is refused as it is typed, and nothing typed is lost', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  await addPhotos(page);
  await page.getByLabel('Title').fill('Unopened Calpol');
  await expect(page.getByText('Any pharmacy will take them back')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('Medicines can’t be listed');
  await expect(page.getByLabel('Title')).toHaveValue('Unopened Calpol');
  await checkState(page, 'give-medicine-refused');

  await page.getByLabel('Title').fill('Toy doctor’s kit with medicine bottle');
  await expect(page.getByText('Medicines can’t be listed')).toHaveCount(0);
  await button(page, 'Publish').click();
  await expect.poll(async () => (await priya.api.listMyItems({ query: {} })).items).toHaveLength(1);
});

test('a giver confirms a car seat’s history, and the seeker is told', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const giver = (await priya.open('/give')).page;
  await addPhotos(giver);
  await giver.getByLabel('Title').fill('Blue car seat');
  await button(giver, 'Publish').click();
  await expect(giver.getByRole('alert')).toContainText('Confirm the car seat’s history');
  await giver.getByRole('checkbox', { name: /I know its whole history/ }).check();
  await expect(giver.getByRole('alert')).toHaveCount(0);
  await checkState(giver, 'give-car-seat');
  await button(giver, 'Publish').click();

  const mine = async () => (await priya.api.listMyItems({ query: {} })).items;
  await expect.poll(mine).toHaveLength(1);
  const { page } = await (await signUp('Sam')).open(`/item/${(await mine())[0]!.id}`);
  await expect(
    page.getByText('Priya has confirmed that it has never been in a crash'),
  ).toBeVisible();
});

test('giver and seeker each get their own advice', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const item = await priya.listItem({ title: 'Cot with mattress and bumper' });
  const giver = (await priya.open(`/item/${item.id}`)).page;
  await expect(giver.getByText('think twice before passing this on')).toBeVisible();
  const { page } = await (await signUp('Sam')).open(`/item/${item.id}`);
  await expect(page.getByText('A clear, flat cot is safest')).toBeVisible();
  await expect(page.getByText('A new mattress is safest')).toBeVisible();
  await checkState(page, 'item-safety-advice');
});

test('swearing is refused by its field, while a phone number only warns', async ({ signUp }) => {
  const priya = await signUp('Priya');
  const { page } = await priya.open('/give');
  await addPhotos(page);
  await page.getByLabel('Title').fill('Shitty pram');
  await page.getByLabel('Description').fill('Text me on 07700 900123');
  await expect(page.getByText('That looks like a phone number')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('please leave out “Shitty”');

  await page.getByLabel('Title').fill('Pram from Scunthorpe');
  await button(page, 'Publish').click();
  await expect.poll(async () => (await priya.api.listMyItems({ query: {} })).items).toHaveLength(1);
});

test('a possible recall links to GOV.UK', async ({ signUp, server }) => {
  const url = 'https://www.gov.uk/product-safety-alerts-reports-recalls/tuckaby';
  await server.sql(
    `INSERT INTO recalls (url, title, brand, published_at) VALUES ($1, 'Tuckaby Glide Pushchair', 'tuckaby', now())`,
    [url],
  );
  const priya = await signUp('Priya');
  const item = await priya.listItem({ title: 'Tuckaby pram' });
  const giver = (await priya.open(`/item/${item.id}`)).page;
  await expect(giver.getByText('before you pass it on')).toBeVisible();

  const sam = await signUp('Sam');
  const { page } = await sam.open(`/item/${item.id}`);
  await expect(page.getByText('Possible recall')).toBeVisible();
  await checkState(page, 'item-recall');

  // Whoever took it can still reach the notice once the listing is deleted.
  const params = { id: item.id };
  const request = await sam.api.requestItem({ params, body: {} });
  await priya.api.markGiven({ params, body: { request_id: request.id } });
  await priya.api.deleteItem({ params });
  await page.reload();
  await expect(page.getByText('No longer available')).toBeVisible();
  await checkState(page, 'item-deleted-recall');
  // Answered in the browser, so that the test never reaches GOV.UK.
  await page.context().route(url, (route) => route.fulfill({ body: 'The notice' }));
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Read on GOV.UK: Tuckaby Glide Pushchair' }).click();
  await expect(await opened).toHaveURL(url);
});

test('only the recipient of a scam is warned, and can report it', async ({ signUp, server }) => {
  const { priya, sam, id, path } = await startChat(signUp);
  await say(priya, id, 'No need to pay anything');
  const [sender, { page }] = [(await priya.open(path)).page, await sam.open(path)];
  const scam = 'I’ve moved away, just pay £20 for the courier';
  await send(sender, scam);

  await expect(chatLog(page).getByText(scam)).toBeVisible();
  await expect(page.getByText(/Everything here is free/)).toHaveCount(1);
  await expect(chatLog(sender).getByText(scam)).toBeVisible();
  await expect(sender.getByText(/Everything here is free/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Asking for money' }).click();
  await confirm(page, 'Send report');
  await expect
    .poll(() => server.sql('SELECT subject_id FROM reports'))
    .toEqual([{ subject_id: id }]);
});
