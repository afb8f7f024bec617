import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { serveMedia } from './media';
import { removePhotoFiles, sweepUnattachedPhotos } from './photos';

export { attachPhotos, discardPhotos, photoContent, storePhoto } from './photos';
export { allowOnlyPhotoDecoders, processPicture } from './picture';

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
