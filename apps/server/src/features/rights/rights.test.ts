import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { byId, picture } from '../../../test/parents';
import { startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { removeExpired } from './retention';

const world = await startWorld();

test('an export has a parent’s own data and photos, and nothing about them from others', async () => {
  const [priya, sam, chloe] = [
    await world.parent('Priya'),
    await world.parent(),
    await world.parent(),
  ];
  const { avatar_path } = await priya.api.setAvatar({ picture: await picture() });
  const [item, liked] = [await priya.list('=Scooter "red"'), await sam.list()];
  await priya.api.likeItem(byId(liked));
  await priya.say(await priya.request(liked), 'Is Saturday any good?');
  await priya.api.sendFeedback({ body: { id: randomUUID(), text: 'Lovely app' } });
  await priya.api.registerDevice({ body: { token: 'ExponentPushToken[priya]', platform: 'ios' } });
  await priya.api.blockUser(byId(sam));
  await chloe.api.blockUser(byId(priya));
  await chloe.api.sendReport({
    body: { id: randomUUID(), reason: 'A secret reason', user_id: priya.id },
  });

  const files = unzipSync(await (await priya.api.exportMe()).bytes());
  const json = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]));
  expect(json('profile')).toMatchObject({ display_name: 'Priya', email: priya.email });
  expect(json('items')).toMatchObject([{ title: '=Scooter "red"' }]);
  expect(json('likes')).toMatchObject([{ item_id: liked.id }]);
  expect(json('requests')).toMatchObject([{ item_id: liked.id }]);
  expect(json('messages')[1]).toMatchObject({ body: 'Is Saturday any good?' });
  expect(json('feedback')).toMatchObject([{ text: 'Lovely app' }]);
  expect(json('devices')).toEqual([{ token: 'ExponentPushToken[priya]', platform: 'ios' }]);
  expect(json('blocks')).toMatchObject([{ blocked_id: sam.id }]);
  for (const path of [avatar_path, item.photo_paths[0]]) {
    expect(files[`photos/${path}`]).toEqual(await (await world.media(path)).bytes());
  }
  const everything = Object.values(files)
    .map((file) => strFromU8(file))
    .join();
  for (const secret of [chloe.id, 'A secret reason', sam.email, 'argon2', '_hash']) {
    expect(everything).not.toContain(secret);
  }
});

test('deleting an account leaves no record of a photo that was edited out earlier', async () => {
  const priya = await world.parent();
  const item = await priya.list();
  const photo_paths = [await priya.upload(item.id, 2, 'blue')];
  await priya.api.editItem({ ...byId(item), body: { photo_paths } });
  await world.settle();

  expect(await priya.api.deleteMe()).toMatchObject({ id: priya.id });
  await world.settle();
  expect(await world.sql('SELECT path FROM photos WHERE item_id = $1', item.id)).toEqual([]);
});

test('the clean-up removes what has expired, and nothing else', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const item = await priya.list();
  await sam.request(item, 'Please');
  await sam.api.registerDevice({ body: { token: 'ends with its session', platform: 'ios' } });
  const [resolved, open] = [randomUUID(), randomUUID()];
  for (const id of [resolved, open])
    await sam.api.sendReport({ body: { id, reason: 'Hm', item_id: item.id } });
  await world.sql(`SELECT moderation.resolve($1, 'Fine')`, resolved);
  await world.settle();

  const tables = await world.sql<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1 DESC`,
  );
  const counts = () =>
    Promise.all(tables.map(async ({ name }) => (await world.sql(`SELECT FROM ${name}`)).length));
  async function shrinkingAfter(days: number) {
    const before = await counts();
    world.travel(days * DAY);
    await removeExpired(world.context);
    const after = await counts();
    return tables.filter((_, i) => after[i] < before[i]).map(({ name }) => name);
  }

  expect(await shrinkingAfter(0)).toEqual([]);
  expect(await shrinkingAfter(2)).toEqual(['email_codes']);
  expect(await shrinkingAfter(362)).toEqual(['sessions', 'push_tokens']);
  expect(await shrinkingAfter(2)).toEqual(['reports']);
  expect([resolved, open].map((id) => world.hasFile(`reports/${id}/1.jpg`))).toEqual([false, true]);
});
