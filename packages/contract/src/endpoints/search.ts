import { districtCode, pageOf, pageQuery } from '../models/fields';
import { itemCard } from '../models/item';
import { categoryIds } from '../rules/categories';
import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const listedWithinHours = { '24h': 24, '7d': 7 * 24, '30d': 30 * 24 } as const;
export type ListedWithin = keyof typeof listedWithinHours;

const searchFilters = s.object(
  s.partial({
    query: s.text({ name: 'a search', min: 0, max: limits.searchQuery }),
    category_id: s.oneOf(categoryIds),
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
