import type { Notice, NoticeKind } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeAgo } from '@/core';
import {
  Badge,
  Card,
  Icon,
  openLink,
  radius,
  space,
  Text,
  Touchable,
  useColours,
  useLargeText,
  type IconName,
} from '@/ui';
import { UPDATES_PATH } from './notices';

type Look = [icon: IconName, ground: 'soft' | 'lilac' | 'butter' | 'peach'];

const looks: Partial<Record<NoticeKind, Look>> = {
  moderation: ['shield-checkmark-outline', 'lilac'],
  pickup_reminder: ['alarm-outline', 'soft'],
  pickup_check: ['checkmark-done-outline', 'soft'],
  missed_pickups: ['calendar-outline', 'peach'],
  meetup_reminder: ['alarm-outline', 'soft'],
  meetup_changed: ['people-outline', 'butter'],
  meetup_cancelled: ['people-outline', 'peach'],
  wanted_offer: ['gift-outline', 'soft'],
  wanted_nearby: ['heart-outline', 'peach'],
  wanted_closed: ['megaphone-outline', 'butter'],
  still_available: ['time-outline', 'butter'],
  paused: ['pause-outline', 'butter'],
};

/** The server may be newer than the app, and send a kind that it has not heard of. */
const plainLook: Look = ['notifications-outline', 'soft'];

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { kind, title, body, link, created_at, read_at } = notice;
  const [icon, ground] = looks[kind] ?? plainLook;
  // Seeing it marks it read, but it stays picked out for this visit.
  const [isNew] = useState(read_at === null);
  const leadsOn = link !== UPDATES_PATH;
  const largeText = useLargeText();

  const card = (
    <Card style={!largeText && styles.card}>
      <View style={[styles.disc, { backgroundColor: useColours()[ground] }]}>
        <Icon name={icon} />
      </View>
      <View style={[styles.words, !largeText && styles.beside]}>
        <Text variant="strong">{title}</Text>
        <Text selectable={!leadsOn}>{body}</Text>
        <View style={styles.when}>
          {isNew && <Badge label="New" tone="good" />}
          <Text variant="small" colour="muted">
            {timeAgo(created_at)}
          </Text>
        </View>
      </View>
      {leadsOn && !largeText && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={20} colour="muted" />
        </View>
      )}
    </Card>
  );
  if (!leadsOn) return card;
  return (
    <Touchable onPress={() => openLink(link)} style={styles.pressable}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressable: { borderRadius: radius.md },
  card: { flexDirection: 'row' },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { gap: 2 },
  beside: { flex: 1 },
  when: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xs,
  },
  chevron: { alignSelf: 'center', marginLeft: -space.sm },
});
