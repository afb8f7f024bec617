import type { Conversation } from '@hand-me-down/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaUrl } from '@/core';
import { Card, space, Text, Thumbnail, Touchable, useLargeText } from '@/ui';
import { describeRequest } from './request-state';

interface Props {
  conversation: Conversation;
  onPress?: () => void;
  /** A button, which drops to its own line where there is no room beside the title. */
  children?: ReactNode;
  /** Any `RequestCardRow`s, for a chat's header. The title then keeps to one line. */
  rows?: ReactNode;
}

/** The item that a request is for, and where the request stands. */
export function RequestCard({ conversation, onPress, children, rows }: Props): ReactElement {
  const { item } = conversation;
  const { label, successful } = describeRequest(conversation);
  const largeText = useLargeText();
  const summary = (
    <>
      {!largeText && <Thumbnail uri={mediaUrl(item.thumbnail_path)} size={48} />}
      <View style={styles.words}>
        {item.title !== '' && (
          <Text variant="strong" numberOfLines={rows && !largeText ? 1 : 2}>
            {item.title}
          </Text>
        )}
        <Text
          variant={successful ? 'label' : 'small'}
          colour={successful ? 'primary' : 'muted'}
          numberOfLines={2}
        >
          {label}
        </Text>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {children ? <View style={styles.action}>{children}</View> : null}
      </View>
      {rows}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  summary: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
