import { limits, Refusal, thumbnailPath } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { DAY, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import type { UserContent } from '../user-content';
import type { ProcessedPicture } from './picture';

// A photo is uploaded first and attached later. Only an attached photo is ever served.

interface Upload {
  path: string;
  ownerId: string;
  itemId?: string;
  picture: ProcessedPicture;
}

async function checkUploadLimit(tx: Tx, ownerId: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('photos')
    .select(sql<number>`count(*)`.as('count'))
    .where('owner_id', '=', ownerId)
    .where('state', '=', 'unattached')
    .executeTakeFirstOrThrow();
  if (count >= limits.unattachedPhotos) {
    throw new Refusal(
      'upload_limit',
      `You have ${limits.unattachedPhotos} photos waiting to be published. ` +
        'Publish some, or try again tomorrow.',
    );
  }
}

/** A path is write-once, so that pictures can be cached. The same bytes again are a retry. */
export async function storePhoto(
  tx: Tx,
  { path, ownerId, itemId, picture }: Upload,
): Promise<void> {
  const earlier = await tx.db
    .selectFrom('photos')
    .select(['digest', 'state'])
    .where('path', '=', path)
    .forUpdate()
    .executeTakeFirst();
  if (earlier && !earlier.digest.equals(picture.digest)) {
    throw new Refusal('photo_number_taken', 'A different photo already has that number');
  }
  if (earlier && earlier.state !== 'removed') return;

  await checkUploadLimit(tx, ownerId);
  const fresh = { state: 'unattached', uploaded_at: tx.now } as const;
  await tx.db
    .insertInto('photos')
    .values({ path, owner_id: ownerId, item_id: itemId, digest: picture.digest, ...fresh })
    .onConflict((conflict) => conflict.column('path').doUpdateSet(fresh))
    .execute();
  await Promise.all([
    tx.media.put(path, picture.full),
    tx.media.put(thumbnailPath(path), picture.thumbnail),
  ]);
}

export async function attachPhotos(tx: Tx, ownerId: string, paths: string[]): Promise<void> {
  const attached = await tx.db
    .updateTable('photos')
    .set({ state: 'attached' })
    .where('path', 'in', paths)
    .where('owner_id', '=', ownerId)
    .where('state', '<>', 'removed')
    .returning('path')
    .execute();
  const missing = paths.filter((path) => !attached.some((photo) => photo.path === path));
  if (missing.length > 0) {
    throw new Refusal(
      'photo_missing',
      `Upload again, then publish: ${missing.join(', ')}`,
      Object.fromEntries(missing.map((path) => [path, 'This photo needs uploading again'])),
    );
  }
}

type Selection =
  { paths: string[] } | { itemId: string } | { ownerId: string } | { unattachedSince: Date };

/** They stop being served at once, and a job removes their files. */
export async function discardPhotos(tx: Tx, which: Selection): Promise<void> {
  const discarded = await tx.db
    .updateTable('photos')
    .set({ state: 'removed' })
    .where((eb) => {
      if ('paths' in which) return eb('path', '=', eb.fn.any(eb.val(which.paths)));
      if ('itemId' in which) return eb('item_id', '=', which.itemId);
      if ('ownerId' in which) return eb('owner_id', '=', which.ownerId);
      const stale = eb('uploaded_at', '<', which.unattachedSince.toISOString());
      return stale.and('state', '=', 'unattached');
    })
    .returning('path')
    .execute();
  const paths = discarded.map(({ path }) => path);
  if (paths.length > 0) await tx.enqueue('remove-photo-files', { paths });
}

export function sweepUnattachedPhotos(ctx: Context): Promise<void> {
  return transact(ctx, (tx) => discardPhotos(tx, { unattachedSince: shifted(tx.now, -DAY) }));
}

export async function removePhotoFiles(ctx: Context, paths: string[]): Promise<void> {
  for (const path of paths) {
    await transact(ctx, async (tx) => {
      // Locked, since the same bytes may be uploaded again at this moment.
      const photo = await tx.db
        .selectFrom('photos')
        .leftJoin('items', 'items.id', 'photos.item_id')
        .select('items.status as itemStatus')
        .where('path', '=', path)
        .where('state', '=', 'removed')
        .forUpdate('photos')
        .executeTakeFirst();
      if (!photo) return;
      await Promise.all([tx.media.remove(path), tx.media.remove(thumbnailPath(path))]);
      // While its item is listed the row stays, to keep the number from being used again.
      if (photo.itemStatus === null || photo.itemStatus === 'deleted') {
        await tx.db.deleteFrom('photos').where('path', '=', path).execute();
      }
    });
  }
}

export const photoContent = {
  async export(db, ownerId) {
    const photos = await db
      .selectFrom('photos')
      .select('path')
      .where('owner_id', '=', ownerId)
      .where('state', '<>', 'removed')
      .execute();
    return { records: {}, photoPaths: photos.map(({ path }) => path) };
  },

  erase: (tx, ownerId) => discardPhotos(tx, { ownerId }),
} satisfies UserContent;
