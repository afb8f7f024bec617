import { router } from 'expo-router';
import { dismissDialog } from './dialogs';

const TABS = ['/', '/liked', '/messages', '/profile'];

/** A screen opened from a link has nothing behind it, so Browse stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a route that the server named, whatever is showing. */
export function openLink(path: string): void {
  dismissDialog();
  // Pushing a tab would stack a second set of tabs on top of the first.
  if (TABS.includes(path)) router.dismissTo(path);
  else router.push(path);
}
