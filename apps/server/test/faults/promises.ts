import { thumbnailPath, type Message } from '@hand-me-down/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import { pushTokenOf, type HandOver } from './parents';
import type { Phone } from './phone';
import type { Service } from './service';

// What the service promises, whatever has gone wrong. The database is read directly, as the truth.

const essence = ({ id, conversation_id, seq, sender_id, body }: Message) =>
  [conversation_id, seq, id, sender_id, body].join(' ');

async function storedChats(service: Service) {
  const rows: Message[] = await service.sql('SELECT * FROM messages ORDER BY seq');
  return Map.groupBy(rows, (message) => message.conversation_id);
}

export async function expectSameChats(service: Service, phones: Phone[]) {
  expect(phones.flatMap(({ state }) => state.pending)).toEqual([]);
  const stored = await storedChats(service);
  for (const phone of phones) {
    for (const chat of phone.chats)
      expect(phone.shows(chat).map(essence)).toEqual(stored.get(chat)!.map(essence));
  }
}

export async function expectMessagesOnce(service: Service, phones: Phone[]) {
  const stored = await storedChats(service);
  for (const { id, chats, typed, acknowledged } of phones) {
    for (const chat of chats) {
      const all = stored.get(chat)!;
      const own = all.filter(({ sender_id, kind }) => sender_id === id && kind === 'text');
      const inChat = ({ conversation_id }: { conversation_id: string }) => conversation_id === chat;
      expect(own.map(essence)).toEqual(acknowledged.filter(inChat).map(essence));
      expect(own.map(({ body }) => body)).toEqual(typed.filter(inChat).map(({ body }) => body));
      expect(all.map(({ seq }) => seq)).toEqual(all.map((_, index) => index + 1));
    }
  }
  const miscounted = await service.sql(`
    SELECT * FROM inbox WHERE unread_count <> (
      SELECT count(*) FROM messages
      WHERE conversation_id = inbox.conversation_id AND sender_id <> inbox.user_id
    )`);
  expect(miscounted).toEqual([]);
}

export async function expectHandOversOnce(service: Service, handOvers: HandOver[]) {
  const stored = await service.sql(`
    SELECT items.id, photo_paths, requests.id AS request_id, reserved_for,
      ARRAY(SELECT kind FROM messages WHERE conversation_id = conversations.id ORDER BY seq) AS kinds
    FROM items
    JOIN requests ON item_id = items.id
    JOIN conversations ON request_id = requests.id
    WHERE items.status = 'given' ORDER BY items.id`);
  expect(stored).toEqual(
    handOvers
      .toSorted((a, b) => (a.id < b.id ? -1 : 1))
      .map(({ id, photo_paths, request, taker }) => ({
        id,
        photo_paths,
        request_id: request.id,
        reserved_for: taker,
        kinds: ['requested', 'text', 'chosen', 'given'],
      })),
  );
}

export async function expectEveryPhoto(service: Service) {
  const photos = await service.sql('SELECT unnest(photo_paths) AS path FROM items');
  for (const file of photos.flatMap(({ path }) => [path, thumbnailPath(path)])) {
    const answer = await fetch(`${service.url}/media/${file}`);
    expect([file, answer.status]).toEqual([file, 200]);
    await sharp(await answer.bytes()).toBuffer();
  }
}

/** A push names its chat but not its message, so text messages can only be counted. */
export function expectEveryPush({ expo }: Service, phones: Phone[], handOvers: HandOver[]) {
  const pushed = (parent: string, chat: string) =>
    expo
      .pushesTo(pushTokenOf(parent))
      .filter(({ data }) => data.link === `/chat/${chat}`)
      .map(({ body }) => body);

  for (const { giver, taker, request } of handOvers) {
    expect(pushed(giver, request.conversation_id).join()).toContain('requested this');
    expect(pushed(taker, request.conversation_id).join()).toContain('chose you');
    expect(pushed(taker, request.conversation_id).join()).toContain('given to you');
  }
  for (const { id, chats, shows } of phones) {
    for (const chat of chats) {
      const received = shows(chat).filter(({ sender_id }) => sender_id !== id);
      expect(pushed(id, chat).length).toBeGreaterThanOrEqual(received.length);
    }
  }
}
