/** Months, both ends included. "2-3y" is 24 to 36, as on the label; "age 3" is 36 to 47. */
export interface AgeRange {
  from: number;
  to: number;
}

/** Eighteen years. A range that ends here has no upper limit: "3+". */
export const oldestAge = 216;

const bandEdges = [0, 3, 6, 9, 12, 18, 24, 36, 48, 60, 72, 84, 96, 108, 120, 132, 144];

/** The sizes that UK shops sell, youngest first. */
export const ageBands: readonly AgeRange[] = bandEdges.map((from, index) => ({
  from,
  to: bandEdges[index + 1] ?? oldestAge,
}));

export const newborn: AgeRange = { from: 0, to: 1 };

/** A size such as "2-3y", as against a child's age such as "3 years" or "6 months". */
export function isSize({ from, to }: AgeRange): boolean {
  return to > from && to % 12 !== 11;
}

/** Age 3 suits both "2-3y" and "3-4y", but those two sizes only touch, and do not overlap. */
export function agesOverlap(a: AgeRange, b: AgeRange): boolean {
  const shared = Math.min(a.to, b.to) - Math.max(a.from, b.from);
  return isSize(a) && isSize(b) ? shared > 0 : shared >= 0;
}

/** The smallest range that holds them all, as for a mixed bag. Null for none. */
export function spanOfAges(ages: readonly AgeRange[]): AgeRange | null {
  if (ages.length === 0) return null;
  return {
    from: Math.min(...ages.map(({ from }) => from)),
    to: Math.max(...ages.map(({ to }) => to)),
  };
}

export function sameAge(a: AgeRange | null, b: AgeRange | null): boolean {
  return a?.from === b?.from && a?.to === b?.to;
}

const count = (amount: number, unit: string): string =>
  `${amount} ${unit}${amount === 1 ? '' : 's'}`;

const inWholeYears = (months: number): boolean => months >= 24 && months % 12 === 0;

/** "Newborn", "6–9 months", "2–3 years", "18 months–3 years", "5 years" or "3+ years". */
export function ageLabel(age: AgeRange): string {
  const { from, to } = age;
  const oneAge = (months: number): string =>
    inWholeYears(months) ? count(months / 12, 'year') : count(months, 'month');

  if (sameAge(age, newborn)) return 'Newborn';
  if (to === oldestAge) return oneAge(from).replace(/^\d+/, '$&+');
  if (from === to) return count(from, 'month');
  if (from % 12 === 0 && to === from + 11 && from > 0) return count(from / 12, 'year');
  if (to === 24 || !inWholeYears(to)) return `${from}–${to} months`;
  return from % 12 === 0 ? `${from / 12}–${to / 12} years` : `${oneAge(from)}–${oneAge(to)}`;
}
