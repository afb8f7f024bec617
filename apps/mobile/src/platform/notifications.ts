import type { AppNotification, Body } from '@hand-me-down/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'chats';

Notifications.setNotificationHandler({
  handleNotification: ({ request: { trigger } }) => {
    // An open app hears the same thing through its socket, and knows which chat is showing.
    const show = !(trigger && 'type' in trigger && trigger.type === 'push');
    return Promise.resolve({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  },
});

/** Android offers no permission prompt, and shows nothing, until there is a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Requests and messages',
    // eslint-disable-next-line import/namespace -- the rule cannot see through `export *` to an enum
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export type NotificationPermission = 'granted' | 'askable' | 'denied';

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export async function askNotificationPermission(): Promise<void> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** False if the system may not show it. A chat's notification replaces its previous one. */
export async function showSystemNotification(notification: AppNotification): Promise<boolean> {
  if (!(await isAllowed())) return false;
  const { id, title, body, link, conversation_id } = notification;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: conversation_id ?? id,
    content: { title, body, data: { link } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Found by where they lead, since a push has an identifier of the system's choosing. */
export async function dismissSystemNotification(conversationId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.content.data?.link !== `/chat/${conversationId}`) continue;
    await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export function dismissAllSystemNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. */
export function watchNotificationTaps(listener: (link: string) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(link);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

export async function setAppBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

/** Null without permission, or in a build that belongs to no EAS project. */
export async function pushDevice(): Promise<Body<'registerDevice'> | null> {
  const projectId = (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)
    ?.projectId;
  if (!projectId || !(await isAllowed())) return null;
  // Android 12 and older allow notifications unasked, so there may be no channel yet.
  await ensureChannel();
  const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
