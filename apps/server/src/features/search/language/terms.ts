/** The ways that one word may be spelt. "scoo*" is any word that starts so; "#toys" is a facet. */
export type Spellings = string[];

/** One way of saying something. It needs all of its words: side by side, if `adjacent`. */
export interface Wording {
  words: Spellings[];
  adjacent: boolean;
}

/** One thing that a listing must mention, in any of these wordings. */
export type Term = Wording[];

export const anyOf = (spellings: Spellings): Wording => ({ words: [spellings], adjacent: false });

export const phraseOf = (words: string[]): Wording => ({
  words: words.map((word) => [word]),
  adjacent: true,
});

export const isPrefix = (spelling: string): boolean => spelling.endsWith('*');

export function spellingsIn(terms: Term[]): string[] {
  return [...new Set(terms.flat().flatMap(({ words }) => words.flat()))];
}

type Weight = 'A' | '';

function toLexeme(spelling: string, weight: Weight): string {
  if (isPrefix(spelling)) return `'${spelling.slice(0, -1)}':*${weight}`;
  return weight ? `'${spelling}':${weight}` : `'${spelling}'`;
}

function toPhrase({ words, adjacent }: Wording, weight: Weight): string {
  const choices = words.map((word) => word.map((each) => toLexeme(each, weight)).join('|'));
  return `(${choices.join(adjacent ? ')<->(' : ')&(')})`;
}

/** A tsquery for all of these terms. Weight A confines it to the title and facets. */
export function toTsquery(terms: Term[], weight: Weight = ''): string {
  return terms.map((term) => `(${term.map((each) => toPhrase(each, weight)).join('|')})`).join('&');
}
