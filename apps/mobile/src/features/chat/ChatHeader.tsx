import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { avatarUrl } from '@/core';
import { PickupRow, type Arrangement } from '@/features/pickups';
import { LinkedRequestsRow, MarkGivenSheet, RequestCard } from '@/features/requests';
import { Avatar, Button, Header, IconButton, showMenu, useZoomed, type MenuAction } from '@/ui';
import { PinnedCard } from './PinnedCard';
import { isViewable, useChatActions } from './use-chat-actions';

interface Props {
  arrangement: Arrangement;
  /** Report and Block, which end the menu. */
  safetyActions: MenuAction[];
  /** Starts the choice of a message to remove. */
  onRemove: () => void;
}

/** The other parent, the item, and the hand-over's next step. */
export function ChatHeader({ arrangement, safetyActions, onRemove }: Props): ReactElement {
  const { conversation, linked, proposed } = arrangement;
  const { item, other, read_only } = conversation;
  const name = other.display_name;
  const [giving, setGiving] = useState(false);
  const { next, others } = useChatActions(arrangement, () => setGiving(true));
  const zoomed = useZoomed();
  const remove: MenuAction = {
    label: 'Remove a message',
    icon: 'trash-outline',
    onPress: onRemove,
  };
  const menu = [...others, remove, ...safetyActions];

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
        picture={!zoomed && <Avatar name={name} uri={avatarUrl(other)} size={40} />}
        onPressTitle={read_only ? undefined : () => router.push(`/parent/${other.id}`)}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => showMenu({ title: name, actions: menu })}
          />
        }
      />
      <PinnedCard conversation={conversation}>
        <RequestCard
          conversation={conversation}
          rows={rows}
          onPress={isViewable(item) ? () => router.push(`/item/${item.id}`) : undefined}
        >
          {/* A proposed time is the main thing to answer. */}
          {next && (
            <Button {...next} icon={undefined} variant={proposed ? 'soft' : 'primary'} compact />
          )}
        </RequestCard>
      </PinnedCard>
      <MarkGivenSheet item={item} visible={giving} onClose={() => setGiving(false)} />
    </>
  );
}
