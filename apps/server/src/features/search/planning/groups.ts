import type { ParsedSearch } from '../language/parse';
import { toTsquery } from '../language/terms';
import { estimate, type Estimate } from './estimate';
import type { KnownWords } from './known-words';
import type { SliceQuery } from './read-slice';

/** The listings that one sweep looks for. */
export type Group = Pick<SliceQuery, 'search' | 'inTitle'> & Omit<Estimate, 'terms'>;

interface Groups {
  all: Group;
  /** Those whose title matches, and those that need their description. Absent where none can. */
  title?: Group;
  rest?: Group;
}

/** Null when the known words show that nothing matches. */
export function groupsOf(parsed: ParsedSearch, known: KnownWords): Groups | null {
  const anywhere = estimate(parsed, 'anywhere', known);
  if (!anywhere) return null;

  // The slices see to the area and the time.
  const words = toTsquery(anywhere.terms) || undefined;
  const search = { ...parsed, words, area: undefined, within_hours: undefined };
  if (!words) {
    const all = { ...anywhere, search, inTitle: true };
    return { all, title: all };
  }
  const title = estimate(parsed, 'title', known);
  if (!title) {
    const all = { ...anywhere, search, inTitle: false };
    return { all, rest: all };
  }
  const titleWords = toTsquery(title.terms, 'A');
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
