import { Refusal } from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { byId, type TestParent } from '../../test/parents';
import { onPostgres } from '../../test/storage';
import { startWorld } from '../../test/world';
import { followUpModeration } from './moderation';

const ROUNDS = Number(process.env.MODEL_ROUNDS ?? 120);
const SEED = Number(process.env.MODEL_SEED ?? 2027);

const world = await startWorld();

const live = `requests.status IN ('open', 'chosen') AND items.given_at IS NULL`;

/** Each finds the rows that break it. */
const invariants = {
  'an item is reserved exactly when a request for it is chosen, and for that parent': `
    SELECT items.id FROM items LEFT JOIN requests ON item_id = items.id AND requests.status = 'chosen'
    WHERE given_at IS NULL
      AND ((items.status = 'reserved') <> (requests.id IS NOT NULL) OR reserved_for IS DISTINCT FROM requester_id)`,
  'an item that has gone has no open request': `
    SELECT requests.id FROM requests JOIN items ON items.id = item_id
    WHERE items.status IN ('given', 'deleted') AND requests.status = 'open'`,
  'no request is live across a block': `
    SELECT requests.id FROM requests JOIN items ON items.id = item_id
    JOIN blocks ON (blocker_id, blocked_id) IN ((owner_id, requester_id), (requester_id, owner_id))
    WHERE ${live}`,
  'no request is live without both its parents': `
    SELECT requests.id FROM requests JOIN items ON items.id = item_id
    WHERE ${live} AND (owner_id IS NULL OR requester_id IS NULL)`,
  'nothing is reserved by or for a suspended parent': `
    SELECT items.id FROM items JOIN profiles ON profiles.id IN (owner_id, reserved_for)
    WHERE status = 'reserved' AND suspended`,
  'nobody is over the request limit': `
    SELECT requester_id FROM requests JOIN items ON items.id = item_id
    JOIN profiles ON profiles.id = owner_id AND NOT suspended
    WHERE ${live} AND items.status <> 'hidden' GROUP BY 1 HAVING count(*) > 10`,
  'a chat has no gap, and someone left in it': `
    SELECT id FROM conversations
    WHERE last_seq <> (SELECT count(*) FROM messages WHERE conversation_id = conversations.id)
      OR (owner_id IS NULL AND requester_id IS NULL)`,
  'an unread count is the number of unread messages': `
    SELECT conversation_id FROM inbox WHERE unread_count <> (
      SELECT count(*) FROM messages
      WHERE conversation_id = inbox.conversation_id AND seq > read_seq AND sender_id IS DISTINCT FROM user_id
    )`,
  'a request’s state is the last that its chat announced': `
    SELECT requests.id FROM requests JOIN conversations ON request_id = requests.id, LATERAL (
      SELECT kind FROM messages WHERE conversation_id = conversations.id 
        AND kind <> 'text' AND kind NOT LIKE 'pickup%'
      ORDER BY seq DESC LIMIT 1
    ) AS last
    WHERE requests.status::text <> CASE
      WHEN kind IN ('requested', 'unreserved') THEN 'open'
      WHEN kind IN ('chosen', 'given') THEN 'chosen'
      WHEN kind IN ('declined', 'given_elsewhere', 'removed') THEN 'declined'
      WHEN kind = 'withdrawn' THEN 'withdrawn'
    END`,
  'an agreed pickup has something reserved for it': `
    SELECT id FROM pickups WHERE status = 'agreed' AND NOT EXISTS (
      SELECT FROM items
      WHERE items.status = 'reserved' AND items.owner_id = pickups.owner_id AND reserved_for = requester_id
    )`,
  'a listing has exactly its photos': `
    SELECT id FROM items WHERE photo_paths <> ARRAY(
      SELECT path FROM photos WHERE item_id = items.id AND state = 'attached'
    )`,
};

/** What the server has acknowledged. It picks the targets, and must still be true at the end. */
const model = {
  parents: [] as TestParent[],
  items: [] as { id: string; owner: TestParent }[],
  requests: [] as {
    id: string;
    conversation_id: string;
    owner: TestParent;
    requester: TestParent;
  }[],
  given: new Set<string>(),
  deleted: new Set<string>(),
};

/** One of the latest few, so that parallel actions often collide. */
const recent = <T>(list: T[], n: number) => list[list.length - 1 - (n % Math.min(list.length, 4))];

async function replace(parent: TestParent) {
  const newcomer = await world.parent();
  model.parents = model.parents.map((other) => (other === parent ? newcomer : other));
}

type Action = (a: number, b: number) => Promise<unknown>;
const onRequest =
  (act: (request: (typeof model.requests)[0], b: number) => Promise<unknown>): Action =>
  (a, b) =>
    act(recent(model.requests, a), b);

