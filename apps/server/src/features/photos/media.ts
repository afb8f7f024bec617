import { photoPathOfThumbnail, Refusal } from '@hand-me-down/contract';
import type { Context } from '../../context';
import { only, statement } from '../../db/statement';
import type { RawAnswer } from '../../http/handlers';
import { viewable } from '../access';

const publicPhoto = statement({ path: 'text' }, (db, { path }) =>
  db
    .selectFrom('photos')
    .innerJoin('profiles', 'profiles.id', 'photos.owner_id')
    .leftJoin('items', 'items.id', 'photos.item_id')
    .select('photos.path')
    .where('photos.path', '=', path)
    .where('photos.state', '=', 'attached')
    .where((eb) =>
      eb.or([
        viewable(null),
        eb('profiles.avatar_path', '=', eb.ref('photos.path')).and('suspended', '=', false),
      ]),
    ),
);

export const pictureNotFound = (): Refusal =>
  new Refusal('not_found', 'This picture can’t be found');

export async function serveMedia(ctx: Context, path: string): Promise<RawAnswer> {
  only(await publicPhoto(ctx.db, { path: photoPathOfThumbnail(path) }), pictureNotFound);
  return {
    headers: { 'cache-control': 'private, max-age=3600', 'x-robots-tag': 'noindex' },
    body: await ctx.media.get(path),
  };
}
