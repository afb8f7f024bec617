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
import { parseSearch, vocabularyVersion, type PlacedFilters } from '../search';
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
    bounds: parseSearch({ ...alert.filters, ...wordlessAndAgeless }),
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

    const ids = stale.map(({ id }) => id);
    await tx.db.deleteFrom('alert_keys').where('alert_id', 'in', ids).execute();
    await insertKeys(tx.db, stale);
    await tx.db
      .updateTable('alerts')
      .set({ vocabulary: vocabularyVersion })
      .where('id', 'in', ids)
      .execute();
    await tx.enqueue('refile-alerts', {});
  });
}
