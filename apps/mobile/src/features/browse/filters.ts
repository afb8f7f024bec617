import {
  ageLabel,
  radiusChoices,
  shoeSizeLabel,
  startingRadius,
  type AgeRange,
  type CategoryId,
  type Condition,
  type ListedWithin,
  type SearchFilters,
} from '@hand-me-down/contract';
import { useMemo } from 'react';
import { createUserStore } from '@/core';

/** Null means no limit. */
export interface Filters {
  radius: number | null;
  listedWithin: ListedWithin | null;
  category: CategoryId | null;
  age: AgeRange | null;
  shoeSize: number | null;
  /** This or better. */
  condition: Extract<Condition, 'like_new' | 'good'> | null;
  canDropOff: boolean;
  sort: NonNullable<SearchFilters['sort']>;
}

/** Everything that narrows a search but its distance, switched off. */
export const unfiltered = {
  listedWithin: null,
  category: null,
  age: null,
  shoeSize: null,
  condition: null,
  canDropOff: false,
} satisfies Partial<Filters>;

export const periodLabels = { '24h': '24 h', '7d': '7 days', '30d': '30 days' } as const;

export const minimumConditionLabels = { good: 'Good or better', like_new: 'Like new' } as const;

/** Holds only what the parent has chosen, so the starting radius follows them when they move. */
const useChosen = createUserStore<Partial<Filters>>('browse-filters', {});

export function chooseFilters(chosen: Partial<Filters>): void {
  useChosen.setState(chosen);
}

export function useFilters(district: string): { filters: Filters; defaults: Filters } {
  const chosen = useChosen();
  const defaults = useMemo<Filters>(
    () => ({ ...unfiltered, radius: startingRadius(district), sort: 'nearest' }),
    [district],
  );
  return { filters: { ...defaults, ...chosen }, defaults };
}

/** The same filters as the server takes them. */
export function searchFiltersOf(filters: Filters): SearchFilters {
  return {
    radius_miles: filters.radius ?? undefined,
    listed_within: filters.listedWithin ?? undefined,
    category_id: filters.category ?? undefined,
    age_from: filters.age?.from,
    age_to: filters.age?.to,
    shoe_size: filters.shoeSize ?? undefined,
    condition: filters.condition ?? undefined,
    can_drop_off: filters.canDropOff || undefined,
    sort: filters.sort,
  };
}

export function isNarrowed(filters: Filters): boolean {
  return Object.entries(unfiltered).some(([name, off]) => filters[name as keyof Filters] !== off);
}

/** Those that are on, bar the distance and the category, which have controls on the screen. */
export function activeFilters(filters: Filters): { label: string; off: Partial<Filters> }[] {
  const { age, shoeSize, condition, canDropOff, listedWithin, sort } = filters;
  const all: [string | null | false, Partial<Filters>][] = [
    [age && ageLabel(age), { age: null }],
    [shoeSize !== null && shoeSizeLabel(shoeSize), { shoeSize: null }],
    [condition && minimumConditionLabels[condition], { condition: null }],
    [canDropOff && 'Can drop off', { canDropOff: false }],
    [listedWithin && `Last ${periodLabels[listedWithin]}`, { listedWithin: null }],
    [sort === 'newest' && 'Newest first', { sort: 'nearest' }],
  ];
  return all.flatMap(([label, off]) => (label ? [{ label, off }] : []));
}

export function widerRadius(radius: number): number | null {
  return radiusChoices.find((choice) => choice > radius) ?? null;
}

export function radiusLabel(radius: number | null): string {
  if (radius === null) return 'All UK';
  return radius === 1 ? '1 mile' : `${radius} miles`;
}
