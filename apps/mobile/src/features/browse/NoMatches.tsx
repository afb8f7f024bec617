import { districtLabel, type SearchFilters, type SearchResults } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/ui';
import { EmptyTown } from './EmptyTown';
import {
  chooseFilters,
  isNarrowed,
  radiusLabel,
  unfiltered,
  widerRadius,
  type Filters,
} from './filters';
import { WaysToWait } from './WaysToWait';

type Advice = Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'>;

interface Props {
  /** What the empty answer was for. */
  words: string;
  filters: Filters;
  search: SearchFilters;
  nearest: SearchResults['nearest_match'];
}

function widenTo(radius: number | null): Advice['action'] {
  return {
    label: radius === null ? 'Look across the UK' : `Widen to ${radiusLabel(radius)}`,
    onPress: () => chooseFilters({ radius }),
  };
}

/** Offers the one step most likely to find something. With none left, it invites a listing. */
function advice({ words, filters, nearest }: Props): Advice {
  if (nearest) {
    const place = districtLabel(nearest.district_code);
    return {
      message: `The nearest match is in ${place}, ${radiusLabel(nearest.distance_miles)} away.`,
      action: widenTo(nearest.radius_miles),
    };
  }
  if (isNarrowed(filters)) {
    return {
      message: 'Your filters may be hiding something.',
      action: { label: 'Clear filters', onPress: () => chooseFilters(unfiltered) },
    };
  }
  if (filters.radius !== null) return { action: widenTo(widerRadius(filters.radius)) };
  if (!words) return {};
  return { action: { label: 'List something of yours', onPress: () => router.push('/give') } };
}

export function NoMatches(props: Props): ReactElement {
  const everywhere = props.filters.radius === null;
  const nothingListed = !props.words && !isNarrowed(props.filters);
  return (
    <View>
      <EmptyState
        compact
        illustration="search"
        title={
          everywhere
            ? 'No items match anywhere in the UK.'
            : 'No items match – try a wider distance.'
        }
        {...advice(props)}
      />
      {nothingListed ? <EmptyTown search={props.search} /> : <WaysToWait search={props.search} />}
    </View>
  );
}
