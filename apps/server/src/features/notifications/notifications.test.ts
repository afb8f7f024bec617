import { Writable } from 'node:stream';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { byId, type TestParent } from '../../../test/parents';
import { startWorld } from '../../../test/world';

const world = await startWorld();

let logged = '';
const log = pino(new Writable({ write: (line, _, done) => done(void (logged += line)) }));
const fail = () => Promise.reject(new Error('The push service is down'));
const broken = await startWorld({}, { log, notifier: { send: fail, registerDevice: fail } });

async function listening(parent: TestParent) {
  const phone = await parent.connect();
  return async () => {
    await world.settle();
    await phone.flush();
    return phone.ofType('notification').map(({ title, body }) => `${title}: ${body}`);
  };
}

test('each step of a hand-over notifies the other parent once, naming the item', async () => {
  const parents = await Promise.all(['Priya', 'Sam', 'Chloe'].map((name) => world.parent(name)));
  const [priya, sam, chloe] = parents;
  const [priyas, sams, chloes] = await Promise.all(parents.map(listening));
  const item = await priya.list('Red scooter');

  const request = await sam.request(item, 'I live at number 7');
  await world.settle();
  await chloe.request(item);
  expect(await priyas()).toEqual([
    'Red scooter: Sam requested this',
    'Red scooter: Chloe requested this',
  ]);

  for (const step of [
    () => priya.api.chooseRequest(byId(request)),
    () => priya.say(request, 'Come at five'),
    () => priya.api.markGiven(byId(item)),
  ]) {
    await step();
    await world.settle();
  }
  expect(await sams()).toEqual([
    'Red scooter: Priya chose you. Arrange the hand-over!',
    'Red scooter: New message from Priya',
    'Red scooter: Priya marked this as given to you',
  ]);
  expect(await chloes()).toEqual(['Red scooter: This has gone to another parent']);
});

test('a parent who asks for three things causes three notifications, each naming its own', async () => {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  const heard = await listening(priya);
  const titles = ['Pram', 'Cot', 'Toy drum'];
  for (const title of titles) {
    await sam.request(await priya.list(title));
    await world.settle();
  }
  expect(await heard()).toEqual(titles.map((title) => `${title}: Sam requested this`));
});

test('a kind that is turned off stays quiet, but still counts as unread', async () => {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  await sam.api.updateMe({ body: { notifications: { messages: false } } });
  const heard = await listening(sam);
  const request = await sam.request(await priya.list('Pram'));
  await priya.say(request, 'Sorry');
  await priya.api.declineRequest(byId(request));

  expect(await heard()).toEqual(['Pram: Your request was declined']);
  expect(await sam.api.countUnread()).toMatchObject({ unread_count: 2 });
});

test('a device’s token follows its latest session, and ends with it', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const tokens = () => world.sql('SELECT user_id, token FROM push_tokens');
  await priya.api.registerDevice({ body: { token: 'old', platform: 'ios' } });
  await priya.api.registerDevice({ body: { token: 'shared phone', platform: 'ios' } });
  await sam.api.registerDevice({ body: { token: 'shared phone', platform: 'ios' } });
  expect(await tokens()).toEqual([{ user_id: sam.id, token: 'shared phone' }]);
  await sam.api.signOut();
  expect(await tokens()).toEqual([]);
});

test('a failing notifier is logged, without the message, and blocks no write', async () => {
  const [priya, sam] = [await broken.parent(), await broken.parent()];
  await priya.connect();
  const request = await sam.request(await priya.list());
  await sam.say(request, 'I live at number 7');
  await broken.settle();

  expect((await priya.chat(request)).unread_count).toBe(2);
  expect(logged).toContain('An event could not be delivered');
  for (const secret of ['number 7', sam.token]) expect(logged).not.toContain(secret);
});
