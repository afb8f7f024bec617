import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { removePhotoFiles } from './files';
import { serveMedia } from './media';
import { sweepUnattachedPhotos } from './photos';

export { expectFiles } from './files';
export { pictureNotFound } from './media';
export { attachPhotos, discardPhotos, photoContent } from './photos';
export { allowOnlyPhotoDecoders } from './picture';
export { receivePhoto, storePhoto } from './uploads';

export const mediaRoutes: Routes<'media'> = {
  getMedia: ({ ctx, params }) => serveMedia(ctx, params['*']),
};

export function photoWorkers(
  ctx: Context,
): Pick<Workers, 'remove-photo-files' | 'sweep-unattached-photos'> {
  return {
    'remove-photo-files': { run: ({ paths }) => removePhotoFiles(ctx, paths) },
    'sweep-unattached-photos': { run: () => sweepUnattachedPhotos(ctx), schedule: '17 * * * *' },
  };
}
