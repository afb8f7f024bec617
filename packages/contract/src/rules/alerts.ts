import type { SearchFilters } from '../endpoints/search';
import { ageBands, agesOverlap, oldestAge, spanOfAges, type AgeRange } from './ages';
import { splitAge } from './read-age';

/** Whole calendar months. */
export function monthsBetween(from: Date, to: Date): number {
  const years = to.getUTCFullYear() - from.getUTCFullYear();
  const months = years * 12 + to.getUTCMonth() - from.getUTCMonth();
  return Math.max(0, to.getUTCDate() < from.getUTCDate() ? months - 1 : months);
}

/** The sizes that a child who was this age may need, so many months later. */
export function grownAge(age: AgeRange, months: number): AgeRange {
  if (months === 0) return age;
  const older = (then: number): number => Math.min(then + months, oldestAge);
  const now = { from: older(age.from), to: older(age.to) };
  return spanOfAges(ageBands.filter((band) => agesOverlap(band, now))) ?? now;
}

export function filteredAge({ age_from, age_to }: SearchFilters): AgeRange | null {
  if (age_from === undefined && age_to === undefined) return null;
  return { from: age_from ?? 0, to: age_to ?? oldestAge };
}

export function withAge<Filters extends SearchFilters>(filters: Filters, age: AgeRange): Filters {
  return { ...filters, age_from: age.from, age_to: age.to };
}

/** The age that a search asks for, by its filter or else in its words. */
export function searchedAge(filters: SearchFilters): AgeRange | null {
  return filteredAge(filters) ?? splitAge(filters.query ?? '').age;
}

/** Words without any age that they name: "coat 2-3y" is "coat". */
export function withoutAge(words = ''): string | undefined {
  return splitAge(words).rest.replace(/\s+/g, ' ').trim() || undefined;
}

/** Finds the listings that would answer a wanted post. Its age is `suitsAge`'s question. */
export function wantedSearch(post: {
  title: string;
  district_code: string;
  radius_miles: number;
}): SearchFilters & { from_district: string } {
  return {
    query: withoutAge(post.title),
    from_district: post.district_code,
    radius_miles: post.radius_miles,
  };
}

/** Most toys are listed without an age, so only ages that disagree rule a listing out. */
export function suitsAge(wanted: AgeRange | null, listed: AgeRange | null): boolean {
  return !wanted || !listed || agesOverlap(wanted, listed);
}
