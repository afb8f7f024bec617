import { watchOtherTabs } from '@/platform/other-tabs';
import { storage } from '@/platform/storage';

/** What one parent keeps on this device. It is read once, as their session starts. */
export interface UserStorage {
  read(name: string): string | null;
  /** Does nothing once closed, so a late write cannot bring back what a sign-out erased. */
  write(name: string, value: string): Promise<void>;
  /** Reports another browser tab's writes, which this one must adopt or it would overwrite them. */
  watch(name: string, listener: (value: string) => void): void;
  close(): void;
}

const prefixOf = (userId: string): string => `user:${userId}:`;

export async function openUserStorage(userId: string): Promise<UserStorage> {
  const prefix = prefixOf(userId);
  const values = await storage.readAll(prefix);
  const stops: (() => void)[] = [];
  let closed = false;
  return {
    read: (name) => values.get(prefix + name) ?? null,
    async write(name, value) {
      if (closed) return;
      await storage.write(prefix + name, value);
      values.set(prefix + name, value);
    },
    watch(name, listener) {
      stops.push(
        watchOtherTabs((key, value) => {
          if (key === prefix + name) listener(value);
        }),
      );
    },
    close() {
      closed = true;
      stops.forEach((stop) => stop());
    },
  };
}

export function eraseUserStorage(userId: string): Promise<void> {
  return storage.removeAll(prefixOf(userId));
}
