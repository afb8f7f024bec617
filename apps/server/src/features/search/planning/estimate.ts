import {
  ageBands,
  agesOverlap,
  conditions,
  type AgeRange,
  type Condition,
} from '@hand-me-down/contract';
import { least, sum } from 'd3-array';
import { AGE_IN_WORDS, type ParsedSearch } from '../language/parse';
import {
  anyOf,
  isPrefix,
  simplified,
  type Spellings,
  type Term,
  type Wording,
} from '../language/terms';
import type { KnownWords } from './known-words';

export type Field = 'title' | 'anywhere';

/** The start of an index key: a word, in the title or only in the description. */
export interface Stem {
  word: string;
  field: 't' | 'd';
  /** The likely share of listings that have it. */
  share: number;
}

/** Every match has one of these stems, or else one of the strays. */
export interface Clue {
  stems: Stem[];
  /** Words too rare to have a count. Few listings have them, if any. */
  strays: string[];
  share: number;
}

/** What the known words say about a search, within one field. */
export interface Estimate {
  /** Rarest first. Most scooters are in Toys, so beside words a category is no clue at first. */
  clues: Clue[];
  /** With the category, for when matches prove scarcer than the words suggest. */
  allClues: Clue[];
  /** The likely share of listings that match. */
  share: number;
}

/** The guess for a prefix too short to list its completions. */
const SHORT_PREFIX_SHARE = 0.1;
/** Each of two different ages counts for this much of its share. */
const MIXED_AGES = 0.05;

function ageFacets(age: AgeRange): Wording {
  const bands = ageBands.filter((band) => agesOverlap(band, age));
  return anyOf(bands.map((band) => `#age${band.from}`));
}

function conditionFacets(worst: Condition): Wording {
  return anyOf(conditions.slice(0, conditions.indexOf(worst) + 1).map((each) => `#${each}`));
}

/** Terms that the filters imply. They let the index help; the filters themselves still decide. */
export function filterTerms(search: ParsedSearch): Term[] {
  const { category_id, shoe_size, worst_condition, can_drop_off, age, typed_age } = search;
  return [
    category_id && [anyOf([`#${category_id}`])],
    shoe_size === undefined ? undefined : [anyOf([`#size${shoe_size}`])],
    worst_condition && [conditionFacets(worst_condition)],
    can_drop_off && [anyOf(['#drop_off'])],
    age && [ageFacets(age)],
    typed_age && [ageFacets(typed_age), anyOf([AGE_IN_WORDS])],
  ].filter((term) => term !== undefined);
}

const isFacet = (word: string): boolean => word.startsWith('#');

function stemsOf(word: string, field: Field, { counts, census }: KnownWords): Stem[] {
  const count = counts.get(word);
  if (!count) return [];
  const titled: Stem = { word, field: 't', share: (count.titled || 1) / census.counted };
  if (field === 'title' || isFacet(word)) return [titled];
  return [titled, { word, field: 'd', share: (count.described || 1) / census.counted }];
}

/** As if they were independent. That errs low, which costs a few more rows and not a second query. */
export function together(clues: Clue[]): number {
  return clues.reduce((all, { share }) => all * share, 1);
}

/** A word's spellings that a listing may have, with any prefix turned into its completions. */
function listedSpellings(
  word: Spellings,
  { isComplete, counts, completions }: KnownWords,
): Spellings {
  if (!isComplete) return word;
  return word.flatMap((spelling) => {
    if (isPrefix(spelling)) return completions.get(spelling) ?? spelling;
    return counts.has(spelling) ? spelling : [];
  });
}

/** Leaves out wordings that no listing has. */
function prune(term: Term, known: KnownWords): Term {
  return simplified(
    term.map(({ words, adjacent }) => ({
      words: words.map((word) => listedSpellings(word, known)),
      adjacent,
    })),
  );
}

function shareOfWord(word: Spellings, field: Field, known: KnownWords): number {
  if (word.some(isPrefix)) return SHORT_PREFIX_SHARE;
  return sum(word, (spelling) => sum(stemsOf(spelling, field, known), ({ share }) => share));
}

/** Each wording is looked for by its rarest word. A bare prefix has no stem to look for. */
function clueFor(term: Term, field: Field, known: KnownWords): Clue {
  const rarest = term.flatMap(
    ({ words }) => least(words, (word) => shareOfWord(word, field, known)) ?? [],
  );
  const words = [...new Set(rarest)];
  return {
    stems: words.some(isPrefix) ? [] : words.flatMap((word) => stemsOf(word, field, known)),
    strays: known.isComplete ? [] : words.filter((word) => !known.counts.has(word)),
    share: Math.min(1, shareOfWord(words, field, known)),
  };
}

const isAge = ({ stems }: Clue): boolean => stems[0]?.word.startsWith('#age') ?? false;

/** How much likelier than usual these things are to have an age: most coats do, and few cots. */
function ageOdds(clues: Clue[], { counts, census }: KnownWords): number {
  const stems = clues.flatMap((clue) => clue.stems);
  const all = sum(stems, ({ share }) => share);
  if (all === 0 || census.aged === 0) return 1;
  const usual = census.aged / census.counted;
  const aged = sum(stems, ({ word, field, share }) =>
    field === 't' ? (counts.get(word)?.aged || 1) / census.counted : share * usual,
  );
  return aged / all / usual;
}

/** Only a mixed bag suits both the typed age and a filter for another. */
const asksTwoAges = ({ age, typed_age }: ParsedSearch): boolean =>
  age !== undefined && typed_age !== undefined && !agesOverlap(age, typed_age);

const hasStems = ({ stems }: Clue): boolean => stems.length > 0;

/** The terms of a search, and those that its filters imply, without wordings that no listing has. */
interface Listed {
  terms: Term[];
  implied: Term[];
}

/** Null when no listing can match. */
export function listedTerms(search: ParsedSearch, known: KnownWords): Listed | null {
  const terms = search.terms.map((term) => prune(term, known));
  const implied = filterTerms(search).map((term) => prune(term, known));
  return [...terms, ...implied].some((term) => term.length === 0) ? null : { terms, implied };
}

export function estimate(
  search: ParsedSearch,
  { terms, implied }: Listed,
  field: Field,
  known: KnownWords,
): Estimate {
  const named = terms.map((term) => clueFor(term, field, known));
  const odds = ageOdds(named, known) * (asksTwoAges(search) ? MIXED_AGES : 1);
  const filtered = implied
    .map((term) => clueFor(term, field, known))
    .map((clue) => (isAge(clue) ? { ...clue, share: clue.share * odds } : clue));
  const clues = [...named, ...filtered].sort((a, b) => a.share - b.share);
  const category = `#${search.category_id}`;
  const others = clues.filter(({ stems }) => stems[0]?.word !== category);
  const telling = terms.length > 0 && others.length > 0 ? others : clues;
  return {
    clues: telling.filter(hasStems),
    allClues: clues.filter(hasStems),
    share: together(telling),
  };
}
