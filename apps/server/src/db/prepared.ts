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

type Build<Input, Row> = (param: Param<Input>, db: Db) => RawBuilder<Row> | Compilable<Row>;

/** Keeps values out of the planner's sight, so that it finds nothing to gain by planning afresh. */
interface Screen {
  /** What stands in the query for a value, such as `$1::uuid`. */
  hide: (value: string, number: number) => string;
  finish: (query: string, values: string[]) => string;
}

function preparedBehind<Input, Row>(
  { hide, finish }: Screen,
  build: Build<Input, Row>,
  handling?: Handling,
): Prepared<Input, Row> {
  const params: { value: string; pick: (input: Input) => unknown }[] = [];
  let text: string | undefined;

  const param: Param<Input> = (type, pick) => {
    const value = `$${params.length + 1}::${type}`;
    return sql.raw(hide(value, params.push({ value, pick })));
  };

  function compile(db: Db): string {
    const compiled = build(param, db).compile(db);
    if (compiled.parameters.length > 0) throw new Error('Give every value through `param`');
    return finish(
      compiled.sql,
      params.map(({ value }) => value),
    );
  }

  return (db, input) => {
    text ??= compile(db);
    const values = params.map(({ pick }) => pick(input) ?? null);
    return runPrepared(db, text, values, handling);
  };
}

const inSubqueries: Screen = { hide: (value) => `(SELECT ${value})`, finish: (query) => query };

const inOneRow: Screen = {
  hide: (_, number) => `given.value${number}`,
  finish: (query, values) => `
    SELECT found.*
    FROM (SELECT ${values.map((value, n) => `${value} AS value${n + 1}`).join()} OFFSET 0) AS given,
      LATERAL (${query}) AS found`,
};

/** A query with one text and one plan. */
export function prepared<Input, Row>(
  build: Build<Input, Row>,
  handling?: Handling,
): Prepared<Input, Row> {
  return preparedBehind(inSubqueries, build, handling);
}

/** The same for a SELECT with a LIMIT. It starts sooner, where values are used dozens of times. */
export function preparedSelect<Input, Row>(build: Build<Input, Row>): Prepared<Input, Row> {
  return preparedBehind(inOneRow, build);
}
