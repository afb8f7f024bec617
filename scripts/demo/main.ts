import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readSettings, startServer } from '../../apps/server/src';
import { fail } from '../support/run';
import { ensureWebBuild } from '../support/web-build';
import { emailOf, password } from './parents';
import { seed } from './seed';

// `.env` has not been read yet, so only a folder named for this very command is used.
const folder = path.resolve(process.env.DATA_DIR ?? '.data/demo');
const MARKER = '.demo';
const DRAFT_PREFIX = `${folder}.unfinished-`;

/** Seeds a folder alongside and then renames it, so an interrupted run leaves no half demo. */
async function createDemo(): Promise<void> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    fail(`${folder} holds other data. Give the demo an empty DATA_DIR, or none.`);
  }
  console.log('Moving the neighbours in…');
  await mkdir(path.dirname(folder), { recursive: true });
  const draft = await mkdtemp(DRAFT_PREFIX);
  const server = await startServer(
    readSettings({ DATA_DIR: draft, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' }),
  );
  await seed(server).finally(() => server.stop());
  await writeFile(path.join(draft, MARKER), '');
  await rm(folder, { recursive: true, force: true });
  await rename(draft, folder);

  const parent = path.dirname(folder);
  for (const name of await readdir(parent)) {
    const other = path.join(parent, name);
    if (other.startsWith(DRAFT_PREFIX)) await rm(other, { recursive: true });
  }
}

await ensureWebBuild();
if (!existsSync(path.join(folder, MARKER))) await createDemo();

console.log(`
Sign in as ${emailOf('Priya')}, and in a private window as ${emailOf('Sam')}.
The password for both is ${password}
To start afresh, delete ${folder}
`);

// The demo never touches a real database or service, whatever `.env` says.
const outside = [
  'DATABASE_URL',
  'SMTP_URL',
  'RECALLS_URL',
  'EXPO_PUSH',
  'FACEBOOK_APP_ID',
  'FACEBOOK_APP_SECRET',
  'S3_BUCKET',
  'S3_ENDPOINT',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];
for (const name of outside) process.env[name] = '';
process.env.DATA_DIR = folder;
await import('../../apps/server/src/main');
