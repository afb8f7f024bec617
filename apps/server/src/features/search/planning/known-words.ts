import { sql } from 'kysely';
import { preparedSelect } from '../../../db/prepared';
import { only } from '../../../db/statement';
import type { Db } from '../../../db/tables';
import { slipsOf } from '../language/spelling';
import { isPrefix, spellingsIn, type Term } from '../language/terms';

/** A prefix with more completions than this is left as a prefix. */
const MOST_COMPLETIONS = 400;

/** Only estimates: a word may be in a field whose count is 0. */
interface Counts {
  titled: number;
  described: number;
  /** Of the titled, those that have an age. */
  aged: number;
}

/** What the database holds, as far as one search has asked. */
export interface KnownWords {
  counts: Map<string, Counts>;
  /** Whether a missing count means that no live listing has the word, and not just few. */
  isComplete: boolean;
  /** Null where there are too many to list. */
  completions: Map<string, string[] | null>;
  asked: Set<string>;
  census: Census;
}

export interface Census {
  /** How many listings the counts were taken from. */
  counted: number;
  /** How many of those had an age. */
  aged: number;
  listings: number;
  perDay: number;
  newest: number;
}

type CountRow = [word: string, titled: number, described: number, aged: number];

interface Answer {
  counted: number;
  aged: number;
  perDay: number;
  indexed: number;
  newest: string | null;
  rows: CountRow[];
}

const TYPICAL_DAYS_LISTED = 30;

function censusOf({ counted, aged, perDay, indexed, newest }: Answer): Census {
  const listings = Math.max(counted, indexed, 1);
  return {
    counted: counted || listings,
    aged,
    listings,
    perDay: perDay || listings / TYPICAL_DAYS_LISTED,
    newest: newest ? Date.parse(newest) : 0,
  };
}

export function countsOf(rows: CountRow[], known?: KnownWords): KnownWords['counts'] {
  const counts = new Map(known?.counts);
  for (const [word, titled, described, aged] of rows) counts.set(word, { titled, described, aged });
  return counts;
}

/** All that a search needs before it chooses a plan, in one row. */
const readWords = preparedSelect<Record<'words' | 'prefixes' | 'slips', string[]>, Answer>(
  (param) => sql`
    SELECT listings AS counted, aged, per_day AS "perDay",
      (SELECT reltuples FROM pg_class WHERE oid = 'items_by_time'::regclass) AS indexed,
      (SELECT max(created_at) FROM items WHERE status IN ('available', 'reserved')) AS newest,
      to_json(ARRAY(
        SELECT json_build_array(word, titled, described, aged) FROM (
          SELECT word, titled, described, aged FROM search_words
          WHERE word = ANY (${param('text[]', ({ words }) => words)})
          UNION ALL
          SELECT word, titled, described, aged FROM search_words
          WHERE word_slips(word) && ${param('text[]', ({ slips }) => slips)}
          UNION ALL
          SELECT completion.* FROM unnest(${param('text[]', ({ prefixes }) => prefixes)}) AS prefix, LATERAL (
            SELECT word, titled, described, aged FROM search_words
            WHERE word >= prefix AND word < prefix || chr(65535)
            ORDER BY word LIMIT ${sql.lit(MOST_COMPLETIONS)}
          ) AS completion
        ) AS found
      )) AS rows
    FROM search_census LIMIT 1`,
);

/** Looks up these terms' words, and those one slip from a `doubtful` word, adding to `known`. */
export async function lookUp(
  db: Db,
  terms: Term[],
  { doubtful = [], known }: { doubtful?: string[]; known?: KnownWords } = {},
): Promise<KnownWords> {
  const spellings = spellingsIn(terms).filter((spelling) => !known?.asked.has(spelling));
  if (known && spellings.length + doubtful.length === 0) return known;

  const prefixes = spellings.filter(isPrefix).map((prefix) => prefix.slice(0, -1));
  const slips = doubtful.flatMap(slipsOf);
  const answer = only(await readWords(db, { words: spellings, prefixes, slips }));

  const counts = countsOf(answer.rows, known);
  const completions = new Map(known?.completions);
  for (const prefix of prefixes) {
    const words = answer.rows.map(([word]) => word).filter((word) => word.startsWith(prefix));
    completions.set(`${prefix}*`, words.length < MOST_COMPLETIONS ? [...new Set(words)] : null);
  }
  const asked = new Set([...(known?.asked ?? []), ...spellings]);
  return { counts, isComplete: true, completions, asked, census: censusOf(answer) };
}

/**
 * Recounts the words. A word that no listing holds is first retired and dropped only by a later
 * refresh, since a listing that this one cannot see yet may be relying on its row.
 */
export async function refreshSearchWords(db: Db): Promise<void> {
  await sql`
    WITH live AS NOT MATERIALIZED (SELECT * FROM items WHERE status IN ('available', 'reserved')),
    held AS (
      SELECT lexeme COLLATE "C" AS word,
        count(*) FILTER (WHERE weights[1] = 'A') AS titled,
        count(*) FILTER (WHERE weights[1] <> 'A') AS described,
        count(age_from) FILTER (WHERE weights[1] = 'A') AS aged
      FROM live, unnest(live.words) GROUP BY 1
    ),
    removed AS (DELETE FROM search_words RETURNING *),
    unheld AS (
      SELECT word, max(coalesce(retired_at, now())) AS retired_at FROM removed
      WHERE NOT EXISTS (SELECT FROM held WHERE word = removed.word) GROUP BY 1
    ),
    census AS (
      UPDATE search_census SET (listings, aged, per_day) = (
        SELECT count(*), count(age_from), count(*) FILTER (WHERE created_at > now() - interval '7 days') / 7.0
        FROM live
      )
    )
    INSERT INTO search_words
    SELECT word, titled, described, aged, NULL FROM held
    UNION ALL
    SELECT word, 0, 0, 0, retired_at FROM unheld WHERE retired_at > now() - interval '12 hours'
  `.execute(db);
  await sql`VACUUM ANALYZE search_words`.execute(db);
}
