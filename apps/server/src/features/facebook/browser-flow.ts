import type { IncomingHttpHeaders } from 'node:http';
import { endpoints, facebookReturnUrls, type FacebookProblem } from '@hand-me-down/contract';
import { parseCookie, stringifySetCookie } from 'cookie';
import { isThrottling } from '../../adapters/facebook';
import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import { redirect } from '../../http/page';
import { displayNameFrom } from './accounts';
import {
  ATTEMPT_LIFETIME,
  claimCallback,
  issueTicket,
  openAttempt,
  recordParent,
  verifiedAttempt,
  type Attempt,
  type AttemptKey,
} from './attempts';
import { confirmPage, expiredPage, notConfiguredPage } from './pages';

const COOKIE = 'facebook_attempt';

function attemptCookie(ctx: Context, value: string): string {
  return stringifySetCookie({
    name: COOKIE,
    value,
    path: '/auth/facebook',
    maxAge: ATTEMPT_LIFETIME / 1000,
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.publicUrl().startsWith('https:'),
  });
}

function keyOf(headers: IncomingHttpHeaders, state = ''): AttemptKey {
  return { state, cookie: parseCookie(headers.cookie ?? '')[COOKIE] ?? '' };
}

const callbackUrl = (ctx: Context): string => ctx.publicUrl() + endpoints.facebookCallback.path;

function returnUrl(
  { return_to, app_state }: Attempt,
  outcome: { ticket: string } | { problem: FacebookProblem },
): string {
  const query = new URLSearchParams({ state: app_state, ...outcome });
  return `${facebookReturnUrls[return_to]}?${query.toString()}`;
}

/** The four steps that a browser takes, in order. */
export const browserFlow = {
  async startFacebook({ ctx, query: { challenge, state, return_to } }) {
    if (!ctx.facebook) return notConfiguredPage();
    const key = await openAttempt(ctx, { challenge, app_state: state, return_to });
    return redirect(ctx.facebook.dialogUrl(callbackUrl(ctx), key.state), {
      'set-cookie': attemptCookie(ctx, key.cookie),
    });
  },

  async facebookCallback({ ctx, headers, query }) {
    if (!ctx.facebook) return notConfiguredPage();
    const key = keyOf(headers, query.state);
    const attempt = await claimCallback(ctx, key);
    if (!attempt) return expiredPage();
    if (!query.code) {
      const problem = query.error === 'access_denied' ? 'cancelled' : 'failed';
      return redirect(returnUrl(attempt, { problem }));
    }

    try {
      const { id, name } = await ctx.facebook.identify(callbackUrl(ctx), query.code);
      await recordParent(ctx, key, { facebook_id: id, display_name: displayNameFrom(name) });
    } catch (err) {
      ctx.log.warn({ err }, 'A Facebook sign-in failed');
      return redirect(returnUrl(attempt, { problem: isThrottling(err) ? 'busy' : 'failed' }));
    }
    // A page of its own can be reloaded, which this address cannot.
    return redirect(`${endpoints.getFacebookConfirmation.path}?state=${key.state}`);
  },

  async getFacebookConfirmation({ ctx, headers, query }) {
    const key = keyOf(headers, query.state);
    const attempt = await verifiedAttempt(ctx, key);
    if (!attempt) return expiredPage();
    const cancelUrl = returnUrl(attempt, { problem: 'cancelled' });
    return confirmPage(attempt.display_name, key.state, cancelUrl);
  },

  async confirmFacebook({ ctx, headers, body }) {
    const attempt = await verifiedAttempt(ctx, keyOf(headers, body.state));
    if (!attempt) return expiredPage();
    return redirect(returnUrl(attempt, { ticket: await issueTicket(ctx, attempt) }));
  },
} satisfies Partial<Routes<'facebook'>>;
