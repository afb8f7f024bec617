import { limits, type Picture } from '@hand-me-down/contract';
import { createUserStore, currentSession, onSignOut } from '@/core';
import { newId } from '@/platform/ids';
import { photoFiles, type PhotoFiles } from '@/platform/photo-files';
import type { Draft } from './draft';

interface DraftState {
  /** Latest change first. */
  drafts: Draft[];
  /** The draft that the camera or library is open for, in case the system kills the app. */
  pickingFor: Draft | null;
}

export const useDrafts = createUserStore<DraftState>('drafts', { drafts: [], pickingFor: null });

onSignOut({
  unsent() {
    const { length } = useDrafts.getState().drafts;
    return length === 0 ? null : `${length} ${length === 1 ? 'draft' : 'drafts'}`;
  },
  erase: (userId) => photoFiles(userId).removeAll(),
});

export function draftFiles(): PhotoFiles {
  const session = currentSession();
  if (!session) throw new Error('Drafts belong to a signed-in parent');
  return photoFiles(session.userId);
}

function findDraft(id: string): Draft | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.id === id);
}

function otherDrafts(id: string): Draft[] {
  return useDrafts.getState().drafts.filter((draft) => draft.id !== id);
}

/** The stored draft with this one's id, or this one if it has not been stored. */
export function latestDraft(start: Draft): Draft {
  return findDraft(start.id) ?? start;
}

/** Saves a change at once. A draft is first stored when it is first changed. */
export function changeDraft(start: Draft, change: (draft: Draft) => Partial<Draft>): Draft {
  const before = latestDraft(start);
  const after = { ...before, ...change(before) };
  useDrafts.setState({ drafts: [after, ...otherDrafts(start.id)] });
  removeFiles(before, after);
  return after;
}

export function discardDraft(id: string): void {
  const draft = findDraft(id);
  if (!draft) return;
  useDrafts.setState({ drafts: otherDrafts(id) });
  removeFiles(draft);
}

function removeFiles(before: Draft, after?: Draft): void {
  for (const { id, fileType } of before.photos) {
    if (fileType && !after?.photos.some((kept) => kept.id === id)) void draftFiles().remove(id);
  }
}

/** Each file is written before the draft names it, so a draft never points at nothing. */
export async function addDraftPhotos(start: Draft, pictures: Picture[]): Promise<void> {
  const room = limits.photosPerItem - latestDraft(start).photos.length;
  for (const { bytes, type } of pictures.slice(0, room)) {
    const id = newId();
    await draftFiles().write(id, bytes);
    changeDraft(start, ({ photos, lastNumber }) => ({
      photos: [...photos, { id, n: lastNumber + 1, path: null, fileType: type }],
      lastNumber: lastNumber + 1,
    }));
  }
}
