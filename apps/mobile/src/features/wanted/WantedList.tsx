import type { SearchFilters } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, queryKeys, useIsOnline, usePagedList } from '@/core';
import { useRefreshOnFocus } from '@/features/items';
import { Button, EmptyState, OfflineNotice, PagedList, space, Text, useCardColumns } from '@/ui';
import { startAsking } from './queries';
import { WantedCard } from './WantedCard';

interface Props {
  search: SearchFilters;
  /** Scrolls with the list. */
  header?: ReactElement;
  onWiden?: () => void;
}

export function WantedList({ search, header, onWiden }: Props): ReactElement {
  const online = useIsOnline();
  const columns = useCardColumns();
  useRefreshOnFocus(queryKeys.wantedLists);
  const list = usePagedList(
    [...queryKeys.wantedLists, search],
    (cursor, signal) => api.searchWanted({ query: { ...search, cursor }, signal }),
    { keepPrevious: online },
  );
  const corrected = list.pages[0]?.corrected_query;

  const top = (
    <>
      {header}
      <View style={styles.top}>
        <Button label="Ask for something" icon="add" variant="soft" onPress={() => startAsking()} />
        {list.isOfflineCopy && <OfflineNotice detail="these may have changed" />}
        {corrected ? (
          <Text role="status" variant="small">
            Showing results for <Text variant="label">{corrected}</Text>
          </Text>
        ) : null}
      </View>
    </>
  );
  const empty = (
    <EmptyState
      illustration="teddy"
      title={search.query ? 'Nobody has asked for that' : 'Nobody nearby is asking yet'}
      message="Parents say here what they need. Someone often has just the thing in a cupboard."
      action={onWiden && { label: 'Look further away', onPress: onWiden }}
    />
  );
  return (
    <PagedList
      list={list}
      header={top}
      empty={empty}
      columns={columns}
      estimatedRowHeight={100}
      renderRow={(post) => <WantedCard post={post} />}
    />
  );
}

const styles = StyleSheet.create({ top: { gap: space.sm, paddingBottom: space.md } });