const actions: Record<string, [weight: number, Action]> = {
  publish: [
    5,
    async (a) => {
      const owner = recent(model.parents, a);
      model.items.push({ id: (await owner.list()).id, owner });
    },
  ],
  request: [
    12,
    async (a, b) => {
      const [requester, item] = [recent(model.parents, a), recent(model.items, b)];
      model.requests.push({
        ...(await requester.request(item, 'Please')),
        owner: item.owner,
        requester,
      });
    },
  ],
  choose: [8, onRequest((request) => request.owner.api.chooseRequest(byId(request)))],
  unreserve: [2, onRequest((request) => request.owner.api.unreserveRequest(byId(request)))],
  decline: [1, onRequest((request) => request.owner.api.declineRequest(byId(request)))],
  withdraw: [3, onRequest((request) => request.requester.api.withdrawRequest(byId(request)))],
  reopen: [2, onRequest((request) => request.requester.api.reopenRequest(byId(request)))],
  say: [3, onRequest((request) => request.requester.say(request, 'Hi'))],
  read: [
    2,
    onRequest(({ owner, conversation_id: id }, seq) =>
      owner.api.markRead({ params: { id }, body: { seq } }),
    ),
  ],
  agreePickup: [
    4,
    onRequest(async ({ owner, requester, conversation_id }) => {
      const [params, id] = [{ id: conversation_id }, crypto.randomUUID()];
      const at = new Date(Date.now() + 3_600_000).toISOString();
      await requester.api.proposePickup({ params, body: { id, at, method: 'collection' } });
      await owner.api.acceptPickup({ params, body: { id } });
    }),
  ],
  give: [
    2,
    async (a) => {
      const item = recent(model.items, a);
      model.given.add((await item.owner.api.markGiven(byId(item))).id);
    },
  ],
  delete: [
    2,
    async (a) => {
      const item = recent(model.items, a);
      await item.owner.api.deleteItem(byId(item));
      model.deleted.add(item.id);
    },
  ],
  block: [
    2,
    onRequest(({ owner, requester }, b) =>
      b % 2 ? owner.api.blockUser(byId(requester)) : requester.api.blockUser(byId(owner)),
    ),
  ],
  unblock: [3, (a, b) => recent(model.parents, a).api.unblockUser(byId(recent(model.parents, b)))],
  hide: [
    1,
    (a) => world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, recent(model.items, a).id),
  ],
  suspend: [
    1,
    async (a) => {
      const parent = recent(model.parents, a);
      await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', parent.id);
      await replace(parent);
    },
  ],
  deleteAccount: [
    1,
    async (a) => {
      const parent = recent(model.parents, a);
      await parent.api.deleteMe();
      await replace(parent);
    },
  ],
};

test.runIf(onPostgres)(
  `no invariant breaks in ${ROUNDS} rounds of parallel actions`,
  { timeout: 60_000 + ROUNDS * 2000 },
  async () => {
    model.parents = await Promise.all([1, 2, 3, 4].map(() => world.parent()));
    await actions.publish[1](0, 0);
    await actions.request[1](1, 0);

    const names = Object.entries(actions).flatMap(([name, [weight]]) =>
      Array<string>(weight).fill(name),
    );
    const step = fc.tuple(fc.constantFrom(...names), fc.nat(7), fc.nat(7));
    const rounds = await fc.sample(fc.array(step, { minLength: 4, maxLength: 10 }), {
      seed: SEED,
      numRuns: ROUNDS,
      unbiased: true,
    });
    const succeeded = new Set<string>();

    for (const round of rounds) {
      await Promise.all(
        round.map(([name, a, b]) =>
          actions[name][1](a, b).then(
            () => succeeded.add(name),
            (failure) => {
              if (!(failure instanceof Refusal) || failure.status >= 500) throw failure;
            },
          ),
        ),
      );
      await followUpModeration(world.context);
      for (const [name, breaches] of Object.entries(invariants)) {
        expect(await world.sql(breaches), `${name}, after ${round.join(' | ')}`).toEqual([]);
      }
    }

    const count = async (query: string, ids: Set<string>) =>
      (await world.sql(query, [...ids])).length;
    const { given, deleted } = model;
    expect(
      await count('SELECT FROM items WHERE id = ANY($1) AND given_at IS NOT NULL', given),
    ).toBe(given.size);
    expect(
      await count(`SELECT FROM items WHERE id = ANY($1) AND status = 'deleted'`, deleted),
    ).toBe(deleted.size);
    // A run in which nearly everything is refused would prove little.
    expect([...succeeded]).toEqual(
      expect.arrayContaining(['request', 'choose', 'withdraw', 'give', 'block']),
    );
  },
);
