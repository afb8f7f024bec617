import {
  photoPathOfThumbnail,
  thumbnailPath,
  type Item,
  type ItemCard,
} from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { mediaUrl } from '@/core';
import { makeStyles, Photo, size, Touchable } from '@/ui';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

export function photoPathsOf(item: Item | ItemCard): string[] {
  if ('photo_paths' in item) return item.photo_paths;
  return item.thumbnail_path ? [photoPathOfThumbnail(item.thumbnail_path)] : [];
}

export function useCarouselSize(): { width: number; height: number } {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column);
  return { width, height: Math.min(width, window.height * 0.52) };
}

export function PhotoCarousel({ title, paths }: { title: string; paths: string[] }): ReactElement {
  const styles = useStyles();
  const frame = useCarouselSize();
  const [viewing, setViewing] = useState<number | null>(null);
  return (
    <>
      <PhotoPager
        paths={paths}
        {...frame}
        renderPhoto={(path, index) => (
          <Touchable
            aria-label={`View photo ${index + 1} full screen`}
            onPress={() => setViewing(index)}
            style={styles.photo}
          >
            {/* The thumbnail is usually cached already, so it shows while the photo loads. */}
            <Photo uri={mediaUrl(thumbnailPath(path))} />
            <Photo uri={mediaUrl(path)} />
          </Touchable>
        )}
      />
      {viewing !== null && (
        <PhotoViewer
          title={title}
          paths={paths}
          initialIndex={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  photo: { flex: 1, backgroundColor: colours.placeholder },
}));
