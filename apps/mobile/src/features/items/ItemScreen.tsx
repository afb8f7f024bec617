import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { failureMessage, isMissing } from '@/core';
import { Notice, RowSkeleton, Screen, space } from '@/ui';
import { searchedCard, useItem } from './item-queries';
import { BAR_HEIGHT, ItemBar } from './ItemBar';
import { ItemFacts } from './ItemFacts';
import { ItemUnloaded } from './ItemUnloaded';
import { OwnerActions } from './OwnerActions';
import { PhotoCarousel, photoPathsOf, useCarouselSize } from './PhotoCarousel';
import { SeekerActions } from './SeekerActions';

export function ItemScreen(): ReactElement {
  const clearance = useSafeAreaInsets().top + BAR_HEIGHT;
  const photoEnd = useCarouselSize().height - clearance;
  const [pastPhoto, setPastPhoto] = useState(false);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItem(id);
  const item = query.data ?? searchedCard(id);
  if (!item || item.status === 'deleted' || isMissing(query)) return <ItemUnloaded query={query} />;

  // The photos of a hidden item are not served, even to its owner.
  const paths = item.status === 'hidden' ? [] : photoPathsOf(item);
  const footer = item.is_mine ? (
    <OwnerActions item={item} />
  ) : (
    <SeekerActions item={item} loading={query.isLoading} />
  );
  return (
    <Screen bleed footer={footer}>
      <ItemBar item={item} overPhoto={paths.length > 0 && !pastPhoto} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > photoEnd)}
      >
        {paths.length > 0 ? (
          <PhotoCarousel title={item.title} paths={paths} />
        ) : (
          <View style={{ height: clearance }} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md, padding: space.lg, paddingBottom: space.xl },
});
