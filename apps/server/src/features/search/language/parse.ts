import {
  filteredAge,
  getDistrict,
  listedWithinHours,
  Refusal,
  splitAge,
  type AgeRange,
  type CategoryId,
  type Condition,
  type SearchFilters,
} from '@hand-me-down/contract';
import { LruMap } from 'toad-cache';
import { readTerms, type Reading } from './read-terms';
import { phraseOf, toTsquery, type Term } from './terms';
import { hasWords, replaceWords, splitWords } from './words';

/** All that decides whether a listing matches. It is plain JSON, so it can be stored. */
export interface ParsedSearch {
  terms: Term[];
  /** `terms` as a tsquery. */
  words?: string;
  /** A tsquery for listings that say they are for someone else: "boys", in a search for "girls". */
  unwanted?: string;
  /** The age in the query. A listing that has no age matches by the `phrase` itself. */
  typed_age?: AgeRange & { phrase: string[]; words: string };
  /** "Baby" and "toddler" rule out listings whose ages start at or after this month. */
  under?: number;
  age?: AgeRange;
  category_id?: CategoryId;
  shoe_size?: number;
  worst_condition?: Condition;
  can_drop_off?: true;
  within_hours?: number;
  area?: { lat: number; lng: number; miles: number };
}

export type PlacedFilters = SearchFilters & { from_district: string };

export const asTyped: Reading = { corrections: [], unfinished: false };

const MOST_WORDS = 16;

/** The facet of a listing that has no age of its own, but has such a word as "months". */
export const AGE_IN_WORDS = '#age?';

/** No listing holds this word. */
const NOTHING: Term = [phraseOf(['#nothing'])];

interface SplitQuery {
  /** Apart from those that gave the age. */
  words: readonly string[];
  age?: AgeRange;
  ageWords: readonly string[];
}

/** One search splits its query several times. */
const latestSplits = new LruMap<SplitQuery>(100);

export function splitQuery(query: string): SplitQuery {
  const known = latestSplits.get(query);
  if (known) return known;
  const { age, rest, phrases } = splitAge(query);
  const words = splitWords(rest);
  if (words.length > MOST_WORDS) {
    throw Refusal.ofField('invalid_input', 'query', `Search for at most ${MOST_WORDS} words`);
  }
  const split = { words, age: age ?? undefined, ageWords: splitWords(phrases[0] ?? '') };
  latestSplits.set(query, split);
  return split;
}

export function correctedQuery(query: string, { corrections }: Reading): string {
  if (corrections.length === 0) return query;
  return replaceWords(query, new Map(corrections.map(({ typed, meant }) => [typed, meant])));
}

function ageFilter(filters: SearchFilters): AgeRange | undefined {
  const age = filteredAge(filters) ?? undefined;
  if (!age || age.from <= age.to) return age;
  throw Refusal.ofField('invalid_input', 'age_to', 'Put the younger age first');
}

/** Pure. `reading` says which words to correct, and whether the last one is still being typed. */
export function parseSearch(filters: PlacedFilters, reading = asTyped): ParsedSearch {
  const { query = '', listed_within, radius_miles: miles } = filters;
  const { lat, lng } = getDistrict(filters.from_district);
  const { words, age, ageWords } = splitQuery(correctedQuery(query, reading));
  const { terms, unwanted, under } = readTerms(words, reading, age !== undefined);
  if (query && !hasWords(query)) terms.push(NOTHING);

  return {
    terms,
    words: toTsquery(terms) || undefined,
    unwanted,
    typed_age: age && {
      ...age,
      phrase: [...ageWords],
      words: toTsquery([[phraseOf([AGE_IN_WORDS])], [phraseOf(ageWords)]]),
    },
    under,
    age: ageFilter(filters),
    category_id: filters.category_id,
    shoe_size: filters.shoe_size,
    worst_condition: filters.condition,
    can_drop_off: filters.can_drop_off || undefined,
    within_hours: listed_within && listedWithinHours[listed_within],
    area: miles === undefined ? undefined : { lat, lng, miles },
  };
}
