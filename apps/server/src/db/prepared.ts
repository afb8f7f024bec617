import { CompiledQuery, sql, type Compilable, type RawBuilder } from 'kysely';
import { keepStatement, type Handling } from './client';
import type { Db } from './tables';

// For hot queries that take longer to build and plan than to run. They must list their columns:
// Postgres refuses a kept `SELECT *` once a newer instance has added one.

/** Runs SQL that never varies as a named statement. */
export async function runPrepared<Row>(
  db: Db,
  text: string,
  values: unknown[],
  handling?: Handling,
): Promise<Row[]> {
  keepStatement(text, handling);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Stands for a value of this SQL type, which `pick` takes from each call's input. */
export type Param<Input> = <T>(type: string, pick: (input: Input) => T) => RawBuilder<T>;

export type Prepared<Input, Row> = (db: Db, input: Input) => Promise<Row[]>;

/**
 * A query with one text and one plan. Each value sits in a subquery, where the planner cannot see
 * it, so Postgres finds that planning afresh gains nothing and keeps the plan.
 */
export function prepared<Input, Row>(
  build: (param: Param<Input>, db: Db) => RawBuilder<Row> | Compilable<Row>,
  handling?: Handling,
): Prepared<Input, Row> {
  const picks: ((input: Input) => unknown)[] = [];
  let text: string | undefined;

  function compile(db: Db): string {
    const query = build((type, pick) => sql.raw(`(SELECT $${picks.push(pick)}::${type})`), db);
    const compiled = query.compile(db);
    if (compiled.parameters.length > 0) throw new Error('Give every value through `param`');
    return compiled.sql;
  }

  return (db, input) => {
    text ??= compile(db);
    const values = picks.map((pick) => pick(input) ?? null);
    return runPrepared(db, text, values, handling);
  };
}
