import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Param } from '../../db/prepared';
import type { SqlTime } from '../../db/statement';
import type { ParsedSearch } from './language/parse';
import { centimetresFrom, CENTIMETRES_PER_MILE } from './planning/geography';

type Part = Exclude<keyof ParsedSearch, 'terms'>;

/** Reads one value of a parsed search, as the SQL type named. */
type Read = (type: string, ...path: [keyof ParsedSearch, string?]) => RawBuilder<unknown>;

/** The contract's `agesOverlap`: two sizes that only touch do not overlap. */
function overlaps(read: Read, part: 'age' | 'typed_age'): RawBuilder<unknown> {
  const [from, to] = [read('int', part, 'from'), read('int', part, 'to')];
  return sql`least(items.age_to, ${to}) - greatest(items.age_from, ${from}) >= (
    ${to} > ${from} AND ${to} % 12 <> 11 AND items.age_to > items.age_from AND items.age_to % 12 <> 11
  )::int`;
}

/** The cheapest to test come first. */
const rules: Record<Part, (read: Read, now: () => RawBuilder<unknown>) => RawBuilder<unknown>> = {
  category_id: (read) => sql`items.category_id = ${read('text', 'category_id')}`,
  shoe_size: (read) => sql`items.shoe_size = ${read('real', 'shoe_size')}`,
  worst_condition: (read) => sql`items.condition <= ${read('item_condition', 'worst_condition')}`,
  can_drop_off: () => sql`items.can_drop_off`,
  within_hours: (read, now) =>
    sql`items.created_at >= ${now()}::timestamptz - make_interval(hours => ${read('int', 'within_hours')})`,
  under: (read) => sql`coalesce(items.age_from, 0) < ${read('int', 'under')}`,
  age: (read) => sql`items.age_from IS NOT NULL AND ${overlaps(read, 'age')}`,
  area: (read) => sql`
    ${centimetresFrom(read('float8', 'area', 'lat'), read('float8', 'area', 'lng'))}
    <= ${read('float8', 'area', 'miles')} * ${sql.lit(CENTIMETRES_PER_MILE)}`,
  typed_age: (read) => sql`CASE WHEN items.age_from IS NULL
    THEN items.words @@ ${read('tsquery', 'typed_age', 'words')}
    ELSE ${overlaps(read, 'typed_age')} END`,
  words: (read) => sql`items.words @@ ${read('tsquery', 'words')}`,
  unwanted: (read) => sql`NOT items.words @@ ${read('tsquery', 'unwanted')}`,
};

const parts = Object.keys(rules) as Part[];

const allOf = (conditions: RawBuilder<unknown>[]): RawBuilder<SqlBool> =>
  sql`(${sql.join([sql`true`, ...conditions], sql` AND `)})`;

function valueAt(search: ParsedSearch, part: keyof ParsedSearch, field?: string): unknown {
  return field ? (search[part] as Record<string, unknown> | undefined)?.[field] : search[part];
}

/** Whether the row named `items` matches a search. Who may see it is `discoverable`'s question. */
export function matchesSearch(search: ParsedSearch, now: Date): RawBuilder<SqlBool> {
  const read: Read = (type, ...path) => sql`${valueAt(search, ...path)}::${sql.raw(type)}`;
  const given = parts.filter((part) => search[part] !== undefined);
  return allOf(given.map((part) => rules[part](read, () => sql`${now}`)));
}

/** The same rules for a search kept in a jsonb column, so one listing can be tried against many. */
export function matchesStoredSearch(
  search: Expression<unknown>,
  now: SqlTime,
): RawBuilder<SqlBool> {
  const read: Read = (type, ...path) =>
    sql`(${search} #>> ${sql.lit(`{${path.join()}}`)})::${sql.raw(type)}`;
  return allOf(
    parts.map(
      (part) => sql`(NOT ${search} ? ${sql.lit(part)} OR ${rules[part](read, () => sql`${now}`)})`,
    ),
  );
}

/** Most searches have only these parts. A statement starts sooner without the others. */
const usualParts: Part[] = ['words', 'category_id', 'typed_age'];

export function isUsual(search: ParsedSearch): boolean {
  return parts.every((part) => search[part] === undefined || usualParts.includes(part));
}

/** And for a prepared query, whose text must be the same for every search, or every `usual` one. */
export function matchesSearchParam<Input extends { search: ParsedSearch; now: Date }>(
  param: Param<Input>,
  usual: boolean,
): RawBuilder<SqlBool> {
  const read: Read = (type, ...path) => param(type, ({ search }) => valueAt(search, ...path));
  const lacks = (part: Part): RawBuilder<unknown> =>
    param('bool', ({ search }) => search[part] === undefined);
  const now = (): RawBuilder<unknown> => param('timestamptz', (input) => input.now);
  const possible = usual ? usualParts : parts;
  return allOf(possible.map((part) => sql`(${lacks(part)} OR ${rules[part](read, now)})`));
}
