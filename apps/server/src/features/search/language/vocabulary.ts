import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { categoryIds } from '@hand-me-down/contract';
import { StartupError } from '../../../startup-error';
import { anyOf, simplified, type Term, type Wording } from './terms';
import { LITTLE_WORDS, plurals, splitWords } from './words';

/** A word that says whom a thing is for. It excludes only listings that say otherwise. */
export type Hint = { under: number } | { name: string; not: string };

/** One line of a vocabulary file: "names, that, agree > narrower, names, #category". */
interface Line {
  names: string[];
  narrower: string[];
}

export interface Vocabulary {
  /** What a name finds. Its key is the name without spaces, singular or plural. */
  terms: Map<string, Term>;
  /** The same, but only the words that mean just what it does. */
  synonyms: Map<string, string[]>;
  /** Keyed like `terms`. Null is filler that says nothing at all. */
  filler: Map<string, Hint | null>;
  /** Each name once, without spaces. */
  names: string[];
  /** Every word of every name, as well as the keys. */
  words: Set<string>;
}

const spelt = (word: string): string[] => [word, ...plurals(word)];

function keysOf(name: string): string[] {
  const words = splitWords(name);
  return words.reduce(
    (starts, word) => starts.flatMap((start) => spelt(word).map((end) => start + end)),
    [''],
  );
}

/** "high chair" is also "highchair". */
function wordingsOf(name: string): Wording[] {
  if (name.startsWith('#')) return [anyOf([name])];
  const words = splitWords(name);
  const joined = anyOf(spelt(words.join('')));
  return words.length > 1 ? [{ words: words.map(spelt), adjacent: true }, joined] : [joined];
}

function readLine(text: string): Line {
  const [names = [], narrower = [], extra] = text
    .split('>')
    .map((side) => side.split(',').map((name) => name.trim()));
  const isFacet = (name: string): boolean => categoryIds.some((id) => name === `#${id}`);
  const isName = (name: string): boolean => !name.includes('#') && splitWords(name).length > 0;
  if (extra || !names.every(isName) || !narrower.every((name) => isName(name) || isFacet(name))) {
    throw new StartupError(`Can't read this line of the search vocabulary: ${text}`);
  }
  return { names, narrower };
}

function readHint({ names: [name = ''], narrower: [hint = ''] }: Line): Hint | null {
  const [kind, value = ''] = hint.split(' ');
  if (kind === 'under') return { under: Number(value) };
  return kind === 'not' ? { name, not: value } : null;
}

function readLines(text: string): Line[] {
  const lines = text.split('\n').map((line) => line.replace(/\/\/.*/, '').trim());
  return lines.filter(Boolean).map(readLine);
}

export function buildVocabulary(goods: string, fillerText: string): Vocabulary {
  const lines = readLines(goods);
  const linesByKey = new Map<string, Line[]>();
  for (const line of lines) {
    for (const key of new Set(line.names.flatMap(keysOf))) {
      linesByKey.set(key, [...(linesByKey.get(key) ?? []), line]);
    }
  }

  /** A line's names, then its narrower names with all that they find in turn. */
  function reach(from: Line[], seen = new Set<Line>()): string[] {
    return from.flatMap((line) => {
      if (seen.has(line)) return [];
      seen.add(line);
      const below = line.narrower.filter((name) => !name.startsWith('#'));
      const theirLines = below.flatMap((name) => linesByKey.get(keysOf(name)[0] ?? '') ?? []);
      return [...line.names, ...line.narrower, ...reach(theirLines, seen)];
    });
  }

  const vocabulary: Vocabulary = {
    terms: new Map(),
    synonyms: new Map(),
    filler: new Map(),
    names: [
      ...new Set(lines.flatMap(({ names }) => names.map((name) => splitWords(name).join('')))),
    ],
    // So that a slip in "condition" is corrected too.
    words: new Set([...LITTLE_WORDS].filter((word) => word.length > 4)),
  };
  const wordings = new Map<string, Wording[]>();
  for (const name of lines.flatMap(({ names, narrower }) => [...names, ...narrower])) {
    wordings.set(name, wordingsOf(name));
    if (name.startsWith('#')) continue;
    for (const word of spellingsOfName(name)) vocabulary.words.add(word);
    for (const key of keysOf(name)) vocabulary.terms.set(key, wordingsOf(name));
  }
  for (const [key, own] of linesByKey) {
    const found = [...new Set(reach(own))].flatMap((name) => wordings.get(name) ?? []);
    const alike = own.flatMap(({ names }) => names.flatMap((name) => wordings.get(name) ?? []));
    vocabulary.terms.set(key, simplified(found));
    vocabulary.synonyms.set(
      key,
      alike.flatMap(({ words }) => (words.length === 1 ? words.flat() : [])),
    );
  }
  for (const line of readLines(fillerText)) {
    for (const key of line.names.flatMap(keysOf)) vocabulary.filler.set(key, readHint(line));
    for (const word of line.names.flatMap(spellingsOfName)) vocabulary.words.add(word);
  }
  return vocabulary;
}

function spellingsOfName(name: string): string[] {
  const words = splitWords(name);
  return [...words, words.join('')].flatMap(spelt);
}

const FOLDER = path.join(import.meta.dirname, 'vocabulary');
const FILLER = 'filler.txt';
const read = (file: string): string => readFileSync(path.join(FOLDER, file), 'utf8');

const goods = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.txt') && file !== FILLER)
  .map(read)
  .join('\n');

export const vocabulary = buildVocabulary(goods, read(FILLER));

/** Changes whenever the files do. Alerts are then filed again. */
export const vocabularyVersion = hash('sha256', goods + read(FILLER)).slice(0, 12);
