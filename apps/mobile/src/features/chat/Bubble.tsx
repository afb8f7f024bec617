import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { api, failureMessage, useIsOnline } from '@/core';
import { ScamWarning } from '@/features/safety';
import { isHandheld } from '@/platform/handheld';
import {
  confirm,
  Icon,
  IconButton,
  makeStyles,
  space,
  Text,
  toastError,
  useLargeText,
  type IconName,
} from '@/ui';
import { useChats } from './chat-session';
import { ChatPhoto } from './ChatPhoto';
import { clockTime } from './dates';
import { NotSent } from './NotSent';
import type { BubbleRow, Delivery } from './rows';

const marks: Record<Exclude<Delivery, 'refused'>, { name: IconName; label: string }> = {
  waiting: { name: 'time-outline', label: 'Waiting to send' },
  sent: { name: 'checkmark', label: 'Sent' },
  read: { name: 'checkmark-done', label: 'Read' },
};

export interface BubbleOptions {
  /** The parent is choosing a message of theirs to remove. */
  removing: boolean;
  onReport: () => void;
}

export function Bubble(props: BubbleRow & BubbleOptions): ReactElement {
  const { id, conversationId, kind, text, createdAt, delivery, pending, removing, onReport } =
    props;
  const styles = useStyles();
  const { threads } = useChats();
  const online = useIsOnline();
  const largeText = useLargeText();
  const isRemoved = kind === 'unsent';
  const filled = delivery !== null && delivery !== 'refused' && !isRemoved;
  const ink = filled ? 'onPrimary' : 'muted';

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: kind === 'photo' ? 'Remove this photo?' : 'Remove this message?',
      message: 'It will go for both of you, though it may already have been seen.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    threads.receive(await api.unsendMessage({ params: { id: conversationId, message_id: id } }));
  }
  const onRemove =
    filled && !pending
      ? () => void remove().catch((failure: unknown) => toastError(failureMessage(failure)))
      : undefined;
  const progress = online ? 'Sending…' : 'Waiting for a connection';

  return (
    <View style={[styles.row, delivery && styles.rowOfMine]}>
      <View style={[styles.line, delivery && styles.lineOfMine]}>
        {removing && onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove: ${text}`}
            colour="accent"
            onPress={onRemove}
          />
        )}
        {/* A long press is only a short cut: the chat's menu offers the same to everyone. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={onRemove}
          style={[
            styles.bubble,
            largeText && styles.broad,
            delivery ? styles.mine : styles.theirs,
            delivery === 'refused' && styles.refused,
            kind === 'photo' && styles.photo,
            isRemoved && styles.removed,
          ]}
        >
          {kind === 'photo' ? (
            <ChatPhoto
              conversationId={conversationId}
              messageId={id}
              onDevice={pending !== undefined}
              progress={delivery === 'waiting' ? progress : undefined}
              onLongPress={onRemove}
            />
          ) : (
            <Text
              // On a phone, selecting is also a long press.
              selectable={!(isHandheld && onRemove)}
              colour={filled || isRemoved ? ink : 'text'}
              style={styles.text}
            >
              {text}
            </Text>
          )}
          <View style={[styles.meta, kind === 'photo' && styles.metaOfPhoto]}>
            <Text variant="small" colour={ink} style={styles.time}>
              {clockTime(createdAt)}
            </Text>
            {filled && <Icon {...marks[delivery]} size={15} colour={ink} />}
          </View>
        </Pressable>
      </View>
      {delivery === null && <ScamWarning text={text} onReport={onReport} />}
      {pending?.refusal && <NotSent message={pending} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { alignItems: 'flex-start', paddingVertical: space.xs },
  rowOfMine: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  lineOfMine: { justifyContent: 'flex-end' },
  // The time shares the text's line where it fits, and otherwise drops beneath it.
  bubble: {
    maxWidth: '82%',
    flexShrink: 1,
    cursor: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 18,
    borderWidth: 1,
  },
  broad: { maxWidth: '100%' },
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
  photo: { flexDirection: 'column', flexWrap: 'nowrap', paddingHorizontal: 3, paddingVertical: 3 },
  removed: {
    borderStyle: 'dashed',
    borderColor: colours.fieldBorder,
    backgroundColor: 'transparent',
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  meta: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  metaOfPhoto: { paddingHorizontal: 10, paddingTop: 3 },
  time: { fontSize: 12, lineHeight: 18 },
}));
