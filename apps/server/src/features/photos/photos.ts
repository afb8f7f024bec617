import { Refusal } from '@hand-me-down/contract';
import { DAY, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import type { UserContent } from '../user-content';
import { removeOrphanedFiles } from './files';

// A photo is uploaded first and attached later. Only an attached photo is ever served.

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

export async function sweepUnattachedPhotos(ctx: Context): Promise<void> {
  await transact(ctx, (tx) => discardPhotos(tx, { unattachedSince: shifted(tx.now, -DAY) }));
  await removeOrphanedFiles(ctx);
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
