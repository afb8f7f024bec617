import { ageBands, oldestAge, spanOfAges, type AgeRange } from '@hand-me-down/contract';

/** The bands that an age lies in. A band that it only touches is left out. */
export function bandsOf(age: AgeRange | null): AgeRange[] {
  if (!age) return [];
  const from = Math.min(age.from, oldestAge - 1);
  const to = Math.max(age.to, from + 1);
  return ageBands.filter((band) => band.from < to && from < band.to);
}

/** A tap outside the range stretches it, at an end trims it, and in the middle starts again. */
export function toggleBand(age: AgeRange | null, band: AgeRange): AgeRange | null {
  const bands = bandsOf(age);
  if (!bands.includes(band)) return spanOfAges([...bands, band]);
  const atEnd = band === bands[0] || band === bands.at(-1);
  return atEnd ? spanOfAges(bands.filter((other) => other !== band)) : band;
}
