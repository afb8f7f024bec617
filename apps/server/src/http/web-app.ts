import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { endpoints, Refusal, type Endpoint } from '@hand-me-down/contract';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';

const firstSegment = (url: string): string | undefined => url.split(/[/?]/)[1];

const apiSegments = new Set(
  Object.values<Endpoint>(endpoints).map((endpoint) => firstSegment(endpoint.path)),
);

/** Expo names these files by their content, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build where there is one, with its page at each of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  const isBuilt = existsSync(path.join(webDir, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: webDir,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, file) => {
        const forever = HASHED_FILE.test(file.replace(/\.(br|gz)$/, ''));
        reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler(({ method, url }, reply) => {
    const namesFile = /^[^?]*\.\w+(\?|$)/.test(url);
    const isPage = ['GET', 'HEAD'].includes(method) && !namesFile;
    if (isBuilt && isPage && !apiSegments.has(firstSegment(url))) {
      return reply.sendFile('index.html');
    }
    throw new Refusal('not_found', 'There is nothing at this address');
  });
}
