import type { Pickup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { timeLabel } from '@/features/calendar';
import { Button } from '@/ui';
import { cardButton, PickupCard } from './PickupCard';
import type { Arrangement } from './use-arrangement';
import { usePickupActions } from './use-pickup-actions';
import { agreedLabel, MEET_IN_PUBLIC } from './wording';

interface Props {
  arrangement: Arrangement;
  pickup: Pickup;
}

export function AgreedCard({ arrangement, pickup }: Props): ReactElement {
  const { saveToCalendar, showOptions } = usePickupActions(arrangement, pickup);
  return (
    <PickupCard
      label="Agreed pickup"
      title={timeLabel(pickup.at)}
      subtitle={agreedLabel(pickup, arrangement.items.length)}
      note={MEET_IN_PUBLIC}
    >
      <Button
        label="Add to calendar"
        variant="soft"
        compact
        onPress={saveToCalendar}
        style={cardButton}
      />
      <Button label="Change" variant="plain" compact onPress={showOptions} style={cardButton} />
    </PickupCard>
  );
}
