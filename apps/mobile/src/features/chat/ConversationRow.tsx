import { describeMessage, isSystemKind, type Conversation } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { avatarUrl, mediaUrl, useProfile } from '@/core';
import { describeRequest } from '@/features/requests';
import {
  Avatar,
  CountBadge,
  makeStyles,
  radius,
  space,
  Text,
  Thumbnail,
  Touchable,
  useLargeText,
} from '@/ui';
import { useChatState } from './chat-session';
import { timeOrDay } from './dates';

/** Any narrower, and the item and its state would each be cut to a few letters. */
const NARROWEST_SIDE_BY_SIDE = 300;

/** The chat's last line. A message that has yet to leave this device comes after all the rest. */
function usePreview({ id, other, last_message }: Conversation): string {
  const myId = useProfile().id;
  const unsent = useChatState(({ pending }) => pending.findLast((m) => m.conversation_id === id));
  if (unsent) return `${unsent.refusal ? 'Not sent' : 'Waiting to send'}: ${unsent.body}`;
  const text = describeMessage(last_message, { id: myId, otherName: other.display_name });
  const isMine = !isSystemKind(last_message.kind) && last_message.sender_id === myId;
  return isMine ? `You: ${text}` : text;
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const { id, item, other, last_message, unread_count } = conversation;
  const preview = usePreview(conversation);
  const state = describeRequest(conversation);
  const when = timeOrDay(last_message.created_at);
  const unread = unread_count > 0;
  const { width, fontScale } = useWindowDimensions();
  const sideBySide = width / fontScale >= NARROWEST_SIDE_BY_SIDE;
  const largeText = useLargeText();

  return (
    <Touchable onPress={() => router.push(`/chat/${id}`)} style={styles.row}>
      {!largeText && (
        <View>
          <Thumbnail uri={mediaUrl(item.thumbnail_path)} size={64} />
          <View style={styles.avatar}>
            <Avatar name={other.display_name} uri={avatarUrl(other)} size={28} />
          </View>
        </View>
      )}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {other.display_name}
          </Text>
          <Text variant={unread ? 'label' : 'small'} colour={unread ? 'accent' : 'muted'}>
            {when}
          </Text>
        </View>
        <View style={sideBySide && styles.about}>
          {item.title !== '' && (
            <Text variant="small" colour="muted" numberOfLines={1} style={styles.title}>
              {item.title}
            </Text>
          )}
          <Text
            variant="label"
            colour={state.successful ? 'primary' : 'muted'}
            numberOfLines={1}
            style={sideBySide && styles.state}
          >
            {sideBySide && item.title !== '' && '· '}
            {state.label}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={unread ? 'strong' : 'body'}
            colour={unread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {unread && (
            <View role="img" aria-label={`${unread_count} unread`}>
              <CountBadge count={unread_count} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  avatar: {
    position: 'absolute',
    right: -space.sm,
    bottom: -6,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.background,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  about: { flexDirection: 'row', gap: space.xs },
  title: { flexShrink: 1 },
  state: { flexShrink: 0, maxWidth: '65%' },
  preview: { flex: 1, fontSize: 15 },
}));
