import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The scripts that the page loads before its first screen, relative to `webFolder`. */
export function firstScripts(webFolder: string): string[] {
  const page = readFileSync(path.join(webFolder, 'index.html'), 'utf8');
  return page.match(/(?<=<script src="\/)[^"]+/g) ?? [];
}

/** A weak signal or a failing server counts as offline. Its source is copied into the worker. */
const giveUpQuickly = {
  requestWillFetch: ({ request }: { request: Request }): Promise<Request> =>
    Promise.resolve(new Request(request, { signal: AbortSignal.timeout(3000) })),
  fetchDidSucceed: ({ response }: { response: Response }): Promise<Response> =>
    response.status < 500 ? Promise.resolve(response) : Promise.reject(new Error('Server failed')),
};

/**
 * Lets the app open offline. The worker keeps only the build's own files: API calls pass it by,
 * and pictures are left to the browser's cache, which obeys their headers.
 */
export async function writeServiceWorker(webFolder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(webFolder, 'sw.js'),
    globDirectory: webFolder,
    globPatterns: ['**/*.{html,css,ttf,svg,png,ico,webmanifest}', ...firstScripts(webFolder)],
    // The default would skip the fonts, which Expo exports under assets/**/node_modules.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    clientsClaim: true,
    // Pages come from the network while there is one, so a new build shows on the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' &&
          // The server's own pages are not the app's, so its shell cannot stand in for them.
          !/^\/(auth|media|share|pages|terms|privacy|delete-account|unsubscribe)(\/|$)/.test(
            url.pathname,
          ),
        handler: 'NetworkOnly',
        options: { plugins: [giveUpQuickly], precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
