import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mediaUrl } from '@/core';
import { IconButton, Overlay, space } from '@/ui';
import { PhotoPager } from './PhotoPager';

interface Props {
  title: string;
  paths: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Each photo whole, on black. */
export function PhotoViewer({ title, paths, initialIndex, onClose }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={`Photos of ${title}`} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          {...{ paths, width, height, initialIndex }}
          bottomInset={bottom + space.md}
          renderPhoto={(path, index) => (
            <ScrollView focusable maximumZoomScale={4} showsVerticalScrollIndicator={false}>
              <Image
                source={{ uri: mediaUrl(path) }}
                accessible
                accessibilityLabel={`${title}, photo ${index + 1}`}
                contentFit="contain"
                allowDownscaling={false}
                style={{ width, height }}
              />
            </ScrollView>
          )}
        />
        <IconButton
          icon="close"
          label="Close"
          variant="floating"
          onPress={onClose}
          style={[styles.close, { top: top + space.md }]}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', left: space.lg },
});
