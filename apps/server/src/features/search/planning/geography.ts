import { districts, getDistrict, type District } from '@hand-me-down/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

// Distances are whole centimetres, so that this file and Postgres put districts in the same order.

export const CENTIMETRES_PER_MILE = 160_934.4;
/** The figure behind the contract's `milesBetween`. */
const EARTH_DIAMETER = 2 * 637_100_880;
const RADIANS = Math.PI / 180;

/** Puts a parent's own district before others that share its centroid. */
const OWN_DISTRICT = -1;

/** Haversine, from a point to the row named `items`. */
export function centimetresFrom(
  lat: Expression<unknown>,
  lng: Expression<unknown>,
): RawBuilder<number> {
  return sql`round(${sql.lit(EARTH_DIAMETER)} * asin(sqrt(
    sin(radians(items.lat - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(items.lat)) * sin(radians(items.lng - ${lng}) / 2) ^ 2
  )))`;
}

/** The sort key of the row named `items`. Its twin is `distanceBetween`. */
export function distanceFrom(
  code: Expression<unknown>,
  lat: Expression<unknown>,
  lng: Expression<unknown>,
): RawBuilder<number> {
  return sql`CASE items.district_code WHEN ${code} THEN ${sql.lit(OWN_DISTRICT)}
    ELSE ${centimetresFrom(lat, lng)} END`;
}

const hav = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;

function distanceBetween(from: District, to: District): number {
  if (from === to) return OWN_DISTRICT;
  const across = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const haversine = hav(to.lat - from.lat) + across * hav(to.lng - from.lng);
  return Math.round(EARTH_DIAMETER * Math.asin(Math.sqrt(haversine)));
}

/** A little more than the degrees that hold an area. It is for radiuses well short of the pole. */
export function boxAround({
  lat,
  lng,
  miles,
}: Record<'lat' | 'lng' | 'miles', number>): Record<'south' | 'north' | 'west' | 'east', number> {
  const up = ((miles + 0.01) * CENTIMETRES_PER_MILE) / (EARTH_DIAMETER / 2) / RADIANS;
  const across = up / Math.cos((lat + up) * RADIANS);
  return { south: lat - up, north: lat + up, west: lng - across, east: lng + across };
}

/** A district or a postcode area. */
export interface Place {
  code: string;
  /** Its likely share of all listings. */
  share: number;
}

export interface DistrictPlace extends Place {
  district: District;
  area: Place;
}

const TYPICAL_POSTCODES = 600;
const sizeOf = ({ postcodes }: District): number => postcodes ?? TYPICAL_POSTCODES;
const country = districts.reduce((sum, district) => sum + sizeOf(district), 0);

const areas = new Map<string, Place>();
const places = districts.map((district): DistrictPlace => {
  const code = district.code.replace(/\d.*/, '');
  const area = areas.get(code) ?? { code, share: 0 };
  const share = sizeOf(district) / country;
  areas.set(code, area);
  area.share += share;
  return { code: district.code, share, district, area };
});

/** Two bytes a district, so all 2,816 origins together come to 16 MB. */
const orders = new Map<District, Uint16Array>();

/** Room for a district's index below its distance, so that plain numbers can be sorted. */
const INDEXES = 4096;

function nearestFirst(origin: District): Uint16Array {
  let order = orders.get(origin);
  if (!order) {
    const keys = new Float64Array(
      districts.map((to, index) => (distanceBetween(origin, to) - OWN_DISTRICT) * INDEXES + index),
    );
    order = new Uint16Array(keys.sort().map((key) => key % INDEXES));
    orders.set(origin, order);
  }
  return order;
}

const placeAt = (order: Uint16Array, rank: number): DistrictPlace =>
  places[order[rank] ?? 0] as DistrictPlace;

function countWithin(origin: District, distance: number): number {
  if (distance < OWN_DISTRICT) return 0;
  if (distance === Infinity) return places.length;
  const order = nearestFirst(origin);
  let low = 0;
  for (let high = order.length; low < high;) {
    const middle = (low + high) >> 1;
    if (distanceBetween(origin, placeAt(order, middle).district) <= distance) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The districts from one distance to another, both included. */
export interface Ring {
  origin: District;
  inner: number;
  outer: number;
  places: DistrictPlace[];
  share: number;
}

export function wholeCountry(originCode: string): Pick<Ring, 'origin' | 'inner' | 'outer'> {
  return { origin: getDistrict(originCode), inner: OWN_DISTRICT, outer: Infinity };
}

/** Grows outwards from `inner` until it holds `wantedShare` of all listings, or reaches `outer`. */
export function growRing(
  { origin, inner, outer }: Pick<Ring, 'origin' | 'inner' | 'outer'>,
  wantedShare = Infinity,
): Ring {
  if (inner === OWN_DISTRICT && outer === Infinity && wantedShare >= 1)
    return { origin, inner, outer, places, share: 1 };

  const order = nearestFirst(origin);
  const ring: Ring = { origin, inner, outer, places: [], share: 0 };
  let end = countWithin(origin, outer);
  for (let rank = countWithin(origin, inner - 1); rank < end; rank++) {
    const place = placeAt(order, rank);
    ring.places.push(place);
    ring.share += place.share;
    if (ring.share >= wantedShare && rank + 1 < end) {
      // Districts at just the same distance stay in one ring.
      ring.outer = distanceBetween(origin, place.district);
      end = countWithin(origin, ring.outer);
    }
  }
  return ring;
}

export const isEverywhere = (ring: Ring): boolean => ring.places.length === places.length;

/** The postcode areas that have a district within so many miles. */
export function areasWithin(originCode: string, miles = Infinity): string[] {
  const ring = growRing({ ...wholeCountry(originCode), outer: miles * CENTIMETRES_PER_MILE });
  return [...new Set(ring.places.map(({ area }) => area.code))];
}

const FIRST_SHARE = 0.003;
const GROWTH = 8;

/** Miles that reach ever more of the country beyond a sort key, for a table too small to plan for. */
export function* growingRadiuses(originCode: string, inner = OWN_DISTRICT): Generator<number> {
  for (let share = FIRST_SHARE; share < 1; share *= GROWTH) {
    const { outer } = growRing({ ...wholeCountry(originCode), inner }, share);
    yield (outer + 1) / CENTIMETRES_PER_MILE;
  }
}
