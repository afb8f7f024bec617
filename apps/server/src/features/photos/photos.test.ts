import { randomBytes, randomUUID } from 'node:crypto';
import { itemPhotoPath, photoPathOfThumbnail, thumbnailPath } from '@hand-me-down/contract';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { byId, picture } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { HOUR } from '../../adapters/clock';
import { MediaFailure } from '../../adapters/media-store';
import { sweepUnattachedPhotos } from './photos';

const world = await startWorld();
const priya = await world.parent();

const blank = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

const upload = (bytes: Uint8Array, id = randomUUID(), type = 'image/jpeg') =>
  priya.api.uploadItemPhoto({ params: { id, n: 1 }, picture: { bytes, type } });

async function served(bytes: Uint8Array) {
  const id = randomUUID();
  const { path } = await upload(bytes, id);
  await priya.api.publishItem({ body: { id, title: 'Pram', photo_paths: [path] } });
  const read = async (from: string) => sharp(await (await world.media(from)).bytes());
  return { full: await read(path), thumbnail: await read(thumbnailPath(path)) };
}

describe('an upload', () => {
  test('is turned upright, limited to 1600 px and stripped of its position', async () => {
    const sideways = await blank(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 49/1 12/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { full, thumbnail } = await served(sideways);
    const [big, small] = [await full.metadata(), await thumbnail.metadata()];
    expect(big).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(small).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
    expect([big.exif, big.xmp, small.exif, small.xmp].filter(Boolean)).toEqual([]);
  });

  test.each([
    ['a transparent PNG', blank(20, 10, '#0000').png(), [255, 255, 255]],
    ['WebP', blank(20, 10, '#00f').webp({ lossless: true }), [0, 0, 255]],
    ['a CMYK JPEG', blank(20, 10, '#fff').toColourspace('cmyk').jpeg(), [255, 255, 255]],
  ])('of %s becomes an ordinary JPEG, never enlarged', async (_, image, colour) => {
    const { full } = await served(await image.toBuffer());
    expect(await full.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 20 });
    const pixel = await full.raw().toBuffer();
    colour.forEach((value, i) => expect(Math.abs(pixel[i] - value)).toBeLessThan(6));
  });

  test('that is no usable picture is refused with the reason', async () => {
    const noise = { raw: { width: 300, height: 300, channels: 3 } } as const;
    const whole = await sharp(randomBytes(300 * 300 * 3), noise)
      .jpeg()
      .toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    expect(await refusal(upload(whole.subarray(0, whole.length / 2)))).toMatchObject({
      status: 415,
      message: 'That picture is damaged or incomplete',
    });
    for (const text of ['Dear diary', svg, '']) {
      expect(await refusal(upload(Buffer.from(text)))).toMatchObject({ status: 415 });
    }
    expect(await refusal(upload(whole, randomUUID(), 'text/plain'))).toMatchObject({ status: 415 });
    expect(await refusal(upload(randomBytes(6 * 1024 * 1024)))).toMatchObject({
      status: 413,
      message: 'A photo can be at most 5 MB',
    });
  });

  test('that claims 100 megapixels is refused from its header alone', async () => {
    const bytes = await blank(16, 16).jpeg().toBuffer();
    const size = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    bytes.writeUInt16BE(10_000, size);
    bytes.writeUInt16BE(10_000, size + 2);
    expect(await refusal(upload(bytes))).toMatchObject({
      status: 413,
      message: 'A photo can have at most 50 megapixels',
    });
  });

  test('can be repeated, but its number never takes other bytes', async () => {
    const item = await priya.list();
    expect(await priya.upload(item.id, 1)).toBe(item.photo_paths[0]);
    expect(await refusal(priya.upload(item.id, 1, 'blue'))).toMatchObject({ status: 409 });

    const photo_paths = [await priya.upload(item.id, 2, 'blue')];
    await priya.api.editItem({ ...byId(item), body: { photo_paths } });
    await world.settle();
    expect(world.hasFile(item.photo_paths[0])).toBe(false);
    expect(await refusal(priya.upload(item.id, 1, 'green'))).toMatchObject({ status: 409 });
  });

  test('claims its item’s id', async () => {
    const [id, sam] = [randomUUID(), await world.parent()];
    const path = await priya.upload(id);
    expect(await refusal(sam.upload(id, 2))).toMatchObject({ status: 404 });
    const borrowing = sam.list('Pram', { photo_paths: [path] });
    expect(await refusal(borrowing)).toMatchObject({ status: 400 });
  });
});

