import { api, createUserStore, onSignOut } from '@/core';
import {
  askNotificationPermission,
  dismissAllSystemNotifications,
  pushDevice,
} from '@/platform/notifications';

const useOffer = createUserStore('notification-offer', { made: false });

let registered = false;

onSignOut({
  erase() {
    registered = false;
    // They name this parent's items and chats.
    return dismissAllSystemNotifications();
  },
});

/** Whether the server can reach this phone while the app is in the background. */
export const receivesPushes = (): boolean => registered;

/** Badges and banners work without a push token, so a failure waits for the next start. */
export function registerDevice(): void {
  pushDevice()
    .then(async (body) => {
      registered = body !== null && (await api.registerDevice({ body })).pushes;
    })
    .catch(() => undefined);
}

/** Asks for permission once, at the first moment when there is an answer worth waiting for. */
export function offerNotifications(): void {
  if (useOffer.getState().made) return;
  useOffer.setState({ made: true });
  askNotificationPermission().then(registerDevice, (failure: unknown) =>
    console.warn('Could not ask for permission to notify', failure),
  );
}
