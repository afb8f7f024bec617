import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../context';
import { serveSockets } from '../realtime/socket';
import { serveEndpoints } from './endpoints';
import { answerError } from './errors';
import { logCalls } from './observe';
import { servePageAssets } from './page-assets';
import { serveWebApp } from './web-app';

const JSON_BODY_BYTES = 64 * 1024;
const GRACE_MS = 15_000;
const SLOWEST_UPLOAD_MS = 120_000;

function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_, body, done) => done(null, body));
}

/** Calls under way may finish, but a kept-alive connection must not hold up the stop. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', () => {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.server.once('close', () => clearInterval(idle));
  });
}

/** Fastify's own plugin for helmet would parse this policy again for every call. */
function sendSecurityHeaders(app: FastifyInstance, { settings }: Context): void {
  const isHttps = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // Picked photos are blobs, and the HEIC decoder is WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'worker-src': ["'self'", 'blob:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'connect-src': ["'self'", 'blob:', 'data:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

export async function buildApp(ctx: Context, checkAnswers: boolean): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = Fastify({
    loggerInstance,
    // Addresses hold what parents search for, so they stay out of the log.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    requestTimeout: SLOWEST_UPLOAD_MS,
    // The app retries a dropped connection, but would not understand Fastify's own 503.
    return503OnClosing: false,
    bodyLimit: JSON_BODY_BYTES,
    // Only a listed proxy is believed about whom it forwards for.
    trustProxy: ctx.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  logCalls(app, ctx);
  drainOnClose(app);
  parseBodies(app);

  sendSecurityHeaders(app, ctx);
  // Sessions travel in a header, never a cookie, so another origin can borrow nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  await serveSockets(app, ctx);
  serveEndpoints(app, ctx, checkAnswers);
  await servePageAssets(app);
  await serveWebApp(app, ctx.settings.WEB_DIR);
  return app;
}
