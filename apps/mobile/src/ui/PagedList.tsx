import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { RowSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { useColours } from './theme';
import { space } from './tokens';

interface Props<Row> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Row[] }>>;
  /** `previous` lets a row start a new group with a heading. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
  empty: ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement;
  /** One row's placeholder, which is repeated. */
  skeleton?: ReactElement;
  columns?: number;
  gap?: number;
  estimatedRowHeight?: number;
  ref?: Ref<LegendListRef>;
}

const SKELETON_ROWS = 4;

/** Every paged list, with its skeleton, empty and error states, pull to refresh and load-more. */
export function PagedList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { query, renderRow, empty, header, footer, ref } = props;
  const {
    skeleton = <RowSkeleton />,
    columns = 1,
    gap = space.sm,
    estimatedRowHeight = 80,
  } = props;
  const colours = useColours();
  const [refreshing, setRefreshing] = useState(false);

  // A row that moves between two fetches can arrive on two pages.
  const rows = useMemo(() => {
    const all = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(all.map((row) => [row.id, row])).values()];
  }, [query.data]);

  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function withoutRows(): ReactElement | null {
    if (query.data) return empty;
    if (query.isError || query.isPaused) {
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    }
    return (
      <View role="progressbar" aria-label="Loading" style={{ gap }}>
        {Array.from({ length: SKELETON_ROWS }, (_, row) => (
          <View key={row} style={[styles.skeletonRow, { gap }]}>
            {Array.from({ length: columns }, (_, column) => (
              <View key={column} style={styles.fill}>
                {skeleton}
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <LegendList
      key={columns}
      ref={ref}
      data={rows}
      extraData={renderRow}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingHorizontal: gap / 2, paddingBottom: gap }}>
          {renderRow(item, rows[index - 1])}
        </View>
      )}
      recycleItems={false}
      numColumns={columns}
      estimatedItemSize={estimatedRowHeight}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={refreshing && !query.isPaused}
          onRefresh={refresh}
          tintColor={colours.primary}
          colors={[colours.primary]}
        />
      }
      ListHeaderComponent={<View style={{ paddingHorizontal: gap / 2 }}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.footer, { paddingHorizontal: gap / 2 }]}>
          {rows.length === 0 && withoutRows()}
          {query.isFetchingNextPage && <Spinner label="Loading more" />}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <Button label="Show more" variant="plain" onPress={loadMore} />
          )}
          {footer}
        </View>
      }
      style={styles.fill}
      contentContainerStyle={{ paddingHorizontal: space.lg - gap / 2 }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeletonRow: { flexDirection: 'row' },
  footer: { gap: space.lg, paddingBottom: space.xxl },
});
