import { limits, Refusal, thumbnailPath, type Picture } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/command';
import { expectFiles } from './files';
import { processPicture, type ProcessedPicture } from './picture';

interface Upload extends ProcessedPicture {
  path: string;
}

/** The slow half of an upload, which comes before its transaction. */
export async function receivePhoto(
  ctx: Context,
  path: string,
  { bytes }: Picture,
): Promise<Upload> {
  const picture = await processPicture(bytes);
  await expectFiles(ctx, [path]);
  return { ...picture, path };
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
  { path, ...picture }: Upload,
  ownerId: string,
  itemId?: string,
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
