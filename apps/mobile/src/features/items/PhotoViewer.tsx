import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mediaUrl } from '@/core';
import { FullScreen, space, WholePhoto } from '@/ui';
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
  const { bottom } = useSafeAreaInsets();
  return (
    <FullScreen label={`Photos of ${title}`} onClose={onClose}>
      <PhotoPager
        {...{ paths, width, height, initialIndex }}
        bottomInset={bottom + space.md}
        renderPhoto={(path, index) => (
          <WholePhoto uri={mediaUrl(path)} label={`${title}, photo ${index + 1}`} />
        )}
      />
    </FullScreen>
  );
}
