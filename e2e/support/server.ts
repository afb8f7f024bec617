import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { CompiledQuery } from 'kysely';
import PostalMime, { type Email } from 'postal-mime';
import { readSettings, startServer } from '../../apps/server/src';
import { webFolder } from '../../scripts/support/web-build';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server with the web build, on a free port and an embedded database of its own. */
export async function startTestServer(settings: Record<string, string>) {
  const dataFolder = await mkdtemp(path.join(tmpdir(), 'hmd-e2e-'));
  const mailFolder = path.join(dataFolder, 'mail');
  let clockAheadMs = 0;
  const server = await startServer(
    readSettings({
      PORT: '0',
      DATA_DIR: dataFolder,
      WEB_DIR: webFolder,
      RATE_LIMITS: 'off',
      LOG_LEVEL: 'error',
      ...settings,
    }),
    { replace: { clock: { now: () => new Date(Date.now() + clockAheadMs) } } },
  );

  async function sql<Row = Record<string, unknown>>(text: string, values: unknown[] = []) {
    return (await server.context.db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
  }

  // Whatever is empty in a new database is filled by parents; the rest is reference data.
  const parentsTables: string[] = [];
  const tables = await sql<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  for (const { name } of tables) {
    if ((await sql(`SELECT 1 FROM ${name} LIMIT 1`)).length === 0) parentsTables.push(name);
  }

  async function readMail(address: string): Promise<Email[]> {
    const names = (await readdir(mailFolder).catch(() => [])).filter((n) => n.endsWith('.eml'));
    const mails = await Promise.all(
      names
        .sort()
        .map(async (name) => PostalMime.parse(await readFile(path.join(mailFolder, name)))),
    );
    return mails.filter((mail) => mail.to?.some((to) => to.address === address));
  }

  return {
    url: server.url,
    sql,
    /** Waits for mail to `address` whose subject matches, and returns the latest. */
    async mailTo(address: string, subject = /./): Promise<Email> {
      const find = async () => (await readMail(address)).findLast((m) => subject.test(m.subject!));
      await expect.poll(find, { message: `mail to ${address} about ${subject}` }).toBeDefined();
      return (await find())!;
    },
    /** Queues a scheduled job as its timer would, and waits until the real worker has run it. */
    async runJob(name: string) {
      const [{ id }] = await sql(
        `INSERT INTO pgboss.job (name, data) VALUES ($1, '{}') RETURNING id`,
        [name],
      );
      const job = () => sql('SELECT state FROM pgboss.job WHERE id = $1', [id]);
      await expect.poll(job, { message: name, timeout: 20_000 }).toEqual([{ state: 'completed' }]);
    },
    /** Moves the server's clock, which runs on from there until the test ends. */
    setClock(time: string) {
      clockAheadMs = Date.parse(time) - Date.now();
    },
    async reset() {
      clockAheadMs = 0;
      await sql(`TRUNCATE ${parentsTables.join(', ')}`);
      for (const name of await readdir(mailFolder).catch(() => [])) {
        await rm(path.join(mailFolder, name), { force: true });
      }
    },
    async stop() {
      await server.stop();
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}
