import { foldText } from '../rules/text';

// Tells a thing that a listing offers from one that it only talks about. Patterns run on folded
// text, and look at a fixed distance each way, so their cost is linear in the text's length.

export interface ListingText {
  title: string;
  description: string;
}

/** Folded, and cut wherever punctuation ends the reach of a word such as "no". */
export function clausesOf(text: string): string[] {
  return text
    .replace(/[&+]/g, ' and ')
    .split(/[,;:!?()\n–—]|\.(?!\d)| - /)
    .map(foldText)
    .filter(Boolean);
}

/** Joins patterns that are written with commas between. */
export const oneOf = (list: string): string => `(?:${list.trim().split(/,\s+/).join('|')})`;

/** Any of these whole words or phrases, singular or plural. */
export const phrases = (list: string): RegExp => new RegExp(`\\b${oneOf(list)}(?:e?s)?\\b`, 'g');

/** Up to `count` words that stay within one noun phrase. */
export const fewWords = (count: number): string =>
  `(?:(?!(?:and|with|but|plus|so|just|also|on|in|to|from|of|for|including)\\b)\\w+ ){0,${count}}`;

export interface Mention {
  before: string;
  after: string;
}

const REACH = 60;

export function mentionsIn(clause: string, pattern: RegExp): Mention[] {
  return Array.from(clause.matchAll(pattern), ({ index, 0: { length } }) => ({
    before: clause.slice(Math.max(0, index - REACH), index),
    after: clause.slice(index + length, index + length + REACH),
  }));
}

const absent = oneOf(`no, not, without, minus, excluding, excludes, nor, never, isnt, free of,
  (?:doesnt|dont|does not|do not) (?:come with|include|have|use|contain|need)`);
const wanted = oneOf(`(?<!longer |not |dont |never )needs?(?: to (?:buy|get))?, buy, your own,
  requires?, instead of, similar to, like an?, replaced (?:it )?(?:with|by), upgraded to`);
const usedWith =
  oneOf(`(?<!free |ready )for, fits?, to fit, takes, accepts, compatible with, use[ds]? (?:with|in|on),
  works? (?:with|in|on), (?:clip|attach|fit|fasten|strap|hang|hook|wrap|goe?)s? (?:a?round|on|onto|to|in|into|over|under|from),
  about, (?:safe|great|handy|ideal) in, shaped like, pictures? of`);

const DENIES = new RegExp(`\\b${absent} ${fewWords(3)}$`);
const LEADS_AWAY = new RegExp(`\\b(?:${wanted} ${fewWords(6)}|${usedWith} ${fewWords(3)})$`);

/** A part or an extra, when it follows the thing's name. */
const accessory = oneOf(`(?:rain ?|sun ?)?cover, protector, sheet, adapt[eo]r, mirror, toy, liner,
  footmuff, blanket, organiser, tray, (?:travel |carry |storage )?bag, holder, hook, clip, strap,
  sticker, shade, canopy, parasol, compatible, friendly, free, stain, dispenser, container, storage,
  cabinet, cupboard, stand, book, wheel`);

const FOLLOWS_AWAY = new RegExp(
  `^ (?:${accessory}s?\\b|(?:is |are )?(?:not|isnt|arent) (?:included|supplied|provided|needed)|(?:is |are )?(?:needed|required|removed|missing)\\b)`,
);

export const isDenied = ({ before }: Mention): boolean => DENIES.test(before);

/** False for "no mattress", "fits a car seat" and "car seat cover". */
export function isOffered(mention: Mention): boolean {
  return (
    !isDenied(mention) && !LEADS_AWAY.test(mention.before) && !FOLLOWS_AWAY.test(mention.after)
  );
}
