import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { startEmbedded } from './embedded';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
  embedded: boolean;
  close: () => Promise<void>;
}

const OLDEST_POSTGRES = 15;

const { TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());
types.setTypeParser(INT8, Number);

async function checkServer(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ major: number }>(`SELECT current_setting('server_version_num')::int / 10000 AS major`)
    .catch((cause: unknown) => {
      const { message, code } = cause as NodeJS.ErrnoException;
      throw new StartupError(`Can't use the database at DATABASE_URL: ${message || String(code)}.`);
    });
  if (rows.some(({ major }) => major < OLDEST_POSTGRES)) {
    throw new StartupError(`DATABASE_URL must be PostgreSQL ${OLDEST_POSTGRES} or newer.`);
  }
}

/** One code path: a `pg` pool, to `DATABASE_URL` or else to the embedded database. */
export async function connect(settings: Settings, log: Logger): Promise<Database> {
  const embedded = settings.DATABASE_URL ? null : await startEmbedded(settings.DATA_DIR);
  const pool = new pg.Pool({
    types,
    // Connections to the embedded database share one session and could mix up their statements.
    ...(embedded
      ? { ...embedded.connection, max: 1, idleTimeoutMillis: 0 }
      : { connectionString: settings.DATABASE_URL, max: 10, connectionTimeoutMillis: 10_000 }),
  });
  // A dropped connection fails its own query. Unheard, the event would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection dropped'));
  await checkServer(pool);

  return {
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    pool,
    embedded: embedded !== null,
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}
