import type { NotificationSettings } from '@hand-me-down/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { api, setProfile, useInForeground, useIsOnline, useProfile } from '@/core';
import { registerDevice } from '@/features/notifications';
import {
  askNotificationPermission,
  notificationPermission,
  type NotificationPermission,
} from '@/platform/notifications';
import { openSettings } from '@/platform/system-settings';
import { Card, Header, Notice, OfflineNotice, Screen, SwitchRow, Text } from '@/ui';
import { useAction } from './use-action';

const kinds = [
  { kind: 'requests', title: 'Requests', subtitle: 'Someone asks for one of your items' },
  { kind: 'messages', title: 'Messages', subtitle: 'Another parent writes to you' },
  {
    kind: 'outcomes',
    title: 'Answers',
    subtitle: 'You’re chosen, or an item goes to someone else',
  },
  {
    kind: 'email',
    title: 'Email instead',
    subtitle: 'Reminders and unread news, when no phone of yours can be notified',
  },
] as const;

export function NotificationsScreen(): ReactElement {
  const online = useIsOnline();
  const saved = useProfile().notifications;
  const save = useAction((notifications: NotificationSettings) =>
    api.updateMe({ body: { notifications } }).then(setProfile),
  );
  const shown = save.isPending ? save.variables : saved;
  return (
    <Screen scroll header={<Header title="Notifications" />}>
      {!online && <OfflineNotice detail="changes need a connection" />}
      <PermissionNotice />
      <Card list>
        {kinds.map(({ kind, ...words }) => (
          <SwitchRow
            key={kind}
            {...words}
            value={shown[kind]}
            onChange={(on) => save.mutate({ ...shown, [kind]: on })}
          />
        ))}
      </Card>
      <Text variant="small" colour="muted">
        These apply on all your devices. Whatever you choose, the Messages tab counts what you
        haven’t read.
      </Text>
    </Screen>
  );
}

function PermissionNotice(): ReactElement | null {
  const [permission, setPermission] = useState<NotificationPermission>();
  const ask = useAction(askNotificationPermission);
  const inForeground = useInForeground();

  // Read again after the prompt, and on the way back from the phone's Settings.
  useEffect(() => {
    void notificationPermission().then(setPermission);
  }, [inForeground, ask.status]);
  useEffect(() => {
    if (permission === 'granted') registerDevice();
  }, [permission]);

  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message="Notifications are off for Hand-Me-Down on this phone."
      action={
        permission === 'askable'
          ? { label: 'Turn on', onPress: ask.mutate }
          : { label: 'Open Settings', onPress: () => void openSettings() }
      }
    />
  );
}
