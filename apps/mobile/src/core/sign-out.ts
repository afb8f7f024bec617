import { revokeLater, revokeWaiting } from './revocations';
import { currentSession, endSession } from './session';
import { eraseUserStorage } from './user-storage';

interface SignOutHooks {
  /** What signing out would lose, such as "2 drafts". Null when there is nothing. */
  unsent?: () => string | null;
  /** Erases what the feature keeps outside its user stores, such as files. */
  erase?: (userId: string) => Promise<void> | void;
}

const hooks: SignOutHooks[] = [];

export function onSignOut(hook: SignOutHooks): void {
  hooks.push(hook);
}

export function unsentWork(): string[] {
  return hooks.flatMap(({ unsent }) => unsent?.() ?? []);
}

/** The deliberate sign-out: it erases all that the parent kept here, and works offline too. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const { userId, token } = session;

  // The hooks start while their stores are still filled.
  const erasing = hooks.map(async ({ erase }) => erase?.(userId));
  await endSession({ expired: false });
  await Promise.all([...erasing, eraseUserStorage(userId), revokeLater(token)]);
  void revokeWaiting();
}
