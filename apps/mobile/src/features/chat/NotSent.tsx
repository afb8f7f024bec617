import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage } from '@/core';
import { Button, confirm, Icon, space, Text, toastError } from '@/ui';
import { useChats } from './chat-session';
import type { PendingMessage } from './outbox';

export function NotSent({ message }: { message: PendingMessage }): ReactElement {
  const { outbox } = useChats();
  const report = (failure: unknown): void => toastError(failureMessage(failure));

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await outbox.remove(message);
  }

  return (
    <View role="alert" style={styles.notSent}>
      <View style={styles.verdict}>
        <Icon name="alert-circle" size={18} colour="accent" />
        <Text variant="label" colour="accent">
          Not sent
        </Text>
        <Button
          label="Retry"
          variant="plain"
          compact
          onPress={() => void outbox.retry(message).catch(report)}
        />
        <Button
          label="Delete"
          variant="plain"
          compact
          onPress={() => void remove().catch(report)}
        />
      </View>
      <Text variant="small" colour="muted" style={styles.reason}>
        {message.refusal}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notSent: { alignItems: 'flex-end', paddingBottom: space.sm },
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    columnGap: space.xs,
  },
  reason: { textAlign: 'right' },
});
