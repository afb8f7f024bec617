import type { Conversation } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { unblock } from '@/features/blocks';
import { Button, Text } from '@/ui';

/** Takes the composer's place. Only the parent who blocked is told why. */
export function ClosedChat({ conversation }: { conversation: Conversation }): ReactElement {
  const { blocked_by_me, other } = conversation;
  const { id, display_name } = other;
  return (
    <>
      <Text colour="muted" centred>
        {blocked_by_me ? `You blocked ${display_name}.` : 'You can no longer reply in this chat.'}
      </Text>
      {blocked_by_me && id && (
        <Button label="Unblock" variant="soft" onPress={() => void unblock({ id, display_name })} />
      )}
    </>
  );
}
