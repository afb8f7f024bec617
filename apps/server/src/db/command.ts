import { Refusal } from '@hand-me-down/contract';
import pg from 'pg';
import type { MediaStore } from '../adapters/media-store';
import type { Caller, Context } from '../context';
import type { JobName, JobPayloads } from '../jobs/payloads';
import { idsOnly, type Event } from '../realtime/bus';
import { statement } from './statement';
import type { Db } from './tables';

/** What a command may use. The pool is left out: on the embedded database it would deadlock. */
export interface Tx {
  db: Db;
  media: MediaStore;
  now: Date;
  /** Tells open apps, once the transaction has committed. */
  record: (event: Event) => void;
  /** Queues work that must not be lost, in this same transaction. */
  enqueue: <Name extends JobName>(name: Name, payload: JobPayloads[Name]) => Promise<void>;
}

/**
 * A deadlock, as when two account deletions that share chats cross, and a reference to an account
 * that was deleted meanwhile. A second attempt sees what the other transaction did.
 */
const LOST_A_RACE = ['40P01', '23503'];
const RETRIES = 2;

/** Queued with the write, so that a crash cannot lose the push. */
async function queuePushes(tx: Tx, events: Event[]): Promise<void> {
  const messageIds = events.flatMap((event) =>
    event.type === 'message' && event.notify ? event.messageId : [],
  );
  const noticeIds = events.flatMap((event) => (event.type === 'notice' ? event.noticeId : []));
  if (messageIds.length + noticeIds.length > 0) await tx.enqueue('push', { messageIds, noticeIds });
}

async function attempt<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  const recorded: Event[] = [];
  const committing: Event[] = [];
  const queued = new Set<JobName>();
  const result = await ctx.db
    .transaction()
    .execute(async (db) => {
      const tx: Tx = {
        db,
        media: ctx.media,
        now: ctx.clock.now(),
        record: (event) => recorded.push(event),
        enqueue: (name, payload) => {
          queued.add(name);
          return ctx.jobs.enqueue(db, name, payload);
        },
      };
      const outcome = await work(tx);
      if (ctx.push) await queuePushes(tx, recorded);
      committing.push(...recorded);
      return outcome;
    })
    .catch(async (failure: unknown) => {
      // A COMMIT whose answer was lost may have succeeded. Listeners find out by reading the rows.
      if (committing.length > 0) await ctx.bus.publish(committing.map(idsOnly));
      throw failure;
    });
  if (committing.length > 0) await ctx.bus.publish(committing);
  queued.forEach(ctx.jobs.wake);
  return result;
}

/** Runs work as one transaction. Lock in the order profile, item, conversation. */
export async function transact<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt(ctx, work);
    } catch (failure) {
      const lostRace =
        failure instanceof pg.DatabaseError && LOST_A_RACE.includes(failure.code ?? '');
      if (!lostRace || retries === RETRIES) throw failure;
    }
  }
}

export const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Please sign in again');

export const accountRestricted = (): Refusal =>
  new Refusal('account_restricted', 'Account restricted – contact support');

const profileLock = statement({ userId: 'uuid' }, (db, { userId }) =>
  db.selectFrom('profiles').select('suspended').where('id', '=', userId).forNoKeyUpdate(),
);

/** Undefined when the account has gone. */
export async function lockProfile(
  tx: Tx,
  userId: string,
): Promise<{ suspended: boolean } | undefined> {
  return (await profileLock(tx.db, { userId }))[0];
}

/**
 * A parent's write. It first locks their profile, so that their calls take turns: limits hold under
 * parallel calls, a retry waits for the call that it repeats, and nothing races their deletion.
 */
export function command<T>(ctx: Context, caller: Caller, work: (tx: Tx) => Promise<T>): Promise<T> {
  // Waiting for the lock holds a connection, so one parent's burst of calls waits here instead.
  return ctx.inTurn(caller.id, () =>
    transact(ctx, async (tx) => {
      const profile = await lockProfile(tx, caller.id);
      if (!profile) throw signInAgain();
      // A suspension that came after the access check must not let one last write through.
      if (profile.suspended && !caller.suspended) throw accountRestricted();
      return work(tx);
    }),
  );
}

export function isUniqueViolation(failure: unknown, constraint: string): boolean {
  return failure instanceof pg.DatabaseError && failure.constraint === constraint;
}
