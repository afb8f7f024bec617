import { isLiveItem, type Item } from '@hand-me-down/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { failureMessage, isMissing } from '@/core';
import { ReportMenu } from '@/features/reports';
import { shareLink } from '@/features/sharing';
import { goBack, IconButton, makeStyles, Notice, RowSkeleton, Screen, size, space } from '@/ui';
import { searchedCard, useItem } from './item-queries';
import { ItemFacts } from './ItemFacts';
import { ItemUnloaded } from './ItemUnloaded';
import { OwnerActions } from './OwnerActions';
import { PhotoCarousel, photoPathsOf } from './PhotoCarousel';
import { SeekerActions } from './SeekerActions';

function MoreOptions({ item: { id, title, owner } }: { item: Item }): ReactElement {
  const reportable: ComponentProps<typeof ReportMenu>['reportable'] = [
    { kind: 'item', id, name: 'this item' },
  ];
  if (owner.id) reportable.push({ kind: 'user', id: owner.id, name: owner.display_name });
  return <ReportMenu title={title} reportable={reportable} parent={owner} variant="floating" />;
}

export function ItemScreen(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItem(id);
  const item = query.data ?? searchedCard(id);
  if (!item || item.status === 'deleted' || isMissing(query)) return <ItemUnloaded query={query} />;

  // The photos of a hidden item are not served, even to its owner.
  const paths = item.status === 'hidden' ? [] : photoPathsOf(item);
  return (
    <Screen
      bleed
      footer={item.is_mine ? <OwnerActions item={item} /> : <SeekerActions item={item} />}
    >
      <View pointerEvents="box-none" style={[styles.controls, { top: top + space.md }]}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="floating"
          onPress={goBack}
          style={styles.back}
        />
        {isLiveItem(item.status) && (
          <IconButton
            icon="share-outline"
            label="Share"
            variant="floating"
            onPress={() =>
              void shareLink({
                text: `${item.title}, free on Hand-Me-Down`,
                path: `/share/${item.id}`,
              })
            }
          />
        )}
        {query.data && !item.is_mine && <MoreOptions item={query.data} />}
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
    gap: space.sm,
  },
  back: { marginRight: 'auto' },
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
