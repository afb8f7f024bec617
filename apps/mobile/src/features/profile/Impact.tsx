import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { api, queryKeys } from '@/core';
import { radius, Skeleton, space, Text, useColours } from '@/ui';

const HEIGHT = 98;
const NARROWEST = 120;

interface CountProps {
  count: number;
  what: string;
  ground: 'soft' | 'butter';
}

function Count({ count, what, ground }: CountProps): ReactElement {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.count, { flexBasis, backgroundColor: useColours()[ground] }]}>
      <Text variant="small">
        <Text variant="title">{`${count.toLocaleString('en-GB')}\n`}</Text>
        {`${count === 1 ? 'thing' : 'things'} ${what}`}
      </Text>
    </View>
  );
}

/** Left out when it cannot be had, since a guess or a zero would not be true. */
export function Impact(): ReactElement | null {
  const { data, isLoading } = useQuery({
    queryKey: queryKeys.impact,
    queryFn: ({ signal }) => api.getImpact({ signal }),
    // The tab stays mounted, and is asked again each time that it is opened.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  if (!data) return isLoading ? <Skeleton height={HEIGHT} /> : null;
  const { given_count, nearby } = data;
  return (
    <View style={styles.counts}>
      <Count count={given_count} what="you’ve passed on" ground="soft" />
      {nearby && (
        <Count
          count={nearby.rehomed_count}
          what={`rehomed within ${nearby.radius_miles} miles this month`}
          ground="butter"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  count: { flexGrow: 1, minHeight: HEIGHT, padding: space.md, borderRadius: radius.md },
});
