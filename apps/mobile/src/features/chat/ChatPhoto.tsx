import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon,
  IconButton,
  makeStyles,
  Overlay,
  radius,
  space,
  Spinner,
  Text,
  Touchable,
} from '@/ui';
import { useChatPhoto, type PhotoAddress } from './use-chat-photo';

interface Props extends PhotoAddress {
  /** What is keeping it from the other parent, while it is on its way. */
  progress?: string;
  onLongPress?: () => void;
}

export function ChatPhoto({ progress, onLongPress, ...address }: Props): ReactElement {
  const styles = useStyles();
  const { data: uri, isFetching, refetch } = useChatPhoto(address, 'small');
  const [viewing, setViewing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={uri || isFetching ? (progress ? `Photo: ${progress}` : 'Photo') : undefined}
        onPress={() => (uri ? setViewing(true) : void refetch())}
        onLongPress={onLongPress}
        style={styles.frame}
      >
        {uri && (
          <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={styles.cover} />
        )}
        {!uri && isFetching && <Spinner />}
        {!uri && !isFetching && (
          <>
            <Icon name="image-outline" size={36} colour="muted" />
            <Text variant="small" colour="muted" centred>
              Photo not loaded. Tap to try again.
            </Text>
          </>
        )}
        {uri && progress && (
          <View style={styles.progress}>
            <Text variant="label">{progress}</Text>
          </View>
        )}
      </Touchable>
      {viewing && <FullScreen address={address} small={uri} onClose={() => setViewing(false)} />}
    </>
  );
}

interface FullScreenProps {
  address: PhotoAddress;
  /** Stands in until the whole photo arrives. */
  small: string | undefined;
  onClose: () => void;
}

function FullScreen({ address, small, onClose }: FullScreenProps): ReactElement {
  const styles = useStyles();
  const { data: uri = small } = useChatPhoto(address, 'whole');
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return (
    <Overlay label="Photo" onClose={onClose}>
      <StatusBar style="light" />
      <ScrollView focusable maximumZoomScale={4} style={styles.viewer}>
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessible
          accessibilityLabel="Photo from the chat"
          contentFit="contain"
          allowDownscaling={false}
          style={{ width, height }}
        />
      </ScrollView>
      <IconButton
        icon="close"
        label="Close"
        variant="floating"
        onPress={onClose}
        style={[styles.close, { top: top + space.md }]}
      />
    </Overlay>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    width: 200,
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.placeholder,
  },
  cover: StyleSheet.absoluteFill,
  progress: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colours.surface,
  },
  viewer: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', left: space.lg },
}));
