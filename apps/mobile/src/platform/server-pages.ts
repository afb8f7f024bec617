import { openBrowserAsync } from 'expo-web-browser';
import { serverAddress } from './server-address';

/** Opens one of the server's own web pages over the app. */
export function openServerPage(path: string): void {
  void openBrowserAsync(serverAddress + path);
}
