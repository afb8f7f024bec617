import { group } from 'd3-array';
import { isEnglish } from './english';
import { anyOf, phraseOf, toTsquery, type Term, type Wording } from './terms';
import { vocabulary, type Hint } from './vocabulary';
import { inflections, isPlainWord } from './words';

export interface Correction {
  typed: string;
  meant: string;
  /** A listing holds the word as typed, so that spelling is searched for as well. */
  keep: boolean;
}

/** One guess at what a parent meant. */
export interface Reading {
  corrections: Correction[];
  unfinished: boolean;
}

/** A name from the vocabulary, which may be several words, or else one word. */
type Chunk = string[];

const LONGEST_NAME = 4;
const SIZE_WORDS = ['size', 'sizes', 'sz', 'uk', 'infant', 'junior'];
/** With this few names left, a half-typed one already finds its synonyms. */
const FEW_COMPLETIONS = 6;

const isNumber = (word = ''): boolean => /^\d/.test(word);
const isSize = ([first = '', second]: Chunk): boolean =>
  SIZE_WORDS.includes(first) && isNumber(second);

export const isInVocabulary = (word: string): boolean =>
  vocabulary.terms.has(word) || vocabulary.filler.has(word);

/** Takes the longest name at each step, so "car seat" is one thing. */
export function chunksOf(words: readonly string[]): Chunk[] {
  if (words.length === 0) return [];
  let length = Math.min(LONGEST_NAME, words.length);
  const isWhole = (chunk: Chunk): boolean =>
    isInVocabulary(chunk.join('')) || (chunk.length === 2 && isSize(chunk));
  while (length > 1 && !isWhole(words.slice(0, length))) length--;
  return [words.slice(0, length), ...chunksOf(words.slice(length))];
}

function sizeTerm(size: string): Term {
  const smaller = String(Number(size) - 1);
  return [
    anyOf([`#size${size}`]),
    { words: [SIZE_WORDS, [size]], adjacent: true },
    ...(Number(size) >= 1 ? [{ words: [SIZE_WORDS, [smaller], [size]], adjacent: true }] : []),
  ];
}

/** "Bookends" may have been listed as "book ends". */
function splits(word: string): Wording[] {
  return Array.from({ length: Math.max(0, word.length - 5) }, (_, n) => [
    word.slice(0, n + 3),
    word.slice(n + 3),
  ])
    .filter((halves) => halves.every(isEnglish))
    .map((halves) => ({ words: halves.map(inflections), adjacent: true }));
}

function chunkTerm(chunk: Chunk): Term {
  const [first = '', second = ''] = chunk;
  if (isSize(chunk)) return sizeTerm(second);
  const named = vocabulary.terms.get(chunk.join(''));
  if (chunk.length === 1) return named ?? [anyOf(inflections(first)), ...splits(first)];
  // The words may also stand apart: "travel cot" finds "Cot for travel".
  const apart = chunk.map((word) => vocabulary.synonyms.get(word) ?? inflections(word));
  return [...(named ?? []), { words: apart, adjacent: false }];
}

/** Nor may a space hide a match: "book ends" finds "Bookends". */
function joinedWith(left: Chunk | undefined, right: Chunk | undefined, open: boolean): Wording[] {
  const joined = `${left?.at(-1) ?? '-'}${right?.[0] ?? '-'}`;
  if (!isPlainWord(joined)) return [];
  return [anyOf(open ? [`${joined}*`] : inflections(joined))];
}

const namesByOpening = group(vocabulary.names, (name) => name.slice(0, 2));

export function completionsOf(start: string): string[] {
  const names = start.length < 2 ? vocabulary.names : namesByOpening.get(start.slice(0, 2));
  return names?.filter((name) => name.startsWith(start)) ?? [];
}

function completions(start: string): Wording[] {
  const names = start.length >= 4 ? completionsOf(start) : [];
  const terms = names.length <= FEW_COMPLETIONS ? names.map((name) => chunkTerm([name])) : [];
  return [anyOf([`${start}*`]), ...new Set(terms.flat())];
}

interface Hints {
  unwanted?: string;
  under?: number;
}

function readHints(hints: (Hint | null | undefined)[]): Hints {
  const ages = hints.flatMap((hint) => (hint && 'under' in hint ? [hint.under] : []));
  const others = hints.flatMap((hint) => (hint && 'not' in hint ? [hint] : []));
  const [only, ...rest] = others;
  const says = (word: string): string => toTsquery([chunkTerm([word])]);
  return {
    under: ages.length > 0 ? Math.max(...ages) : undefined,
    unwanted: only && rest.length === 0 ? `${says(only.not)}&!${says(only.name)}` : undefined,
  };
}

/** What a listing must mention, and the little that filler words rule out. */
export function readTerms(
  words: readonly string[],
  { corrections, unfinished }: Reading,
  hasAge: boolean,
): Hints & { terms: Term[] } {
  const chunks = chunksOf(words);
  const hints = chunks.map((chunk) => vocabulary.filler.get(chunk.join('')));
  // "Baby" beside another word is a hint. Alone, it is what the parent is looking for.
  const onlyFiller = !hasAge && !hints.includes(undefined);
  const isLast = (index: number): boolean => unfinished && index === chunks.length - 1;

  const terms = chunks.flatMap((chunk, index): Term[] => {
    if (hints[index] !== undefined && !(onlyFiller && hints[index])) return [];
    const kept = corrections.filter(({ keep, meant }) => keep && chunk.includes(meant));
    return [
      [
        ...chunkTerm(chunk),
        ...(isLast(index) ? completions(chunk.join('')) : []),
        ...kept.map(({ typed, meant }) => phraseOf(chunk.map((w) => (w === meant ? typed : w)))),
        ...joinedWith(chunks[index - 1], chunk, isLast(index)),
        ...joinedWith(chunk, chunks[index + 1], isLast(index + 1)),
      ],
    ];
  });
  const { unwanted, under } = readHints(onlyFiller ? [] : hints);
  return { terms, unwanted, under: hasAge ? undefined : under };
}
