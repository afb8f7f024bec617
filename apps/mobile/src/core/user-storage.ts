import { storage } from '@/platform/storage';

/** What one parent keeps on this device. It is read once, as their session starts. */
export interface UserStorage {
  read(name: string): string | null;
  /** Does nothing once closed, so a late write cannot bring back what a sign-out erased. */
  write(name: string, value: string): Promise<void>;
  close(): void;
}

const prefixOf = (userId: string): string => `user:${userId}:`;

export async function openUserStorage(userId: string): Promise<UserStorage> {
  const prefix = prefixOf(userId);
  const values = await storage.readAll(prefix);
  let closed = false;
  return {
    read: (name) => values.get(prefix + name) ?? null,
    async write(name, value) {
      if (closed) return;
      await storage.write(prefix + name, value);
      values.set(prefix + name, value);
    },
    close() {
      closed = true;
    },
  };
}

export function eraseUserStorage(userId: string): Promise<void> {
  return storage.removeAll(prefixOf(userId));
}
