export { blankDraft, draftFields, draftHref, draftOfItem, sameListing } from './draft';
export type { Draft, DraftPhoto } from './draft';
export {
  addDraftPhotos,
  changeDraft,
  discardDraft,
  draftFiles,
  latestDraft,
  useDrafts,
} from './draft-store';
export { DraftRow } from './DraftRow';
export { DraftThumbnail } from './DraftThumbnail';
export { settle, type Guessable, type Source } from './suggestions';
