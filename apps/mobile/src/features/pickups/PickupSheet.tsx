import { fromUkClock, limits, toUkClock, type Pickup } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, failureMessage, useIsOnline } from '@/core';
import { timeLabel, tomorrowMorning, UkTimePicker } from '@/features/calendar';
import { refreshHandOver } from '@/features/requests';
import { newId } from '@/platform/ids';
import { Button, ChipRow, Notice, OfflineNotice, Sheet, Text } from '@/ui';
import type { Arrangement } from './use-arrangement';
import { useHasPassed } from './use-has-passed';
import { adviceOnAgreeing } from './wording';

interface Props {
  arrangement: Arrangement;
}

export function PickupSheet({ arrangement }: Props): ReactElement | null {
  return arrangement.isProposing ? <OpenPickupSheet arrangement={arrangement} /> : null;
}

function OpenPickupSheet({ arrangement }: Props): ReactElement {
  const { conversation, proposed, agreed, isDue, setProposing } = arrangement;
  const online = useIsOnline();
  const upcoming = proposed ?? (isDue ? null : agreed);
  const [clock, setClock] = useState(upcoming ? toUkClock(upcoming.at) : tomorrowMorning());
  const [method, setMethod] = useState((proposed ?? agreed)?.method ?? 'collection');
  const at = fromUkClock(clock).toISOString();
  const isPast = useHasPassed(at);

  const close = (): void => setProposing(false);
  const propose = useMutation({
    mutationFn: () =>
      api.proposePickup({ params: { id: conversation.id }, body: { id: newId(), at, method } }),
    onSuccess: close,
    onSettled: () => void refreshHandOver(),
  });

  const isOwner = conversation.role === 'owner';
  const options: { value: Pickup['method']; label: string }[] = [
    { value: 'collection', label: isOwner ? 'They collect' : 'I collect' },
    { value: 'delivery', label: isOwner ? 'I deliver' : 'They deliver' },
  ];

  const footer = (
    <>
      {!online && <OfflineNotice detail="you can propose a time when you’re back" />}
      {online && propose.error && <Notice tone="error" message={failureMessage(propose.error)} />}
      {isPast && <Notice message="That time has passed. Choose a later one." />}
      <Button
        label={`Propose ${timeLabel(at)}`}
        busy={propose.isPending}
        disabled={!online || isPast}
        onPress={propose.mutate}
      />
    </>
  );
  return (
    <Sheet title="Arrange a pickup" onClose={close} footer={footer}>
      <ChipRow label="Who travels" options={options} value={method} onChange={setMethod} />
      <UkTimePicker value={clock} onChange={setClock} days={limits.pickupDaysAhead} />
      <Text variant="small" colour="muted">
        {adviceOnAgreeing(arrangement)}
      </Text>
    </Sheet>
  );
}
