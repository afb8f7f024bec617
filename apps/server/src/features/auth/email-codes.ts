import { randomInt } from 'node:crypto';
import { Refusal, type Body, type Profile, type SignedIn } from '@hand-me-down/contract';
import { DAY, HOUR, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import { command, lockProfile, transact, type Tx } from '../../db/command';
import { hashSecret, loadProfile, startSession } from '../sessions';
import { replacePassword } from './accounts';
import { confirmationMail, resetMail } from './mails';
import { hashNewPassword } from './passwords';

const purposes = {
  confirm: { alphabet: '0123456789', length: 6, lifetime: DAY },
  // Too long to guess, so it needs no limit on tries that a stranger could use up.
  reset: { alphabet: 'ABCDEFGHJKMNPQRSTVWXYZ23456789', length: 12, lifetime: HOUR },
};

const CONFIRMATION_TRIES = 5;

/** The job makes the code as it sends the mail, so that the code is never stored readably. */
export async function mailCode(
  ctx: Context,
  userId: string,
  purpose: keyof typeof purposes,
): Promise<void> {
  const { alphabet, length, lifetime } = purposes[purpose];
  const code = Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

  const to = await transact(ctx, async (tx) => {
    if (!(await lockProfile(tx, userId))) return null;
    const { email, email_confirmed, has_password } = await loadProfile(tx.db, userId);
    if (!email || (purpose === 'confirm' && email_confirmed)) return null;
    // A Facebook user who mistypes an address must not hand their account to its owner.
    if (purpose === 'reset' && !email_confirmed && !has_password) return null;
    await tx.db
      .insertInto('email_codes')
      .values({
        user_id: userId,
        purpose,
        code_hash: hashSecret(code),
        expires_at: shifted(tx.now, lifetime),
      })
      .execute();
    return email;
  });
  if (!to) return;
  const mail = purpose === 'confirm' ? confirmationMail(code) : resetMail(code, ctx.publicUrl());
  await ctx.mailer?.send({ to, ...mail });
}

function requireMailer(ctx: Context): void {
  if (!ctx.mailer) throw new Refusal('unavailable', 'Hand-Me-Down can’t send email at the moment');
}

async function markConfirmed(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('credentials')
    .set({ email_confirmed_at: tx.now })
    .where('user_id', '=', userId)
    .where('email_confirmed_at', 'is', null)
    .execute();
}

export async function resendConfirmation(ctx: Context, caller: Caller): Promise<void> {
  requireMailer(ctx);
  await command(ctx, caller, (tx) => tx.enqueue('mail-confirmation-code', { userId: caller.id }));
}

export async function confirmEmail(ctx: Context, caller: Caller, code: string): Promise<Profile> {
  // A wrong try must be committed, so the refusal waits until the transaction has ended.
  const profile = await command(ctx, caller, async (tx) => {
    const usable = await tx.db
      .updateTable('email_codes')
      .set((eb) => ({ wrong_tries: eb('wrong_tries', '+', 1) }))
      .where('user_id', '=', caller.id)
      .where('purpose', '=', 'confirm')
      .where('wrong_tries', '<', CONFIRMATION_TRIES)
      .where('expires_at', '>', tx.now.toISOString())
      .returning('code_hash')
      .execute();
    if (usable.some(({ code_hash }) => code_hash.equals(hashSecret(code)))) {
      await markConfirmed(tx, caller.id);
    }
    return loadProfile(tx.db, caller.id);
  });
  if (profile.email_confirmed) return profile;
  throw wrongCode();
}

function wrongCode(): Refusal {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return Refusal.ofField('invalid_code', 'code', message);
}

export async function forgotPassword(ctx: Context, email: string): Promise<void> {
  requireMailer(ctx);
  await transact(ctx, async (tx) => {
    const account = await tx.db
      .selectFrom('credentials')
      .select('user_id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (account) await tx.enqueue('mail-reset-code', { userId: account.user_id });
  });
}

export async function resetPassword(ctx: Context, form: Body<'resetPassword'>): Promise<SignedIn> {
  const hash = await hashNewPassword(form.password, 'password');
  return transact(ctx, async (tx) => {
    const holder = tx.db
      .selectFrom('email_codes')
      .select('user_id')
      .where('code_hash', '=', hashSecret(form.code))
      .where('purpose', '=', 'reset')
      .where('expires_at', '>', tx.now.toISOString());
    const { user_id } = await holder.executeTakeFirstOrThrow(wrongCode);
    await lockProfile(tx, user_id);
    // Another call may have used the code while this one waited for the lock.
    await holder.executeTakeFirstOrThrow(wrongCode);

    await replacePassword(tx, user_id, hash);
    await markConfirmed(tx, user_id);
    return startSession(tx, user_id);
  });
}
