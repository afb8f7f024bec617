import {
  endpoints,
  itemPhotoPath,
  Refusal,
  refuseUnsafeGoods,
  validate,
  type Body,
  type Item,
} from '@hand-me-down/contract';
import { api } from '@/core';
import { draftFields, latestDraft, type Draft, type DraftPhoto } from '@/features/drafts';
import { changePhoto } from './upload-photo';

type Listing = Omit<Body<'publishItem'>, 'wanted_id'>;

/** Photos that are still to go up count by the paths that they will have. */
function listingOf(draft: Draft): Listing {
  const { id, photos } = draft;
  const checked = validate(endpoints.publishItem.body, {
    id,
    ...draftFields(draft),
    photo_paths: photos.map(({ path, n }) => path ?? itemPhotoPath(id, n)),
  });
  if (!checked.ok) throw new Refusal('invalid_input', checked.message, checked.fields);
  refuseUnsafeGoods(draft);
  return checked.value;
}

function shows(item: Item, listing: Listing): boolean {
  return (Object.keys(listing) as (keyof Listing)[]).every(
    (name) =>
      listing[name] === undefined || JSON.stringify(listing[name]) === JSON.stringify(item[name]),
  );
}

async function send(draft: Draft): Promise<Item> {
  const listing = listingOf(draft);
  if (!draft.published) {
    const item = await api.publishItem({ body: { ...listing, wanted_id: draft.wanted?.id } });
    // An earlier try whose answer was lost may have published an older version of the draft.
    if (shows(item, listing)) return item;
  }
  const { id, ...body } = listing;
  return api.editItem({ params: { id }, body });
}

/** Checks the draft, uploads whatever the server lacks, and only then saves the item. */
export async function saveListing(
  start: Draft,
  upload: (photo: DraftPhoto) => Promise<void>,
): Promise<Item> {
  async function attempt(): Promise<Item> {
    const waiting = latestDraft(start).photos.filter(({ path }) => !path);
    const outcomes = await Promise.allSettled(waiting.map(upload));
    const failed = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failed) throw failed.reason;
    return send(latestDraft(start));
  }

  listingOf(latestDraft(start));
  try {
    return await attempt();
  } catch (failure) {
    if (!(failure instanceof Refusal) || failure.code !== 'photo_missing') throw failure;
    // The server sweeps away uploads that have waited a day.
    for (const { id, path } of latestDraft(start).photos) {
      if (path && failure.fields?.[path]) changePhoto(start, id, { path: null });
    }
    return attempt();
  }
}
