import { expect, test } from 'vitest';
import { byId, PASSWORD } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();
const [giver, seeker] = [await world.parent(), await world.parent()];

test('refused goods can be neither published nor edited in', async () => {
  const refused = { status: 400, code: 'unsafe_goods' };
  expect(await refusal(giver.list('Baby sleep pillow'))).toMatchObject(refused);
  const item = await giver.list('Baby bits');
  const edit = giver.api.editItem({ ...byId(item), body: { description: 'And some Calpol' } });
  expect(await refusal(edit)).toMatchObject(refused);
  expect(await seeker.api.getItem(byId(item))).toMatchObject({ description: '' });
});

test('a car seat needs its history confirmed, and seekers can see that it was', async () => {
  const unconfirmed = { code: 'unsafe_goods', fields: { history_confirmed: expect.any(String) } };
  expect(await refusal(giver.list('Car seat'))).toMatchObject(unconfirmed);
  const pram = await giver.list('Pram');
  const addSeat = giver.api.editItem({ ...byId(pram), body: { title: 'Pram and car seat' } });
  expect(await refusal(addSeat)).toMatchObject(unconfirmed);

  const seat = await giver.list('Car seat', { history_confirmed: true });
  await giver.api.editItem({ ...byId(seat), body: { title: 'Blue car seat' } });
  const takeBack = giver.api.editItem({ ...byId(seat), body: { history_confirmed: false } });
  expect(await refusal(takeBack)).toMatchObject(unconfirmed);
  expect(await seeker.api.getItem(byId(seat))).toMatchObject({ history_confirmed: true });
});

test.each(['Cot bumper', 'Bike helmet', 'Doll’s car seat'])(
  '%s needs nothing more',
  async (title) => {
    expect(await giver.list(title)).toMatchObject({ status: 'available' });
  },
);

test('objectionable text is refused beside its field', async () => {
  const item = await giver.list('Pram from Scunthorpe');
  const signUp = { display_name: 'Wanker', email: 'rude@example.com', password: PASSWORD };
  const calls = [
    ['title', () => giver.list('Shitty pram')],
    [
      'description',
      () => giver.api.editItem({ ...byId(item), body: { description: 'It’s shit' } }),
    ],
    ['display_name', () => world.api.signUp({ body: signUp })],
    ['display_name', () => giver.api.updateMe({ body: { display_name: 'Wanker' } })],
  ] as const;
  for (const [field, call] of calls) {
    const { code, fields } = await refusal(call());
    expect([code, Object.keys(fields)]).toEqual(['objectionable_text', [field]]);
  }
});
