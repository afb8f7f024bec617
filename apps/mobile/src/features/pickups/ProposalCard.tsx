import type { Pickup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { useProfile } from '@/core';
import { timeLabel } from '@/features/calendar';
import { Button } from '@/ui';
import { cardButton, PickupCard } from './PickupCard';
import type { Arrangement } from './use-arrangement';
import { usePickupActions } from './use-pickup-actions';
import { adviceOnAgreeing, methods } from './wording';

interface Props {
  arrangement: Arrangement;
  pickup: Pickup;
}

export function ProposalCard({ arrangement, pickup }: Props): ReactElement {
  const { busy, accept, cancel } = usePickupActions(arrangement, pickup);
  const isMine = pickup.proposed_by === useProfile().id;
  const name = arrangement.conversation.other.display_name;
  const { noun } = methods[pickup.method];
  return (
    <PickupCard
      label="Proposed pickup"
      title={timeLabel(pickup.at)}
      subtitle={isMine ? `${noun} · waiting for ${name}` : `${noun} proposed by ${name}`}
      note={adviceOnAgreeing(arrangement)}
    >
      {!isMine && <Button label="Accept" compact busy={busy} onPress={accept} style={cardButton} />}
      <Button
        label={isMine ? 'Change time' : 'Suggest another'}
        variant="soft"
        compact
        onPress={() => arrangement.setProposing(true)}
        style={cardButton}
      />
      <Button
        label={isMine ? 'Cancel' : 'Can’t make it'}
        variant="plain"
        compact
        onPress={cancel}
        style={cardButton}
      />
    </PickupCard>
  );
}
