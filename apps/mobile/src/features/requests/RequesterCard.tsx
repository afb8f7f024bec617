import {
  distanceLabel,
  type ItemStatus,
  type ReceivedRequest,
  type RequestStatus,
} from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl, timeAgo } from '@/core';
import { Avatar, Badge, Button, Card, IconButton, showMenu, space, Text } from '@/ui';
import { useRequestActions } from './use-request-actions';

const badges: Record<RequestStatus, string | null> = {
  open: null,
  chosen: 'Chosen',
  declined: 'Declined',
  lapsed: 'Lapsed',
  withdrawn: 'Withdrawn',
};

interface Props {
  request: ReceivedRequest;
  itemStatus: ItemStatus;
  onMarkGiven: () => void;
}

export function RequesterCard({ request, itemStatus, onMarkGiven }: Props): ReactElement {
  const { requester, status, note, distance_miles } = request;
  const name = requester.display_name;
  const state = { role: 'owner', request: status, item: itemStatus } as const;
  const { choose, unreserve, decline } = useRequestActions(request.id, state, name);
  const more = [unreserve, decline].filter((action) => action !== undefined);
  const badge = badges[status];

  return (
    <View role="group" aria-label={`Request from ${name}`}>
      <Card>
        <View style={styles.row}>
          <Avatar name={name} uri={avatarUrl(requester)} />
          <View style={styles.grow}>
            <View style={styles.name}>
              <Text variant="strong">{name}</Text>
              {badge && <Badge label={badge} tone={status === 'chosen' ? 'good' : 'neutral'} />}
            </View>
            <Text variant="small" colour="muted">
              {distance_miles !== null && `${distanceLabel(distance_miles)} · `}
              asked {timeAgo(request.created_at)}
            </Text>
          </View>
          {more.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`More for ${name}`}
              onPress={() => showMenu({ title: name, actions: more })}
            />
          )}
        </View>
        {note ? <Text>{note}</Text> : null}
        <View style={styles.buttons}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1, paddingHorizontal: space.sm },
});
