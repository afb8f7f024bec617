import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { RowSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { useColours } from './theme';
import { space } from './tokens';
import { Notice } from './Notice';

export type PagedListRef = LegendListRef;

interface Props<Row> {
  /** What `usePagedList` returns. */
  list: {
    items: Row[];
    status: 'loading' | 'offline' | 'error' | 'ready';
    error: string | null;
    hasMore: boolean;
    loadingMore: boolean;
    loadMore: () => void;
    refresh: () => Promise<void>;
  };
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
  ref?: Ref<PagedListRef>;
}

const SKELETON_ROWS = 4;

/** Every paged list, with its skeleton, empty and error states, pull to refresh and load-more. */
export function PagedList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { list, renderRow, empty, header, footer, ref } = props;
  const {
    skeleton = <RowSkeleton />,
    columns = 1,
    gap = space.sm,
    estimatedRowHeight = 80,
  } = props;
  const edge = space.lg - gap / 2;
  const colours = useColours();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void list.refresh().finally(() => setRefreshing(false));
  }

  function withoutRows(): ReactElement | null {
    if (list.status === 'ready') return empty;
    if (list.status !== 'loading') {
      return <ErrorState message={list.status === 'error' ? list.error : null} onRetry={refresh} />;
    }
    return (
      // With nothing else to land on, a keyboard could not reach the list.
      <View focusable role="progressbar" aria-label="Loading" style={{ gap }}>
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
      ref={ref}
      data={list.items}
      extraData={renderRow}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingHorizontal: gap / 2, paddingBottom: gap }}>
          {renderRow(item, list.items[index - 1])}
        </View>
      )}
      recycleItems={false}
      numColumns={columns}
      estimatedItemSize={estimatedRowHeight}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colours.primary}
          colors={[colours.primary]}
        />
      }
      ListHeaderComponent={<View style={{ paddingHorizontal: gap / 2 }}>{header}</View>}
      // In the footer it would sit beneath the room that the last rows took.
      ListEmptyComponent={
        <View style={[styles.empty, { paddingHorizontal: gap / 2 }]}>{withoutRows()}</View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingHorizontal: gap / 2 }]}>
          {list.loadingMore && <Spinner label="Loading more" />}
          {list.hasMore && !list.loadingMore && (
            <>
              {list.error && <Notice tone="error" message={list.error} />}
              <Button label="Show more" variant="plain" onPress={list.loadMore} />
            </>
          )}
          {footer}
        </View>
      }
      style={styles.fill}
      // On the web this style goes straight to CSS, which has no `paddingHorizontal`.
      contentContainerStyle={{ paddingLeft: edge, paddingRight: edge }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeletonRow: { flexDirection: 'row' },
  empty: { paddingBottom: space.sm },
  footer: { gap: space.lg, paddingBottom: space.xxl },
});
