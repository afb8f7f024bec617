import type { Conversation, HandOver } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Sheet, Text } from '@/ui';
import { RequestCard } from './RequestCard';
import { RequestCardRow } from './RequestCardRow';

interface Props {
  conversation: Conversation;
  linked: HandOver['linked'];
}

/** The other requests between a chat's two parents, each leading to its own chat. */
export function LinkedRequestsRow({ conversation, linked }: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (linked.length === 0) return null;
  return (
    <>
      <RequestCardRow
        icon="layers-outline"
        title="Also asked for"
        detail={linked.map(({ item }) => item.title).join(', ')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Also asked for" onClose={() => setOpen(false)}>
        <Text colour="muted">One pickup covers everything that is reserved.</Text>
        {linked.map(({ request, item }) => (
          <RequestCard
            key={request.id}
            conversation={{ ...conversation, request, item }}
            onPress={() => {
              setOpen(false);
              router.replace(`/chat/${request.conversation_id}`);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
