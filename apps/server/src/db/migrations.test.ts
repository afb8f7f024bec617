import { categoryIds, districts } from '@hand-me-down/contract';
import { expect, test } from 'vitest';
import { byId } from '../../test/parents';
import { newStorage } from '../../test/storage';
import { startWorld } from '../../test/world';
import { migrate } from './migrate';

const world = await startWorld(await newStorage({ migrated: false }));

test('an empty database gets the bundled districts and categories, once', async () => {
  await migrate(world.context.db);
  expect(await world.sql('SELECT code FROM districts')).toHaveLength(districts.length);
  const categories = await world.sql('SELECT id FROM categories');
  expect(categories.map(({ id }) => id).sort()).toEqual([...categoryIds].sort());
});

const [priya, sam, chloe] = [await world.parent(), await world.parent(), await world.parent()];
const item = await priya.list();
await chloe.request(item);
await priya.api.chooseRequest(byId(await sam.request(item, 'Please')));

test.each([
  [`UPDATE items SET title = 'ab'`, 'listing_is_whole'],
  [`UPDATE items SET photo_paths = '{}'`, 'listing_is_whole'],
  [`UPDATE items SET status = 'deleted'`, 'stub_is_bare'],
  [`UPDATE items SET reserved_for = NULL`, 'reserved_for_someone'],
  [`UPDATE items SET status = 'available'`, 'available_to_all'],
  [`UPDATE items SET reserved_for = owner_id`, 'not_reserved_for_owner'],
  [`UPDATE requests SET status = 'chosen'`, 'one_chosen_request'],
  [`UPDATE requests SET requester_id = '${sam.id}'`, 'requests_item_id_requester_id_key'],
  [`UPDATE messages SET seq = 1`, 'messages_conversation_id_seq_key'],
  [`UPDATE messages SET body = ''`, 'messages_body_check'],
  [`UPDATE profiles SET district_code = 'ZZ9'`, 'profiles_district_code_fkey'],
])('the database itself refuses %s', async (statement, constraint) => {
  await expect(world.sql(statement)).rejects.toMatchObject({ constraint });
});
