import {
  ageBands,
  filteredAge,
  getDistrict,
  monthsBetween,
  oldestAge,
  searchedAge,
  spanOfAges,
  type AgeRange,
} from '@hand-me-down/contract';
import type { Row } from '../../db/tables';
import { boxAround, cuesOfSearch, isSettled } from '../search';

// An alert is filed under each word that could set it off, with its place, category and age. A
// listing then looks only where it could be wanted. Keys may let through an alert that does not
// match, but never hide one that does.

/** An alert is filed on the first of these grids that reaches as far as it does. */
const REACHES = [5, 10, 25, 50];
const EVERYWHERE = -1;
const MILES_PER_DEGREE = { lat: 69, lng: 40 };

/** Cells are about twice their grid's reach across, so a listing is near four or so of each. */
function cellOf(grid: number, lat: number, lng: number): number {
  const side = 2 * (REACHES[grid] ?? 0);
  const row = Math.floor((lat * MILES_PER_DEGREE.lat) / side);
  const column = Math.floor(((lng + 20) * MILES_PER_DEGREE.lng) / side);
  return (grid * 1000 + row) * 1000 + column;
}

export function cellsAround(place: { lat: number; lng: number }): number[] {
  const cells = [EVERYWHERE];
  for (const [grid, miles] of REACHES.entries()) {
    const { south, north, west, east } = boxAround({ ...place, miles });
    const width = cellOf(grid, south, east) - cellOf(grid, south, west);
    for (let first = cellOf(grid, south, west); first <= cellOf(grid, north, west); first += 1000) {
      for (let column = 0; column <= width; column++) cells.push(first + column);
    }
  }
  return cells;
}

/** `any` also takes listings that give no age. `growing` ages are filed as they were at the epoch. */
type AgeKind = 'any' | 'fixed' | 'growing';

const shelfOf = (category: string, kind: AgeKind): string => `${category}/${kind}`;
/** The alerts of wanted posts have no category, and are kept apart so that a draft can ask for them alone. */
const POSTS = 'posts';

const monthNumber = (at: Date): number => monthsBetween(new Date(0), at);
const ALL_AGES: AgeRange = { from: 0, to: oldestAge };

export function keysOf({
  id,
  wanted_id,
  filters,
  grows,
  created_at,
}: Pick<
  Row<'alerts'>,
  'id' | 'wanted_id' | 'filters' | 'grows' | 'created_at'
>): Row<'alert_keys'>[] {
  const { lat, lng } = getDistrict(filters.from_district);
  const grid = REACHES.findIndex((reach) => (filters.radius_miles ?? Infinity) <= reach);
  const kind = grows ? 'growing' : filteredAge(filters) ? 'fixed' : 'any';
  // Whether "2-3" is an age can turn on the word beside it, and so on how that is corrected.
  const { from, to } = (isSettled(filters) ? searchedAge : filteredAge)(filters) ?? ALL_AGES;
  const since = grows ? monthNumber(new Date(created_at)) : 0;
  return cuesOfSearch(filters).map((word) => ({
    word,
    cell: grid < 0 ? EVERYWHERE : cellOf(grid, lat, lng),
    shelf: wanted_id ? POSTS : shelfOf(filters.category_id ?? '*', kind),
    youngest: from - since,
    oldest: to - since,
    alert_id: id,
  }));
}

export type Shelf = Pick<Row<'alert_keys'>, 'shelf' | 'youngest' | 'oldest'>;

/** Wide enough for `grownAge`, which counts whole months and rounds out to whole sizes. */
function atEpoch(age: AgeRange, now: Date): AgeRange {
  const touching = ageBands.filter(({ from, to }) => from <= age.to && to >= age.from);
  const { from, to } = spanOfAges(touching) ?? age;
  const since = monthNumber(now);
  return { from: from - since, to: to === oldestAge ? oldestAge : to - since + 1 };
}

export function postShelf(age: AgeRange | null): Shelf {
  const { from, to } = age ?? ALL_AGES;
  return { shelf: POSTS, youngest: from, oldest: to };
}

export function shelvesFor(category: string, age: AgeRange | null, now: Date): Shelf[] {
  const ages: Partial<Record<AgeKind, AgeRange>> = age
    ? { any: age, fixed: age, growing: atEpoch(age, now) }
    : { any: ALL_AGES };
  const searches = [category, '*'].flatMap((name) =>
    Object.entries(ages).map(([kind, { from, to }]) => ({
      shelf: shelfOf(name, kind as AgeKind),
      youngest: from,
      oldest: to,
    })),
  );
  return [...searches, postShelf(age)];
}
