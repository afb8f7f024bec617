import type { Profile, SignedIn } from '@hand-me-down/contract';
import { create } from 'zustand';
import { secrets } from '@/platform/secrets';
import { storage } from '@/platform/storage';
import { openUserStorage, type UserStorage } from './user-storage';

export interface Session {
  userId: string;
  token: string;
  storage: UserStorage;
}

interface SessionState {
  loaded: boolean;
  session: Session | null;
  /** Outlives its session, because screens render once more as they close. */
  profile: Profile | null;
  /** The server ended the last session, rather than the parent on this device. */
  expired: boolean;
  /** Rises with each session. A password reset starts one while the last one's tabs are open. */
  generation: number;
}

const TOKEN_KEY = 'session-token';
/** Also marks an install as used: the iOS keychain survives an uninstall, and this does not. */
const PROFILE_KEY = 'session-profile';

export const useSession = create<SessionState>(() => ({
  loaded: false,
  session: null,
  profile: null,
  expired: false,
  generation: 0,
}));

export function currentSession(): Session | null {
  return useSession.getState().session;
}

/** The signed-in parent, for screens behind the sign-in guard. */
export function useProfile(): Profile {
  const profile = useSession((state) => state.profile);
  if (!profile) throw new Error('useProfile needs a signed-in parent');
  return profile;
}

/** Calls `listener` now, and whenever a session starts or ends. */
export function onAuthStateChanged(listener: (session: Session | null) => void): () => void {
  listener(currentSession());
  return useSession.subscribe((state, previous) => {
    if (state.session !== previous.session) listener(state.session);
  });
}

/** Runs `start` for each session, and what it returns as that session ends. */
export function whileSignedIn(start: (session: Session) => () => void): () => void {
  let stop: (() => void) | undefined;
  const unsubscribe = onAuthStateChanged((session) => {
    stop?.();
    stop = session ? start(session) : undefined;
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}

async function open({ token, profile }: SignedIn): Promise<void> {
  const session = { userId: profile.id, token, storage: await openUserStorage(profile.id) };
  currentSession()?.storage.close();
  const generation = useSession.getState().generation + 1;
  useSession.setState({ loaded: true, session, profile, expired: false, generation });
}

/** Picks up the saved session. It needs no network, so a cold start works offline. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, profile] = await Promise.all([
      secrets.read(TOKEN_KEY),
      storage.read(PROFILE_KEY),
    ]);
    if (token && profile) await open({ token, profile: JSON.parse(profile) as Profile });
    else if (token) await secrets.remove(TOKEN_KEY);
  } catch (failure) {
    console.warn('The saved session could not be read', failure);
  }
  useSession.setState({ loaded: true });
}

/** Takes the answer of any call that signs a parent in. */
export async function startSession(signedIn: SignedIn): Promise<void> {
  await secrets.write(TOKEN_KEY, signedIn.token);
  await storage.write(PROFILE_KEY, JSON.stringify(signedIn.profile));
  await open(signedIn);
}

/** Takes the answer of any call that returns the profile. */
export async function setProfile(profile: Profile): Promise<void> {
  if (profile.id !== currentSession()?.userId) return;
  useSession.setState({ profile });
  await storage.write(PROFILE_KEY, JSON.stringify(profile));
}

/** Leaves the parent's drafts and unsent messages on the device for their next sign-in. */
export async function endSession({ expired }: { expired: boolean }): Promise<void> {
  currentSession()?.storage.close();
  useSession.setState({ session: null, expired });
  await Promise.all([secrets.remove(TOKEN_KEY), storage.remove(PROFILE_KEY)]);
}

let held: Promise<unknown> | undefined;

/**
 * For work that ends the session on the server and then deals with it here. The socket can hear of
 * the end before the call does, which would otherwise pass for an expiry.
 */
export function holdingSession(work: () => Promise<void>): Promise<void> {
  const done = work().finally(() => (held = undefined));
  held = done.catch(() => undefined);
  return done;
}

/** The server has refused `session`. A late refusal must not end the session that followed it. */
export function expireSession(session: Session | null): void {
  if (held) void held.then(() => expireSession(session));
  else if (session && session === currentSession()) void endSession({ expired: true });
}
