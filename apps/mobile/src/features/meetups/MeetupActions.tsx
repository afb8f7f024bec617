import type { Meetup } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/core';
import { offerNotifications } from '@/features/notifications';
import { AppealButton } from '@/features/reports';
import { Button, confirm, space, Text } from '@/ui';
import { isOn } from './labels';
import { useMeetupStep } from './queries';

interface Props {
  meetup: Meetup;
}

function Join({ meetup: { id, host } }: Props): ReactElement {
  const { busy, run } = useMeetupStep('joinMeetup', id, offerNotifications);

  async function join(): Promise<void> {
    const agreed = await confirm({
      title: 'The host will see your name',
      message: `${host.display_name} sees who is going, and can open your card. Other parents see only a count.`,
      confirmLabel: 'Count me in',
      cancelLabel: 'Not now',
    });
    if (agreed) run();
  }

  return (
    <Button label="I’m going" busy={busy} disabled={!useIsOnline()} onPress={() => void join()} />
  );
}

function Leave({ meetup }: Props): ReactElement {
  const { busy, run } = useMeetupStep('leaveMeetup', meetup.id);
  return (
    <>
      <Text variant="small" colour="muted" centred>
        We’ll remind you, and tell you if anything changes.
      </Text>
      <Button
        label="Not going"
        variant="secondary"
        busy={busy}
        disabled={!useIsOnline()}
        onPress={run}
      />
    </>
  );
}

function Manage({ meetup: { id, going_count } }: Props): ReactElement {
  const { busy, run } = useMeetupStep('cancelMeetup', id);

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this meet-up?',
      message: `${going_count > 0 ? 'Everyone going will be told. ' : ''}This can’t be undone.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) run();
  }

  return (
    <View style={styles.row}>
      <Button
        label="Cancel meet-up"
        variant="secondary"
        busy={busy}
        disabled={!useIsOnline()}
        onPress={() => void cancel()}
        style={styles.share}
      />
      <Button label="Edit" onPress={() => router.push(`/meetup/${id}/edit`)} style={styles.share} />
    </View>
  );
}

/** Null where there is nothing left to do, so that the screen has no footer. */
export function actionsFor(meetup: Meetup): ReactElement | null {
  if (meetup.status === 'hidden') {
    return <AppealButton subject={{ kind: 'meetup', id: meetup.id }} title={meetup.title} />;
  }
  if (!isOn(meetup)) return null;
  if (meetup.role === 'host') return <Manage meetup={meetup} />;
  return meetup.role === 'going' ? <Leave meetup={meetup} /> : <Join meetup={meetup} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1 },
});
