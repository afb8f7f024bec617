import { api, createUserStore } from '@/core';
import { askNotificationPermission, pushDevice } from '@/platform/notifications';

const useOffer = createUserStore('notification-offer', { made: false });

/** Badges and banners work without a push token, so a failure waits for the next start. */
export function registerDevice(): void {
  pushDevice()
    .then((body) => body && api.registerDevice({ body }))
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
