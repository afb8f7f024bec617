import { signedIn } from '../models/profile';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

/** Where a sign-in may end. The caller picks one by name, and can never give an address. */
export const facebookReturnUrls = { app: 'handmedown://facebook', web: '/facebook' } as const;
export type FacebookReturnTarget = keyof typeof facebookReturnUrls;

/** Why a sign-in came back without a ticket. */
export type FacebookProblem = 'cancelled' | 'busy' | 'failed';

const randomValue = s.matching(
  /^[\w.~-]{43,128}$/,
  '{#label} must be 43 to 128 URL-safe characters',
);

/** A browser may bring anything, and is owed a page that explains rather than a JSON refusal. */
const fromBrowser = s.optional(s.string());

export const facebookEndpoints = {
  getFacebookStatus: {
    method: 'GET',
    path: '/auth/facebook',
    summary: 'Whether this server offers Facebook sign-in',
    access: 'public',
    response: s.object({ configured: s.boolean() }),
  },
  startFacebook: {
    method: 'GET',
    path: '/auth/facebook/start',
    summary: 'Open in a browser to go to Facebook. `challenge` is the S256 hash of a verifier',
    access: 'public',
    query: s.object({
      challenge: s.matching(/^[\w-]{43}$/, '{#label} must be a SHA-256 hash in base64url'),
      state: randomValue,
      return_to: s.oneOf(Object.keys(facebookReturnUrls) as FacebookReturnTarget[]),
    }),
    produces: 'text/html',
  },
  facebookCallback: {
    method: 'GET',
    path: '/auth/facebook/callback',
    summary: 'Where Facebook sends the browser back',
    access: 'public',
    query: s.object({ state: fromBrowser, code: fromBrowser, error: fromBrowser }),
    produces: 'text/html',
    once: true,
  },
  getFacebookConfirmation: {
    method: 'GET',
    path: '/auth/facebook/confirm',
    summary: 'The page that asks for a tap before returning to the app',
    access: 'public',
    query: s.object({ state: fromBrowser }),
    produces: 'text/html',
  },
  confirmFacebook: {
    method: 'POST',
    path: '/auth/facebook/confirm',
    summary: 'Send the browser back to the app with `state` and a two-minute `ticket`',
    access: 'public',
    body: s.object({ state: fromBrowser }),
    form: true,
    produces: 'text/html',
  },
  signInWithFacebook: {
    method: 'POST',
    path: '/auth/facebook',
    summary: 'Swap a ticket and its verifier for a session, creating the account on first use',
    access: 'public',
    body: s.object({ ticket: randomValue, verifier: randomValue }),
    response: signedIn,
    once: true,
  },
  requestFacebookDeletion: {
    method: 'POST',
    path: '/auth/facebook/deletion',
    summary: 'Facebook’s data deletion callback: deletes the account that it names',
    access: 'public',
    body: s.object({ signed_request: s.string() }),
    form: true,
    response: s.object({ url: s.string(), confirmation_code: s.string() }),
  },
  getFacebookDeletion: {
    method: 'GET',
    path: '/auth/facebook/deletion',
    summary: 'The status page of a data deletion request',
    access: 'public',
    query: s.object({ code: fromBrowser }),
    produces: 'text/html',
  },
} satisfies Record<string, Endpoint>;
