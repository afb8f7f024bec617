import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { byId } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

const stored = (id: string) => world.sql('SELECT * FROM reports WHERE id = $1', id);

test('a reported item is kept as it was, once, though its owner deletes everything', async () => {
  const [priya, sam, id] = [await world.parent(), await world.parent(), randomUUID()];
  const item = await priya.list('Red scooter', { description: 'Only £20' });
  const report = () => sam.api.sendReport({ body: { id, reason: 'Selling', item_id: item.id } });
  await report();
  await report();
  expect(await stored(id)).toMatchObject([{ reporter_id: sam.id, user_id: priya.id }]);

  await priya.api.deleteItem(byId(item));
  await priya.api.deleteMe();
  await world.settle();
  const copy = `reports/${id}/1.jpg`;
  expect(await stored(id)).toMatchObject([
    { snapshot: { title: 'Red scooter', description: 'Only £20' }, photo_paths: [copy] },
  ]);
  expect([world.hasFile(copy), (await world.media(copy)).status]).toEqual([true, 404]);
});

test('a reported chat keeps its messages, and a reported parent their name', async () => {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  const request = await sam.request(await priya.list());
  await priya.say(request, 'Pay the courier');
  const [ofChat, ofParent] = [randomUUID(), randomUUID()];
  const subject = { kind: 'conversation', id: request.conversation_id } as const;
  await sam.api.sendReport({ body: { id: ofChat, reason: 'Scam', subject } });
  await sam.api.sendReport({ body: { id: ofParent, reason: 'Scam', user_id: priya.id } });

  expect(await stored(ofChat)).toMatchObject([
    { user_id: priya.id, snapshot: { messages: [{ seq: 1 }, { body: 'Pay the courier' }] } },
  ]);
  expect(await stored(ofParent)).toMatchObject([{ snapshot: { display_name: 'Priya' } }]);
});

test('a report needs a subject that exists', async () => {
  const { api } = await world.parent();
  const body = { id: randomUUID(), reason: 'Scam' };
  expect(await refusal(api.sendReport({ body }))).toMatchObject({ status: 400 });
  expect(await refusal(api.sendReport({ body: { ...body, user_id: randomUUID() } }))).toMatchObject(
    {
      status: 404,
    },
  );
});

test('feedback sent twice is stored once', async () => {
  const sam = await world.parent();
  const body = { id: randomUUID(), text: 'How do I move house?' };
  await sam.api.sendFeedback({ body });
  await sam.api.sendFeedback({ body });
  expect(await world.sql('SELECT id, text FROM feedback WHERE user_id = $1', sam.id)).toEqual([
    body,
  ]);
});

test('a report can be retried once its subject is hidden, and is never dropped in silence', async () => {
  const [priya, sam, chloe] = [await world.parent(), await world.parent(), await world.parent()];
  const item = await priya.list();
  const body = { id: randomUUID(), reason: 'Selling', item_id: item.id };
  await sam.api.sendReport({ body });
  expect(await refusal(chloe.api.sendReport({ body }))).toMatchObject({ code: 'id_taken' });

  await world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, item.id);
  await sam.api.sendReport({ body });
  expect(await stored(body.id)).toMatchObject([{ reporter_id: sam.id }]);
});
