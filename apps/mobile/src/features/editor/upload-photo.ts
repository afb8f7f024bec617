import { Refusal } from '@hand-me-down/contract';
import { api } from '@/core';
import {
  changeDraft,
  draftFiles,
  latestDraft,
  type Draft,
  type DraftPhoto,
} from '@/features/drafts';

/** Each earlier edit may have used a few numbers that this device never saw. */
const NUMBERS_TO_TRY = 50;

export function changePhoto(start: Draft, id: string, change: Partial<DraftPhoto>): void {
  // An upload that ends after its draft was discarded must not bring the draft back.
  if (!latestDraft(start).photos.some((photo) => photo.id === id)) return;
  changeDraft(start, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)),
  }));
}

function renumber(start: Draft, id: string): number {
  const n = changeDraft(start, ({ lastNumber }) => ({ lastNumber: lastNumber + 1 })).lastNumber;
  changePhoto(start, id, { n });
  return n;
}

function photoGone(): never {
  throw new Refusal('not_found', 'That photo is no longer here. Remove it and add it again.');
}

/** Uploads one photo and records its path, so that it is not sent twice. */
export async function uploadPhoto(start: Draft, photo: DraftPhoto): Promise<void> {
  const type = photo.fileType ?? photoGone();
  const picture = { type, bytes: await draftFiles().read(photo.id).catch(photoGone) };

  for (let n = photo.n, tries = 1; ; n = renumber(start, photo.id), tries++) {
    try {
      const { path } = await api.uploadItemPhoto({ params: { id: start.id, n }, picture });
      changePhoto(start, photo.id, { path });
      return;
    } catch (failure) {
      const taken = failure instanceof Refusal && failure.code === 'photo_number_taken';
      if (!taken || tries === NUMBERS_TO_TRY) throw failure;
    }
  }
}
