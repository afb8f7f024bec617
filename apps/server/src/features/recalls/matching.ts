import {
  clausesOf,
  foldText,
  isOffered,
  mentionsIn,
  phrases,
  type ListingText,
} from '@hand-me-down/contract';
import { isCoined, isDescriptive, productKinds } from './vocabulary';

// GOV.UK has no brand or model field, so both are read from a notice's title.

export interface RecalledProduct {
  /** One word or two, folded and joined. */
  brand: string;
  /** One everyday word, such as "Acorn", which means a brand only in a listing's title. */
  ambiguous: boolean;
  /** The word after the brand, where that is a model's name. */
  model: string | undefined;
  kind: RegExp;
  forDolls: boolean;
}

const DOLLS = /\b(?:dolls?|dolly)\b/;

/** "Product Recall: Tuckaby pram (2601-0001)" names "Tuckaby pram". */
export function recalledName(title: string): string {
  return title
    .replace(/^product [a-z ]+: ?/i, '')
    .replace(/\(\d{4}-\d{4}[^()]*\)/g, '')
    .trim();
}

const wordsOf = (folded: string): string[] =>
  folded.split(' ').filter((word) => word !== '' && word !== 'and');

/** The kind named last is the thing itself: a "pram rattle" is a rattle. */
function lastKindIn(name: string): { kind: RegExp; start: number } | undefined {
  const [known] = productKinds
    .flatMap((kind) =>
      Array.from(name.matchAll(kind), ({ index, 0: text }) => ({
        kind,
        start: index,
        end: index + text.length,
      })),
    )
    .sort((a, b) => b.end - a.end || a.start - b.start);
  if (known) return known;
  const noun = wordsOf(name).findLast((word) => !isDescriptive(word) && !/\d/.test(word));
  return noun
    ? { kind: phrases(noun.replace(/s$/, '')), start: name.lastIndexOf(noun) }
    : undefined;
}

function brandAmong(words: string[]): string[] {
  const [first = '', second = ''] = words;
  if (!first || isCoined(first)) return words.slice(0, 1);
  if (isDescriptive(first) && (!second || isDescriptive(second))) {
    return words.filter(isCoined).slice(0, 1);
  }
  if (isDescriptive(first)) return isCoined(second) ? [second] : [first, second];
  return second && !isDescriptive(second) ? [first, second] : [first];
}

/** Null where the title names no brand, as many from online marketplaces do not. */
export function readRecall(title: string): RecalledProduct | null {
  const [sold = ''] = foldText(recalledName(title)).split(/ (?:sold|supplied|presenting) /);
  const [described = '', maker] = sold.split(' by ');
  const [name = ''] = described.split(/ (?:with|for) /);
  const product = lastKindIn(name);
  if (!product) return null;

  const words = wordsOf(maker ?? name.slice(0, product.start));
  const brand = brandAmong(words);
  const last = brand.at(-1);
  if (!last) return null;
  return {
    brand: brand.join(''),
    ambiguous: brand.length === 1 && !isCoined(last),
    model: words.slice(words.indexOf(last) + 1).find((word) => !isDescriptive(word)),
    kind: product.kind,
    forDolls: DOLLS.test(sold),
  };
}

/** Every word and pair of words, so that "Snuggle Bee" finds "SnuggleBee" and the reverse. */
export function possibleBrands({ title, description }: ListingText): string[] {
  const words = wordsOf(foldText(`${title} ${description}`));
  const spellings = words.flatMap((word, index) => [word, word + (words[index + 1] ?? '')]);
  return [...new Set(spellings.flatMap((word) => [word, word.replace(/s$/, '')]))];
}

/** Whether a listing offers both the recalled brand and that product or model. */
export function namesRecalled(listing: ListingText, recalled: RecalledProduct): boolean {
  const brandName = Array.from(recalled.brand).join('(?: | and )?');
  const brand = phrases(brandName);
  const offers = (clause: string, name: RegExp): boolean =>
    mentionsIn(clause, name).some(isOffered);

  const title = clausesOf(listing.title);
  const all = [...title, ...clausesOf(listing.description)];
  const inTitle = (name: RegExp): boolean => title.some((clause) => offers(clause, name));
  if (DOLLS.test(title.join(' ')) && !recalled.forDolls) return false;

  const branded = (recalled.ambiguous ? title : all).filter((clause) => offers(clause, brand));
  if (branded.length === 0) return false;
  if (branded.some((clause) => offers(clause, recalled.kind))) return true;

  // Apart, as in "High chair" and "Made by Tuckaby", they count unless the brand is another thing's.
  const namesAKind = (clause: string): boolean =>
    productKinds.some((kind) => clause.search(kind) >= 0);
  if (inTitle(recalled.kind)) return !branded.every(namesAKind);
  if (title.some(namesAKind)) return false;
  if (recalled.model && inTitle(phrases(`${brandName} (?:\\w+ )?${recalled.model}`))) return true;
  return inTitle(brand) && all.some((clause) => offers(clause, recalled.kind));
}
