/** Stand-ins for the native modules, which Jest cannot load. Tests steer them through `device`. */

import { hash } from 'node:crypto';

type Listener<T> = (event: T) => void;

interface Shown {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: object | null;
}

interface Tap {
  notification: { request: Pick<Shown, 'content'> };
}

function subscribe<T>(listeners: Set<Listener<T>>, listener: Listener<T>) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Other parents' calls use this, so they carry on while the device is offline. */
export const realFetch = globalThis.fetch;

const networkListeners = new Set<Listener<{ isConnected: boolean }>>();
const tapListeners = new Set<Listener<Tap>>();

const newPhone = () => ({
  connected: true,
  keychain: new Map<string, string>(),
  /** What the parent will answer when asked, and whether they have been. */
  allowsNotifications: true,
  permissionPrompts: 0,
  channels: [] as string[],
  notifications: [] as Shown[],
  badge: 0,
  allowsCalendar: true,
  calendarPrompts: 0,
  /** What each of the system's event forms was filled with. */
  calendarForms: [] as object[],
  lastTap: null as Tap | null,
});

export const device = {
  ...newPhone(),
  reset: () => void Object.assign(device, newPhone()),

  setConnected(isConnected: boolean) {
    device.connected = isConnected;
    networkListeners.forEach((listener) => listener({ isConnected }));
  },

  /** While the app is closed, the tap waits for it to start. */
  tap(request: Pick<Shown, 'content'>) {
    const tap = { notification: { request } };
    device.lastTap = tap;
    tapListeners.forEach((listener) => listener(tap));
  },
};

export const calendar = {
  async requestCalendarPermissionsAsync() {
    device.calendarPrompts++;
    return { granted: device.allowsCalendar };
  },
  createEventInCalendarAsync: async (event: object) => void device.calendarForms.push(event),
};

export const expoCrypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digestStringAsync: async (algorithm: string, text: string, options: { encoding: 'base64' }) =>
    hash(algorithm, text, options.encoding),
};

export const secureStore = {
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.connected }),
  addNetworkStateListener: (listener: Listener<{ isConnected: boolean }>) =>
    subscribe(networkListeners, listener),
};

const permission = () => ({
  granted: device.permissionPrompts > 0 && device.allowsNotifications,
  canAskAgain: device.permissionPrompts === 0,
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) => void device.channels.push(id),
  getPermissionsAsync: async () => permission(),
  requestPermissionsAsync: async () => {
    device.permissionPrompts += 1;
    return permission();
  },
  scheduleNotificationAsync: async (shown: Shown) => void device.notifications.push(shown),
  dismissNotificationAsync: async (id: string) => {
    device.notifications = device.notifications.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void (device.notifications = []),
  getPresentedNotificationsAsync: async () => device.notifications.map((request) => ({ request })),
  setBadgeCountAsync: async (count: number) => void (device.badge = count),
  getLastNotificationResponse: () => device.lastTap,
  clearLastNotificationResponse: () => void (device.lastTap = null),
  addNotificationResponseReceivedListener: (listener: Listener<Tap>) =>
    subscribe(tapListeners, listener),
};
