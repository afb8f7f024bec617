import type { Body, Condition, Item, ItemCard } from '@hand-me-down/contract';
import { settle, type Guesses } from './suggestions';

export interface DraftPhoto {
  /** Also the name of its file on this device, if it was added here. */
  id: string;
  /** The write-once upload number, which is not its position. */
  n: number;
  /** Where the server holds it, once it does. */
  path: string | null;
  /** The type of its file on this device. Null for one that only the server has. */
  fileType: string | null;
}

/** A listing that is being written, or changes to a published one that are not yet saved. */
export interface Draft extends Guesses {
  id: string;
  published: boolean;
  description: string;
  condition: Condition | null;
  can_drop_off: boolean;
  /** Null follows the profile's district. */
  district_code: string | null;
  history_confirmed: boolean;
  /** The wanted post that it will be offered for. */
  wanted?: { id: string; author: string };
  photos: DraftPhoto[];
  /** The highest upload number used, so that a removed photo's is never given to another. */
  lastNumber: number;
}

/** The next thing in a pile starts from the `last` one's category, age and district. */
export function blankDraft(id: string, last?: ItemCard): Draft {
  return {
    id,
    published: false,
    title: '',
    description: '',
    chosen: {},
    kept: { category_id: last?.category_id, age: last?.age },
    condition: null,
    can_drop_off: false,
    district_code: last?.district_code ?? null,
    history_confirmed: false,
    photos: [],
    lastNumber: 0,
  };
}

export function draftOfItem(item: Item): Draft {
  const { id, title, description, condition, can_drop_off, district_code } = item;
  const { category_id, age, shoe_size } = item;
  const photos = item.photo_paths.map((path) => ({
    id: path,
    n: Number(/(\d+)\.jpg$/.exec(path)?.[1]),
    path,
    fileType: null,
  }));
  const lastNumber = Math.max(0, ...photos.map(({ n }) => n));
  return {
    id,
    published: true,
    title,
    description,
    chosen: { category_id, age, shoe_size },
    kept: {},
    condition,
    can_drop_off,
    district_code,
    history_confirmed: item.history_confirmed,
    photos,
    lastNumber,
  };
}

/** All that the draft would publish but its id and photos. */
export function draftFields(draft: Draft): Omit<Body<'publishItem'>, 'id' | 'photo_paths'> {
  const { category_id, age, shoe_size } = settle(draft);
  return {
    title: draft.title.trim(),
    description: draft.description.trim(),
    category_id: category_id.value,
    age: age.value,
    shoe_size: shoe_size.value,
    condition: draft.condition,
    can_drop_off: draft.can_drop_off,
    history_confirmed: draft.history_confirmed,
    district_code: draft.district_code ?? undefined,
  };
}

/** Whether two drafts would make the same listing. */
export function sameListing(a: Draft, b: Draft): boolean {
  const content = (draft: Draft): string =>
    JSON.stringify([draftFields(draft), draft.photos.map(({ id, path }) => path ?? id)]);
  return content(a) === content(b);
}

export function draftHref({ id, published }: Draft): string {
  return published ? `/item/${id}/edit` : `/give?draft=${id}`;
}
