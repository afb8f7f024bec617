import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { byId } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();
const chloe = await world.parent();

async function thanked() {
  const [priya, sam] = [await world.parent('Priya', 'M1'), await world.parent('Sam')];
  const item = await priya.list();
  const request = await sam.request(item);
  const thank = (text = 'He loves it') => sam.api.leaveThanks({ ...byId(request), body: { text } });
  await priya.api.chooseRequest(byId(request));
  expect(await refusal(thank())).toMatchObject({ status: 409 });
  await priya.api.markGiven(byId(item));
  await thank();
  const shown = async () => (await chloe.api.getParent(byId(priya))).thanks;
  return { priya, sam, request, thank, shown, thanks: (await shown())[0] };
}

test('a card has counts, thanks and live listings, and no district, author or item', async () => {
  const { priya, thank } = await thanked();
  await thank('Twice');
  const live = await priya.list('Pram');
  expect(await chloe.api.getParent(byId(priya))).toEqual({
    id: priya.id,
    display_name: 'Priya',
    avatar_path: null,
    joined_at: expect.any(String),
    given_count: 1,
    thanks: [{ id: expect.any(String), text: 'He loves it', removable: false, is_mine: false }],
  });
  expect((await chloe.api.listParentItems(byId(priya))).items).toMatchObject([{ id: live.id }]);
});

test.each(['priya', 'sam'] as const)(
  '%s can remove the thanks for good, and a stranger cannot',
  async (remover) => {
    const scene = await thanked();
    expect(await refusal(chloe.api.removeThanks(byId(scene.thanks)))).toMatchObject({
      status: 404,
    });
    await scene[remover].api.removeThanks(byId(scene.thanks));
    await scene.thank();
    expect(await scene.shown()).toEqual([]);
  },
);

test.each<[string, (scene: Awaited<ReturnType<typeof thanked>>) => Promise<unknown>]>([
  ['a block', ({ priya, sam }) => priya.api.blockUser(byId(sam))],
  ['a suspension', ({ sam }) => world.sql(`SELECT moderation.suspend($1, 'Spam')`, sam.id)],
  [
    'being hidden',
    ({ thanks }) => world.sql(`SELECT moderation.hide('thanks', $1, 'Rude')`, thanks.id),
  ],
  ['its author’s deletion', ({ sam }) => sam.api.deleteMe()],
])('thanks go with %s', async (_, act) => {
  const scene = await thanked();
  await act(scene);
  expect(await scene.shown()).toEqual([]);
});

test('thanks can be reported, and are in both parents’ exports', async () => {
  const { priya, sam, thanks } = await thanked();
  const id = randomUUID();
  await chloe.api.sendReport({
    body: { id, reason: 'Rude', subject: { kind: 'thanks', id: thanks.id } },
  });
  expect(await world.sql('SELECT user_id, snapshot FROM reports WHERE id = $1', id)).toEqual([
    { user_id: sam.id, snapshot: { text: 'He loves it' } },
  ]);
  for (const { api } of [priya, sam]) {
    expect(strFromU8(unzipSync(await (await api.exportMe()).bytes())['thanks.json'])).toContain(
      'He loves it',
    );
  }
});
