import {
  filteredAge,
  grownAge,
  monthsBetween,
  withAge,
  type SearchFilters,
} from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { transact } from '../../db/command';
import type { Db, Row } from '../../db/tables';
import {
  parseSearch,
  vocabularyVersion,
  wordsOfAnyReading,
  type ParsedSearch,
  type PlacedFilters,
} from '../search';
import { keysOf } from './keys';

export type NewAlert = Omit<Row<'alerts'>, 'bounds' | 'vocabulary'>;

/** The search that an alert stands for today. */
export function searchOf(
  { filters, grows, created_at }: Pick<NewAlert, 'filters' | 'grows' | 'created_at'>,
  now: Date,
): PlacedFilters {
  const age = grows && filteredAge(filters);
  return age ? withAge(filters, grownAge(age, monthsBetween(new Date(created_at), now))) : filters;
}

const wordlessAndAgeless: SearchFilters = {
  query: undefined,
  age_from: undefined,
  age_to: undefined,
};

function boundsOf(filters: PlacedFilters): ParsedSearch {
  return {
    ...parseSearch({ ...filters, ...wordlessAndAgeless }),
    words: wordsOfAnyReading(filters),
  };
}

async function insertKeys(db: Db, alerts: NewAlert[]): Promise<void> {
  await sql`
    INSERT INTO alert_keys
    SELECT * FROM json_populate_recordset(NULL::alert_keys, ${JSON.stringify(alerts.flatMap(keysOf))})
  `.execute(db);
}

/** Refuses a search that `GET /items/search` would refuse. */
export async function insertAlerts(db: Db, alerts: NewAlert[]): Promise<void> {
  const rows = alerts.map((alert) => ({
    ...alert,
    bounds: boundsOf(alert.filters),
    vocabulary: vocabularyVersion,
  }));
  await db.insertInto('alerts').values(rows).execute();
  await insertKeys(db, alerts);
}

const BATCH = 200;

/** Files a batch of alerts again after the vocabulary has changed, and queues the next. */
export function refileAlerts(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const stale = await tx.db
      .selectFrom('alerts')
      .selectAll()
      // Two ranges, because an index cannot answer "not equal".
      .where((eb) =>
        eb.or([eb('vocabulary', '<', vocabularyVersion), eb('vocabulary', '>', vocabularyVersion)]),
      )
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    if (stale.length === 0) return;

    await tx.db
      .deleteFrom('alerts')
      .where(
        'id',
        'in',
        stale.map(({ id }) => id),
      )
      .execute();
    await insertAlerts(tx.db, stale);
    await tx.enqueue('refile-alerts', {});
  });
}
