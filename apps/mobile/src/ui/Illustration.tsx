import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import bed from './illustrations/bed.svg';
import books from './illustrations/books.svg';
import bottle from './illustrations/bottle.svg';
import cloud from './illustrations/cloud.svg';
import coat from './illustrations/coat.svg';
import football from './illustrations/football.svg';
import heart from './illustrations/heart.svg';
import house from './illustrations/house.svg';
import kite from './illustrations/kite.svg';
import letter from './illustrations/letter.svg';
import scooter from './illustrations/scooter.svg';
import search from './illustrations/search.svg';
import teddy from './illustrations/teddy.svg';
import { useColours } from './theme';
import { radius, type Colour } from './tokens';

const pictures = {
  bed: [bed, 'lilac'],
  books: [books, 'lilac'],
  bottle: [bottle, 'peach'],
  cloud: [cloud, 'lilac'],
  coat: [coat, 'soft'],
  football: [football, 'soft'],
  heart: [heart, 'peach'],
  house: [house, 'soft'],
  kite: [kite, 'soft'],
  letter: [letter, 'lilac'],
  scooter: [scooter, 'peach'],
  search: [search, 'butter'],
  teddy: [teddy, 'butter'],
} satisfies Record<string, [number, Colour]>;

export type IllustrationName = keyof typeof pictures;

interface Props {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 120 }: Props): ReactElement {
  const [source, ground] = pictures[name];
  const backgroundColor = useColours()[ground];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Image source={source} accessibilityLabel="" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  picture: { width: '58%', height: '58%' },
});
