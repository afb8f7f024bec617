import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FullScreen,
  Icon,
  makeStyles,
  radius,
  space,
  Spinner,
  Text,
  Touchable,
  WholePhoto,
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
      {viewing && <Viewer address={address} small={uri} onClose={() => setViewing(false)} />}
    </>
  );
}

interface ViewerProps {
  address: PhotoAddress;
  /** Stands in until the whole photo arrives. */
  small: string | undefined;
  onClose: () => void;
}

function Viewer({ address, small, onClose }: ViewerProps): ReactElement {
  const { data: uri = small } = useChatPhoto(address, 'whole');
  return (
    <FullScreen label="Photo" onClose={onClose}>
      <WholePhoto uri={uri} label="Photo from the chat" cachePolicy="none" />
    </FullScreen>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    width: 200,
    maxWidth: '100%',
    minHeight: 200,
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
}));
