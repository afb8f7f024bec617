import { limits, Refusal, type Body, type SignedIn } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { lockProfile, transact, type Tx } from '../../db/command';
import { createAccount } from '../auth';
import { objectionableWordIn } from '../public-text';
import { deleteAccount } from '../rights';
import { hashSecret, startSession } from '../sessions';
import { redeemTicket } from './attempts';

/** Facebook's names can be longer or ruder than ours. Location setup offers to change the result. */
export function displayNameFrom(facebookName = ''): string {
  const tidy = facebookName.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  const name = Array.from(tidy).slice(0, limits.displayName).join('').trim();
  return name && !objectionableWordIn(name) ? name : 'Parent';
}

/** The id of a Facebook user's account, locked. Two first sign-ins at once take turns here too. */
async function lockAccount(tx: Tx, facebookId: string): Promise<string | undefined> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${facebookId}, 0))`.execute(tx.db);
  const account = await tx.db
    .selectFrom('credentials')
    .select('user_id')
    .where('facebook_id', '=', facebookId)
    .executeTakeFirst();
  return account && (await lockProfile(tx, account.user_id)) ? account.user_id : undefined;
}

export async function signInWithFacebook(
  ctx: Context,
  { ticket, verifier }: Body<'signInWithFacebook'>,
): Promise<SignedIn> {
  const { facebook_id, display_name } = await redeemTicket(ctx, ticket, verifier);
  return transact(ctx, async (tx) => {
    const existing = await lockAccount(tx, facebook_id);
    return startSession(tx, existing ?? (await createAccount(tx, display_name, { facebook_id })));
  });
}

/**
 * Returns the confirmation code. It is made from the request, so a repeat gets the same answer and
 * cannot delete an account that the parent has opened since.
 */
export async function deleteForFacebook(ctx: Context, signedRequest: string): Promise<string> {
  const facebookId = ctx.facebook?.signedUserId(signedRequest);
  if (!facebookId) throw new Refusal('invalid_input', 'That request was not signed by Facebook');
  const code = hashSecret(signedRequest).toString('hex').slice(0, 24);

  await transact(ctx, async (tx) => {
    const isNew = await tx.db
      .insertInto('facebook_deletions')
      .values({ code_hash: hashSecret(code), created_at: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code_hash')
      .executeTakeFirst();
    if (!isNew) return;
    const userId = await lockAccount(tx, facebookId);
    if (userId) await deleteAccount(tx, userId);
    await tx.db.deleteFrom('facebook_attempts').where('facebook_id', '=', facebookId).execute();
  });
  return code;
}

export async function deletionTime(ctx: Context, code: string): Promise<Date | undefined> {
  const deletion = await ctx.db
    .selectFrom('facebook_deletions')
    .select('created_at')
    .where('code_hash', '=', hashSecret(code))
    .executeTakeFirst();
  return deletion && new Date(deletion.created_at);
}
