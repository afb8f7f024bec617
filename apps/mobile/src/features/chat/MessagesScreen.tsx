import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UpdatesRow } from '@/features/updates';
import { ChipRow, EmptyState, Header, OfflineNotice, PagedList, Screen, space } from '@/ui';
import { ConversationRow } from './ConversationRow';
import { useConversations, useNeedingAnswer } from './queries';

export function MessagesScreen(): ReactElement {
  const all = useConversations();
  const waiting = useNeedingAnswer();
  const [filtered, setFiltered] = useState(false);
  const list = filtered ? waiting : all;

  const count = `${waiting.items.length}${waiting.hasMore ? '+' : ''}`;
  const filters = [
    { value: false, label: 'All' },
    { value: true, label: `Needs your answer${waiting.items.length > 0 ? ` · ${count}` : ''}` },
  ];
  const header = (
    <View style={styles.header}>
      {list.isOfflineCopy && <OfflineNotice detail="showing your saved chats" />}
      {all.items.length > 0 && (
        <ChipRow scroll label="Show" options={filters} value={filtered} onChange={setFiltered} />
      )}
      {!filtered && <UpdatesRow />}
    </View>
  );
  const empty = filtered ? (
    <EmptyState
      illustration="kite"
      title="Nobody is waiting for you"
      action={{ label: 'Show all chats', onPress: () => setFiltered(false) }}
    />
  ) : (
    <EmptyState
      illustration="letter"
      title="Request an item to start chatting."
      action={{ label: 'Browse items', onPress: () => router.navigate('/') }}
    />
  );
  return (
    <Screen header={<Header title="Messages" leading="none" />}>
      <PagedList
        list={list}
        header={header}
        estimatedRowHeight={88}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.xs } });
