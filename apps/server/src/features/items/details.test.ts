import { expect, test } from 'vitest';
import { byId } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();
const priya = await world.parent('Priya');
const edit = (item: { id: string }, body: object) => priya.api.editItem({ ...byId(item), body });

test('details can be set and cleared', async () => {
  const details = {
    age: { from: 24, to: 60 },
    shoe_size: 8.5,
    condition: 'good',
    can_drop_off: true,
  } as const;
  const cleared = { age: null, shoe_size: null, condition: null, can_drop_off: false };
  expect(await priya.list('Wellies')).toMatchObject(cleared);

  const item = await priya.list('Wellies', details);
  expect(item).toMatchObject(details);
  expect(await edit(item, { description: 'Green' })).toMatchObject(details);
  expect(await edit(item, cleared)).toMatchObject(cleared);
});

test('an age that was read from the title follows it', async () => {
  const item = await priya.list('Coat 2-3y');
  expect(item.age).toEqual({ from: 24, to: 36 });
  expect((await edit(item, { title: 'Coat 3-4y' })).age).toEqual({ from: 36, to: 48 });
  expect((await edit(item, { title: 'Coat' })).age).toBeNull();
});

test.each([{ from: 0, to: 6 }, null])('a title never overrides the choice of %j', async (age) => {
  const item = await priya.list('Coat 2-3y', { age });
  expect(item.age).toEqual(age);
  expect((await edit(item, { title: 'Coat 3-4y' })).age).toEqual(age);
});

test('impossible details are refused by name', async () => {
  const { fields } = await refusal(
    priya.list('Boots', { age: { from: 9, to: 3 }, shoe_size: 8.2 }),
  );
  expect(fields).toEqual({
    age: 'Put the younger age first',
    shoe_size: 'Choose a whole or half shoe size',
  });
});
