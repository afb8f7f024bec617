import { sql } from 'kysely';
import { HOUR } from '../../../adapters/clock';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import type { Term } from '../language/terms';
import { countsOf, lookUp, type KnownWords } from './known-words';

// Each instance remembers the commonest words' counts, so that most searches need not look them up.
// They only steer plans: a search that uses them still looks for every spelling that they lack.

const MOST_REMEMBERED = 20_000;
const REMEMBER_FOR = HOUR;

const memories = new WeakMap<Db, KnownWords>();

export async function rememberCommonWords(db: Db): Promise<void> {
  const rows = await db
    .selectFrom('search_words')
    .select(['word', 'titled', 'described', 'aged'])
    .orderBy(sql`titled + described`, 'desc')
    .limit(MOST_REMEMBERED)
    .execute();
  const counts = countsOf(
    rows.map(({ word, titled, described, aged }) => [word, titled, described, aged]),
  );
  memories.set(db, { ...(await lookUp(db, [])), counts, isComplete: false });
}

/** Returns how to stop. */
export function keepCommonWords({ db, log }: Context): () => Promise<void> {
  const remember = (): Promise<void> =>
    rememberCommonWords(db).catch((err: unknown) =>
      log.warn({ err }, 'Words could not be counted'),
    );
  let remembering = remember();
  const timer = setInterval(() => void (remembering = remember()), REMEMBER_FOR).unref();
  return () => {
    clearInterval(timer);
    return remembering;
  };
}

export function commonWords(db: Db, now: Date): KnownWords | undefined {
  const known = memories.get(db);
  if (!known) return undefined;
  const newest = Math.max(known.census.newest, now.getTime());
  return { ...known, census: { ...known.census, newest } };
}

/** Whether every term has a wording that is common, which is enough to plan by. */
export function canPlanBy({ counts }: KnownWords, terms: Term[]): boolean {
  return terms.every((term) =>
    term.some(({ words }) => words.every((word) => word.some((w) => counts.has(w)))),
  );
}
