import formBody from '@fastify/formbody';
import {
  endpoints,
  limits,
  Refusal,
  validate,
  type Endpoint,
  type EndpointName,
  type Picture,
  type Schema,
} from '@hand-me-down/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller, Context } from '../context';
import { routes } from '../features';
import { authorise, createHeadStart } from './authorise';
import { busy } from './errors';
import type { RawAnswer } from './handlers';
import { networkOf } from './rate-limits';

/** Past this, a new call would only wait and time out, so it is refused at once. */
const MOST_WAITING_FOR_DB = 500;

/** These come several to a second while a parent types. */
const WITH_HEAD_START: EndpointName[] = ['searchItems', 'searchWanted'];

function isOverloaded(ctx: Context, name: EndpointName): boolean {
  const { main, search } = ctx.waitingForDb();
  return Math.max(main, name === 'searchItems' ? search : 0) > MOST_WAITING_FOR_DB;
}

function read(schema: Schema<object> | undefined, input: unknown, stripUnknown = false): unknown {
  if (!schema) return undefined;
  const result = validate(schema, input, { stripUnknown });
  if (!result.ok) throw new Refusal('invalid_input', result.message, result.fields);
  return result.value;
}

/** `?category_id=` means the same as leaving it out. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

function pictureOf({ body, headers }: FastifyRequest): Picture {
  if (!Buffer.isBuffer(body)) {
    throw new Refusal('unusable_picture', 'Send the picture’s own bytes, with an image/* type');
  }
  return { bytes: body, type: headers['content-type'] ?? '' };
}

/** An answer with a field that the contract does not list may be a leak. */
function checkAnswer(name: string, schema: Schema<unknown>, answer: unknown): void {
  const { error } = schema.joi.validate(answer, { convert: false });
  if (error) throw new Error(`${name} broke the contract: ${error.message}`);
}

type AnyHandler = (call: object) => Promise<unknown>;

/** Serves the contract's table: access rule, then validation, then the feature's handler. */
export function serveEndpoints(app: FastifyInstance, ctx: Context, checkAnswers: boolean): void {
  const handlers = Object.assign({}, ...Object.values(routes)) as Record<EndpointName, AnyHandler>;
  app.decorateRequest('caller');

  function serve(scope: FastifyInstance, name: EndpointName, endpoint: Endpoint): void {
    const headStart = WITH_HEAD_START.includes(name) && createHeadStart(ctx, endpoint.access);

    async function answerTo(request: FastifyRequest, caller: Caller | undefined): Promise<unknown> {
      const call = {
        ctx,
        headers: request.headers,
        caller,
        params: read(endpoint.params, request.params),
        query: read(endpoint.query, withoutBlanks(request.query), true),
        body: read(endpoint.body, request.body ?? {}, endpoint.form),
        picture: endpoint.upload && pictureOf(request),
      };
      const source = {
        network: networkOf(request.ip),
        parent: caller?.id,
        email: (call.body as { email?: string } | undefined)?.email,
      };
      return ctx.throttle(name, source, () => handlers[name](call));
    }

    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.upload && limits.photoBytes,
      // Before the body is read, so that a stranger cannot make the server hold an upload.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (isOverloaded(ctx, name)) throw busy();
        if (headStart) return;
        const caller = await authorise(ctx, endpoint.access, request.headers.authorization);
        request.setDecorator('caller', caller);
      },
      handler: async (request, reply) => {
        const answer = await (headStart
          ? headStart(request.headers.authorization, (caller) => answerTo(request, caller))
          : answerTo(request, request.getDecorator('caller')));
        if (endpoint.produces) {
          const { status = 200, headers = {}, body } = answer as RawAnswer;
          return reply.code(status).type(endpoint.produces).headers(headers).send(body);
        }
        if (!endpoint.response) return reply.code(204).send();
        if (checkAnswers) checkAnswer(name, endpoint.response, answer);
        return reply.send(answer);
      },
    });
  }

  for (const [name, endpoint] of Object.entries(endpoints) as [EndpointName, Endpoint][]) {
    // A scope each, so that only the endpoints that ask for it accept a form.
    void app.register(async (scope) => {
      if (endpoint.form) await scope.register(formBody);
      // One-click unsubscribing may post a multipart form, which has nothing in it to read.
      if (endpoint.form && !endpoint.body)
        scope.addContentTypeParser('*', (_request, _body, done) => done(null));
      serve(scope, name, endpoint);
    });
  }
}
