import { hash } from 'node:crypto';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

// For the few queries that take longer to plan than to run.

const names = new Map<string, string>();

/** Runs `prepared` queries as named statements. The embedded database has to do without. */
export class PreparingClient extends pg.Client {
  override query = ((text: string, ...rest: unknown[]) => {
    const name = names.get(text);
    const plain = pg.Client.prototype.query.bind(this) as (...given: unknown[]) => unknown;
    return plain(name ? { name, text } : text, ...rest);
  }) as pg.Client['query'];
}

/** Stands for a value of this SQL type, which `pick` takes from each call's input. */
export type Param<Input> = (type: string, pick: (input: Input) => unknown) => RawBuilder<unknown>;

/**
 * A query with one text and one plan. Each value sits in a subquery, where the planner cannot see
 * it, so Postgres finds that planning afresh gains nothing and keeps the plan.
 */
export function prepared<Input, Row>(
  build: (param: Param<Input>) => RawBuilder<Row>,
): (db: Db, input: Input) => Promise<Row[]> {
  const picks: ((input: Input) => unknown)[] = [];
  const query = build((type, pick) => sql.raw(`(SELECT $${picks.push(pick)}::${type})`));
  let text: string | undefined;

  return async (db, input) => {
    if (text === undefined) {
      text = query.compile(db).sql;
      names.set(text, hash('sha1', text));
    }
    const values = picks.map((pick) => pick(input) ?? null);
    return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
  };
}
