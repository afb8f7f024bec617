import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { serveSockets } from '../realtime/socket';
import { serveEndpoints } from './endpoints';
import { answerError } from './errors';
import { servePageAssets } from './page-assets';
import { serveWebApp } from './web-app';

const JSON_BODY_BYTES = 64 * 1024;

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

export async function buildApp(ctx: Context, checkAnswers: boolean): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = Fastify({
    loggerInstance,
    // Addresses hold what parents search for, so they stay out of the log.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_BYTES,
    // Only a listed proxy is believed about whom it forwards for.
    trustProxy: ctx.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  parseBodies(app);

  const isHttps = ctx.settings.PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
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
  // Sessions travel in a header, never a cookie, so another origin can borrow nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  await serveSockets(app, ctx);
  serveEndpoints(app, ctx, checkAnswers);
  await servePageAssets(app);
  await serveWebApp(app, ctx.settings.WEB_DIR);
  return app;
}
