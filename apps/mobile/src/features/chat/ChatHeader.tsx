import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { avatarUrl } from '@/core';
import { PickupRow, useAfterwards, type Arrangement } from '@/features/pickups';
import {
  handOverState,
  LinkedRequestsRow,
  MarkGivenSheet,
  RequestCard,
  useRequestActions,
} from '@/features/requests';
import { Avatar, Button, Header, IconButton, showMenu, space, type MenuAction } from '@/ui';
import { useCramped } from './use-cramped';

const SHORT_SCREEN = 700;

interface Props {
  arrangement: Arrangement;
  /** Report and Block, which end the menu. */
  safetyActions: MenuAction[];
  /** Starts the choice of a message to remove. */
  onRemove: () => void;
}

/** The other parent, the item, and the hand-over's next step. */
export function ChatHeader({ arrangement, safetyActions, onRemove }: Props): ReactElement {
  const { conversation, linked, agreed, isDue } = arrangement;
  const { item, other, request, role, read_only } = conversation;
  const name = other.display_name;
  const [giving, setGiving] = useState(false);
  const actions = useRequestActions(request, handOverState(conversation), name);
  const { allCollected } = useAfterwards(arrangement);
  const cramped = useCramped();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const viewable = item.status !== 'deleted' && item.status !== 'hidden';

  const markGiven: MenuAction | undefined = actions.unreserve && {
    label: 'Mark given',
    icon: 'gift-outline',
    onPress: () => setGiving(true),
  };
  // It gives way to "Was it collected?" and, on a small phone, to the pinned time.
  const givingInMenu = isDue || (agreed !== null && isShort);
  const next = read_only
    ? undefined
    : (actions.choose ?? actions.reopen ?? (givingInMenu ? undefined : markGiven));

  const allRequests: MenuAction = {
    label: 'See everyone who asked',
    icon: 'people-outline',
    onPress: () => router.push(`/item/${item.id}/requests`),
  };
  const remove: MenuAction = {
    label: 'Remove a message',
    icon: 'trash-outline',
    onPress: onRemove,
  };
  const menu = [
    givingInMenu ? markGiven : undefined,
    allCollected,
    role === 'owner' && viewable ? allRequests : undefined,
    actions.unreserve,
    actions.decline,
    actions.withdraw,
    remove,
    ...safetyActions,
  ].filter((action) => action !== undefined);

  const rows = (
    <>
      <LinkedRequestsRow conversation={conversation} linked={linked} />
      <PickupRow arrangement={arrangement} />
    </>
  );
  return (
    <>
      <Header
        title={name}
        picture={<Avatar name={name} uri={avatarUrl(other)} size={40} />}
        onPressTitle={read_only ? undefined : () => router.push(`/parent/${other.id}`)}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => showMenu({ title: name, actions: menu })}
          />
        }
      />
      <View style={[styles.card, cramped && styles.hidden]}>
        <RequestCard
          conversation={conversation}
          rows={rows}
          onPress={viewable ? () => router.push(`/item/${item.id}`) : undefined}
        >
          {next && <Button {...next} icon={undefined} compact />}
        </RequestCard>
      </View>
      <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  hidden: { display: 'none' },
});
