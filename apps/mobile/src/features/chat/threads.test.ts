import { limits } from '@hand-me-down/contract';
import { signUp } from '../../../test/parents';
import { Threads, type ThreadMap } from './threads';

test('a message removed while offline goes, however far back, and no late copy returns it', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  const address = await priya.say(id, '12 Acacia Road');
  const held = [address];
  for (let n = 0; n < limits.messagePage; n++) held.push(await priya.say(id, `Line ${n}`));
  await priya.api.unsendMessage({ params: { id, message_id: address.id } });

  let shown: ThreadMap = {};
  const onChange = (threads: ThreadMap) => (shown = threads);
  const threads = new Threads({ api: sam.api, saved: { [id]: held }, save: () => {}, onChange });
  await threads.catchUp(id);
  threads.receive(address);
  expect(shown[id]?.[0]).toMatchObject({ id: address.id, kind: 'unsent' });
  expect(JSON.stringify(shown)).not.toContain('Acacia');
});
