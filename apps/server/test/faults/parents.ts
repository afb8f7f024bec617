import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Unreachable } from '@hand-me-down/contract';
import type { Random } from '../../../../bench/support/random';
import { byId, picture, signUpParent } from '../parents';
import { openPhone, type Phone } from './phone';

const PARENTS = 6;
const MOST_TRIES = 100;

export const pushTokenOf = (parentId: string) => `ExponentPushToken[${parentId}]`;

/** A ring of parents, each in a chat with both neighbours. */
export async function gatherParents(url: string) {
  const parents = await Promise.all(Array.from({ length: PARENTS }, () => signUpParent(url)));
  for (const { api, id } of parents)
    await api.registerDevice({ body: { token: pushTokenOf(id), platform: 'android' } });
  const requests = await Promise.all(
    parents.map(async (parent, n) => parents.at(n - 1)!.request(await parent.list())),
  );
  return parents.map((parent, n) => {
    const chats = [requests[n], requests[(n + 1) % PARENTS]].map((one) => one.conversation_id);
    return openPhone(url, parent, chats);
  });
}

/** Presses "Try again" for as long as the service is away. Any other refusal fails the run. */
async function insist<T>(call: () => Promise<T>) {
  for (let tries = 1; ; tries++) {
    try {
      return await call();
    } catch (failure) {
      const isAway = failure instanceof Unreachable || failure.code === 'unavailable';
      if (!isAway || tries === MOST_TRIES) throw failure;
      await sleep(300);
    }
  }
}

/** Lists an item with two photos, and gives it to a parent who asks for it. */
export async function handOver(giver: Phone, taker: Phone) {
  const id = randomUUID();
  const photo_paths: string[] = [];
  for (const [n, colour] of ['red', 'blue'].entries()) {
    const upload = { params: { id, n: n + 1 }, picture: await picture(colour) };
    photo_paths.push((await insist(() => giver.api.uploadItemPhoto(upload))).path);
  }
  await insist(() => giver.api.publishItem({ body: { id, title: 'Blue wellies', photo_paths } }));
  const request = await insist(() =>
    taker.api.requestItem({ params: { id }, body: { message: 'Yes please' } }),
  );
  await insist(() => giver.api.chooseRequest(byId(request)));
  await insist(() => giver.api.markGiven({ params: { id }, body: {} }));
  return { id, photo_paths, request, giver: giver.id, taker: taker.id };
}

export type HandOver = Awaited<ReturnType<typeof handOver>>;

/** Chats and hands things over until `signal`. Resolves with the hand-overs, once they are done. */
export async function keepBusy(phones: Phone[], random: Random, signal: AbortSignal) {
  const handOvers: HandOver[] = [];
  async function chat() {
    while (!signal.aborted) {
      const phone = random.pick(phones);
      await phone.type(random.pick(phone.chats));
      await sleep(random.between(0, 300));
    }
  }
  async function trade() {
    while (!signal.aborted) {
      const [giver, taker] = random.shuffled(phones);
      handOvers.push(await handOver(giver, taker));
      await sleep(random.between(0, 500));
    }
  }
  await Promise.all([chat(), trade(), trade()]);
  return handOvers;
}
