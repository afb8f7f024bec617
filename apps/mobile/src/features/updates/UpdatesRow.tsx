import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnread } from '@/core';
import { CountBadge, Icon, makeStyles, radius, space, Text, Touchable, useLargeText } from '@/ui';
import { UPDATES_PATH, useNotices } from './notices';

/** The way in from Messages. Showing the latest notice also saves the list for reading offline. */
export function UpdatesRow(): ReactElement | null {
  const styles = useStyles();
  const [latest] = useNotices().items;
  const unread = useUnread().notices;
  const largeText = useLargeText();
  if (!latest) return null;
  return (
    <Touchable onPress={() => router.push(UPDATES_PATH)} style={styles.row}>
      {!largeText && (
        <View style={styles.picture}>
          <Icon name="notifications" size={28} colour="primary" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong">Updates</Text>
        <Text
          variant={unread > 0 ? 'label' : 'small'}
          colour={unread > 0 ? 'text' : 'muted'}
          numberOfLines={2}
        >
          {latest.title} · {latest.body}
        </Text>
      </View>
      {unread > 0 ? (
        <View role="img" aria-label={`${unread} unread`}>
          <CountBadge count={unread} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={20} colour="muted" />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  picture: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colours.soft,
  },
  words: { flex: 1 },
}));
