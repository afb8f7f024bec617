import { hash, randomBytes } from 'node:crypto';
import type { Profile, SignedIn } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { DAY, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import type { Tx } from '../../db/command';
import { statement } from '../../db/statement';
import { loadProfile, profileColumns } from './own-profile';

/** A session ends after this long without use. */
const IDLE_LIFETIME = 180 * DAY;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens and codes are stored hashed, so that a copy of the database signs nobody in. */
export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

export async function startSession(tx: Tx, userId: string): Promise<SignedIn> {
  const token = newSecret();
  await tx.db
    .insertInto('sessions')
    .values({
      user_id: userId,
      token_hash: hashSecret(token),
      created_at: tx.now,
      expires_at: shifted(tx.now, IDLE_LIFETIME),
    })
    .execute();
  return { token, profile: await loadProfile(tx.db, userId) };
}

export interface Session {
  caller: Caller;
  /** A moderator's change has not been followed up yet. Asked here, it costs no second query. */
  moderationPending: boolean;
}

const liveSession = statement(
  { tokenHash: 'bytea', now: 'timestamptz' },
  (db, { tokenHash, now }) =>
    db
      .selectFrom('sessions')
      .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
      .innerJoin('credentials', 'credentials.user_id', 'sessions.user_id')
      .select(profileColumns)
      .select([
        'sessions.id as sessionId',
        'sessions.expires_at',
        sql<boolean>`EXISTS (SELECT FROM moderation_follow_ups)`.as('moderationPending'),
      ])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now),
);

export async function findSession(ctx: Context, token: string): Promise<Session | undefined> {
  const now = ctx.clock.now();
  const [row] = await liveSession(ctx.db, { tokenHash: hashSecret(token), now: now.toISOString() });
  if (!row) return undefined;

  const { expires_at, moderationPending, ...caller } = row;
  if (new Date(expires_at) < shifted(now, IDLE_LIFETIME - DAY)) {
    await ctx.db
      .updateTable('sessions')
      .set({ expires_at: shifted(now, IDLE_LIFETIME) })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return { caller, moderationPending };
}

export function profileOf({ sessionId, ...profile }: Caller): Profile {
  return profile;
}

/** Ends all of a parent's sessions, unless told which, and closes their sockets. */
export async function endSessions(
  tx: Tx,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = tx.db.deleteFrom('sessions').where('user_id', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '<>', except);
  const ended = await query.returning('id').execute();
  tx.record({ type: 'sessions-ended', sessionIds: ended.map(({ id }) => id) });
}

export async function endedAmong(ctx: Context, sessionIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${sessionIds}::uuid[]) AS open (id)
    WHERE NOT EXISTS (SELECT FROM sessions WHERE id = open.id AND expires_at > ${ctx.clock.now()})
  `.execute(ctx.db);
  return rows.map(({ id }) => id);
}
