import { thumbnailPath } from '@hand-me-down/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { mediaUrl } from '@/core';
import { Thumbnail } from '@/ui';
import type { DraftPhoto } from './draft';
import { draftFiles } from './draft-store';

interface Props {
  photo: DraftPhoto | undefined;
  size?: number;
}

export function DraftThumbnail({ photo, size }: Props): ReactElement {
  const name = photo?.fileType ? photo.id : null;
  const [fileUri, setFileUri] = useState<string | null>(null);
  useEffect(() => {
    if (!name) return;
    draftFiles()
      .uri(name)
      .then(setFileUri, () => setFileUri(null));
  }, [name]);
  const uri = name ? fileUri : photo?.path && mediaUrl(thumbnailPath(photo.path));
  return <Thumbnail uri={uri} size={size} />;
}
