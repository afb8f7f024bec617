import {
  createClient,
  Refusal,
  thumbnailPath,
  Unreachable,
  type Client,
  type Parent,
} from '@hand-me-down/contract';
import { serverAddress } from '@/platform/server-address';
import { isOnline, reportReachable } from './connectivity';
import { currentSession, expireSession, setProfile } from './session';

type AnyCall = (input?: unknown) => Promise<unknown>;

const client = createClient({ baseUrl: serverAddress, getToken: () => currentSession()?.token });

/** Every answer also says something about the connection and the session. */
function observed(call: AnyCall): AnyCall {
  return async (input) => {
    const session = currentSession();
    const beganOffline = !isOnline();
    try {
      const answer = await call(input);
      // An answer that was already on its way when the signal went proves nothing.
      if (beganOffline) reportReachable(true);
      return answer;
    } catch (failure) {
      if (failure instanceof Unreachable) reportReachable(false);
      if (failure instanceof Refusal && failure.code === 'unauthenticated') expireSession(session);
      if (failure instanceof Refusal && failure.code === 'account_restricted')
        void refreshProfile();
      throw failure;
    }
  };
}

export const api = Object.fromEntries(
  Object.entries(client).map(([name, call]) => [name, observed(call as AnyCall)]),
) as Client;

/** If the call fails, the cached profile stands until the next one. */
export async function refreshProfile(): Promise<void> {
  await api
    .getMe()
    .then(setProfile)
    .catch(() => undefined);
}

export function mediaUrl(path: string): string;
export function mediaUrl(path: string | null): string | null;
export function mediaUrl(path: string | null): string | null {
  return path && `${serverAddress}/media/${path}`;
}

export function avatarUrl({ avatar_path }: Pick<Parent, 'avatar_path'>): string | null {
  return mediaUrl(avatar_path && thumbnailPath(avatar_path));
}

/** Words fit to show a parent, whatever was thrown. */
export function failureMessage(failure: unknown): string {
  if (failure instanceof Refusal || failure instanceof Unreachable) return failure.message;
  return 'Something went wrong. Please try again.';
}
