import { hash } from 'node:crypto';
import { endpoints, Refusal, type EndpointName } from '@hand-me-down/contract';
import ipaddr from 'ipaddr.js';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/connect';

/** Who is calling. `email` is the address that a signed-out call names. */
export interface Source {
  network: string;
  parent?: string;
  email?: string;
}

interface Limit {
  calls: number;
  minutes: number;
  per: (keyof Source)[];
  /** A call that succeeds is not counted. */
  failuresOnly?: true;
  /** How many calls each instance lets through before it asks the others. */
  unshared?: number;
  message?: string;
}

// A network may be a whole school's Wi-Fi, so those limits are wide. Nothing counts failed sign-ins by
// email alone, since a stranger could then lock a parent out. docs/limits.md lists these.
export const rateLimits = {
  signInGuesses: { calls: 10, minutes: 15, per: ['network', 'email'], failuresOnly: true },
  signInFailures: { calls: 300, minutes: 15, per: ['network'], failuresOnly: true },
  signUps: { calls: 100, minutes: 60, per: ['network'] },
  resetMails: {
    calls: 5,
    minutes: 60,
    per: ['email'],
    message: 'We’ve already sent several codes to that address, and any of them works.',
  },
  signedOutCalls: { calls: 600, minutes: 15, per: ['network'] },
  accountChanges: { calls: 10, minutes: 60, per: ['parent'] },
  uploads: { calls: 400, minutes: 60, per: ['parent'] },
  messages: { calls: 120, minutes: 1, per: ['parent'], unshared: 10 },
  requests: { calls: 60, minutes: 60, per: ['parent'] },
  meetupPlans: { calls: 30, minutes: 60, per: ['parent'] },
  reports: { calls: 30, minutes: 60, per: ['parent'] },
  searches: { calls: 300, minutes: 1, per: ['parent'], unshared: 30 },
  exports: { calls: 5, minutes: 60, per: ['parent'] },
  otherWrites: { calls: 600, minutes: 1, per: ['parent'], unshared: 30 },
} satisfies Record<string, Limit>;

type LimitName = keyof typeof rateLimits;

const limitsByEndpoint: Partial<Record<EndpointName, LimitName[]>> = {
  signIn: ['signInGuesses', 'signInFailures'],
  signUp: ['signUps'],
  forgotPassword: ['signedOutCalls', 'resetMails'],
  startFacebook: ['signedOutCalls'],
  facebookCallback: ['signedOutCalls'],
  resendConfirmation: ['accountChanges'],
  changePassword: ['accountChanges'],
  changeEmail: ['accountChanges'],
  uploadItemPhoto: ['uploads'],
  setAvatar: ['uploads'],
  sendPhoto: ['uploads', 'messages'],
  sendMessage: ['messages'],
  proposePickup: ['messages'],
  requestItem: ['requests'],
  reopenRequest: ['requests'],
  hostMeetup: ['meetupPlans'],
  editMeetup: ['meetupPlans'],
  listMeetups: ['searches'],
  sendReport: ['reports'],
  sendFeedback: ['reports'],
  searchItems: ['searches'],
  searchWanted: ['searches'],
  findWanting: ['searches'],
  getWanted: ['searches'],
  postWanted: ['requests'],
  renewWanted: ['requests'],
  offerItem: ['requests'],
  exportMe: ['exports'],
};

/** Every write has a limit, whether or not it is listed. */
function limitsOf(name: EndpointName): LimitName[] {
  const { method, access } = endpoints[name];
  if (limitsByEndpoint[name]) return limitsByEndpoint[name];
  if (method === 'GET') return [];
  return [access === 'public' ? 'signedOutCalls' : 'otherWrites'];
}

/** One household holds a whole IPv6 /64, so that counts as one address. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  return ip.toByteArray().slice(0, 8).join('.');
}

function tooFast({ message = 'That’s too many in a short time.' }: Limit, waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return Refusal.retryLater(
    'too_fast',
    `${message} Try again in ${wait}.`,
    Math.ceil(waitMs / 1000),
  );
}

/** Runs a call if its limits allow. */
export type Throttle = <T>(
  name: EndpointName,
  source: Source,
  call: () => Promise<T>,
) => Promise<T>;

export const noThrottle: Throttle = (_name, _source, call) => call();

type Counter = Pick<RateLimiterAbstract, 'consume' | 'reward'>;

/**
 * An instance counts a parent's first few calls by itself, and adds them to the shared count only if
 * more follow. Ordinary use then costs the database nothing.
 */
function afterFirstFew(shared: RateLimiterAbstract, few: number): Counter {
  const own = new RateLimiterMemory({ points: Number.MAX_SAFE_INTEGER, duration: shared.duration });
  return {
    async consume(key) {
      const tally = await own.consume(key);
      const calls = tally.consumedPoints;
      return calls <= few ? tally : shared.consume(key, calls === few + 1 ? calls : 1);
    },
    reward: (key) => shared.reward(key),
  };
}

function counterFor({ pool, embedded }: Database, name: string, limit: Limit): Counter {
  const options = { keyPrefix: name, points: limit.calls, duration: limit.minutes * 60 };
  // The Postgres store names its statements, and those collide on the embedded database.
  if (embedded) return new RateLimiterMemory(options);
  const shared = new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
  return limit.unshared ? afterFirstFew(shared, limit.unshared) : shared;
}

export function createThrottle(database: Database): Throttle {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, limit]) => [name, counterFor(database, name, limit)]),
  ) as Record<LimitName, Counter>;

  return async (name, source, call) => {
    const refunds: (() => Promise<unknown>)[] = [];
    for (const limitName of limitsOf(name)) {
      const limit: Limit = rateLimits[limitName];
      // Hashed, so that the table holds no email or network address.
      const key = hash('sha256', limit.per.map((part) => source[part]).join(' '), 'base64url');
      await limiters[limitName].consume(key).catch((outcome: unknown) => {
        throw outcome instanceof RateLimiterRes ? tooFast(limit, outcome.msBeforeNext) : outcome;
      });
      if (limit.failuresOnly) refunds.push(() => limiters[limitName].reward(key));
    }
    const result = await call();
    await Promise.all(refunds.map((refund) => refund()));
    return result;
  };
}
