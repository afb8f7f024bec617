import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DraftThumbnail, type DraftPhoto } from '@/features/drafts';
import { Icon, IconButton, makeStyles, radius, space, Spinner, Text, Touchable } from '@/ui';
import type { Upload } from './use-editor';

interface Props {
  photo: DraftPhoto;
  /** Counts from 1. */
  position: number;
  isCover: boolean;
  upload: Upload | undefined;
  onPress: () => void;
  onRemove: () => void;
  onRetry: () => void;
}

export function PhotoTile(props: Props): ReactElement {
  const { photo, position, isCover, upload, onPress, onRemove, onRetry } = props;
  const styles = useStyles();
  return (
    <View>
      <Touchable aria-label={`Photo ${position}: move or remove`} onPress={onPress}>
        <DraftThumbnail photo={photo} />
      </Touchable>
      <View pointerEvents="none" style={styles.marks}>
        {isCover && (
          <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.mark}>
            Cover
          </Text>
        )}
        {photo.fileType !== null && photo.path !== null && (
          <View style={styles.tick}>
            <Icon
              name="checkmark"
              size={16}
              colour="onPrimary"
              label={`Photo ${position} uploaded`}
            />
          </View>
        )}
      </View>
      {upload === 'uploading' && (
        <View style={[styles.state, styles.uploading]}>
          <Spinner label={`Uploading photo ${position}`} />
        </View>
      )}
      {upload === 'failed' && (
        <Touchable
          aria-label={`Retry photo ${position}`}
          onPress={onRetry}
          style={[styles.state, styles.failed]}
        >
          <Icon name="refresh" size={26} colour="accent" />
          <Text variant="label" colour="accent">
            Retry
          </Text>
        </Touchable>
      )}
      {upload !== 'uploading' && (
        <IconButton
          icon="close"
          variant="corner"
          label={`Remove photo ${position}`}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  marks: { position: 'absolute', left: 6, right: 6, bottom: 6, flexDirection: 'row' },
  mark: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.surface,
  },
  tick: {
    width: 24,
    height: 24,
    marginLeft: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  state: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  uploading: { backgroundColor: `${colours.surface}B3` },
  failed: {
    paddingTop: space.lg,
    borderWidth: 2,
    borderColor: colours.accent,
    backgroundColor: `${colours.accentSoft}E6`,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
