import ky, { HTTPError, type Options } from 'ky';
import { endpoints, type Endpoints } from './endpoints';
import type { Endpoint, Input, Output, Picture } from './endpoints/endpoint';
import { Refusal, Unreachable, type ErrorBody } from './errors';

export interface ClientOptions {
  baseUrl: string;
  getToken?: () => string | null | undefined;
  fetch?: typeof fetch;
  timeoutMs?: number;
  /** The wait before the first retry. It doubles for the second. */
  backoffMs?: number;
}

/** Parts with no required field may be left out. */
type CallInput<I> = { [K in keyof I as object extends I[K] ? never : K]: I[K] } & Partial<I> & {
    signal?: AbortSignal;
  };

type Answer<E> = E extends { produces: string } ? Response : Output<E>;

type Call<E> =
  object extends CallInput<Input<E>>
    ? (input?: CallInput<Input<E>>) => Promise<Answer<E>>
    : (input: CallInput<Input<E>>) => Promise<Answer<E>>;

/** One function for each endpoint. A call fails with a `Refusal` or with `Unreachable`. */
export type Client = { [Name in keyof Endpoints]: Call<Endpoints[Name]> };

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  picture?: Picture;
  signal?: AbortSignal;
}

const RETRIES = 2;
/** A photo takes much longer than JSON to go up a weak mobile signal. */
const UPLOAD_TIMEOUT_FACTOR = 6;

function fillPath(path: string, params: AnyInput['params'] = {}): string {
  return path
    .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
    .replace(/\*$/, () => encodeURI(String(params['*'])));
}

function explainFailure(failure: unknown): Error {
  const body = failure instanceof HTTPError ? (failure.data as Partial<ErrorBody> | null) : null;
  // An error page without our own body came from a proxy or a captive portal.
  if (!body?.error?.code) return new Unreachable(failure);
  return new Refusal(body.error.code, body.error.message, body.error.fields);
}

export function createClient(options: ClientOptions): Client {
  const { baseUrl, getToken, timeoutMs = 10_000, backoffMs = 400 } = options;

  // Expo's fetch reports a dropped connection with a plain Error, which ky would not retry.
  const send: Options['fetch'] = (request, init) =>
    (options.fetch ?? fetch)(request, init).catch((cause: unknown) => {
      throw new TypeError('Network request failed', { cause });
    });

  async function call(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    const token = endpoint.access === 'public' ? null : getToken?.();
    const timeout = endpoint.upload ? timeoutMs * UPLOAD_TIMEOUT_FACTOR : timeoutMs;
    try {
      const answer = ky(fillPath(endpoint.path, input.params), {
        baseUrl,
        fetch: send,
        method: endpoint.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(input.picture && { 'content-type': input.picture.type }),
        },
        searchParams: input.query,
        json: input.body,
        body: input.picture?.bytes as Options['body'],
        signal: input.signal,
        timeout,
        retry: {
          limit: endpoint.once ? 0 : RETRIES,
          methods: [endpoint.method.toLowerCase()],
          statusCodes: [408, 502, 503, 504],
          retryOnTimeout: true,
          delay: (attempt) => backoffMs * 2 ** (attempt - 1),
          maxRetryAfter: timeoutMs,
        },
      });
      if (endpoint.response) return await answer.json();
      const response = await answer;
      if (endpoint.produces) return response;
      if (response.status !== 204) throw new Error('Something other than the server answered');
      return undefined;
    } catch (failure) {
      throw input.signal?.aborted ? failure : explainFailure(failure);
    }
  }

  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (input?: AnyInput) => call(endpoint, input),
  ]);
  return Object.fromEntries(calls) as Client;
}
