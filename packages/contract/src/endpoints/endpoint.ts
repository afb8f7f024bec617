import type { Infer, Schema } from '../schema';

/**
 * - `public`: anyone.
 * - `signed-in`: any session, a suspended parent's too.
 * - `good-standing`: a session whose parent is not suspended.
 */
export type Access = 'public' | 'signed-in' | 'good-standing';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` marks a parameter, and a closing `*` takes the rest of the path. */
  path: string;
  summary: string;
  access: Access;
  params?: Schema<object>;
  query?: Schema<object>;
  body?: Schema<object>;
  /** The body comes from an HTML form. */
  form?: true;
  /** The body is a picture's raw bytes. */
  upload?: true;
  /** The JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: Schema<unknown>;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Repeating the call would do harm or fail, so the client never retries it. */
  once?: true;
}

export interface Picture {
  bytes: Uint8Array;
  type: string;
}

type Part<E, K extends 'params' | 'query' | 'body'> =
  E extends Record<K, infer S> ? Record<K, Infer<S>> : unknown;

/** What a handler is given. */
export type Input<E> = Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> &
  (E extends { upload: true } ? { picture: Picture } : unknown);

export type Output<E> = E extends { response: infer S } ? Infer<S> : undefined;
