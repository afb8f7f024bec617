import type { ParsedSearch } from '../language/parse';
import { toTsquery } from '../language/terms';
import { estimate, listedTerms, type Estimate, type Field } from './estimate';
import type { KnownWords } from './known-words';
import type { SliceQuery } from './read-slice';

/** The listings that one sweep looks for. */
export type Group = Pick<SliceQuery, 'search' | 'inTitle'> & Estimate;

/** Each is worked out when asked for, since most searches need only one. */
interface Groups {
  all: () => Group;
  /** Those whose title matches, and those that need their description. Without words, all are the first. */
  title: () => Group;
  rest?: (title: Group) => Group;
}

/** Null when the known words show that nothing matches. */
export function groupsOf(parsed: ParsedSearch, known: KnownWords): Groups | null {
  const listed = listedTerms(parsed, known);
  if (!listed) return null;

  const group = (field: Field, words: string | undefined, inTitle: Group['inTitle']): Group => ({
    ...estimate(parsed, listed, field, known),
    // The slices see to the area and the time.
    search: { ...parsed, words, area: undefined, within_hours: undefined },
    inTitle,
  });
  if (listed.terms.length === 0) {
    const all = (): Group => group('anywhere', undefined, true);
    return { all, title: all };
  }

  const titleWords = toTsquery(listed.terms, 'A');
  return {
    all: () => group('anywhere', toTsquery(listed.terms), titleWords),
    title: () => group('title', titleWords, true),
    rest(title) {
      const rest = group('anywhere', `${toTsquery(listed.terms)}&!(${titleWords})`, false);
      return { ...rest, share: Math.max(rest.share - title.share, rest.share / 10) };
    },
  };
}
