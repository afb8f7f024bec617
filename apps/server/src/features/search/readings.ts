import type { Db } from '../../db/tables';
import {
  asTyped,
  parseSearch,
  splitQuery,
  type ParsedSearch,
  type PlacedFilters,
} from './language/parse';
import {
  chunksOf,
  completionsOf,
  isInVocabulary,
  type Correction,
  type Reading,
} from './language/read-terms';
import { isRealWord, mayBeTypo, spellingsLike } from './language/spelling';
import { anyOf, type Term } from './language/terms';
import { inflections, splitWords } from './language/words';
import { canPlanBy } from './planning/common-words';
import { filterTerms } from './planning/estimate';
import { lookUp, type KnownWords } from './planning/known-words';
import { findBeyond, type Hunt } from './planning/sweep';

// What a parent meant depends on what is listed, and only on listings that they may see.

export type Seeker = Pick<Hunt, 'db' | 'now' | 'viewerId' | 'from'> & {
  common?: KnownWords;
  /** A pool that can answer while `db` is busy. */
  spare?: Db;
};

export interface Attempt {
  reading: Reading;
  hunt: Hunt;
}

export const MOST_CORRECTIONS = 3;
const GUESSES_PER_TYPO = 3;
/** One listing may be misspelt. Two make a word, unless the likely word is this much commoner. */
const OUTNUMBERED = 20;

/** `known` is what this search has looked up so far. */
export async function prepare(
  seeker: Seeker,
  filters: PlacedFilters,
  reading: Reading,
  known?: KnownWords,
): Promise<Hunt> {
  const search = parseSearch(filters, reading);
  const terms = termsToPlan(search);
  const { common } = seeker;
  const isPlain = common && !reading.unfinished && canPlanBy(common, terms);
  return { ...seeker, search, known: isPlain ? common : await lookUp(seeker.db, terms, { known }) };
}

const termsToPlan = (search: ParsedSearch): Term[] => [...search.terms, ...filterTerms(search)];

/** Afresh, and with the words close to each typo, since what is listed decides how to read them. */
async function survey(seeker: Seeker, filters: PlacedFilters, doubts: Doubts): Promise<Hunt> {
  const search = parseSearch(filters, { corrections: [], unfinished: doubts.last !== undefined });
  const known = await lookUp(seeker.db, termsToPlan(search), { doubtful: doubts.typos });
  return { ...seeker, search, known };
}

/** How many visible listings hold a word, counting no further than `most`. */
async function holders(hunt: Hunt, word: string, most: number): Promise<number> {
  return (await findBeyond({ ...hunt, search: { terms: [[anyOf(inflections(word))]] } }, most))
    .length;
}

function listingsByWord({ counts }: KnownWords): Map<string, number> {
  return new Map([...counts].map(([word, { titled, described }]) => [word, titled + described]));
}

async function isUnfinished(hunt: Hunt, word: string): Promise<boolean> {
  const whole = inflections(word);
  const listed = hunt.known.completions.get(`${word}*`);
  const joined = hunt.known.completions.size > 1 && !hunt.known.counts.has(word);
  const goesOn = !listed || [...listed, ...completionsOf(word)].some((w) => !whole.includes(w));
  return (goesOn || joined) && (await holders(hunt, word, 1)) === 0;
}

/** The likeliest corrections of one word. None if listings show it to be a word after all. */
async function guessesFor(hunt: Hunt, typed: string): Promise<Correction[]> {
  const listed = listingsByWord(hunt.known);
  const whole = inflections(typed);
  const guesses = spellingsLike(typed, listed).filter((word) => !whole.includes(word));
  const real = guesses.filter(isRealWord);
  const as = (words: string[], keep: boolean): Correction[] =>
    words.map((meant) => ({ typed, meant, keep }));

  const held = guesses.length > 0 ? await holders(hunt, typed, 2) : 0;
  if (held === 0) return as(guesses, false);
  const dwarfs = (word: string): boolean =>
    (listed.get(word) ?? 0) >= OUTNUMBERED * (listed.get(typed) ?? Infinity);
  return as(held === 1 ? real : real.filter(dwarfs), true);
}

/** Whether a word is listed, with no real word so close that it might be a slip for it. */
function seemsMeant({ known }: Hunt, word: string, typos: string[]): boolean {
  if (!known.counts.has(word)) return false;
  return !typos.includes(word) || !spellingsLike(word, listingsByWord(known)).some(isRealWord);
}

/** Each word's first guess, then each word's second, and so on. */
function combine(guesses: Correction[][]): Correction[][] {
  const rounds = Math.min(GUESSES_PER_TYPO, Math.max(0, ...guesses.map(({ length }) => length)));
  return Array.from({ length: rounds }, (_, round) =>
    guesses.flatMap((own) => own[round] ?? own[0] ?? []),
  );
}