describe('/media', () => {
  test('serves a published photo privately and unindexed', async () => {
    const { headers } = await world.media((await priya.list()).thumbnail_path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=3600',
      'x-robots-tag': 'noindex',
    });
  });

  test('serves nothing unattached, and no other file', async () => {
    const item = await priya.list();
    const unattached = [await priya.upload(randomUUID()), await priya.upload(item.id, 2)];
    for (const path of [...unattached, '..%2Fdatabase.lock', 'items', '']) {
      expect((await world.media(path)).status).toBe(404);
    }
  });
});

test('unattached uploads are capped, and swept after a day', async () => {
  const [sam, id, same] = [await world.parent(), randomUUID(), await picture()];
  const listed = await sam.list();
  const put = (n: number) => sam.api.uploadItemPhoto({ params: { id, n }, picture: same });
  const [{ path }] = await Promise.all(Array.from({ length: 200 }, (_, i) => put(i + 1)));
  expect(await refusal(put(201))).toMatchObject({ status: 409, code: 'upload_limit' });

  world.travel(23 * HOUR);
  await sweepUnattachedPhotos(world.context);
  await world.settle();
  expect(world.hasFile(path)).toBe(true);

  world.travel(2 * HOUR);
  await sweepUnattachedPhotos(world.context);
  await world.settle();
  expect([world.hasFile(path), world.hasFile(listed.photo_paths[0])]).toEqual([false, true]);

  const publish = () => sam.api.publishItem({ body: { id, title: 'Pram', photo_paths: [path] } });
  const { code, fields } = await refusal(publish());
  expect([code, Object.keys(fields)]).toEqual(['photo_missing', [path]]);
  await put(1);
  expect((await publish()).status).toBe('available');
});

test('the files of an interrupted upload are swept, and those of its retry are not', async () => {
  const { media } = world.context;
  const [lost, retried] = [randomUUID(), randomUUID()];
  const { put } = media;
  const failing = vi.spyOn(media, 'put').mockImplementation(async (path, bytes) => {
    await Promise.all([path, photoPathOfThumbnail(path)].map((file) => put(file, bytes)));
    throw new MediaFailure('The answer was lost');
  });
  for (const id of [lost, retried]) await refusal(priya.upload(id));
  failing.mockRestore();
  const paths = [itemPhotoPath(lost, 1), await priya.upload(retried)];
  expect(paths.map(world.hasFile)).toEqual([true, true]);

  world.travel(2 * HOUR);
  await sweepUnattachedPhotos(world.context);
  expect(paths.map(world.hasFile)).toEqual([false, true]);
  expect(world.hasFile(thumbnailPath(paths[0]))).toBe(false);
});

test('so are the copies that an interrupted report made', async () => {
  const { media } = world.context;
  const [sam, item] = [await world.parent(), await priya.list()];
  const [lost, retried] = [randomUUID(), randomUUID()];
  const report = (id: string) =>
    sam.api.sendReport({ body: { id, reason: 'Selling', item_id: item.id } });
  const { put } = media;
  const failing = vi.spyOn(media, 'put').mockImplementation(async (path, bytes) => {
    await put(path, bytes);
    throw new MediaFailure('The answer was lost');
  });
  for (const id of [lost, retried]) await refusal(report(id));
  failing.mockRestore();
  await report(retried);
  const copies = [lost, retried].map((id) => `reports/${id}/1.jpg`);
  expect(copies.map(world.hasFile)).toEqual([true, true]);

  world.travel(2 * HOUR);
  await sweepUnattachedPhotos(world.context);
  expect(copies.map(world.hasFile)).toEqual([false, true]);
});
