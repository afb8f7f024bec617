import { Linking } from 'react-native';

/** Opens a page in the phone's browser, or on the web in a new tab. */
export async function openWebPage(url: string): Promise<void> {
  await Linking.openURL(url);
}
