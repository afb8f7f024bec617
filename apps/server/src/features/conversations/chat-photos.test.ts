import { randomUUID } from 'node:crypto';
import { thumbnailPath } from '@hand-me-down/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { byId, picture, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';

const world = await startWorld();

const fetchAs = (parent: TestParent, path: string) =>
  fetch(`${world.url}/media/${path}`, { headers: { authorization: `Bearer ${parent.token}` } });

async function sentPhoto() {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const item = await priya.list();
  const chat = await sam.request(item, 'I live at number 7');
  const params = { id: chat.conversation_id, message_id: randomUUID() };
  const bytes = await sharp((await picture()).bytes)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  const send = () => sam.api.sendPhoto({ params, picture: { bytes, type: 'image/jpeg' } });
  const message = await send();
  return { priya, sam, item, chat, params, send, message, path: message.photo_path! };
}

test('a photo is sent once, without metadata, and only its two parents can fetch it', async () => {
  const { priya, sam, send, message, path } = await sentPhoto();
  expect(await send()).toEqual(message);
  for (const file of [path, thumbnailPath(path)]) {
    const response = await fetchAs(priya, file);
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(await sharp(await response.bytes()).metadata()).not.toHaveProperty('exif');
    expect((await fetchAs(await world.parent(), file)).status).toBe(404);
    expect((await world.media(file)).status).toBe(401);
    expect((await world.media(file.replaceAll('/', '%2F'))).status).toBe(404);
  }
  await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', sam.id);
  expect((await fetchAs(priya, path)).status).toBe(404);
});

test('a parent can remove only their own words and photos, for both', async () => {
  const { priya, sam, item, chat, params, path } = await sentPhoto();
  const [system, note] = await sam.messages(chat);
  const unsend = ({ api }: TestParent, message_id: string) =>
    api.unsendMessage({ params: { ...params, message_id } });
  expect(await refusal(unsend(priya, note.id))).toMatchObject({ status: 404 });
  expect(await refusal(unsend(sam, system.id))).toMatchObject({ status: 404 });

  await world.settle();
  const phone = await priya.connect();
  for (const id of [note.id, params.message_id, note.id]) await unsend(sam, id);
  await world.settle();
  await phone.flush();

  const page = await priya.api.listMessages({ params: { id: params.id }, query: { after_seq: 3 } });
  expect(page.unsent_seqs.sort()).toEqual([2, 3]);
  expect(phone.ofType('message')[0].message).toMatchObject({ id: note.id, kind: 'unsent' });
  expect(phone.ofType('notification')).toEqual([]);
  expect((await priya.api.listItemRequests(byId(item))).items[0].note).toBeNull();
  expect((await sam.say(chat, 'I live at number 7', note.id)).body).toBe('Message removed');
  expect([(await fetchAs(priya, path)).status, world.hasFile(path)]).toEqual([404, false]);
});

test('a photo goes with its sender’s account, but a report keeps its copy', async () => {
  const { priya, sam, chat, path } = await sentPhoto();
  const id = randomUUID();
  await priya.api.sendReport({
    body: { id, reason: 'Rude', subject: { kind: 'conversation', id: chat.conversation_id } },
  });
  await sam.api.deleteMe();
  await world.settle();
  expect((await priya.messages(chat))[2]).toMatchObject({ kind: 'unsent', photo_path: null });
  expect([world.hasFile(path), world.hasFile(`reports/${id}/1.jpg`)]).toEqual([false, true]);
});
