import { cpSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { inject } from 'vitest';
import { administer, withDatabase } from './database';

export const onPostgres = inject('postgresUrl') !== null;

export const newFolder = () => mkdtempSync(path.join(inject('scratch'), 'data-'));

/** Settings for a data folder and a database that nobody else uses. */
export async function newStorage({ migrated = true } = {}) {
  const DATA_DIR = newFolder();
  const url = inject('postgresUrl');
  if (!url) {
    if (migrated) cpSync(path.join(inject('scratch'), 'migrated'), DATA_DIR, { recursive: true });
    return { DATA_DIR };
  }
  const name = path.basename(DATA_DIR);
  await administer(url, `CREATE DATABASE "${name}" ${migrated ? 'TEMPLATE migrated' : ''}`);
  return { DATA_DIR, DATABASE_URL: withDatabase(url, name) };
}
