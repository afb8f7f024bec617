import type { ParsedSearch } from '../language/parse';
import { toTsquery } from '../language/terms';
import { estimate, listedTerms, type Estimate } from './estimate';
import type { KnownWords } from './known-words';
import type { SliceQuery } from './read-slice';

/** The listings that one sweep looks for. */
export type Group = Pick<SliceQuery, 'search' | 'inTitle'> & Estimate;

interface Groups {
  all: Group;
  /** Those whose title matches, and those that need their description. Without words, all are the first. */
  title: Group;
  rest?: Group;
}

/** Null when the known words show that nothing matches. */
export function groupsOf(parsed: ParsedSearch, known: KnownWords): Groups | null {
  const listed = listedTerms(parsed, known);
  if (!listed) return null;
  const anywhere = estimate(parsed, listed, 'anywhere', known);

  // The slices see to the area and the time.
  const words = toTsquery(listed.terms) || undefined;
  const search = { ...parsed, words, area: undefined, within_hours: undefined };
  if (!words) {
    const all = { ...anywhere, search, inTitle: true };
    return { all, title: all };
  }
  const title = estimate(parsed, listed, 'title', known);
  const titleWords = toTsquery(listed.terms, 'A');
  return {
    all: { ...anywhere, search, inTitle: titleWords },
    title: { ...title, search: { ...search, words: titleWords }, inTitle: true },
    rest: {
      ...anywhere,
      share: Math.max(anywhere.share - title.share, anywhere.share / 10),
      search: { ...search, words: `${words}&!(${titleWords})` },
      inTitle: false,
    },
  };
}
