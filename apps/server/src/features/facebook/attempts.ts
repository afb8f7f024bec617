import { Refusal, type FacebookReturnTarget } from '@hand-me-down/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { MINUTE, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Row, Tables } from '../../db/tables';
import { hashSecret, newSecret } from '../sessions';

export const ATTEMPT_LIFETIME = 10 * MINUTE;
const TICKET_LIFETIME = 2 * MINUTE;

export type Attempt = Row<'facebook_attempts'>;

/** An attempt answers only to its state, brought by the browser that started it. */
export interface AttemptKey {
  state: string;
  cookie: string;
}

export interface FacebookParent {
  facebook_id: string;
  display_name: string;
}

function isLive(ctx: Context, { state, cookie }: AttemptKey) {
  return (eb: ExpressionBuilder<Tables, 'facebook_attempts'>): Expression<SqlBool> =>
    eb.and([
      eb('state_hash', '=', hashSecret(state)),
      eb('cookie_hash', '=', hashSecret(cookie)),
      eb('expires_at', '>', ctx.clock.now().toISOString()),
    ]);
}

export async function openAttempt(
  ctx: Context,
  fromApp: { challenge: string; app_state: string; return_to: FacebookReturnTarget },
): Promise<AttemptKey> {
  const key = { state: newSecret(), cookie: newSecret() };
  await ctx.db
    .insertInto('facebook_attempts')
    .values({
      ...fromApp,
      state_hash: hashSecret(key.state),
      cookie_hash: hashSecret(key.cookie),
      expires_at: shifted(ctx.clock.now(), ATTEMPT_LIFETIME),
    })
    .execute();
  return key;
}

/** Succeeds once for each attempt. */
export function claimCallback(ctx: Context, key: AttemptKey): Promise<Attempt | undefined> {
  return ctx.db
    .updateTable('facebook_attempts')
    .set({ called_back: true })
    .where(isLive(ctx, key))
    .where('called_back', '=', false)
    .returningAll()
    .executeTakeFirst();
}

export async function recordParent(
  ctx: Context,
  key: AttemptKey,
  parent: FacebookParent,
): Promise<void> {
  await ctx.db.updateTable('facebook_attempts').set(parent).where(isLive(ctx, key)).execute();
}

/** An attempt that Facebook has vouched for. */
export function verifiedAttempt(
  ctx: Context,
  key: AttemptKey,
): Promise<(Attempt & FacebookParent) | undefined> {
  return ctx.db
    .selectFrom('facebook_attempts')
    .selectAll()
    .where(isLive(ctx, key))
    .where('facebook_id', 'is not', null)
    .$narrowType<FacebookParent>()
    .executeTakeFirst();
}

/** A browser follows only the last of a double tap, so a new ticket replaces the one before. */
export async function issueTicket(ctx: Context, { state_hash }: Attempt): Promise<string> {
  const ticket = newSecret();
  await ctx.db
    .updateTable('facebook_attempts')
    .set({
      ticket_hash: hashSecret(ticket),
      ticket_expires_at: shifted(ctx.clock.now(), TICKET_LIFETIME),
    })
    .where('state_hash', '=', state_hash)
    .execute();
  return ticket;
}

/** Ends the attempt. Without its verifier a ticket is neither accepted nor used up. */
export function redeemTicket(
  ctx: Context,
  ticket: string,
  verifier: string,
): Promise<FacebookParent> {
  return ctx.db
    .deleteFrom('facebook_attempts')
    .where('ticket_hash', '=', hashSecret(ticket))
    .where('challenge', '=', hashSecret(verifier).toString('base64url'))
    .where('ticket_expires_at', '>', ctx.clock.now().toISOString())
    .returning(['facebook_id', 'display_name'])
    .$narrowType<FacebookParent>()
    .executeTakeFirstOrThrow(
      () => new Refusal('invalid_code', 'That Facebook sign-in has expired. Please try again.'),
    );
}

/** Spares a ticket that was issued in its attempt's last moments. */
export async function sweepAttempts(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('facebook_attempts')
    .where('expires_at', '<', shifted(ctx.clock.now(), -TICKET_LIFETIME).toISOString())
    .execute();
}
