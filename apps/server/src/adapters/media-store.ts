import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keeps bytes by path. The database says which paths exist and who may see them. */
export interface MediaStore {
  put: (mediaPath: string, bytes: Uint8Array) => Promise<void>;
  get: (mediaPath: string) => Promise<Buffer>;
  /** Succeeds when there is nothing to remove. */
  remove: (mediaPath: string) => Promise<void>;
}

/** Whatever the store failed with, so that callers can tell its outage from a bug. */
export class MediaFailure extends Error {
  override readonly name = 'MediaFailure';
}

export function diskMediaStore(folder: string): MediaStore {
  const fileOf = (mediaPath: string): string => path.join(folder, mediaPath);
  return {
    async put(mediaPath, bytes) {
      await mkdir(path.dirname(fileOf(mediaPath)), { recursive: true, mode: 0o700 });
      await writeFile(fileOf(mediaPath), bytes, { flush: true });
    },
    get: (mediaPath) => readFile(fileOf(mediaPath)),
    remove: (mediaPath) => rm(fileOf(mediaPath), { force: true }),
  };
}
