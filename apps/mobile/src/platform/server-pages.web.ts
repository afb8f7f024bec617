import type * as Phone from './server-pages';

/** A new tab, since the app on a home screen has no Back button. */
export const openServerPage: typeof Phone.openServerPage = (path) => {
  window.open(path, '_blank', 'noopener');
};
