import { ukTimeLabel, type Pickup } from '@hand-me-down/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { api } from '@/core';
import { addToCalendar } from '@/features/calendar';
import { useHandOverStep } from '@/features/requests';
import { confirm, showMenu, type MenuAction } from '@/ui';
import type { Arrangement } from './use-arrangement';
import { MEET_IN_PUBLIC, methods, titlesOf } from './wording';

const CALENDAR_MINUTES = 15;

interface PickupActions {
  busy: boolean;
  accept: () => void;
  cancel: () => void;
  saveToCalendar: () => void;
  showOptions: () => void;
}

/** What either parent can do about a proposed or agreed time. */
export function usePickupActions(arrangement: Arrangement, pickup: Pickup): PickupActions {
  const { conversation, items, isDue, setProposing } = arrangement;
  const name = conversation.other.display_name;
  const call = { params: { id: conversation.id }, body: { id: pickup.id } };
  const { busy, run } = useHandOverStep();

  function cancel(): void {
    const isAgreed = pickup.status === 'agreed';
    void confirm({
      title: isAgreed ? 'Cancel the pickup?' : 'Cancel this proposal?',
      message: `${name} will be told that ${ukTimeLabel(pickup.at)} is off.${isAgreed ? ' The reservation stays.' : ''}`,
      confirmLabel: isAgreed ? 'Cancel pickup' : 'Cancel proposal',
      cancelLabel: 'Keep it',
      destructive: true,
    }).then((confirmed) => confirmed && run(() => api.cancelPickup(call)));
  }

  function saveToCalendar(): void {
    const direction = conversation.role === 'owner' ? 'for' : 'from';
    void addToCalendar({
      id: pickup.id,
      title: `${methods[pickup.method].noun}: ${titlesOf(items)} ${direction} ${name}`,
      start: new Date(pickup.at),
      end: addMinutes(pickup.at, CALENDAR_MINUTES),
      notes: `Arranged on Hand-Me-Down. ${MEET_IN_PUBLIC}`,
    });
  }

  const calendar: MenuAction = {
    label: 'Add to calendar',
    icon: 'calendar-outline',
    onPress: saveToCalendar,
  };
  const changes: MenuAction[] = [
    { label: 'Suggest another time', icon: 'time-outline', onPress: () => setProposing(true) },
    { label: 'Cancel pickup', icon: 'close-circle-outline', destructive: true, onPress: cancel },
  ];
  return {
    busy,
    accept: () => run(() => api.acceptPickup(call)),
    cancel,
    saveToCalendar,
    showOptions: () =>
      showMenu({
        title: ukTimeLabel(pickup.at),
        actions: isDue ? changes : [calendar, ...changes],
      }),
  };
}
