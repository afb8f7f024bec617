import { facebookReturnUrls, type FacebookReturnTarget } from '@hand-me-down/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

export const returnTarget: FacebookReturnTarget = 'app';

/** The query of the link that the browser came back with. Null if it closed without one. */
export async function openSignInBrowser(url: string): Promise<Record<string, unknown> | null> {
  const result = await openAuthSessionAsync(url, facebookReturnUrls.app);
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
