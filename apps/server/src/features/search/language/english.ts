import { englishWords } from '../../../adapters/english-words';

/** A large spelling dictionary. The next size has such words as "scoter", a duck. */
const english = new Set(englishWords(['english', 'british', 'american'], 60));

export const isEnglish = (word: string): boolean => english.has(word);
