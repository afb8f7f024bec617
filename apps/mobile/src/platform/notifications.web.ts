import type * as Phone from './notifications';

// A browser shows the app's own banner, which needs no permission.

export const notificationPermission: typeof Phone.notificationPermission = () =>
  Promise.resolve('granted');

export const askNotificationPermission: typeof Phone.askNotificationPermission = () =>
  Promise.resolve();

export const showSystemNotification: typeof Phone.showSystemNotification = () =>
  Promise.resolve(false);

export const dismissSystemNotification: typeof Phone.dismissSystemNotification = () =>
  Promise.resolve();

export const dismissAllSystemNotifications: typeof Phone.dismissAllSystemNotifications = () =>
  Promise.resolve();
export const watchNotificationTaps: typeof Phone.watchNotificationTaps = () => () => undefined;

export const setAppBadge: typeof Phone.setAppBadge = () => Promise.resolve();

export const pushDevice: typeof Phone.pushDevice = () => Promise.resolve(null);
