import { createHmac, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';

const APP_ID = '1234567890123456';
const SECRET = 'the-stand-in-app-secret';
const VERSION = 'v26.0';
const PROOF_SECONDS = 300;

export type GraphCall = 'oauth/access_token' | 'debug_token' | 'me';

/** Who is at Facebook's dialog, and what goes wrong for them. Nobody has an email. */
export interface Visit {
  id: string;
  name?: string;
  cancels?: boolean;
  /** Replaces parts of `debug_token`'s report. */
  token?: Record<string, unknown>;
  /** A number is one of Graph's error codes. */
  fails?: { at: GraphCall; with: number | 'server error' | 'hang' };
}

type Fields = Record<string, string>;

const hmac = (text: string, secret = SECRET) => createHmac('sha256', secret).update(text);

export function signedRequest(user_id: string, secret = SECRET) {
  const fields = { algorithm: 'HMAC-SHA256', issued_at: Math.floor(Date.now() / 1000), user_id };
  const payload = Buffer.from(JSON.stringify(fields)).toString('base64url');
  return `${hmac(payload, secret).digest('base64url')}.${payload}`;
}

function refuse(reply: FastifyReply, code: number, message: string, error_subcode?: number) {
  return reply
    .code(400)
    .header('www-authenticate', `OAuth "Facebook Platform" "invalid_request" "${message}"`)
    .send({ error: { message, type: 'OAuthException', code, error_subcode } });
}

function hasProof({ access_token, appsecret_proof, appsecret_time }: Fields) {
  const isFresh = Math.abs(Date.now() / 1000 - Number(appsecret_time)) < PROOF_SECONDS;
  return isFresh && appsecret_proof === hmac(`${access_token}|${appsecret_time}`).digest('hex');
}

/** Facebook's dialog and Graph on loopback, holding their callers to the documented rules. */
export async function startFacebookStandIn() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  const redirectUris = new Set<string>();
  const codes = new Map<string, { visit: Visit; redirectUri: string; used: boolean }>();
  const tokens = new Map<string, Visit>();
  let visitor: Visit = { id: '1', cancels: true };

  function answer(reply: FastifyReply, call: GraphCall, { fails }: Visit, body: object) {
    if (fails?.at !== call) return reply.send(body);
    if (fails.with === 'hang') return reply.hijack();
    if (fails.with === 'server error') return reply.code(500).type('text/html').send('<h1>Sorry');
    return refuse(reply, fails.with, 'Refused');
  }

  app.get<{ Querystring: Fields }>(`/${VERSION}/dialog/oauth`, ({ query }, reply) => {
    const { client_id, redirect_uri = '', state = '' } = query;
    if (client_id !== APP_ID) return reply.code(400).send('Invalid app ID');
    if (!redirectUris.has(redirect_uri)) return reply.code(400).send('URL blocked');
    const code = randomUUID();
    // A test in another process cannot call `expect`, so it names its visit in the address.
    const visit: Visit = query.visit ? JSON.parse(query.visit) : visitor;
    codes.set(code, { visit, redirectUri: redirect_uri, used: false });
    const outcome: Fields = visit.cancels
      ? { error: 'access_denied', error_code: '200', error_reason: 'user_denied' }
      : { code };
    return reply.redirect(`${redirect_uri}?${new URLSearchParams({ ...outcome, state })}#_=_`);
  });

  app.post<{ Body: Fields }>(`/${VERSION}/oauth/access_token`, ({ body }, reply) => {
    const grant = codes.get(body.code ?? '');
    if (body.client_id !== APP_ID) return refuse(reply, 101, 'Unknown app');
    if (body.client_secret !== SECRET) return refuse(reply, 1, 'Wrong secret');
    if (!grant) return refuse(reply, 100, 'Unknown code');
    if (grant.used) return refuse(reply, 100, 'Used code', 36009);
    if (body.redirect_uri !== grant.redirectUri) return refuse(reply, 100, 'Wrong address', 36008);
    grant.used = true;
    const access_token = `EAA${randomUUID()}`;
    tokens.set(access_token, grant.visit);
    const issued = { access_token, token_type: 'bearer', expires_in: 5_183_944 };
    return answer(reply, 'oauth/access_token', grant.visit, issued);
  });

  app.get<{ Querystring: Fields }>(`/${VERSION}/debug_token`, ({ query }, reply) => {
    const visit = tokens.get(query.input_token ?? '');
    if (query.access_token !== `${APP_ID}|${SECRET}`) return refuse(reply, 190, 'Not an app token');
    if (!hasProof(query)) return refuse(reply, 100, 'Wrong proof');
    if (!visit) return reply.send({ data: { is_valid: false, error: { code: 190 } } });
    const report = { app_id: APP_ID, type: 'USER', is_valid: true, expires_at: 0 };
    return answer(reply, 'debug_token', visit, {
      data: { ...report, user_id: visit.id, ...visit.token },
    });
  });

  app.get<{ Querystring: Fields }>(`/${VERSION}/me`, ({ query }, reply) => {
    const visit = tokens.get(query.access_token ?? '');
    if (!visit) return refuse(reply, 190, 'Unknown token');
    if (!hasProof(query)) return refuse(reply, 100, 'Wrong proof');
    return answer(reply, 'me', visit, { id: visit.id, name: visit.name });
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: {
      FACEBOOK_APP_ID: APP_ID,
      FACEBOOK_APP_SECRET: SECRET,
      FACEBOOK_DIALOG_URL: url,
      FACEBOOK_GRAPH_URL: url,
    },
    /** As an operator lists the callback in Facebook's dashboard. */
    register: (serverUrl: string) => void redirectUris.add(`${serverUrl}/auth/facebook/callback`),
    expect: (visit: Visit) => void (visitor = visit),
    stop: () => app.close(),
  };
}

export type FacebookStandIn = Awaited<ReturnType<typeof startFacebookStandIn>>;
