// Splitting text into words. Its twin is listing_words, in the search migration.

/** So many listings say these that they are neither stored nor searched for. */
export const LITTLE_WORDS = new Set(
  `a also an and any are as at been but condition for from good has have her his in is it my of only or
  our please some still that the their these this those to used very we with you your`.split(/\s+/),
);
const WORD = /\d+(?:\.\d+)?|[a-z\u00f8-\u1fff\u3040-\ud7ff]+/g;
const LONGEST_WORD = 30;

function fold(text: string): string {
  return text
    .replaceAll('½', '.5')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['‘’ʼ]/g, '')
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** False for text that is only symbols. */
export function hasWords(text: string): boolean {
  return fold(text).search(WORD) >= 0;
}

/** Words hold only letters, or digits and a point, so none can be taken for a search operator. */
export function splitWords(text: string): string[] {
  return (fold(text).match(WORD) ?? [])
    .filter((word) => !LITTLE_WORDS.has(word))
    .map((word) => word.slice(0, LONGEST_WORD));
}

export const isPlainWord = (word: string): boolean => /^[a-z]+$/.test(word);

/** With "-s", a possessive that has lost its apostrophe is covered too. */
export function plurals(word: string): string[] {
  if (!isPlainWord(word) || word.length < 2) return [];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`, `${word}s`];
  if (/(ss|us|x|z|ch|sh)$/.test(word)) return [`${word}es`];
  if (word.endsWith('s')) return [];
  if (/(lf|rf|af|ife)$/.test(word)) return [word.replace(/fe?$/, 'ves'), `${word}s`];
  return /[^aeiou]o$/.test(word) ? [`${word}s`, `${word}es`] : [`${word}s`];
}

function singulars(word: string): string[] {
  if (!word.endsWith('s') || word.length < 4) return [];
  const stem = word.slice(0, -3);
  const guesses = [word.slice(0, -1), word.slice(0, -2), `${stem}y`, `${stem}f`, `${stem}fe`];
  return guesses.filter((guess) => plurals(guess).includes(word));
}

/** The word, singular and plural. A stemmer would go further, and take "dressing" for "dress". */
export function inflections(word: string): string[] {
  return [word, ...singulars(word), ...plurals(word)];
}

/** Swaps words in text that a parent typed, and leaves the rest as it was. */
export function replaceWords(text: string, replacements: Map<string, string>): string {
  return text.replace(/[\p{L}\p{M}'‘’]+/gu, (typed) => replacements.get(fold(typed)) ?? typed);
}
