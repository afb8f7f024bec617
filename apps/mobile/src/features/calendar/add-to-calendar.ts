import { offerCalendarEvent, type CalendarEvent } from '@/platform/calendar';
import { openSettings } from '@/platform/system-settings';
import { confirm, toastError } from '@/ui';

/** It explains any failure to the parent itself. */
export async function addToCalendar(event: CalendarEvent): Promise<void> {
  try {
    if (await offerCalendarEvent(event)) return;
    const wantsSettings = await confirm({
      title: 'Calendar access is off',
      message: 'Hand-Me-Down uses it only to add this event. You can allow it in Settings.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (wantsSettings) await openSettings();
  } catch {
    toastError('Your calendar couldn’t be opened.');
  }
}
