import excluded from '../data/districts-excluded.json' with { type: 'json' };
import table from '../data/districts.json' with { type: 'json' };
import { foldText } from './text';

export interface District {
  code: string;
  lat: number;
  lng: number;
  place: string;
  /** Live postcodes: a stand-in for population. Unknown in Northern Ireland. */
  postcodes: number | null;
}

type Row = [code: string, lat: number, lng: number, place: string, postcodes: number | null];

export const districts: readonly District[] = (table as Row[]).map(
  ([code, lat, lng, place, postcodes]) => ({ code, lat, lng, place, postcodes }),
);

export const districtAttribution =
  'Contains Ordnance Survey data © Crown copyright and database right 2025. ' +
  'Contains Royal Mail data © Royal Mail copyright and database right 2025. ' +
  'Contains National Statistics data © Crown copyright and database right 2025. ' +
  'Licensed under the Open Government Licence v3.0. ' +
  'Northern Ireland locations and place names adapted from GeoNames, CC BY 4.0. ' +
  'Post towns from Wikipedia’s list of UK postcode districts, CC BY-SA.';

const byCode = new Map(districts.map((district) => [district.code, district]));

const FULL_POSTCODE = /^([A-Z]{1,2}\d[A-Z\d]?)\d[A-Z]{2}$/;
const HALF_TYPED_POSTCODE = /^([A-Z]{1,2}\d[A-Z\d]?)\s+\d[A-Z]?$/;

/** The district part of whatever was typed: ` ls6 1aa ` gives `LS6`. */
function outwardCode(typed: string): string {
  const spaced = typed.trim().toUpperCase();
  const compact = spaced.replace(/\s/g, '');
  return FULL_POSTCODE.exec(compact)?.[1] ?? HALF_TYPED_POSTCODE.exec(spaced)?.[1] ?? compact;
}

/** Reads a district or a full postcode, in any case and with any spacing. */
export function findDistrict(typed: string): District | undefined {
  return byCode.get(typed) ?? byCode.get(outwardCode(typed));
}

/** For a code that has been validated or stored. */
export function getDistrict(code: string): District {
  const district = byCode.get(code);
  if (!district) throw new Error(`Unknown district ${code}`);
  return district;
}

/** "LS6 Leeds" */
export function districtLabel(code: string): string {
  return `${code} ${getDistrict(code).place}`;
}

/** Sorts as plain text into postal order, in which LS2 comes before LS10. */
const postalKey = (code: string): string =>
  code.replace(/\d+/, (digits) => digits.padStart(2, '0'));

let suggestible: { district: District; place: string }[] | undefined;

/** Sorted and folded once, without `localeCompare`: a phone's engine is slow at both. */
function inPostalOrder(): NonNullable<typeof suggestible> {
  return (suggestible ??= districts
    .map((district) => ({
      district,
      place: foldText(district.place),
      key: postalKey(district.code),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1)));
}

/** Districts for a partly typed code or town name, best first. */
export function suggestDistricts(typed: string, count = 8): District[] {
  const code = outwardCode(typed);
  const town = foldText(typed);
  if (!town) return [];

  const rank = (district: District, place: string): number => {
    if (district.code === code) return 0;
    if (district.code.startsWith(code)) return 1;
    if (place === town) return 2;
    if (place.startsWith(town)) return 3;
    return place.includes(` ${town}`) ? 4 : Infinity;
  };

  return inPostalOrder()
    .map(({ district, place }) => ({ district, rank: rank(district, place) }))
    .filter((candidate) => candidate.rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({ district }) => district);
}

/** Why `findDistrict` found nothing, in words fit for a parent. */
export function explainUnknownDistrict(typed: string): string {
  const code = outwardCode(typed);
  const part = districts.find(
    (district) => /\d$/.test(code) && district.code.replace(/[A-Z]$/, '') === code,
  );
  if (part) return `${code} is split into smaller districts, such as ${part.code}. Choose yours.`;
  if (excluded['outside-uk'].includes(code)) {
    return `${code} is in the Channel Islands or the Isle of Man. Hand-Me-Down covers only the UK.`;
  }
  if (excluded['not-in-use'].includes(code)) {
    return `${code} is no longer in use. Check your current postcode.`;
  }
  if ([...excluded['non-geographic'], ...excluded['no-location']].includes(code)) {
    return `${code} isn’t tied to a place on the map. Enter the district where you live.`;
  }
  return 'Enter a UK postcode district, such as LS6';
}
