import type { Picture } from '@hand-me-down/contract';
import { isHandheld } from '@/platform/handheld';
import { interruptedPick, launchPicker, mayUse, type PhotoSource } from '@/platform/photo-picker';
import { resizePhoto } from '@/platform/photo-resize';
import { openSettings } from '@/platform/system-settings';
import { confirm, showMenu, toast, toastError } from '@/ui';

const explanations = {
  camera: {
    title: 'Camera access is off',
    message:
      'Hand-Me-Down uses the camera only to take the photo that you want to add. You can allow it in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'Hand-Me-Down needs your photos so that you can add one, and sees only those that you choose. You can allow it in Settings.',
  },
};

const UNREADABLE = 'That file couldn’t be read as a photo. Try another.';

async function explainDenied(source: PhotoSource): Promise<void> {
  const question = {
    ...explanations[source],
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  };
  if (await confirm(question)) await openSettings();
}

/** One at a time, since a decoded photo is large. A bad file does not cost the good ones. */
async function resizeAll(uris: string[]): Promise<Picture[]> {
  const pictures: Picture[] = [];
  for (const uri of uris) {
    try {
      pictures.push(await resizePhoto(uri));
    } catch {
      toastError(UNREADABLE);
    }
  }
  return pictures;
}

/** Photos ready to upload. It explains any failure to the parent itself, and then gives none. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<Picture[]> {
  try {
    if (!(await mayUse(source))) {
      await explainDenied(source);
      return [];
    }
    const uris = await launchPicker(source, limit);
    if (uris.length > limit) {
      toast(`There was room for only ${limit} of those photos`, { icon: 'information-circle' });
    }
    return await resizeAll(uris.slice(0, limit));
  } catch {
    toastError(source === 'camera' ? 'The camera couldn’t be opened.' : UNREADABLE);
    return [];
  }
}

/** `pickPhotos`, after asking where from. */
export function choosePhotos(limit: number): Promise<Picture[]> {
  if (!isHandheld) return pickPhotos('library', limit);
  return new Promise((resolve) => {
    const from = (source: PhotoSource) => () => resolve(pickPhotos(source, limit));
    showMenu({
      title: 'Add photo',
      actions: [
        { label: 'Take photo', icon: 'camera-outline', onPress: from('camera') },
        { label: 'Choose from library', icon: 'images-outline', onPress: from('library') },
      ],
      onDismiss: () => resolve([]),
    });
  });
}

/** The photos of a pick that the system interrupted by killing the app. */
export async function recoverPhotos(): Promise<Picture[]> {
  return resizeAll(await interruptedPick());
}
