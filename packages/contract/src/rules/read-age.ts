import { ageBands, newborn, oldestAge, spanOfAges, type AgeRange } from './ages';
import { isFootwear, suggestCategory } from './suggestions';

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(
    ' ',
  );

const AMOUNT = `(\\d{1,3}(?:\\.5)?|${NUMBER_WORDS.join('|')})`;
const UNIT = '(?:[ -]?(months?|mnths?|mths?|mos?|m|years?|yrs?|y/o|yo|y)(?:[ -]?olds?)?)';
const AGED = '(age[ds]?[ :]*)?';
const TO = '(?: ?[-/] ?| to )';
const ONWARDS = '(?: ?\\+| plus| (?:and|&) (?:up|over)| upwards)';

/** Continental sizes give a child's height, in steps of 6 cm. The first is for a newborn. */
const HEIGHTS = { shortest: 56, step: 6, tallest: 176 };

/** "Group 0+" and "used for 6 months" give no age. */
function isSomethingElse(before: string, phrase: string): boolean {
  const isBareNumber = !/[a-z]/.test(phrase);
  if (isBareNumber && /\b(group|stage|level|step|years?|uk) $/.test(before)) return true;
  return /\b(used|worn)( for)? $/.test(before);
}

interface Setting {
  /** On clothes, a bare "2-3" or "104cm" is an age. On shoes or a mattress it is not. */
  clothes: boolean;
  /** Nothing says what the thing is, as in a search for just "104cm". */
  unknown: boolean;
  before: string;
  after: string;
}

type Parts = (string | undefined)[];
type Reader = (parts: Parts, setting: Setting) => AgeRange | undefined;

const amountOf = (text = ''): number => (/^\d/.test(text) ? +text : NUMBER_WORDS.indexOf(text));
const isMonths = (unit?: string): boolean => unit?.startsWith('m') ?? false;
const months = (amount?: string, unit?: string): number =>
  amountOf(amount) * (isMonths(unit) ? 1 : 12);

/** Without a unit, "6-9" can only be months and "6-7" only years. */
function bareSize(from: number, to: number): AgeRange | undefined {
  if (from > 0 && to - from <= 2) return { from: from * 12, to: to * 12 };
  return from % 3 === 0 && to % 3 === 0 && to <= 36 ? { from, to } : undefined;
}

const readRange: Reader = ([aged, low, lowUnit, high, unit], { clothes }) => {
  if (!unit && !aged) return clothes ? bareSize(amountOf(low), amountOf(high)) : undefined;
  const to = months(high, unit);
  if (!unit && (to > oldestAge || amountOf(low) === 0) && amountOf(high) % 3 === 0) {
    return bareSize(amountOf(low), amountOf(high));
  }
  const from = months(low, lowUnit ?? unit);
  // "18-2y" leaves out the first unit.
  return { from: from > to && !lowUnit && from >= 108 ? amountOf(low) : from, to };
};

const readOnwards: Reader = ([aged, amount, unitBefore, unitAfter], { before, after }) => {
  const unit = unitBefore ?? unitAfter;
  const isCount = /\bsize $/.test(before) || /^ ?(\d|[a-z]{2,}[^s\W]s\b)/.test(after);
  return unit || aged || !isCount ? { from: months(amount, unit), to: oldestAge } : undefined;
};

const readOneAge: Reader = ([aged, amount, unit], { clothes }) => {
  const from = months(amount, unit);
  const mayBeMetres = unit === 'm' && !aged && !clothes && from % 3 !== 0;
  if ((!unit && !aged) || mayBeMetres) return undefined;
  return { from, to: isMonths(unit) || from % 12 !== 0 ? from : from + 11 };
};

const readHeight: Reader = ([height], { clothes, unknown, before, after }) => {
  const isMeasurement = /\d ?(cm ?)?x ?$/.test(before) || /^ ?x ?\d/.test(after);
  const steps = (Number(height) - HEIGHTS.shortest) / HEIGHTS.step;
  if (isMeasurement || !(clothes || unknown) || !Number.isInteger(steps)) return undefined;
  if (steps < -1 || Number(height) > HEIGHTS.tallest) return undefined;
  return steps <= 0 ? newborn : (ageBands[steps - 1] ?? ageBands.at(-1));
};

const phrase = (source: string): RegExp =>
  new RegExp(`(^|[^a-z\\d.]|\\D\\.)(?:${source})(?![a-z\\d]|\\.\\d)`, 'g');

/** Longer forms come first, so that "2-3y" is not read as "3y". */
const readers: [RegExp, Reader][] = [
  [phrase(`${AGED}${AMOUNT}${UNIT}?${TO}${AMOUNT}${UNIT}?`), readRange],
  [
    phrase(`(?:up ?to|under|(?:from )?(?:birth|newborn)${TO}) ?${AMOUNT}${UNIT}`),
    ([amount, unit]) => ({ from: 0, to: months(amount, unit) }),
  ],
  [phrase(`${AGED}${AMOUNT}${UNIT}?${ONWARDS}${UNIT}?`), readOnwards],
  [
    phrase(`from (?:age )?${AMOUNT}${UNIT}`),
    ([amount, unit]) => ({ from: months(amount, unit), to: oldestAge }),
  ],
  [phrase(`${AGED}${AMOUNT}${UNIT}?`), readOneAge],
  [phrase('(\\d{2,3}) ?cms?'), readHeight],
  [phrase('new[ -]?borns?|nb|first size|tiny baby|premature|preemie'), () => newborn],
];

function isPossible({ from, to }: AgeRange): boolean {
  return [from, to].every(Number.isInteger) && from <= to && to <= oldestAge && from < oldestAge;
}

function kindOfThing(text: string): Pick<Setting, 'clothes' | 'unknown'> {
  const category = suggestCategory(text);
  return { clothes: category === 'clothing' && !isFootwear(text), unknown: !category };
}

/** The age that some text mentions, the phrases that give it, and the rest, in lower case. */
export function splitAge(text: string): { age: AgeRange | null; phrases: string[]; rest: string } {
  const ages: AgeRange[] = [];
  const phrases: string[] = [];
  let rest = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/(\d) ?(½|1\/2)/g, '$1.5');

  for (const [pattern, read] of readers) {
    rest = rest.replace(pattern, (match, lead: string, ...others: unknown[]) => {
      const [offset, whole] = others.slice(-2) as [number, string];
      const before = whole.slice(0, offset) + lead;
      if (isSomethingElse(before, match)) return match;
      const after = whole.slice(offset + match.length);
      const age = read(others.slice(0, -2) as Parts, { ...kindOfThing(text), before, after });
      if (!age || !isPossible(age)) return match;
      ages.push(age);
      phrases.push(match.slice(lead.length));
      return lead;
    });
  }
  return { age: spanOfAges(ages), phrases, rest };
}

/** Reads "coat 2-3y", "12-18m", "newborn", "age 5", "104cm" or "3+". Several ages give their span. */
export function readAge(title: string): AgeRange | null {
  return splitAge(title).age;
}
