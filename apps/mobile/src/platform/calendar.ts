// The newer API shows the same form, but only after asking for access to a calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  /** Stays the same, so that a calendar can tell a second copy. */
  id: string;
  title: string;
  start: Date;
  end: Date;
  notes: string;
  location?: string;
}

/** Android, and iOS from 17, show the form without letting the app see the calendar. */
function formNeedsAccess(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

/** Opens the system's own form, filled in. False if the parent refused the access that it needs. */
export async function offerCalendarEvent(event: CalendarEvent): Promise<boolean> {
  if (formNeedsAccess() && !(await requestCalendarPermissionsAsync()).granted) return false;
  const { title, start: startDate, end: endDate, notes, location } = event;
  await createEventInCalendarAsync({
    title,
    startDate,
    endDate,
    notes,
    location,
    timeZone: 'Europe/London',
  });
  return true;
}
