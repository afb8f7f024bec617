import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { exportApp } from './expo';
import { appFolder, fail, rootFolder } from './run';
import { writeServiceWorker } from './service-worker';

export const webFolder = path.join(appFolder, 'dist');

const sources = [
  'apps/mobile/app.json',
  'apps/mobile/assets',
  'apps/mobile/public',
  'apps/mobile/src',
  'packages/contract/src',
  'package-lock.json',
  'scripts/support',
];

function filesIn(source: string): string[] {
  if (!existsSync(source)) return [];
  if (statSync(source).isFile()) return [source];
  return readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = sources.flatMap((source) => filesIn(path.join(rootFolder, source)));
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
    hash.update(path.relative(rootFolder, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The server sends a `.br` file in place of its original to a browser that takes it. */
function compressLargeFiles(): void {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesIn(webFolder).filter((name) => /\.(js|ttf)$/.test(name))) {
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file), { params }));
  }
}

/** Builds the web app, unless the last finished build came from the same sources. */
export async function ensureWebBuild(): Promise<void> {
  const stamp = path.join(webFolder, '.sources');
  const hash = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  console.log('Building the web app…');
  if (!(await exportApp('web', webFolder))) fail('The web app did not build.');
  await writeServiceWorker(webFolder);
  compressLargeFiles();
  writeFileSync(stamp, hash);
}
