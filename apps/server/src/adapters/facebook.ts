import { createHmac, timingSafeEqual } from 'node:crypto';
import { s, validate, type Schema } from '@hand-me-down/contract';
import * as oauth from 'openid-client';
import type { Settings } from '../settings';

export interface FacebookUser {
  /** Too large for a JavaScript number. */
  id: string;
  name?: string;
}

export interface Facebook {
  dialogUrl: (redirectUri: string, state: string) => string;
  /** Who a callback's code belongs to. Facebook's token never leaves this call. */
  identify: (redirectUri: string, code: string) => Promise<FacebookUser>;
  /** The user id in a `signed_request`, if Facebook really signed it. */
  signedUserId: (signedRequest: string) => string | undefined;
}

const THROTTLING_CODES = [4, 17, 32, 341, 613];

/** Carries only Graph's numbers, since its messages can quote a token. */
class GraphError extends Error {
  override readonly name = 'GraphError';
  readonly code: number | undefined;

  constructor(status: number, code?: number, subcode?: number) {
    super(`Facebook answered ${status} with error ${code ?? '-'}/${subcode ?? '-'}`);
    this.code = code;
  }
}

export function isThrottling(failure: unknown): boolean {
  return failure instanceof GraphError && THROTTLING_CODES.includes(failure.code ?? 0);
}

/** Graph's errors are not OAuth's, so they are read here, before openid-client sees them. */
async function fetchGraph(url: string | URL, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (response.ok) return response;
  const body = (await response.json().catch(() => null)) as {
    error?: { code?: number; error_subcode?: number };
  } | null;
  throw new GraphError(response.status, body?.error?.code, body?.error?.error_subcode);
}

const userId = s.matching(/^\d{1,64}$/);
const graphUser = s.object({ id: userId, name: s.optional(s.string()) });
const signedPayload = s.object({ user_id: userId });

interface TokenReport {
  data?: { is_valid?: boolean; app_id?: string | number; type?: string; user_id?: string };
}

function read<T>(schema: Schema<T>, value: unknown): T | undefined {
  const result = validate(schema, value, { stripUnknown: true });
  return result.ok ? result.value : undefined;
}

/** Null where Facebook is not configured. */
export function createFacebook(settings: Settings): Facebook | null {
  const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: secret, FACEBOOK_TIMEOUT_MS } = settings;
  if (!appId || !secret) return null;

  const graphUrl = `${settings.FACEBOOK_GRAPH_URL}/${settings.FACEBOOK_GRAPH_VERSION}`;
  const server = {
    issuer: settings.FACEBOOK_DIALOG_URL,
    authorization_endpoint: `${settings.FACEBOOK_DIALOG_URL}/${settings.FACEBOOK_GRAPH_VERSION}/dialog/oauth`,
    token_endpoint: `${graphUrl}/oauth/access_token`,
  };
  const config = new oauth.Configuration(server, appId, secret);
  config.timeout = FACEBOOK_TIMEOUT_MS / 1000;
  config[oauth.customFetch] = fetchGraph;
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- marked so only to stand out
  if (!settings.production) oauth.allowInsecureRequests(config);

  const sign = (text: string, encoding: 'hex' | 'base64url'): string =>
    createHmac('sha256', secret).update(text).digest(encoding);

  async function exchange(redirectUri: string, code: string): Promise<string> {
    const callback = new URL(`${redirectUri}?${new URLSearchParams({ code }).toString()}`);
    try {
      return (await oauth.authorizationCodeGrant(config, callback)).access_token;
    } catch (failure) {
      throw failure instanceof Error && failure.cause instanceof GraphError
        ? failure.cause
        : failure;
    }
  }

  async function ask(path: string, token: string, query: Record<string, string>): Promise<unknown> {
    const time = String(Math.floor(Date.now() / 1000));
    const search = new URLSearchParams({
      ...query,
      access_token: token,
      appsecret_proof: sign(`${token}|${time}`, 'hex'),
      appsecret_time: time,
    });
    const signal = AbortSignal.timeout(FACEBOOK_TIMEOUT_MS);
    return (await fetchGraph(`${graphUrl}/${path}?${search.toString()}`, { signal })).json();
  }

  return {
    dialogUrl: (redirect_uri, state) =>
      oauth.buildAuthorizationUrl(config, { redirect_uri, state }).href,

    async identify(redirectUri, code) {
      const token = await exchange(redirectUri, code);
      const report = await ask('debug_token', `${appId}|${secret}`, { input_token: token });
      const { data } = report as TokenReport;
      if (data?.is_valid !== true || String(data.app_id) !== appId || data.type !== 'USER') {
        throw new Error('Facebook’s token is not a valid user token for this app');
      }
      const user = read(graphUser, await ask('me', token, { fields: 'id,name' }));
      if (!user || user.id !== data.user_id) throw new Error('Facebook’s token names another user');
      return user;
    },

    signedUserId(signedRequest) {
      const payload = signedRequest.split('.')[1] ?? '';
      // Comparing the whole request leaves each payload exactly one accepted spelling.
      const expected = Buffer.from(`${sign(payload, 'base64url')}.${payload}`);
      const given = Buffer.from(signedRequest);
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;
      return read(signedPayload, JSON.parse(Buffer.from(payload, 'base64url').toString()))?.user_id;
    },
  };
}
