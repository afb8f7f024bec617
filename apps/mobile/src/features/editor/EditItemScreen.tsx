import { isLiveItem, type Item } from '@hand-me-down/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { draftOfItem } from '@/features/drafts';
import { ItemUnloaded, useItem } from '@/features/items';
import { EmptyState, goBack, Header, Screen, toast } from '@/ui';
import { EditorScreen } from './EditorScreen';

function showSaved(): void {
  goBack();
  toast('Changes saved');
}

function ItemEditor({ item }: { item: Item }): ReactElement {
  const [start] = useState(() => draftOfItem(item));
  return <EditorScreen start={start} onSaved={showSaved} />;
}

export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItem(id);
  const item = query.data;
  if (!item) return <ItemUnloaded query={query} />;
  if (item.is_mine && isLiveItem(item.status)) return <ItemEditor item={item} />;
  return (
    <Screen scroll header={<Header title="Edit item" />}>
      <EmptyState
        illustration="kite"
        title="This item can’t be edited"
        message="You can edit your own items until they are given."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
