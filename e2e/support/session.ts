import type { SignedIn } from '@hand-me-down/contract';

/** What the web app keeps after a sign-in: see core/session.ts in the app. */
export function signedInStorage(origin: string, { token, profile }: SignedIn) {
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'session-profile', value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
