import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../db/tables';
import type { SearchKey } from './cursor';
import { asTyped, type PlacedFilters } from './language/parse';
import type { Reading } from './language/read-terms';
import type { Match } from './planning/read-slice';
import { findBeyond, findMatches, type Want } from './planning/sweep';
import { hunchOf, prepare, readingsOf, type Attempt, type Seeker } from './readings';

export interface Ranked {
  matches: Match[];
  reading: Reading;
  /** The closest match outside the radius, when there is none inside. */
  nearest?: Match;
}

export interface Paging {
  after: SearchKey | undefined;
  wanted: number;
}

/** Undefined if this reading finds nothing anywhere. */
async function findAs({ reading, hunt }: Attempt, want: Want): Promise<Ranked | undefined> {
  const matches = await findMatches(hunt, want);
  if (matches.length > 0) return { reading, matches };
  const [nearest] = hunt.search.area ? await findBeyond(hunt, 1) : [];
  return nearest && { reading, matches, nearest };
}

async function firstReading(seeker: Seeker, filters: PlacedFilters): Promise<Reading | undefined> {
  for await (const { reading } of readingsOf(seeker, filters)) return reading;
  return undefined;
}

/** A typo's own spelling is dropped only where no listing has it, so keeping it changes nothing. */
const keepingTypos = (reading: Reading): Reading => ({
  ...reading,
  corrections: reading.corrections.map((correction) => ({ ...correction, keep: true })),
});

/** Searches for what was most likely meant, while `spare` finds out. Undefined if the two differ. */
async function findOnHunch(
  seeker: Seeker,
  filters: PlacedFilters,
  want: Want,
  spare: Db,
): Promise<Ranked | undefined> {
  const hunch = hunchOf(seeker, filters);
  if (!hunch) return undefined;
  const [found, reading] = await Promise.all([
    findAs(hunch, want),
    // The search takes longer, so its query should leave first.
    setImmediate().then(() => firstReading({ ...seeker, db: spare }, filters)),
  ]);
  const wasRight = found && reading && isDeepStrictEqual(keepingTypos(reading), hunch.reading);
  return wasRight ? { ...found, reading } : undefined;
}

/** A page of the best reading that finds anything. `spare` must not wait for the seeker's connection. */
export async function findRanked(
  seeker: Seeker,
  filters: PlacedFilters,
  page: Paging,
  spare?: Db,
): Promise<Ranked> {
  const want = { ...page, newestFirst: filters.sort === 'newest' };
  if (page.after?.reading) {
    const { reading } = page.after;
    return { reading, matches: await findMatches(await prepare(seeker, filters, reading), want) };
  }
  const guessed = spare && (await findOnHunch(seeker, filters, want, spare));
  if (guessed) return guessed;
  for await (const attempt of readingsOf(seeker, filters)) {
    const found = await findAs(attempt, want);
    if (found) return found;
  }
  return { reading: asTyped, matches: [] };
}
