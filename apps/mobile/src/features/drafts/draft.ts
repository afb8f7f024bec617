import type { CategoryId, Item } from '@hand-me-down/contract';

export interface DraftPhoto {
  /** Also the name of its file on this device, if it was added here. */
  id: string;
  /** The write-once upload number, which is not its position. */
  n: number;
  /** Where the server holds it, once it does. */
  path: string | null;
  onDevice: boolean;
}

/** A listing that is being written, or changes to a published one that are not yet saved. */
export interface Draft {
  id: string;
  published: boolean;
  title: string;
  description: string;
  category_id: CategoryId;
  /** Null follows the profile's district. */
  district_code: string | null;
  photos: DraftPhoto[];
  /** The highest upload number used, so that a removed photo's is never given to another. */
  lastNumber: number;
}

export function blankDraft(id: string): Draft {
  return {
    id,
    published: false,
    title: '',
    description: '',
    category_id: 'other',
    district_code: null,
    photos: [],
    lastNumber: 0,
  };
}

export function draftOfItem(item: Item): Draft {
  const { id, title, description, category_id, district_code } = item;
  const photos = item.photo_paths.map((path) => ({
    id: path,
    n: Number(/(\d+)\.jpg$/.exec(path)?.[1]),
    path,
    onDevice: false,
  }));
  const lastNumber = Math.max(0, ...photos.map(({ n }) => n));
  return {
    id,
    published: true,
    title,
    description,
    category_id,
    district_code,
    photos,
    lastNumber,
  };
}

/** Whether two drafts would make the same listing. */
export function sameListing(a: Draft, b: Draft): boolean {
  const content = (draft: Draft): string =>
    JSON.stringify([
      draft.title.trim(),
      draft.description.trim(),
      draft.category_id,
      draft.district_code,
      draft.photos.map(({ id, path }) => path ?? id),
    ]);
  return content(a) === content(b);
}

export function draftHref({ id, published }: Draft): string {
  return published ? `/item/${id}/edit` : `/give?draft=${id}`;
}
