import {
  distanceLabel,
  limits,
  type ItemStatus,
  type ReceivedRequest,
  type RequestStatus,
} from '@hand-me-down/contract';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl, timeAgo } from '@/core';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Icon,
  IconButton,
  showMenu,
  space,
  Text,
  Touchable,
  useLargeText,
} from '@/ui';
import { useRequestActions } from './use-request-actions';

const badges: Record<RequestStatus, string | null> = {
  open: null,
  chosen: 'Chosen',
  declined: 'Declined',
  lapsed: 'Request lapsed',
  withdrawn: 'Withdrawn',
};

interface Props {
  request: ReceivedRequest;
  itemStatus: ItemStatus;
  onMarkGiven: () => void;
}

export function RequesterCard({ request, itemStatus, onMarkGiven }: Props): ReactElement {
  const { requester, status, note } = request;
  const name = requester.display_name;
  const state = { role: 'owner', request: status, item: itemStatus } as const;
  const { choose, unreserve, decline } = useRequestActions(request, state, name);
  const more = [unreserve, decline].filter((action) => action !== undefined);
  const largeText = useLargeText();

  return (
    <View role="group" aria-label={`Request from ${name}`}>
      <Card>
        <View style={styles.row}>
          <Requester request={request} />
          {more.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`More for ${name}`}
              onPress={() => showMenu({ title: name, actions: more })}
            />
          )}
        </View>
        {note ? <Text>{note}</Text> : null}
        <History request={request} />
        <View style={[styles.buttons, largeText && styles.stacked]}>
          <Button
            label="Chat"
            aria-label={`Chat with ${name}`}
            icon="chatbubble-outline"
            variant="soft"
            compact
            onPress={() => router.push(`/chat/${request.conversation_id}`)}
          />
          {choose && <Button {...choose} icon={undefined} compact style={styles.main} />}
          {unreserve && (
            <Button label="Mark given" compact onPress={onMarkGiven} style={styles.main} />
          )}
        </View>
      </Card>
    </View>
  );
}

/** Their name leads to their card, unless they have gone. */
function Requester({ request }: Pick<Props, 'request'>): ReactElement {
  const { requester, status, distance_miles } = request;
  const { id, display_name: name } = requester;
  const badge = badges[status];
  const largeText = useLargeText();
  const who = (
    <>
      {!largeText && <Avatar name={name} uri={avatarUrl(requester)} />}
      <View style={styles.grow}>
        <View style={styles.name}>
          <Text variant="strong" style={styles.shrink}>
            {name}
          </Text>
          {badge && <Badge label={badge} tone={status === 'chosen' ? 'good' : 'neutral'} />}
        </View>
        <Text variant="small" colour="muted">
          {distance_miles !== null && `${distanceLabel(distance_miles)} · `}
          asked {timeAgo(request.created_at)}
        </Text>
      </View>
    </>
  );
  if (!id) return <View style={[styles.row, styles.grow]}>{who}</View>;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/parent/${id}`)}
      style={[styles.row, styles.grow]}
    >
      {who}
    </Touchable>
  );
}

/** Plain counts, and never a score. */
function History({ request }: Pick<Props, 'request'>): ReactElement | null {
  const { joined_at, given_count, received_count, missed_pickups } = request;
  if (!joined_at) return null;
  return (
    <View style={styles.record}>
      <Text variant="small" colour="muted">
        Joined {format(joined_at, 'MMM yyyy')} · {given_count} given · {received_count} received
      </Text>
      {missed_pickups > 0 && (
        <View style={styles.missed}>
          <Icon name="alert-circle-outline" size={18} colour="onNotice" />
          <Text variant="label" colour="onNotice" style={styles.grow}>
            {missed_pickups} missed pickups in the last {limits.missedPickupDays} days
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  record: { gap: space.xs },
  missed: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column' },
  main: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
