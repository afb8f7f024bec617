import { Image, type ImageProps } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { space } from './tokens';

/** Photos on black, over the whole app. */
export function FullScreen({ children, ...overlay }: ComponentProps<typeof Overlay>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        {children}
        <IconButton
          icon="close"
          label="Close"
          variant="floating"
          onPress={overlay.onClose}
          style={[styles.close, { top: top + space.md }]}
        />
      </View>
    </Overlay>
  );
}

interface PhotoProps extends Pick<ImageProps, 'cachePolicy'> {
  uri: string | undefined;
  label: string;
}

/** One uncropped photo, as large as the window. */
export function WholePhoto({ uri, label, ...caching }: PhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView focusable maximumZoomScale={4} showsVerticalScrollIndicator={false}>
      <Image
        source={{ uri }}
        {...caching}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        style={{ width, height }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', left: space.lg },
});
