import { describe, expect, test } from 'vitest';
import { byId } from '../../test/parents';
import { refusal, startWorld } from '../../test/world';

const world = await startWorld();

/** A parent whose next search has a head start. */
async function seeker() {
  const parent = await world.parent();
  await parent.api.searchItems();
  return parent;
}

describe('a search that follows another', () => {
  test.each([{}, { radius_miles: -1 }])(
    'is refused once the session has ended: %o',
    async (query) => {
      const sam = await seeker();
      await world.sql('DELETE FROM sessions WHERE user_id = $1', sam.id);
      expect(await refusal(sam.api.searchItems({ query }))).toMatchObject({ status: 401 });
    },
  );

  test('starts from the district that the parent has just moved to', async () => {
    const item = await (await world.parent()).list('Rocking horse');
    const sam = await seeker();
    await sam.api.updateMe({ body: { district_code: 'SW1A' } });
    const { items } = await sam.api.searchItems({ query: { query: 'rocking horse' } });
    expect(items).toMatchObject([{ id: item.id, distance_miles: expect.closeTo(170, -1) }]);
  });

  test('finds what a suspension has just released', async () => {
    const [priya, chosen] = [await world.parent(), await world.parent()];
    const item = await priya.list('Xylophone');
    await priya.api.chooseRequest(byId(await chosen.request(item)));
    const sam = await seeker();
    await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', chosen.id);
    const { items } = await sam.api.searchItems({ query: { query: 'xylophone' } });
    expect(items).toMatchObject([{ id: item.id, status: 'available' }]);
  });
});
