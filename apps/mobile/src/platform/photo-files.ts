import { Directory, File, Paths } from 'expo-file-system';

export interface PhotoFiles {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** An address for showing the photo. Never store it: iOS moves the folder at each update. */
  uri(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

function removeIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

/** One parent's unpublished photos, kept in documents because the system may empty a cache. */
export function photoFiles(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  const file = (name: string): File => new File(folder, `${name}.jpg`);
  return {
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      await file(name).write(bytes);
    },
    read: (name) => file(name).bytes(),
    uri: (name) => Promise.resolve(file(name).uri),
    remove: (name) => removeIfPresent(file(name)),
    removeAll: () => removeIfPresent(folder),
  };
}
