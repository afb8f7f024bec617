import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '@/core';
import { Button, Illustration, Notice, Screen, space, Text, useLargeText } from '@/ui';
import { FacebookButton } from './FacebookButton';
import { useFacebookNote } from './facebook-sign-in';
import { LegalLinks } from './LegalLinks';

/** Any shorter, and the pictures and a notice together would push the buttons out of sight. */
const SHORT_SCREEN = 700;

export function WelcomeScreen(): ReactElement {
  const expired = useSession((state) => state.expired);
  const largeText = useLargeText();
  const hasNotice = useFacebookNote() !== null || expired;
  const isCrowded = useWindowDimensions().height < SHORT_SCREEN && hasNotice;
  return (
    <Screen scroll>
      <View style={styles.story}>
        {!largeText && !isCrowded && <Outgrown />}
        <View style={styles.words}>
          <Text variant="heading" colour="primary" centred>
            Hand-Me-Down
          </Text>
          <Text role="heading" variant="title" centred style={!largeText && styles.headline}>
            Outgrown here,{'\n'}loved next door
          </Text>
          <Text colour="muted" centred>
            Give away and find children’s things for free, with parents near you.
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {expired && <Notice message="You’ve been signed out. Sign in again to carry on." />}
        <FacebookButton />
        <Button
          label="Email sign-up / sign-in"
          icon="mail-outline"
          onPress={() => router.push(expired ? '/sign-in' : '/sign-up')}
        />
        <View>
          <Text variant="small" colour="muted" centred>
            By continuing you confirm that you’re 18 or over and accept the terms of use.
          </Text>
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}

/** Where each picture sits and how big it is, as fractions of the group's width. */
const pictures = [
  { name: 'scooter', left: 0.24, top: 0.2, size: 0.52 },
  { name: 'teddy', left: 0, top: 0.02, size: 0.31 },
  { name: 'coat', left: 0.7, top: 0, size: 0.28 },
  { name: 'books', left: 0.03, top: 0.56, size: 0.24 },
  { name: 'kite', left: 0.75, top: 0.54, size: 0.25 },
] as const;

function Outgrown(): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * space.xl, window.height * 0.36, 380);
  return (
    <View style={{ width, height: width * 0.8 }}>
      {pictures.map(({ name, left, top, size }) => (
        <View key={name} style={{ position: 'absolute', left: left * width, top: top * width }}>
          <Illustration name={name} size={size * width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  story: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.sm,
  },
  words: { maxWidth: 340, gap: space.sm },
  headline: { fontSize: 32, lineHeight: 38 },
  actions: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.md },
});
