import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { SearchKey } from './cursor';
import { asTyped, type PlacedFilters } from './language/parse';
import type { Reading } from './language/read-terms';
import type { Match } from './planning/read-slice';
import { findBeyond, findMatches, type Hunt, type Want } from './planning/sweep';
import { hunchOf, prepare, readingsOf, type Attempt, type Seeker } from './readings';

interface Found {
  matches: Match[];
  /** The closest match outside the radius, when there is none inside. */
  nearest?: Match;
}

export type Ranked = Found & { reading: Reading };

export interface Paging {
  after: SearchKey | undefined;
  wanted: number;
}

/** Undefined if nothing matches anywhere. */
async function findFor(hunt: Hunt, want: Want): Promise<Found | undefined> {
  const matches = await findMatches(hunt, want);
  if (matches.length > 0) return { matches };
  const [nearest] = hunt.search.area ? await findBeyond(hunt, 1) : [];
  return nearest && { matches, nearest };
}

/** A typo's own spelling is dropped only where no visible listing has it, so keeping it changes nothing. */
const keepingTypos = (reading: Reading): Reading => ({
  ...reading,
  corrections: reading.corrections.map((correction) => ({ ...correction, keep: true })),
});

async function firstFound(
  attempts: AsyncIterable<Attempt>,
  find: (attempt: Attempt) => Promise<Found | undefined>,
): Promise<Ranked> {
  for await (const attempt of attempts) {
    const found = await find(attempt);
    if (found) return { ...found, reading: attempt.reading };
  }
  return { reading: asTyped, matches: [] };
}

/** A page of the best reading that finds anything. */
export async function findRanked(
  seeker: Seeker,
  filters: PlacedFilters,
  page: Paging,
): Promise<Ranked> {
  const want = { ...page, newestFirst: filters.sort === 'newest' };
  if (page.after?.reading) {
    const { reading } = page.after;
    return { reading, matches: await findMatches(await prepare(seeker, filters, reading), want) };
  }
  const { db, spare } = seeker;
  const find = ({ hunt }: Attempt): Promise<Found | undefined> => findFor({ ...hunt, db }, want);
  const hunch = spare && hunchOf(seeker, filters);
  if (!hunch) return firstFound(readingsOf(seeker, filters), find);

  // The likeliest reading is searched for while the spare works out the readings.
  const early = find(hunch);
  early.catch(() => undefined);
  // That search takes longer, so its query should leave first.
  await setImmediate();
  return firstFound(readingsOf({ ...seeker, db: spare }, filters), (attempt) =>
    isDeepStrictEqual(keepingTypos(attempt.reading), hunch.reading) ? early : find(attempt),
  );
}
