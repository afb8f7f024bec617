import path from 'node:path';
import type { Settings } from '../settings';
import { diskMediaStore, MediaFailure, type MediaStore } from './media-store';

export async function createMediaStore(settings: Settings): Promise<MediaStore> {
  // The S3 client takes a while to load, so only those who use it wait.
  const store = settings.S3_BUCKET
    ? (await import('./s3-media-store')).s3MediaStore(settings)
    : diskMediaStore(path.join(settings.DATA_DIR, 'media'));
  const fail = (cause: unknown): never => {
    throw new MediaFailure(`The media store failed: ${String(cause)}`, { cause });
  };
  return {
    put: (mediaPath, bytes) => store.put(mediaPath, bytes).catch(fail),
    get: (mediaPath) => store.get(mediaPath).catch(fail),
    remove: (mediaPath) => store.remove(mediaPath).catch(fail),
  };
}
