import type { AgeRange } from '@hand-me-down/contract';
import type { ParsedSearch } from '../language/parse';
import { anyOf, isPrefix, phraseOf, type Term, type Wording } from '../language/terms';
import type { KnownWords } from './known-words';

export type Field = 'title' | 'anywhere';

/** Index keys, less their place, of which every match has at least one: "pram/t/". */
export interface Clue {
  stems: string[];
  /** The likely share of listings that have one. */
  share: number;
}

/** What the known words say about a search, within one field. */
export interface Estimate {
  /** The search's terms, without the wordings that no listing has. */
  terms: Term[];
  /** Rarest first. */
  clues: Clue[];
  /** The likely share of listings that match. */
  share: number;
}

/** The guess for a prefix too short to list its completions. */
const SHORT_PREFIX_SHARE = 0.1;
/** As in listing_words, which gives all older children one facet. */
const OLDEST_YEAR = 12;

function ageFacets({ from, to }: AgeRange): Wording {
  const [first, last] = [from, to].map((months) => Math.min(Math.floor(months / 12), OLDEST_YEAR));
  const years = Array.from({ length: OLDEST_YEAR + 1 }, (_, year) => year);
  return anyOf(years.slice(first, (last ?? 0) + 1).map((year) => `#age${year}`));
}

/** Terms that the filters imply. They let the index help; the filters themselves still decide. */
export function filterTerms({ category_id, shoe_size, age, typed_age }: ParsedSearch): Term[] {
  return [
    category_id && [anyOf([`#${category_id}`])],
    shoe_size === undefined ? undefined : [anyOf([`#size${shoe_size}`])],
    age && [ageFacets(age)],
    typed_age && [ageFacets(typed_age), phraseOf(typed_age.phrase)],
  ].filter((term) => term !== undefined);
}

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

function stemsOf(word: string, field: Field, { counts }: KnownWords): string[] {
  const { title, description } = counts.get(word) ?? {};
  return [
    ...(title === undefined ? [] : [`${word}/t/`]),
    ...(description === undefined || field === 'title' ? [] : [`${word}/d/`]),
  ];
}

function shareOf(word: string, field: Field, { counts, census }: KnownWords): number {
  if (isPrefix(word)) return SHORT_PREFIX_SHARE;
  const { title = 0, description = 0 } = counts.get(word) ?? {};
  return Math.max(1, field === 'title' ? title : title + description) / census.counted;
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
  const share = (word: string[]): number => sum(word.map((w) => shareOf(w, field, known)));
  const rarest = term.map(({ words }) => words.reduce((a, b) => (share(b) < share(a) ? b : a)));
  const words = [...new Set(rarest.flat())];
  return {
    stems: words.some(isPrefix) ? [] : words.flatMap((word) => stemsOf(word, field, known)),
    share: Math.min(1, share(words)),
  };
}

/** Null when no listing can match. */
export function estimate(search: ParsedSearch, field: Field, known: KnownWords): Estimate | null {
  const terms = search.terms.map((term) => prune(term, field, known));
  const implied = filterTerms(search).map((term) => prune(term, 'anywhere', known));
  if ([...terms, ...implied].some((term) => term.length === 0)) return null;

  const clues = [
    ...terms.map((term) => clueFor(term, field, known)),
    ...implied.map((term) => clueFor(term, 'anywhere', known)),
  ].sort((a, b) => a.share - b.share);
  // Words that are searched for together tend to be listed together, so each counts for less.
  const share = clues.reduce((all, clue, index) => all * clue.share ** (0.8 ** index), 1);
  return { terms, clues: clues.filter(({ stems }) => stems.length > 0), share };
}
