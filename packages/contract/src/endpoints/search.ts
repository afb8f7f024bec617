import { ageInMonths, condition, shoeSize } from '../models/details';
import { districtCode, pageOf, pageQuery } from '../models/fields';
import { itemCard } from '../models/item';
import { categoryIds } from '../rules/categories';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const listedWithinHours = { '24h': 24, '7d': 7 * 24, '30d': 30 * 24 } as const;
export type ListedWithin = keyof typeof listedWithinHours;

export const searchFilters = s.object(
  s.partial({
    query: s.text({ name: 'a search', min: 0, max: limits.searchQuery }),
    /** Searches for the words as typed, without correcting them. */
    exact: s.boolean(),
    category_id: s.oneOf(categoryIds),
    /** Months. Finds listings whose ages overlap these. Either end may be left open. */
    age_from: ageInMonths,
    age_to: ageInMonths,
    shoe_size: shoeSize,
    /** This or better. */
    condition,
    /** True keeps only listings that the giver can drop off. */
    can_drop_off: s.boolean(),
    listed_within: s.oneOf(Object.keys(listedWithinHours) as ListedWithin[]),
    from_district: districtCode,
    radius_miles: s.number(0, 1000),
    sort: s.oneOf(['nearest', 'newest']),
  }),
);
export type SearchFilters = s.Infer<typeof searchFilters>;

const searchResults = s.object({
  ...pageOf(itemCard).shape,
  /** The ranked search failed, and these come from a plain match on titles. */
  limited: s.boolean(),
  /** What these results are for, when that is not what was typed. `exact` turns it off. */
  corrected_query: s.nullable(s.string()),
  /** Where the closest match is, when there is none within `radius_miles`. */
  nearest_match: s.nullable(
    s.object({
      district_code: s.string(),
      distance_miles: s.integer(),
      /** The smallest of the usual radiuses that reaches it. Null is the whole UK. */
      radius_miles: s.nullable(s.integer()),
    }),
  ),
});
export type SearchResults = s.Infer<typeof searchResults>;

export const searchEndpoints = {
  searchItems: {
    method: 'GET',
    path: '/items/search',
    summary: 'Search available items. Without `radius_miles`, the whole UK',
    access: 'signed-in',
    query: s.object({ ...searchFilters.shape, ...pageQuery }),
    response: searchResults,
  },
} satisfies Record<string, Endpoint>;
