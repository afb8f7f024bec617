import { photoPathOfThumbnail, Refusal } from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { RawAnswer } from '../../http/handlers';
import { viewable } from '../access';

export async function serveMedia(ctx: Context, path: string): Promise<RawAnswer> {
  await ctx.db
    .selectFrom('photos')
    .innerJoin('profiles', 'profiles.id', 'photos.owner_id')
    .leftJoin('items', 'items.id', 'photos.item_id')
    .select('photos.path')
    .where('photos.path', '=', photoPathOfThumbnail(path))
    .where('photos.state', '=', 'attached')
    .where((eb) =>
      eb.or([
        viewable(null),
        eb('profiles.avatar_path', '=', eb.ref('photos.path')).and('suspended', '=', false),
      ]),
    )
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This picture can’t be found'));

  return {
    headers: { 'cache-control': 'private, max-age=3600', 'x-robots-tag': 'noindex' },
    body: await ctx.media.get(path),
  };
}