/** Whether the corrected words find anything by themselves, without the spellings as typed. */
async function earnsItsPlace(
  hunt: Hunt,
  filters: PlacedFilters,
  reading: Reading,
): Promise<boolean> {
  if (!reading.corrections.some(({ keep }) => keep)) return true;
  const corrections = reading.corrections.map((correction) => ({ ...correction, keep: false }));
  const anywhere = { ...filters, radius_miles: undefined };
  const bare = await prepare(hunt, anywhere, { ...reading, corrections }, hunt.known);
  return (await findBeyond(bare, 1)).length > 0;
}

interface Doubts {
  /** The words that may be misspelt. */
  typos: string[];
  /** The word that may be unfinished. */
  last?: string;
  /** All of those. */
  doubted: string[];
}

export function doubtsIn(filters: PlacedFilters): Doubts {
  const chunks = chunksOf(splitQuery(filters.query ?? '').words);
  const loose = chunks.flatMap((chunk) => (chunk.length === 1 ? chunk : []));
  const typos = filters.exact
    ? []
    : [...new Set(loose.filter(mayBeTypo))].slice(0, MOST_CORRECTIONS);
  const last = unfinishedCandidate(filters.query ?? '', chunks);
  return { typos, last, doubted: last === undefined ? typos : [...typos, last] };
}

/** How a doubtful query will most likely be read, going only by the vocabulary and the common words. */
export function hunchOf(seeker: Seeker, filters: PlacedFilters): Attempt | undefined {
  const { common } = seeker;
  const { typos, last } = doubtsIn(filters);
  if (!common || typos.length === 0) return undefined;
  if (last !== undefined && completionsOf(last).length > 0) return undefined;

  const corrections = typos.flatMap((typed) => {
    const [meant] = spellingsLike(typed, new Map());
    return meant === undefined ? [] : [{ typed, meant, keep: true }];
  });
  const reading = { corrections, unfinished: false };
  const search = parseSearch(filters, reading);
  if (!canPlanBy(common, termsToPlan(search))) return undefined;
  return { reading, hunt: { ...seeker, search, known: common } };
}

/** Guesses at what was meant, best first. The first that finds anything is the one to use. */
export async function* readingsOf(seeker: Seeker, filters: PlacedFilters): AsyncGenerator<Attempt> {
  const doubts = doubtsIn(filters);
  const { typos, last, doubted } = doubts;
  // If the query as typed finds anything, that also shows its words to be real and finished.
  const isFamiliar = typos.length === 0 && doubted.every((word) => seeker.common?.counts.has(word));
  if (isFamiliar) yield { reading: asTyped, hunt: await prepare(seeker, filters, asTyped) };
  if (doubted.length === 0) return;
  const first = await survey(seeker, filters, doubts);

  async function* attempts(words: string[], isOpen: boolean): ReturnType<typeof readingsOf> {
    const guesses = [];
    for (const word of words) guesses.push(await guessesFor(first, word));
    for (const corrections of combine(guesses)) yield* attempt({ corrections, unfinished: isOpen });
  }
  async function* attempt(reading: Reading): ReturnType<typeof readingsOf> {
    if (await earnsItsPlace(first, filters, reading))
      yield { reading, hunt: await prepare(seeker, filters, reading, first.known) };
  }

  const seemsRight = doubted.every((word) => seemsMeant(first, word, typos));
  if (seemsRight && !isFamiliar) yield* attempt(asTyped);

  const unfinished = last !== undefined && (await isUnfinished(first, last));
  // A half-typed word is completed before it is ever corrected.
  yield* attempts(
    typos.filter((word) => !unfinished || word !== last),
    unfinished,
  );
  if (unfinished || !seemsRight) yield* attempt({ corrections: [], unfinished });
  if (unfinished && typos.includes(last)) yield* attempts(typos, false);
  if (!unfinished && last !== undefined && endsInsideName(filters.query ?? ''))
    yield* attempt({ corrections: [], unfinished: true });
}

/** "Paw pat" is on its way to "paw patrol", even where "pat" is a word of some listing. */
function endsInsideName(query: string): boolean {
  const words = splitWords(query);
  return [2, 3].some(
    (n) => words.length >= n && completionsOf(words.slice(-n).join('')).length > 0,
  );
}

/** The last word, if the parent may still be typing it. Numbers and curated words are whole. */
function unfinishedCandidate(query: string, chunks: string[][]): string | undefined {
  const [word, more] = chunks.at(-1) ?? [];
  const isOpen = word && !more && !/^\d/.test(word) && !isInVocabulary(word);
  return isOpen && splitWords(query).at(-1) === word ? word : undefined;
}
