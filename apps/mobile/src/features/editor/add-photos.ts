import type { Picture } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { addDraftPhotos, draftHref, latestDraft, useDrafts, type Draft } from '@/features/drafts';
import { recoverPhotos } from '@/features/photos';
import { toastError } from '@/ui';

/** The draft reaches the disk before the picker opens, because Android may then kill the app. */
export async function addPhotos(start: Draft, pick: () => Promise<Picture[]>): Promise<void> {
  useDrafts.setState({ pickingFor: latestDraft(start) });
  try {
    await useDrafts.saved();
    await addDraftPhotos(start, await pick());
  } catch {
    toastError('The photo couldn’t be kept. Free some space on this device and try again.');
  }
  useDrafts.setState({ pickingFor: null });
}

async function resumeInterruptedPick(): Promise<void> {
  const draft = useDrafts.getState().pickingFor;
  if (!draft) return;
  await addPhotos(draft, recoverPhotos);
  if (latestDraft(draft).photos.length > draft.photos.length) router.push(draftHref(draft));
}

/** After such a kill, puts the photo into its draft and takes the parent back to it. */
export function useInterruptedPick(): void {
  useEffect(() => void resumeInterruptedPick(), []);
}
