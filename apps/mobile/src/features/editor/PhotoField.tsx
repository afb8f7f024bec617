import { limits } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DraftPhoto } from '@/features/drafts';
import { isHandheld } from '@/platform/handheld';
import type { PhotoSource } from '@/platform/photo-picker';
import {
  FieldNote,
  Icon,
  makeStyles,
  radius,
  showMenu,
  space,
  Spinner,
  Text,
  Touchable,
} from '@/ui';
import type { IconName, MenuAction } from '@/ui';
import { PhotoTile } from './PhotoTile';
import type { Editor } from './use-editor';

const sources: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Add photo', icon: 'images-outline' },
];

export function PhotoField({ editor }: { editor: Editor }): ReactElement {
  const styles = useStyles();
  const { photos } = editor.draft;
  const error = editor.errors.photo_paths;
  const hasRoom = photos.length < limits.photosPerItem;
  const offered = sources.filter(({ source }) => hasRoom && (isHandheld || source !== 'camera'));

  const without = (photo: DraftPhoto): DraftPhoto[] => photos.filter(({ id }) => id !== photo.id);
  const remove = (photo: DraftPhoto): void => editor.change({ photos: without(photo) });

  function showOptions(photo: DraftPhoto, index: number): void {
    const moveTo = (place: number, label: string, icon: IconName): MenuAction => {
      const others = without(photo);
      const reordered = [...others.slice(0, place), photo, ...others.slice(place)];
      return { label, icon, onPress: () => editor.change({ photos: reordered }) };
    };
    const actions: (MenuAction | false)[] = [
      index > 0 && moveTo(0, 'Make this the cover', 'star-outline'),
      index > 1 && moveTo(index - 1, 'Move earlier', 'arrow-back'),
      index < photos.length - 1 && moveTo(index + 1, 'Move later', 'arrow-forward'),
      { label: 'Remove', icon: 'trash-outline', destructive: true, onPress: () => remove(photo) },
    ];
    showMenu({ title: `Photo ${index + 1}`, actions: actions.filter((action) => !!action) });
  }

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              photo={photo}
              position={index + 1}
              isCover={index === 0 && photos.length > 1}
              upload={editor.uploads[photo.id]}
              onPress={() => showOptions(photo, index)}
              onRemove={() => remove(photo)}
              onRetry={() => editor.retry(photo)}
            />
          </View>
        ))}
        {editor.picking ? (
          <View style={styles.cell}>
            <View style={styles.slot}>
              <Spinner label="Adding photo" />
            </View>
          </View>
        ) : (
          offered.map(({ source, label, icon }) => (
            <View key={source} style={styles.cell}>
              <Touchable
                disabled={editor.saving}
                onPress={() => editor.pick(source)}
                style={[styles.slot, error !== undefined && styles.missing]}
              >
                <Icon name={icon} size={28} colour="primary" />
                <Text variant="label" colour="primary" centred maxFontSizeMultiplier={1.4}>
                  {label}
                </Text>
              </Touchable>
            </View>
          ))
        )}
      </View>
      <FieldNote
        error={error}
        hint={`Up to ${limits.photosPerItem}. Keep children and school badges out of the picture.`}
      />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 154, padding: space.xs },
  slot: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.primary,
  },
  missing: { borderColor: colours.accent },
}));
