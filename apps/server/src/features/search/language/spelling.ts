import { group, rollup } from 'd3-array';
import { isEnglish } from './english';
import { vocabulary } from './vocabulary';
import { isPlainWord } from './words';

const SHORTEST_TYPO = 3;
/** A word this long is still recognisable after two slips. */
const LONG_WORD = 7;

const targets = [...vocabulary.words].filter((word) => isPlainWord(word) && word.length > 2);

/** The word, and the word without each letter in turn. The twin of `word_slips` in SQL. */
export function slipsOf(word: string): string[] {
  return Array.from(`${word} `, (_, n) => word.slice(0, n) + word.slice(n + 1));
}

/** Two words one slip apart share one of their `slipsOf`. */
const targetsBySlip = rollup(
  targets.flatMap((word) => slipsOf(word).map((slip) => ({ slip, word }))),
  (pairs) => pairs.map(({ word }) => word),
  ({ slip }) => slip,
);

/** Which letters a word has, as a bit for each. */
const lettersOf = (word: string): number =>
  Array.from(word).reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 32)), 0);
const withoutOne = (letters: number): number => letters & (letters - 1);

const targetsByInitial = group(
  targets.map((word) => ({ word, letters: lettersOf(word) })),
  ({ word }) => word[0],
);

/** Two slips can take away no more than two letters, which rules out most words at once. */
function perhapsTwoSlipsFrom(typed: string): string[] {
  const held = lettersOf(typed);
  return (targetsByInitial.get(typed[0]) ?? [])
    .filter(({ letters }) => withoutOne(withoutOne(letters & ~held)) === 0)
    .map(({ word }) => word);
}

export const isRealWord = (word: string): boolean => vocabulary.words.has(word) || isEnglish(word);

export function mayBeTypo(word: string): boolean {
  return isPlainWord(word) && word.length >= SHORTEST_TYPO && !isRealWord(word);
}

/** A slip adds, drops or changes a letter, or swaps two neighbours. */
function withinSlips(a: string, b: string, slips: number, i = 0, j = 0): boolean {
  if (Math.abs(a.length - i - (b.length - j)) > slips) return false;
  for (; i < a.length && a[i] === b[j]; i++) j++;
  if (i >= a.length || j >= b.length) return true;
  if (slips === 0) return false;
  const swapped = a[i] === b[j + 1] && a[i + 1] === b[j];
  return (
    withinSlips(a, b, slips - 1, i + 1, j + 1) ||
    withinSlips(a, b, slips - 1, i + 1, j) ||
    withinSlips(a, b, slips - 1, i, j + 1) ||
    (swapped && withinSlips(a, b, slips - 1, i + 2, j + 2))
  );
}

/** Lower is likelier. Swapped or doubled letters are the commonest slips, a wrong first the rarest. */
function unlikeliness(typed: string, word: string): number {
  return (
    (withinSlips(typed, word, 1) ? 0 : 8) +
    (lettersOf(typed) === lettersOf(word) ? 0 : 2) +
    (typed[0] === word[0] ? 0 : 3) +
    (vocabulary.words.has(word) ? 0 : 1)
  );
}

/** What a word may have been meant as, likeliest first. `listed` counts listings by their words. */
export function spellingsLike(typed: string, listed: Map<string, number>): string[] {
  const isNear = (word: string): boolean =>
    withinSlips(typed, word, typed.length >= LONG_WORD && typed[0] === word[0] ? 2 : 1);
  const candidates = [
    ...slipsOf(typed).flatMap((slip) => targetsBySlip.get(slip) ?? []),
    ...(typed.length >= LONG_WORD ? perhapsTwoSlipsFrom(typed) : []),
    ...listed.keys(),
  ];
  const near = new Set(candidates.filter(isNear));
  return [...near]
    .filter((word) => word !== typed && isPlainWord(word))
    .map((word) => ({ word, odds: unlikeliness(typed, word), listings: listed.get(word) ?? 0 }))
    .sort(
      (a, b) =>
        a.odds - b.odds ||
        b.listings - a.listings ||
        a.word.length - b.word.length ||
        (a.word < b.word ? -1 : 1),
    )
    .map(({ word }) => word);
}
