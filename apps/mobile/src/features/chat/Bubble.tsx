import type { ReactElement } from 'react';
import { View } from 'react-native';
import { failureMessage } from '@/core';
import { ScamWarning } from '@/features/safety';
import { Button, confirm, Icon, makeStyles, space, Text, toastError, type IconName } from '@/ui';
import { useChats } from './chat-session';
import type { PendingMessage } from './outbox';
import type { BubbleRow, Delivery } from './rows';

const marks: Record<Exclude<Delivery, 'refused'>, { name: IconName; label: string }> = {
  waiting: { name: 'time-outline', label: 'Waiting to send' },
  sent: { name: 'checkmark', label: 'Sent' },
  read: { name: 'checkmark-done', label: 'Read' },
};

interface Props extends BubbleRow {
  onReport: () => void;
}

export function Bubble({ text, time, delivery, pending, onReport }: Props): ReactElement {
  const styles = useStyles();
  const filled = delivery !== null && delivery !== 'refused';
  return (
    <View style={[styles.row, delivery && styles.rowOfMine]}>
      <View
        style={[
          styles.bubble,
          delivery ? styles.mine : styles.theirs,
          delivery === 'refused' && styles.refused,
        ]}
      >
        <Text selectable colour={filled ? 'onPrimary' : 'text'} style={styles.text}>
          {text}
        </Text>
        <View style={styles.meta}>
          <Text variant="small" colour={filled ? 'onPrimary' : 'muted'} style={styles.time}>
            {time}
          </Text>
          {filled && <Icon {...marks[delivery]} size={15} colour="onPrimary" />}
        </View>
      </View>
      {delivery === null && <ScamWarning text={text} onReport={onReport} />}
      {pending?.refusal && <NotSent message={pending} />}
    </View>
  );
}

function NotSent({ message }: { message: PendingMessage }): ReactElement {
  const styles = useStyles();
  const { outbox } = useChats();
  const report = (failure: unknown): void => toastError(failureMessage(failure));

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await outbox.remove(message.id);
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

const useStyles = makeStyles((colours) => ({
  row: { alignItems: 'flex-start', paddingVertical: space.xs },
  rowOfMine: { alignItems: 'flex-end' },
  // The time shares the text's line where it fits, and otherwise drops beneath it.
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 18,
    borderWidth: 1,
  },
  theirs: {
    borderBottomLeftRadius: space.xs,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  mine: {
    borderBottomRightRadius: space.xs,
    borderColor: colours.primary,
    backgroundColor: colours.primary,
  },
  refused: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  text: { flexShrink: 1, maxWidth: '100%' },
  meta: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  time: { fontSize: 12, lineHeight: 18 },
  notSent: { alignItems: 'flex-end', paddingBottom: space.sm },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  reason: { textAlign: 'right' },
}));
