import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useProfile } from '@/core';
import { categoryOptions, ItemGrid, useLargeText } from '@/features/items';
import {
  Chip,
  ChipRow,
  Header,
  Notice,
  OfflineNotice,
  Screen,
  space,
  type PagedListRef,
} from '@/ui';
import { Correction } from './Correction';
import { ActiveFilters, FiltersButton } from './FilterControls';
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
  const [insistedOn, setInsistedOn] = useState<string>();
  const [filtering, setFiltering] = useState(false);
  const { filters, defaults } = useFilters(district);
  const exact = words === insistedOn;
  const { list, answer, substituted, limited } = useSearch({ words, exact, district, filters });

  const grid = useRef<PagedListRef>(null);
  useScrollToTop(grid);
  const shown = JSON.stringify(answer?.question);
  useEffect(() => void grid.current?.scrollToOffset({ offset: 0, animated: false }), [shown]);

  const openFilters = (): void => setFiltering(true);
  const reach = `${district} · ${filters.radius === null ? 'All UK' : `${filters.radius} mi`}`;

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
        <SearchBar
          searched={words}
          onSearch={setWords}
          onRepeat={() => void list.refresh()}
          beside={<FiltersButton filters={filters} onPress={openFilters} />}
        />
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
  const aboveResults = (
    <>
      {largeText && controls}
      <ActiveFilters filters={filters} />
      {answer?.corrected_query ? (
        <Correction
          typed={answer.question.words}
          corrected={answer.corrected_query}
          onInsist={() => setInsistedOn(answer.question.words)}
        />
      ) : null}
    </>
  );

  return (
    <Screen wide header={!largeText && controls}>
      <ItemGrid
        ref={grid}
        list={list}
        header={aboveResults}
        empty={
          answer ? (
            <NoMatches filters={answer.question.filters} nearest={answer.nearest_match} />
          ) : null
        }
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
});
