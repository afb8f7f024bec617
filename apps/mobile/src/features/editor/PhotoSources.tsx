import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isHandheld } from '@/platform/handheld';
import { Icon, makeStyles, radius, space, Spinner, Text, Touchable } from '@/ui';
import type { Editor } from './use-editor';

const camera = { source: 'camera', label: 'Take photo', icon: 'camera-outline' } as const;
const library = { source: 'library', label: 'Add photo', icon: 'images-outline' } as const;

// A desktop browser answers a request for the camera with its files again.
const sources = isHandheld ? [camera, library] : [library];

/** One tap to the camera or the library. They fill the row, then share a square beside the photos. */
export function PhotoSources({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const first = editor.draft.photos.length === 0;
  const small = !first && sources.length > 1;
  return (
    <View style={first ? styles.row : styles.square}>
      {editor.picking ? (
        <View style={styles.slot}>
          <Spinner label="Adding photo" />
        </View>
      ) : (
        sources.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            aria-label={label}
            disabled={editor.saving}
            onPress={() => editor.pick(source)}
            style={[styles.slot, editor.errors.photo_paths !== undefined && styles.missing]}
          >
            <Icon name={icon} size={small ? 20 : 30} colour="primary" />
            <Text
              variant={small ? 'caption' : 'label'}
              colour="primary"
              centred
              maxFontSizeMultiplier={small ? 1.2 : 2}
            >
              {label}
            </Text>
          </Touchable>
        ))
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { minHeight: 114, flexDirection: 'row', gap: space.sm },
  square: { aspectRatio: 1, gap: space.xs },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.primary,
  },
  missing: { borderColor: colours.accent },
}));
