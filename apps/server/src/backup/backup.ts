import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { thumbnailPath } from '@hand-me-down/contract';
import pLimit from 'p-limit';
import pg from 'pg';
import { createMediaStore } from '../adapters/choose-media-store';
import { diskMediaStore, type MediaStore } from '../adapters/media-store';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';

const DUMP = 'database.dump';
const ATTEMPTS = 5;
const copying = pLimit(8);

const photosIn = (folder: string): MediaStore => diskMediaStore(path.join(folder, 'media'));

function serverUrl({ DATABASE_URL }: Settings): string {
  if (DATABASE_URL) return DATABASE_URL;
  throw new StartupError(
    'This needs DATABASE_URL. With the embedded database, stop the server and copy DATA_DIR.',
  );
}

async function connected<T>(url: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client(url);
  await client.connect();
  return work(client).finally(() => client.end());
}

/** The password goes in the environment, since anyone on the machine can read a command line. */
async function runTool(tool: 'pg_dump' | 'pg_restore', url: string, args: string[]): Promise<void> {
  const address = new URL(url);
  const env = {
    ...process.env,
    ...(address.password && { PGPASSWORD: decodeURIComponent(address.password) }),
  };
  address.password = '';
  const common = ['--no-owner', '--no-privileges', `--dbname=${address.href}`];
  await promisify(execFile)(tool, [...common, ...args], { env }).catch((failure: unknown) => {
    const { code, stderr } = failure as { code: unknown; stderr: string };
    throw new StartupError(code === 'ENOENT' ? `Install PostgreSQL's ${tool}.` : stderr.trim());
  });
}

/** Every file that the database's rows need. Uploads not yet published are left for apps to repeat. */
async function neededFiles(client: pg.Client): Promise<string[]> {
  const photos = await client.query<{ path: string }>(
    `SELECT path FROM photos WHERE state = 'attached'`,
  );
  const copies = await client.query<{ path: string }>(
    'SELECT unnest(photo_paths) AS path FROM reports',
  );
  return [
    ...photos.rows.flatMap((row) => [row.path, thumbnailPath(row.path)]),
    ...copies.rows.map((row) => row.path),
  ];
}

/** Tries them all, and returns those that could not be read. */
async function copyFiles(files: string[], from: MediaStore, to: MediaStore): Promise<string[]> {
  const unread: string[] = [];
  await copying.map(files, async (file) => {
    const bytes = await from.get(file).catch(() => undefined);
    if (bytes) await to.put(file, bytes);
    else unread.push(file);
  });
  return unread;
}

/**
 * Runs beside a live service. Photos and rows come from one snapshot; if a photo is deleted while it
 * is being copied, a new snapshot is taken, and only what is new in that is copied.
 */
export async function backUp(settings: Settings, folder: string): Promise<number> {
  const url = serverUrl(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty.`);
  const [live, copy] = [await createMediaStore(settings), photosIn(folder)];

  return connected(url, async (client) => {
    let copied = new Set<string>();
    for (let attempt = 1; ; attempt++) {
      await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
      const needed = new Set(await neededFiles(client));
      await copying.map(
        [...copied].filter((file) => !needed.has(file)),
        copy.remove,
      );
      const unread = await copyFiles(
        [...needed].filter((file) => !copied.has(file)),
        live,
        copy,
      );
      if (unread.length === 0 || attempt === ATTEMPTS) {
        const { rows } = await client.query<{ id: string }>('SELECT pg_export_snapshot() AS id');
        const unfinished = path.join(folder, `${DUMP}.part`);
        await runTool('pg_dump', url, [
          '--format=custom',
          `--snapshot=${String(rows[0]?.id)}`,
          `--file=${unfinished}`,
        ]);
        await rename(unfinished, path.join(folder, DUMP));
        if (unread.length === 0) return needed.size;
        throw new StartupError(
          `The backup was made, but lacks ${unread.length} files that can't be read, such as ${String(unread[0])}.`,
        );
      }
      await client.query('ROLLBACK');
      unread.forEach((file) => needed.delete(file));
      copied = needed;
    }
  });
}

/** Only into an empty database, so that it can never overwrite anything. */
export async function restore(settings: Settings, folder: string): Promise<number> {
  const url = serverUrl(settings);
  const dump = path.join(folder, DUMP);
  if (!existsSync(dump))
    throw new StartupError(`${folder} is not a finished backup: it has no ${DUMP}.`);

  return connected(url, async (client) => {
    const tables = await client.query(`SELECT FROM pg_tables WHERE schemaname = 'public'`);
    if (tables.rowCount) throw new StartupError('The database at DATABASE_URL is not empty.');

    // Photos first, so that no row is ever without its file and a failure can simply be retried.
    const media = path.join(folder, 'media');
    const found = existsSync(media) ? await readdir(media, { recursive: true }) : [];
    const files = found.filter((file) => file.endsWith('.jpg'));
    const [unread] = await copyFiles(files, photosIn(folder), await createMediaStore(settings));
    if (unread) throw new StartupError(`${unread} can't be read from the backup.`);

    await runTool('pg_restore', url, ['--single-transaction', dump]);
    await client.query(`
      UPDATE photos SET state = 'removed' WHERE state = 'unattached';
      SELECT moderation_internal.set_up_role();
      ANALYZE;
    `);
    return files.length;
  });
}
