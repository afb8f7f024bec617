import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/core';
import { MeetupList } from '@/features/meetups';
import { Chip, Header, Pane, Screen, space, useLargeText, useSmallScreen } from '@/ui';
import { chooseFilters, useFilters, widerRadius } from './filters';
import { FiltersSheet } from './FiltersSheet';
import { ItemsSegment } from './ItemsSegment';
import { Segments, type Segment } from './Segments';
import { WantedSegment } from './WantedSegment';

export function BrowseScreen(): ReactElement | null {
  const district = useProfile().district_code;
  return district ? <Browse district={district} /> : null;
}

function Browse({ district }: { district: string }): ReactElement {
  const largeText = useLargeText();
  // Fixed, the header would take two fifths of a small screen.
  const scrollsAway = useSmallScreen();
  const [segment, setSegment] = useState<Segment>('Items');
  // Each loads when first opened, and then stays, with its words and its scroll position.
  const [opened, setOpened] = useState([segment]);
  const [filtering, setFiltering] = useState(false);
  const { filters, defaults } = useFilters(district);
  const { radius } = filters;

  function open(next: Segment): void {
    setSegment(next);
    if (!opened.includes(next)) setOpened([...opened, next]);
  }

  const openFilters = (): void => setFiltering(true);
  const reach = `${district} · ${radius === null ? 'All UK' : `${radius} mi`}`;
  const place = (
    <Chip
      icon="location"
      label={reach}
      aria-label={`${reach}, change distance`}
      selected
      onPress={openFilters}
    />
  );
  const top = (
    <View style={scrollsAway && styles.inList}>
      <Header title="Near you" leading="none" trailing={!largeText && place} />
      {largeText && <View style={styles.place}>{place}</View>}
      <Segments value={segment} onChange={open} />
    </View>
  );

  const header = scrollsAway ? top : undefined;
  const onWiden =
    radius === null ? undefined : () => chooseFilters({ radius: widerRadius(radius) });
  const bodies: Record<Segment, ReactElement> = {
    Items: <ItemsSegment {...{ district, filters, header }} onFilter={openFilters} />,
    Wanted: <WantedSegment {...{ district, radius, header, onWiden }} />,
    'Meet-ups': <MeetupList {...{ district, radius, header, onWiden }} />,
  };
  return (
    <Screen wide header={!scrollsAway && top}>
      {opened.map((name) => (
        <Pane key={name} hidden={name !== segment}>
          {bodies[name]}
        </Pane>
      ))}
      {filtering && (
        <FiltersSheet
          {...{ district, filters, defaults }}
          distanceOnly={segment !== 'Items'}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inList: { marginHorizontal: -space.lg },
  place: { alignItems: 'flex-start', paddingHorizontal: space.lg },
});
