import type { ParentCard, Thanks } from '@hand-me-down/contract';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl, useIsOnline } from '@/core';
import { ThanksNote } from '@/features/thanks';
import { Avatar, Button, Notice, OfflineNotice, radius, Skeleton, space, Text } from '@/ui';

/** Few enough that the listings begin on the first screen. */
const THANKS_AT_FIRST = 2;

const PORTRAIT = 96;

function givenLabel(count: number): string {
  if (count === 0) return 'Nothing given yet';
  return count === 1 ? '1 item given' : `${count} items given`;
}

export function AboutParent({ parent, isMe }: { parent: ParentCard; isMe: boolean }): ReactElement {
  const { display_name: name, joined_at, given_count, thanks } = parent;
  const online = useIsOnline();
  return (
    <View style={styles.about}>
      {!online && <OfflineNotice detail="showing what you last saw" />}
      {online && isMe && (
        <Notice tone="good" icon="eye-outline" message="This is what other parents see." />
      )}
      <View style={styles.portrait}>
        <Avatar name={name} uri={avatarUrl(parent)} size={PORTRAIT} />
        <Text variant="title" centred style={styles.name}>
          {name}
        </Text>
        <Text colour="muted" centred>
          {givenLabel(given_count)} · joined {format(joined_at, 'MMMM yyyy')}
        </Text>
      </View>
      {thanks.length > 0 && <ThanksReceived thanks={thanks} />}
      <Text role="heading" aria-level={2} variant="heading">
        Giving away
      </Text>
    </View>
  );
}

export function ParentSkeleton(): ReactElement {
  return (
    <View style={[styles.portrait, styles.skeleton]}>
      <Skeleton width={PORTRAIT} height={PORTRAIT} borderRadius={radius.round} />
      <Skeleton width="35%" height={26} />
      <Skeleton width="65%" height={16} />
    </View>
  );
}

function ThanksReceived({ thanks }: { thanks: Thanks[] }): ReactElement {
  const [all, setAll] = useState(false);
  const shown = all ? thanks : thanks.slice(0, THANKS_AT_FIRST);
  return (
    <View style={styles.thanks}>
      <Text role="heading" aria-level={2} variant="heading">
        Thanks from parents
      </Text>
      {shown.map((note) => (
        <ThanksNote key={note.id} thanks={note} />
      ))}
      {shown.length < thanks.length && (
        <Button label="Show more thanks" variant="plain" compact onPress={() => setAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.sm },
  portrait: { alignItems: 'center' },
  skeleton: { gap: space.md },
  name: { maxWidth: '100%', marginTop: space.md },
  thanks: { gap: space.sm },
});
