import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import { STYLESHEET_PATH } from './page';

const { resolve } = createRequire(import.meta.url);

const assets = [
  { url: STYLESHEET_PATH, type: 'text/css', file: resolve('./page.css') },
  {
    url: '/pages/nunito.woff2',
    type: 'font/woff2',
    file: resolve('@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2'),
  },
];

/** The server's own pages need these even where there is no web build. */
export async function servePageAssets(app: FastifyInstance): Promise<void> {
  for (const { url, type, file } of assets) {
    const bytes = await readFile(file);
    app.get(url, (_, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=3600').send(bytes),
    );
  }
}
