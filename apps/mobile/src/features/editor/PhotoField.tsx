import { limits } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '@/features/drafts';
import { FieldNote, showMenu, space, useZoomed, type IconName, type MenuAction } from '@/ui';
import { PhotoSources } from './PhotoSources';
import { PhotoTile } from './PhotoTile';
import type { Editor } from './use-editor';

export function PhotoField({ editor }: { editor: Editor }): ReactElement {
  const { photos } = editor.draft;
  const cell = [styles.cell, useZoomed() && styles.whole];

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
          <View key={photo.id} style={cell}>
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
        {photos.length < limits.photosPerItem && (
          <View style={[cell, photos.length === 0 && styles.whole]}>
            <PhotoSources editor={editor} />
          </View>
        )}
      </View>
      <FieldNote
        error={editor.errors.photo_paths}
        hint={`Up to ${limits.photosPerItem}. Keep children and school badges out of the picture.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 154, padding: space.xs },
  whole: { width: '100%', maxWidth: '100%' },
});
