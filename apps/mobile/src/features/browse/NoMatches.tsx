import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/ui';
import { chooseFilters, radiusLabel, widerRadius, type Filters } from './filters';

/** Loosens the distance first, then the other filters; with none left, it invites a listing. */
function nextStep({
  radius,
  listedWithin,
  category,
}: Filters): ComponentProps<typeof EmptyState>['action'] {
  if (radius !== null) {
    const wider = widerRadius(radius);
    return {
      label: wider === null ? 'Look across the UK' : `Widen to ${radiusLabel(wider)}`,
      onPress: () => chooseFilters({ radius: wider }),
    };
  }
  if (listedWithin ?? category) {
    return {
      label: 'Show any date and category',
      onPress: () => chooseFilters({ listedWithin: null, category: null }),
    };
  }
  return { label: 'List something of yours', onPress: () => router.push('/give') };
}

export function NoMatches({ filters }: { filters: Filters }): ReactElement {
  const everywhere = filters.radius === null;
  return (
    <EmptyState
      illustration="search"
      title={
        everywhere ? 'No items match anywhere in the UK.' : 'No items match – try a wider distance.'
      }
      action={nextStep(filters)}
    />
  );
}
