import type { Item } from '@hand-me-down/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { failureMessage, isMissing } from '@/core';
import { ReportSheet } from '@/features/reports';
import {
  goBack,
  IconButton,
  makeStyles,
  Notice,
  RowSkeleton,
  Screen,
  showMenu,
  size,
  space,
} from '@/ui';
import { searchedCard, useItem } from './item-queries';
import { OwnerActions, SeekerActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemGone, ItemUnloaded } from './ItemUnloaded';
import { PhotoCarousel, photoPathsOf } from './PhotoCarousel';

type Reporting = Pick<ComponentProps<typeof ReportSheet>, 'subject' | 'name'>;

function ReportButton({ item }: { item: Item }): ReactElement {
  const [reporting, setReporting] = useState<Reporting | null>(null);
  const { id: ownerId, display_name: ownerName } = item.owner;
  const choices: Reporting[] = [{ subject: { kind: 'item', id: item.id }, name: 'this item' }];
  if (ownerId) choices.push({ subject: { kind: 'user', id: ownerId }, name: ownerName });
  const actions = choices.map((choice) => ({
    label: `Report ${choice.name}`,
    icon: 'flag-outline' as const,
    onPress: () => setReporting(choice),
  }));
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="floating"
        onPress={() => showMenu({ title: item.title, actions })}
      />
      {reporting && <ReportSheet {...reporting} visible onClose={() => setReporting(null)} />}
    </>
  );
}

export function ItemScreen(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItem(id);
  const item = query.data ?? searchedCard(id);
  if (!item || isMissing(query)) return <ItemUnloaded query={query} />;
  if (item.status === 'deleted') return <ItemGone />;

  // The photos of a hidden item are not served, even to its owner.
  const paths = item.status === 'hidden' ? [] : photoPathsOf(item);
  return (
    <Screen
      bleed
      footer={item.is_mine ? <OwnerActions item={item} /> : <SeekerActions item={item} />}
    >
      <View pointerEvents="box-none" style={[styles.controls, { top: top + space.md }]}>
        <IconButton icon="chevron-back" label="Back" variant="floating" onPress={goBack} />
        {query.data && !item.is_mine && <ReportButton item={query.data} />}
      </View>
      <ScrollView>
        {paths.length > 0 ? (
          <PhotoCarousel title={item.title} paths={paths} />
        ) : (
          <View style={{ height: top + size.control }} />
        )}
        <View style={styles.facts}>
          <ItemFacts item={item} />
          {query.isLoading && <RowSkeleton />}
          {query.isLoadingError && (
            <Notice
              tone="error"
              message={failureMessage(query.error)}
              action={{ label: 'Try again', onPress: () => void query.refetch() }}
            />
          )}
        </View>
      </ScrollView>
      <View pointerEvents="none" style={[styles.statusBar, { height: top }]} />
    </Screen>
  );
}

const useStyles = makeStyles((colours) => ({
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  facts: { gap: space.md, padding: space.lg, paddingBottom: space.xl },
  // Keeps the clock readable over any photo.
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: `${colours.background}B3`,
  },
}));
