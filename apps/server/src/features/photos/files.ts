import { thumbnailPath } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { HOUR, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';

// Removes the files that no photo needs any longer.

async function removeFiles({ media }: Tx, path: string): Promise<void> {
  await Promise.all([media.remove(path), media.remove(thumbnailPath(path))]);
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
      await removeFiles(tx, path);
      // While its item is listed the row stays, to keep the number from being used again.
      if (photo.itemStatus === null || photo.itemStatus === 'deleted') {
        await tx.db.deleteFrom('photos').where('path', '=', path).execute();
      }
    });
  }
}

/** Call this before a transaction that may write these files. If it never commits, they are swept. */
export async function expectFiles(ctx: Context, paths: string[]): Promise<void> {
  const started_at = ctx.clock.now();
  await ctx.db
    .insertInto('upload_attempts')
    .values(paths.map((path) => ({ path, started_at })))
    .onConflict((conflict) => conflict.column('path').doUpdateSet({ started_at }))
    .execute();
}

/** For whatever wrote its files but never committed. A new attempt at the path waits for this. */
export function removeOrphanedFiles(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const attempts = await tx.db
      .deleteFrom('upload_attempts')
      .where('started_at', '<', shifted(tx.now, -HOUR).toISOString())
      .returning([
        'path',
        sql<boolean>`EXISTS (
          SELECT FROM photos WHERE photos.path = upload_attempts.path AND state <> 'removed'
        ) OR path IN (SELECT unnest(photo_paths) FROM reports)`.as('stored'),
      ])
      .execute();
    for (const { path, stored } of attempts) if (!stored) await removeFiles(tx, path);
  });
}
