import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exportApp } from './expo';
import { appFolder, fail, rootFolder } from './run';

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

/** Builds the web app, unless the last finished build came from the same sources. */
export async function ensureWebBuild(): Promise<void> {
  const stamp = path.join(webFolder, '.sources');
  const hash = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  console.log('Building the web app…');
  if (!(await exportApp('web', webFolder))) fail('The web app did not build.');
  writeFileSync(stamp, hash);
}
