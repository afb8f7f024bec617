import type * as Phone from './back-button';

/** A browser's Back belongs to its history. */
export const watchBackButton: typeof Phone.watchBackButton = () => () => undefined;
