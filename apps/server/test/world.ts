import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CompiledQuery } from 'kysely';
import PostalMime from 'postal-mime';
import { afterAll, vi } from 'vitest';
import { readSettings, startServer } from '../src';
import type { ServerOptions } from '../src/server';
import { clientFor, signUpParent } from './parents';
import { newStorage } from './storage';

/**
 * The real server on a database of its own, for one test file. Call it at the file's top level; it
 * stops when the file's tests end.
 */
export async function startWorld(
  env: Record<string, string | undefined> = {},
  replace: ServerOptions['replace'] = {},
) {
  let skew = 0;
  const clock = { now: () => new Date(Date.now() + skew) };
  const { DATA_DIR, DATABASE_URL } = env.DATA_DIR ? env : await newStorage();
  const storage = { DATA_DIR, DATABASE_URL };
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMITS: 'off',
    WEB_DIR: 'none',
    ...storage,
    ...env,
  });
  const { url, context, stop } = await startServer(settings, {
    checkAnswers: true,
    replace: { clock, ...replace },
  });
  afterAll(stop);

  const sql = async <Row = Record<string, unknown>>(text: string, ...values: unknown[]) =>
    (await context.db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;

  /** Waits until every job and event caused so far has been dealt with. */
  async function settle() {
    const waiting = `SELECT FROM pgboss.job WHERE state < 'completed' AND start_after <= now()
      AND name NOT LIKE '\\_\\_pgboss%'`;
    await vi.waitUntil(async () => (await sql(waiting)).length === 0, {
      timeout: 20_000,
      interval: 20,
    });
    await context.bus.settled();
  }

  return {
    url,
    context,
    sql,
    settle,
    /** A second instance on the same data. The embedded database allows only one, so there it is this. */
    secondUrl: async () => (DATABASE_URL ? (await startWorld({ ...env, ...storage })).url : url),
    /** The API, signed out. */
    api: clientFor(url),
    parent: (name?: string, district?: string | null) => signUpParent(url, name, district),
    travel: (milliseconds: number) => void (skew += milliseconds),
    media: (mediaPath: string | null) => fetch(`${url}/media/${mediaPath}`),
    hasFile: (mediaPath: string) => existsSync(path.join(settings.DATA_DIR, 'media', mediaPath)),
    /** Everything mailed to an address so far, oldest first. */
    async mailsTo(address: string) {
      await settle();
      const folder = path.join(settings.DATA_DIR, 'mail');
      const files = existsSync(folder) ? readdirSync(folder).sort() : [];
      const mails = await Promise.all(
        files.map((file) => PostalMime.parse(readFileSync(path.join(folder, file)))),
      );
      return mails.filter(({ to }) => to?.[0]?.address === address);
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** What a call was refused with. Fails if it succeeded. */
export const refusal = (call: Promise<unknown>) =>
  call.then(
    () => Promise.reject(new Error('The call succeeded')),
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );
