import type { Parent } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, avatarUrl, queryKeys, usePagedList } from '@/core';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  OfflineNotice,
  PagedList,
  Screen,
  space,
  Text,
} from '@/ui';
import { unblock, type Blockable } from './block';

export function BlockedParentsScreen(): ReactElement {
  const blocked = usePagedList(queryKeys.blocks, (cursor, signal) =>
    api.listBlockedUsers({ query: { cursor }, signal }),
  );
  const header = (
    <View style={styles.header}>
      {blocked.isOfflineCopy && <OfflineNotice detail="unblocking needs a connection" />}
      {blocked.items.length > 0 && (
        <Text colour="muted">You and these parents can’t see each other’s items, or message.</Text>
      )}
    </View>
  );
  return (
    <Screen header={<Header title="Blocked parents" />}>
      <PagedList
        list={blocked}
        header={header}
        renderRow={(parent) => <BlockedParent parent={parent} />}
        empty={
          <EmptyState
            illustration="house"
            title="You haven’t blocked anyone"
            message="If you ever need to, choose Block from the menu on a chat, an item or a parent’s card."
          />
        }
      />
    </Screen>
  );
}

function BlockedParent({ parent }: { parent: Parent & Blockable }): ReactElement {
  const name = parent.display_name;
  return (
    <Card list>
      <ListRow
        title={name}
        leading={<Avatar name={name} uri={avatarUrl(parent)} />}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${name}`}
            variant="soft"
            compact
            onPress={() => void unblock(parent)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.md } });
