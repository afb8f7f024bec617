import { addEventListener } from 'expo-linking';

/** Links that reach the app while it is running. */
export function watchIncomingLinks(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
