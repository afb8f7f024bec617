import { agesOverlap, conditions, milesBetween } from '@hand-me-down/contract';
import type { Row } from '../../../db/tables';
import type { ParsedSearch, PlacedFilters } from '../language/parse';
import { anyOf, phraseOf, type Term, type Wording } from '../language/terms';
import { splitWords } from '../language/words';

// Search by brute force: every listing in turn, with no SQL, index or estimate.

type Item = Row<'items'>;

const AGE_WORDS = 'age aged ages newborn m month months mths y year years yrs cm'.split(' ');

const fits = (spellings: string[], word = '') =>
  spellings.some((s) => (s.endsWith('*') ? word.startsWith(s.slice(0, -1)) : word === s));

function says({ words, adjacent }: Wording, fields: string[][]) {
  if (!adjacent) return words.every((word) => fields.flat().some((held) => fits(word, held)));
  return fields.some((field) =>
    field.some((_, start) => words.every((word, n) => fits(word, field[start + n]))),
  );
}

function mentions(item: Item, terms: Term[], where: 'title' | 'anywhere') {
  const fields = [[`#${item.category_id}`], [`#size${item.shoe_size}`], splitWords(item.title)];
  if (where === 'anywhere') fields.push(splitWords(item.description));
  return terms.every((term) => term.some((wording) => says(wording, fields)));
}

function suits(item: Item, { terms, typed_age, under, age }: ParsedSearch) {
  const own = item.age_from === null ? null : { from: item.age_from, to: item.age_to! };
  const saysAge = () =>
    mentions(item, [[anyOf(AGE_WORDS)], [phraseOf(typed_age!.phrase)]], 'anywhere');
  return (
    (!age || (!!own && agesOverlap(own, age))) &&
    (!typed_age || (own ? agesOverlap(own, typed_age) : saysAge())) &&
    (!under || !own || own.from < under) &&
    mentions(item, terms, 'anywhere')
  );
}

function passes(item: Item, filters: PlacedFilters, now: Date) {
  const { category_id, shoe_size, condition, listed_within, radius_miles = Infinity } = filters;
  const days = listed_within ? { '24h': 1, '7d': 7, '30d': 30 }[listed_within] : Infinity;
  return (
    (!category_id || item.category_id === category_id) &&
    (!shoe_size || item.shoe_size === shoe_size) &&
    (!filters.can_drop_off || item.can_drop_off) &&
    (!condition ||
      conditions.slice(0, conditions.indexOf(condition) + 1).includes(item.condition!)) &&
    now.getTime() - Date.parse(item.created_at) <= days * 86_400_000 &&
    milesBetween(filters.from_district, item.district_code!) <= radius_miles
  );
}

/** The ids that a search should give, in order, out of the listings that its viewer may see. */
export function bruteForce(items: Item[], filters: PlacedFilters, search: ParsedSearch, now: Date) {
  const { from_district: from, sort } = filters;
  const distance = ({ district_code: code }: Item) => {
    if (sort === 'newest') return 0;
    return code === from ? -1 : milesBetween(from, code!);
  };
  return items
    .filter((item) => passes(item, filters, now) && suits(item, search))
    .map((item) => ({ ...item, group: mentions(item, search.terms, 'title') ? 0 : 1 }))
    .sort(
      (a, b) =>
        a.group - b.group ||
        distance(a) - distance(b) ||
        Date.parse(b.created_at) - Date.parse(a.created_at) ||
        (a.id < b.id ? 1 : -1),
    )
    .map(({ id }) => id);
}
