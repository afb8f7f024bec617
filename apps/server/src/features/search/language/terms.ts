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

export const phraseOf = (words: readonly string[]): Wording => ({
  words: words.map((word) => [word]),
  adjacent: true,
});

export const isPrefix = (spelling: string): boolean => spelling.endsWith('*');

export function spellingsIn(terms: Term[]): string[] {
  return [...new Set(terms.flat().flatMap(({ words }) => words.flat()))];
}

/** Gathers the single words, and drops phrases that add nothing: "rain coat" beside "coat". */
export function simplified(term: Term): Term {
  const single = new Set(term.flatMap(({ words }) => (words.length === 1 ? words.flat() : [])));
  const phrases = term.filter(
    ({ words }) =>
      words.length > 1 && words.every((word) => word.some((each) => !single.has(each))),
  );
  return single.size > 0 ? [anyOf([...single]), ...phrases] : phrases;
}

/** Nested to the right, so that Postgres gets to the first and likeliest without passing the rest. */
const either = (choices: string[]): string => choices.join('|(') + ')'.repeat(choices.length - 1);

type Weight = 'A' | '';

function toLexeme(spelling: string, weight: Weight): string {
  if (isPrefix(spelling)) return `'${spelling.slice(0, -1)}':*${weight}`;
  return weight ? `'${spelling}':${weight}` : `'${spelling}'`;
}

function toPhrase({ words, adjacent }: Wording, weight: Weight): string {
  const choices = words.map((word) => either(word.map((each) => toLexeme(each, weight))));
  return `(${choices.join(adjacent ? ')<->(' : ')&(')})`;
}

/** A tsquery for all of these terms. Weight A confines it to the title and facets. */
export function toTsquery(terms: Term[], weight: Weight = ''): string {
  return terms.map((term) => `(${either(term.map((each) => toPhrase(each, weight)))})`).join('&');
}
