import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { byId, openSocket } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

async function openChat() {
  const [priya, sam] = [await world.parent('Priya'), await world.parent('Sam')];
  const item = await priya.list();
  const chat = await sam.request(item);
  await world.settle();
  return { priya, sam, item, chat, params: { id: chat.conversation_id } };
}

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, i) => from + i);

describe('sending', () => {
  test('again after a lost answer makes one message and one notification', async () => {
    const { priya, sam, chat } = await openChat();
    const [phone, id] = [await priya.connect(), randomUUID()];
    const [first, second] = await Promise.all([sam.say(chat, 'Hi', id), sam.say(chat, 'Hi', id)]);
    await world.settle();
    await phone.flush();

    expect(second).toEqual(first);
    expect(phone.ofType('message')).toEqual([{ type: 'message', message: first }]);
    expect(phone.ofType('notification')).toHaveLength(1);
    expect(await refusal(priya.say(chat, 'Mine', id))).toMatchObject({ code: 'id_taken' });
  });

  test('takes 1 to 2000 characters, and keeps them as text', async () => {
    const { sam, chat } = await openChat();
    const awkward = `<b>'; DROP TABLE messages; --\n{{x}} $1 🧸`;
    expect((await sam.say(chat, ` ${awkward} `)).body).toBe(awkward);
    expect((await sam.say(chat, '🧸'.repeat(2000))).seq).toBe(3);
    for (const body of [' \n ', 'x'.repeat(2001)]) {
      expect(await refusal(sam.say(chat, body))).toMatchObject({ status: 400 });
    }
  });

  test('from both sides at once leaves no gap, and pages both ways', async () => {
    const { priya, sam, chat, params } = await openChat();
    await Promise.all(range(2, 70).map((n) => (n % 2 ? priya : sam).say(chat, `Message ${n}`)));
    const page = async (query = {}) => {
      const { items, has_more } = await sam.api.listMessages({ params, query });
      return [items.map(({ seq }) => seq), has_more];
    };
    expect(await page()).toEqual([range(21, 70), true]);
    expect(await page({ before_seq: 21 })).toEqual([range(1, 20), false]);
    expect(await page({ after_seq: 0 })).toEqual([range(1, 50), true]);
    expect(await page({ after_seq: 50 })).toEqual([range(51, 70), false]);
  });
});

test('unread counts follow what the other parent sent, and never go back', async () => {
  const { priya, sam, chat, params } = await openChat();
  const unread = async () => [
    (await priya.chat(chat)).unread_count,
    (await priya.api.countUnread()).unread_count,
  ];
  await sam.say(chat, 'Hello');
  await priya.say(chat, 'Hi');
  await sam.say(chat, 'Saturday?');
  expect(await unread()).toEqual([3, 3]);

  await priya.api.markRead({ params, body: { seq: 3 } });
  await priya.api.markRead({ params, body: { seq: 1 } });
  expect(await unread()).toEqual([1, 1]);
  const wasRead = (await sam.messages(chat)).map(({ read_at }) => read_at !== null);
  expect(wasRead).toEqual([true, true, false, false]);

  await priya.api.markRead({ params, body: { seq: 999 } });
  await sam.say(chat, 'Or Sunday');
  expect(await unread()).toEqual([1, 1]);
});

test('the chat with the latest message comes first', async () => {
  const { priya, sam, chat } = await openChat();
  const later = await sam.request(await priya.list());
  const order = async () => (await priya.api.listConversations()).items.map(({ id }) => id);
  expect(await order()).toEqual([later.conversation_id, chat.conversation_id]);
  await sam.say(chat, 'Still there?');
  expect(await order()).toEqual([chat.conversation_id, later.conversation_id]);
});

describe('the socket', () => {
  test('carries a new chat to both parents’ devices, and nothing to a stranger', async () => {
    const { priya, sam } = await openChat();
    const devices = await Promise.all([priya, priya, sam].map((parent) => parent.connect()));
    const stranger = await (await world.parent()).connect();
    const item = await priya.list();
    const { conversation_id } = await sam.request(item, 'Hello');
    await world.settle();

    for (const device of devices) {
      await device.flush();
      expect(device.frames[0]).toEqual({ type: 'ready' });
      expect(device.ofType('message').map(({ message }) => message.seq)).toEqual([1, 2]);
      const hint = { type: 'conversation', conversation_id, item_id: item.id };
      expect(device.frames).toContainEqual({ ...hint, change: 'state' });
      expect(device.frames).toContainEqual({ ...hint, change: 'message' });
    }
    await stranger.flush();
    expect(stranger.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });

  test('hints at a read mark, and at a reservation for someone else', async () => {
    const { priya, sam, item, params } = await openChat();
    const other = await (await world.parent()).request(item);
    const phone = await sam.connect();
    await priya.api.markRead({ params, body: { seq: 1 } });
    await priya.api.chooseRequest(byId(other));
    await world.settle();
    await phone.flush();
    const hint = { type: 'conversation', conversation_id: params.id, item_id: item.id };
    expect(phone.ofType('conversation')).toHaveLength(2);
    expect(phone.frames).toContainEqual({ ...hint, change: 'read', reader_id: priya.id, seq: 1 });
    expect(phone.frames).toContainEqual({ ...hint, change: 'state' });
  });

  test.each(['{"type":"auth","token":"wrong"}', '{"type":"ping"}', 'null', '{'])(
    'closes when its first frame is %s',
    async (frame) => {
      const { socket, closed, frames } = await openSocket(world.url);
      socket.send(frame);
      expect([await closed, frames]).toEqual([4401, []]);
    },
  );

  test('closes on an oversized frame', async () => {
    const { socket, closed } = await (await world.parent()).connect();
    socket.send('x'.repeat(5000));
    expect(await closed).toBe(1009);
  });

  test('closes when its session ends', async () => {
    const sam = await world.parent();
    const { closed } = await sam.connect();
    await sam.api.signOut();
    expect(await closed).toBe(4401);
  });
});
