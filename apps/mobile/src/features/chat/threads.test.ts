import { limits, Unreachable } from '@hand-me-down/contract';
import { signUp } from '../../../test/parents';
import { Threads, type ThreadMap } from './threads';

const rest = { save: () => {}, retryDelayMs: () => 1 };

test('a message removed while offline goes, however far back, and no late copy returns it', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  const address = await priya.say(id, '12 Acacia Road');
  const held = [address];
  for (let n = 0; n < limits.messagePage; n++) held.push(await priya.say(id, `Line ${n}`));
  await priya.api.unsendMessage({ params: { id, message_id: address.id } });

  let shown: ThreadMap = {};
  const onChange = (threads: ThreadMap) => (shown = threads);
  const threads = new Threads({ api: sam.api, saved: { [id]: held }, ...rest, onChange });
  await threads.catchUp(id);
  threads.receive(address);
  expect(shown[id]?.[0]).toMatchObject({ id: address.id, kind: 'unsent' });
  expect(JSON.stringify(shown)).not.toContain('Acacia');
});

test('of the saved chats, only one with a removed message is fetched again', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const say = async (words: string) =>
    priya.say((await sam.request((await priya.listItem()).id)).conversation_id, words);
  const [kept, address] = [await say('Any time'), await say('12 Acacia Road')];
  const id = address.conversation_id;
  await priya.api.unsendMessage({ params: { id, message_id: address.id } });

  const listMessages = jest.fn(sam.api.listMessages);
  const saved = { [kept.conversation_id]: [kept], [id]: [address] };
  const threads = new Threads({ api: { ...sam.api, listMessages }, saved, ...rest, onChange() {} });
  await threads.dropRemoved();
  expect(listMessages.mock.calls.map(([{ params }]) => params.id)).toEqual([id]);
  expect(threads.messages(id).at(-1)?.kind).toBe('unsent');
});

test('a read mark needs no fetch, and a closed chat keeps only its latest page', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  const first = await sam.say(id, 'Hello');
  const held = Array.from({ length: 120 }, (_, n) => ({ ...first, seq: n + 1 }));
  const listMessages = jest.fn();
  const threads = new Threads({
    api: { listMessages },
    saved: { [id]: held },
    ...rest,
    onChange() {},
  });

  threads.markRead(id, priya.id, 119);
  threads.dropOlder(id);
  const kept = threads.messages(id);
  expect(kept).toHaveLength(limits.messagePage);
  expect(kept.filter(({ read_at }) => !read_at).map(({ seq }) => seq)).toEqual([120]);
  expect(listMessages).not.toHaveBeenCalled();
});

test('a catch-up that finds the server away tries again by itself', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  const missed = await priya.say(id, 'Come at five');
  const listMessages = jest
    .fn(sam.api.listMessages)
    .mockRejectedValueOnce(new Unreachable('502'))
    .mockRejectedValueOnce(new Unreachable('502'));

  const shown = await new Promise<ThreadMap>((resolve) => {
    const onChange = (threads: ThreadMap) => threads[id] && resolve(threads);
    new Threads({ api: { listMessages }, saved: {}, ...rest, onChange }).catchUpQuietly(id);
  });
  expect(shown[id]?.at(-1)).toEqual(missed);
});
