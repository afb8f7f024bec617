import * as SecureStore from 'expo-secure-store';

/** The keychain on iOS, and the keystore on Android. */
export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
