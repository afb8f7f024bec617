import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { byId } from '../../test/parents';
import { startSeaweed, weed } from '../../test/seaweed';
import { refusal, startWorld } from '../../test/world';

describe('photos in SeaweedFS', async () => {
  if (!weed) return test.skip('needs SeaweedFS’s `weed` on the PATH');
  const store = await startSeaweed();
  afterAll(store.stop);
  const world = await startWorld({ ...store.settings, LOG_LEVEL: 'silent' });

  test('are stored, served and removed, privately and never on the disk', async () => {
    const priya = await world.parent();
    const item = await priya.list();
    const [path] = item.photo_paths;
    expect(Buffer.from(await (await world.media(path)).bytes())).toEqual(
      await world.context.media.get(path),
    );
    expect((await fetch(`${store.settings.S3_ENDPOINT}/photos/${path}`)).status).toBe(403);
    expect(world.hasFile(path)).toBe(false);

    await priya.api.deleteItem(byId(item));
    await world.settle();
    await expect(world.context.media.get(path)).rejects.toThrow('NoSuchKey');
    await world.context.media.remove(path);
  });

  test('when the store is down, an upload is a 503 that leaves no trace, and the rest works', async () => {
    const [priya, id] = [await world.parent(), randomUUID()];
    const item = await priya.list();
    await store.stop();
    expect(await refusal(priya.upload(id))).toMatchObject({ status: 503 });
    expect(await world.sql('SELECT FROM photos WHERE item_id = $1', id)).toEqual([]);
    expect((await priya.api.getItem(byId(item))).status).toBe('available');
  });
});
