import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { categoryOptions, ItemGrid } from '@/features/items';
import { ChipRow, Notice, OfflineNotice, space, type PagedListRef } from '@/ui';
import { Correction } from './Correction';
import { ActiveFilters, FiltersButton } from './FilterControls';
import { chooseFilters, isNarrowed, type Filters } from './filters';
import { NoMatches } from './NoMatches';
import { SearchBar } from './SearchBar';
import { searchShown, useSearch } from './use-search';
import { AlertOffer } from './WaysToWait';

const categories = [{ value: null, label: 'All' }, ...categoryOptions];

interface Props {
  district: string;
  filters: Filters;
  /** Given where room is short, when it and the controls scroll away with the list. */
  header?: ReactElement;
  onFilter: () => void;
}

export function ItemsSegment({ district, filters, header, onFilter }: Props): ReactElement {
  const online = useIsOnline();
  const [words, setWords] = useState('');
  const [insistedOn, setInsistedOn] = useState<string>();
  const exact = words === insistedOn;
  const { list, answer, substituted, limited } = useSearch({ words, exact, district, filters });

  const grid = useRef<PagedListRef>(null);
  useScrollToTop(grid);
  const shown = JSON.stringify(answer?.question);
  useEffect(() => void grid.current?.scrollToOffset({ offset: 0, animated: false }), [shown]);

  const narrowed = !!answer && (!!answer.question.words || isNarrowed(answer.question.filters));

  function searchAgain(): void {
    void grid.current?.scrollToOffset({ offset: 0, animated: false });
    void list.refresh();
  }

  const controls = (
    <View style={[styles.controls, !header && styles.inset]}>
      <SearchBar
        searched={words}
        onSearch={setWords}
        onRepeat={searchAgain}
        beside={<FiltersButton filters={filters} onPress={onFilter} />}
      />
      <ChipRow
        scroll
        label="Category"
        options={categories}
        value={filters.category}
        onChange={(category) => chooseFilters({ category })}
      />
      {!online && answer && (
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
  );
  const aboveResults = (
    <>
      {header}
      {header && controls}
      <ActiveFilters filters={filters} />
      {answer?.corrected_query ? (
        <Correction
          typed={answer.question.words}
          corrected={answer.corrected_query}
          onInsist={() => setInsistedOn(answer.question.words)}
        />
      ) : null}
      {narrowed && list.items.length > 0 && <AlertOffer search={searchShown(answer)} />}
    </>
  );

  return (
    <>
      {!header && controls}
      <ItemGrid
        ref={grid}
        list={list}
        header={aboveResults}
        empty={
          answer ? (
            <NoMatches
              {...answer.question}
              search={searchShown(answer)}
              nearest={answer.nearest_match}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  controls: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
});
