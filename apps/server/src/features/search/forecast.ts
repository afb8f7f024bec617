import { parseSearch, type PlacedFilters } from './language/parse';
import type { Correction, Reading } from './language/read-terms';
import { slipsOf, spellingsLike } from './language/spelling';
import type { Term } from './language/terms';
import { vocabulary } from './language/vocabulary';
import { inflections, isPlainWord } from './language/words';
import { doubtsIn } from './readings';

// How a search is read depends on what is listed, so a saved one may be read differently tomorrow.
// A cue is a token that a search and a listing must share if, by any reading, one is to find the other.

/** Every listing gives this cue. */
const ANYTHING = '*';
const MOST_READINGS = 100;

/** Whether a search has only one reading, whatever is listed. */
export function isSettled(filters: PlacedFilters): boolean {
  return doubtsIn(filters).doubted.length === 0;
}

/** The readings that the vocabulary alone allows: as typed, then completed, then corrected. */
export function possibleReadings(filters: PlacedFilters): Reading[] {
  const { typos, last } = doubtsIn(filters);
  const combinations = typos.reduce<Correction[][]>(
    (before, typed) => {
      const guesses = spellingsLike(typed, new Map()).map((meant) => ({
        typed,
        meant,
        keep: false,
      }));
      return before.flatMap((made) => [made, ...guesses.map((guess) => [...made, guess])]);
    },
    [[]],
  );
  const endings = last === undefined ? [false] : [false, true];
  return combinations
    .flatMap((corrections) => endings.map((unfinished) => ({ corrections, unfinished })))
    .slice(0, MOST_READINGS);
}

/** A tsquery that every reading implies. A typo has none: it may be corrected to any listed word. */
export function wordsOfAnyReading(filters: PlacedFilters): string | undefined {
  if (doubtsIn(filters).typos.length > 0) return undefined;
  const each = possibleReadings(filters).map((reading) => parseSearch(filters, reading).words);
  return each.includes(undefined) ? undefined : each.join('|');
}

const slipCues = (word: string): string[] => slipsOf(word).map((slip) => `~${slip}`);

/** Whether a listing with these cues may be found by a reading that `possibleReadings` lacks. */
export function mayBeCorrectedTo(filters: PlacedFilters, cues: string[]): boolean {
  const slips = doubtsIn(filters).typos.flatMap(slipCues);
  if (slips.length === 0) return false;
  return (
    slips.some((slip) => cues.includes(slip)) || possibleReadings(filters).length === MOST_READINGS
  );
}

/** One word from each wording is enough, since a wording needs all of its words. */
const cuesOfTerm = (term: Term): string[] => term.flatMap(({ words }) => words.at(-1) ?? []);

/** A listing must mention every term, so any will do: an unusual word, or else the thing itself. */
function rarestCues(terms: Term[]): string[] | undefined {
  const cues = terms.map(cuesOfTerm);
  const named = cues.filter(([first = '']) => !/^[\d#]/.test(first));
  const uncurated = named.find(([first = '']) => !vocabulary.words.has(first));
  return uncurated ?? named.at(-1) ?? cues.at(-1);
}

/** Any listing that this search could come to find gives at least one of these. */
export function cuesOfSearch(filters: PlacedFilters): string[] {
  const readings = possibleReadings(filters);
  if (readings.length === MOST_READINGS) return [ANYTHING];

  const wordless = filters.shoe_size === undefined ? ANYTHING : `#size${filters.shoe_size}`;
  return [
    ...new Set([
      ...readings.flatMap((reading) => rarestCues(parseSearch(filters, reading).terms) ?? wordless),
      // A typo may also be corrected to a word that only some future listing holds.
      ...doubtsIn(filters).typos.flatMap(slipCues),
    ]),
  ];
}

/** Takes the lexemes of `items.words`. */
export function cuesOfListing(words: string[]): string[] {
  const starts = (word: string): string[] => Array.from(word, (_, n) => `${word.slice(0, n + 1)}*`);
  const uncurated = words.flatMap(inflections).filter((word) => !vocabulary.words.has(word));
  return [
    ...new Set([
      ANYTHING,
      ...words,
      ...words.flatMap(starts),
      ...uncurated.filter(isPlainWord).flatMap(slipCues),
    ]),
  ];
}
