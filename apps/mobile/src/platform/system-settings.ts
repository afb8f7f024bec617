import { Linking } from 'react-native';

/** This app's page in the phone's Settings, where a refused permission can be granted. */
export function openSettings(): Promise<void> {
  return Linking.openSettings();
}
