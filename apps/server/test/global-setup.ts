import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { readSettings, startServer } from '../src';
import { administer, withDatabase } from './database';
import { findPostgres, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Null when the tests run on the embedded database. */
    postgresUrl: string | null;
    /** Holds each test server's data folder, and the embedded database's template. */
    scratch: string;
  }
}

/** Migrates one template database, which each test server then copies. */
export default async function setUp({ provide }: TestProject) {
  const kind = process.env.TEST_DATABASE ?? (findPostgres() ? 'postgres' : 'embedded');
  const postgres = kind === 'postgres' ? await startPostgres() : null;
  const scratch = mkdtempSync(path.join(tmpdir(), 'hand-me-down-test-'));
  console.log(`Server tests run on ${postgres ? 'PostgreSQL' : 'the embedded database'}.`);

  if (postgres) await administer(postgres.url, 'CREATE DATABASE migrated');
  const server = await startServer(
    readSettings({
      PORT: '0',
      LOG_LEVEL: 'error',
      DATA_DIR: path.join(scratch, 'migrated'),
      DATABASE_URL: postgres ? withDatabase(postgres.url, 'migrated') : undefined,
    }),
  );
  await server.stop();

  provide('postgresUrl', postgres?.url ?? null);
  provide('scratch', scratch);
  return async () => {
    await postgres?.stop();
    rmSync(scratch, { recursive: true, force: true });
  };
}
