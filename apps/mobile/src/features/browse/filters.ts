import {
  radiusChoices,
  startingRadius,
  type CategoryId,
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
  sort: NonNullable<SearchFilters['sort']>;
}

/** Holds only what the parent has chosen, so the starting radius follows them when they move. */
const useChosen = createUserStore<Partial<Filters>>('browse-filters', {});

export function chooseFilters(chosen: Partial<Filters>): void {
  useChosen.setState(chosen);
}

export function useFilters(district: string): { filters: Filters; defaults: Filters } {
  const chosen = useChosen();
  const defaults = useMemo<Filters>(
    () => ({
      radius: startingRadius(district),
      listedWithin: null,
      category: null,
      sort: 'nearest',
    }),
    [district],
  );
  return { filters: { ...defaults, ...chosen }, defaults };
}

export function widerRadius(radius: number): number | null {
  return radiusChoices.find((choice) => choice > radius) ?? null;
}

export function radiusLabel(radius: number | null): string {
  if (radius === null) return 'All UK';
  return radius === 1 ? '1 mile' : `${radius} miles`;
}
