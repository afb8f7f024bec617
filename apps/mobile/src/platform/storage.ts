import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text that outlasts a restart. It is not encrypted, so tokens go in `secrets`. */
export const storage = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),

  async readAll(prefix: string): Promise<Map<string, string | null>> {
    return new Map(await AsyncStorage.multiGet(await keysUnder(prefix)));
  },

  async removeAll(prefix: string): Promise<void> {
    await AsyncStorage.multiRemove(await keysUnder(prefix));
  },
};

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
