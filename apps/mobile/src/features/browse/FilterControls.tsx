import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, CountBadge, IconButton, space } from '@/ui';
import { activeFilters, chooseFilters, type Filters } from './filters';

export function FiltersButton(props: { filters: Filters; onPress: () => void }): ReactElement {
  const count = activeFilters(props.filters).length;
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={count > 0 ? `Filters, ${count} on` : 'Filters'}
        variant="outlined"
        onPress={props.onPress}
      />
      <View aria-hidden pointerEvents="none" style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

/** Filters are remembered, so none may act unseen. One tap takes each off. */
export function ActiveFilters({ filters }: { filters: Filters }): ReactElement | null {
  const chips = activeFilters(filters).map(({ label, off }) => ({
    label,
    'aria-label': `Remove filter: ${label}`,
    selected: true,
    removable: true,
    onPress: () => chooseFilters(off),
  }));
  if (chips.length === 0) return null;
  return (
    <View style={styles.active}>
      <ChipGroup scroll label="Active filters" chips={chips} />
    </View>
  );
}

const styles = StyleSheet.create({
  active: { paddingBottom: space.sm },
  badge: { position: 'absolute', top: -6, right: -6 },
});
