import { ageBands, type AgeRange } from '@hand-me-down/contract';
import { AGE_IN_WORDS, type ParsedSearch } from '../language/parse';
import { anyOf, isPrefix, type Term, type Wording } from '../language/terms';
import type { KnownWords } from './known-words';

export type Field = 'title' | 'anywhere';

/** The start of an index key: a word, in the title or only in the description. */
export interface Stem {
  word: string;
  field: 't' | 'd';
  /** The likely share of listings that have it. */
  share: number;
}

/** Stems of which every match has at least one. */
export interface Clue {
  stems: Stem[];
  share: number;
}

/** What the known words say about a search, within one field. */
export interface Estimate {
  /** The search's terms, without the wordings that no listing has. */
  terms: Term[];
  /** Rarest first. Most scooters are in Toys, so beside words a category is no clue at first. */
  clues: Clue[];
  /** With the category, for when matches prove scarcer than the words suggest. */
  allClues: Clue[];
  /** The likely share of listings that match. */
  share: number;
}

/** The guess for a prefix too short to list its completions. */
const SHORT_PREFIX_SHARE = 0.1;
/** Words that are searched for together tend to be listed together, so each counts for less. */
const BACK_OFF = 0.9;

/** A size has no facet for the band that it only touches, so this takes in the band below. */
function ageFacets({ from, to }: AgeRange): Wording {
  const bands = ageBands.filter((band) => band.from <= to && band.to >= from);
  return anyOf(bands.map((band) => `#age${band.from}`));
}

/** Terms that the filters imply. They let the index help; the filters themselves still decide. */
export function filterTerms({ category_id, shoe_size, age, typed_age }: ParsedSearch): Term[] {
  return [
    category_id && [anyOf([`#${category_id}`])],
    shoe_size === undefined ? undefined : [anyOf([`#size${shoe_size}`])],
    age && [ageFacets(age)],
    typed_age && [ageFacets(typed_age), anyOf([AGE_IN_WORDS])],
  ].filter((term) => term !== undefined);
}

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

function stemsOf(word: string, field: Field, { counts, census }: KnownWords): Stem[] {
  const { title, description } = counts.get(word) ?? {};
  const stems: Stem[] = [];
  if (title !== undefined) stems.push({ word, field: 't', share: (title || 1) / census.counted });
  if (description !== undefined && field === 'anywhere') {
    stems.push({ word, field: 'd', share: (description || 1) / census.counted });
  }
  return stems;
}

const shareOf = (stems: Stem[]): number => sum(stems.map(({ share }) => share));

/** The likely share of listings that have all of these clues, given rarest first. */
export function together(clues: Clue[]): number {
  return clues.reduce((all, { share }, index) => all * share ** (BACK_OFF ** index), 1);
}

function prune(term: Term, field: Field, known: KnownWords): Term {
  const listed = (spelling: string): string[] => {
    const words = isPrefix(spelling) ? known.completions.get(spelling) : [spelling];
    if (!words) return [spelling];
    return words.filter((word) => stemsOf(word, field, known).length > 0);
  };
  const possible = term
    .map(({ words, adjacent }) => ({ words: words.map((word) => word.flatMap(listed)), adjacent }))
    .filter(({ words }) => words.every((word) => word.length > 0));
  const single = new Set(possible.flatMap(({ words }) => (words.length === 1 ? words.flat() : [])));
  const phrases = possible.filter(({ words }) => words.length > 1);
  return single.size > 0 ? [anyOf([...single]), ...phrases] : phrases;
}

/** Each wording is looked for by its rarest word. A bare prefix has no stem to look for. */
function clueFor(term: Term, field: Field, known: KnownWords): Clue {
  const shareOfWord = (word: string[]): number =>
    word.some(isPrefix)
      ? SHORT_PREFIX_SHARE
      : shareOf(word.flatMap((w) => stemsOf(w, field, known)));
  const rarest = term.map(({ words }) =>
    words.reduce((a, b) => (shareOfWord(b) < shareOfWord(a) ? b : a)),
  );
  const words = [...new Set(rarest.flat())];
  return {
    stems: words.some(isPrefix) ? [] : words.flatMap((word) => stemsOf(word, field, known)),
    share: Math.min(1, shareOfWord(words)),
  };
}

const hasStems = ({ stems }: Clue): boolean => stems.length > 0;

/** Null when no listing can match. */
export function estimate(search: ParsedSearch, field: Field, known: KnownWords): Estimate | null {
  const terms = search.terms.map((term) => prune(term, field, known));
  const implied = filterTerms(search).map((term) => prune(term, 'anywhere', known));
  if ([...terms, ...implied].some((term) => term.length === 0)) return null;

  const clues = [
    ...terms.map((term) => clueFor(term, field, known)),
    ...implied.map((term) => clueFor(term, 'anywhere', known)),
  ].sort((a, b) => a.share - b.share);
  const category = `#${search.category_id}`;
  const others = clues.filter(({ stems }) => stems[0]?.word !== category);
  const telling = terms.length > 0 && others.length > 0 ? others : clues;
  return {
    terms,
    clues: telling.filter(hasStems),
    allClues: clues.filter(hasStems),
    share: together(telling),
  };
}
