import type { Endpoint, EndpointGroups, Input, Output } from '@hand-me-down/contract';
import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { Caller, Context } from '../context';

/** The answer of an endpoint that `produces` something other than the contract's JSON. */
export interface RawAnswer {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer | Readable;
}

/** A validated call. Its access rule has been checked, or will be before a search's answer is used. */
type Call<E> = Input<E> & { ctx: Context; headers: IncomingHttpHeaders } & (E extends {
    access: 'public';
  }
    ? unknown
    : { caller: Caller });

type Handler<E> = (
  call: Call<E>,
) => E extends { produces: string }
  ? Promise<RawAnswer>
  : E extends { response: unknown }
    ? Promise<Output<E>>
    : Promise<void>;

/** One handler for each endpoint in a group of the contract's table. */
export type Routes<Group extends keyof EndpointGroups> = {
  [Name in keyof EndpointGroups[Group]]: EndpointGroups[Group][Name] extends Endpoint
    ? Handler<EndpointGroups[Group][Name]>
    : never;
};

export type AllRoutes = { [Group in keyof EndpointGroups]: Routes<Group> };
