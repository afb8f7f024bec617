import type { Pickup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { timeLabel } from '@/features/calendar';
import { Button } from '@/ui';
import { cardButton, PickupCard } from './PickupCard';
import { useAfterwards } from './use-afterwards';
import type { Arrangement } from './use-arrangement';
import { methods, titlesOf } from './wording';

interface Props {
  arrangement: Arrangement;
  pickup: Pickup;
}

/** Asks the owner how it went, once the agreed time has come. */
export function CollectedCard({ arrangement, pickup }: Props): ReactElement {
  const { items, conversation, setProposing } = arrangement;
  const { busy, markCollected, recordMissed } = useAfterwards(arrangement);
  const { done } = methods[pickup.method];
  const several = items.length > 1;
  const question = several ? `Was everything ${done}?` : `Was it ${done}?`;
  const given = `given to ${conversation.other.display_name}, and anyone else who asked is told.`;
  const button = { compact: true, disabled: busy, style: cardButton };
  return (
    <PickupCard
      label={question}
      icon="gift-outline"
      title={question}
      subtitle={timeLabel(pickup.at)}
      note={
        several
          ? `${titlesOf(items)}: if so, all are marked ${given}`
          : `If so, it’s marked ${given}`
      }
    >
      <Button label={several ? `All ${done}` : 'Yes'} {...button} onPress={markCollected} />
      <Button
        label="Didn’t turn up"
        variant="soft"
        {...button}
        onPress={() => recordMissed(pickup)}
      />
      <Button
        label="Arrange another time"
        variant="plain"
        {...button}
        onPress={() => setProposing(true)}
      />
    </PickupCard>
  );
}
