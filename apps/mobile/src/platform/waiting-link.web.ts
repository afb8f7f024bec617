import type * as Phone from './waiting-link';

const KEY = 'waiting-link';

/** Signing in with Facebook reloads the page, which the tab's own storage outlasts. */
export const waitingLink: typeof Phone.waitingLink = {
  read: () => sessionStorage.getItem(KEY),
  keep: (path) => (path ? sessionStorage.setItem(KEY, path) : sessionStorage.removeItem(KEY)),
};
