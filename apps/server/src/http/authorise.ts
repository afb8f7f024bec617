import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Access } from '@hand-me-down/contract';
import { LruMap } from 'toad-cache';
import { MINUTE } from '../adapters/clock';
import type { Caller, Context } from '../context';
import { accountRestricted, signInAgain } from '../db/command';
import { followUpModeration } from '../features/moderation';
import { findSession, hashSecret, type Session } from '../features/sessions';

const MOST_REMEMBERED = 10_000;
const REMEMBER_FOR = 5 * MINUTE;

async function checkSession(ctx: Context, access: Access, header: string): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  const session = token ? await findSession(ctx, token) : undefined;
  if (!session) throw signInAgain();
  if (session.moderationPending) await followUpModeration(ctx);
  if (access === 'good-standing' && session.caller.suspended) throw accountRestricted();
  return session;
}

export async function authorise(
  ctx: Context,
  access: Access,
  header = '',
): Promise<Caller | undefined> {
  return access === 'public' ? undefined : (await checkSession(ctx, access, header)).caller;
}

type HeadStart = <T>(
  header: string | undefined,
  read: (caller: Caller) => Promise<T>,
) => Promise<T>;

/**
 * Starts a read at once, for the caller that its token gave last time, while the session is checked.
 * Its answer is used only if the check finds nothing changed, so it must have no effect of its own.
 */
export function createHeadStart(ctx: Context, access: Access): HeadStart {
  const callers = new LruMap<Caller>(MOST_REMEMBERED, REMEMBER_FOR);

  return async (header = '', read) => {
    const key = hashSecret(header).toString('base64');
    const presumed = callers.get(key);
    // Until this check passes, so that a token that fails gets no more head starts.
    callers.delete(key);
    const early = presumed && read(presumed);
    early?.catch(() => undefined);
    // The read takes longer than the check, so its query should leave first.
    if (early) await setImmediate();

    const { caller, moderationPending } = await checkSession(ctx, access, header);
    callers.set(key, caller);
    return early && !moderationPending && isDeepStrictEqual(caller, presumed)
      ? early
      : read(caller);
  };
}
