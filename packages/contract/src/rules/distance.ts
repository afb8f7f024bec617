import { distance } from '@turf/distance';
import { districts, getDistrict } from './districts';

export const radiusChoices = [1, 5, 10, 25, 50] as const;

/** Exact great-circle miles between two districts' centroids. */
export function milesBetween(fromCode: string, toCode: string): number {
  const from = getDistrict(fromCode);
  const to = getDistrict(toCode);
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'miles' });
}

/** The figure that parents see. Null where either place is unknown. */
export function roundedMiles(fromCode: string | null, toCode: string | null): number | null {
  return fromCode && toCode ? Math.round(milesBetween(fromCode, toCode)) : null;
}

export function distanceLabel(miles: number): string {
  const rounded = Math.round(miles);
  return rounded === 0 ? '<1 mi' : `${rounded} mi`;
}

/** The codes of a district and all others whose centroids lie within `miles` of it. */
export function districtsWithin(code: string, miles: number): string[] {
  const { lat } = getDistrict(code);
  return (
    districts
      // A degree of latitude is over 69 miles, so this spares measuring most of the country.
      .filter(
        (other) =>
          Math.abs(other.lat - lat) * 69 <= miles && milesBetween(code, other.code) <= miles,
      )
      .map((other) => other.code)
  );
}

/** Browse starts wider in the countryside, where ten miles would find little. */
export function startingRadius(code: string): 10 | 25 {
  const neighbours = districtsWithin(code, 10).filter((other) => other !== code);
  return neighbours.length < 5 ? 25 : 10;
}
