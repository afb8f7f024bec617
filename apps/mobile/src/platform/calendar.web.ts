import ical from 'ical-generator';
import type { CalendarEvent } from './calendar';

/** Downloads a file that any calendar opens. Its times are in UTC, so no zone can misread them. */
export function offerCalendarEvent(event: CalendarEvent): Promise<boolean> {
  const { id, title: summary, start, end, notes: description, location } = event;
  const file = ical({
    prodId: { company: 'Hand-Me-Down', product: 'Hand-Me-Down', language: 'EN' },
    events: [{ id, summary, start, end, description, location }],
  });
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(file.toString())}`;
  link.download = 'hand-me-down.ics';
  link.click();
  return Promise.resolve(true);
}
