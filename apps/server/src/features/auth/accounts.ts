import { Refusal, type Body, type Profile, type SignedIn } from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command, isUniqueViolation, lockProfile, transact, type Tx } from '../../db/command';
import type { Db } from '../../db/tables';
import { refuseObjectionable } from '../public-text';
import { endSessions, loadProfile, startSession } from '../sessions';
import type { UserContent } from '../user-content';
import { barIdentity, refuseIfBarred, type Identity } from './barred';
import { hashNewPassword, isPassword } from './passwords';

/** The terms that Welcome says a parent accepts by continuing. */
const TERMS_VERSION = '2027-01';

function refuseTakenEmail(failure: unknown): never {
  if (!isUniqueViolation(failure, 'credentials_email_key')) throw failure;
  throw Refusal.ofField('email_taken', 'email', 'There is already an account with this email');
}

/** Returns the new parent's id. */
export async function createAccount(
  tx: Tx,
  displayName: string,
  credentials: Identity & { password_hash?: string },
): Promise<string> {
  await refuseIfBarred(tx, credentials);
  const { id } = await tx.db
    .insertInto('profiles')
    .values({ display_name: displayName, terms_version: TERMS_VERSION, created_at: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('credentials')
    .values({ user_id: id, ...credentials })
    .execute()
    .catch(refuseTakenEmail);
  return id;
}

export async function signUp(ctx: Context, form: Body<'signUp'>): Promise<SignedIn> {
  refuseObjectionable({ display_name: form.display_name });
  const password_hash = await hashNewPassword(form.password, 'password');
  return transact(ctx, async (tx) => {
    const userId = await createAccount(tx, form.display_name, { email: form.email, password_hash });
    await tx.enqueue('mail-confirmation-code', { userId });
    return startSession(tx, userId);
  });
}

async function storedPassword(db: Db, userId: string): Promise<string | null> {
  const row = await db
    .selectFrom('credentials')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.password_hash ?? null;
}

export async function signIn(ctx: Context, { email, password }: Body<'signIn'>): Promise<SignedIn> {
  const refusal = new Refusal('wrong_credentials', 'That email and password don’t match');
  const account = await ctx.db
    .selectFrom('credentials')
    .select(['user_id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await isPassword(password, account?.password_hash ?? null);
  if (!account || !matches) throw refusal;

  return transact(ctx, async (tx) => {
    // A reset during the slow comparison above must not leave the old password a session.
    await lockProfile(tx, account.user_id);
    if ((await storedPassword(tx.db, account.user_id)) !== account.password_hash) throw refusal;
    return startSession(tx, account.user_id);
  });
}

/** A command that needs the caller's password, which a reset may replace while it is compared. */
async function commandWithPassword<T>(
  ctx: Context,
  caller: Caller,
  { field, typed }: { field: string; typed: string },
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  const refusal = Refusal.ofField('wrong_password', field, 'That isn’t your current password');
  const stored = await storedPassword(ctx.db, caller.id);
  if (!(await isPassword(typed, stored))) throw refusal;

  return command(ctx, caller, async (tx) => {
    if ((await storedPassword(tx.db, caller.id)) !== stored) throw refusal;
    return work(tx);
  });
}

/** Whoever knew the old password, or holds a reset code, loses the account. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  password_hash: string,
  keepSession?: string,
): Promise<void> {
  await tx.db
    .updateTable('credentials')
    .set({ password_hash })
    .where('user_id', '=', userId)
    .execute();
  await tx.db
    .deleteFrom('email_codes')
    .where('user_id', '=', userId)
    .where('purpose', '=', 'reset')
    .execute();
  await endSessions(tx, userId, { except: keepSession });
}

export async function changePassword(
  ctx: Context,
  caller: Caller,
  form: Body<'changePassword'>,
): Promise<void> {
  const hash = await hashNewPassword(form.new_password, 'new_password');
  const current = { field: 'current_password', typed: form.current_password };
  await commandWithPassword(ctx, caller, current, (tx) =>
    replacePassword(tx, caller.id, hash, caller.sessionId),
  );
}

async function replaceEmail(tx: Tx, userId: string, email: string): Promise<Profile> {
  await refuseIfBarred(tx, { email });
  const changed = await tx.db
    .updateTable('credentials')
    .set({ email, email_confirmed_at: null })
    .where('user_id', '=', userId)
    .where('email', 'is distinct from', email)
    .returning('user_id')
    .executeTakeFirst()
    .catch(refuseTakenEmail);
  if (changed) {
    await tx.db.deleteFrom('email_codes').where('user_id', '=', userId).execute();
    await tx.enqueue('mail-confirmation-code', { userId });
  }
  return loadProfile(tx.db, userId);
}

export function changeEmail(
  ctx: Context,
  caller: Caller,
  { email, password = '' }: Body<'changeEmail'>,
): Promise<Profile> {
  const change = (tx: Tx): Promise<Profile> => replaceEmail(tx, caller.id, email);
  return caller.has_password
    ? commandWithPassword(ctx, caller, { field: 'password', typed: password }, change)
    : command(ctx, caller, change);
}

export const accountContent = {
  export: async (db, userId) => ({
    records: {
      account: await db
        .selectFrom('credentials')
        .innerJoin('profiles', 'profiles.id', 'credentials.user_id')
        .select(['email', 'email_confirmed_at', 'facebook_id', 'terms_version'])
        .where('user_id', '=', userId)
        .executeTakeFirst(),
      sessions: await db
        .selectFrom('sessions')
        .select(['created_at', 'expires_at'])
        .where('user_id', '=', userId)
        .execute(),
    },
  }),

  async erase(tx, userId) {
    await endSessions(tx, userId);
    const suspended = await tx.db
      .selectFrom('credentials')
      .innerJoin('profiles', 'profiles.id', 'credentials.user_id')
      .select(['email', 'facebook_id'])
      .where('user_id', '=', userId)
      .where('suspended', '=', true)
      .executeTakeFirst();
    if (suspended) await barIdentity(tx, suspended);
  },
} satisfies UserContent;
