import type { Pickup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { timeLabel } from '@/features/calendar';
import { RequestCardRow } from '@/features/requests';
import type { Arrangement } from './use-arrangement';
import { usePickupActions } from './use-pickup-actions';
import { agreedLabel } from './wording';

interface Props {
  arrangement: Arrangement;
}

/** Pinned above the messages: the agreed time, or the way to arrange one. */
export function PickupRow({ arrangement }: Props): ReactElement | null {
  const { agreed, proposed, can_propose, setProposing } = arrangement;
  if (agreed) return <AgreedRow arrangement={arrangement} pickup={agreed} />;
  if (proposed || !can_propose) return null;
  return (
    <RequestCardRow
      icon="calendar-outline"
      title="Arrange a pickup"
      onPress={() => setProposing(true)}
    />
  );
}

function AgreedRow({ arrangement, pickup }: Props & { pickup: Pickup }): ReactElement {
  const { showOptions } = usePickupActions(arrangement, pickup);
  return (
    <RequestCardRow
      icon="calendar"
      title={timeLabel(pickup.at)}
      detail={agreedLabel(pickup, arrangement.items.length)}
      onPress={showOptions}
    />
  );
}
