import { del, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './photo-files';

const uris = new Map<string, string>();

async function read(key: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(key);
  if (!bytes) throw new Error(`No photo is stored as ${key}`);
  return bytes;
}

function forget(key: string): void {
  URL.revokeObjectURL(uris.get(key) ?? '');
  uris.delete(key);
}

/** Kept in IndexedDB, because the picker's `blob:` addresses die with the page. */
export function photoFiles(userId: string): PhotoFiles {
  const prefix = `photos/${userId}/`;
  return {
    write: (name, bytes) => set(prefix + name, bytes),
    read: (name) => read(prefix + name),
    async uri(name) {
      const key = prefix + name;
      const uri =
        uris.get(key) ?? URL.createObjectURL(new Blob([await read(key)], { type: 'image/jpeg' }));
      uris.set(key, uri);
      return uri;
    },
    remove(name) {
      forget(prefix + name);
      return del(prefix + name);
    },
    async removeAll() {
      const own = (await keys<string>()).filter((key) => key.startsWith(prefix));
      own.forEach(forget);
      await delMany(own);
    },
  };
}
