import type * as Phone from './sign-in-browser';

export const returnTarget: typeof Phone.returnTarget = 'web';

/** The whole page leaves, since pop-ups get blocked. The answer comes as a new page load. */
export const openSignInBrowser: typeof Phone.openSignInBrowser = (url) => {
  window.location.assign(url);
  return Promise.resolve(null);
};
