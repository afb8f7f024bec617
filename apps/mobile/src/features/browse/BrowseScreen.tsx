import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useProfile } from '@/core';
import { categoryOptions, ItemGrid, useLargeText } from '@/features/items';
import {
  Chip,
  ChipRow,
  CountBadge,
  Header,
  IconButton,
  Notice,
  OfflineNotice,
  Screen,
  space,
  type PagedListRef,
} from '@/ui';
import { chooseFilters, useFilters } from './filters';
import { FiltersSheet } from './FiltersSheet';
import { NoMatches } from './NoMatches';
import { SearchBar } from './SearchBar';
import { useSearch } from './use-search';

const categories = [{ value: null, label: 'All' }, ...categoryOptions];

export function BrowseScreen(): ReactElement | null {
  const district = useProfile().district_code;
  return district ? <Browse district={district} /> : null;
}

function Browse({ district }: { district: string }): ReactElement {
  const online = useIsOnline();
  const largeText = useLargeText();
  const [words, setWords] = useState('');
  const [filtering, setFiltering] = useState(false);
  const { filters, defaults } = useFilters(district);
  const { list, key, substituted, limited } = useSearch(words, district, filters);

  const grid = useRef<PagedListRef>(null);
  useScrollToTop(grid);
  useEffect(() => void grid.current?.scrollToOffset({ offset: 0, animated: false }), [key]);

  const openFilters = (): void => setFiltering(true);
  const reach = `${district} · ${filters.radius === null ? 'All UK' : `${filters.radius} mi`}`;
  // The distance and the category show on the screen. These two would otherwise act unseen.
  const unseen = [filters.listedWithin !== null, filters.sort !== defaults.sort].filter(
    Boolean,
  ).length;

  const place = (
    <Chip
      icon="location"
      label={reach}
      aria-label={`${reach}, change distance`}
      selected
      onPress={openFilters}
    />
  );
  const controls = (
    <View style={largeText && styles.inList}>
      <Header title="Near you" leading="none" trailing={!largeText && place} />
      <View style={styles.controls}>
        {largeText && place}
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchBar searched={words} onSearch={setWords} onRepeat={() => void list.refresh()} />
          </View>
          <View>
            <IconButton
              icon="options-outline"
              label={unseen > 0 ? `Filters, ${unseen} on` : 'Filters'}
              variant="outlined"
              onPress={openFilters}
            />
            <View aria-hidden pointerEvents="none" style={styles.badge}>
              <CountBadge count={unseen} />
            </View>
          </View>
        </View>
        <ChipRow
          scroll
          label="Category"
          options={categories}
          value={filters.category}
          onChange={(category) => chooseFilters({ category })}
        />
        {!online && (
          <OfflineNotice
            detail={
              substituted
                ? 'can’t search, so these are your last results'
                : 'showing your last results'
            }
          />
        )}
        {online && limited && (
          <Notice message="Limited results – matching titles only, not sorted by distance" />
        )}
      </View>
    </View>
  );

  return (
    <Screen wide header={!largeText && controls}>
      <ItemGrid
        ref={grid}
        list={list}
        header={largeText ? controls : undefined}
        empty={<NoMatches filters={filters} />}
      />
      {filtering && (
        <FiltersSheet {...{ district, filters, defaults }} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inList: { marginHorizontal: -space.lg },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  badge: { position: 'absolute', top: -6, right: -6 },
});
