import {
  ageLabel,
  categoryLabels,
  conditionLabels,
  filteredAge,
  shoeSizeLabel,
  type SearchFilters,
} from '@hand-me-down/contract';
import { dotted } from '@/features/items';

export function nameOf({ query, category_id }: SearchFilters): string {
  if (query) return `“${query}”`;
  return category_id ? categoryLabels[category_id] : 'Anything new';
}

/** All that the name leaves out, bar the order and the listed date, which cannot matter. */
export function termsOf(search: SearchFilters): string {
  const { query, category_id, shoe_size, condition, radius_miles, from_district = 'you' } = search;
  const age = filteredAge(search);
  return dotted(
    !!query && !!category_id && categoryLabels[category_id],
    age && ageLabel(age),
    shoe_size !== undefined && shoeSizeLabel(shoe_size),
    !!condition && conditionLabels[condition] + (condition === 'like_new' ? '' : ' or better'),
    !!search.can_drop_off && 'Can drop off',
    radius_miles === undefined ? 'All UK' : `Within ${radius_miles} mi of ${from_district}`,
  );
}
